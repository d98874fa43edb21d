import { routeCalculationReply } from './calculationReplies';
import type { Classification, IntentClassifier } from './classification/intentClassifier';
import { EXPLANATION_ROUTE, getRoute, routeContinuation } from './continuations';
import type { ParsedQuestion, RoutedQuestion } from './question';
import {
  hasConnective,
  hasReference,
  insertImpliedManager,
  insertImpliedSubject,
  isBareSubject,
} from './references';
import {
  countFigures,
  countFunds,
  countSecurities,
  isPlanningRoute,
  isSecurityRoute,
  isSmallTalk,
} from './routeSubjects';
import type { Route, Topic } from './topics';

export type FollowUpContext = IntentClassifier & {
  question: ParsedQuestion;
  template: string;
  classification: Classification;
  previous: RoutedQuestion;
};

/** `route` is the one that the question takes when read alone. Null leaves it to the next rule. */
type FollowUpRule = (route: Route, context: FollowUpContext) => Route | null;

const FOLLOW_UP_RULES: FollowUpRule[] = [
  routeOfferedLessonQuestion,
  routeSamePerson,
  routeDependentTopic,
  routeImpliedManager,
  routeImpliedSecurity,
  routeMissingSecurity,
  routeCalculationReply,
  routeLessonPronoun,
  routeSameSubject,
];

/** Topics that rework the last answer. */
const DEPENDENT_TOPICS: Topic[] = [
  'simpler',
  'example',
  'deeper',
  'quiz',
  'rationale',
  'situation_update',
  'assumptions',
];

/** Topics that rework the last answer when that was a suggestion. */
const SUGGESTION_VARIANT_TOPICS: Topic[] = [
  'reduce_risk',
  'increase_risk',
  'account_type',
  'fund_choice',
  'stock_ideas',
];

const DEFAULT_SECURITY_TOPICS: Topic[] = ['price', 'profile'];
const MIN_CONFIDENT_SCORE = 0.4;

const OWN_HOLDINGS_PATTERN =
  /\bmy (?:\w+ )?(?:stocks?|holdings?|losers|winners|funds|positions)\b|\b(?:what|anything) (?:should i|i should)\b/;

/** Returns the route of a question that continues `previous`, or null when it stands alone. */
export function routeFollowUp(context: FollowUpContext): Route | null {
  const { question, template, classification, previous } = context;
  const { label } = classification;
  if (label.intent === 'continuation') {
    const route = routeContinuation(label.topic, question, previous);

    if (route !== EXPLANATION_ROUTE) return route;
    // "What about the dividend?" names a concept, but asks about the last answer.
    return routeImpliedSecurity(route, context) ?? route;
  }
  if (isBareSubject(template) && label.intent !== 'privacy_refusal') {
    return routeContinuation('substitution', question, previous);
  }
  for (const applyRule of FOLLOW_UP_RULES) {
    const route = applyRule(getRoute(label), context);
    if (route) return route;
  }
  return null;
}

/** After a lesson, "Should I save or invest?" is its next question and not a request for advice. */
function routeOfferedLessonQuestion(
  _route: Route,
  { classification, previous }: FollowUpContext,
): Route | null {
  return classification.isLessonQuestion && previous.intent === 'lesson' ? EXPLANATION_ROUTE : null;
}

/** "But he shared it with me" is still about another user. */
function routeSamePerson(
  _route: Route,
  { question, template, previous }: FollowUpContext,
): Route | null {
  const isAboutSamePerson =
    /\b(?:he|she|his|her|him|their)\b/.test(template) && countFunds(question) === 0;
  return previous.intent === 'privacy_refusal' && isAboutSamePerson ? getRoute(previous) : null;
}

/** "Simpler", "why that fund?", "something safer?" */
function routeDependentTopic(route: Route, context: FollowUpContext): Route | null {
  const { question, previous } = context;
  if (['rationale', 'assumptions'].includes(route.topic) && !isPlanningRoute(previous)) {
    return routeContinuation('reason', question, previous);
  }
  if (route.topic === 'situation_update' && previous.intent === 'calculation') {
    return routeCalculationReply(route, context) ?? route;
  }
  const isVariant =
    previous.intent === 'suggestion' && SUGGESTION_VARIANT_TOPICS.includes(route.topic);
  return isVariant || DEPENDENT_TOPICS.includes(route.topic) ? route : null;
}

