import { isPersonalRoute, ROUTE_BY_REPLY_KIND } from './classification/replyModel';
import type { RoutedQuestion } from './question';
import { rankReplyRoutes, type ReplyContext, type ScoredRoute } from './replyRanking';
import { countFunds, isSmallTalk } from './routeSubjects';
import type { Topic } from './topics';

export type PlanningReply = {
  label: ScoredRoute;
  /** The next best routes, given only when `label` is too uncertain to answer without asking. */
  alternatives: ScoredRoute[];
  /** Null when the general rules decide what the message continues. */
  previous: RoutedQuestion | null;
};

/** How many turns on other subjects may separate a reply from the plan that it returns to. */
const MAX_INTERRUPTION_COUNT = 2;

/** The probability that the model needs to answer a reply, or to overrule each general route. */
const MIN_PROBABILITIES = {
  reply: 0.12,
  afterInterruption: 0.4,
  personalRoute: 0.35,
  otherRoute: 0.55,
};

/** From this score up, the intent models' route for a question that stands alone keeps its intent. */
const MIN_CERTAIN_SCORE = 0.7;
const MIN_PRIVACY_SCORE = 0.4;

/** These topics mean nothing without an earlier answer. */
const DEPENDENT_TOPICS: Topic[] = [
  'rationale',
  'assumptions',
  'situation_update',
  'acknowledgement',
];
const COMPLETE_QUESTION_PATTERN =
  /\b(?:what(?:['’]?s| is| are| does)|(?:how|why) (?:do|does|are)|explain|define)\b/i;
const PRONOUN_PATTERN = /\b(?:it|that)\b/i;

/** The first person, a figure or a split, any of which ties a question to the user's own money. */
const OWN_MONEY_PATTERN = /\b(?:i|im|my|me|mine|we|our|us|\d+k?(?<!401k|529|p 500))\b/i;

/**
 * Read alone, a reply to a plan ("without selling?", "my job has a match") resembles a request for
 * a lesson. Returns the reply model's route, or null when the general route stands.
 */
export function routePlanningReply(
  context: ReplyContext,
  history: RoutedQuestion[],
): PlanningReply | null {
  if (isRouteFixed(context) || isGeneralQuestion(context)) return null;
  const turns = history.filter((turn) => !isSmallTalk(turn)).slice(-1 - MAX_INTERRUPTION_COUNT);
  const previous = turns.findLast(isPersonalRoute);
  if (!previous) {
    const label = context.isFollowUp ? null : reviewStandaloneRoute(context);
    return label && { label, alternatives: [], previous: null };
  }

  const isInterrupted = previous !== turns.at(-1);
  const [label, ...alternatives] = rankReplyRoutes(context, { previous, isInterrupted });
  if (!label || (isInterrupted && label.score < MIN_PROBABILITIES.afterInterruption)) return null;
  const { intent, topic } = context.generalRoute;
  const isGeneralRoute = label.intent === intent && label.topic === topic;
  if (isGeneralRoute && !isPersonalRoute(label)) return null;
  return {
    label,
    alternatives: label.score < MIN_PROBABILITIES.reply ? alternatives : [],
    previous: isGeneralRoute && !PRONOUN_PATTERN.test(context.question.text) ? null : previous,
  };
}

/** A button's text, distress and a question about other people keep their route in any thread. */
function isRouteFixed({
  generalRoute,
  isFollowUp,
  question,
  classification,
}: ReplyContext): boolean {
  const { label, isListed, isLessonQuestion, distress } = classification;
  return (
    (isListed && label.intent !== 'continuation' && label.intent !== 'lesson') ||
    isLessonQuestion ||
    distress !== null ||
    (generalRoute.intent === 'privacy_refusal' &&
      (isFollowUp || label.score >= MIN_PRIVACY_SCORE)) ||
    countFunds(question) > 0
  );
}

/** "What is APR?" names nobody's money and nothing from the last answer. */
function isGeneralQuestion({ question, classification }: ReplyContext): boolean {
  const { label, replyPredictions } = classification;
  const isLikelyLesson =
    label.score >= MIN_CERTAIN_SCORE || replyPredictions[0]?.label === 'new_subject';
  return (
    label.intent === 'lesson' &&
    isLikelyLesson &&
    COMPLETE_QUESTION_PATTERN.test(question.text) &&
    !OWN_MONEY_PATTERN.test(question.text) &&
    !PRONOUN_PATTERN.test(question.text)
  );
}

/** The model compares all personal topics at once, so it is a second opinion on a new question. */
function reviewStandaloneRoute({
  generalRoute,
  question,
  classification,
}: ReplyContext): ScoredRoute | null {
  const { label, alternatives, isListed, replyPredictions } = classification;
  const [prediction] = replyPredictions;
  if (!prediction || isListed) return null;
  const score = prediction.probability;
  const mayChangeIntent = label.score < MIN_CERTAIN_SCORE && score >= MIN_PROBABILITIES.otherRoute;
  if (prediction.label === 'new_subject') {
    const isLesson =
      mayChangeIntent && isPersonalRoute(generalRoute) && alternatives[0]?.intent === 'lesson';
    return isLesson && question.amounts.length === 0
      ? { intent: 'lesson', topic: 'explanation', score }
      : null;
  }

  const route = ROUTE_BY_REPLY_KIND.get(prediction.label);
  if (!route || DEPENDENT_TOPICS.includes(route.topic)) return null;
  const isAccepted = isPersonalRoute(generalRoute)
    ? score >= MIN_PROBABILITIES.personalRoute
    : mayChangeIntent &&
      (generalRoute.intent !== 'lesson' || OWN_MONEY_PATTERN.test(question.text));
  return isAccepted || route.topic === generalRoute.topic ? { ...route, score } : null;
}
