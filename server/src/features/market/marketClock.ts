import type { MarketStatus } from '@keelson/core/api/market';
import { findHoliday, type MarketHoliday } from '@keelson/core/market/tradingCalendar';
import { HOUR_MS, MINUTE_MS } from '@keelson/core/math/timeUnits';
import { LRUCache } from 'lru-cache';

import { getNewYorkDate, getNewYorkInstant } from '../../calendar/newYorkTime';
import {
  getLastClosedSession,
  getLatestSession,
  getNextSession,
  type TradingSession,
} from '../../calendar/tradingSessions';
import { createDocumentCache, MARKET_KEY, readValue } from './cache/documentCache';
import type { CacheContext } from './cache/upstreamCache';

const HOLIDAYS_TTL_MS = 12 * HOUR_MS;
const STATUS_TTL_MS = 5 * MINUTE_MS;

/** A delayed feed has the closing price a quarter of an hour after the close. */
const CLOSE_SETTLEMENT_DELAY_MS = 20 * MINUTE_MS;

/** The calendar at one instant, with the boundaries that caches expire on. */
type MarketTime = {
  status: Omit<MarketStatus, 'is_sample_data'>;
  lastClosedSession: TradingSession;
  /** Midnight in New York, when splits take effect. */
  dayStartMs: number;
  /** The last opening or closing of the market. */
  transitionMs: number;
  /** When the last session's closing prices became final; 0 until they have. */
  closeSettledMs: number;
};

export type MarketClock = {
  getMarketTime: () => Promise<MarketTime>;
  /** The calendar's status, unless the upstream reports otherwise, as in an unscheduled closure. */
  getStatus: () => Promise<MarketStatus>;
  getAnnouncedHolidays: () => Promise<readonly MarketHoliday[]>;
};

export function createMarketClock(context: CacheContext): MarketClock {
  const { clock, marketData } = context;
  const holidayCache = createDocumentCache(context, {
    name: 'holidays',
    maxEntryCount: 1,
    fetchValue: () => marketData.fetchHolidays(),
  });
  const openCache = createDocumentCache(context, {
    name: 'is_open',
    maxEntryCount: 1,
    fetchValue: () => marketData.fetchIsMarketOpen(),
  });
  // Time zone conversions are slow, and every boundary falls on a whole minute.
  const marketTimes = new LRUCache<string, MarketTime>({ max: 1 });

  async function getAnnouncedHolidays(): Promise<readonly MarketHoliday[]> {
    const freshSinceMs = clock.now().getTime() - HOLIDAYS_TTL_MS;
    return (await readValue(holidayCache, MARKET_KEY, { freshSinceMs, missTimeoutMs: 0 })) ?? [];
  }

  async function getMarketTime(): Promise<MarketTime> {
    const holidays = await getAnnouncedHolidays();
    const now = clock.now();
    const key = `${Math.floor(now.getTime() / MINUTE_MS)} ${holidays.length}`;
    const marketTime = marketTimes.get(key) ?? buildMarketTime(now, holidays);
    marketTimes.set(key, marketTime);
    return marketTime;
  }

  return {
    getAnnouncedHolidays,
    getMarketTime,

    async getStatus() {
      const { status: calendarStatus, transitionMs } = await getMarketTime();
      const status = { ...calendarStatus, is_sample_data: marketData.isSampleData };
      // The upstream may switch a little late, so its reply counts only from a minute afterwards.
      const trustedSinceMs = transitionMs + MINUTE_MS;
      const nowMs = clock.now().getTime();
      if (nowMs < trustedSinceMs) return status;
      const freshSinceMs = Math.max(nowMs - STATUS_TTL_MS, trustedSinceMs);
      const hit = (
        await openCache.readEntries([MARKET_KEY], { freshSinceMs, missTimeoutMs: 0 })
      ).get(MARKET_KEY);
      const isReportedOpen = hit && !hit.isStale ? hit.value : null;
      return {
        ...status,
        is_open: isReportedOpen ?? status.is_open,
      };
    },
  };
}

function buildMarketTime(now: Date, holidays: readonly MarketHoliday[]): MarketTime {
  const currentDate = getNewYorkDate(now);
  const latestSession = getLatestSession(now, holidays);
  const nextSession = getNextSession(now, holidays);
  const isOpen = now < latestSession.closesAt;
  const lastClosedSession = getLastClosedSession(now, holidays);
  const closeSettledMs = lastClosedSession.closesAt.getTime() + CLOSE_SETTLEMENT_DELAY_MS;
  return {
    status: {
      is_open: isOpen,
      current_date: currentDate,
      trading_date: latestSession.date,
      next_open_at: nextSession.opensAt.toISOString(),
      next_close_at: (isOpen ? latestSession : nextSession).closesAt.toISOString(),
      holiday_name: findHoliday(currentDate, holidays)?.name ?? null,
    },
    lastClosedSession,
    closeSettledMs: closeSettledMs <= now.getTime() ? closeSettledMs : 0,
    dayStartMs: getNewYorkInstant(currentDate, '00:00').getTime(),
    transitionMs: (isOpen ? latestSession.opensAt : latestSession.closesAt).getTime(),
  };
}
