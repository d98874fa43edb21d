import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import type { MarketStatus } from '@keelson/core/api/market';
import { formatCalendarDate, formatEasternInstant } from '@keelson/core/formatting/dates';
import { joinSentences } from '@keelson/core/formatting/text';
import {
  findHoliday,
  isTradingDate,
  isWeekend,
  type MarketHoliday,
} from '@keelson/core/market/tradingCalendar';
import { addDays, countDaysBetween } from '@keelson/core/math/calendarDate';
import { range } from 'es-toolkit';

import { getNewYorkDate } from '../../../../calendar/newYorkTime';
import { getSession } from '../../../../calendar/tradingSessions';
import { type Fact, stateFacts } from '../askedFacts';
import type { ToolResult } from '../tool';
import { MARKET_QUESTIONS } from './followUps';
import type { MarketRequest } from './marketRequest';

/** How people name a holiday, by a word of its official name. */
const HOLIDAY_PATTERNS = {
  'New Year': /new year(?!s eve)/,
  Luther: /\bmlk\b|luther king/,
  President: /president/,
  Washington: /president/,
  'Good Friday': /good friday|easter(?!n)/,
  Memorial: /memorial/,
  Juneteenth: /juneteenth/,
  Independence: /independence|fourth of july/,
  Labor: /labou?r day/,
  Thanksgiving: /thanksgiving|black friday/,
  Christmas: /(christmas|xmas)(?! eve)/,
};
const DATE_NICKNAMES = {
  'christmas eve': 'dec 24',
  'xmas eve': 'dec 24',
  'new years eve': 'dec 31',
  'veterans day': 'nov 11',
};

const TIME_ZONES = [
  {
    cue: /pacific|west coast|california|\bp[sd]?t\b/,
    name: 'Pacific time',
    timeZone: 'America/Los_Angeles',
  },
  { cue: /mountain|denver|\bm[sd]t\b/, name: 'Mountain time', timeZone: 'America/Denver' },
  { cue: /central|chicago|\bc[sd]?t\b/, name: 'Central time', timeZone: 'America/Chicago' },
  { cue: /london|\b(?:uk|gmt|bst)\b/, name: 'UK time', timeZone: 'Europe/London' },
];

type Holidays = readonly MarketHoliday[];

export async function describeHours({
  market,
  question,
  status,
  now,
}: MarketRequest): Promise<ToolResult> {
  const holidays = await market.getAnnouncedHolidays();
  const text = question.text.toLowerCase().replace(/['’]/g, '');
  const upcomingDates = range(366).map((dayCount) => addDays(status.current_date, dayCount));
  const upcomingHolidays = upcomingDates.flatMap((date) => findHoliday(date, holidays) ?? []);
  const closures = upcomingHolidays.filter(({ is_early_close }) => !is_early_close);
  const askedDate = findHolidayDate(text, closures) ?? findNamedDate(text, upcomingDates);
  const nextClosure = closures.find(({ date }) => date > (askedDate ?? status.current_date));

  const earlyClose = upcomingHolidays.find(({ is_early_close }) => is_early_close);
  const facts: Fact[] = askedDate
    ? [
        { text: `${describeDate(askedDate, holidays)}.` },
        { text: `Right now it is ${describeStatus(status)}.` },
      ]
    : [
        ...TIME_ZONES.map(({ cue, ...zone }) => ({
          cue,
          isCueRequired: true,
          text: describeLocalHours(zone, status, holidays),
        })),
        {
          cue: /half days? com|next (?:half day|early close)|early closes/,
          isCueRequired: true,
          text: earlyClose && `${describeDate(earlyClose.date, holidays)}.`,
        },
        {
          cue: /columbus|indigenous|halloween|valentine|boxing day/,
          isCueRequired: true,
          text: 'That is not a market holiday, so stocks trade as usual unless it falls on a weekend.',
        },
        { text: `The US stock market is ${describeStatus(status)}.` },
        {
          cue: status.is_open ? /\b(?:when|time)\b.*\bopen|opening|hours/ : /(?<!many )hours/,
          text: 'Regular hours are 9:30 AM to 4:00 PM ET, Monday to Friday.',
        },
      ];

  return {
    text: joinSentences(
      ...stateFacts(question, facts),
      !status.is_open && 'An ordinary order placed while it is closed waits for the next open.',
      nextClosure &&
        `The next market holiday${askedDate ? ` after ${formatCalendarDate(askedDate, 'monthDay')}` : ''} is ${nextClosure.name}, on ${formatCalendarDate(nextClosure.date, 'weekdayMonthDay')}.`,
    ),
    figures: [],
    cards: [buildHoursCard(askedDate ?? status.current_date, holidays)],
    sources: [{ title: 'New York Stock Exchange calendar', as_of: now.toISOString(), url: null }],
    followUps: [MARKET_QUESTIONS.summary, MARKET_QUESTIONS.movers],
  };
}

function describeLocalHours(
  { name, timeZone }: { name: string; timeZone: string },
  { next_close_at }: MarketStatus,
  holidays: Holidays,
): string {
  const date = getNewYorkDate(new Date(next_close_at));
  const { opensAt, closesAt } = getSession(date, holidays);
  const timeFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeStyle: 'short' });
  return `On ${formatCalendarDate(date, 'weekday')}, the US market trades from ${timeFormat.format(opensAt)} to ${timeFormat.format(closesAt)} ${name}.`;
}

