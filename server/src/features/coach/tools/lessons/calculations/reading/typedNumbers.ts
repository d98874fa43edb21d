import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { sortBy } from 'es-toolkit';

import { type Figure, findFigures } from '../../../../understanding/parsing/figures';
import { convertNumberWords } from '../../../../understanding/parsing/numberWords';
import type { Span } from '../../../../understanding/parsing/tokens';
import { getMentionPhrase } from '../../../planning/mentions/mentionPhrase';
import type { RecurringCadence } from './cadences';
import type { Unit } from './inputs';

/** A number of a message, before it is assigned to an input. */
export type TypedNumber = Reading & {
  /** The words around the number, with `#` in its place. */
  phrase: string;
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
};

/** Names and counts of things, whose numbers measure no input. */
const NON_FIGURE_PATTERN =
  /\bs ?(?:&|and|n)? ?p ?500|\b(?:nasdaq|russell)[ -]?\d{3,4}\b|\b12b-1|\b72 (?:divided by|over)|\b\d (?:of us|cards|kids|adults|people|funds|loans|thirds?)\b/g;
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
  /\b(?:pay|pays|earn|interest|yield|dividends) on #|\b(?:pull|take|withdraw|draw|get|make|income|dividends)(?: out)? (?:from|off|out of) #/;
/** So it does when a verb comes first, as in "what would $23,000 cost per month". */
const RESULT_CADENCE_PATTERN =
  /^(?: (?:of|in) \w+| loan| car| mortgage)? (?:cost|run|be|generate|bring|yield|produce|support)\b/;
/** A larger amount is a balance, whatever cadence stands beside it. */
const MAX_RECURRING_AMOUNT = { yearly: 400_000, other: 40_000 };

/** Finds the numbers of lower-case `message`, in order. */
export function readTypedNumbers(message: string, now: Date): TypedNumber[] {
  const text = convertNumberWords(message.replace(/\b(?:a )?half (?:a )?percent/, '0.5%')).replace(
    NON_FIGURE_PATTERN,
    '',
  );
  const figures = findFigures(text).map((figure) => ({
    ...figure,
    ...readFigure(figure, text, now),
  }));
  const smallNumbers = findSmallNumbers(text).filter(
    ({ start }) => !figures.some((figure) => figure.start <= start && start < figure.end),
  );
  const numbers: (Span & Reading)[] = [...figures, ...smallNumbers, ...findDeadlines(text, now)];
  return sortBy(numbers, ['start']).map(({ start, end, value, unit, isUnitStated, cadence }) => {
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
      isIncrement: INCREMENT_PATTERN.test(precedingText) || /# (?:more|extra|too)\b/.test(phrase),
      rateChangeSign: value <= MAX_RATE_CHANGE_PCT ? findChangeSign(phrase) : 0,
      isAlternative: ALTERNATIVE_PATTERN.test(precedingText),
    };
  });
}

function readFigure(
  figure: Figure,
  text: string,
  now: Date,
): Required<Omit<Reading, 'cadence'>> & {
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
      return { ...stated, unit: 'age', isUnitStated: /^[ -]?(?:years?|yrs?)/.test(followingText) };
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
      const cadence = readCadence(figure);
      const isUnitStated =
        cadence !== undefined ||
        /[^\d.,]/.test(text.slice(figure.start, figure.end)) ||
        /^ ?(?:\$|dollar|buck)/.test(followingText);
      return { value, unit: isUnitStated ? 'usd' : null, isUnitStated, cadence };
    }
  }
}

function readCadence({ cadence, value, precedingText }: Figure): RecurringCadence | undefined {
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
  if (/\b(?:drop\w*|falls?|fell|down|lower)(?: by)? #|# (?:lower|less)\b/.test(phrase)) return -1;
  return /\b(?:rises?|rose|up|increas\w+)(?: by)? #|# (?:higher|more)\b/.test(phrase) ? 1 : 0;
}
