import type { Quote } from '@keelson/core/api/market';
import { alignQuoteWithSplits, buildQuote } from '@keelson/core/market/quotes';
import { HOUR_MS, MINUTE_MS } from '@keelson/core/math/timeUnits';

import { ALL_SYMBOLS_ENTRY_COUNT, createDocumentCache } from '../cache/documentCache';
import { type CacheContext, createUpstreamCache } from '../cache/upstreamCache';
import { mapDefinedValues } from '../mapDefinedValues';
import type { MarketClock } from '../marketClock';
import type { MarketReader, Prices } from '../marketReader';
import type { CorporateActions } from './corporateActions';
import { createQuoteStore } from './quoteStore';

const OPEN_QUOTE_TTL_MS = MINUTE_MS;
export const CLOSED_QUOTE_TTL_MS = 30 * MINUTE_MS;

const QUOTE_BATCH_SIZE = 250;
const QUOTE_MISS_TIMEOUT_MS = 4000;
const USD_RATE_TTL_MS = HOUR_MS;

export type QuoteReader = Pick<MarketReader, 'getQuotes' | 'getPrices' | 'getUsdRates'>;

export function createQuoteReader(
  context: CacheContext,
  marketClock: MarketClock,
  { getSplits }: CorporateActions,
): QuoteReader {
  const { clock, database, marketData } = context;

  const quoteCache = createUpstreamCache<Quote | null>(context, {
    name: 'quotes',
    maxEntryCount: ALL_SYMBOLS_ENTRY_COUNT,
    store: createQuoteStore(database.system),
    batchSize: QUOTE_BATCH_SIZE,
    async fetchValues(symbols, getPrevious) {
      const fetchedQuotes = new Map(
        (await marketData.fetchQuotes(symbols)).map((quote) => [quote.symbol, quote]),
      );
      return new Map(
        symbols.map((symbol) => {
          const quote = fetchedQuotes.get(symbol);
          if (quote) return [symbol, buildQuote({ ...quote, is_stale: false })];
          const lastKnownQuote = getPrevious(symbol);
          return [symbol, lastKnownQuote ? markStale(lastKnownQuote) : null];
        }),
      );
    },
  });
  const rateCache = createDocumentCache(context, {
    name: 'usd_rate',
    maxEntryCount: 200,
    fetchValue: (currency) => marketData.fetchUsdRate(currency),
  });

  /** Each quote is as traded on its `trading_date`. */
  async function readQuotes(symbols: readonly string[]): Promise<Map<string, Quote>> {
    if (symbols.length === 0) return new Map();
    const { is_open } = await marketClock.getStatus();
    const { transitionMs, closeSettledMs } = await marketClock.getMarketTime();
    const expiredAtMs = clock.now().getTime() - (is_open ? OPEN_QUOTE_TTL_MS : CLOSED_QUOTE_TTL_MS);
    const hits = await quoteCache.readEntries(symbols, {
      // A price from 3:59 PM must not pass for the close during the next half hour.
      freshSinceMs: Math.max(expiredAtMs + 1, transitionMs, closeSettledMs),
      missTimeoutMs: QUOTE_MISS_TIMEOUT_MS,
      acceptsPartialResult: true,
    });
    return mapDefinedValues(hits, ({ value, isStale }) =>
      value && isStale ? markStale(value) : (value ?? undefined),
    );
  }

  return {
    async getQuotes(symbols) {
      const quotes = await readQuotes(symbols);
      return alignQuotes({ quotes, splits: await getSplits([...quotes.keys()], 0) });
    },

    async getPrices(symbols) {
      const [quotes, splits] = await Promise.all([readQuotes(symbols), getSplits(symbols)]);
      return { quotes: alignQuotes({ quotes, splits }), splits };
    },

    async getUsdRates(currencies) {
      const hits = await rateCache.readEntries(
        currencies.filter((currency) => currency !== 'USD'),
        {
          freshSinceMs: clock.now().getTime() - USD_RATE_TTL_MS,
          missTimeoutMs: QUOTE_MISS_TIMEOUT_MS,
        },
      );
      return mapDefinedValues(hits, ({ value }) => value ?? undefined).set('USD', '1');
    },
  };
}

function alignQuotes({ quotes, splits }: Prices): Map<string, Quote> {
  return mapDefinedValues(quotes, (quote, symbol) =>
    alignQuoteWithSplits(quote, splits.get(symbol) ?? []),
  );
}

function markStale(quote: Quote): Quote {
  return { ...quote, is_stale: true };
}
