import { describe, expect, it } from 'vitest';

import { createTestInvestor, TEST_YEAR } from '../../../test/support/testInvestor';
import { ETF_CATALOG } from '../market/etfCatalog';
import { Decimal } from '../math/decimal';
import { ALLOCATION_CLASSES } from './allocation';
import { selectFund } from './fundSelection';
import { planMoney, planRebalancing } from './moneyPlan';
import { listPlanSteps } from './planSteps';

const FUNDED_SITUATION = { monthly_expenses: '2000', emergency_savings: '6000', debts: [] };
const CARD = { type: 'credit_card', balance: '1200', apr_pct: 22 };
const DEFAULT_PURCHASES = ['buy VTI 2250', 'buy VXUS 1500', 'buy BND 1250'];

function getSteps(
  { amount = 5000, cadence = 'once', situation, ...options } = {},
  planner = planMoney,
) {
  const investor = createTestInvestor({
    ...options,
    situation: { ...FUNDED_SITUATION, ...situation },
  });
  const plan = planner(investor, { amount: new Decimal(amount), cadence });
  return listPlanSteps(plan, investor.situation, new Map([['VTI', { price: '300' }]]));
}

function summarizeSteps(options?, planner?) {
  return getSteps(options, planner).map(({ action, symbol, amount }) =>
    [action, symbol, amount].filter(Boolean).join(' '),
  );
}

it('invests at the target allocation when nothing comes first', () => {
  expect(summarizeSteps()).toEqual(DEFAULT_PURCHASES);
});

describe('changing only the debt', () => {
  it('repays a debt at 8% before buying', () => {
    const [firstStep] = summarizeSteps({ situation: { debts: [{ ...CARD, apr_pct: 8 }] } });
    expect(firstStep).toBe('repay_debt 1200');
  });

  it('leaves a debt at 7.99% on its schedule', () => {
    expect(summarizeSteps({ situation: { debts: [{ ...CARD, apr_pct: 7.99 }] } })).toEqual(
      DEFAULT_PURCHASES,
    );
  });

  it('repays the highest APR first', () => {
    const debts = [{ type: 'car_loan', balance: '9000', apr_pct: 9 }, CARD];
    expect(summarizeSteps({ situation: { debts } })).toEqual([
      'repay_debt 1200',
      'repay_debt 3800',
    ]);
  });
});

describe('changing only the savings', () => {
  it('saves three months of expenses in one step', () => {
    expect(summarizeSteps({ situation: { emergency_savings: '1000' } })).toEqual([
      'save_cash 5000',
    ]);
  });

  it('saves six months with variable income', () => {
    const [firstStep] = summarizeSteps({ amount: 7000, situation: { has_variable_income: true } });
    expect(firstStep).toBe('save_cash 6000');
  });

  it('does not read unknown savings as zero', () => {
    expect(summarizeSteps({ situation: { emergency_savings: null } })).toEqual(DEFAULT_PURCHASES);
  });

  it('estimates unknown expenses as 80% of income', () => {
    const situation = { monthly_expenses: null, monthly_income: '3000' };
    // 3 × 2,400 − 6,000
    expect(summarizeSteps({ situation })[0]).toBe('save_cash 1200');
  });
});

it('orders one month of cash, the match, debt, three months of cash and purchases', () => {
  const situation = { emergency_savings: '500', debts: [CARD], has_unclaimed_employer_match: true };
  expect(summarizeSteps({ amount: 6720, situation })).toEqual([
    'save_cash 1500',
    'claim_employer_match',
    'repay_debt 1200',
    'save_cash 4000',
    'buy VTI 20',
  ]);
});

it('changing only the horizon to 5 years moves money to bonds', () => {
  expect(summarizeSteps({ horizon_years: 5 })).toEqual([
    'buy BND 2500',
    'buy VTI 1500',
    'buy VXUS 1000',
  ]);
});

it('changing only the band to aggressive moves money to stocks', () => {
  expect(summarizeSteps({ risk_band: 'aggressive' })).toEqual([
    'buy VTI 2700',
    'buy VXUS 1800',
    'buy BND 500',
  ]);
});

