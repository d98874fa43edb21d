import type { Instrument } from '@keelson/core/api/market';
import type { ValueHistory, ValuePoint, ValueRange } from '@keelson/core/api/portfolio';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { getPreviousTradingDate } from '@keelson/core/market/tradingCalendar';
import { addMonths } from '@keelson/core/math/calendarDate';
import { closeSnapshot, type ClosingPrices } from '@keelson/core/portfolio/closingSnapshots';
import { repriceSnapshot, type Snapshot } from '@keelson/core/portfolio/snapshot';
import {
  type Benchmark,
  calculateReturnPoints,
  estimatePastValues,
  getRangeStartDate,
} from '@keelson/core/portfolio/valueHistory';
import { uniq } from 'es-toolkit';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import { PortfolioNotFoundError } from './errors';
import {
  listSymbols,
  type PortfolioDependencies,
  type PortfolioStore,
  type Prices,
} from './portfolioStore';
import { findPortfolioHistory, type StoredHistory, upsertSnapshots } from './snapshotQueries';

const ALL_TIME_ESTIMATE_MONTHS = 12;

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

export function createHistoryService(
  { database, clock, market }: PortfolioDependencies,
  store: PortfolioStore,
): HistoryService {
  async function querySnapshots(userId: string, startDate: string | null): Promise<PricedHistory> {
    const stored = await database.runAsUser(userId, (executor) =>
      findPortfolioHistory(executor, userId, startDate),
    );
    if (!stored) throw new PortfolioNotFoundError();
    const prices = await store.loadPrices(listSymbols(stored.portfolio.holdings));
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
    currentDate: string,
  ): Promise<{ snapshots: Snapshot[]; hasDividends: boolean }> {
    if (pastSnapshots.every(({ positions }) => !positions)) {
      return { snapshots: pastSnapshots, hasDividends: true };
    }
    const symbols = uniq(listSymbols(pastSnapshots.flatMap(({ positions }) => positions ?? [])));
    const data = await loadClosingData(symbols);
    const finalSnapshots: Snapshot[] = [];
    const snapshots = pastSnapshots.flatMap((snapshot, index) => {
      if (!snapshot.positions) return snapshot;
      const nextDate = pastSnapshots[index + 1]?.date ?? currentDate;
      const closed = closeSnapshot(snapshot, nextDate, data);
      if (hasClosingData(snapshot, nextDate, data)) finalSnapshots.push(...closed);
      return closed;
    });
    if (finalSnapshots.length > 0) {
      await database.runAsUser(userId, (executor) =>
        upsertSnapshots(executor, portfolioId, finalSnapshots),
      );
    }
    return { snapshots, hasDividends: symbols.every((symbol) => data.dividends.has(symbol)) };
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

  return {
    async getValueHistory(userId, range, expectedId) {
      const startDate = getRangeStartDate(range, getNewYorkDate(clock.now()));
      const { portfolio, snapshots } = await readSnapshots(userId, startDate);
      if (expectedId !== undefined && expectedId !== portfolio.id)
        throw new PortfolioNotFoundError();
      const [first] = snapshots;
      const latest = snapshots.at(-1);
      if (!first || !latest) {
        return { range, estimated_points: [], points: [], includes_dividends: true };
      }

      const [past, benchmark, estimatedPoints] = await Promise.all([
        closePastSnapshots(userId, portfolio.id, snapshots.slice(0, -1), latest.date),
        loadBenchmark(),
        estimateEarlierValues(latest, startDate, first.date),
      ]);
      const includesDividends = past.hasDividends && (benchmark?.history.includesDividends ?? true);
      const options = { startDate, benchmark, includesDividends };
      return {
        range,
        estimated_points: estimatedPoints,
        points: calculateReturnPoints(
          [...past.snapshots, repriceSnapshot(latest, portfolio.quotes)],
          options,
        ),
        includes_dividends: includesDividends,
      };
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
    const lastCloseDate = histories.get(symbol)?.dates.at(-1) ?? '';
    return lastCloseDate >= lastTradingDate && dividends.has(symbol);
  });
}
