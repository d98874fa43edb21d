import { splitWords } from '../../../text/words';
import { EXPLANATION_ROUTE, getRoute, routeContinuation } from './continuations';
import type { FollowUpContext } from './followUps';
import type { RoutedQuestion } from './question';
import { countOwnWords, hasConnective } from './references';
import { countFigures, isSecurityRoute } from './routeSubjects';
import type { Route } from './topics';

/** A message with more figures than this states a whole calculation of its own. */
const MAX_CHANGED_FIGURE_COUNT = 2;
const MAX_REPLY_WORD_COUNT = 3;

const RATE_QUOTING_INTENTS = ['market_overview', 'quote', 'lesson'];

const CORRECTION_PATTERN =
  /^(?:no|wait|actually|sorry|with|without|at|for|over|after|make|try|double|half|(?:i|we) already)\b/;
const QUANTITY_QUESTION_PATTERN =
  /^(?:and |so )?(?:how (?:much|long)|total (?:interest|cost))\b(?!.*\b(?:should|my|do i|can i)\b)/;
const QUOTED_RATE_PATTERN = /\b(?:at|with) (?:that|this|those|these) (?:rate|yield)s?\b/;
const REASON_QUESTION_PATTERN =
  /\b(?:why|how come)\b.*\b(?:so|that|it|the (?:interest|payment|total))\b/;
const NEW_REQUEST_PATTERN = /\b(?:should|retire)\b/;

/** "And if I add $100 a month?" changes a calculation, though alone it would be about a goal. */
export function routeCalculationReply(route: Route, context: FollowUpContext): Route | null {
  const { question, template, previous } = context;
  const figureCount = countFigures(question);
  if (
    figureCount > 0 &&
    QUOTED_RATE_PATTERN.test(template) &&
    RATE_QUOTING_INTENTS.includes(previous.intent)
  ) {
    return routeQuotedRate(route, previous);
  }
  if (
    previous.intent === 'calculation' &&
    figureCount === 0 &&
    REASON_QUESTION_PATTERN.test(template)
  ) {
    return routeContinuation('reason', question, previous);
  }
  const isShort =
    figureCount <= MAX_CHANGED_FIGURE_COUNT &&
    countOwnWords(splitWords(template)) <= MAX_REPLY_WORD_COUNT;
  if (!isShort || isSecurityRoute(route) || NEW_REQUEST_PATTERN.test(template)) return null;
  // One figure is not a whole calculation: "how much would 50k get me".
  if (
    route.intent === 'calculation' &&
    figureCount < MAX_CHANGED_FIGURE_COUNT &&
    previous.topic === 'dividend'
  ) {
    return { intent: 'calculation', topic: 'dividend_income' };
  }

  const changesFigure =
    figureCount > 0 && (hasConnective(template) || CORRECTION_PATTERN.test(template));
  switch (previous.intent) {
    case 'calculation':
      return continueCalculation(route, context, changesFigure);
    case 'valuation':
      return changesFigure && question.rates.length > 0 ? getRoute(previous) : null;
    case 'lesson':
      return changesFigure ? EXPLANATION_ROUTE : null;
    default:
      return null;
  }
}

/** A figure "at that rate" asks for arithmetic, whatever else the message resembles. */
function routeQuotedRate(route: Route, { topic }: RoutedQuestion): Route {
  if (topic === 'inflation') return { intent: 'calculation', topic };
  if (topic === 'dividend') return { intent: 'calculation', topic: 'dividend_income' };
  const takesYield = ['savings_target', 'doubling_time', 'loan_payment'].includes(route.topic);
  return takesYield ? route : { intent: 'calculation', topic: 'compound_growth' };
}

function continueCalculation(
  route: Route,
  { template, previous }: FollowUpContext,
  changesFigure: boolean,
): Route | null {
  if (QUANTITY_QUESTION_PATTERN.test(template))
    return route.intent === 'calculation' ? route : getRoute(previous);
  const isAdjustment = route.intent === 'lesson' && CORRECTION_PATTERN.test(template);
  return changesFigure || isAdjustment ? getRoute(previous) : null;
}
