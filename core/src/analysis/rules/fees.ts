import { joinSentences } from '../../formatting/text';
import { findCatalogEtf } from '../../market/etfCatalog';
import { Decimal, sumDecimals } from '../../math/decimal';
import type { AnalysisInput } from '../analysisInput';
import { formatMetric } from '../formatMetric';
import { describeExclusion } from '../wording';
import { type Assessment, MAX_BAR_COUNT } from './assessment';

const HIGH_EXPENSE_RATIO_PCT = 0.5;

export function assessFees({ holdings }: Pick<AnalysisInput, 'holdings'>): Assessment {
  const etfHoldings = holdings.filter(({ asset_type }) => asset_type === 'etf');
  const unknownSymbols = etfHoldings
    .map(({ symbol }) => symbol)
    .filter((symbol) => !findCatalogEtf(symbol));
  const exclusion = describeExclusion(unknownSymbols, 'fee unknown');
  const funds = etfHoldings
    .flatMap(({ symbol, value }) => {
      const ratioPct = findCatalogEtf(symbol)?.expenseRatioPct;
      return ratioPct === undefined
        ? []
        : [{ symbol, value, ratioPct, annualFee: new Decimal(value).times(ratioPct).div(100) }];
    })
    .sort((first, second) => second.ratioPct - first.ratioPct);
  const [costliest] = funds;
  const question = 'What is a good expense ratio?';
  if (!costliest) {
    return {
      status: exclusion ? 'unknown' : 'good',
      headline: exclusion ? "Your funds' fees aren't in our list." : 'You pay no fund fees.',
      explanation: exclusion || 'Single stocks have no yearly fee, and you hold no funds.',
      action: { text: "A fund's fee is on its issuer's website, as the expense ratio.", question },
      metrics: [],
      chart: null,
    };
  }
  const annualFee = sumDecimals(funds.map((fund) => fund.annualFee));
  const averagePct = annualFee
    .times(100)
    .div(sumDecimals(funds.map(({ value }) => value)))
    .toNumber();
  const needsReview = costliest.ratioPct >= HIGH_EXPENSE_RATIO_PCT;
  const costliestRatio = formatMetric(costliest.ratioPct, 'precise_pct');
  return {
    status: needsReview ? 'review' : 'good',
    headline: `${funds.length === 1 ? `${costliest.symbol} costs you` : 'Your funds cost'} about ${formatMetric(annualFee, 'usd')} a year.`,
    explanation: joinSentences(
      funds.length === 1
        ? `It charges about ${costliestRatio}, taken out of its price.`
        : `That is ${formatMetric(averagePct, 'precise_pct')} of what you hold in them.`,
      costliest.ratioPct !== funds.at(-1)?.ratioPct &&
        `${costliest.symbol} charges the most, about ${costliestRatio}.`,
      exclusion,
    ),
    action: {
      text: needsReview
        ? `Check that ${costliest.symbol} earns its fee: broad index funds charge about 0.03%.`
        : 'That is low, so there is nothing to fix.',
      question,
    },
    metrics: [
      { label: 'Fees a year', value: annualFee.toNumber(), format: 'usd' },
      { label: 'Average fee', value: averagePct, format: 'precise_pct', term: 'Expense ratio' },
    ],
    chart: {
      kind: 'bars',
      format: 'precise_pct',
      marker_label: `${HIGH_EXPENSE_RATIO_PCT}% or more is high`,
      rows: funds.slice(0, MAX_BAR_COUNT).map(({ symbol, ratioPct }) => ({
        label: symbol,
        symbol,
        value: ratioPct,
        marker: HIGH_EXPENSE_RATIO_PCT,
        is_flagged: ratioPct >= HIGH_EXPENSE_RATIO_PCT,
      })),
    },
  };
}