describe('changing only the goal', () => {
  it('keeps stocks for retirement in two years', () => {
    expect(summarizeSteps({ horizon_years: 2, goals: ['retirement'] })).toContain('buy VTI 1320');
  });

  it('holds only Treasury bills for a house in two years', () => {
    expect(summarizeSteps({ horizon_years: 2, goals: ['house'] })).toEqual(['buy SGOV 5000']);
  });

  it('adds a dividend fund for income', () => {
    expect(summarizeSteps({ goals: ['income'] })).toContain('buy SCHD 1125');
  });
});

describe('purchases', () => {
  it('sends new money to the largest shortfall first', () => {
    expect(summarizeSteps({ holdings: { VTI: 75_000, BND: 20_000 } })).toEqual(['buy VXUS 5000']);
  });

  it('prefers a fund that is already held', () => {
    expect(summarizeSteps({ holdings: { VOO: 1000 } })).toContain('buy VOO 1700');
  });

  it('buys one fund with $20', () => {
    expect(summarizeSteps({ amount: 20 })).toEqual(['buy VTI 20']);
  });

  it('splits $2 million at the target', () => {
    expect(summarizeSteps({ amount: 2_000_000 })).toEqual([
      'buy VTI 900000',
      'buy VXUS 600000',
      'buy BND 500000',
    ]);
  });

  it("gives the shares, the fee and another issuer's equivalent", () => {
    expect(getSteps()[0]).toMatchObject({
      share_count: '7.5',
      expense_ratio_pct: 0.03,
      alternative_symbol: 'ITOT',
    });
  });

  it('gives no share count without a quote', () => {
    expect(getSteps()[1]).toMatchObject({ symbol: 'VXUS', price: null, share_count: null });
  });

  it('shares a monthly amount with a later goal once the nearer one has enough', () => {
    const situation = {
      goal_targets: { house: { target_amount: '12000', target_year: TEST_YEAR + 2 } },
    };
    const [firstStep] = getSteps({
      amount: 1000,
      cadence: 'monthly',
      goals: ['house', 'retirement'],
      situation,
    });
    // 12,000 ÷ 24 months, less a little interest.
    expect([firstStep.symbol, Number(firstStep.amount)]).toEqual(['SGOV', expect.closeTo(500, -1)]);
  });

  it('finds an equivalent from another issuer whichever catalog fund is held', () => {
    const choices = [...ALLOCATION_CLASSES, 'dividend_stocks'].flatMap((role) =>
      ETF_CATALOG.map((etf) => selectFund(role, [etf])),
    );
    expect(choices.filter(({ fund, alternative }) => fund.issuer === alternative.issuer)).toEqual(
      [],
    );
  });
});

describe('rebalancing', () => {
  const holdings = { VTI: 60_000, VXUS: 30_000, BND: 10_000 };

  it('sells the overweight class to buy the underweight one', () => {
    expect(summarizeSteps({ amount: 0, holdings }, planRebalancing)).toEqual([
      'sell VTI 15000',
      'buy BND 15000',
    ]);
  });

  it('estimates the taxable gain of a sale', () => {
    // 15,000 × (100 − 80) ÷ 100
    expect(getSteps({ amount: 0, holdings }, planRebalancing)[0].estimated_gain).toBe('3000.00');
  });

  it('sells nothing when a year of contributions corrects the drift', () => {
    expect(summarizeSteps({ amount: 2000, cadence: 'monthly', holdings }, planRebalancing)).toEqual(
      ['buy BND 2000'],
    );
  });

  it('trades nothing under five points of drift', () => {
    const nearTarget = { VTI: 49_000, VXUS: 30_000, BND: 21_000 };
    expect(summarizeSteps({ amount: 0, holdings: nearTarget }, planRebalancing)).toEqual([]);
  });

  it('sells an oversized stock before a broad fund', () => {
    const concentrated = { ...holdings, VTI: 35_000, NVDA: 25_000 };
    expect(summarizeSteps({ amount: 0, holdings: concentrated }, planRebalancing)[0]).toBe(
      'sell NVDA 15000',
    );
  });
});
