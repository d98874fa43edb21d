import { type Intent, INTENTS } from '@keelson/core/coach/intents';

/** What a question asks within its intent. The first topic of each intent is its default. */
export const TOPICS = {
  lesson: ['explanation', 'simpler', 'example', 'deeper', 'quiz', 'next_lesson'],
  calculation: [
    'compound_growth',
    'savings_target',
    'debt_payoff',
    'loan_payment',
    'fee_drag',
    'inflation',
    'emergency_fund',
    'safe_withdrawal',
    'dividend_income',
    'percentage_gain',
    'break_even',
    'doubling_time',
    'breakdown',
  ],
  market_overview: [
    'summary',
    'sectors',
    'movers',
    'rates',
    'inflation',
    'hours',
    'forecast',
    'distance_from_high',
  ],
  quote: ['price', 'performance', 'range', 'dividend', 'profile', 'forecast', 'risk'],
  news: ['headlines', 'move_explanation'],
  valuation: ['intrinsic_value', 'multiples', 'financials'],
  comparison: ['overview', 'risk', 'return', 'income', 'cost', 'valuation'],
  fund_activity: ['moves', 'purchases', 'sales', 'holdings', 'holders'],
  portfolio_analysis: [
    'overview',
    'diversification',
    'concentration',
    'sectors',
    'allocation',
    'overlap',
    'volatility',
    'drawdown',
    'correlation',
    'benchmark',
    'best_performer',
    'worst_performer',
    'dividends',
    'fees',
    'stress_loss',
    'total_value',
    'performance',
    'position',
    'risk_profile',
    'holdings',
    'situation',
    'cost_basis',
    'riskiest_holding',
  ],
  suggestion: [
    'next_step',
    'invest_amount',
    'debt_or_invest',
    'buy_security',
    'sell_security',
    'rebalance',
    'target_allocation',
    'starter_portfolio',
    'income',
    'market_fall',
    'stock_ideas',
    'reduce_risk',
    'increase_risk',
    'account_type',
    'rationale',
    'situation_update',
    'emergency_fund',
    'raise_cash',
    'fund_choice',
    'later_steps',
    'purchase_timing',
    'sale_tax',
    'affordability',
  ],
  goal_projection: [
    'on_track',
    'retirement_age',
    'contribution_change',
    'required_contribution',
    'time_to_goal',
    'future_value',
    'assumptions',
    'retirement_income',
  ],
  privacy_refusal: ['other_user'],
  out_of_scope: ['off_topic'],
  greeting: [
    'hello',
    'thanks',
    'goodbye',
    'capabilities',
    'acknowledgement',
    'complaint',
    'identity',
    'data_privacy',
    'trade_request',
    'app_help',
  ],
} as const satisfies Record<Intent, readonly string[]>;

export type Topic<SelectedIntent extends Intent = Intent> = (typeof TOPICS)[SelectedIntent][number];

/** An intent with one of its own topics. */
export type Route = { [Name in Intent]: { intent: Name; topic: Topic<Name> } }[Intent];

export const EXPLANATION_ROUTE = {
  intent: 'lesson',
  topic: 'explanation',
} as const satisfies Route;

export const ROUTE_NAMES = INTENTS.flatMap((intent) =>
  TOPICS[intent].map((topic) => formatRoute({ intent, topic })),
);

/** Returns `intent topic`, the form that training data and the route model use. */
export function formatRoute({ intent, topic }: { intent: Intent; topic: Topic }): string {
  return `${intent} ${topic}`;
}

export function parseRoute(routeName: string): Route {
  const [intent, topic] = routeName.split(' ');
  return { intent, topic } as Route;
}
