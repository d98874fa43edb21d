import type { Intent } from '@keelson/core/coach/intents';

import type { ParsedQuestion, RoutedQuestion } from './question';
import type { Topic } from './topics';

export type IntentAndTopic = { intent: Intent; topic: Topic };

const SECURITY_INTENTS: Intent[] = ['quote', 'news', 'valuation', 'comparison'];
const PERSONAL_INTENTS: Intent[] = ['suggestion', 'goal_projection', 'portfolio_analysis'];
const SECURITY_TOPICS: Topic[] = ['buy_security', 'sell_security', 'position', 'holders'];

const INTERRUPTING_TOPICS: Topic[] = ['rationale', 'assumptions', 'situation_update', 'breakdown'];

/** True for a route whose answer is about one or more named securities. */
export function isSecurityRoute({ intent, topic }: IntentAndTopic): boolean {
  return SECURITY_INTENTS.includes(intent) || SECURITY_TOPICS.includes(topic);
}

/** True for a route that has no financial subject for a later question to continue. */
export function isSmallTalk({ intent }: Pick<IntentAndTopic, 'intent'>): boolean {
  return intent === 'greeting' || intent === 'out_of_scope';
}

/** True for a route whose answer is about the user's own plan, goals or holdings. */
export function isPersonalRoute({ intent }: Pick<IntentAndTopic, 'intent'>): boolean {
  return PERSONAL_INTENTS.includes(intent);
}

/** The request that "what about 10k?" would repeat. `history` is oldest first. */
export function findOpenRequest(history: readonly IntentAndTopic[]): IntentAndTopic | undefined {
  return history.findLast(
    (turn) => !isSmallTalk(turn) && !INTERRUPTING_TOPICS.includes(turn.topic),
  );
}

/** Looks past "why?" and stated facts, which interrupt a request without replacing it. */
export function findLastRequest(question: RoutedQuestion): RoutedQuestion {
  const { topic, previous } = question;
  return previous && INTERRUPTING_TOPICS.includes(topic) ? findLastRequest(previous) : question;
}

export function countSecurities({ symbols, unknownSymbols }: ParsedQuestion): number {
  return symbols.length + unknownSymbols.length;
}

export function countFunds({ fundIds, untrackedFundNames }: ParsedQuestion): number {
  return fundIds.length + untrackedFundNames.length;
}

export function countFigures(question: ParsedQuestion): number {
  const { amounts, rates, durations, ages, calendarYears, shareCounts } = question;
  return [amounts, rates, durations, ages, calendarYears, shareCounts].flat().length;
}
