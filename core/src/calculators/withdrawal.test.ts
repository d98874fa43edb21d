import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateRequiredBalance, calculateWithdrawal } from './withdrawal';

const INPUTS = { amount: 1_000_000, withdrawal_pct: 4, return_pct: 2 };

test('4% of $1 million is $40,000 a year', () => {
  expect(calculateWithdrawal(INPUTS).yearlyIncome).toBe(40_000);
});

test('at a 0% return, 4% lasts exactly 25 years', () => {
  expect(calculateWithdrawal({ ...INPUTS, return_pct: 0 }).fundedYearCount).toBe(25);
});

test('the balance matches the annuity-due formula', () => {
  const expectedBalance = 1_000_000 * 1.02 ** 10 - (40_000 * 1.02 * (1.02 ** 10 - 1)) / 0.02;

  expect(calculateWithdrawal(INPUTS).balances[10]).toBeCloseTo(expectedBalance, 4);
});

test('a return above the withdrawals never depletes the balance', () => {
  expect(calculateWithdrawal({ ...INPUTS, return_pct: 5 }).fundedYearCount).toBeNull();
});

test('a higher withdrawal rate never lasts longer', () => {
  const countFundedYears = (withdrawal_pct) =>
    calculateWithdrawal({ ...INPUTS, withdrawal_pct }).fundedYearCount ?? Infinity;
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99 }), (ratePct) => {
      expect(countFundedYears(ratePct + 1)).toBeLessThanOrEqual(countFundedYears(ratePct));
    }),
  );
});

test('the balance required at 4% is 25 times the income', () => {
  expect(calculateRequiredBalance(60_000, 4)).toBe(1_500_000);
});
