import type { Intent } from '@keelson/core/coach/intents';

import type { Topic } from '../../../understanding/topics';
import type { Turn } from '../../tool';

const SLUGS_BY_TOPIC: Partial<Record<Topic, string>> = {
  account_type: 'iras',
  allocation: 'asset-allocation',
  benchmark: 'measuring-returns',
  concentration: 'concentration-risk',
  correlation: 'beta-and-correlation',
  cost: 'investment-fees',
  debt_or_invest: 'pay-debt-or-invest',
  dividend: 'dividends',
  dividends: 'dividends',
  drawdown: 'volatility-and-drawdown',
  fees: 'investment-fees',
  financials: 'income-statement',
  hours: 'stock-exchanges',
  income: 'dividend-yield',
  inflation: 'inflation',
  invest_amount: 'financial-priorities',
  market_fall: 'bull-and-bear-markets',
  multiples: 'price-to-earnings',
  next_step: 'financial-priorities',
  overlap: 'concentration-risk',
  rates: 'interest-rates-and-the-fed',
  rebalance: 'rebalancing',
  risk_profile: 'risk-tolerance',
  sectors: 'sectors',
  sell_security: 'when-to-sell',
  stress_loss: 'bull-and-bear-markets',
  volatility: 'volatility-and-drawdown',
};

const SLUGS_BY_INTENT: Partial<Record<Intent, string>> = {
  comparison: 'researching-a-stock',
  fund_activity: 'superinvestors-and-13f',
  goal_projection: 'retirement-savings-target',
  market_overview: 'market-indexes',
  news: 'why-prices-move',
  portfolio_analysis: 'diversification',
  quote: 'why-prices-move',
  suggestion: 'asset-allocation',
  valuation: 'intrinsic-value',
};

/** The slug of the lesson behind the latest answer that has one, whichever tool gave that answer. */
export function findThreadLessonSlug(history: readonly Turn[]): string | undefined {
  return history.map(findTurnLessonSlug).findLast((slug) => slug !== undefined);
}

function findTurnLessonSlug({ cards, question }: Turn): string | undefined {
  return (
    cards.find((card) => card.type === 'lesson')?.slug ??
    SLUGS_BY_TOPIC[question.topic] ??
    SLUGS_BY_INTENT[question.intent]
  );
}
