import type { ComparedSecurity } from '@keelson/core/api/coach-cards/marketCards';
import { formatDecimal, formatPct } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList } from '@keelson/core/formatting/text';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { ETF_CATEGORIES } from '@keelson/core/market/etfCategories';
import { sortBy, uniq } from 'es-toolkit';

import type { Topic } from '../../understanding/topics';
import { describeYearlyFee } from './describeProfile';
import type { Sentence } from './marketResult';
import { describeReturn, formatAmount, formatLead } from './marketWording';

const EXAMPLE_AMOUNT = 10_000;
const VALUATION_WORDS = {
  undervalued: 'undervalued',
  fair: 'fairly priced',
  overvalued: 'overvalued',
};

export type NamedSecurity = ComparedSecurity & { name: string };

/** `label` names the period: "over the past 5 years". */
export type ComparisonFacts = {
  securities: NamedSecurity[];
  label: string;
  includesDividends: boolean;
};

type Metric =
  | 'total_return_pct'
  | 'volatility_pct'
  | 'dividend_yield_pct'
  | 'expense_ratio_pct'
  | 'price_to_earnings';
type RankedSecurity = NamedSecurity & { value: number };
type Ranking = { lowest: RankedSecurity; highest: RankedSecurity; ascending: RankedSecurity[] };

const VERDICTS: Record<Topic<'comparison'>, (facts: ComparisonFacts) => Sentence[]> = {
  overview: describeOverall,
  return: describeReturns,
  risk: describeRisks,
  income: describeYields,
  cost: describeFees,
  valuation: describeValuations,
};

export function describeComparison(topic: Topic<'comparison'>, facts: ComparisonFacts): Sentence[] {
  return VERDICTS[topic](facts);
}

function describeOverall(facts: ComparisonFacts): Sentence[] {
  const { securities, label } = facts;
  const groups = uniq(securities.map(({ symbol }) => findCatalogEtf(symbol)?.overlapGroup));
  if (groups.length === 1 && groups[0]) {
    return [
      formatLead(
        `${joinList(securities.map(({ name }) => name))} hold nearly the same things, so one is enough`,
      ),
      listFees(facts),
      listReturns(facts),
      'Owning more than one adds no diversification, so go with the lower fee or the one you already have.',
    ];
  }
  const best = rankBy(facts, 'total_return_pct')?.highest;
  const steadiest = rankBy(facts, 'volatility_pct')?.lowest;
  if (!best || !steadiest) return describeReturns(facts);
  const [more, steadier] =
    securities.length > 2 ? ['the most', 'the steadiest'] : ['more', 'steadier'];
  const contrast =
    best.symbol === steadiest.symbol
      ? `and was also ${steadier}`
      : `while ${steadiest.name} was ${steadier}`;
  return [
    formatLead(`${best.name} returned ${more} ${label}, ${contrast}`),
    describeContents(facts),
    listReturns(facts),
    listFalls(facts),
    listFees(facts),
    'Past returns don’t show which will do better next.',
  ];
}

function describeReturns(facts: ComparisonFacts): Sentence[] {
  const ranking = rankBy(facts, 'total_return_pct');
  if (!ranking) return [];
  const endValues = ranking.ascending
    .toReversed()
    .map(({ name, value }) => `${formatAmount(EXAMPLE_AMOUNT * (1 + value / 100))} in ${name}`);
  const verdict = isTied(ranking, 0.1)
    ? 'They did about the same'
    : `${ranking.highest.name} did ${pickDegree(facts, 'better', 'best')}`;
  return [
    formatLead(`${verdict} ${facts.label}`),
    listReturns(facts),
    `Starting with ${formatAmount(EXAMPLE_AMOUNT)}, you would have ${joinList(endValues, 'or')}.`,
    'Past returns don’t show which will do better next.',
  ];
}

function describeRisks(facts: ComparisonFacts): Sentence[] {
  const ranking = rankBy(facts, 'volatility_pct');
  if (!ranking)
    return [
      formatLead('That is too short a time to compare their risk fairly'),
      listFalls(facts),
      listReturns(facts),
    ];
  const { lowest, highest, ascending } = ranking;
  const verdict = isTied(ranking, 1)
    ? `They have been about equally risky ${facts.label}`
    : `${highest.name} has been ${pickDegree(facts, 'riskier', 'the riskiest')} ${facts.label}, and ${lowest.name} ${pickDegree(facts, 'steadier', 'the steadiest')}`;
  return [
    formatLead(verdict),
    `Volatility, roughly how far a normal year strays from the average, was ${listValues(ascending.toReversed(), formatPct)}.`,
    listFalls(facts),
    listReturns(facts),
  ];
}

