import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyChangePct, calculateChangePct } from '../math/percent';
import {
  calculateAnnualizedReturnPct,
  calculateBreakEvenGainPct,
  calculateRealReturnPct,
  calculateYearsToMultiply,
} from './returns';

test('a change is measured against the start value', () => {
  expect(calculateChangePct(40, 50)).toBe(25);
});

test('100 growing to 121 in two years is 10% a year', () => {
  expect(calculateAnnualizedReturnPct(100, 121, 2)).toBeCloseTo(10, 10);
});

test('the break-even gain restores the start value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99 }), (lossPct) => {
      const valueAfterLoss = applyChangePct(100, -lossPct);

      expect(applyChangePct(valueAfterLoss, calculateBreakEvenGainPct(lossPct))).toBeCloseTo(
        100,
        8,
      );
    }),
  );
});

test('no gain recovers a total loss', () => {
  expect(calculateBreakEvenGainPct(100)).toBeNull();
});

test('the doubling time at 8% is ln 2 / ln 1.08', () => {
  expect(calculateYearsToMultiply(2, 8)).toBeCloseTo(9.006, 3);
});

test('an amount never doubles at 0%', () => {
  expect(calculateYearsToMultiply(2, 0)).toBeNull();
});

test('the real return divides by inflation instead of subtracting it', () => {
  expect(calculateRealReturnPct(50, 25)).toBe(20);
});
