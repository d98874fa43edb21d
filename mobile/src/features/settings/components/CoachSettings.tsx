import { useState, type ReactElement } from 'react';

import { Divider } from '@/components/Divider';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { showToast } from '@/components/toast';
import { ConsentSheet } from '@/features/coach/components/ConsentSheet';
import { useCoachStatus, useSaveCoachConsent } from '@/features/coach/hooks/useCoachStatus';
import { useDeleteChatHistory } from '@/features/coach/hooks/useThreads';

import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

export function CoachSettings(): ReactElement {
  return (
    <SettingsGroup title="Coach">
      <ConsentSwitch />
      <DeleteChatHistoryRow />
    </SettingsGroup>
  );
}

/** Granting goes through the sheet that names what is sent. Withdrawing takes one tap. */
function ConsentSwitch(): ReactElement | null {
  const [isAsking, setIsAsking] = useState(false);
  const languageModel = useCoachStatus().data?.language_model;
  const consentMutation = useSaveCoachConsent();
  if (!languageModel) return null;

  const isGranted = languageModel.consent === 'granted';
  return (
    <>
      <SwitchRow
        icon="coach"
        tone="coach"
        label="Let an AI model help"
        description={`${isGranted ? 'Your chats go' : 'Nothing goes'} to ${languageModel.provider_name}`}
        isOn={isGranted}
        isDisabled={consentMutation.isPending}
        onChange={(isOn) => (isOn ? setIsAsking(true) : consentMutation.mutate(false))}
      />
      <Divider />
      <ConsentSheet
        isVisible={isAsking}
        onAnswered={() => setIsAsking(false)}
        onDismiss={() => setIsAsking(false)}
      />
    </>
  );
}

function DeleteChatHistoryRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteHistory, isPending } = useDeleteChatHistory();

  function finishDeletion(): void {
    setIsConfirming(false);
    showToast('Chat history deleted');
  }

  return (
    <>
      <SettingsRow
        isFirst
        icon="chats"
        tone="coach"
        title="Delete chat history"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Delete all your chats?"
        message="Every conversation with the coach is erased for good. Your plan and lesson progress stay."
        confirmLabel="Delete chats"
        isDestructive
        isLoading={isPending}
        onConfirm={() => deleteHistory(undefined, { onSuccess: finishDeletion })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
