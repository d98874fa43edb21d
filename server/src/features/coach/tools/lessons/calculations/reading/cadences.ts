import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';

import { MIN_IMPLIED_YEARLY_AMOUNT } from '../../../planning/mentions/monthlyAmounts';

export type RecurringCadence = keyof typeof CADENCES;

/** Biweekly precedes weekly and semiannual precedes yearly, since their patterns overlap. */
const CADENCES = {
  biweekly: {
    periodsPerYear: 26,
    phrase: 'every two weeks',
    pattern: /\bbi-?weekly|every (?:2|two|other) weeks?|(?:a|per|each|every) paycheck/,
  },
  daily: { periodsPerYear: 365, phrase: 'a day', pattern: createPattern('day', 'daily') },
  weekly: { periodsPerYear: 52, phrase: 'a week', pattern: createPattern('week', 'weekly') },
  monthly: { periodsPerYear: 12, phrase: 'a month', pattern: createPattern('month', 'monthly') },
  bimonthly: {
    periodsPerYear: 6,
    phrase: 'every two months',
    pattern: /\bevery (?:2|two|other) months?/,
  },
  quarterly: {
    periodsPerYear: 4,
    phrase: 'a quarter',
    pattern: createPattern('quarter', 'quarterly|every (?:3|three) months'),
  },
  semiannual: {
    periodsPerYear: 2,
    phrase: 'twice a year',
    pattern: /\b(?:every (?:6|six) months|twice (?:a|per) year)/,
  },
  yearly: {
    periodsPerYear: 1,
    phrase: 'a year',
    pattern: createPattern('year', 'yearly|annual(?:ly)?'),
  },
};

/** "In a year" is a duration, and "compounded daily" is not a cadence of payments. */
function createPattern(noun: string, adverb: string): RegExp {
  return new RegExp(
    `\\b(?:(?<!\\b(?:in|for|over|after) )a|per|each|every) ${noun}\\b|(?<!compound\\w* )\\b(?:${adverb})\\b(?! compound)`,
  );
}

/** The cadence of the last of `texts` that names one. */
export function findNamedCadence(...texts: string[]): RecurringCadence | undefined {
  const cadences = Object.keys(CADENCES) as RecurringCadence[];
  return texts
    .map((text) => cadences.find((cadence) => CADENCES[cadence].pattern.test(text)))
    .findLast(Boolean);
}

/** The cadence that `text` starts with. */
export function findLeadingCadence(text: string): RecurringCadence | undefined {
  const cadences = Object.keys(CADENCES) as RecurringCadence[];
  return cadences.find((cadence) => text.search(CADENCES[cadence].pattern) === 0);
}

/** The cadence of pay or spending that states none. */
export function inferCadence(amount: number): RecurringCadence {
  return amount >= MIN_IMPLIED_YEARLY_AMOUNT ? 'yearly' : 'monthly';
}

export function convertToMonthly(amount: number, cadence: RecurringCadence): number {
  return (amount * CADENCES[cadence].periodsPerYear) / MONTHS_PER_YEAR;
}

/** `$50 a week` for a `monthlyAmount` of 216.67 */
export function formatInCadence(
  monthlyAmount: number,
  cadence: RecurringCadence = 'monthly',
): string {
  const { periodsPerYear, phrase } = CADENCES[cadence];
  return `${formatAmount((monthlyAmount * MONTHS_PER_YEAR) / periodsPerYear)} ${phrase}`;
}
