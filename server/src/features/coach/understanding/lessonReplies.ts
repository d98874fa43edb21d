import { clamp } from 'es-toolkit';

import { computeLinearScore } from '../../../text/linearScore';
import { measureExampleSupport } from './labelledFollowUps';
import { hasConnective, hasReference, isElliptical } from './references';
import type { FollowUp, ThreadContext } from './resolveFollowUp';
import {
  countFigures,
  countFunds,
  countSecurities,
  isPlanningRoute,
  isSecurityRoute,
} from './routeSubjects';

/** The lowest score at which a lesson question counts as the one that a follow-up asks. */
export const MIN_FOLLOW_UP_SCORE = -1;

const MAX_PASSAGE_SCORE = 4;
const MIN_DETAIL_SCORE = 0.5;
const MIN_REQUEST_SUPPORT = 0.55;

/** An allocation such as "60/40", which the parser does not count as a figure. */
const SPLIT_PATTERN = /\d\/\d/;

/** Fitted by logistic regression on model-labelled conversations. */
const WEIGHTS = {
  bias: 3.8,
  passageScore: 0.5,
  lessonScore: 3.4,
  routeScore: -3.7,
  routeSupport: -5.6,
  isAfterLesson: 1.6,
  refersBack: 1,
  hasFigure: -1,
  continuesRequest: -0.9,
};

/**
 * The log odds that a message asks a lesson question about the thread's subject. Read alone,
 * "what hurts it most" is about the portfolio, and "what about my wife" is off topic.
 */
export function scoreLessonReply(context: ThreadContext, ruleFollowUp: FollowUp | null): number {
  const { template, classification, previous, lessonMatches } = context;
  const { label } = classification;
  const passageScore = lessonMatches?.[0]?.score;
  if (passageScore === undefined || hasToolInput(context, ruleFollowUp)) return -Infinity;

  const route = ruleFollowUp?.route ?? label;
  if (route.topic === 'explanation') {
    return Math.max(passageScore - MIN_FOLLOW_UP_SCORE, isElliptical(template) ? 0 : -Infinity);
  }
  // Asking the same tool again would only repeat its answer to "is that high?".
  const repeatsRequest = route.topic === previous.topic && previous.intent !== 'lesson';
  const lacksToolAnswer =
    label.topic === 'detail' || (label.topic === 'reason' && previous.intent === 'fund_activity');
  if (repeatsRequest && lacksToolAnswer) return passageScore - MIN_DETAIL_SCORE;

  const evidence = collectEvidence(context, ruleFollowUp, passageScore);
  // "I don't get it" and "quiz me" are requests of their own within the lesson.
  const isLessonRequest =
    label.intent === 'lesson' &&
    route.intent === 'lesson' &&
    evidence.routeSupport >= MIN_REQUEST_SUPPORT;
  return isLessonRequest ? -Infinity : computeLinearScore(WEIGHTS, evidence);
}

function collectEvidence(
  { question, template, classification, previous }: ThreadContext,
  ruleFollowUp: FollowUp | null,
  passageScore: number,
): typeof WEIGHTS {
  const { label, alternatives } = classification;
  const rivalRoutes = [label, ruleFollowUp?.route ?? label].filter(
    ({ topic }) => topic !== 'explanation',
  );
  return {
    bias: 1,
    passageScore: clamp(passageScore, -MAX_PASSAGE_SCORE, MAX_PASSAGE_SCORE),
    lessonScore: [label, ...alternatives].find(({ intent }) => intent === 'lesson')?.score ?? 0,
    routeScore: Math.min(label.score, 1),
    routeSupport: Math.max(...rivalRoutes.map((route) => measureExampleSupport(template, route))),
    isAfterLesson: Number(previous.intent === 'lesson'),
    refersBack: Number(hasReference(template) || hasConnective(template)),
    hasFigure: Number(countFigures(question) > 0),
    continuesRequest: Number(ruleFollowUp !== null && continuesRequest(ruleFollowUp)),
  };
}

/** True for a name, and for a figure that changes the plan or the calculation under discussion. */
function hasToolInput(
  { question, previous }: ThreadContext,
  ruleFollowUp: FollowUp | null,
): boolean {
  const takesFigures =
    ruleFollowUp?.route.intent === 'calculation' ||
    (isPlanningRoute(previous) && !isSecurityRoute(previous));
  const hasFigure = countFigures(question) > 0 || SPLIT_PATTERN.test(question.text);
  return countSecurities(question) + countFunds(question) > 0 || (takesFigures && hasFigure);
}

function continuesRequest({ route, previous }: FollowUp): boolean {
  if (isSecurityRoute(route)) return countSecurities(previous) > 0;
  return (
    route.intent === 'calculation' ||
    (route.intent !== 'lesson' && route.intent === previous.intent)
  );
}
