import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

type ConfirmationSheetProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <Text>{message}</Text>
    </BottomSheet>
  );
}
