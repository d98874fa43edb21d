import { formatExactUsd, formatUsd } from '../formatting/numbers';
import { formatCountWithNoun } from '../formatting/text';
import { MONTHS_PER_YEAR } from '../math/timeUnits';
import { convertYearsToMonths } from './growth';

const MAX_PRINTED_AMOUNT = 1e12;
const MAX_AMOUNT_WITH_CENTS = 100;

const COMPOUNDING_ADVERBS: Record<number, string> = {
  1: 'yearly',
  2: 'twice a year',
  4: 'quarterly',
  12: 'monthly',
  52: 'weekly',
  365: 'daily',
};

/** Whole dollars, except that a small amount keeps its cents: `$1,896`, `$82.50`, `$75`. */
export function formatAmount(amount: number): string {
  if (amount > MAX_PRINTED_AMOUNT) return 'over $1 trillion';
  return Math.abs(amount) < MAX_AMOUNT_WITH_CENTS ? formatExactUsd(amount) : formatUsd(amount, 0);
}

/** `8 months`, `2 years`, `3 years 8 months` */
export function formatMonthCount(monthCount: number): string {
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  const remainingMonthCount = monthCount % MONTHS_PER_YEAR;
  const yearsText = formatCountWithNoun(yearCount, 'year');
  const monthsText = formatCountWithNoun(remainingMonthCount, 'month');
  if (yearCount === 0) return monthsText;
  return remainingMonthCount === 0 ? yearsText : `${yearsText} ${monthsText}`;
}

export function formatYears(years: number): string {
  return formatMonthCount(convertYearsToMonths(years));
}

/** `compounded monthly` */
export function describeCompounding(compoundsPerYear: number): string {
  return `compounded ${COMPOUNDING_ADVERBS[compoundsPerYear] ?? `${compoundsPerYear} times a year`}`;
}
