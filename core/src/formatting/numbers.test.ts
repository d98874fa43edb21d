import { expect, test } from 'vitest';

import {
  formatAbbreviatedUsd,
  formatApproximateUsd,
  formatExactUsd,
  formatQuantity,
  formatSignedPct,
  formatUsd,
  formatWeightPct,
} from './numbers';

test.each([
  ['1200', '$1,200.00'],
  ['1.005', '$1.01'],
  ['-0.5', '−$0.50'],
  ['999999999999999999.99', '$999,999,999,999,999,999.99'],
  [null, '—'],
])('formatUsd(%s) is %s', (value, expected) => {
  expect(formatUsd(value)).toBe(expected);
});

test.each([
  [20, '+20.0%'],
  [-1.64, '−1.6%'],
  [-0.01, '0.0%'],
])('formatSignedPct(%s) is %s', (value, expected) => {
  expect(formatSignedPct(value)).toBe(expected);
});

test.each([
  ['1200.000000', '1,200'],
  ['0.000001', '0.000001'],
])('formatQuantity(%s) is %s', (value, expected) => {
  expect(formatQuantity(value)).toBe(expected);
});

test.each([
  [0, '$0'],
  [680_200, '$680k'],
  [999_600, '$1M'],
  [-14_240_000_000, '−$14.2B'],
])('formatAbbreviatedUsd(%s) is %s', (value, expected) => {
  expect(formatAbbreviatedUsd(value)).toBe(expected);
});

test.each([
  [28.24, 1, '28.2%'],
  [0.05, 1, '0.1%'],
  [0.04, 1, '<0.1%'],
  [0.4, 0, '<1%'],
  [null, 1, '—'],
])('formatWeightPct(%s, %s) is %s', (weightPct, fractionDigits, expected) => {
  expect(formatWeightPct(weightPct, fractionDigits)).toBe(expected);
});

test.each([
  ['1200', '$1,200'],
  ['1200.5', '$1,200.50'],
])('formatExactUsd(%s) is %s', (value, expected) => {
  expect(formatExactUsd(value)).toBe(expected);
});

test.each([
  ['26351', '$26,400'],
  ['4.804', '$4.80'],
])('formatApproximateUsd(%s) is %s', (value, expected) => {
  expect(formatApproximateUsd(value)).toBe(expected);
});
