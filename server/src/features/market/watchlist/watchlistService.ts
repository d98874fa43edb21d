import {
  MAX_WATCH_ITEM_COUNT,
  WATCH_PREVIEW_COUNT,
  type WatchItem,
} from '@keelson/core/api/market';

import type { Runtime } from '../../../dependencies';
import { HttpError } from '../../../http/httpError';
import { getCanonicalSymbol, summarizeInstrument } from '../instruments/instrumentDirectory';
import type { ChartReader } from '../prices/chartReader';
import type { QuoteReader } from '../prices/quoteReader';
import type { TickerReader } from '../tickerReader';
import { deleteWatchItem, insertWatchItem, listWatchRows, lockWatchlist } from './queries';

export type WatchlistService = {
  listWatchItems: (userId: string) => Promise<WatchItem[]>;
  /** Adding a symbol that is already watched changes nothing. */
  addWatchItem: (userId: string, typedSymbol: string) => Promise<WatchItem>;
  removeWatchItem: (userId: string, typedSymbol: string) => Promise<void>;
};

class WatchlistFullError extends HttpError {
  constructor() {
    super(
      409,
      'watchlist_full',
      `A watchlist holds up to ${MAX_WATCH_ITEM_COUNT} tickers. Remove one to add another.`,
    );
  }
}

export function createWatchlistService(
  { clock, database }: Runtime,
  readers: ChartReader & QuoteReader & TickerReader,
): WatchlistService {
  function saveWatchItem(userId: string, symbol: string): Promise<Date> {
    return database.runAsUser(userId, async (executor) => {
      await lockWatchlist(executor, userId);
      const rows = await listWatchRows(executor, userId);
      const existingRow = rows.find((row) => row.symbol === symbol);
      if (existingRow) return existingRow.added_at;
      if (rows.length >= MAX_WATCH_ITEM_COUNT) throw new WatchlistFullError();
      const addedAt = clock.now();
      await insertWatchItem(executor, { user_id: userId, symbol, added_at: addedAt });
      return addedAt;
    });
  }

  return {
    async listWatchItems(userId) {
      const rows = await database.runAsUser(userId, (executor) => listWatchRows(executor, userId));
      const symbols = rows.map(({ symbol }) => symbol);
      const [quotes, sparklines] = await Promise.all([
        readers.getQuotes(symbols),
        readers.getSessionSparklines(symbols.slice(0, WATCH_PREVIEW_COUNT)),
      ]);
      return rows.map((row) => ({
        ...summarizeInstrument(row),
        added_at: row.added_at.toISOString(),
        quote: quotes.get(row.symbol) ?? null,
        sparkline: sparklines.get(row.symbol) ?? [],
      }));
    },

    async addWatchItem(userId, typedSymbol) {
      const instrument = await readers.getInstrument(typedSymbol);
      const addedAt = await saveWatchItem(userId, instrument.symbol);
      const quote = (await readers.getQuotes([instrument.symbol])).get(instrument.symbol) ?? null;
      return { ...instrument, added_at: addedAt.toISOString(), quote, sparkline: [] };
    },

    removeWatchItem: (userId, typedSymbol) =>
      database.runAsUser(userId, (executor) =>
        deleteWatchItem(executor, userId, getCanonicalSymbol(typedSymbol)),
      ),
  };
}
