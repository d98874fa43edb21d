import type { Quote } from '../api/market';
import { calculateChangePct } from '../math/percent';
import { downsampleSeries, measurePerformance, type Performance, type Period } from './performance';
import { findDateIndex, type PriceHistory } from './priceHistory';

const MAX_POINT_COUNT = 90;

type RebasedPerformance = Performance & {
  /** The total return up to each of the comparison's `dates`. */
  returnPcts: number[];
};

type Comparison = {
  dates: string[];
  /** False when the shortest history starts after the period does. */
  coversPeriod: boolean;
  includesDividends: boolean;
  performances: RebasedPerformance[];
};

/** Measures all securities from one date and in one way. Null when they share too few prices. */
export function compareHistories(
  securities: readonly { history: PriceHistory; quote: Quote }[],
  period: Period,
): Comparison | null {
  const baseDate =
    [period.baseDate, ...securities.map(({ history }) => history.dates[0] ?? '')].sort().at(-1) ??
    '';
  const includesDividends = securities.every(({ history }) => history.dividends !== null);
  const performances = securities.flatMap(({ history, quote }) => {
    const comparableHistory = includesDividends ? history : { ...history, dividends: null };
    return measurePerformance(comparableHistory, quote, { ...period, baseDate }) ?? [];
  });
  if (!performances[0] || performances.length < securities.length) return null;

  const dates = downsampleSeries(performances[0].dates, MAX_POINT_COUNT);
  return {
    dates,
    coversPeriod: baseDate === period.baseDate,
    includesDividends,
    performances: performances.map((performance) => ({
      ...performance,
      returnPcts: listReturnPcts(performance, dates),
    })),
  };
}

function listReturnPcts(performance: Performance, dates: readonly string[]): number[] {
  const [startValue = NaN] = performance.totalReturnCloses;
  const earlierPcts = dates
    .slice(0, -1)
    .map((date) =>
      calculateChangePct(
        startValue,
        performance.totalReturnCloses[findDateIndex(performance.dates, date)] ?? startValue,
      ),
    );
  return [...earlierPcts, performance.totalReturnPct];
}
