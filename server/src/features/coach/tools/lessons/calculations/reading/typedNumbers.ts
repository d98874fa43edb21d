import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { sortBy, sumBy } from 'es-toolkit';

import { type Figure, findFigures } from '../../../../understanding/parsing/figures';
import { convertNumberWords } from '../../../../understanding/parsing/numberWords';
import type { Span } from '../../../../understanding/parsing/tokens';
import { findTotalAmount, ITEM_COUNT_PATTERN } from '../../../planning/mentions/amountMultiples';
import { getMentionPhrase } from '../../../planning/mentions/mentionPhrase';
import { findLeadingCadence, type RecurringCadence } from './cadences';
import type { Unit } from './inputs';
import { findStatedRole, type StatedRole } from './statedRoles';

/** A number of a message, before it is assigned to an input. */
export type TypedNumber = Reading & {
  /** The words around the number, with `#` in its place. */
  phrase: string;
  /** Absent for a message's only amount, which is the subject of the calculation in any case. */
  role?: StatedRole;
  /** Whether it adds to an earlier figure, as in "plus 300". */
  isIncrement: boolean;
  /** −1 for "drops by 1%" and 1 for "1% higher"; 0 when it does not change an earlier rate. */
  rateChangeSign: number;
  /** Whether it is an alternative to the number before it, as the 30 of "15 vs 30 years" is. */
  isAlternative: boolean;
};

type Reading = {
  value: number;
  /** Null when nothing suggests one. A duration is in years. */
  unit: Unit | null;
  /** False when `unit` is inferred from the words nearby, as for "at 7". */
  isUnitStated: boolean;
  cadence?: RecurringCadence;
  /** How `value` was derived from the typed number. It completes "I assumed …". */
  interpretation?: string;
};

/** Names and counts of things, whose numbers measure no input. */
const NON_FIGURE_PATTERN =
  /\bs ?(?:&|and|n)? ?p ?500|\b(?:nasdaq|russell)[ -]?\d{3,4}\b|\b12b-1|\b72 (?:divided by|over)|\b\d thirds?\b|\b(?:score|fico)(?: is| of)? \d{3}\b|\b\d{3} (?:credit score|fico)/g;
const ITEM_COUNTS_PATTERN = new RegExp(ITEM_COUNT_PATTERN, 'g');
/** The numbers below 10 that `findFigures` omits for lack of a unit. */
const SMALL_NUMBER_PATTERN = /(?<![\w.$/-]|every )(?:\d(?:\.\d+)?|\.\d+)(?![\w/]|\.\d)/g;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DEADLINE_PATTERN = new RegExp(
  `\\b(?:by|until|till|before) (?:next )?(${MONTH_NAMES.join('|')}|christmas|(?:the )?end of (?:the )?year)[a-z]*\\b(?! \\d{4})`,
  'g',
);

const INCREMENT_PATTERN = /\b(?:plus|add|another|extra|additional|(?:it|up) by)(?: an?)? $/;
const ALTERNATIVE_PATTERN =
  /\b(?:vs|versus|or|instead of|compared (?:to|with))\.?(?: an?| at| for| over)? $/;

/** A larger change is a share of the amount, as in "cut by 20%". */
const MAX_RATE_CHANGE_PCT = 3;

/** In "the interest on $5,000 a month", the cadence belongs to the result. */
const BALANCE_PATTERN =
  /\b(?:pay|pays|earn|interest|yield|dividends|bps|points) on #|\b(?:pull|take|withdraw|draw|get|make|income|dividends)(?: out)? (?:from|off|out of) #/;
/** So it does when a verb comes first, as in "what would $23,000 cost per month". */
const RESULT_CADENCE_PATTERN =
  /^(?: (?:of|in) \w+| loan| car| mortgage)? (?:cost|run|be|generate|bring|yield|produce|support)\b/;
/** A larger amount is a balance, whatever cadence stands beside it. */
const MAX_RECURRING_AMOUNT = { yearly: 400_000, other: 40_000 };

