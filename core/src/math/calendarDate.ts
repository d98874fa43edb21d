import { DAY_MS } from './timeUnits';

/** Calendar dates are `YYYY-MM-DD` strings: they have no time zone and compare as text. */

export function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Clamps to the end of a shorter month: one month before 31 March is 28 or 29 February. */
export function addMonths(date: string, monthCount: number): string {
  const start = new Date(date);
  const result = new Date(
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + monthCount + 1, 0),
  );
  result.setUTCDate(Math.min(start.getUTCDate(), result.getUTCDate()));
  return getUtcDate(result);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
