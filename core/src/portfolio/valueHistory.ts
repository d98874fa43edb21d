import type { Quote } from '../api/market';
import type { ReturnPoint, ValuePoint, ValueRange } from '../api/portfolio';
import { getRangePeriod } from '../market/performance';
import { findDateIndex, type PriceHistory } from '../market/priceHistory';
import { calculateClosingValues, type Histories } from './closingSnapshots';
import type { Positions, Snapshot } from './snapshot';

export type Benchmark = { history: PriceHistory; quote: Pick<Quote, 'price' | 'trading_date'> };

type ReturnOptions = {
  /** Null for all time. A snapshot on or before this date is the base that returns start from. */
  startDate: string | null;
  benchmark: Benchmark | null;
  includesDividends: boolean;
};

/** Null for all time. */
export function getRangeStartDate(range: ValueRange, currentDate: string): string | null {
  return range === 'All' ? null : getRangePeriod(range, currentDate).baseDate;
}

/** Accumulates gain and time-weighted return over consecutive snapshots, oldest first. */
export function calculateReturnPoints(
  allSnapshots: readonly Snapshot[],
  { startDate, benchmark, includesDividends }: ReturnOptions,
): ReturnPoint[] {
  const dates = allSnapshots.map(({ date }) => date);
  const baseIndex = startDate === null ? -1 : findDateIndex(dates, startDate);
  const snapshots = allSnapshots.slice(Math.max(baseIndex, 0));
  const [first] = snapshots;
  if (!first) return [];
  // A portfolio that began inside the range also counts its first day, from the moment of entry.
  const countsFirstDay = baseIndex === -1;
  let gain = countsFirstDay ? Number(first.total_value) - Number(first.net_flow) : 0;
  let growth = countsFirstDay ? first.return_index : 1;
  const findLevel = (date: string): number | undefined =>
    benchmark && snapshots.length > 1
      ? findBenchmarkLevel(benchmark, date, includesDividends)
      : undefined;
  const baseLevel = findLevel(first.date);

  return snapshots.map((snapshot, index) => {
    const value = Number(snapshot.total_value);
    const previous = snapshots[index - 1];
    if (previous) {
      const previousValue = Number(previous.total_value);
      const income = includesDividends ? Number(previous.dividend_income) : 0;
      gain += value - previousValue - Number(snapshot.net_flow) + income;
      growth *= snapshot.return_index / previous.return_index + income / (previousValue || 1);
    }
    const level = findLevel(snapshot.date);
    return {
      date: snapshot.date,
      value,
      gain: roundChartValue(gain),
      return_pct: convertGrowthToPct(growth),
      benchmark_return_pct: level && baseLevel ? convertGrowthToPct(level / baseLevel) : null,
    };
  });
}

/** `positions` at the closes from `startDate` until the day before `firstSnapshotDate`. */
export function estimatePastValues(
  positions: Positions,
  startDate: string,
  firstSnapshotDate: string,
  histories: Histories,
): ValuePoint[] {
  const longestDates = positions
    .map(({ symbol }) => histories.get(symbol)?.dates ?? [])
    .reduce((longest, dates) => (dates.length > longest.length ? dates : longest), []);
  const dates = longestDates
    .slice(Math.max(findDateIndex(longestDates, startDate), 0))
    .filter((date) => date < firstSnapshotDate);
  const values = calculateClosingValues(positions, dates, histories);
  return dates.map((date, index) => ({ date, value: roundChartValue(values[index] ?? 0) }));
}

function findBenchmarkLevel(
  { history, quote }: Benchmark,
  date: string,
  includesDividends: boolean,
): number | undefined {
  if (date >= quote.trading_date) return Number(quote.price);
  const levels = includesDividends ? history.totalReturnCloses : history.closes;
  return levels[findDateIndex(history.dates, date)];
}

function convertGrowthToPct(growth: number): number {
  return roundChartValue(100 * (growth - 1));
}

/** Drops floating-point noise, which would otherwise double the size of a reply. */
function roundChartValue(value: number): number {
  return Math.round(value * 10_000) / 10_000 || 0;
}
