import { describe, expect, it } from 'vitest';

import { createTestInvestor, TEST_YEAR } from '../../../test/support/testInvestor';
import { calculateCurrentAllocation, calculateDrift, getStockPct } from './allocation';
import { getGoalAllocation } from './allocationTables';
import { listUndatedGoals } from './goals';
import { calculateStressLoss, calculateWorstStressLoss } from './stressYears';
import { calculateTargetAllocation } from './targetAllocation';

function getCurrentAllocation(holdings) {
  return calculateCurrentAllocation(createTestInvestor({ holdings }).portfolio.holdings);
}

describe('getGoalAllocation', () => {
  it.each([
    [2, 0],
    [3, 20],
    [4, 20],
    [5, 40],
    [7, 60],
    [10, 80],
    [14, 80],
    [15, 95],
  ])('gives a fixed-date goal %i years away %i percent stocks', (horizonYears, expectedPct) => {
    expect(getStockPct(getGoalAllocation('house', horizonYears, 'aggressive'))).toBe(expectedPct);
  });

  it.each([
    ['conservative', 40],
    ['balanced', 60],
  ] as const)('caps a %s fixed-date goal at %i percent stocks', (riskBand, expectedPct) => {
    expect(getStockPct(getGoalAllocation('growth', 30, riskBand))).toBe(expectedPct);
  });

  it('interpolates the retirement table and splits stocks 60/40', () => {
    // Halfway between 65% at 15 years and 75% at 25 years.
    expect(getGoalAllocation('retirement', 20, 'balanced')).toEqual({
      us_stocks: 42,
      international_stocks: 28,
      bonds: 30,
      cash: 0,
    });
  });

  it('keeps stocks in the year before retirement', () => {
    expect(getStockPct(getGoalAllocation('retirement', 1, 'conservative'))).toBe(31);
  });
});

describe('calculateTargetAllocation', () => {
  const goals = ['retirement', 'house'];
  const house = { target_amount: '40000', target_year: TEST_YEAR + 2 };

  it('weights the goals by their assigned dollars', () => {
    const investor = createTestInvestor({ goals, situation: { goal_targets: { house } } });
    // $40,000 in cash for the house, and $60,000 at 45/30/25 for retirement.
    expect(calculateTargetAllocation(investor, 100_000)).toEqual({
      us_stocks: 27,
      international_stocks: 18,
      bonds: 15,
      cash: 40,
    });
  });

  it('gives everything to the nearest goal until it is funded', () => {
    const investor = createTestInvestor({ goals, situation: { goal_targets: { house } } });
    expect(calculateTargetAllocation(investor, 39_000).cash).toBe(100);
  });

  it('gives a nearer goal without an amount an equal share', () => {
    const situation = { goal_targets: { house: { target_year: TEST_YEAR + 2 } } };
    expect(calculateTargetAllocation(createTestInvestor({ goals, situation }), 1000).cash).toBe(50);
  });

  it('funds a later target amount before growth without an amount', () => {
    const situation = {
      goal_targets: { retirement: { target_amount: '9000', target_year: TEST_YEAR + 25 } },
    };
    const investor = createTestInvestor({
      goals: ['growth', 'retirement'],
      horizon_years: 2,
      situation,
    });
    expect(calculateTargetAllocation(investor, 10_000).cash).toBe(10);
  });

  it('assigns nothing to a house without a year beside retirement', () => {
    expect(calculateTargetAllocation(createTestInvestor({ goals }))).toEqual(
      getGoalAllocation('retirement', 25, 'balanced'),
    );
  });

  it('dates a sole goal by the profile horizon', () => {
    expect(listUndatedGoals(createTestInvestor({ goals: ['house'] }))).toEqual([]);
  });
});

describe('calculateCurrentAllocation', () => {
  it('looks through a balanced fund', () => {
    expect(getCurrentAllocation({ AOR: 1000 }).allocation).toEqual({
      us_stocks: 36,
      international_stocks: 24,
      bonds: 40,
      cash: 0,
    });
  });

  it('names and leaves out a fund of no target class', () => {
    expect(getCurrentAllocation({ GLD: 500, BND: 500 })).toMatchObject({
      allocation: { bonds: 100 },
      unclassifiedSymbols: ['GLD'],
    });
  });
});

it.each([
  [49.9, false],
  [50, true],
])('calculateDrift at %d against 45 sets needsRebalancing to %s', (usStockPct, expected) => {
  const target = { us_stocks: 45, international_stocks: 30, bonds: 25, cash: 0 };
  const current = { ...target, us_stocks: usStockPct, bonds: 70 - usStockPct };
  expect(calculateDrift(current, target).needsRebalancing).toBe(expected);
});

describe('stress losses', () => {
  it('nets the bond gain of 2008 against the stock loss', () => {
    const { classValues } = getCurrentAllocation({ VTI: 6000, BND: 4000 });
    // 6,000 × 36.6% − 4,000 × 20.1%
    expect(calculateStressLoss(classValues, 2008).loss.toNumber()).toBe(1392);
  });

  it('takes 2022 as the worst year for bonds', () => {
    expect(calculateWorstStressLoss(getCurrentAllocation({ BND: 1000 }).classValues).year).toBe(
      2022,
    );
  });
});
