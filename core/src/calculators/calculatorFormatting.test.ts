import { expect, test } from 'vitest';

import { formatExactPct } from '../formatting/numbers';
import { formatAmount, formatMonthCount } from './calculatorFormatting';

test.each([
  [75, '$75'],
  [82.5, '$82.50'],
  [1_896.2, '$1,896'],
  [3e40, 'over $1 trillion'],
])('the amount %d is formatted as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test.each([
  [7, '7%'],
  [0.1 + 0.2, '0.3%'],
  [6.125, '6.125%'],
])('the rate %d is formatted as %s', (ratePct, expected) => {
  expect(formatExactPct(ratePct)).toBe(expected);
});

test.each([
  [1, '1 month'],
  [24, '2 years'],
  [14, '1 year 2 months'],
])('%i months are formatted as %s', (monthCount, expected) => {
  expect(formatMonthCount(monthCount)).toBe(expected);
});
