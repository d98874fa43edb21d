import { addDays, getUtcDate } from '../math/calendarDate';

export type MarketHoliday = { date: string; name: string; is_early_close: boolean };

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;

const UNSCHEDULED_CLOSURES = [['2025-01-09', 'National Day of Mourning']] as const;

const holidaysByYear = new Map<number, MarketHoliday[]>();

/** The New York Stock Exchange's closures and 1 PM closes, by its standing rules. */
export function listScheduledHolidays(year: number): MarketHoliday[] {
  const holidays = holidaysByYear.get(year) ?? buildHolidays(year);
  holidaysByYear.set(year, holidays);
  return holidays;
}

/** `announcedHolidays` come from the upstream and overrule the standing rules. */
export function findHoliday(
  date: string,
  announcedHolidays: readonly MarketHoliday[] = [],
): MarketHoliday | undefined {
  const isOnDate = (holiday: MarketHoliday): boolean => holiday.date === date;
  return (
    announcedHolidays.find(isOnDate) ??
    listScheduledHolidays(Number(date.slice(0, 4))).find(isOnDate)
  );
}

export function isWeekend(date: string): boolean {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY;
}

export function isTradingDate(date: string, announcedHolidays?: readonly MarketHoliday[]): boolean {
  return !isWeekend(date) && (findHoliday(date, announcedHolidays)?.is_early_close ?? true);
}

export function getPreviousTradingDate(
  date: string,
  announcedHolidays?: readonly MarketHoliday[],
): string {
  let candidate = addDays(date, -1);
  while (!isTradingDate(candidate, announcedHolidays)) candidate = addDays(candidate, -1);
  return candidate;
}

export function getNextTradingDate(
  date: string,
  announcedHolidays?: readonly MarketHoliday[],
): string {
  let candidate = addDays(date, 1);
  while (!isTradingDate(candidate, announcedHolidays)) candidate = addDays(candidate, 1);
  return candidate;
}

/** Both ends are inclusive. */
export function listTradingDates(startDate: string, endDate: string): string[] {
  const dates: string[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    if (isTradingDate(date)) dates.push(date);
  }
  return dates;
}

function buildHolidays(year: number): MarketHoliday[] {
  const thanksgiving = findWeekdayOnOrAfter(`${year}-11-22`, THURSDAY);
  const closures = [
    // On a Saturday this moves into the year before and is dropped below, as the exchange does.
    [getObservedDate(`${year}-01-01`), "New Year's Day"],
    [findWeekdayOnOrAfter(`${year}-01-15`, MONDAY), 'Martin Luther King Jr. Day'],
    [findWeekdayOnOrAfter(`${year}-02-15`, MONDAY), "Presidents' Day"],
    [addDays(getEasterDate(year), -2), 'Good Friday'],
    [findWeekdayOnOrAfter(`${year}-05-25`, MONDAY), 'Memorial Day'],
    [getObservedDate(`${year}-06-19`), 'Juneteenth'],
    [getObservedDate(`${year}-07-04`), 'Independence Day'],
    [findWeekdayOnOrAfter(`${year}-09-01`, MONDAY), 'Labor Day'],
    [thanksgiving, 'Thanksgiving'],
    [getObservedDate(`${year}-12-25`), 'Christmas'],
    ...UNSCHEDULED_CLOSURES,
  ] as const;
  const earlyCloses = [
    [`${year}-07-03`, 'Independence Day'],
    [addDays(thanksgiving, 1), 'Thanksgiving'],
    [`${year}-12-24`, 'Christmas Eve'],
  ] as const;
  return [
    ...closures.map(([date, name]) => ({ date, name, is_early_close: false })),
    ...earlyCloses
      .filter(([date]) => !isWeekend(date) && !closures.some(([closedDate]) => closedDate === date))
      .map(([date, name]) => ({ date, name, is_early_close: true })),
  ]
    .filter(({ date }) => date.startsWith(`${year}-`))
    .sort((first, second) => first.date.localeCompare(second.date));
}

function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

function findWeekdayOnOrAfter(date: string, weekday: number): string {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

function getObservedDate(date: string): string {
  if (getWeekday(date) === SATURDAY) return addDays(date, -1);
  return getWeekday(date) === SUNDAY ? addDays(date, 1) : date;
}

/** The Sunday after the paschal full moon. The constants hold from 1900 to 2199. */
function getEasterDate(year: number): string {
  const offsetDays = (19 * (year % 19) + 24) % 30;
  const fullMoonDay = 21 + (offsetDays >= 28 ? offsetDays - 1 : offsetDays);
  return findWeekdayOnOrAfter(getUtcDate(new Date(Date.UTC(year, 2, fullMoonDay + 1))), SUNDAY);
}
