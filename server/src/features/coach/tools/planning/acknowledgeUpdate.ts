import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import { describeFacts } from '@keelson/core/planning/typedFacts';
import { isEqual } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import type { ToolResult } from '../tool';
import { citeProfile, joinParagraphs, type PlanningContext } from './answerParts';
import { extractFacts } from './mentions/threadFacts';

const DIRECT_ANSWER_PATTERN = /^\*\*(.+?)\*\*/;

/** Words `result` as the reply to a stated fact. Advice that the fact leaves as it was is cut short. */
export function acknowledgeUpdate(
  { text, cards }: ToolResult,
  question: RoutedQuestion,
  { investor, history }: PlanningContext,
): string {
  const hasFacts = describeFacts(extractFacts(question, investor)).length > 0;
  const lastCard = history.findLast((turn) => turn.question.intent === 'suggestion')?.cards[0];
  const advice = getAdvice(cards[0]);
  if (!advice || !isEqual(advice, getAdvice(lastCard))) {
    return hasFacts
      ? text.replace('**', '**Got it. ')
      : `${text} If that changes your figures, update [your situation](/situation).`;
  }
  return joinParagraphs(
    [
      `**Got it. My advice stays the same.** ${DIRECT_ANSWER_PATTERN.exec(text)?.[1] ?? ''}`,
      `That still suits ${citeProfile(investor)}.`,
    ],
    [text.split('\n\n').at(-1)],
  );
}

/** The part of `card` that is advice. A plan card also lists the facts used, which always change. */
function getAdvice(card: CoachCard | undefined): object | undefined {
  if (card?.type === 'lesson' || card?.type === 'goal_projection') return undefined;
  return card?.type === 'plan' ? card.steps : card;
}
