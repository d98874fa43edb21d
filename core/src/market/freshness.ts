import type { PriceFreshness } from '../api/market';
import { formatCalendarDate } from '../formatting/dates';
import { countDaysBetween } from '../math/calendarDate';

/**
 * One label for several prices: the oldest stale one, or else the newest. A thinly traded symbol
 * has an old `as_of` without being out of date. Null when there are no prices.
 */
export function combineFreshness(prices: Iterable<PriceFreshness>): PriceFreshness | null {
  let oldestStale: PriceFreshness | undefined;
  let newest: PriceFreshness | undefined;
  for (const price of prices) {
    if (price.is_stale && (!oldestStale || price.as_of < oldestStale.as_of)) oldestStale = price;
    if (!newest || price.as_of > newest.as_of) newest = price;
  }
  const selected = oldestStale ?? newest;
  if (!selected) return null;
  const { as_of, trading_date, is_stale, feed } = selected;
  return { as_of, trading_date, is_stale, feed };
}

/** Names the session of a day change: `today`, `on Friday` or `on Dec 18`. */
export function describeTradingDate(tradingDate: string, currentDate: string): string {
  const dayCount = countDaysBetween(tradingDate, currentDate);
  if (dayCount <= 0) return 'today';
  return `on ${formatCalendarDate(tradingDate, dayCount < 7 ? 'weekday' : 'monthDay')}`;
}
