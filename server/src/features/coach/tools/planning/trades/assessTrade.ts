import type { SuitabilityCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatApproximateUsd, formatPct } from '@keelson/core/formatting/numbers';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { Decimal } from '@keelson/core/math/decimal';
import { applyAllocation, calculateCurrentAllocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import type { Investor } from '@keelson/core/planning/investor';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';
import {
  listSecurityPoints,
  type SecurityEvidence,
  summarizeSecurity,
} from '@keelson/core/planning/securityPoints';
import { calculateWorstStressLoss } from '@keelson/core/planning/stressYears';
import { assessPurchase, assessSale } from '@keelson/core/planning/suitability';
import { SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';

import type { PlanningContext } from '../planningContext';
import { describeStressLoss } from '../wording/riskSentences';
import {
  describePurchaseVerdict,
  describeSaleVerdict,
  formatSizeLimit,
  type VerdictWording,
} from './verdictSentences';

const EXAMPLE_POSITION_VALUE = 1000;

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

/** The larger of the security's own maximum drawdown and its asset class's stress-year loss. */
export function describePositionRisk(
  { instrument, maxDrawdownPct }: SecurityEvidence,
  { portfolio }: Investor,
  request?: MoneyRequest,
): string {
  const { symbol, type } = instrument;
  const heldValue = portfolio.holdings.find((holding) => holding.symbol === symbol)?.value;
  const value = new Decimal(request?.amount ?? heldValue ?? EXAMPLE_POSITION_VALUE);
  const subject = `${!request && heldValue ? 'your ' : ''}${formatApproximateUsd(value)} of ${symbol}`;
  const position = calculateCurrentAllocation([
    { symbol, asset_type: type, value: value.toFixed() },
  ]);
  const classValues = position.allocation
    ? position.classValues
    : applyAllocation(ALL_STOCKS, value);
  const stressLossPct = position.allocation ? calculateWorstStressLoss(classValues).lossPct : 0;
  if (maxDrawdownPct === null || maxDrawdownPct <= Math.max(stressLossPct, 1)) {
    return describeStressLoss(subject, classValues);
  }
  const loss = formatApproximateUsd(value.times(maxDrawdownPct).div(100));
  return `A bad year like its past ${formatPct(maxDrawdownPct, 0)} fall would take about ${loss} off ${subject}.`;
}
