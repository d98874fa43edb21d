import { maxBy } from 'es-toolkit';

import type { Classification } from './classification/intentClassifier';
import { getReplyKind, isPersonalRoute, ROUTE_BY_REPLY_KIND } from './classification/replyModel';
import { getRoute, routeContinuation } from './continuations';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { countFunds, findLastRequest, isSecurityRoute, isSmallTalk } from './routeSubjects';
import type { Route } from './topics';

export type PlanningReply = { route: Route; previous: RoutedQuestion };

type ReplyContext = {
  question: ParsedQuestion;
  classification: Classification;
  /** Oldest first. */
  history: RoutedQuestion[];
};

/** How many turns on other subjects may separate a reply from the plan that it returns to. */
const MAX_INTERRUPTION_COUNT = 2;
const MIN_SCORES = { directReply: 0.2, afterInterruption: 0.6 };

/** The weights of a message's scores without a thread. Any unfamiliar text resembles a lesson. */
const STANDALONE_WEIGHTS = { lesson: 0.2, other: 0.5 };

/** Added to `new_subject` when a pronoun has been resolved to a security: "is it overvalued?". */
const IMPLIED_SECURITY_SCORE = 0.3;

/**
 * Read alone, a reply to a plan ("without selling?", "my job has a match") resembles a request for
 * a lesson. Returns its route in the thread, or null when `generalRoute` stands.
 */
export function routePlanningReply(
  generalRoute: Route,
  context: ReplyContext,
): PlanningReply | null {
  const { question, classification, history } = context;
  const turns = history.filter((turn) => !isSmallTalk(turn)).slice(-1 - MAX_INTERRUPTION_COUNT);
  const previous = turns.findLast(isPersonalRoute);
  if (!previous || isRouteFixed(generalRoute, context)) return null;

  const [kind, score] = selectReplyKind(generalRoute, classification);
  const isInterrupted = previous !== turns.at(-1);
  if (score < MIN_SCORES[isInterrupted ? 'afterInterruption' : 'directReply']) return null;
  // After an interruption, "why?" and "what about 10k?" are about the interrupting answer.
  const route =
    ROUTE_BY_REPLY_KIND.get(kind) ??
    (isInterrupted ? null : resolveReplyKind(kind, question, previous));
  return route && route.topic !== generalRoute.topic ? { route, previous } : null;
}

/** A button's text, distress and a question about other people keep their route in any thread. */
function isRouteFixed(generalRoute: Route, { question, classification }: ReplyContext): boolean {
  const { label, isListed, isLessonQuestion, distress } = classification;
  return (
    (isListed && label.intent !== 'continuation' && label.intent !== 'lesson') ||
    isLessonQuestion ||
    distress !== null ||
    generalRoute.intent === 'privacy_refusal' ||
    countFunds(question) > 0
  );
}

function selectReplyKind(
  generalRoute: Route,
  { label, alternatives, replyScores }: Classification,
): [kind: string, score: number] {
  const standaloneScores: Record<string, number> = {};
  for (const candidate of [label, ...alternatives]) {
    const kind = getReplyKind(candidate);
    const weight = STANDALONE_WEIGHTS[candidate.intent === 'lesson' ? 'lesson' : 'other'];
    standaloneScores[kind] = Math.max(standaloneScores[kind] ?? 0, weight * candidate.score);
  }
  if (isSecurityRoute(generalRoute) && !isPersonalRoute(generalRoute)) {
    standaloneScores.new_subject = Math.max(
      standaloneScores.new_subject ?? 0,
      IMPLIED_SECURITY_SCORE,
    );
  }
  const scoredKinds = Object.entries(replyScores).map(([kind, score]): [string, number] => [
    kind,
    score + (standaloneScores[kind] ?? 0),
  ]);
  return maxBy(scoredKinds, ([, score]) => score) ?? ['new_subject', 0];
}

/** The route of a reply that names no request of its own; null for a new subject. */
function resolveReplyKind(
  kind: string,
  question: ParsedQuestion,
  previous: RoutedQuestion,
): Route | null {
  if (kind === 'reason') return routeContinuation('reason', question, findLastRequest(previous));
  if (kind !== 'same_request') return null;
  const route = routeContinuation('substitution', question, previous);
  return isPersonalRoute(route) ? route : getRoute(findLastRequest(previous));
}
