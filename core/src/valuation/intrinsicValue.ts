import type { Instrument } from '../api/market';
import type { GrowthBasis, NotComputableReason, ValuationInputs } from '../api/valuation';
import { calculateSplitFactor, type Split } from '../market/splits';
import {
  DISCOUNT_RATE,
  MAX_GROWTH_RATE,
  projectCashFlows,
  TERMINAL_GROWTH_RATE,
} from './discountedCashFlow';
import { computeGrowthRate, selectMetricSeries } from './financialTrends';
import type { Fundamentals } from './fundamentals';

const MIN_YEAR_COUNT = 3;

type Security = Pick<Instrument, 'type' | 'cik' | 'is_depositary_receipt' | 'is_preferred'>;

/** Has either `intrinsic_value` and `inputs`, or a `reason`. */
export type ValueEstimate = {
  intrinsic_value: string | null;
  inputs: ValuationInputs | null;
  reason: NotComputableReason | null;
  /** Split-adjusted; null when the statements cannot be related to the quoted price. */
  shares_out: string | null;
};

export function estimateIntrinsicValue(
  security: Security,
  fundamentals: Fundamentals,
  splits: readonly Split[],
): ValueEstimate {
  const noValue = { intrinsic_value: null, inputs: null };
  const securityReason = findSecurityReason(security, fundamentals.currency);
  if (securityReason) return { ...noValue, reason: securityReason, shares_out: null };

  const shares_out = adjustShareCount(fundamentals, splits);
  const inputs = selectInputs(fundamentals, shares_out);
  if (typeof inputs === 'string') return { ...noValue, reason: inputs, shares_out };
  const intrinsic_value = projectCashFlows(inputs).valuePerShare;
  return { intrinsic_value, inputs, reason: null, shares_out };
}

function findSecurityReason(security: Security, currency: string): NotComputableReason | null {
  if (security.type === 'etf') return 'etf';
  if (security.is_preferred) return 'not_common_stock';
  if (security.cik === null) return 'no_cik';
  if (currency !== 'USD') return 'non_usd_currency';
  return security.is_depositary_receipt ? 'depositary_receipt' : null;
}

export function adjustShareCount(
  { share_count }: Fundamentals,
  splits: readonly Split[],
): string | null {
  if (!share_count) return null;
  const splitFactor = calculateSplitFactor(splits, share_count.split_adjusted_through);
  return splitFactor.times(share_count.shares).toDecimalPlaces(6).toFixed();
}

function selectInputs(
  { financials, share_count }: Fundamentals,
  sharesOut: string | null,
): ValuationInputs | NotComputableReason {
  const latestYear = financials.at(-1);
  if (!latestYear || financials.length < MIN_YEAR_COUNT) return 'too_few_years';
  if (latestYear.op_cash_flow === null) return 'cash_flow_missing';
  if (latestYear.free_cash_flow === null) return 'capex_missing';
  if (Number(latestYear.free_cash_flow) <= 0) return 'latest_fcf_not_positive';

  const cashFlows = selectMetricSeries(financials, 'free_cash_flow');
  const [firstCashFlow] = cashFlows;
  if (!firstCashFlow || cashFlows.length < MIN_YEAR_COUNT) return 'too_few_years';
  if (!share_count || sharesOut === null) return 'share_count_missing';

  const historicalRate = computeGrowthRate(cashFlows);
  return {
    first_fiscal_year: firstCashFlow.fiscal_year,
    first_fcf: firstCashFlow.value,
    latest_fiscal_year: latestYear.fiscal_year,
    latest_period_end: latestYear.period_end,
    latest_fcf: latestYear.free_cash_flow,
    historical_growth_rate: historicalRate,
    growth_rate: Math.min(Math.max(historicalRate ?? 0, 0), MAX_GROWTH_RATE),
    growth_basis: classifyGrowth(historicalRate),
    discount_rate: DISCOUNT_RATE,
    terminal_growth_rate: TERMINAL_GROWTH_RATE,
    shares_out: sharesOut,
    shares_as_of: share_count.as_of,
  };
}

function classifyGrowth(historicalRate: number | null): GrowthBasis {
  if (historicalRate === null) return 'first_fcf_not_positive';
  if (historicalRate < 0) return 'floored';
  return historicalRate > MAX_GROWTH_RATE ? 'capped' : 'historical';
}
