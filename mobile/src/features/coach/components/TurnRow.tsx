import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StoreApi } from 'zustand';

import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { useChatActions } from '../state/chatActions';
import type { Turn } from '../state/turns';
import { FinishedAnswer } from './FinishedAnswer';
import { PartialAnswer, StreamedAnswer } from './PartialAnswer';
import { QuestionBubble } from './QuestionBubble';

type AnswerProps = { turn: Turn; isLatest: boolean; textStore: StoreApi<string> };
type TurnRowProps = AnswerProps & { minHeight: number };

export function TurnRow({ minHeight, ...answerProps }: TurnRowProps): ReactElement {
  return (
    <Column testID="turn" style={[styles.turn, { minHeight }]}>
      <QuestionBubble question={answerProps.turn.question} />
      <Row gap="xs">
        <Icon name="coach" color="coach" size={18} />
        <Text variant="bodySmall" weight="bold" color="coach">
          Coach
        </Text>
      </Row>
      {/* The key keeps a recycled row from passing one answer's card state to another. */}
      <Answer key={answerProps.turn.position} {...answerProps} />
    </Column>
  );
}

function Answer({ turn, isLatest, textStore }: AnswerProps): ReactElement {
  const { retryAnswer } = useChatActions();
  if (!turn.answer) return <StreamedAnswer textStore={textStore} />;
  if (turn.answer.status === 'streaming') return <PartialAnswer text={turn.answer.content} />;
  return (
    <FinishedAnswer answer={turn.answer} isLatest={isLatest} onRetry={() => retryAnswer(turn)} />
  );
}

const styles = StyleSheet.create({
  turn: { paddingTop: spacing.sm, paddingBottom: spacing.lg, paddingHorizontal: spacing.gutter },
});
