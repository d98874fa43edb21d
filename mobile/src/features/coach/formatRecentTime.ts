import { formatInstant } from '@keelson/core/formatting/dates';

/** `9:40 AM` today, `Jan 5` this year, and otherwise `Dec 30, 2026`. */
export function formatRecentTime(timestamp: string): string {
  const [time, now] = [new Date(timestamp), new Date()];
  if (time.toDateString() === now.toDateString()) return formatInstant(time, 'time');
  const isThisYear = time.getFullYear() === now.getFullYear();
  return formatInstant(time, isThisYear ? 'monthDay' : 'monthDayYear');
}