function findHolidayDate(text: string, closures: Holidays): string | undefined {
  const words = Object.entries(HOLIDAY_PATTERNS).flatMap(([word, pattern]) =>
    pattern.test(text) ? word : [],
  );
  const closure = closures.find(({ name }) => words.some((word) => name.includes(word)));
  if (!closure) return /next.*holiday/.test(text) ? closures[0]?.date : undefined;
  return addDays(closure.date, /black friday|day after/.test(text) ? 1 : 0);
}

/** Understands "tomorrow", "the weekend", a weekday, and a date such as "July 3" or "3rd of July". */
function findNamedDate(text: string, upcomingDates: string[]): string | undefined {
  const dateText =
    Object.entries(DATE_NICKNAMES).find(([nickname]) => text.includes(nickname))?.[1] ?? text;
  const monthDays = [
    ...dateText.matchAll(/\b(?<month>[a-z]{3})[a-z]*\.? (?<day>\d{1,2})(?!\d)/g),
    ...dateText.matchAll(/\b(?<day>\d{1,2})(?:st|nd|rd|th)? (?:of )?(?<month>[a-z]{3})/g),
  ].map(({ groups }) => `${groups?.month} ${groups?.day}`);
  if (monthDays.length > 0) {
    const namedDate = upcomingDates.find((date) =>
      monthDays.includes(formatCalendarDate(date, 'monthDay').toLowerCase()),
    );
    if (namedDate) return namedDate;
  }
  const [, dayOfMonth] = /\bthe (\d{1,2})(?:st|nd|rd|th)\b/.exec(text) ?? [];
  if (dayOfMonth)
    return upcomingDates.find((date) => date.endsWith(`-${dayOfMonth.padStart(2, '0')}`));
  if (/\b(tomorrow|tmrw?)\b/.test(text)) return upcomingDates[1];
  const weekdayText = text.replace('weekend', 'saturday');
  return upcomingDates
    .slice(0, 7)
    .find((date) => weekdayText.includes(formatCalendarDate(date, 'weekday').toLowerCase()));
}

function describeDate(date: string, holidays: Holidays): string {
  const day = formatCalendarDate(date, 'weekdayMonthDay');
  const holiday = findHoliday(date, holidays);
  if (!isTradingDate(date, holidays))
    return `The market is closed on ${day}, for ${holiday?.name ?? 'the weekend'}`;
  const closingTime = formatEasternInstant(getSession(date, holidays).closesAt, 'time');
  return `The market is open on ${day}, ${holiday ? `but closes early, at ${closingTime}` : `from 9:30 AM to ${closingTime}`}`;
}

/** Completes "The market is …". */
function describeStatus({
  is_open,
  current_date,
  next_open_at,
  next_close_at,
  holiday_name,
}: MarketStatus): string {
  if (is_open)
    return `open, and closes ${holiday_name ? 'early ' : ''}at ${formatEasternInstant(next_close_at, 'time')}`;
  const openDate = getNewYorkDate(new Date(next_open_at));
  const day =
    ['today', 'tomorrow'][countDaysBetween(current_date, openDate)] ??
    `on ${formatCalendarDate(openDate, 'weekday')}`;
  const reason = holiday_name && openDate !== current_date ? ` for ${holiday_name}` : '';
  return `closed${reason}, and opens ${day} at ${formatEasternInstant(next_open_at, 'time')}`;
}

function buildHoursCard(firstDate: string, holidays: Holidays): MarketCardOf<'market_hours'> {
  const weekdays = range(7)
    .map((dayCount) => addDays(firstDate, dayCount))
    .filter((date) => !isWeekend(date));
  return {
    type: 'market_hours',
    days: weekdays.map((date) => ({
      date,
      closes_at: isTradingDate(date, holidays)
        ? getSession(date, holidays).closesAt.toISOString()
        : null,
      holiday_name: findHoliday(date, holidays)?.name ?? null,
    })),
  };
}
