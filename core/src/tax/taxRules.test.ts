import { expect, test } from 'vitest';

import { getTaxLimits } from './taxLimits';
import { estimateIncomeTax, getContributionLimits } from './taxRules';

const LIMITS = getTaxLimits(2027);

test.each([
  [49, 25_500, 7_500],
  [50, 34_000, 8_600],
  [60, 37_250, 8_600],
  [64, 34_000, 8_600],
])('at age %i the limits are $%i and $%i', (age, workplaceLimit, iraLimit) => {
  expect(getContributionLimits(LIMITS, age)).toEqual({ workplaceLimit, iraLimit });
});

test('each bracket taxes only its own slice of income', () => {
  // 12,800 × 10% + 39,225 × 12% + 16,375 × 22%
  expect(estimateIncomeTax(LIMITS, 'single', 85_000)).toEqual({
    taxableIncome: 68_400,
    tax: 9_589.5,
    marginalRatePct: 22,
  });
});

test('income below the standard deduction is not taxed', () => {
  expect(estimateIncomeTax(LIMITS, 'joint', 30_000)).toEqual({
    taxableIncome: 0,
    tax: 0,
    marginalRatePct: 0,
  });
});

test('income above the last bracket has a marginal rate of 37%', () => {
  expect(estimateIncomeTax(LIMITS, 'single', 1_000_000).marginalRatePct).toBe(37);
});
