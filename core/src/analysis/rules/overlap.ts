import { formatCountWithNoun, joinSentences } from '../../formatting/text';
import { findCatalogEtf } from '../../market/etfCatalog';
import { ETF_CATEGORIES, type EtfCategory } from '../../market/etfCategories';
import { SECTOR_LABELS } from '../../market/sectors';
import { type AnalysisInput, sumWeights, type WeightedHolding } from '../analysisInput';
import { formatMetric } from '../formatMetric';
import { describeExclusion, joinSymbols } from '../wording';
import { type Assessment, MAX_BAR_COUNT } from './assessment';

/** Most of a fund of the key's category, by weight, is in the value's. */
const PARENT_CATEGORIES: Partial<Record<EtfCategory, EtfCategory>> = {
  us_total_market: 'us_large',
  us_growth: 'us_large',
  world: 'us_large',
  international: 'developed_markets',
};

/** Two funds of one of these can hold entirely different things, such as gold and silver. */
const HETEROGENEOUS_CATEGORIES: readonly EtfCategory[] = [
  'thematic',
  'leveraged',
  'single_country',
  'precious_metal',
  'commodity',
  'cryptocurrency',
];

/** `contents` completes "They hold …". */
type FundOverlap = { contents: string; funds: WeightedHolding[] };

/** Groups of two or more funds that hold the same kind of asset, largest first. */
function findFundOverlaps(holdings: readonly WeightedHolding[]): FundOverlap[] {
  const fundsByContents = new Map<string, WeightedHolding[]>();
  for (const holding of holdings) {
    const etf = findCatalogEtf(holding.symbol);
    if (!etf || HETEROGENEOUS_CATEGORIES.includes(etf.category)) continue;
    const contents = etf.sector
      ? `${SECTOR_LABELS[etf.sector].toLowerCase()} companies`
      : ETF_CATEGORIES[PARENT_CATEGORIES[etf.category] ?? etf.category].label;
    fundsByContents.set(contents, [...(fundsByContents.get(contents) ?? []), holding]);
  }
  return Array.from(fundsByContents, ([contents, funds]) => ({ contents, funds }))
    .filter(({ funds }) => funds.length > 1)
    .sort((first, second) => sumWeights(second.funds) - sumWeights(first.funds));
}

export function assessOverlap({ holdings }: AnalysisInput): Assessment {
  const fundSymbols = holdings
    .filter(({ asset_type }) => asset_type === 'etf')
    .map(({ symbol }) => symbol);
  const exclusion = describeExclusion(
    fundSymbols.filter((symbol) => !findCatalogEtf(symbol)),
    'contents unknown',
  );
  const overlaps = findFundOverlaps(holdings);
  const [largest, second] = overlaps;
  if (!largest) {
    return {
      status: 'good',
      headline:
        fundSymbols.length < 2 ? 'You have no funds that overlap.' : "Your funds don't overlap.",
      explanation: joinSentences(
        fundSymbols.length < 2
          ? `That takes two funds that own the same things, and you hold ${formatCountWithNoun(fundSymbols.length, 'fund')}.`
          : `${joinSymbols(fundSymbols)} cover different parts of the market.`,
        holdings.some(({ asset_type }) => asset_type === 'stock') &&
          holdings.some(({ group }) => group === 'broad_funds') &&
          'Your broad funds may also own the stocks that you hold directly.',
        exclusion,
      ),
      action: {
        text: 'Before you add a fund, check that it brings something new.',
        question: 'What should I do next?',
      },
      metrics: [],
      chart: null,
    };
  }
  return {
    status: 'review',
    headline: describeOverlap(largest),
    explanation: joinSentences(
      `Together they are ${formatMetric(sumWeights(largest.funds), 'pct')} of your money, and they spread it less widely than it looks.`,
      second && describeOverlap(second),
      exclusion,
    ),
    action: {
      text: 'There is no need to sell. Pick one of them for new money.',
      question: 'What am I paying in fund fees?',
    },
    metrics: [],
    chart: {
      kind: 'bars',
      format: 'pct',
      rows: overlaps
        .flatMap(({ funds }) => funds)
        .slice(0, MAX_BAR_COUNT)
        .map(({ symbol, weight_pct }) => ({ label: symbol, symbol, value: weight_pct })),
    },
  };
}

function describeOverlap({ contents, funds }: FundOverlap): string {
  return `${joinSymbols(funds.map(({ symbol }) => symbol))} ${funds.length === 2 ? 'both' : 'all'} hold ${contents}.`;
}
