import type { BarsChart } from '../../api/analysis';
import { formatSignedPct } from '../../formatting/numbers';
import { joinSentences } from '../../formatting/text';
import type { AnalysisInput, WeightedHolding } from '../analysisInput';
import { describeExclusion } from '../wording';
import { type Assessment, MAX_BAR_COUNT } from './assessment';

export type HoldingResult = { symbol: string; amount: number; changePct: number };

/** Gains on cost, best first, for the holdings whose cost is known. */
export function rankByGain(holdings: readonly WeightedHolding[]): HoldingResult[] {
  return rankResults(
    holdings.flatMap(({ symbol, gain, gain_pct }) =>
      gain_pct === null ? [] : [{ symbol, amount: Number(gain), changePct: gain_pct }],
    ),
  );
}

export function rankResults(results: readonly HoldingResult[]): HoldingResult[] {
  return [...results].sort((first, second) => second.changePct - first.changePct);
}

/** Shows both ends of `rankedResults`. */
export function createResultsChart(rankedResults: readonly HoldingResult[]): BarsChart {
  const endCount = MAX_BAR_COUNT / 2;
  return {
    kind: 'bars',
    format: 'signed_pct',
    rows: rankedResults
      .filter((_, index) => index < endCount || index >= rankedResults.length - endCount)
      .map(({ symbol, changePct }) => ({ label: symbol, symbol, value: changePct })),
  };
}

export function describeUnknownCosts(holdings: readonly WeightedHolding[]): string {
  return describeExclusion(
    holdings.filter(({ gain_pct }) => gain_pct === null).map(({ symbol }) => symbol),
    'cost unknown',
  );
}

export function assessPerformers({ investor, holdings }: AnalysisInput): Assessment {
  const results = rankByGain(holdings);
  const [best] = results;
  const worst = results.at(-1);
  if (!best || !worst) {
    return {
      status: 'unknown',
      headline: "Your gains can't be worked out yet.",
      explanation: 'None of your holdings has a known cost.',
      action: {
        text: 'Edit a holding to add what you paid for it.',
        question: 'What is cost basis?',
      },
      metrics: [],
      chart: null,
    };
  }
  const { total_gain, total_gain_pct } = investor.portfolio;
  return {
    status: 'info',
    headline: `${best.symbol} ${best === worst ? 'stands' : 'leads'} at ${formatSignedPct(best.changePct)} on what you paid.`,
    explanation: joinSentences(
      best !== worst && `${worst.symbol} is last, at ${formatSignedPct(worst.changePct)}.`,
      'These are price changes, without dividends.',
      describeUnknownCosts(holdings),
    ),
    action: {
      text: 'A past gain or loss alone is no reason to buy or sell.',
      question: `Should I sell ${worst.symbol}?`,
    },
    metrics: [
      {
        label: 'Total gain',
        value: Number(total_gain),
        format: 'signed_usd',
        term: 'Unrealized gain',
      },
      { label: 'On your cost', value: total_gain_pct, format: 'signed_pct', term: 'Cost basis' },
    ],
    chart: createResultsChart(results),
  };
}
