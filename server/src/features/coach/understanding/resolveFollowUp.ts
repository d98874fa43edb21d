import { pickBy } from 'es-toolkit';

import type { FollowUpMatch } from '../../lessons/retrieval/followUpRetrieval';
import { isPersonalRoute } from './classification/replyModel';
import { EXPLANATION_ROUTE, getRoute, routeContinuation } from './continuations';
import { type FollowUpContext, routeFollowUp } from './followUps';
import { matchLabelledFollowUp } from './labelledFollowUps';
import { scoreLessonReply } from './lessonReplies';
import type { RoutedQuestion, ThreadFocus } from './question';
import { countFigures, isSecurityRoute } from './routeSubjects';
import type { Route } from './topics';

export type FollowUp = {
  route: Route;
  /** The question that the message continues. */
  previous: RoutedQuestion;
  /** Whether the evidence is too strong for the model of replies to a plan to overrule. */
  isCertain?: boolean;
};

export type ThreadContext = FollowUpContext & {
  focus: ThreadFocus | null;
  lessonMatches: FollowUpMatch[] | null;
};

/** The surer the classifier is of the message read alone, the better a labelled follow-up must match. */
const MIN_SIMILARITY = { base: 0.62, perClassifierScore: 0.33 };
const CERTAIN_SIMILARITY = 0.9;
const CERTAIN_TOTAL_SCORE = 1.4;
const MIN_SALIENCE = 0.55;
const MIN_PRIVACY_SCORE = 0.5;

/** Returns null when the message stands alone. */
export function resolveFollowUp(context: ThreadContext): FollowUp | null {
  const { previous, lessonMatches } = context;
  const ruleFollowUp = resumeRequest(context) ?? applyRules(context, previous);
  if (isRouteFixed(context)) return ruleFollowUp;

  const labelledFollowUp = findLabelledFollowUp(context);
  if (labelledFollowUp?.isCertain) {
    // The model of replies to a plan has more examples for that case than `routes.yaml` has.
    return { ...labelledFollowUp, isCertain: !isPersonalRoute(previous) };
  }

  const lessonScore = scoreLessonReply(context, ruleFollowUp);
  const passageScore = lessonMatches?.[0]?.score ?? -Infinity;
  const isCertain =
    !isPersonalRoute(previous) &&
    Math.min(lessonScore, passageScore) >= 0 &&
    lessonScore + passageScore >= CERTAIN_TOTAL_SCORE;
  return isCertain || (lessonScore >= 0 && !labelledFollowUp)
    ? { route: EXPLANATION_ROUTE, previous, isCertain }
    : (labelledFollowUp ?? ruleFollowUp);
}

/** A lesson's own question, distress and a question about another user keep their route. */
function isRouteFixed({ classification, previous }: ThreadContext): boolean {
  const { label, isLessonQuestion, distress } = classification;
  const isAboutOtherUser =
    previous.intent === 'privacy_refusal' ||
    (label.intent === 'privacy_refusal' && label.score >= MIN_PRIVACY_SCORE);
  return isLessonQuestion || distress !== null || isAboutOtherUser;
}

function applyRules(context: FollowUpContext, previous: RoutedQuestion): FollowUp | null {
  const route = routeFollowUp({ ...context, previous });
  return route && { route, previous };
}

/** After "payment on 400k" and "why so much?", "what about 15 years?" continues the calculation. */
function resumeRequest(context: ThreadContext): FollowUp | null {
  const { question, previous, focus } = context;
  if (previous.intent !== 'lesson' || !focus?.request) return null;
  const followUp = applyRules(context, focus.request);
  if (!followUp || followUp.route.intent === 'lesson') return null;
  const { route } = followUp;
  const needsRequest =
    countFigures(question) > 0 || isSecurityRoute(route) || route.intent === 'fund_activity';
  return needsRequest ? followUp : null;
}

function findLabelledFollowUp({
  question,
  template,
  classification,
  previous,
  focus,
}: ThreadContext): FollowUp | null {
  const lessonFocus = previous.intent === 'lesson' ? focus : null;
  const request = lessonFocus?.request ?? previous;
  const { intent, topic } = request;
  const slugs = Object.keys(
    pickBy(lessonFocus?.salienceBySlug ?? {}, (salience) => salience >= MIN_SALIENCE),
  );
  const match = matchLabelledFollowUp(template, [intent, topic, `${intent}/${topic}`, ...slugs]);
  const { base, perClassifierScore } = MIN_SIMILARITY;
  if (
    !match ||
    match.similarity < base + perClassifierScore * Math.min(classification.label.score, 1)
  )
    return null;

  const { route, similarity } = match;
  return {
    route:
      route.intent === 'continuation'
        ? routeContinuation(route.topic, question, request)
        : getRoute(route),
    previous: request,
    isCertain: similarity >= CERTAIN_SIMILARITY,
  };
}
