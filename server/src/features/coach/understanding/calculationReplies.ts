import { splitWords } from '../../../text/words';
import { EXPLANATION_ROUTE, getRoute } from './continuations';
import type { FollowUpContext } from './followUps';
import { countOwnWords, hasConnective } from './references';
import { countFigures, isSecurityRoute } from './routeSubjects';
import type { Route } from './topics';

/** A message with more figures than this states a whole calculation of its own. */
const MAX_CHANGED_FIGURE_COUNT = 2;
const MAX_REPLY_WORD_COUNT = 3;

const CORRECTION_PATTERN =
  /^(?:no|wait|actually|sorry|with|without|at|for|over|after|make|try|double|half|(?:i|we) already)\b/;
const QUANTITY_QUESTION_PATTERN =
  /^(?:and |so )?(?:how (?:much|long)|total (?:interest|cost))\b(?!.*\b(?:should|my|do i|can i)\b)/;
const NEW_REQUEST_PATTERN = /\b(?:should|retire)\b/;

/** "And if I add $100 a month?" changes a calculation, though alone it would be about a goal. */
export function routeCalculationReply(route: Route, context: FollowUpContext): Route | null {
  const { question, template, previous } = context;
  const figureCount = countFigures(question);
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
