import type { Instrument } from '@keelson/core/api/market';
import type { ValueHistory, ValuePoint, ValueRange } from '@keelson/core/api/portfolio';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { getPreviousTradingDate } from '@keelson/core/market/tradingCalendar';
import { addMonths } from '@keelson/core/math/calendarDate';
import {
  closeSnapshot,
  type ClosingPrices,
  findFinalClose,
} from '@keelson/core/portfolio/closingSnapshots';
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
import { uniq } from 'es-toolkit';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import type { Prices } from '../market/marketReader';
import { PortfolioNotFoundError } from './errors';
import { createHistoryLoader } from './historyLoader';
import { listSymbols, type PortfolioDependencies, type PortfolioStore } from './portfolioStore';
import { createResultCache } from './resultCache';
import { type StoredHistory, upsertSnapshots } from './snapshotQueries';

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
type ClosingData = ClosingPrices & { instruments: ReadonlyMap<string, Instrument> };
/** By the date of an unclosed snapshot: that day and the missed days after it, at closing prices. */
type ClosedSnapshots = { snapshotsByDate: Map<string, Snapshot[]>; hasDividends: boolean };
type ChartData = {
  range: ValueRange;
  estimatedPoints: ValuePoint[];
  columns: SnapshotColumns;
  past: ClosedSnapshots;
  latest: Snapshot;
};

export function createHistoryService(
  { database, clock, market }: PortfolioDependencies,
  store: PortfolioStore,
): HistoryService {
  const { loadHistory } = createHistoryLoader(database);
  const chartCache = createResultCache<ValueHistory>(MAX_CACHED_ROW_COUNT);

  async function querySnapshots(userId: string, startDate: string | null): Promise<PricedHistory> {
    const stored = await loadHistory(userId, startDate);
    if (!stored) throw new PortfolioNotFoundError();
    const prices = await store.loadPrices(stored.portfolio);
    return { ...stored, portfolio: { ...stored.portfolio, ...prices } };
  }

  /** The last snapshot is today's. */
  async function readSnapshots(userId: string, startDate: string | null): Promise<PricedHistory> {
    const stored = await querySnapshots(userId, startDate);
    if (store.isUpToDate(stored.portfolio)) return stored;
    await store.readPortfolio(userId);
    return querySnapshots(userId, startDate);
  }

  async function loadClosingData(symbols: string[]): Promise<ClosingData> {
    const [histories, dividends, splits, instruments] = await Promise.all([
      market.getHistories(symbols),
      market.getDividends(symbols),
      market.getSplits(symbols),
      market.getInstruments(symbols),
    ]);
    return { histories, dividends, splits, instruments };
  }

  /** Values that rest on incomplete data are shown but not saved, so a later request corrects them. */
  async function closePastSnapshots(
    userId: string,
    portfolioId: string,
    pastSnapshots: Snapshot[],
    storedDates: string[],
  ): Promise<ClosedSnapshots> {
    const snapshotsByDate = new Map<string, Snapshot[]>();
    if (pastSnapshots.length === 0) return { snapshotsByDate, hasDividends: true };
    const symbols = uniq(listSymbols(pastSnapshots.flatMap(({ positions }) => positions ?? [])));
    const data = await loadClosingData(symbols);
    const finalSnapshots: Snapshot[] = [];
    for (const snapshot of pastSnapshots) {
      const nextDate = storedDates.find((date) => date > snapshot.date) ?? snapshot.date;
      const closed = closeSnapshot(snapshot, nextDate, data);
      if (hasClosingData(snapshot, nextDate, data)) finalSnapshots.push(...closed);
      snapshotsByDate.set(snapshot.date, closed);
    }
    if (finalSnapshots.length > 0) {
      await database.runAsUser(userId, (executor) =>
        upsertSnapshots(executor, portfolioId, finalSnapshots),
      );
    }
    return { snapshotsByDate, hasDividends: symbols.every((symbol) => data.dividends.has(symbol)) };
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
      const startDate = getRangeStartDate(range, getNewYorkDate(clock.now()));
      const { portfolio, snapshots } = await readSnapshots(userId, startDate);
      if (expectedId !== undefined && expectedId !== portfolio.id)
        throw new PortfolioNotFoundError();
      const firstDate = snapshots?.columns.date[0];
      const latest = snapshots?.unclosed.at(-1);
      if (!snapshots || !firstDate || !latest) {
        return { range, estimated_points: [], points: [], includes_dividends: true };
      }

      const [past, benchmark, estimatedPoints] = await Promise.all([
        closePastSnapshots(
          userId,
          portfolio.id,
          snapshots.unclosed.slice(0, -1),
          snapshots.columns.date,
        ),
        loadBenchmark(),
        estimateEarlierValues(latest, startDate, firstDate),
      ]);
      const includesDividends = past.hasDividends && benchmark?.history.dividends !== null;
      const data = { range, estimatedPoints, columns: snapshots.columns, past, latest };
      return getChart(portfolio, data, { startDate, benchmark, includesDividends });
    },
  };
}

function hasClosingData(
  { positions }: Snapshot,
  nextDate: string,
  { histories, dividends, instruments }: ClosingData,
): boolean {
  const lastTradingDate = getPreviousTradingDate(nextDate);
  return listSymbols(positions ?? []).every((symbol) => {
    if (instruments.get(symbol)?.is_active === false) return true;
    return (
      findFinalClose(histories, symbol, lastTradingDate) !== undefined && dividends.has(symbol)
    );
  });
}
