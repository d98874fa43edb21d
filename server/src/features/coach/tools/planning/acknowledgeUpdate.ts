import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import { describeFacts } from '@keelson/core/planning/typedFacts';
import { isEqual } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import type { ToolResult } from '../tool';
import { extractFacts } from './mentions/threadFacts';
import type { PlanningContext } from './planningContext';
import { findExplainedTurn } from './rationale/rationaleSubject';
import { citeProfile, joinParagraphs } from './wording/composeSuggestion';

const DIRECT_ANSWER_PATTERN = /^\*\*(.+?)\*\*/;

/** Words `result` as the reply to a stated fact. Advice that the fact leaves as it was is cut short. */
export function acknowledgeUpdate(
  { text, cards }: ToolResult,
  question: RoutedQuestion,
  context: PlanningContext,
): string {
  const { investor, history } = context;
  const hasFacts = describeFacts(extractFacts(question, investor)).length > 0;
  const lastCard = findExplainedTurn(history)?.cards[0];
  const advice = getAdvice(cards[0]);
  if (!advice || !isEqual(advice, getAdvice(lastCard))) {
    return hasFacts
      ? text.replace('**', '**Got it. ')
      : `${text} If that changes your figures, update [your situation](/situation).`;
  }
  const closing = text.split('\n\n').at(-1);
  const citation = citeProfile(context);
  return joinParagraphs(
    [
      `**Got it. My advice stays the same.** ${DIRECT_ANSWER_PATTERN.exec(text)?.[1] ?? ''}`,
      !closing?.includes(citation) && `That still suits ${citation}.`,
    ],
    [closing],
  );
}

/** The part of `card` that is advice. A plan card also lists the facts used, which always change. */
function getAdvice(card: CoachCard | undefined): object | undefined {
  if (card?.type === 'lesson' || card?.type === 'goal_projection') return undefined;
  return card?.type === 'plan' ? card.steps : card;
}
