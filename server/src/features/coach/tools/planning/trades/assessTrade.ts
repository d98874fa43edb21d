import type { SuitabilityCard } from '@keelson/core/api/coach-cards/planningCards';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';
import {
  listSecurityPoints,
  type SecurityEvidence,
  summarizeSecurity,
} from '@keelson/core/planning/securityPoints';
import { assessPurchase, assessSale } from '@keelson/core/planning/suitability';
import { SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';

import type { PlanningContext } from '../planningContext';
import {
  describePurchaseVerdict,
  describeSaleVerdict,
  formatSizeLimit,
  type VerdictWording,
} from './verdictSentences';

export type TradeSide = 'buy' | 'sell';

export type TradeAssessment = VerdictWording & {
  card: SuitabilityCard;
  evidence: SecurityEvidence;
};

/** `request.amount` is 0 when the question names no amount to buy. */
export function assessTrade(
  side: TradeSide,
  evidence: SecurityEvidence,
  request: MoneyRequest,
  context: PlanningContext,
): TradeAssessment {
  const { investor } = context;
  const { symbol } = evidence.instrument;
  const holding = investor.portfolio.holdings.find((candidate) => candidate.symbol === symbol);
  const weightPct = holding?.weight_pct ?? 0;
  const buildAssessment = (
    verdict: SuitabilityCard['verdict'],
    wording: VerdictWording,
  ): TradeAssessment => ({
    ...wording,
    evidence,
    card: {
      type: 'suitability',
      ...summarizeSecurity(evidence, listSecurityPoints(investor, evidence)),
      verdict,
      weight_pct: weightPct,
      limit_pct: findCatalogEtf(symbol)?.isBroad
        ? null
        : SINGLE_STOCK_LIMIT_PCT[investor.profile.risk_band],
      conditions: wording.conditions,
    },
  });

  if (side === 'sell' && holding) {
    const suitability = assessSale(investor, holding);
    return buildAssessment(suitability.verdict, describeSaleVerdict(suitability, holding, context));
  }
  const suitability = assessPurchase(investor, symbol, request);
  const wording = describePurchaseVerdict(
    suitability,
    { symbol, weightPct, amount: request.amount, price: evidence.price },
    context,
  );
  if (side === 'buy') return buildAssessment(suitability.verdict, wording);
  return buildAssessment(suitability.verdict, {
    headline: `I don’t see ${symbol} in your portfolio.`,
    reason: `[Add it](/holding-editor?symbol=${symbol}) and I can weigh it. I would trim any one stock that passes ${formatSizeLimit(investor)} of the total.`,
    conditions: wording.conditions,
  });
}
