import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  calculateGrowth,
  calculateMonthsToTarget,
  calculateRequiredContribution,
  calculateRequiredReturnPct,
} from './growth';

const MONTHLY_PLAN = {
  amount: 0,
  monthly_amount: 200,
  return_pct: 7,
  years: 30,
  compounds_per_year: 12,
};

const growthInputsArbitrary = fc.record({
  amount: fc.integer({ min: 0, max: 1_000_000 }),
  monthly_amount: fc.integer({ min: 1, max: 10_000 }),
  return_pct: fc.integer({ min: 0, max: 150 }).map((tenths) => tenths / 10),
  years: fc.integer({ min: 1, max: 50 }),
  compounds_per_year: fc.constant(12),
});

test('monthly contributions match the annuity formula', () => {
  // 200 × ((1 + 0.07 / 12)^360 − 1) / (0.07 / 12)
  expect(calculateGrowth(MONTHLY_PLAN).endingValue).toBeCloseTo(243_994.2, 2);
});

test.each([1, 4, 12, 365])('a lump sum compounded %i times a year matches the formula', (count) => {
  const inputs = { ...MONTHLY_PLAN, amount: 10_000, monthly_amount: 0, compounds_per_year: count };

  expect(calculateGrowth(inputs).endingValue).toBeCloseTo(
    10_000 * (1 + 0.07 / count) ** (30 * count),
    4,
  );
});

test('at 0% the ending value is the sum of the contributions', () => {
  expect(calculateGrowth({ ...MONTHLY_PLAN, amount: 1_000, return_pct: 0 })).toEqual({
    endingValue: 73_000,
    contributedAmount: 73_000,
    growthAmount: 0,
  });
});

test('a negative return gives negative growth', () => {
  const inputs = {
    amount: 100,
    monthly_amount: 0,
    return_pct: -10,
    years: 2,
    compounds_per_year: 1,
  };

  expect(calculateGrowth(inputs).growthAmount).toBeCloseTo(-19, 8);
});

test('the closed form equals a month-by-month simulation', () => {
  fc.assert(
    fc.property(growthInputsArbitrary, (inputs) => {
      let balance = inputs.amount;
      for (let month = 0; month < inputs.years * 12; month++) {
        balance = balance * (1 + inputs.return_pct / 1200) + inputs.monthly_amount;
      }

      expect(calculateGrowth(inputs).endingValue / balance).toBeCloseTo(1, 9);
    }),
  );
});

test('at 0% the required contribution is the shortfall divided by the months', () => {
  const inputs = { ...MONTHLY_PLAN, amount: 2_000, target_amount: 20_000, return_pct: 0, years: 3 };

  expect(calculateRequiredContribution(inputs)).toBe(500);
});

test('no contribution is required when the starting amount grows past the target', () => {
  const inputs = { ...MONTHLY_PLAN, amount: 10_000, target_amount: 20_000 };

  expect(calculateRequiredContribution(inputs)).toBe(0);
});

test('the required contribution is the inverse of growth', () => {
  fc.assert(
    fc.property(growthInputsArbitrary, (inputs) => {
      const target_amount = calculateGrowth(inputs).endingValue;

      expect(calculateRequiredContribution({ ...inputs, target_amount })).toBeCloseTo(
        inputs.monthly_amount,
        4,
      );
    }),
  );
});

test('the month count to a target is the inverse of growth', () => {
  fc.assert(
    fc.property(growthInputsArbitrary, (inputs) => {
      const target_amount = calculateGrowth(inputs).endingValue;

      expect(calculateMonthsToTarget({ ...inputs, target_amount })).toBe(inputs.years * 12);
    }),
  );
});

test('a target is not reached without contributions or growth', () => {
  const inputs = {
    ...MONTHLY_PLAN,
    amount: 50,
    monthly_amount: 0,
    return_pct: 0,
    target_amount: 100,
  };

  expect(calculateMonthsToTarget(inputs)).toBeNull();
});

test('the required return is the inverse of growth', () => {
  fc.assert(
    fc.property(growthInputsArbitrary, (inputs) => {
      const target_amount = calculateGrowth(inputs).endingValue;

      expect(calculateRequiredReturnPct({ ...inputs, target_amount })).toBeCloseTo(
        inputs.return_pct,
        6,
      );
    }),
  );
});
