import { formatDecimal, formatPct } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { VALUATION_LABEL_PHRASES } from '@keelson/core/valuation/labels';
import { uniq } from 'es-toolkit';

import type { Topic } from '../../understanding/topics';
import {
  type ComparisonFacts,
  describeContents,
  isNearTie,
  describeDrawdowns,
  describeExpenseRatios,
  describeTotalReturns,
  formatRankedValues,
  selectComparisonForm,
  rankSecurities,
  type Ranking,
} from './comparisonFacts';
import { describeOverlap } from './describeOverlap';
import { formatUnsignedUsd, formatLead } from './marketWording';

const DIFFERENCE_PATTERN =
  /differ|\bsame\b|\bholds?\b|what (?:is )?each|broader|apart|interchangeable/i;
const OVERLAP_PATTERN =
  /overlap|redundant|in common|doubl\w+ up|(?:own|hold|hav|need|buy)\w* both/i;
const DRAWDOWN_PATTERN = /fell|fall|drop|crash|drawdown|los[es]|downturn|selloff/i;
const SAFETY_PATTERN = /safe|stead|stable|calm|smooth|\bless\b|lower risk|sleep/i;

const VERDICTS: Record<Topic<'comparison'>, (facts: ComparisonFacts) => OptionalSentence[]> = {
  overview: describeOverall,
  return: describeReturns,
  risk: describeRisks,
  income: describeYields,
  cost: describeFees,
  valuation: describeValuations,
};

export function describeComparison(
  topic: Topic<'comparison'>,
  facts: ComparisonFacts,
): OptionalSentence[] {
  return VERDICTS[topic](facts);
}

function describeOverall(facts: ComparisonFacts): OptionalSentence[] {
  const { securities, label } = facts;
  const groups = uniq(securities.map(({ symbol }) => findCatalogEtf(symbol)?.overlapGroup));
  if (groups.length === 1 && groups[0]) {
    return [
      formatLead(
        `${joinList(securities.map(({ name }) => name))} do nearly the same job, so one is enough`,
      ),
      describeExpenseRatios(facts),
      describeTotalReturns(facts, label),
      'Owning more than one adds little diversification, so go with the lower fee or the one you already have.',
    ];
  }
  const overlap = OVERLAP_PATTERN.test(facts.questionText) && describeOverlap(facts);
  if (overlap) return overlap;
  const returns = rankSecurities(facts, 'total_return_pct');
  const volatilities = rankSecurities(facts, 'volatility_pct');
  if (!returns || !volatilities) return describeReturns(facts);
  const verdict = `${capitalizeFirst(compareReturnAndRisk(facts, returns, volatilities))}.`;
  const contents = describeContents(facts);
  const [lead, detail] =
    contents && DIFFERENCE_PATTERN.test(facts.questionText)
      ? [contents, verdict]
      : [verdict, contents];
  return [
    `**${lead}**`,
    detail,
    describeTotalReturns(facts),
    describeExpenseRatios(facts),
    'Past returns don’t show which will do better next.',
  ];
}

function compareReturnAndRisk(
  facts: ComparisonFacts,
  returns: Ranking,
  volatilities: Ranking,
): string {
  const [best, leastVolatile] = [returns.highest, volatilities.lowest];
  const steadier = selectComparisonForm(facts, 'steadier', 'the steadiest');
  const verdict = `${best.name} did ${selectComparisonForm(facts, 'better', 'best')} ${facts.label}`;
  // The card shows the worst falls, so they must not contradict this sentence.
  const hasDeeperFall = volatilities.ascending.some(
    ({ max_drawdown_pct }) => Math.abs(max_drawdown_pct) < Math.abs(leastVolatile.max_drawdown_pct),
  );
  if (hasDeeperFall && !isNearTie(volatilities)) {
    return isNearTie(returns) ? `They returned about the same ${facts.label}` : verdict;
  }
  if (isNearTie(returns)) {
    const risk = isNearTie(volatilities)
      ? 'with similar ups and downs'
      : `but ${leastVolatile.name} was ${steadier}`;
    return `They returned about the same ${facts.label}, ${risk}`;
  }
  if (isNearTie(volatilities)) return `${verdict}, with similar ups and downs`;
  return `${verdict}, ${best.symbol === leastVolatile.symbol ? 'and was also' : `while ${leastVolatile.name} was`} ${steadier}`;
}

function describeReturns(facts: ComparisonFacts): OptionalSentence[] {
  const ranking = rankSecurities(facts, 'total_return_pct');
  if (!ranking) return [];
  const endValues = ranking.ascending
    .toReversed()
    .map(({ name, value }) => `${formatUnsignedUsd(facts.amount * (1 + value / 100))} in ${name}`);
  const verdict = isNearTie(ranking)
    ? 'They did about the same'
    : `${ranking.highest.name} did ${selectComparisonForm(facts, 'better', 'best')}`;
  return [
    formatLead(`${verdict} ${facts.label}`),
    describeTotalReturns(facts),
    `Starting with ${formatUnsignedUsd(facts.amount)}, you would have ${joinList(endValues, 'or')}.`,
    'Past returns don’t show which will do better next.',
  ];
}

