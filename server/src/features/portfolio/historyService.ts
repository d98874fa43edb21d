import type { ValueHistory, ValuePoint, ValueRange } from '@keelson/core/api/portfolio';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { addMonths } from '@keelson/core/math/calendarDate';
import { repriceSnapshot, type Snapshot } from '@keelson/core/portfolio/snapshot';
import {
  type Benchmark,
  calculateReturnPoints,
  estimatePastValues,
  getRangeStartDate,
  listSnapshotTotals,
  type ReturnOptions,
  type SnapshotColumns,
} from '@keelson/core/portfolio/valueHistory';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import type { Prices } from '../market/marketReader';
import { PortfolioNotFoundError } from './errors';
import { createHistoryLoader } from './historyLoader';
import { listSymbols, type PortfolioDependencies, type PortfolioStore } from './portfolioStore';
import { createResultCache } from './resultCache';
import { type ClosedSnapshots, closePastSnapshots } from './snapshotCloser';
import { type StoredHistory } from './snapshotQueries';

const ALL_TIME_ESTIMATE_MONTHS = 12;
const MAX_CACHED_ROW_COUNT = 20_000;

export type HistoryService = {
  /**
   * Also sets earlier snapshots, and the days missed between them, to closing prices. Rejects if
   * `expectedId` is given and is not the ID of the user's portfolio.
   */
  getValueHistory: (
    userId: string,
    range: ValueRange,
    expectedId?: string,
  ) => Promise<ValueHistory>;
};

type PricedHistory = StoredHistory & { portfolio: Prices };
type ChartData = {
  range: ValueRange;
  estimatedPoints: ValuePoint[];
  columns: SnapshotColumns;
  past: ClosedSnapshots;
  latest: Snapshot;
};

export function createHistoryService(
  dependencies: PortfolioDependencies,
  store: PortfolioStore,
): HistoryService {
  const { database, clock, market } = dependencies;
  const { loadHistory } = createHistoryLoader(database);
  const chartCache = createResultCache<ValueHistory>(MAX_CACHED_ROW_COUNT);

  async function querySnapshots(userId: string, startDate: string | null): Promise<PricedHistory> {
    const stored = await loadHistory(userId, startDate);
    if (!stored) throw new PortfolioNotFoundError();
    const prices = await store.loadPrices(stored.portfolio);
    return { ...stored, portfolio: { ...stored.portfolio, ...prices } };
  }

  /** The last snapshot is today's, unless its pending shares still await their day's close. */
  async function readSnapshots(userId: string, startDate: string | null): Promise<PricedHistory> {
    const stored = await querySnapshots(userId, startDate);
    if (store.isUpToDate(stored.portfolio)) return stored;
    await store.readPortfolio(userId);
    return querySnapshots(userId, startDate);
  }

  async function loadBenchmark(): Promise<Benchmark | null> {
    const [histories, quotes] = await Promise.all([
      market.getHistories([MARKET_SYMBOL]),
      market.getQuotes([MARKET_SYMBOL]),
    ]);
    const history = histories.get(MARKET_SYMBOL);
    const quote = quotes.get(MARKET_SYMBOL);
    return history && quote ? { history, quote } : null;
  }

  async function estimateEarlierValues(
    current: Snapshot,
    startDate: string | null,
    firstDate: string,
  ): Promise<ValuePoint[]> {
    const estimateStartDate = startDate ?? addMonths(current.date, -ALL_TIME_ESTIMATE_MONTHS);
    if (firstDate <= estimateStartDate) return [];
    const positions = current.positions ?? [];
    const histories = await market.getHistories(listSymbols(positions));
    return estimatePastValues(positions, estimateStartDate, firstDate, histories);
  }

  function getChart(
    { id, quotes }: PricedHistory['portfolio'],
    { range, estimatedPoints, columns, past, latest }: ChartData,
    options: ReturnOptions,
  ): ValueHistory {
    const { startDate, benchmark, includesDividends } = options;
    // The other rows of `columns` are closed, and so never change.
    const snapshots = [...past.snapshotsByDate.values(), latest];
    const valuesJson = JSON.stringify([startDate, includesDividends, estimatedPoints, snapshots]);
    return chartCache.getResult({
      key: `${id} ${range}`,
      listInputs: () => [
        valuesJson,
        benchmark?.history.closes,
        benchmark?.history.dividends,
        benchmark?.quote,
        ...quotes.values(),
      ],
      rowCount: estimatedPoints.length + columns.date.length + quotes.size,
      calculateResult() {
        const replacements = new Map(past.snapshotsByDate);
        replacements.set(latest.date, [repriceSnapshot(latest, quotes)]);
        return {
          range,
          estimated_points: estimatedPoints,
          points: calculateReturnPoints(listSnapshotTotals(columns, replacements), options),
          includes_dividends: includesDividends,
        };
      },
    });
  }

  return {
    async getValueHistory(userId, range, expectedId) {
      const currentDate = getNewYorkDate(clock.now());
      const startDate = getRangeStartDate(range, currentDate);
      const { portfolio, snapshots } = await readSnapshots(userId, startDate);
      if (expectedId !== undefined && expectedId !== portfolio.id)
        throw new PortfolioNotFoundError();
      const firstDate = snapshots?.columns.date[0];
      const latest = snapshots?.unclosed.at(-1);
      if (!snapshots || !firstDate || !latest) {
        return { range, estimated_points: [], points: [], includes_dividends: true };
      }

      const [past, benchmark, estimatedPoints] = await Promise.all([
        closePastSnapshots(dependencies, userId, portfolio.id, snapshots),
        loadBenchmark(),
        estimateEarlierValues(latest, startDate, firstDate),
      ]);
      const includesDividends = past.hasDividends && benchmark?.history.dividends !== null;
      const data = { range, estimatedPoints, columns: snapshots.columns, past, latest };
      // Today's quotes do not belong in an earlier day's snapshot.
      const quotes = latest.date < currentDate ? new Map() : portfolio.quotes;
      return getChart({ ...portfolio, quotes }, data, { startDate, benchmark, includesDividends });
    },
  };
}
