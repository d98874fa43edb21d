import { groupBy, sumBy } from 'es-toolkit';

import type { Classification } from './classification/intentClassifier';
import {
  isPersonalRoute,
  type ReplyPrediction,
  ROUTE_BY_REPLY_KIND,
} from './classification/replyModel';
import { routeDependentReply } from './dependentReplies';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { countFigures, countSecurities, isSecurityRoute } from './routeSubjects';
import type { Route, Topic } from './topics';

export type ScoredRoute = Route & { score: number };

export type ReplyContext = {
  /** The route that the intent models and the general follow-up rules give. */
  generalRoute: Route;
  /** Whether those rules tied the message to the last question. */
  isFollowUp: boolean;
  question: ParsedQuestion;
  classification: Classification;
};

/** `isInterrupted` is true when another kind of question came after `previous`. */
type Thread = { previous: RoutedQuestion; isInterrupted: boolean };

/** The factors by which the thread and the parsed message change the model's probabilities. */
const PRIOR_WEIGHTS = {
  sameIntent: 1.5,
  contradiction: 0.2,
  newSubject: 0.05,
  newSubjectAfterInterruption: 0.4,
  evidentNewSubject: 1.5,
};

/** An intent other than `lesson` that scores this much is evidence of a new subject. */
const MIN_NEW_SUBJECT_SCORE = 0.55;

/** Besides the security routes, these topics use a security that the message names. */
const SECURITY_AWARE_TOPICS: Topic[] = [
  'rationale',
  'stress_loss',
  'debt_or_invest',
  'overlap',
  'dividends',
];

const QUESTION_PATTERN = /\b(?:whats?|how|which|why|where)\b|\?/i;

/** Each route with its probability in the thread, best first. Kinds that share a route add up. */
export function rankReplyRoutes(context: ReplyContext, thread: Thread): ScoredRoute[] {
  const candidates = context.classification.replyPredictions.map((prediction) =>
    weighPrediction(prediction, context, thread),
  );
  const sumScores = (routes: ScoredRoute[]): number => sumBy(routes, ({ score }) => score);
  const totalScore = sumScores(candidates);
  return Object.values(groupBy(candidates, ({ intent, topic }) => `${intent} ${topic}`))
    .flatMap((group) => (group[0] ? { ...group[0], score: sumScores(group) / totalScore } : []))
    .sort((first, second) => second.score - first.score);
}

function weighPrediction(
  { label, probability }: ReplyPrediction,
  context: ReplyContext,
  thread: Thread,
): ScoredRoute {
  const { generalRoute, question } = context;
  const { previous, isInterrupted } = thread;
  if (label === 'new_subject')
    return { ...generalRoute, score: probability * getNewSubjectWeight(context, thread) };
  // After an interruption, "why?" and "what about 10k?" are about the interrupting answer.
  const route =
    ROUTE_BY_REPLY_KIND.get(label) ??
    (isInterrupted ? generalRoute : routeDependentReply(label, question, previous));
  if (contradictsMessage(route, question, previous))
    return { ...route, score: probability * PRIOR_WEIGHTS.contradiction };
  // The very same topic gets no preference, since it would often repeat the last answer.
  const isNeighbour = route.intent === previous.intent && route.topic !== previous.topic;
  return { ...route, score: probability * (isNeighbour ? PRIOR_WEIGHTS.sameIntent : 1) };
}

/** True when `route` would ignore a part of the message, or needs a security that nobody named. */
function contradictsMessage(
  route: Route,
  question: ParsedQuestion,
  previous: RoutedQuestion,
): boolean {
  if (countSecurities(question) > 0)
    return !isSecurityRoute(route) && !SECURITY_AWARE_TOPICS.includes(route.topic);
  if (route.topic === 'acknowledgement')
    return countFigures(question) > 0 || QUESTION_PATTERN.test(question.text);
  const subjectCount =
    question.proxySymbols.length + previous.proxySymbols.length + countSecurities(previous);
  return route.topic === 'buy_security' && subjectCount === 0;
}

function getNewSubjectWeight(context: ReplyContext, { isInterrupted }: Thread): number {
  if (isEvidentNewSubject(context)) return PRIOR_WEIGHTS.evidentNewSubject;
  return isInterrupted ? PRIOR_WEIGHTS.newSubjectAfterInterruption : PRIOR_WEIGHTS.newSubject;
}

function isEvidentNewSubject({ generalRoute, isFollowUp, classification }: ReplyContext): boolean {
  if (isPersonalRoute(generalRoute) || generalRoute.intent === 'lesson') return false;
  return (
    (isFollowUp && isSecurityRoute(generalRoute)) ||
    classification.label.score >= MIN_NEW_SUBJECT_SCORE
  );
}
