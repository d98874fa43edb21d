import { expect, test } from 'vitest';

import { calculateEmergencyFund } from './emergencyFund';

const INPUTS = { monthly_expenses: 3_200, coverage_months: 6, amount: 4_800, monthly_amount: 500 };

test('the target is the expenses of the covered months', () => {
  expect(calculateEmergencyFund(INPUTS)).toEqual({
    targetAmount: 19_200,
    shortfall: 14_400,
    coveredMonths: 1.5,
    monthsToTarget: 29,
  });
});

test('savings above the target leave no shortfall', () => {
  expect(calculateEmergencyFund({ ...INPUTS, amount: 25_000 })).toMatchObject({
    shortfall: 0,
    monthsToTarget: 0,
  });
});

test('a shortfall is never closed without contributions', () => {
  expect(calculateEmergencyFund({ ...INPUTS, monthly_amount: 0 }).monthsToTarget).toBeNull();
});

test('coverage is undefined without expenses', () => {
  expect(calculateEmergencyFund({ ...INPUTS, monthly_expenses: 0 }).coveredMonths).toBeNull();
});
