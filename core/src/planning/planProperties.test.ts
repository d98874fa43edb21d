import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createAmountArbitrary,
  createTestInvestor,
  investorOptionsArbitrary,
} from '../../../test/support/testInvestor';
import { RISK_BANDS } from '../api/profile';
import { Decimal, sumDecimals } from '../math/decimal';
import { getStockPct } from './allocation';
import { fundGoals } from './goalProjection';
import { planMoney, planRebalancing } from './moneyPlan';
import { listPlanSteps } from './planSteps';
import { calculateTargetAllocation } from './targetAllocation';

const ROUNDING_TOLERANCE = 1e-9;

const requestArbitrary = fc.record({
  amount: createAmountArbitrary(2_000_000).map((amount) => new Decimal(amount)),
  cadence: fc.constantFrom('once', 'monthly'),
});

function assertForAllPlans(assertPlan, optionsArbitrary = investorOptionsArbitrary) {
  const plannerArbitrary = fc.constantFrom(planMoney, planRebalancing);
  fc.assert(
    fc.property(
      optionsArbitrary,
      requestArbitrary,
      plannerArbitrary,
      (options, request, planner) => {
        const investor = createTestInvestor(options);
        const plan = planner(investor, request);
        assertPlan({ investor, plan, steps: listPlanSteps(plan, investor.situation, new Map()) });
      },
    ),
  );
}

function expectAscending(values: number[]) {
  values
    .slice(1)
    .forEach((value, index) =>
      expect(value).toBeGreaterThanOrEqual(values[index] - ROUNDING_TOLERANCE),
    );
}

function getTargetStockPct(options) {
  return getStockPct(calculateTargetAllocation(createTestInvestor(options), 5000));
}

it('amounts saved, repaid and bought, less amounts sold, equal the requested amount', () => {
  assertForAllPlans(({ plan, steps }) => {
    const signedAmounts = steps.map(({ action, amount }) =>
      new Decimal(amount ?? 0).times(action === 'sell' ? -1 : 1),
    );
    expect(sumDecimals(signedAmounts).toFixed()).toBe(plan.request.amount.toFixed());
  });
});

it('every amount is positive and in whole cents', () => {
  assertForAllPlans(({ steps }) => {
    const amounts = steps.flatMap((step) => step.amount ?? []);
    expect(
      amounts.filter((amount) => !/^\d+(\.\d\d?)?$/.test(amount) || Number(amount) === 0),
    ).toEqual([]);
  });
});

it('no purchase comes before unpaid debt at 8% or more', () => {
  assertForAllPlans(({ investor, steps }) => {
    const costlyDebts = (investor.situation.debts ?? []).filter((debt) => debt.apr_pct >= 8);
    let unpaidBalance = sumDecimals(costlyDebts.map((debt) => debt.balance));
    for (const { action, amount } of steps) {
      if (action === 'repay_debt') unpaidBalance = unpaidBalance.minus(amount);
      if (action === 'buy') expect(unpaidBalance.toNumber()).toBe(0);
    }
  });
});

it('no sale exceeds its holding', () => {
  assertForAllPlans(({ plan }) => {
    expect(plan.sales.filter(({ amount, holding }) => amount.gt(holding.value))).toEqual([]);
  });
});

// Selling a balanced fund for one class also lowers its other classes, which may then be bought.
it('no fund is both sold and bought', () => {
  assertForAllPlans(({ steps }) => {
    const symbols = steps.flatMap((step) => step.symbol ?? []);
    expect(symbols).toEqual([...new Set(symbols)]);
  });
});

it('the target allocation sums to 100', () => {
  assertForAllPlans(({ plan }) => {
    expect(sumDecimals(Object.values(plan.target)).toNumber()).toBeCloseTo(100, 9);
  });
});

it('a fixed-date goal under three years away buys only Treasury bills', () => {
  const nearGoalArbitrary = fc
    .tuple(
      investorOptionsArbitrary,
      fc.constantFrom('house', 'education', 'growth', 'other'),
      fc.constantFrom(1, 2),
    )
    .map(([options, goal, horizon_years]) => ({
      ...options,
      goals: [goal],
      horizon_years,
      situation: { ...options.situation, goal_targets: {} },
    }));
  assertForAllPlans(({ plan }) => {
    expect(plan.purchases.filter(({ fund }) => fund.category !== 'treasury_bills')).toEqual([]);
  }, nearGoalArbitrary);
});

it('the stock share never falls as the band rises', () => {
  fc.assert(
    fc.property(investorOptionsArbitrary, (options) => {
      expectAscending(RISK_BANDS.map((risk_band) => getTargetStockPct({ ...options, risk_band })));
    }),
  );
});

// A goal with its own year can overtake another as the horizon rises, so these have none.
it('the stock share never falls as the horizon rises', () => {
  fc.assert(
    fc.property(investorOptionsArbitrary, (options) => {
      const goal_targets = Object.fromEntries(
        Object.entries(options.situation.goal_targets).map(([goal, target]) => [
          goal,
          { ...target, target_year: null },
        ]),
      );
      const situation = { ...options.situation, goal_targets };
      const horizons = [1, options.horizon_years, options.horizon_years + 1, 51];
      expectAscending(
        horizons.map((horizon_years) =>
          getTargetStockPct({ ...options, situation, horizon_years }),
        ),
      );
    }),
  );
});

it('each dollar of assets and contributions is assigned to exactly one goal', () => {
  fc.assert(
    fc.property(investorOptionsArbitrary, (options) => {
      const { external_investment_value, monthly_contribution } = options.situation;
      const goals = fundGoals(createTestInvestor(options));
      expect([
        sumDecimals(goals.map((goal) => goal.assets)),
        sumDecimals(goals.map((goal) => goal.monthlyContribution)),
      ]).toEqual([
        sumDecimals([...Object.values(options.holdings), external_investment_value ?? 0]),
        new Decimal(monthly_contribution ?? 0),
      ]);
    }),
  );
});
