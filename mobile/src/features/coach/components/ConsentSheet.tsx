import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';

import { useCoachStatus, useSaveCoachConsent } from '../hooks/useCoachStatus';

type ConsentSheetProps = {
  isVisible: boolean;
  /** Called once the choice, either way, is saved. */
  onAnswered: () => void;
  onDismiss: () => void;
};

/** Names who would receive what, before anything is sent to a language model. */
export function ConsentSheet({
  isVisible,
  onAnswered,
  onDismiss,
}: ConsentSheetProps): ReactElement {
  const providerName = useCoachStatus().data?.language_model?.provider_name;
  const { mutate, isPending, variables: isGranting } = useSaveCoachConsent();
  const saveConsent = (isGranted: boolean): void => mutate(isGranted, { onSuccess: onAnswered });

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Let an AI model help?"
      onClose={onDismiss}
      footer={
        <>
          <Button
            variant="coach"
            label="Allow"
            isDisabled={isPending}
            isLoading={isPending && isGranting}
            onPress={() => saveConsent(true)}
          />
          <Button
            variant="coachSecondary"
            label="Use the built-in coach"
            isDisabled={isPending}
            isLoading={isPending && !isGranting}
            onPress={() => saveConsent(false)}
          />
        </>
      }
    >
      <Text>
        A model run by <Text variant="bodyStrong">{providerName}</Text> can word the answers and
        teach beyond the lessons. You can change this in Settings.
      </Text>
      <View>
        <ListRow
          title="What it receives"
          subtitle="Your messages. With “Use my portfolio” on, also your holdings, goals, risk band and financial situation."
          maxLineCount={8}
          leading={<IconTile icon="chat" tone="coach" />}
        />
        <ListRow
          title="What it never receives"
          subtitle="Your name, handle, account ID or holding notes."
          maxLineCount={8}
          leading={<IconTile icon="lock" tone="gain" />}
          hasDivider
        />
      </View>
    </BottomSheet>
  );
}
