import { tzOffset } from '@date-fns/tz';
import { NEW_YORK_TIME_ZONE } from '@keelson/core/formatting/dates';
import { getUtcDate } from '@keelson/core/math/calendarDate';
import { HOUR_MS, MINUTE_MS } from '@keelson/core/math/timeUnits';
import { LRUCache } from 'lru-cache';

/** `tzOffset` formats a date through `Intl`, which is slow. Offsets change only on a whole hour. */
const offsetsMsByHour = new LRUCache<number, number>({
  max: 100,
  memoMethod: (epochHour) =>
    tzOffset(NEW_YORK_TIME_ZONE, new Date(epochHour * HOUR_MS)) * MINUTE_MS,
});

export function getNewYorkDate(instant: Date): string {
  return getUtcDate(new Date(instant.getTime() + getOffsetMs(instant)));
}

/** The instant at which New York clocks show `time` (`HH:MM`) on `date`. */
export function getNewYorkInstant(date: string, time: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const estimate = new Date(wallClockMs - getOffsetMs(new Date(wallClockMs)));
  return new Date(wallClockMs - getOffsetMs(estimate));
}

function getOffsetMs(instant: Date): number {
  return offsetsMsByHour.memo(Math.floor(instant.getTime() / HOUR_MS));
}
