import { splitWords } from '../../../text/words';
import { getRoute, routeContinuation } from './continuations';
import type { FollowUpContext } from './followUps';
import { countOwnWords, hasConnective } from './references';
import { countFigures, countSecurities, findLastRequest, isPlanningRoute } from './routeSubjects';
import type { Route, Topic } from './topics';

const SALE_TOPICS: Topic[] = ['sell_security', 'raise_cash'];
const MAX_REPLY_WORD_COUNT = 4;

/** A reply that another intent scores above this has changed the subject. */
const MAX_STRAY_SCORES = { lesson: 0.75, other: 0.4 };

/** "What is", "how do", "can I": the opening of a question that is complete by itself. */
const FULL_QUESTION_PATTERN =
  /^(?:(?:ok|so|and|but|wait)\W+)*(?:(?:what|how|when|where|which|who)(?! if| about)|why (?:do|does|are|would)|explain|define|teach|tell|(?:is|are|do|does|can|should|will)\b)/;
const OBJECTION_PATTERN =
  /^(?:(?:ok|yeah|hmm|no)\W+)?(?:but|why|isn'?t|won'?t|i don'?t (?:like|want|agree|think|trust))\b/;
const DEBT_PATTERN = /\b(?:my|the|our) (?:\w+ )?(?:debts?|loans?|cards?|mortgage)\b/;
const GOAL_PATTERN = /\b(?:college|education|house|home|down payment|retirement)\b/;
const FIRST_PERSON_STATEMENT_PATTERN =
  /^(?:\w+\W+)?(?:i|i'?m|i'?ve|we|we'?re|my|our)\b(?!.*(?:\?|\b(?:understand|confused|know)\b))/;

/**
 * Read alone, a short reply to a plan ("no, more like 8 years", "and for college?") resembles a
 * request for a lesson. This keeps it with the plan.
 */
export function routePlanningReply(route: Route, context: FollowUpContext): Route | null {
  const { question, template, previous } = context;
  if (!isPlanningRoute(previous) || isPlanningRoute(route) || !isStrayReply(context)) return null;
  const lastRequest = findLastRequest(previous);

  if (SALE_TOPICS.includes(lastRequest.topic) && /\btax/.test(template))
    return getRoute(lastRequest);
  if (DEBT_PATTERN.test(template)) return { intent: 'suggestion', topic: 'debt_or_invest' };
  if (countFigures(question) > 0) return routeContinuation('substitution', question, lastRequest);
  if (OBJECTION_PATTERN.test(template)) return routeContinuation('reason', question, lastRequest);
  if (GOAL_PATTERN.test(template)) return getRoute(lastRequest);
  const isStatement = FIRST_PERSON_STATEMENT_PATTERN.test(template);
  return isStatement ? { intent: 'suggestion', topic: 'situation_update' } : null;
}

function isStrayReply({ question, template, classification }: FollowUpContext): boolean {
  const { label } = classification;
  const maxScore = label.intent === 'lesson' ? MAX_STRAY_SCORES.lesson : MAX_STRAY_SCORES.other;
  const isUncertain =
    label.score <= maxScore ||
    (['lesson', 'continuation'].includes(label.intent) && hasConnective(template));
  return (
    isUncertain &&
    countSecurities(question) === 0 &&
    countOwnWords(splitWords(template)) <= MAX_REPLY_WORD_COUNT &&
    !FULL_QUESTION_PATTERN.test(template)
  );
}