/** Finds the numbers of lower-case `message`, in order. */
export function readTypedNumbers(message: string, now: Date): TypedNumber[] {
  const text = convertNumberWords(message.replace(/\b(?:a )?half (?:a )?percent/, '0.5%'))
    .replace(NON_FIGURE_PATTERN, '')
    .replace(ITEM_COUNTS_PATTERN, '');
  const allFigures = findFigures(text);
  const figures = allFigures
    .filter((figure) => !isRedundant(figure, allFigures))
    .map((figure) => ({
      ...figure,
      ...readFigure(figure, text, now),
      ...(figure.kind === 'amount' && (findTotalAmount(figure, message) ?? findHalfAmount(figure))),
    }));
  const smallNumbers = findSmallNumbers(text).filter(
    ({ start }) => !allFigures.some((figure) => figure.start <= start && start < figure.end),
  );
  const numbers: (Span & Reading)[] = [...figures, ...smallNumbers, ...findDeadlines(text, now)];
  const hasSeveralAmounts = numbers.filter(isAmount).length > 1;
  const typedNumbers = sortBy(numbers, ['start']).map((number): TypedNumber => {
    const { start, end, value, unit, isUnitStated, cadence, interpretation } = number;
    const precedingText = text.slice(0, start);
    const followingText = text.slice(end).replace(/^ ?%/, '');
    const phrase = getMentionPhrase({
      precedingText: precedingText.split(/[.!] /).at(-1) ?? '',
      followingText: followingText.split(/[.!?,](?!\d)/)[0] ?? '',
    });
    return {
      value,
      unit: unit ?? inferUnit(value, phrase),
      isUnitStated,
      cadence:
        BALANCE_PATTERN.test(phrase) || RESULT_CADENCE_PATTERN.test(followingText)
          ? undefined
          : cadence,
      phrase,
      interpretation,
      role:
        hasSeveralAmounts && isAmount(number)
          ? findStatedRole(phrase, cadence !== undefined)
          : undefined,
      isIncrement: INCREMENT_PATTERN.test(precedingText) || /# (?:more|extra|too)\b/.test(phrase),
      rateChangeSign: value <= MAX_RATE_CHANGE_PCT ? findChangeSign(phrase) : 0,
      isAlternative: ALTERNATIVE_PATTERN.test(precedingText),
    };
  });
  return removeItemizedSavings(typedNumbers);
}

export function isAmount({ unit, value }: Reading): boolean {
  return unit === 'usd' || (unit === null && value >= 100);
}

/** "Every 6 months" is a cadence, and "the 12k" repeats an earlier amount. */
function isRedundant({ kind, value, start, precedingText }: Figure, figures: Figure[]): boolean {
  if (kind === 'duration') return /\bevery$/.test(precedingText);
  return (
    /\b(?:the|that)$/.test(precedingText) &&
    figures.some((other) => other.start < start && other.kind === kind && other.value === value)
  );
}

/** In "I have 100k, 60k in stocks and 40k in bonds", only the total counts. */
function removeItemizedSavings(numbers: TypedNumber[]): TypedNumber[] {
  const parts = numbers.filter(({ role }) => role === 'savings');
  const otherNumbers = numbers.filter(({ role }) => role !== 'savings');
  const total = sumBy(parts, ({ value }) => value);
  return parts.length > 1 && otherNumbers.some(({ value }) => value === total)
    ? otherNumbers
    : numbers;
}

function findHalfAmount({ value, precedingText }: Figure): Partial<Reading> | undefined {
  return /\bhalf (?:of|(?:of )?(?:my|our|the))$/.test(precedingText)
    ? { value: value / 2, interpretation: `half of the ${formatAmount(value)}` }
    : undefined;
}

