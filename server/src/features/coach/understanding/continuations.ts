import type { Label } from './classification/examples';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { namesPresentTime } from './references';
import {
  countFigures,
  countFunds,
  countSecurities,
  findLastRequest,
  isSecurityRoute,
} from './routeSubjects';
import type { Route } from './topics';

type ContinuationKind = Extract<Label, { intent: 'continuation' }>['topic'];

export const EXPLANATION_ROUTE: Route = { intent: 'lesson', topic: 'explanation' };

/** Returns the route of a message that has no request of its own, such as "and Microsoft?". */
export function routeContinuation(
  kind: ContinuationKind,
  question: ParsedQuestion,
  previous: RoutedQuestion | null,
): Route {
  if (kind === 'substitution') {
    return previous
      ? routeSubstitution(question, findLastRequest(previous))
      : routeBySubject(question);
  }
  if (!previous) return { intent: 'greeting', topic: 'capabilities' };
  if (previous.intent === 'lesson' || (previous.intent === 'calculation' && kind === 'reason')) {
    return { intent: 'lesson', topic: 'deeper' };
  }
  if (previous.intent === 'suggestion') return { intent: 'suggestion', topic: 'rationale' };
  if (previous.intent === 'goal_projection' && kind === 'reason') {
    return { intent: 'goal_projection', topic: 'assumptions' };
  }
  if (previous.intent === 'quote' || previous.intent === 'news') {
    if (kind === 'reason') return { intent: 'news', topic: 'move_explanation' };
    if (previous.topic === 'price') return { intent: 'quote', topic: 'performance' };
    if (previous.topic === 'move_explanation') return { intent: 'news', topic: 'headlines' };
  }
  return getRoute(previous);
}

export function getRoute({ intent, topic }: Pick<RoutedQuestion, 'intent' | 'topic'>): Route {
  return { intent, topic } as Route;
}

/** Repeats the previous request where it can take the new subject. */
function routeSubstitution(question: ParsedQuestion, previous: RoutedQuestion): Route {
  if (countFunds(question) > 0) {
    if (previous.intent === 'fund_activity') return getRoute(previous);
    return { intent: 'fund_activity', topic: previous.symbols.length > 0 ? 'holders' : 'moves' };
  }
  if (countSecurities(question) > 0) return routeNewSecurity(question, previous);
  if (previous.intent === 'lesson') return EXPLANATION_ROUTE;
  if (
    question.proxySymbols.length > 0 &&
    ['quote', 'news', 'valuation', 'market_overview'].includes(previous.intent)
  ) {
    return routeBySubject(question);
  }
  if (question.lookback && previous.topic === 'price') {
    return { intent: 'quote', topic: 'performance' };
  }
  if (question.lookback && previous.topic === 'total_value') {
    return { intent: 'portfolio_analysis', topic: 'performance' };
  }
  const hasRecurringAmount = question.amounts.some(({ cadence }) => cadence !== 'once');
  // After a question about retirement income, a monthly amount is spending and not saving.
  if (
    previous.intent === 'goal_projection' &&
    previous.topic !== 'retirement_income' &&
    hasRecurringAmount
  ) {
    return { intent: 'goal_projection', topic: 'contribution_change' };
  }
  const hasNewInput =
    countFigures(question) > 0 || question.lookback || namesPresentTime(question.text);
  if (!hasNewInput) return routeNewConcept(question, previous);

  return getRoute(previous);
}

/** "What about bonds?" after a question that was not about the market. */
function routeNewConcept({ proxySymbols }: ParsedQuestion, previous: RoutedQuestion): Route {
  const takesAssets = isSecurityRoute(previous) || previous.intent === 'portfolio_analysis';
  return proxySymbols.length > 0 && takesAssets ? getRoute(previous) : EXPLANATION_ROUTE;
}

function routeNewSecurity(question: ParsedQuestion, previous: RoutedQuestion): Route {
  if (isSecurityRoute(previous) || previous.intent === 'calculation') return getRoute(previous);
  switch (previous.intent) {
    case 'fund_activity':
      return { intent: 'fund_activity', topic: 'holders' };
    case 'portfolio_analysis':
      return { intent: 'portfolio_analysis', topic: 'position' };
    case 'suggestion':
      return { intent: 'suggestion', topic: 'buy_security' };
    default:
      return routeBySubject(question);
  }
}

/** Returns the usual request about whatever `question` names. */
function routeBySubject(question: ParsedQuestion): Route {
  if (countFunds(question) > 0) return { intent: 'fund_activity', topic: 'moves' };
  if (countSecurities(question) > 0) return { intent: 'quote', topic: 'price' };
  if (question.proxySymbols.length > 0 || question.lookback) {
    return { intent: 'market_overview', topic: 'summary' };
  }
  if (question.amounts.length > 0) return { intent: 'suggestion', topic: 'invest_amount' };
  if (question.ages.length > 0) return { intent: 'goal_projection', topic: 'retirement_age' };
  return countFigures(question) > 0
    ? { intent: 'calculation', topic: 'compound_growth' }
    : EXPLANATION_ROUTE;
}