function describeYields(facts: ComparisonFacts): Sentence[] {
  const ranking = rankBy(facts, 'dividend_yield_pct');
  if (!ranking)
    return [formatLead('I can’t get their dividends right now'), listReturns(facts, facts.label)];
  if (ranking.highest.value === 0)
    return [
      formatLead(
        `${pickDegree(facts, 'Neither', 'None of them')} paid a regular dividend in the past year`,
      ),
      listReturns(facts, facts.label),
    ];
  const descending = ranking.ascending.toReversed();
  return [
    formatLead(
      isTied(ranking, 0.05)
        ? 'Their dividend yields are about the same'
        : `${ranking.highest.name} pays the ${pickDegree(facts, 'higher', 'highest')} dividend yield`,
    ),
    `Over the past year the yield was ${listValues(descending, (value) => formatPct(value, 2))}.`,
    `On ${formatAmount(EXAMPLE_AMOUNT)}, that is about ${joinList(
      descending.map(({ value }) => formatAmount(Math.round((EXAMPLE_AMOUNT * value) / 100))),
      'against',
    )} a year.`,
    'Income is only part of the return.',
    listReturns(facts, facts.label),
  ];
}

function describeFees(facts: ComparisonFacts): Sentence[] {
  const ranking = rankBy(facts, 'expense_ratio_pct');
  // For single stocks, which charge no fee, "cheaper" means the valuation.
  if (!ranking && rankBy(facts, 'price_to_earnings')) return describeValuations(facts);
  if (!ranking) {
    return [
      formatLead('I can’t rank these by fee'),
      'A single stock has no yearly fee, and I know the fees of widely held funds only.',
      listFees(facts),
      listReturns(facts, facts.label),
    ];
  }
  const isSameFee = isTied(ranking, 0.005);
  return [
    formatLead(
      isSameFee
        ? 'They cost the same to hold'
        : `${ranking.lowest.name} is ${pickDegree(facts, 'cheaper', 'the cheapest')} to hold`,
    ),
    listFees(facts),
    !isSameFee &&
      `The gap comes to ${describeYearlyFee(ranking.highest.value - ranking.lowest.value)} each year.`,
    describeContents(facts),
    listReturns(facts, facts.label),
  ];
}

function describeValuations(facts: ComparisonFacts): Sentence[] {
  const ranking = rankBy(facts, 'price_to_earnings');
  if (!ranking && rankBy(facts, 'expense_ratio_pct')) return describeFees(facts);
  const labels = facts.securities.flatMap(({ name, valuation_label: label }) =>
    label && label !== 'not_computable' ? `${name} looks ${VALUATION_WORDS[label]}` : [],
  );
  const fundMoves = facts.securities.flatMap(({ name, fund_moves }) =>
    fund_moves
      ? `${fund_moves.buyer_count} bought and ${fund_moves.seller_count} sold ${name}`
      : [],
  );
  return [
    formatLead(
      ranking
        ? `${ranking.lowest.name} is ${pickDegree(facts, 'cheaper', 'the cheapest')} for each dollar of profit`
        : 'I can’t rank these by price against profit',
    ),
    ranking
      ? `The P/E ratio, price divided by yearly profit, is ${listValues(ranking.ascending, (value) => formatDecimal(value, 1))}.`
      : 'That needs at least two companies that report a profit in US dollars.',
    labels.length > 0 && `By our cash-flow estimate, ${joinList(labels)}.`,
    fundMoves.length > 0 && `In the latest filings of the funds we track, ${fundMoves.join('; ')}.`,
    'A lower price often comes with slower expected growth.',
  ];
}

/** Null unless at least two securities have the metric. */
function rankBy({ securities }: ComparisonFacts, metric: Metric): Ranking | null {
  const ascending = sortBy(listKnown(securities, metric), ['value']);
  const [lowest, highest] = [ascending[0], ascending.at(-1)];
  return lowest && highest && lowest !== highest ? { lowest, highest, ascending } : null;
}

function listKnown(
  securities: NamedSecurity[],
  metric: Metric | 'max_drawdown_pct',
): RankedSecurity[] {
  return securities.flatMap((security) => {
    const value = security[metric];
    return value === null ? [] : { ...security, value };
  });
}

function isTied({ lowest, highest }: Ranking, tolerance: number): boolean {
  return highest.value - lowest.value < tolerance;
}

function pickDegree(
  { securities }: ComparisonFacts,
  comparative: string,
  superlative: string,
): string {
  return securities.length > 2 ? superlative : comparative;
}

function listValues(securities: RankedSecurity[], formatValue: (value: number) => string): string {
  return joinList(securities.map(({ name, value }) => `${formatValue(value)} for ${name}`));
}

function listReturns({ securities, includesDividends }: ComparisonFacts, label?: string): string {
  const returns = sortBy(securities, ['total_return_pct']).reverse();
  const measure = includesDividends ? 'With dividends' : 'By price alone';
  return `${measure}, ${joinList(returns.map(({ name, total_return_pct }) => `${name} ${describeReturn(total_return_pct)}`))}${label ? ` ${label}` : ''}.`;
}

function listFalls({ securities }: ComparisonFacts): string {
  return `The worst fall was ${listValues(listKnown(securities, 'max_drawdown_pct'), (value) => formatPct(-value))}.`;
}

function listFees({ securities }: ComparisonFacts): string | null {
  // An index has no fee of its own, so the fund that stands in for one is left out.
  const funds = listKnown(securities, 'expense_ratio_pct').filter(
    ({ name, symbol }) => name === symbol,
  );
  return funds.length > 0
    ? `The yearly fee is about ${listValues(funds, (value) => formatPct(value, 2))}.`
    : null;
}

/** Says how two funds differ in what they hold. */
function describeContents({ securities }: ComparisonFacts): string | null {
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
