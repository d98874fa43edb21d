import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestInvestor, investorOptionsArbitrary } from '../../../test/support/testInvestor';
import { Decimal } from '../math/decimal';
import { findExpenseFunding } from './affordability';
import { listFundingNeeds, sumAmounts } from './fundingNeeds';

// $2,000 of spare savings, and $1,000 left each month, of which $400 is unassigned.
const SITUATION = {
  monthly_income: '3000',
  monthly_expenses: '2000',
  monthly_contribution: '600',
  emergency_savings: '8000',
  debts: [],
};

it.each([
  [2000, { source: 'spare_savings' }],
  [2400, { source: 'current_pay' }],
  [8000, { source: 'future_pay', monthCount: 6 }],
  [30_000, { source: 'sale' }],
  [500_000, { source: 'none' }],
])('funds an expense of %d from %j', (amount, expected) => {
  const investor = createTestInvestor({ situation: SITUATION, holdings: { VTI: 50_000 } });
  expect(findExpenseFunding(investor, new Decimal(amount))).toMatchObject(expected);
});

it('sets savings against high-interest debt first', () => {
  const debts = [{ type: 'credit_card', balance: '2000', apr_pct: 22 }];
  const investor = createTestInvestor({ situation: { ...SITUATION, debts } });
  expect(findExpenseFunding(investor, new Decimal(2000)).source).toBe('future_pay');
});

it('never sells for an expense while a funding need is unmet', () => {
  fc.assert(
    fc.property(
      investorOptionsArbitrary,
      fc.integer({ min: 1, max: 100_000 }),
      (options, amount) => {
        const investor = createTestInvestor(options);
        fc.pre(sumAmounts(listFundingNeeds(investor.situation)).gt(0));
        expect(findExpenseFunding(investor, new Decimal(amount)).source).not.toBe('sale');
      },
    ),
  );
});
