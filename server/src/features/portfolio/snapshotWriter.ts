import { type Histories, pricePendingShares } from '@keelson/core/portfolio/closingSnapshots';
import { advanceSnapshot, type SnapshotPrices } from '@keelson/core/portfolio/snapshot';

import type { MarketReader, Prices } from '../market/marketReader';
import type { EditContext } from './portfolioStore';
import type { PortfolioState } from './queries';
import { findLatestSnapshot, upsertSnapshots } from './snapshotQueries';

type SnapshotMarketData = SnapshotPrices & {
  /** Null unless an earlier day's snapshot has pending shares. */
  histories: Histories | null;
  /** The symbols for which a later request may get closes that `histories` lacks. */
  outdatedSymbols: ReadonlySet<string>;
};

/** Loads what `saveSnapshot` needs, which must happen before its transaction starts. */
export async function loadSnapshotMarketData(
  market: MarketReader,
  { latest_snapshot, quotes, splits }: PortfolioState & Prices,
  currentDate: string,
): Promise<SnapshotMarketData> {
  const needsCloses = latest_snapshot?.pending_symbols.length && latest_snapshot.date < currentDate;
  const [finalQuotes, histories] = await Promise.all([
    markDelistedQuotesFresh(market, quotes),
    needsCloses ? market.getHistories([...quotes.keys()]) : null,
  ]);
  const outdatedQuotes = [...quotes.values()].filter(({ symbol, trading_date }) => {
    const lastCloseDate = histories?.get(symbol)?.dates.at(-1) ?? trading_date;
    return finalQuotes.get(symbol)?.is_stale || lastCloseDate < trading_date;
  });
  const outdatedSymbols = new Set(outdatedQuotes.map(({ symbol }) => symbol));
  return { quotes: finalQuotes, splits, histories, outdatedSymbols };
}

export async function saveSnapshot(
  { executor, portfolioId, holdings, currentDate }: EditContext,
  { quotes, splits, histories, outdatedSymbols }: SnapshotMarketData,
  hasChangedHoldings: boolean,
): Promise<void> {
  let previous = await findLatestSnapshot(executor, portfolioId);
  if (histories && previous && previous.date < currentDate) {
    previous = pricePendingShares(previous, { histories, splits });
    await upsertSnapshots(executor, portfolioId, [previous]);
    const isAwaitingClose = previous.positions?.some(
      ({ symbol, pending_quantity }) => pending_quantity && outdatedSymbols.has(symbol),
    );
    // Today's snapshot would take the pending flow over, as if the edit had been made today.
    if (isAwaitingClose && !hasChangedHoldings) return;
  }
  // Around midnight, another process's clock may already be on the next day.
  const date = previous && previous.date > currentDate ? previous.date : currentDate;
  const snapshot = advanceSnapshot(previous, [...holdings.values()], date, { quotes, splits });
  if (previous || snapshot.positions?.length) {
    await upsertSnapshots(executor, portfolioId, [snapshot]);
  }
}

/** A delisted symbol gets no newer price, so its flows would otherwise stay pending for ever. */
async function markDelistedQuotesFresh(
  market: MarketReader,
  quotes: Prices['quotes'],
): Promise<SnapshotPrices['quotes']> {
  const staleQuotes = [...quotes.values()].filter(({ is_stale }) => is_stale);
  const instruments = await market.getInstruments(staleQuotes.map(({ symbol }) => symbol));
  return new Map(
    [...quotes.values()].map(({ symbol, price, is_stale }) => [
      symbol,
      { price, is_stale: is_stale && instruments.get(symbol)?.is_active !== false },
    ]),
  );
}