/** "Does he own Apple?" */
function routeImpliedManager(_route: Route, context: FollowUpContext): Route | null {
  const { question, template, previous, classifyIntent } = context;
  const resolvedTemplate = insertImpliedManager(template);
  if (!resolvedTemplate || countFunds(previous) === 0 || countFunds(question) > 0) return null;
  const { label } = classifyIntent(resolvedTemplate);
  return label.intent === 'fund_activity' ? getRoute(label) : null;
}

/** "Is it expensive?", "what's the P/E?", "compare it to AMD" */
function routeImpliedSecurity(route: Route, context: FollowUpContext): Route | null {
  const { question, template, previous, classifyIntent } = context;
  const subject =
    previous.intent === 'comparison' && !hasReference(template)
      ? '{security} vs {security}'
      : '{security}';
  const resolvedTemplate = insertImpliedSubject(template, subject);
  if (!resolvedTemplate || countSecurities(previous) === 0 || isSelfContained(route, context)) {
    return null;
  }

  const { label } = classifyIntent(resolvedTemplate);
  if (label.intent === 'continuation' || label.score < MIN_CONFIDENT_SCORE) return null;
  const hasPronoun = hasReference(template);
  if (countSecurities(question) + question.proxySymbols.length > 0) {
    return label.intent === 'comparison' && hasPronoun ? getRoute(label) : null;
  }
  // Any noun beside a security reads as a request for its price, so that alone proves nothing.
  const isDefaultReading =
    DEFAULT_SECURITY_TOPICS.includes(label.topic) && !hasPronoun && !isSecurityRoute(route);
  return isSecurityRoute(label) && !isDefaultReading ? getRoute(label) : null;
}

/** True when the question makes sense without a security: "how is the market", "is it raining". */
function isSelfContained(route: Route, { template, classification }: FollowUpContext): boolean {
  const { label, isListed } = classification;
  const isConfident =
    label.score >= MIN_CONFIDENT_SCORE && !isSecurityRoute(route) && route.intent !== 'lesson';
  // Read alone, "what's going on with them" is about the market.
  return hasReference(template)
    ? isConfident && !['market_overview', 'fund_activity'].includes(route.intent)
    : isConfident || isListed;
}

/** "Should I buy more?", "which is cheaper?", "vs AMD?" */
function routeMissingSecurity(
  route: Route,
  { question, template, previous }: FollowUpContext,
): Route | null {
  const subjectCount = countSecurities(question) + question.proxySymbols.length;
  const requiredCount = route.intent === 'comparison' ? 2 : 1;
  if (
    !isSecurityRoute(route) ||
    subjectCount >= requiredCount ||
    OWN_HOLDINGS_PATTERN.test(template)
  ) {
    return null;
  }
  if (countSecurities(previous) + subjectCount > 0) return route;
  if (previous.intent === 'lesson') return EXPLANATION_ROUTE;
  // With no securities to compare, "which one is worst?" asks about the items of the last answer.
  return route.intent === 'comparison' ? getRoute(previous) : route;
}

/** "Where do I keep it?" after a lesson is about the lesson's subject. */
function routeLessonPronoun(
  route: Route,
  { question, template, previous }: FollowUpContext,
): Route | null {
  const isPersonal = /\b(?:should i|me|my|mine)\b/.test(template) || countFigures(question) > 0;
  return previous.intent === 'lesson' &&
    isPlanningRoute(route) &&
    hasReference(template) &&
    !isPersonal
    ? EXPLANATION_ROUTE
    : null;
}

/** "How are they taxed?", "and sold?" */
function routeSameSubject(
  route: Route,
  { question, template, previous }: FollowUpContext,
): Route | null {
  if (isSmallTalk(route) || countSecurities(question) > 0) return null;
  const isSameIntent = route.intent === previous.intent;
  // The tools for lessons and goals decide by themselves how much of the last question still holds.
  const isLinked =
    hasConnective(template) ||
    ['lesson', 'goal_projection'].includes(route.intent) ||
    (route.topic === 'invest_amount' && question.amounts.length === 0);
  return hasReference(template) || (isSameIntent && isLinked) ? route : null;
}
