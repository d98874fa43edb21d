import { getUtcDate } from '@keelson/core/math/calendarDate';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';

import { getLatestSession } from '../../calendar/tradingSessions';
import {
  type DailyClose,
  INTRADAY_INTERVAL_MINUTES,
  type IntradayPrice,
  type ProviderQuote,
} from './marketDataProvider';
import { getField, makeOptional, parseRows, tickerField } from './replyFields';

const NANOSECONDS_PER_MS = 1e6;

/** The upstream writes 0 for a price that it does not have. The bounds keep every ratio finite. */
const priceField = z.number().min(1e-9).max(1e15);
const barSchema = z.object({ c: priceField, v: z.number().catch(0) });
const previousBarSchema = z.object({ c: priceField.or(z.literal(0)) });
const timedBarSchema = z.compile(z.object({ c: priceField, t: z.number().min(0).max(1e13) }));

const snapshotSchema = z.object({
  ticker: tickerField,
  day: makeOptional(barSchema),
  prevDay: makeOptional(barSchema),
  // Nanoseconds, which exceed the safe integers that `z.int()` accepts.
  updated: makeOptional(z.number().min(1e17).max(1e19)),
});

/** Every symbol's bars start at the same times, and formatting a date is slower than parsing a bar. */
const barDates = new LRUCache<number, string>({
  max: 2000,
  memoMethod: (timeMs) => getUtcDate(new Date(timeMs)),
});

export type SessionBar = { close: number; dollarVolume: number };

export type Snapshot = {
  symbol: string;
  /** Null from the nightly reset until the symbol's first trade after the open. */
  quote: ProviderQuote | null;
  previousClose: number | null;
};

/** `fallbackTime` dates a row that has no update time. */
export function parseSnapshots(body: unknown, fallbackTime: Date): Snapshot[] {
  const feed = getField(body, 'status') === 'DELAYED' ? 'delayed' : 'live';
  return parseRows(getField(body, 'tickers'), snapshotSchema).map(
    ({ ticker, day, prevDay, updated }) => {
      const updatedAt = updated ? new Date(Math.round(updated / NANOSECONDS_PER_MS)) : fallbackTime;
      return {
        symbol: ticker,
        previousClose: prevDay?.c ?? null,
        quote: day && {
          symbol: ticker,
          price: day.c,
          // A stock has no previous close on its first day.
          prev_close: prevDay?.c ?? day.c,
          dollar_volume: day.c * day.v,
          as_of: updatedAt.toISOString(),
          // Overnight trades move `updated` past midnight, while `day` stays the last session.
          trading_date: getLatestSession(updatedAt).date,
          feed,
        },
      };
    },
  );
}

/** A daily bar starts at midnight in New York, which is the same date in UTC. */
export function parseDailyCloses(body: unknown): DailyClose[] {
  return parseRows(getField(body, 'results'), timedBarSchema).map(({ c, t }) => ({
    date: barDates.memo(t),
    close: c,
  }));
}

export function parseIntradayPrices(body: unknown): IntradayPrice[] {
  return parseRows(getField(body, 'results'), timedBarSchema).map(({ c, t }) => ({
    timeMs: t + INTRADAY_INTERVAL_MINUTES * MINUTE_MS,
    price: c,
  }));
}

export function parseGroupedBars(body: unknown): Map<string, SessionBar> {
  const rows = parseRows(getField(body, 'results'), barSchema.extend({ T: tickerField }));
  return new Map(rows.map(({ T, c, v }) => [T, { close: c, dollarVolume: c * v }]));
}

export function parsePreviousClose(body: unknown): number | null {
  return parseRows(getField(body, 'results'), previousBarSchema)[0]?.c || null;
}
