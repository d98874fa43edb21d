import type { ChatMessage } from '@keelson/core/api/coach';
import { removeMarkdown } from '@keelson/core/coach/answerText';
import { removeDisclaimer } from '@keelson/core/coach/disclaimer';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Chip } from '@/components/Chip';
import { Disclaimer } from '@/components/Disclaimer';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { Icon } from '@/components/Icon';
import { MarkdownText } from '@/components/MarkdownText';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { durationsMs, sizes, spacing } from '@/theme/tokens';

import { AnswerCards } from '../cards/AnswerCards';
import { openAnswerLink } from '../openAnswerLink';
import { useChatActions } from '../state/chatActions';
import { AnswerSources } from './AnswerSources';

type FinishedAnswerProps = { answer: ChatMessage; isLatest: boolean; onRetry: () => void };
type AnswerFooterProps = { answer: ChatMessage; hasText: boolean };

/** An answer that is complete, stopped or failed. Only the latest one offers follow-ups. */
export function FinishedAnswer({ answer, isLatest, onRetry }: FinishedAnswerProps): ReactElement {
  const { askQuestion } = useChatActions();
  const text = removeDisclaimer(answer.content);

  return (
    <Column>
      {text !== '' && (
        <MarkdownText onLinkPress={(url) => openAnswerLink(url, answer.sources)}>
          {text}
        </MarkdownText>
      )}
      <Animated.View
        entering={isLatest ? FadeIn.duration(durationsMs.normal) : undefined}
        style={styles.details}
      >
        {answer.is_stopped && <Footnote icon="stop">You stopped this answer</Footnote>}
        {answer.status === 'failed' && (
          <Notice
            tone="loss"
            icon="error"
            message="The coach couldn’t finish this answer."
            action={{ label: 'Retry', onPress: onRetry }}
          />
        )}
        <AnswerCards cards={answer.cards} onAsk={askQuestion} />
        <AnswerFooter answer={answer} hasText={text !== ''} />
        {isLatest && answer.follow_ups.length > 0 && (
          <Row isWrapping role="group" aria-label="Follow-up questions">
            {answer.follow_ups.map((question) => (
              <Chip
                key={question}
                variant="coach"
                label={question}
                onPress={() => askQuestion(question)}
              />
            ))}
          </Row>
        )}
      </Animated.View>
    </Column>
  );
}

function AnswerFooter({ answer, hasText }: AnswerFooterProps): ReactElement {
  return (
    <View>
      {hasText && answer.author && (
        <Row align="flex-start" style={styles.sourcesRow}>
          <Column flex={1}>
            <AnswerSources sources={answer.sources} author={answer.author} />
          </Column>
          <Touchable
            aria-label="Copy answer"
            style={styles.copyButton}
            onPress={() => copyAnswer(answer)}
          >
            <Icon name="copy" size={16} />
          </Touchable>
        </Row>
      )}
      <Disclaimer />
    </View>
  );
}

async function copyAnswer(answer: ChatMessage): Promise<void> {
  await setStringAsync(removeMarkdown(answer.content));
  showToast('Answer copied');
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  // The row is a full touch target high, which is more than its small print needs.
  sourcesRow: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  copyButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
