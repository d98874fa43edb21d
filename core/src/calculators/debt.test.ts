import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  calculateDebtPayoff,
  calculateLoan,
  calculateLoanPrincipal,
  calculateMinimumPaymentPayoff,
} from './debt';

const loanInputsArbitrary = fc.record({
  amount: fc.integer({ min: 100, max: 2_000_000 }),
  apr_pct: fc.integer({ min: 0, max: 300 }).map((tenths) => tenths / 10),
  years: fc.integer({ min: 1, max: 40 }),
});

test('a mortgage payment matches the amortization formula', () => {
  // 300,000 × i / (1 − (1 + i)^−360), with i = 0.065 / 12
  const loan = calculateLoan({ amount: 300_000, apr_pct: 6.5, years: 30 });

  expect(loan.monthlyPayment).toBeCloseTo(1_896.2, 2);
});

test('a loan at 0% divides the principal evenly', () => {
  expect(calculateLoan({ amount: 12_000, apr_pct: 0, years: 2 })).toEqual({
    monthlyPayment: 500,
    totalInterest: 0,
  });
});

test('the payoff month matches the logarithmic formula', () => {
  const monthlyRate = 0.22 / 12;
  const expectedMonthCount = Math.ceil(
    -Math.log(1 - (4_500 * monthlyRate) / 150) / Math.log(1 + monthlyRate),
  );

  const payoff = calculateDebtPayoff({ amount: 4_500, apr_pct: 22, monthly_amount: 150 });

  expect(payoff.monthCount).toBe(expectedMonthCount);
});

test('a debt at 0% ends with a partial payment and no interest', () => {
  expect(calculateDebtPayoff({ amount: 1_000, apr_pct: 0, monthly_amount: 300 })).toEqual({
    monthCount: 4,
    totalInterest: 0,
  });
});

test.each([0, 59, 60])(
  'a payment of $%i never repays a debt that accrues $60 a month',
  (payment) => {
    expect(calculateDebtPayoff({ amount: 3_000, apr_pct: 24, monthly_amount: payment })).toBeNull();
  },
);

test('a debt of $0 takes no months', () => {
  expect(calculateDebtPayoff({ amount: 0, apr_pct: 24, monthly_amount: 0 }).monthCount).toBe(0);
});

test("paying a loan's payment repays it in exactly its term, with the same interest", () => {
  fc.assert(
    fc.property(loanInputsArbitrary, (inputs) => {
      const { monthlyPayment, totalInterest } = calculateLoan(inputs);

      expect(calculateDebtPayoff({ ...inputs, monthly_amount: monthlyPayment })).toEqual({
        monthCount: inputs.years * 12,
        totalInterest: expect.closeTo(totalInterest, 1),
      });
    }),
  );
});

test('the principal is the inverse of the payment', () => {
  fc.assert(
    fc.property(loanInputsArbitrary, (inputs) => {
      const monthly_amount = calculateLoan(inputs).monthlyPayment;

      expect(calculateLoanPrincipal({ ...inputs, monthly_amount })).toBeCloseTo(inputs.amount, 4);
    }),
  );
});

test('minimum payments at the $25 floor equal a fixed payment of $25', () => {
  const debt = { amount: 500, apr_pct: 24 };

  expect(calculateMinimumPaymentPayoff(debt).monthCount).toBe(
    calculateDebtPayoff({ ...debt, monthly_amount: 25 }).monthCount,
  );
});

test('minimum payments repay 1% a month until they reach the floor', () => {
  // 5,000 × 0.99^69 = 2,499, which then takes 100 payments of $25.
  expect(calculateMinimumPaymentPayoff({ amount: 5_000, apr_pct: 0 }).monthCount).toBe(169);
});