function describeRisks(facts: ComparisonFacts): OptionalSentence[] {
  const ranking = rankSecurities(facts, 'volatility_pct');
  if (!ranking)
    return [
      formatLead('That is too short a time to compare their risk fairly'),
      describeDrawdowns(facts),
      describeTotalReturns(facts),
    ];
  const { lowest, highest, ascending } = ranking;
  const riskier = `${highest.name} has been ${selectComparisonForm(facts, 'riskier', 'the riskiest')}`;
  const steadier = `${lowest.name} has been ${selectComparisonForm(facts, 'steadier', 'the steadiest')}`;
  const askedVerdict = SAFETY_PATTERN.test(facts.questionText) ? steadier : riskier;
  const volatilities = `Volatility, roughly how far a normal year strays from the average, was ${formatRankedValues(ascending.toReversed(), formatPct)}`;
  if (DRAWDOWN_PATTERN.test(facts.questionText))
    return [`**${describeDrawdowns(facts)}**`, `${volatilities} ${facts.label}.`];
  return [
    formatLead(
      `${isNearTie(ranking) ? 'They have been about equally risky' : askedVerdict} ${facts.label}`,
    ),
    `${volatilities}.`,
    describeDrawdowns(facts),
  ];
}

function describeYields(facts: ComparisonFacts): OptionalSentence[] {
  const ranking = rankSecurities(facts, 'dividend_yield_pct');
  if (!ranking)
    return [
      formatLead('I can’t get their dividends right now'),
      describeTotalReturns(facts, facts.label),
    ];
  if (ranking.highest.value === 0)
    return [
      formatLead(
        `${selectComparisonForm(facts, 'Neither', 'None of them')} paid a regular dividend in the past year`,
      ),
      describeTotalReturns(facts, facts.label),
    ];
  const descending = ranking.ascending.toReversed();
  return [
    formatLead(
      isNearTie(ranking)
        ? 'Their dividend yields are about the same'
        : `${describeTiedLeaders(ranking, ranking.highest.value, 'pays', 'pay')} the ${selectComparisonForm(facts, 'higher', 'highest')} dividend yield`,
    ),
    `Over the past year the yield was ${formatRankedValues(descending, (value) => formatPct(value, 2))}.`,
    `On ${formatUnsignedUsd(facts.amount)}, that is about ${joinList(
      descending.map(({ value }) => formatUnsignedUsd(Math.round((facts.amount * value) / 100))),
      selectComparisonForm(facts, 'against', 'and'),
    )} a year.`,
    'Income is only part of the return.',
    describeTotalReturns(facts, facts.label),
  ];
}

function describeFees(facts: ComparisonFacts): OptionalSentence[] {
  const ranking = rankSecurities(facts, 'expense_ratio_pct');
  // For single stocks, which charge no fee, "cheaper" means the valuation.
  if (!ranking && rankSecurities(facts, 'price_to_earnings')) return describeValuations(facts);
  if (!ranking) {
    return [
      formatLead('I can’t rank these by fee'),
      'A single stock has no yearly fee, and I know the fees of widely held funds only.',
      describeExpenseRatios(facts),
      describeTotalReturns(facts, facts.label),
    ];
  }
  const isSameFee = ranking.lowest.value === ranking.highest.value;
  const verdict = isSameFee
    ? 'They cost the same'
    : `${describeTiedLeaders(ranking, ranking.lowest.value, 'is', 'are')} ${selectComparisonForm(facts, 'cheaper', 'the cheapest')}`;
  return [
    formatLead(`${verdict} to hold, at about ${formatPct(ranking.lowest.value, 2)} a year`),
    !isSameFee && describeExpenseRatios(facts),
    !isSameFee &&
      `The gap comes to ${formatUnsignedUsd((facts.amount * (ranking.highest.value - ranking.lowest.value)) / 100)} a year on ${formatUnsignedUsd(facts.amount)}.`,
    describeContents(facts),
  ];
}

function describeValuations(facts: ComparisonFacts): OptionalSentence[] {
  const ranking = rankSecurities(facts, 'price_to_earnings');
  if (!ranking && rankSecurities(facts, 'expense_ratio_pct')) return describeFees(facts);
  const labels = uniq(facts.securities.map(({ valuation_label }) => valuation_label)).flatMap(
    (label) => {
      if (!label || label === 'not_computable') return [];
      const names = facts.securities
        .filter(({ valuation_label }) => valuation_label === label)
        .map(({ name }) => name);
      return `${joinList(names)} ${names.length > 1 ? 'look' : 'looks'} ${VALUATION_LABEL_PHRASES[label]}`;
    },
  );
  return [
    formatLead(
      ranking
        ? `${isNearTie(ranking) ? 'They cost about the same' : `${ranking.lowest.name} is ${selectComparisonForm(facts, 'cheaper', 'the cheapest')}`} for each dollar of profit`
        : 'I can’t rank these by price against profit',
    ),
    ranking
      ? `The P/E ratio, price divided by yearly profit, is ${formatRankedValues(ranking.ascending, (value) => formatDecimal(value, 1))}.`
      : 'That needs at least two companies that report a profit in US dollars.',
    labels.length > 0 && `By our cash-flow estimate, ${joinList(labels)}.`,
    'A lower price often comes with slower expected growth.',
  ];
}

/** The securities whose displayed percentage equals `leadingPct`, with a verb: "VOO and VTI are". */
function describeTiedLeaders(
  { ascending }: Ranking,
  leadingPct: number,
  singularVerb: string,
  pluralVerb: string,
): string {
  const names = ascending
    .filter(({ value }) => formatPct(value, 2) === formatPct(leadingPct, 2))
    .map(({ name }) => name);
  return `${joinList(names)} ${names.length > 1 ? pluralVerb : singularVerb}`;
}
