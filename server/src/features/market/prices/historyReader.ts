import type { PriceHistory } from '@keelson/core/market/priceHistory';
import { alignClosesWithSplits, type Split } from '@keelson/core/market/splits';
import { addMonths } from '@keelson/core/math/calendarDate';
import { LRUCache } from 'lru-cache';

import { getNewYorkDate } from '../../../calendar/newYorkTime';
import type { DailyClose } from '../../../providers/market-data/marketDataProvider';
import { ALL_SYMBOLS_ENTRY_COUNT, createDocumentCache } from '../cache/documentCache';
import type { CacheContext, CacheEntry } from '../cache/upstreamCache';
import { mapDefinedValues } from '../mapDefinedValues';
import type { MarketClock } from '../marketClock';
import type { MarketReader } from '../marketReader';
import {
  type CorporateActions,
  HISTORY_ENTRY_COUNT,
  HISTORY_LOOKBACK_MONTHS,
} from './corporateActions';
import type { QuoteReader } from './quoteReader';

type StoredCloses = Pick<PriceHistory, 'dates' | 'closes'>;

export type HistoryReader = Pick<MarketReader, 'getHistories' | 'getSparklines'>;

export function createHistoryReader(
  context: CacheContext,
  marketClock: MarketClock,
  { getDividends, getSplits }: CorporateActions,
  { getQuotes }: QuoteReader,
): HistoryReader {
  const internDates = createDateInterner();

  async function fetchCloses(symbol: string, monthCount: number): Promise<DailyClose[]> {
    const { status, lastClosedSession } = await marketClock.getMarketTime();
    const startDate = addMonths(status.current_date, -monthCount);
    return context.marketData.fetchDailyCloses(symbol, startDate, lastClosedSession.date);
  }

  const closeCache = createDocumentCache<StoredCloses>(context, {
    name: 'daily_closes',
    maxEntryCount: HISTORY_ENTRY_COUNT,
    codec: {
      stringify: ({ dates, closes }) => JSON.stringify({ dates, closes: [...closes] }),
      parse(json) {
        const { dates, closes } = JSON.parse(json);
        return { dates: internDates(dates), closes: Float64Array.from(closes) };
      },
    },
    async fetchValue(symbol) {
      const rows = await fetchCloses(symbol, HISTORY_LOOKBACK_MONTHS);
      return {
        dates: internDates(rows.map(({ date }) => date)),
        closes: Float64Array.from(rows, ({ close }) => close),
      };
    },
  });
  // A sparkline has no scale, so a later split does not make it wrong.
  const sparklineCache = createDocumentCache(context, {
    name: 'sparkline',
    maxEntryCount: ALL_SYMBOLS_ENTRY_COUNT,
    fetchValue: async (symbol) => (await fetchCloses(symbol, 1)).map(({ close }) => close),
  });

  async function getFreshSinceMs(): Promise<number> {
    const { dayStartMs, closeSettledMs } = await marketClock.getMarketTime();
    return Math.max(dayStartMs, closeSettledMs);
  }

  async function alignCloses(
    symbol: string,
    { value, fetchedAtMs }: CacheEntry<StoredCloses>,
    splits: readonly Split[],
  ): Promise<Float64Array> {
    const fetchedDate = getNewYorkDate(new Date(fetchedAtMs));
    const needsQuote = splits.some(({ execution_date }) => execution_date === fetchedDate);
    const quote = needsQuote ? (await getQuotes([symbol])).get(symbol) : undefined;
    return alignClosesWithSplits(value, splits, fetchedDate, quote && Number(quote.price));
  }

  return {
    async getHistories(symbols, missTimeoutMs) {
      const [hits, splitsBySymbol, dividendsBySymbol] = await Promise.all([
        closeCache.readEntries(symbols, { freshSinceMs: await getFreshSinceMs(), missTimeoutMs }),
        getSplits(symbols, missTimeoutMs),
        getDividends(symbols, missTimeoutMs),
      ]);
      const histories = new Map<string, PriceHistory>();
      for (const [symbol, hit] of hits) {
        if (hit.value.dates.length === 0) continue;
        const splits = splitsBySymbol.get(symbol) ?? [];
        histories.set(symbol, {
          dates: hit.value.dates,
          closes: splits.length > 0 ? await alignCloses(symbol, hit, splits) : hit.value.closes,
          dividends: dividendsBySymbol.get(symbol) ?? null,
        });
      }
      return histories;
    },

    async getSparklines(symbols) {
      const hits = await sparklineCache.readEntries(symbols, {
        freshSinceMs: await getFreshSinceMs(),
        missTimeoutMs: 0,
      });
      return mapDefinedValues(hits, ({ value }) => value);
    },
  };
}

/** Most symbols trade on the same dates, and the strings would take five times the closes' memory. */
function createDateInterner(): (dates: string[]) => readonly string[] {
  const dateArrays = new LRUCache<string, readonly string[]>({ max: 200 });
  const dateStrings = new LRUCache<string, string>({ max: 4000, memoMethod: (date) => date });
  return (dates) => {
    const key = `${dates[0]} ${dates.at(-1)} ${dates.length}`;
    const knownDates = dateArrays.get(key);
    if (knownDates?.every((date, index) => date === dates[index])) return knownDates;
    const internedDates = dates.map((date) => dateStrings.memo(date));
    dateArrays.set(key, internedDates);
    return internedDates;
  };
}
