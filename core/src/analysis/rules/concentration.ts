import type { BarsChart } from '../../api/analysis';
import { joinSentences } from '../../formatting/text';
import { findCatalogEtf } from '../../market/etfCatalog';
import { Decimal } from '../../math/decimal';
import { hasSizeLimit, listOversizedHoldings } from '../../planning/positionLimits';
import { SINGLE_STOCK_LIMIT_PCT } from '../../planning/thresholds';
import { describeRiskBand } from '../../profile/labels';
import { type AnalysisInput, sumWeights } from '../analysisInput';
import { formatMetric } from '../formatMetric';
import { joinSymbols } from '../wording';
import { type Assessment, MAX_BAR_COUNT } from './assessment';

/** How many equal holdings would be as concentrated: the inverse of the sum of squared weights. */
function calculateEffectiveHoldingCount(weightPcts: readonly number[]): number {
  return 1 / weightPcts.reduce((total, weightPct) => total + (weightPct / 100) ** 2, 0);
}

export function assessConcentration(input: AnalysisInput): Assessment {
  const { investor, holdings } = input;
  const limit = `${SINGLE_STOCK_LIMIT_PCT[investor.profile.risk_band]}% limit for ${describeRiskBand(investor.profile.risk_band)}`;
  const broadFundPct = sumWeights(holdings.filter(({ symbol }) => findCatalogEtf(symbol)?.isBroad));
  const effectiveCount = calculateEffectiveHoldingCount(
    holdings.map(({ weight_pct }) => weight_pct),
  );
  const figures: Pick<Assessment, 'metrics' | 'chart'> = {
    metrics: [
      {
        label: 'Effective holdings',
        value: effectiveCount,
        format: 'count',
        term: 'Effective number of holdings',
      },
      { label: 'In broad funds', value: broadFundPct, format: 'pct', term: 'Index fund' },
    ],
    chart: createWeightChart(input, holdings.slice(0, MAX_BAR_COUNT)),
  };

  const [largest, ...others] = listOversizedHoldings(investor);
  if (!largest) {
    return {
      ...figures,
      status: 'good',
      headline: 'No single stock is too large.',
      explanation: joinSentences(
        `None is over the ${limit}.`,
        broadFundPct > 0 &&
          `${formatMetric(broadFundPct, 'pct')} of your money is in broad funds, which spread it widely for you.`,
      ),
      action: { text: 'Keep each new stock under that limit.', question: 'Give me stock ideas' },
    };
  }
  const otherSymbols = others.map(({ symbol }) => symbol);
  return {
    ...figures,
    status: 'review',
    headline: `${largest.symbol} is ${formatMetric(largest.weight_pct, 'pct')} of your money.`,
    explanation: joinSentences(
      `That is over the ${limit}.`,
      others.length > 0 && `So ${others.length === 1 ? 'is' : 'are'} ${joinSymbols(otherSymbols)}.`,
      `If ${largest.symbol} fell by half, you would lose ${formatMetric(new Decimal(largest.value ?? 0).div(2), 'usd')}.`,
    ),
    action: {
      text: `Putting new money into broad funds lowers ${largest.symbol}'s share without selling.`,
      question: `Should I sell some ${largest.symbol}?`,
    },
  };
}

export function createWeightChart(
  { investor }: AnalysisInput,
  holdings: readonly AnalysisInput['holdings'][number][],
): BarsChart {
  const limitPct = SINGLE_STOCK_LIMIT_PCT[investor.profile.risk_band];
  return {
    kind: 'bars',
    format: 'pct',
    marker_label: `Your ${limitPct}% limit for one stock`,
    rows: holdings.map((holding) => ({
      label: holding.symbol,
      symbol: holding.symbol,
      value: holding.weight_pct,
      ...(hasSizeLimit(holding) && { marker: limitPct, is_flagged: holding.weight_pct > limitPct }),
    })),
  };
}
