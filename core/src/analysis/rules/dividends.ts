import { joinSentences } from '../../formatting/text';
import { sumTrailingDividends } from '../../market/dividends';
import { sumDecimals } from '../../math/decimal';
import type { AnalysisInput } from '../analysisInput';
import { formatMetric } from '../formatMetric';
import { describeExclusion } from '../wording';
import { type Assessment, MAX_BAR_COUNT } from './assessment';

export function assessDividends({ holdings, dividends, currentDate }: AnalysisInput): Assessment {
  const unknownSymbols = holdings
    .map(({ symbol }) => symbol)
    .filter((symbol) => !dividends.has(symbol));
  const exclusion = describeExclusion(unknownSymbols, 'dividends are unavailable right now');
  const payers = holdings
    .map(({ symbol, quantity }) => ({
      symbol,
      income: sumTrailingDividends(dividends.get(symbol) ?? [], currentDate).times(quantity),
    }))
    .filter(({ income }) => income.gt(0))
    .sort((first, second) => second.income.comparedTo(first.income));
  const [largest] = payers;
  const subject = holdings.length === 1 ? `Your ${holdings[0].symbol} shares` : 'Your holdings';
  const question = 'How can I get more income from my investments?';
  if (!largest) {
    return {
      status: exclusion ? 'unknown' : 'info',
      headline: exclusion
        ? "Your dividend income can't be worked out right now."
        : `${subject} paid no dividends in the past year.`,
      explanation: exclusion || 'All of your return comes from changes in price.',
      action: { text: 'That matters only if you need income from your investments.', question },
      metrics: [],
      chart: null,
    };
  }
  const annualIncome = sumDecimals(payers.map(({ income }) => income));
  const yieldPct = annualIncome
    .times(100)
    .div(sumDecimals(holdings.map(({ value }) => value)))
    .toNumber();
  return {
    status: 'info',
    headline: `${subject} pay about ${formatMetric(annualIncome, 'usd')} a year in dividends.`,
    explanation: joinSentences(
      `That is ${formatMetric(annualIncome.div(12), 'usd')} a month on average and a yield of ${formatMetric(yieldPct, 'precise_pct')}, going by the past 12 months.`,
      payers.length > 1 &&
        `${largest.symbol} pays the most, ${formatMetric(largest.income, 'usd')}.`,
      exclusion,
    ),
    action: { text: "Dividends can be cut. Reinvest what you don't need to spend.", question },
    metrics: [
      { label: 'Income a year', value: annualIncome.toNumber(), format: 'usd', term: 'Dividend' },
      { label: 'Yield', value: yieldPct, format: 'precise_pct', term: 'Dividend yield' },
    ],
    chart: {
      kind: 'bars',
      format: 'usd',
      rows: payers
        .slice(0, MAX_BAR_COUNT)
        .map(({ symbol, income }) => ({ label: symbol, symbol, value: income.toNumber() })),
    },
  };
}
