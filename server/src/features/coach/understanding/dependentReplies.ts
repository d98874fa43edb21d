import { isPersonalRoute, type ReplyKind } from './classification/replyModel';
import { getRoute, routeContinuation } from './continuations';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { countSecurities, findLastRequest } from './routeSubjects';
import type { Route, Topic } from './topics';

const SALE_TOPICS: Topic[] = ['sell_security', 'raise_cash', 'rebalance', 'reduce_risk'];
const RISK_TOPICS: Topic[] = ['volatility', 'drawdown', 'stress_loss'];

/** These take no amount, so a corrected amount after one of them belongs to the money plan. */
const PLAN_DETAIL_TOPICS: Topic[] = ['account_type', 'later_steps', 'stock_ideas'];

/** The suggestion that acts on a finding about the portfolio, where that is not a sale. */
const ACTION_BY_FINDING: Partial<Record<Topic, Topic<'suggestion'>>> = {
  situation: 'next_step',
  dividends: 'income',
  fees: 'fund_choice',
  volatility: 'reduce_risk',
  drawdown: 'reduce_risk',
};

const PROJECTION_TOPIC_BY_KIND: Partial<Record<ReplyKind, Topic<'goal_projection'>>> = {
  action: 'required_contribution',
  reason: 'assumptions',
  tax: 'assumptions',
  downside: 'assumptions',
  duration: 'time_to_goal',
  too_much: 'time_to_goal',
};

/** The route of a reply that names no request of its own, given the question that it follows. */
export function routeDependentReply(
  kind: ReplyKind,
  question: ParsedQuestion,
  previous: RoutedQuestion,
): Route {
  const request = findLastRequest(previous);
  if (kind === 'same_request') return routeSameRequest(question, request);
  if (request.intent === 'goal_projection') {
    return getRoute({
      intent: request.intent,
      topic: PROJECTION_TOPIC_BY_KIND[kind] ?? request.topic,
    });
  }
  switch (kind) {
    case 'action':
      return routeAction(request);
    case 'tax':
      return routeTax(request);
    case 'downside':
      return { intent: 'portfolio_analysis', topic: 'stress_loss' };
    case 'duration':
      return { intent: 'suggestion', topic: 'later_steps' };
    case 'too_much':
      return { intent: 'suggestion', topic: 'reduce_risk' };
    case 'other_goal':
      return request.intent === 'suggestion'
        ? getRoute(request)
        : { intent: 'goal_projection', topic: 'on_track' };
    default:
      return RISK_TOPICS.includes(request.topic)
        ? { intent: 'portfolio_analysis', topic: 'riskiest_holding' }
        : routeContinuation('reason', question, request);
  }
}

function routeSameRequest(question: ParsedQuestion, request: RoutedQuestion): Route {
  if (question.amounts.length > 0 && PLAN_DETAIL_TOPICS.includes(request.topic)) {
    return { intent: 'suggestion', topic: 'invest_amount' };
  }
  const route = routeContinuation('substitution', question, request);
  return isPersonalRoute(route) ? route : getRoute(request);
}

/** "What would you do about it?" */
function routeAction(request: RoutedQuestion): Route {
  const topic = request.intent === 'suggestion' ? 'next_step' : ACTION_BY_FINDING[request.topic];
  return topic ? { intent: 'suggestion', topic } : routeSale(request);
}

/** Tax on new money is a choice of account, and tax on holdings is that of a sale. */
function routeTax(request: RoutedQuestion): Route {
  if (SALE_TOPICS.includes(request.topic)) return getRoute(request);
  return request.intent === 'suggestion'
    ? { intent: 'suggestion', topic: 'account_type' }
    : routeSale(request);
}

function routeSale(request: RoutedQuestion): Route {
  return {
    intent: 'suggestion',
    topic: countSecurities(request) > 0 ? 'sell_security' : 'rebalance',
  };
}
