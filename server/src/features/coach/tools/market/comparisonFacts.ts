import type { ComparedSecurity } from '@keelson/core/api/coach-cards/marketCards';
import { formatPct } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList } from '@keelson/core/formatting/text';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { ETF_CATEGORIES } from '@keelson/core/market/etfCategories';
import { sortBy, uniq } from 'es-toolkit';

import { describeReturn } from './marketWording';

const NEAR_TIE_FRACTION = 0.05;

type NamedSecurity = ComparedSecurity & { name: string };

/** `label` names the period: "over the past 5 years". */
export type ComparisonFacts = {
  securities: NamedSecurity[];
  label: string;
  includesDividends: boolean;
  questionText: string;
  /** The dollars in which figures are illustrated. */
  amount: number;
};

type Metric =
  | 'total_return_pct'
  | 'volatility_pct'
  | 'dividend_yield_pct'
  | 'expense_ratio_pct'
  | 'price_to_earnings';
type RankedSecurity = NamedSecurity & { value: number };
export type Ranking = {
  lowest: RankedSecurity;
  highest: RankedSecurity;
  ascending: RankedSecurity[];
};

/** Null unless at least two securities have the metric. */
export function rankSecurities({ securities }: ComparisonFacts, metric: Metric): Ranking | null {
  const ascending = sortBy(listKnownValues(securities, metric), ['value']);
  const [lowest, highest] = [ascending[0], ascending.at(-1)];
  return lowest && highest && lowest !== highest ? { lowest, highest, ascending } : null;
}

function listKnownValues(
  securities: NamedSecurity[],
  metric: Metric | 'max_drawdown_pct',
): RankedSecurity[] {
  return securities.flatMap((security) => {
    const value = security[metric];
    return value === null ? [] : { ...security, value };
  });
}

export function isNearTie({ lowest, highest }: Ranking): boolean {
  return highest.value - lowest.value <= NEAR_TIE_FRACTION * Math.abs(highest.value);
}

export function selectComparisonForm(
  { securities }: ComparisonFacts,
  comparative: string,
  superlative: string,
): string {
  return securities.length > 2 ? superlative : comparative;
}

export function formatRankedValues(
  securities: RankedSecurity[],
  formatValue: (value: number) => string,
): string {
  const distinctTexts = uniq(securities.map(({ value }) => formatValue(value)));
  if (distinctTexts.length === 1 && securities.length > 1) return `${distinctTexts[0]} for each`;
  return joinList(securities.map(({ name, value }) => `${formatValue(value)} for ${name}`));
}

export function describeTotalReturns(
  { securities, includesDividends }: ComparisonFacts,
  label?: string,
): string {
  const returns = sortBy(securities, ['total_return_pct']).reverse();
  const measure = includesDividends ? 'With dividends' : 'By price alone';
  return `${measure}, ${joinList(returns.map(({ name, total_return_pct }) => `${name} ${describeReturn(total_return_pct)}`))}${label ? ` ${label}` : ''}.`;
}

export function describeDrawdowns({ securities }: ComparisonFacts): string {
  return `The worst fall was ${formatRankedValues(sortBy(listKnownValues(securities, 'max_drawdown_pct'), ['value']), (value) => formatPct(-value))}.`;
}

export function describeExpenseRatios({ securities }: ComparisonFacts): string | null {
  // An index has no fee of its own, so the fund that stands in for one is left out.
  const funds = listKnownValues(securities, 'expense_ratio_pct').filter(
    ({ name, symbol }) => name === symbol,
  );
  return funds.length > 0
    ? `The yearly fee is about ${formatRankedValues(funds, (value) => formatPct(value, 2))}.`
    : null;
}

/** Says how two funds differ in what they hold. */
export function describeContents({ securities }: ComparisonFacts): string | null {
  const [first, second, third] = securities.map(({ symbol, name }) => ({
    name,
    category: findCatalogEtf(symbol)?.category,
  }));
  if (!first?.category || !second?.category || third || first.category === second.category)
    return null;
  return capitalizeFirst(
    `${first.name} holds ${ETF_CATEGORIES[first.category].label}; ${second.name} holds ${ETF_CATEGORIES[second.category].label}.`,
  );
}
