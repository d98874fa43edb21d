import { sampleCorrelation, standardDeviation } from 'simple-statistics';
import { describe, expect, it } from 'vitest';

import { createTestInvestor } from '../../../test/support/testInvestor';
import { Decimal } from '../math/decimal';
import { mapClasses } from './allocation';
import { findEarliestHorizons, fundGoals, planGoal, projectGoal } from './goalProjection';
import { RETURN_ASSUMPTIONS } from './returnAssumptions';
import { createReturnModel, DEFAULT_RETURN_MODEL } from './returnModel';
import { calculateDepletionProbabilityPct, calculateOutcomes, simulateGrowth } from './simulation';
import { formatProbability } from './successProbability';

const ALLOCATION = { us_stocks: 45, international_stocks: 30, bonds: 25, cash: 0 };

function createSaver(situation = {}) {
  return createTestInvestor({
    holdings: { VTI: 100_000 },
    situation: {
      monthly_contribution: '1000',
      goal_targets: { retirement: { target_amount: '700000' } },
      ...situation,
    },
  });
}

function projectSaver(situation?) {
  const investor = createSaver(situation);
  return projectGoal(fundGoals(investor)[0], investor);
}

describe('with zero volatility', () => {
  const model = createReturnModel({
    ...RETURN_ASSUMPTIONS,
    classes: mapClasses((assetClass) => ({
      ...RETURN_ASSUMPTIONS.classes[assetClass],
      volatilityPct: 0,
    })),
  });
  const simulation = simulateGrowth(Array(20).fill(ALLOCATION), model);
  const monthlyRate = ((0.75 * 1.065 + 0.25 * 1.045) / 1.025) ** (1 / 12) - 1;

  it.each([0, 24])(
    'every path equals the closed form when contributions start after %i months',
    (delayMonths) => {
      const expected =
        10_000 * (1 + monthlyRate) ** 240 +
        (500 * ((1 + monthlyRate) ** (240 - delayMonths) - 1)) / monthlyRate;
      const outcomes = calculateOutcomes(simulation, {
        assets: 10_000,
        monthlyContribution: 500,
        delayMonths,
      });
      expect([Math.min(...outcomes), Math.max(...outcomes)]).toEqual([
        expect.closeTo(expected, 4),
        expect.closeTo(expected, 4),
      ]);
    },
  );
});

describe('the return model', () => {
  function listLogReturns(assetClass) {
    return Array.from({ length: 30 }, (_, yearIndex) => [
      ...DEFAULT_RETURN_MODEL.getYearReturns(yearIndex)[assetClass].map(Math.log),
    ]).flat();
  }

  it('draws the same returns whatever year is read first', () => {
    const model = createReturnModel(RETURN_ASSUMPTIONS);
    model.getYearReturns(9);
    expect(model.getYearReturns(2)).toEqual(
      createReturnModel(RETURN_ASSUMPTIONS).getYearReturns(2),
    );
  });

  it('has the assumed volatility', () => {
    expect(standardDeviation(listLogReturns('us_stocks'))).toBeCloseTo(0.165, 2);
  });

  it.each([
    ['us_stocks', 'international_stocks', 0.85],
    ['international_stocks', 'bonds', 0.25],
    ['us_stocks', 'cash', 0],
  ])('correlates %s with %s at %d', (first, second, expected) => {
    expect(sampleCorrelation(listLogReturns(first), listLogReturns(second))).toBeCloseTo(
      expected,
      1,
    );
  });
});

describe('projectGoal', () => {
  it('finds the smallest contribution that gives 80%', () => {
    const required = Number(projectSaver().required_contribution);
    const reachesTarget = (amount) =>
      projectSaver({ monthly_contribution: String(amount) }).scenario.success_probability_pct >= 80;
    expect([reachesTarget(required - 1), reachesTarget(required)]).toEqual([false, true]);
  });

  it('gives a range and no success probability without a target amount', () => {
    const { scenario } = projectSaver({ goal_targets: {} });
    expect(scenario.success_probability_pct).toBeNull();
    expect(scenario.percentile10.at(-1)).toBeLessThan(scenario.percentile90.at(-1));
  });

  it('counts outside investments', () => {
    expect(projectSaver({ external_investment_value: '50000' }).scenario.median[0]).toBe(150_000);
  });

  it('sends contributions to the emergency fund first', () => {
    const { scenario } = projectSaver({ emergency_savings: '0', monthly_expenses: '4000' });
    // 3 × 4,000 at 1,000 a month.
    expect(scenario.delay_months).toBe(12);
  });
});

it('each slider stop equals the projection at that contribution', () => {
  const investor = createSaver();
  const stop = planGoal(fundGoals(investor)[0], investor).scenarios.at(3);
  expect(stop).toEqual(projectSaver({ monthly_contribution: stop.monthly_contribution }).scenario);
});

it('findEarliestHorizons returns the first year that reaches the probability', () => {
  const investor = createSaver();
  const [goal] = fundGoals(investor);
  const [earliestYears] = findEarliestHorizons(goal, investor, [80], () => new Decimal(700_000));
  const reachesTarget = (horizonYears) =>
    projectGoal({ ...goal, horizonYears }, investor).scenario.success_probability_pct >= 80;
  expect([reachesTarget(earliestYears - 1), reachesTarget(earliestYears)]).toEqual([false, true]);
});

it.each([
  [0, 0],
  [30, 100],
])('withdrawing %i percent a year depletes %i percent of paths', (ratePct, expectedPct) => {
  expect(calculateDepletionProbabilityPct(ALLOCATION, ratePct, 30)).toBe(expectedPct);
});

it('never shows a probability as certain', () => {
  expect([0, 100].map(formatProbability)).toEqual(['1%', '99%']);
});
