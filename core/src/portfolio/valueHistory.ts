import type { Quote } from '../api/market';
import type { ReturnPoint, ValuePoint, ValueRange } from '../api/portfolio';
import { getRangePeriod } from '../market/performance';
import {
  calculateTotalReturnCloses,
  findDateIndex,
  findDateIndexes,
  type PriceHistory,
} from '../market/priceHistory';
import { calculateClosingValues, type Histories } from './closingSnapshots';
import { getHeldQuantity, type Positions } from './positions';
import type { Snapshot } from './snapshot';

export type Benchmark = { history: PriceHistory; quote: Pick<Quote, 'price' | 'trading_date'> };

/** What a chart needs of a snapshot, as floats. */
type SnapshotTotals = {
  date: string;
  total_value: number;
  net_flow: number;
  return_index: number;
  dividend_income: number;
};

/** Consecutive snapshots in parallel arrays, oldest first. */
export type SnapshotColumns = { [Name in keyof SnapshotTotals]: SnapshotTotals[Name][] };

export type ReturnOptions = {
  /** Null for all time. A snapshot on or before this date is the base that returns start from. */
  startDate: string | null;
  benchmark: Benchmark | null;
  includesDividends: boolean;
};

/** Null for all time. */
export function getRangeStartDate(range: ValueRange, currentDate: string): string | null {
  return range === 'All' ? null : getRangePeriod(range, currentDate).baseDate;
}

/** The rows of `columns`. A date that is a key of `replacements` yields those snapshots instead. */
export function listSnapshotTotals(
  columns: SnapshotColumns,
  replacements: ReadonlyMap<string, Snapshot[]>,
): SnapshotTotals[] {
  const totals: SnapshotTotals[] = [];
  columns.date.forEach((date, index) => {
    const snapshots = replacements.get(date);
    if (snapshots) totals.push(...snapshots.map(convertToTotals));
    else totals.push(readTotals(columns, index));
  });
  return totals;
}

/** Accumulates gain and time-weighted return over consecutive snapshots, oldest first. */
export function calculateReturnPoints(
  allSnapshots: readonly SnapshotTotals[],
  { startDate, benchmark, includesDividends }: ReturnOptions,
): ReturnPoint[] {
  const dates = allSnapshots.map(({ date }) => date);
  const baseIndex = startDate === null ? -1 : findDateIndex(dates, startDate);
  const firstIndex = Math.max(baseIndex, 0);
  const snapshots = allSnapshots.slice(firstIndex);
  const [first] = snapshots;
  if (!first) return [];
  // A portfolio that began inside the range also counts its first day, from the moment of entry.
  const countsFirstDay = baseIndex === -1;
  let gain = countsFirstDay ? first.total_value - first.net_flow : 0;
  let growth = countsFirstDay ? first.return_index : 1;
  const levels =
    benchmark && snapshots.length > 1
      ? listBenchmarkLevels(benchmark, dates.slice(firstIndex), includesDividends)
      : [];
  const [baseLevel] = levels;

  return snapshots.map((snapshot, index) => {
    const previous = index > 0 ? snapshots[index - 1] : undefined;
    if (previous) {
      const income = includesDividends ? previous.dividend_income : 0;
      gain += snapshot.total_value - previous.total_value - snapshot.net_flow + income;
      growth *=
        snapshot.return_index / previous.return_index + income / (previous.total_value || 1);
    }
    const level = levels[index];
    return {
      date: snapshot.date,
      value: snapshot.total_value,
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
  const heldPositions = positions.map((position) => ({
    ...position,
    quantity: getHeldQuantity(position),
  }));
  const values = calculateClosingValues(heldPositions, dates, histories);
  return dates.map((date, index) => ({ date, value: roundChartValue(values[index] ?? 0) }));
}

function readTotals(columns: SnapshotColumns, index: number): SnapshotTotals {
  return {
    date: columns.date[index] ?? '',
    total_value: columns.total_value[index] ?? 0,
    net_flow: columns.net_flow[index] ?? 0,
    return_index: columns.return_index[index] ?? 1,
    dividend_income: columns.dividend_income[index] ?? 0,
  };
}

function convertToTotals(snapshot: Snapshot): SnapshotTotals {
  return {
    date: snapshot.date,
    total_value: Number(snapshot.total_value),
    net_flow: Number(snapshot.net_flow),
    return_index: snapshot.return_index,
    dividend_income: Number(snapshot.dividend_income),
  };
}

function listBenchmarkLevels(
  { history, quote }: Benchmark,
  dates: readonly string[],
  includesDividends: boolean,
): (number | undefined)[] {
  const closeIndexes = findDateIndexes(history.dates, dates);
  const startIndex = Math.max(closeIndexes[0] ?? 0, 0);
  const dividends = includesDividends ? history.dividends : null;
  const levels = calculateTotalReturnCloses({ ...history, dividends }, startIndex);
  return dates.map((date, index) =>
    date >= quote.trading_date
      ? Number(quote.price)
      : levels[(closeIndexes[index] ?? -1) - startIndex],
  );
}

function convertGrowthToPct(growth: number): number {
  return roundChartValue(100 * (growth - 1));
}

/** Drops floating-point noise, which would otherwise double the size of a reply. */
function roundChartValue(value: number): number {
  return Math.round(value * 10_000) / 10_000 || 0;
}
