import type { ChatThread } from '@keelson/core/api/coach';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';

import { useDeleteThread } from '../hooks/useThreads';
import { RenameThreadForm } from './RenameThreadForm';

type ThreadOptionsSheetProps = {
  /** Null hides the sheet. */
  thread: ChatThread | null;
  onClose: () => void;
};

type DeleteConfirmationProps = { thread: ChatThread; onClose: () => void };

/** Its steps share one sheet, so that the sheet stays put from one to the next. */
export function ThreadOptionsSheet({ thread, onClose }: ThreadOptionsSheetProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const titles = { menu: thread?.title ?? '', rename: 'Rename chat', delete: 'Delete this chat?' };

  function closeSheet(): void {
    setStep('menu');
    onClose();
  }

  return (
    <BottomSheet isVisible={thread !== null} title={titles[step]} onClose={closeSheet}>
      {step === 'menu' && (
        <View>
          <ListRow
            title="Rename"
            leading={<IconTile icon="edit" tone="primary" />}
            onPress={() => setStep('rename')}
          />
          <ListRow
            title="Delete"
            titleColor="loss"
            leading={<IconTile icon="delete" tone="loss" />}
            hasDivider
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {thread && step === 'rename' && <RenameThreadForm thread={thread} onSaved={closeSheet} />}
      {thread && step === 'delete' && <DeleteConfirmation thread={thread} onClose={closeSheet} />}
    </BottomSheet>
  );
}

function DeleteConfirmation({ thread, onClose }: DeleteConfirmationProps): ReactElement {
  const deleteMutation = useDeleteThread();

  function deleteThread(): void {
    deleteMutation.mutate(thread.id, {
      onSuccess() {
        onClose();
        showToast('Chat deleted');
      },
    });
  }

  return (
    <>
      <Text>{`“${thread.title}” and its messages will be gone for good.`}</Text>
      <Button
        variant="destructive"
        label="Delete chat"
        isLoading={deleteMutation.isPending}
        onPress={deleteThread}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </>
  );
}
