import { MAX_MESSAGE_LENGTH, messageInputSchema } from '@keelson/core/api/coach';
import { formatDecimal } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/fields/FieldError';
import { SwitchField } from '@/components/fields/SwitchField';
import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { CompactTextScale, Text } from '@/components/Text';
import { colors, spacing } from '@/theme/tokens';

import { useCoachStatus } from '../hooks/useCoachStatus';
import { usePortfolioToggle } from '../hooks/usePortfolioToggle';
import { useSendBlocker } from '../hooks/useSendBlocker';
import { setDraft, useDraft } from '../state/draftStore';
import { ComposerInput } from './ComposerInput';
import { SendBlockerNotice } from './SendBlockerNotice';

type ComposerProps = {
  chatId: string;
  isAnswering: boolean;
  onSend: (question: string) => void;
  onStop: () => void;
  onFocusChange: (isFocused: boolean) => void;
};

type CounterProps = { draftLength: number };

const LOW_MESSAGE_COUNT = 5;
const LENGTH_WARNING_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;

export function Composer({
  chatId,
  isAnswering,
  onSend,
  onStop,
  onFocusChange,
}: ComposerProps): ReactElement {
  const draft = useDraft(chatId);
  const toggle = usePortfolioToggle();
  const blocker = useSendBlocker();
  const { data: question, error } = messageInputSchema.shape.content.safeParse(draft);

  function sendDraft(): void {
    if (!question) return;
    setDraft(chatId, '');
    onSend(question);
  }

  return (
    <View style={styles.composer}>
      {blocker && (
        <View style={styles.notice}>
          <SendBlockerNotice blocker={blocker} />
        </View>
      )}
      <CompactTextScale>
        <Row justify="space-between" gap="none" isWrapping>
          <SwitchField
            variant="coach"
            label="Use my portfolio"
            isOn={toggle.isOn}
            onChange={toggle.setIsOn}
          />
          <Counter draftLength={draft.length} />
        </Row>
      </CompactTextScale>
      <Row align="flex-end">
        <ComposerInput
          value={draft}
          onChangeText={(text) => setDraft(chatId, text)}
          onFocusChange={onFocusChange}
        />
        {isAnswering ? (
          <IconButton variant="coach" icon="stop" label="Stop" onPress={onStop} />
        ) : (
          <IconButton
            variant="coach"
            icon="arrowUp"
            label="Send"
            isDisabled={!question || blocker !== null || !toggle.isLoaded}
            onPress={sendDraft}
          />
        )}
      </Row>
      {draft.trim() !== '' && <FieldError message={error?.issues[0]?.message} />}
    </View>
  );
}

/** Counts the messages left today or, near the length limit, the draft's characters. */
function Counter({ draftLength }: CounterProps): ReactElement | null {
  const remainingCount = useCoachStatus().data?.remaining_message_count;
  if (draftLength >= LENGTH_WARNING_THRESHOLD) {
    return (
      <Text
        variant="caption"
        isTabular
        color={draftLength > MAX_MESSAGE_LENGTH ? 'loss' : 'warning'}
      >
        {`${formatDecimal(draftLength)} / ${formatDecimal(MAX_MESSAGE_LENGTH)}`}
      </Text>
    );
  }
  if (remainingCount === undefined) return null;
  return (
    <Text variant="caption" color={remainingCount <= LOW_MESSAGE_COUNT ? 'warning' : undefined}>
      {`${remainingCount} left today`}
    </Text>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.gutter, borderTopWidth: 1, borderTopColor: colors.border },
  notice: { paddingTop: spacing.md },
});
