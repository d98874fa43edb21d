import type { Instrument } from '@keelson/core/api/market';
import { getPreviousTradingDate } from '@keelson/core/market/tradingCalendar';
import {
  closeSnapshot,
  type ClosingPrices,
  findFinalClose,
} from '@keelson/core/portfolio/closingSnapshots';
import { type Snapshot } from '@keelson/core/portfolio/snapshot';
import { uniq } from 'es-toolkit';

import type { MarketReader } from '../market/marketReader';
import { listSymbols, type PortfolioDependencies } from './portfolioStore';
import { type StoredSnapshots, upsertSnapshots } from './snapshotQueries';

type ClosingData = ClosingPrices & { instruments: ReadonlyMap<string, Instrument> };
/** By the date of an unclosed snapshot: that day and the missed days after it, at closing prices. */
export type ClosedSnapshots = { snapshotsByDate: Map<string, Snapshot[]>; hasDividends: boolean };

/**
 * Sets every unclosed snapshot but the latest to closing prices. Values from incomplete market data
 * are returned but not saved, so a later request corrects them.
 */
export async function closePastSnapshots(
  { database, market }: PortfolioDependencies,
  userId: string,
  portfolioId: string,
  { columns, unclosed }: StoredSnapshots,
): Promise<ClosedSnapshots> {
  const pastSnapshots = unclosed.slice(0, -1);
  const snapshotsByDate = new Map<string, Snapshot[]>();
  if (pastSnapshots.length === 0) return { snapshotsByDate, hasDividends: true };
  const symbols = uniq(listSymbols(pastSnapshots.flatMap(({ positions }) => positions ?? [])));
  const data = await loadClosingData(market, symbols);
  const finalSnapshots: Snapshot[] = [];
  for (const snapshot of pastSnapshots) {
    const nextDate = columns.date.find((date) => date > snapshot.date) ?? snapshot.date;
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

async function loadClosingData(market: MarketReader, symbols: string[]): Promise<ClosingData> {
  const [histories, dividends, splits, instruments] = await Promise.all([
    market.getHistories(symbols),
    market.getDividends(symbols),
    market.getSplits(symbols),
    market.getInstruments(symbols),
  ]);
  return { histories, dividends, splits, instruments };
}

function hasClosingData(
  { positions }: Snapshot,
  nextDate: string,
  { histories, dividends, instruments }: ClosingData,
): boolean {
  const lastTradingDate = getPreviousTradingDate(nextDate);
  return listSymbols(positions ?? []).every((symbol) => {
    const isDelisted = instruments.get(symbol)?.is_active === false;
    const hasClose = findFinalClose(histories, symbol, lastTradingDate) !== undefined;
    return (hasClose || isDelisted) && dividends.has(symbol);
  });
}
