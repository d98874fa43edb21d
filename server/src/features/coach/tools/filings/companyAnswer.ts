import type { FilingCard } from '@keelson/core/api/coach-cards/filingCards';
import type { Valuation } from '@keelson/core/api/valuation';
import { FINANCIAL_METRICS, selectMetricSeries } from '@keelson/core/valuation/financialTrends';

import { createFigures } from '../figures';
import { markFilingOrigin, markSampleData } from '../sources';
import type { Figure, Source } from '../tool';

/** `headline` is the direct answer; an answer about several companies lists only those. */
export type CompanyAnswer = { headline: string; detail: string; card: FilingCard | null };

export function buildFinancialsCard({
  symbol,
  name,
  currency,
  financials,
}: Valuation): FilingCard | null {
  return financials.length > 0 ? { type: 'financials', symbol, name, currency, financials } : null;
}

export function listValuationSources(valuation: Valuation, hasSamplePrices: boolean): Source[] {
  const { name, symbol, financials, filings_url, is_sample, price_as_of } = valuation;
  const sources = [
    {
      title: markFilingOrigin(`${name} annual reports`, is_sample),
      as_of: financials.at(-1)?.period_end ?? null,
      url: filings_url,
    },
    {
      title: markSampleData(`${symbol} price`, hasSamplePrices),
      as_of: price_as_of,
      url: null,
    },
  ];
  return sources.filter((source) => source.as_of !== null);
}

export function listValuationFigures(valuation: Valuation): Figure[] {
  const { symbol, multiples, margin_of_safety, inputs } = valuation;
  const yearlyEntries = FINANCIAL_METRICS.flatMap((metric) =>
    selectMetricSeries(valuation.financials, metric).map(
      (point) => [`${metric} ${point.fiscal_year}`, 'usd', point.value] as const,
    ),
  );
  const entries = [
    ['price', 'usd', valuation.price],
    ['intrinsic value per share', 'usd', valuation.intrinsic_value],
    ['margin of safety', 'pct', margin_of_safety && 100 * margin_of_safety],
    ['assumed growth rate', 'pct', inputs && 100 * inputs.growth_rate],
    ['discount rate', 'pct', inputs && 100 * inputs.discount_rate],
    ['market cap', 'usd', multiples && multiples.market_cap],
    ['earnings per share', 'usd', multiples && multiples.earnings_per_share],
    ['P/E ratio', 'number', multiples && multiples.price_to_earnings],
    ...(valuation.currency === 'USD' ? yearlyEntries : []),
  ] as const;
  return createFigures(symbol, entries);
}
