import type { FinancialYear } from '../api/valuation';
import { calculateAnnualizedReturnPct } from '../calculators/returns';
import { countDaysBetween } from '../math/calendarDate';
import { DAYS_PER_YEAR } from '../math/timeUnits';

export const FINANCIAL_METRICS = ['revenue', 'net_income', 'free_cash_flow'] as const;
export type FinancialMetric = (typeof FINANCIAL_METRICS)[number];

type MetricPoint = Pick<FinancialYear, 'period_end' | 'fiscal_year'> & { value: string };

type FinancialSummary = {
  /** The CAGR over all reported years. */
  revenue_growth_pct: number | null;
  /** In the latest year. */
  net_margin_pct: number | null;
};

/** The years that report `metric`, oldest first. */
export function selectMetricSeries(
  financials: readonly FinancialYear[],
  metric: FinancialMetric,
): MetricPoint[] {
  return financials.flatMap(({ period_end, fiscal_year, [metric]: value }) =>
    value === null ? [] : [{ period_end, fiscal_year, value }],
  );
}

/** The CAGR over the elapsed years, as a fraction; null unless both ends are positive. */
export function computeGrowthRate(series: readonly MetricPoint[]): number | null {
  const first = series[0];
  const last = series.at(-1);
  if (!first || !last || first === last) return null;
  if (Number(first.value) <= 0 || Number(last.value) <= 0) return null;
  const yearCount = Math.round(countDaysBetween(first.period_end, last.period_end) / DAYS_PER_YEAR);
  return calculateAnnualizedReturnPct(Number(first.value), Number(last.value), yearCount) / 100;
}

export function summarizeFinancials(financials: readonly FinancialYear[]): FinancialSummary {
  const revenueGrowthRate = computeGrowthRate(selectMetricSeries(financials, 'revenue'));
  const { revenue = null, net_income = null } = financials.at(-1) ?? {};
  const hasMargin = net_income !== null && Number(revenue) > 0;
  return {
    revenue_growth_pct: revenueGrowthRate === null ? null : 100 * revenueGrowthRate,
    net_margin_pct: hasMargin ? (100 * Number(net_income)) / Number(revenue) : null,
  };
}
