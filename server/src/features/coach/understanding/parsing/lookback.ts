import { capitalizeFirst, formatCountWithNoun } from '@keelson/core/formatting/text';
import { addDays, addMonths } from '@keelson/core/math/calendarDate';

import type { LookbackPeriod } from '../question';

type PeriodRule = {
  pattern: RegExp;
  /** `groups` are the capture groups of `pattern`. */
  createPeriod: (today: string, groups: string[]) => LookbackPeriod | null;
};

const MONTH_NAMES = `january february march april may june july august september october november
  december`.split(/\s+/);
const MONTH = `(${MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join('|')})`;
const YEAR = '((?:19|20)\\d\\d)';
const COUNT_AND_UNIT = '(\\d{1,3})[ -]?(d|w|m|y)(?:ays?|eeks?|ks?|onths?|os?|ears?|rs?)?';

/** Earlier rules are more specific, and the first that matches decides. */
const PERIOD_RULES: PeriodRule[] = [
  {
    pattern:
      /\b(?:ytd|year[ -]to[ -]date|this (?:year|yr)|(?:start|beginning) of the year|on the year|(?:the|of) year\b.* so far)\b/,
    createPeriod: (today) => createOpenPeriod(`${today.slice(0, 4)}-01-01`, 'this year'),
  },
  {
    pattern: new RegExp(`\\b(since|in|during) ${MONTH}\\b(?: (?:of )?${YEAR})?`),
    createPeriod: createMonthPeriod,
  },
  {
    pattern: new RegExp(`\\bsince (?:the start of |early )?${YEAR}\\b`),
    createPeriod: (_today, [year]) =>
      createOpenPeriod(`${year}-01-01`, `since the start of ${year}`),
  },
  {
    pattern: new RegExp(
      `(?:\\b(?:(?<!put )in|during|about|good|bad) |^(?:and )?(?=\\d{4}\\W*$))${YEAR}\\b`,
    ),
    createPeriod: (today, [year]) => createYearPeriod(today, Number(year)),
  },
  {
    pattern: new RegExp(`\\b(?:past|last|previous|over|trailing) ${COUNT_AND_UNIT}\\b`),
    createPeriod: createTrailingPeriod,
  },
  {
    pattern: new RegExp(
      `\\b${COUNT_AND_UNIT} (?:ago|returns?|performance|chart|history|change|gain|trend)\\b`,
    ),
    createPeriod: createTrailingPeriod,
  },
  {
    pattern: new RegExp(`(?:\\}|about|^and|^) ?${COUNT_AND_UNIT}(?<!\\dm)\\W*$`),
    createPeriod: createTrailingPeriod,
  },
  {
    pattern: /\b(?:past|last) decade\b/,
    createPeriod: (today) => createTrailingPeriod(today, ['10', 'y']),
  },
  {
    pattern: /\b(?:past|the last|over the|for the|on the) (w|m|y)(?:eek|onth|ear)\b/,
    createPeriod: (today, [unit = '']) => createTrailingPeriod(today, ['1', unit]),
  },
  {
    pattern: /\b(?:since|(?:start|beginning) of) last year\b/,
    createPeriod: (today) =>
      createOpenPeriod(
        addMonths(`${today.slice(0, 4)}-01-01`, -12),
        'since the start of last year',
      ),
  },
  {
    pattern: /\blast (?:year|yr)\b/,
    createPeriod: (today) => createYearPeriod(today, Number(today.slice(0, 4)) - 1),
  },
  {
    pattern: /\b(?:this|last|past|for the) quarter\b/,
    createPeriod: (today) => createTrailingPeriod(today, ['3', 'm']),
  },
  {
    pattern: /\b(?:(?:this|all) month|monthly (?:recap|summary)|mtd|month[ -]to[ -]date)\b/,
    createPeriod: (today) => createOpenPeriod(getMonthStart(today), 'this month'),
  },
  {
    pattern: /\blast month\b/,
    createPeriod: (today) =>
      createClosedPeriod(addMonths(getMonthStart(today), -1), getMonthStart(today), 'last month'),
  },
  {
    pattern: /\b(?:(?:this|all) (?:week|wk)|weekly (?:recap|summary))/,
    createPeriod: (today) => createOpenPeriod(getMonday(today), 'this week'),
  },
  {
    pattern: /\blast (?:week|wk)\b/,
    createPeriod: (today) =>
      createClosedPeriod(addDays(getMonday(today), -7), getMonday(today), 'last week'),
  },
  {
    pattern: /\b(?:lately|recently)\b/,
    createPeriod: (today) => createTrailingPeriod(today, ['1', 'm']),
  },
  {
    pattern: /(?<!since |than |from |to )\byesterday\b/,
    createPeriod: (today) => createClosedPeriod(addDays(today, -1), today, 'yesterday'),
  },
];

/** Returns the past period that lower-case `text` names. `today` is the date in New York. */
export function findLookback(text: string, today: string): LookbackPeriod | null {
  for (const { pattern, createPeriod } of PERIOD_RULES) {
    const match = pattern.exec(text);
    const period = match && createPeriod(today, match.slice(1));
    if (period && period.baseDate < today) return period;
  }
  return null;
}

/** The calendar year before `period`; null unless `period` starts on 1 January. */
export function getPrecedingYear({ baseDate }: LookbackPeriod): LookbackPeriod | null {
  const year = Number(baseDate.slice(0, 4));
  return baseDate.endsWith('-12-31')
    ? createClosedPeriod(`${year}-01-01`, `${year + 1}-01-01`, `in ${year}`)
    : null;
}

function createOpenPeriod(firstDate: string, label: string): LookbackPeriod {
  return { baseDate: addDays(firstDate, -1), endDate: null, label };
}

/** `nextDate` is the first date after the period. */
function createClosedPeriod(firstDate: string, nextDate: string, label: string): LookbackPeriod {
  return { ...createOpenPeriod(firstDate, label), endDate: addDays(nextDate, -1) };
}

function createYearPeriod(today: string, year: number): LookbackPeriod {
  return today.startsWith(String(year))
    ? createOpenPeriod(`${year}-01-01`, 'this year')
    : createClosedPeriod(`${year}-01-01`, `${year + 1}-01-01`, `in ${year}`);
}

function createMonthPeriod(
  today: string,
  [preposition, month = '', year]: string[],
): LookbackPeriod {
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const namedDate = addMonths(`${year ?? today.slice(0, 4)}-01-01`, monthIndex);
  const firstDate = year === undefined && namedDate > today ? addMonths(namedDate, -12) : namedDate;
  const nextDate = addMonths(firstDate, 1);
  const monthLabel = `${capitalizeFirst(MONTH_NAMES[monthIndex] ?? '')} ${firstDate.slice(0, 4)}`;
  return preposition === 'since' || nextDate > today
    ? createOpenPeriod(firstDate, `since the start of ${monthLabel}`)
    : createClosedPeriod(firstDate, nextDate, `in ${monthLabel}`);
}

function createTrailingPeriod(
  today: string,
  [digits, unitInitial]: string[],
): LookbackPeriod | null {
  const count = Number(digits);
  const baseDateByUnit = {
    day: addDays(today, -count),
    week: addDays(today, -7 * count),
    month: addMonths(today, -count),
    year: addMonths(today, -12 * count),
  };
  const match = Object.entries(baseDateByUnit).find(([unit]) => unit[0] === unitInitial);
  if (!match) return null;
  const [unit, baseDate] = match;
  const length = count === 1 ? unit : formatCountWithNoun(count, unit);
  return { baseDate, endDate: null, label: `over the past ${length}` };
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

function getMonday(date: string): string {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}