function readFigure(
  figure: Figure,
  text: string,
  now: Date,
): Reading & {
  cadence: RecurringCadence | undefined;
} {
  const { value } = figure;
  const followingText = text.slice(figure.end);
  const stated = { value, isUnitStated: true, cadence: undefined };
  switch (figure.kind) {
    case 'rate':
      return {
        ...stated,
        unit: 'pct',
        isUnitStated: /^ ?(?:%|per ?cent|bp|basis)/.test(followingText),
      };
    case 'age':
      return {
        ...stated,
        unit: 'age',
        isUnitStated:
          /^[ -]?(?:years?|yrs?)/.test(followingText) ||
          /\bi(?:'?m| am)$/.test(figure.precedingText),
      };
    case 'shares':
      return { ...stated, unit: 'count' };
    case 'duration':
      return { ...stated, unit: 'years', value: value / MONTHS_PER_YEAR };
    case 'year':
      // In "paying 1990", the number is an amount.
      return /(?:^|\b(?:in|by|since|until|till?|before|from|year|about))$/.test(
        figure.precedingText,
      )
        ? { ...stated, unit: 'years', value: Math.max(Math.abs(value - now.getUTCFullYear()), 1) }
        : { ...stated, unit: null, isUnitStated: false };
    case 'amount': {
      if (/^ (?:hours|hrs)\b/.test(followingText)) return { ...stated, unit: 'count' };
      if (value < 40 && /^ (?:yield|apr|apy)\b/.test(followingText))
        return { ...stated, unit: 'pct' };
      const cadence = readCadence(figure);
      const isUnitStated =
        cadence !== undefined ||
        /[^\d.,]/.test(text.slice(figure.start, figure.end)) ||
        /^ ?(?:\$|dollar|buck)/.test(followingText);
      return { value, unit: isUnitStated ? 'usd' : null, isUnitStated, cadence };
    }
  }
}

function readCadence(figure: Figure): RecurringCadence | undefined {
  const { value, precedingText, followingText } = figure;
  const cadence = findLeadingCadence(followingText) ?? figure.cadence;
  // In "250k at 7 monthly", the number is a rate and the cadence belongs to the result.
  if (value < 20 && /(?:\d{3}|\dk) at$/.test(precedingText)) return undefined;
  const maximum = MAX_RECURRING_AMOUNT[cadence === 'yearly' ? 'yearly' : 'other'];
  return cadence === 'once' || value > maximum ? undefined : cadence;
}

function findSmallNumbers(text: string): (Span & Reading)[] {
  return [...text.matchAll(SMALL_NUMBER_PATTERN)].map((match) => ({
    ...getSpan(match),
    value: Number(match[0]),
    unit: null,
    isUnitStated: false,
  }));
}

/** Reads "by December" as the time until that month next comes. */
function findDeadlines(text: string, now: Date): (Span & Reading)[] {
  return [...text.matchAll(DEADLINE_PATTERN)].map((match) => {
    // "Christmas" and "the end of the year" give index -1, which is December modulo 12.
    const monthIndex = MONTH_NAMES.indexOf(match[1] ?? '');
    const monthCount =
      (monthIndex - now.getUTCMonth() + MONTHS_PER_YEAR) % MONTHS_PER_YEAR || MONTHS_PER_YEAR;
    return {
      ...getSpan(match),
      value: monthCount / MONTHS_PER_YEAR,
      unit: 'years',
      isUnitStated: true,
    };
  });
}

function getSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

function inferUnit(value: number, phrase: string): Unit | null {
  if (value >= 100) return null;
  if (/\b(?:for|over|in|within) #/.test(phrase)) return 'years';
  return /(?:\bat|@) #/.test(phrase) || !Number.isInteger(value) ? 'pct' : null;
}

function findChangeSign(phrase: string): number {
  // In "500 a month increasing 3%", it is the amount that changes.
  if (/\b(?:month|week) \w+ing #/.test(phrase)) return 0;
  if (/\b(?:drop\w*|falls?|fell|down|lower)(?: by)? #|# (?:lower|less)\b/.test(phrase)) return -1;
  return /\b(?:rises?|rose|up|increas\w+)(?: by)? #|# (?:higher|more)\b/.test(phrase) ? 1 : 0;
}
