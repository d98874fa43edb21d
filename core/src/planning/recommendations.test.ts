import { expect, it } from 'vitest';

import { createTestInvestor } from '../../../test/support/testInvestor';
import { listFundingPriorities } from './fundingPriorities';
import { listRecommendations } from './recommendations';

const FUNDED = { monthly_expenses: '4000', emergency_savings: '12000', debts: [] };
const CARD = { type: 'credit_card', balance: '1200', apr_pct: 22 };
const ON_TARGET = { VTI: 4500, VXUS: 3000, BND: 2500 };

it.each([
  ['missing_facts', {}],
  ['starter_fund', { situation: { ...FUNDED, emergency_savings: '0', debts: [CARD] } }],
  ['high_interest_debt', { situation: { ...FUNDED, debts: [CARD] }, holdings: { NVDA: 100 } }],
  ['concentration', { situation: FUNDED, holdings: { NVDA: 100 } }],
  ['rebalance', { situation: FUNDED, holdings: { VTI: 100 } }],
  [
    'goal_shortfall',
    {
      situation: { ...FUNDED, goal_targets: { retirement: { target_amount: '900000' } } },
      holdings: ON_TARGET,
    },
  ],
  ['invest', { situation: FUNDED, holdings: ON_TARGET }],
])('ranks %s first when nothing is more urgent', (expectedKind, options) => {
  expect(listRecommendations(createTestInvestor(options))[0].kind).toBe(expectedKind);
});

it('lists the funding priorities in funding order', () => {
  const { situation } = createTestInvestor({
    situation: { ...FUNDED, emergency_savings: '11200', debts: [CARD] },
  });
  expect(listFundingPriorities(situation)).toMatchObject([
    { kind: 'high_interest_debt', status: 'first', detail: '$1,200 at 22% APR' },
    { kind: 'emergency_fund', status: 'nearly_complete', detail: '2.8 of 3 months' },
    { kind: 'employer_match', status: 'unknown' },
  ]);
});
