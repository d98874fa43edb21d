import {
  findHoliday,
  getNextTradingDate,
  getPreviousTradingDate,
  isTradingDate,
  type MarketHoliday,
} from '@keelson/core/market/tradingCalendar';

import { getNewYorkDate, getNewYorkInstant } from './newYorkTime';

/** Regular hours on one trading date. */
export type TradingSession = { date: string; opensAt: Date; closesAt: Date };

type Holidays = readonly MarketHoliday[];

export function getSession(date: string, announcedHolidays?: Holidays): TradingSession {
  const isEarlyClose = findHoliday(date, announcedHolidays)?.is_early_close;
  return {
    date,
    opensAt: getNewYorkInstant(date, '09:30'),
    closesAt: getNewYorkInstant(date, isEarlyClose ? '13:00' : '16:00'),
  };
}

/** The session in progress at `now`, or else the last one. */
export function getLatestSession(now: Date, announcedHolidays?: Holidays): TradingSession {
  const currentDate = getNewYorkDate(now);
  if (isTradingDate(currentDate, announcedHolidays)) {
    const session = getSession(currentDate, announcedHolidays);
    if (session.opensAt <= now) return session;
  }
  return getSession(getPreviousTradingDate(currentDate, announcedHolidays), announcedHolidays);
}

export function getLastClosedSession(now: Date, announcedHolidays?: Holidays): TradingSession {
  const session = getLatestSession(now, announcedHolidays);
  if (session.closesAt <= now) return session;
  return getSession(getPreviousTradingDate(session.date, announcedHolidays), announcedHolidays);
}

export function getNextSession(now: Date, announcedHolidays?: Holidays): TradingSession {
  const { date } = getLatestSession(now, announcedHolidays);
  return getSession(getNextTradingDate(date, announcedHolidays), announcedHolidays);
}
