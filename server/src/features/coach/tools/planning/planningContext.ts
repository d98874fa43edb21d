import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { MissingFact } from '@keelson/core/api/coach-cards/planningCards';
import type { Investor } from '@keelson/core/planning/investor';

import type { RoutedQuestion } from '../../understanding/question';
import { findLastRequest } from '../../understanding/routeSubjects';
import type { ToolContext } from '../tool';

/** The context of a question that is asked with "Use my portfolio" on. */
export type PlanningContext = ToolContext & { investor: Investor };

export function hasEarlierSuggestion({ history }: PlanningContext): boolean {
  return history.some(
    ({ question, cards }) => question.intent === 'suggestion' && cards.length > 0,
  );
}

export function hasAnsweredTopic({ topic }: RoutedQuestion, { history }: PlanningContext): boolean {
  return history.some(({ question }) => question.topic === topic);
}

/** Whether `question` follows up on an answer to its own topic. */
export function continuesTopic({ topic, previous }: RoutedQuestion): boolean {
  return previous !== null && findLastRequest(previous).topic === topic;
}

/** `question` and the questions that it continues, newest first. */
export function listQuestionChain(question: RoutedQuestion): RoutedQuestion[] {
  return question.previous ? [question, ...listQuestionChain(question.previous)] : [question];
}

/** The securities that were named last in the chain of `question`. */
export function listLastSymbols(question: RoutedQuestion): string[] {
  return listQuestionChain(question).find(({ symbols }) => symbols.length > 0)?.symbols ?? [];
}

export function createPromptCards(fact: MissingFact | null, question: RoutedQuestion): CoachCard[] {
  return fact ? [{ type: 'situation_prompt', fact, question: question.text }] : [];
}
