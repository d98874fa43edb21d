import type { NotComputableReason, ValuationInputs, ValuationLabel } from '../api/valuation';
import {
  formatAbbreviated,
  formatAbbreviatedUsd,
  formatDecimal,
  formatPct,
  MISSING_VALUE,
} from '../formatting/numbers';
import type { DecimalValue } from '../math/decimal';
import type { FinancialMetric } from './financialTrends';

export const VALUATION_LABEL_NAMES: Record<ValuationLabel, string> = {
  undervalued: 'Undervalued',
  fair: 'Fair',
  overvalued: 'Overvalued',
  not_computable: 'Not computable',
};

/** Each completes "The stock looks …". */
export const VALUATION_LABEL_PHRASES: Record<ValuationLabel, string> = {
  undervalued: 'undervalued',
  fair: 'fairly priced',
  overvalued: 'overvalued',
  not_computable: 'not computable',
};

export const FINANCIAL_METRIC_NAMES: Record<FinancialMetric, string> = {
  revenue: 'Revenue',
  net_income: 'Net income',
  free_cash_flow: 'Free cash flow',
};

export const NOT_COMPUTABLE_MESSAGES: Record<NotComputableReason, string> = {
  etf: 'An ETF is a basket of investments, so it has no cash flow of its own to value.',
  not_common_stock: 'This is not a common share, and our estimate only works for those.',
  depositary_receipt:
    'This is a US receipt for a foreign company’s shares, and its filings don’t tell us how many shares one receipt stands for.',
  no_cik: 'We can’t find this company’s reports at the SEC.',
  too_few_years: 'We need at least three years of cash flow figures, and we found fewer.',
  non_usd_currency:
    'This company reports in another currency, so its figures can’t be compared with a dollar price.',
  cash_flow_missing: 'Its latest annual report has no operating cash flow figure that we can read.',
  capex_missing:
    'Its reports have no standard figure for spending on buildings and equipment, so we can’t work out its free cash flow.',
  latest_fcf_not_positive:
    'The business had no cash left over after its spending last year, so there is no free cash flow to project.',
  share_count_missing:
    'Its reports have no recent count of all its shares, so we can’t work out a value per share.',
  price_missing: 'We have no price to compare our estimate with right now.',
};

/** `FY25` */
export function formatFiscalYear(fiscalYear: number): string {
  return `FY${String(fiscalYear).slice(-2)}`;
}

/** `28.4×` */
export function formatMultiple(multiple: number | null): string {
  return multiple === null ? MISSING_VALUE : `${formatDecimal(multiple, 1)}×`;
}

/** `9%` for a `rate` of 0.09, `2.5%` for 0.025 */
export function formatFractionAsPct(rate: number): string {
  return formatPct(100 * rate).replace('.0%', '%');
}

/** `grows 12.4% a year`, `shrinks 3% a year` */
export function describeYearlyChange(rate: number): string {
  return `${rate < 0 ? 'shrinks' : 'grows'} ${formatFractionAsPct(Math.abs(rate))} a year`;
}

/** Tells the user where `growth_rate` comes from. */
export function describeGrowthBasis(inputs: ValuationInputs): string {
  const historicalRate = formatFractionAsPct(Math.abs(inputs.historical_growth_rate ?? 0));
  const yearRange = `from ${inputs.first_fiscal_year} to ${inputs.latest_fiscal_year}`;
  switch (inputs.growth_basis) {
    case 'historical':
      return `Free cash flow grew ${historicalRate} a year ${yearRange}, and we assume that continues.`;
    case 'capped':
      return `Free cash flow grew ${historicalRate} a year ${yearRange}. Few companies keep that up, so we assume ${formatFractionAsPct(inputs.growth_rate)}.`;
    case 'floored':
      return `Free cash flow fell ${historicalRate} a year ${yearRange}, so we assume no growth.`;
    case 'first_fcf_not_positive':
      return `Free cash flow wasn’t positive in ${inputs.first_fiscal_year}, so there is no growth rate to measure and we assume no growth.`;
  }
}

/** `$416B`, or `3.6T TWD` in another reporting currency */
export function formatReportedAmount(amount: DecimalValue | null, currency: string): string {
  if (currency === 'USD' || amount === null) return formatAbbreviatedUsd(amount);
  return `${formatAbbreviated(amount)} ${currency}`;
}
