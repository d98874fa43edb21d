import { tzOffset } from '@date-fns/tz';
import { NEW_YORK_TIME_ZONE } from '@keelson/core/formatting/dates';
import { getUtcDate } from '@keelson/core/math/calendarDate';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';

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
  return tzOffset(NEW_YORK_TIME_ZONE, instant) * MINUTE_MS;
}
