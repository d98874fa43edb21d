import { MARKET_SYMBOL } from '../market/benchmarks';
import {
  calculateTotalReturnCloses,
  findDateIndex,
  type PriceHistory,
} from '../market/priceHistory';
import {
  calculateDailyReturns,
  calculatePortfolioReturns,
  MIN_RETURN_COUNT,
  TRADING_DAYS_PER_YEAR,
  type WeightedReturns,
} from '../risk/riskStatistics';

/** Longest first. Each label completes "over …". */
const WINDOW_OPTIONS = [
  { returnCount: 3 * TRADING_DAYS_PER_YEAR, label: 'the past three years' },
  { returnCount: TRADING_DAYS_PER_YEAR, label: 'the past year' },
  { returnCount: MIN_RETURN_COUNT, label: 'the past three months' },
];
const MIN_COVERED_WEIGHT_PCT = 85;
/** A history that stopped earlier than this, as a delisted one does, would look calm. */
const MAX_MISSING_SESSION_COUNT = 5;

type WeightedSymbol = { symbol: string; weight_pct: number };

/** Daily returns of today's holdings and of the benchmark, on the same trading days. */
export type ReturnWindow = {
  label: string;
  /** One more than there are returns. */
  dates: readonly string[];
  benchmarkReturns: number[];
  /** Today's weights, held constant. */
  portfolioReturns: number[];
  components: (WeightedReturns & { symbol: string })[];
  /** Holdings whose history does not span the window. */
  excludedSymbols: string[];
  /** False when any history lacks its dividends, and then every return is a price change. */
  includesDividends: boolean;
};

/** The longest window that most of the portfolio has prices for; null when there is none. */
export function findReturnWindow(
  holdings: readonly WeightedSymbol[],
  histories: ReadonlyMap<string, PriceHistory>,
): ReturnWindow | null {
  const benchmark = histories.get(MARKET_SYMBOL);
  if (!benchmark) return null;
  for (const { returnCount, label } of WINDOW_OPTIONS) {
    const dates = benchmark.dates.slice(-returnCount - 1);
    const coveredHoldings = holdings.flatMap(({ symbol, weight_pct }) => {
      const history = histories.get(symbol);
      return history && coversDates(history, dates)
        ? [{ symbol, weight: weight_pct, history }]
        : [];
    });
    const coveredWeightPct = coveredHoldings.reduce((total, { weight }) => total + weight, 0);
    if (dates.length <= returnCount || coveredWeightPct < MIN_COVERED_WEIGHT_PCT) continue;

    const includesDividends =
      benchmark.dividends !== null &&
      coveredHoldings.every(({ history }) => history.dividends !== null);
    const calculateReturns = (history: PriceHistory): number[] =>
      calculateAlignedReturns(includesDividends ? history : { ...history, dividends: null }, dates);
    const components = coveredHoldings.map(({ symbol, weight, history }) => ({
      symbol,
      weight,
      // Computed on each read: keeping them for 500 holdings costs more in garbage collection.
      get dailyReturns(): number[] {
        return calculateReturns(history);
      },
    }));
    const coveredSymbols = new Set(components.map(({ symbol }) => symbol));
    return {
      label,
      dates,
      benchmarkReturns: calculateReturns(benchmark),
      portfolioReturns: calculatePortfolioReturns(components),
      components,
      excludedSymbols: holdings
        .map(({ symbol }) => symbol)
        .filter((symbol) => !coveredSymbols.has(symbol)),
      includesDividends,
    };
  }
  return null;
}

function coversDates(history: PriceHistory, dates: readonly string[]): boolean {
  const startsInTime = findDateIndex(history.dates, dates[0] ?? '') >= 0;
  return (
    startsInTime && (history.dates.at(-1) ?? '') >= (dates.at(-1 - MAX_MISSING_SESSION_COUNT) ?? '')
  );
}

/** A day without a trade keeps the previous close. */
function calculateAlignedReturns(history: PriceHistory, dates: readonly string[]): number[] {
  const startIndex = findDateIndex(history.dates, dates[0] ?? '');
  const closes = calculateTotalReturnCloses(history, startIndex);
  const hasSameDates =
    closes.length === dates.length &&
    history.dates[startIndex] === dates[0] &&
    history.dates.at(-1) === dates.at(-1);
  return calculateDailyReturns(
    hasSameDates
      ? closes
      : Float64Array.from(
          dates,
          (date) => closes[findDateIndex(history.dates, date) - startIndex] ?? NaN,
        ),
  );
}
