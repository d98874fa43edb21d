import type { MarketOverview, Mover } from '@keelson/core/api/marketOverview';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { uniq } from 'es-toolkit';

import { createDocumentCache, MARKET_KEY, readValue } from '../cache/documentCache';
import type { CacheContext } from '../cache/upstreamCache';
import type { InstrumentReader } from '../instruments/instrumentReader';
import type { CorporateActions } from '../prices/corporateActions';
import type { QuoteReader } from '../prices/quoteReader';

const CANDIDATES_TTL_MS = 5 * MINUTE_MS;
const MIN_PRICE = 5;
const MIN_DOLLAR_VOLUME = 10_000_000;
const MAX_CANDIDATE_COUNT = 100;
const MOVER_COUNT = 5;

/** The upstream's own list is mostly penny stocks, so well-known companies are always checked. */
const WELL_KNOWN_COUNT = 120;

export type MoverReader = { getMovers: () => Promise<Pick<MarketOverview, 'gainers' | 'losers'>> };

export function createMoverReader(
  context: CacheContext,
  readers: CorporateActions & InstrumentReader & QuoteReader,
): MoverReader {
  const candidateCache = createDocumentCache(context, {
    name: 'mover_candidates',
    maxEntryCount: 1,
    fetchValue: async () =>
      (await context.marketData.fetchMovers())
        .filter((quote) => quote.dollar_volume >= MIN_DOLLAR_VOLUME && !isPennyStock(quote))
        .map(({ symbol, price, prev_close }) => ({
          symbol,
          move: Math.abs(Math.log(price / prev_close)),
        }))
        .sort((first, second) => second.move - first.move)
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(({ symbol }) => symbol),
  });

  /** Priced from the quote cache, so that a mover shows the same price as its own screen. */
  async function listCandidates(): Promise<Mover[]> {
    const freshSinceMs = context.clock.now().getTime() - CANDIDATES_TTL_MS;
    const symbols =
      (await readValue(candidateCache, MARKET_KEY, { freshSinceMs, missTimeoutMs: 0 })) ?? [];
    const stocks = uniq([
      ...(await readers.findListedInstruments(symbols)),
      ...(await readers.listActiveInstruments()).slice(0, WELL_KNOWN_COUNT),
    ]).filter(({ type }) => type === 'stock');
    const quotes = await readers.getQuotes(stocks.map(({ symbol }) => symbol));
    return stocks.flatMap(({ popularity_rank, ...stock }) => {
      const quote = quotes.get(stock.symbol);
      return quote && !isPennyStock(quote) ? { ...stock, quote } : [];
    });
  }

  return {
    async getMovers() {
      const candidates = await listCandidates();
      const splits = await readers.getSplits(
        candidates.map(({ symbol }) => symbol),
        0,
      );
      const tradingDate = candidates
        .map(({ quote }) => quote.trading_date)
        .sort()
        .at(-1);
      const movers = candidates
        .filter(({ quote }) => quote.trading_date === tradingDate)
        // With its splits unknown, a stock's move may be no more than a split.
        .filter(({ symbol }) =>
          splits.get(symbol)?.every(({ execution_date }) => execution_date !== tradingDate),
        )
        .sort((first, second) => second.quote.change_pct - first.quote.change_pct);
      return {
        gainers: movers.filter(({ quote }) => quote.change_pct > 0).slice(0, MOVER_COUNT),
        losers: movers
          .filter(({ quote }) => quote.change_pct < 0)
          .reverse()
          .slice(0, MOVER_COUNT),
      };
    },
  };
}

function isPennyStock(quote: { price: number | string; prev_close: number | string }): boolean {
  return Math.min(Number(quote.price), Number(quote.prev_close)) < MIN_PRICE;
}
