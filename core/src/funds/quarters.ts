import { addDays, addMonths } from '../math/calendarDate';

/** The last day of the calendar quarter before the one that contains `date`. */
export function getPreviousQuarterEnd(date: string): string {
  const monthsIntoQuarter = (Number(date.slice(5, 7)) - 1) % 3;
  const quarterStart = addMonths(`${date.slice(0, 7)}-01`, -monthsIntoQuarter);
  return addDays(quarterStart, -1);
}
