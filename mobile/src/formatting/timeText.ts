import { formatCalendarDate, formatInstant, type DateStyle } from '@keelson/core/formatting/dates';

/** True for an instant, and false for a calendar date such as `2027-01-08`. */
export function isTimestamp(time: string): boolean {
  return time.includes('T');
}

/** `time` is an instant or a calendar date. Only an instant depends on the phone's time zone. */
export function formatTime(time: string, style: DateStyle): string {
  return isTimestamp(time) ? formatInstant(time, style) : formatCalendarDate(time, style);
}

/** `Jan 8, 9:40 AM` for an instant, and `Jan 8, 2027` for a calendar date. */
export function formatExactTime(time: string): string {
  return formatTime(time, isTimestamp(time) ? 'monthDayTime' : 'monthDayYear');
}

/** `9:40 AM` today, `Jan 5` this year, and otherwise `Dec 30, 2026`. */
export function formatRecentTime(timestamp: string): string {
  const [time, now] = [new Date(timestamp), new Date()];
  if (time.toDateString() === now.toDateString()) return formatInstant(time, 'time');

  const isThisYear = time.getFullYear() === now.getFullYear();
  return formatInstant(time, isThisYear ? 'monthDay' : 'monthDayYear');
}
