import type { ParsedQuestion, RoutedQuestion } from './question';
import {
  countFunds,
  countSecurities,
  isPersonalRoute,
  isSecurityRoute,
  isSmallTalk,
} from './routeSubjects';
import type { Route, Topic } from './topics';

/** A message can return to a question after up to two others. */
const MAX_DISTANCE = 3;

/** These topics rework or explain an earlier answer. */
const DEPENDENT_TOPICS: Topic[] = [
  'simpler',
  'example',
  'deeper',
  'quiz',
  'rationale',
  'situation_update',
  'assumptions',
  'breakdown',
];

/** "Should I sell my losers?" names no security and needs none. */
const OWN_HOLDINGS_PATTERN =
  /\bmy (?:\w+ )?(?:stocks?|holdings?|losers|winners|funds|positions)\b|\b(?:what|anything) (?:should i|i should)\b/i;

/** True when `route` cannot be answered from `question` alone, however it is worded. */
export function needsEarlierQuestion(route: Route, question: ParsedQuestion): boolean {
  if (DEPENDENT_TOPICS.includes(route.topic)) return true;
  const requiredCount = route.intent === 'comparison' ? 2 : 1;
  return (
    isSecurityRoute(route) &&
    countSubjects(question) < requiredCount &&
    !OWN_HOLDINGS_PATTERN.test(question.text)
  );
}

/** Returns the question that a follow-up with `route` continues. `history` is oldest first. */
export function findContinuedQuestion(
  route: Route,
  history: readonly RoutedQuestion[],
): RoutedQuestion | null {
  const turns = history.filter((turn) => !isSmallTalk(turn)).slice(-MAX_DISTANCE);
  const request = turns.findLast((turn) => suppliesSubject(turn, route) || !isAside(turn, route));
  return request && suppliesSubject(request, route) ? request : (turns.at(-1) ?? null);
}

function suppliesSubject(turn: RoutedQuestion, route: Route): boolean {
  if (route.intent === 'lesson') return true;
  if (isSecurityRoute(route)) return countSubjects(turn) + countFunds(turn) > 0;
  if (isPersonalRoute(route)) return isPersonalRoute(turn) || countSecurities(turn) > 0;
  return turn.intent === route.intent;
}

/** A definition, or a follow-up on a detail, interrupts a request without ending it. */
function isAside(turn: RoutedQuestion, route: Route): boolean {
  if (turn.intent === 'lesson') return true;
  return isSecurityRoute(route) ? turn.previous !== null : isPersonalRoute(route);
}

export function countSubjects(question: ParsedQuestion): number {
  return countSecurities(question) + question.proxySymbols.length;
}
