import type { Intent } from '@keelson/core/coach/intents';

import type { DistressKind } from '../../../understanding/question';
import type { IntentAndTopic } from '../../../understanding/routeSubjects';
import type { Topic } from '../../../understanding/topics';
import type { Turn } from '../../tool';

const SLUGS_BY_TOPIC: Partial<Record<Topic, string>> = {
  account_type: 'iras',
  affordability: 'budgeting',
  allocation: 'asset-allocation',
  benchmark: 'measuring-returns',
  concentration: 'concentration-risk',
  correlation: 'beta-and-correlation',
  cost: 'investment-fees',
  debt_or_invest: 'pay-debt-or-invest',
  dividend: 'dividends',
  dividends: 'dividends',
  drawdown: 'volatility-and-drawdown',
  emergency_fund: 'emergency-fund',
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
  purchase_timing: 'dollar-cost-averaging',
  raise_cash: 'when-to-sell',
  rates: 'treasuries',
  rebalance: 'rebalancing',
  retirement_income: 'safe-withdrawal-rate',
  risk: 'volatility-and-drawdown',
  risk_profile: 'risk-tolerance',
  sale_tax: 'capital-gains-tax',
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

const SLUGS_BY_DISTRESS: Record<DistressKind, string[]> = {
  debt_crisis: ['debt-payoff-methods', 'collections-and-bankruptcy'],
  scam: ['scams-and-fraud'],
  self_harm: [],
};

/** Further lessons that a follow-up to an answer on the topic often needs. */
const RELATED_SLUGS_BY_TOPIC: Partial<Record<Topic, string[]>> = {
  account_type: ['401k-plans'],
  debt_or_invest: ['debt-payoff-methods'],
  fund_choice: ['index-funds'],
  invest_amount: ['dollar-cost-averaging', 'index-funds'],
  rates: ['interest-rates-and-the-fed'],
  starter_portfolio: ['index-funds'],
};

/** The slug of the lesson behind the latest answer that has one, whichever tool gave that answer. */
export function findThreadLessonSlug(history: readonly Turn[]): string | undefined {
  return history.map(listTurnLessonSlugs).findLast((slugs) => slugs.length > 0)?.[0];
}

/** The lesson behind an answer comes first. */
export function listTurnLessonSlugs({ cards, question }: Turn): string[] {
  const { intent, distress } = question;
  if (distress) return SLUGS_BY_DISTRESS[distress];
  // A teaching answer that quotes no passage only lists lessons that may be near.
  const cardSlugs = cards.flatMap((card) =>
    card.type === 'lesson' && (intent !== 'lesson' || card.passage_ids.length > 0) ? card.slug : [],
  );
  if (cardSlugs.length > 0 || question.clarificationChoices.length > 0) return cardSlugs;
  return listRouteLessonSlugs(question);
}

/** The lessons on the subject of a tool's answer. */
export function listRouteLessonSlugs({ intent, topic }: IntentAndTopic): string[] {
  const slug = SLUGS_BY_TOPIC[topic] ?? SLUGS_BY_INTENT[intent];
  return slug ? [slug, ...(RELATED_SLUGS_BY_TOPIC[topic] ?? [])] : [];
}
