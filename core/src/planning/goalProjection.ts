import type { GoalPlan, GoalProjection, Scenario } from '../api/planning';
import { MAX_HORIZON_YEARS } from '../api/profile';
import { Decimal, type DecimalValue } from '../math/decimal';
import { getGoalAllocation } from './allocationTables';
import { countFundingMonths, listFundingNeeds } from './fundingNeeds';
import { assignToGoals, type DatedGoal } from './goals';
import type { Investor } from './investor';
import {
  calculateOutcomes,
  calculateSuccessProbabilityPct,
  type Funding,
  getPercentile,
  simulateGrowth,
  type Simulation,
} from './simulation';
import { TARGET_PROBABILITY_PCT } from './successProbability';
import { assignAssets } from './targetAllocation';

const MAX_CHART_INTERVAL_COUNT = 10;
const MAX_SLIDER_INTERVAL_COUNT = 30;
const MIN_SLIDER_RANGE = 1000;
/** Bounds the search for a required contribution; it exceeds every valid target plus debts. */
const MAX_CONTRIBUTION = 2 ** 36;

export type FundedGoal = DatedGoal & {
  assets: Decimal;
  monthlyContribution: Decimal;
  /** What the investor's other goals get each month. */
  otherContributions: Decimal;
};

/** Assigns every dollar of assets and of `monthlyContribution` to one goal, nearest first. */
export function fundGoals(
  investor: Investor,
  monthlyContribution: DecimalValue = investor.situation.monthly_contribution ?? 0,
): FundedGoal[] {
  const { portfolio, situation } = investor;
  const totalAssets = new Decimal(portfolio.total_value).plus(
    situation.external_investment_value ?? 0,
  );
  const totalContribution = new Decimal(monthlyContribution);
  const goals = assignAssets(investor, totalAssets).map(({ assignedAmount, ...goal }) => ({
    ...goal,
    assets: assignedAmount,
  }));
  const assignContribution = (goal: (typeof goals)[number], amount: Decimal): FundedGoal => ({
    ...goal,
    monthlyContribution: amount,
    otherContributions: Decimal.max(totalContribution.minus(amount), 0),
  });
  return assignToGoals(goals, totalContribution, (goal) =>
    findRequiredContribution(goal, simulateGoal(goal, investor), (amount) =>
      getFunding(assignContribution(goal, amount), investor),
    ),
  )
    .map(({ assignedAmount, ...goal }) => assignContribution(goal, assignedAmount))
    .sort((first, second) => first.horizonYears - second.horizonYears);
}

export function projectGoal(
  goal: FundedGoal,
  investor: Investor,
  simulation = simulateGoal(goal, investor),
): GoalProjection {
  const { currentYear } = investor;
  const requiredContribution = findRequiredContribution(goal, simulation, (monthlyContribution) =>
    getFunding({ ...goal, monthlyContribution }, investor),
  );
  return {
    goal: goal.goal,
    target_amount: goal.targetAmount?.toFixed() ?? null,
    target_year: currentYear + goal.horizonYears,
    assigned_assets: goal.assets.toDecimalPlaces(2).toFixed(),
    required_contribution: requiredContribution?.toFixed() ?? null,
    years: listChartYearIndexes(goal.horizonYears).map((yearIndex) => currentYear + yearIndex),
    scenario: buildScenario(goal, investor, simulation),
  };
}

/** Adds a scenario for each slider stop, so that moving the slider is a lookup on the phone. */
export function planGoal(goal: FundedGoal, investor: Investor): GoalPlan {
  const simulation = simulateGoal(goal, investor);
  const projection = projectGoal(goal, investor, simulation);
  const stops = listSliderStops(goal.monthlyContribution, projection.required_contribution);
  return {
    ...projection,
    scenarios: stops.map((monthlyContribution) =>
      buildScenario({ ...goal, monthlyContribution }, investor, simulation),
    ),
  };
}

/**
 * For each of `probabilitiesPct`, the fewest years in which `goal` reaches
 * `getTargetAmount(horizonYears)` with that probability; null beyond `MAX_HORIZON_YEARS`.
 */
export function findEarliestHorizons(
  goal: FundedGoal,
  investor: Investor,
  probabilitiesPct: readonly number[],
  getTargetAmount: (horizonYears: number) => Decimal,
): (number | null)[] {
  // Each horizon has its own glide path and so its own simulation, which the searches share.
  const probabilityPctByHorizon: number[] = [];
  const getProbabilityPct = (horizonYears: number): number =>
    (probabilityPctByHorizon[horizonYears] ??= calculateSuccessProbabilityPct(
      simulateGoal({ ...goal, horizonYears }, investor),
      getFunding({ ...goal, horizonYears }, investor),
      getTargetAmount(horizonYears).toNumber(),
    ));
  return probabilitiesPct.map((probabilityPct) => {
    const isReached = (horizonYears: number): boolean =>
      getProbabilityPct(horizonYears) >= probabilityPct;
    const earliestYears = findSmallestInteger(1, MAX_HORIZON_YEARS + 1, isReached);
    return earliestYears > MAX_HORIZON_YEARS ? null : earliestYears;
  });
}

/** Follows the goal's glide path: each year holds the allocation for the years then remaining. */
function simulateGoal({ goal, horizonYears }: DatedGoal, { profile }: Investor): Simulation {
  return simulateGrowth(
    Array.from({ length: horizonYears }, (_, yearIndex) =>
      getGoalAllocation(goal, horizonYears - yearIndex, profile.risk_band),
    ),
  );
}

/** All contributions go to the funding needs first, so that no dollar is counted twice. */
function getFunding(goal: FundedGoal, { situation }: Investor): Funding {
  const monthlyBudget = goal.monthlyContribution.plus(goal.otherContributions);
  const horizonMonths = 12 * goal.horizonYears;
  const fundingMonths = countFundingMonths(listFundingNeeds(situation), monthlyBudget);
  return {
    assets: goal.assets.toNumber(),
    monthlyContribution: goal.monthlyContribution.toNumber(),
    delayMonths: Math.min(fundingMonths ?? horizonMonths, horizonMonths),
  };
}

function buildScenario(goal: FundedGoal, investor: Investor, simulation: Simulation): Scenario {
  const funding = getFunding(goal, investor);
  const outcomesByYear = listChartYearIndexes(goal.horizonYears).map((yearIndex) =>
    calculateOutcomes(simulation, funding, yearIndex).sort(),
  );
  const getSeries = (percentile: number): number[] =>
    outcomesByYear.map((outcomes) => Math.round(getPercentile(outcomes, percentile)));
  return {
    monthly_contribution: goal.monthlyContribution.toFixed(),
    delay_months: funding.monthlyContribution > 0 ? funding.delayMonths : 0,
    success_probability_pct:
      goal.targetAmount &&
      calculateSuccessProbabilityPct(simulation, funding, goal.targetAmount.toNumber()),
    percentile10: getSeries(10),
    percentile25: getSeries(25),
    median: getSeries(50),
    percentile75: getSeries(75),
    percentile90: getSeries(90),
  };
}

/** The fewest whole dollars a month that give `TARGET_PROBABILITY_PCT`; null without a target. */
function findRequiredContribution(
  { targetAmount }: DatedGoal,
  simulation: Simulation,
  getFundingAt: (monthlyContribution: Decimal) => Funding,
): Decimal | null {
  if (!targetAmount) return null;
  const isSufficient = (amount: number): boolean =>
    calculateSuccessProbabilityPct(
      simulation,
      getFundingAt(new Decimal(amount)),
      targetAmount.toNumber(),
    ) >= TARGET_PROBABILITY_PCT;
  return new Decimal(findSmallestInteger(0, MAX_CONTRIBUTION, isSufficient));
}

/** A binary search over a monotonic `predicate`; returns `max` when no smaller value meets it. */
function findSmallestInteger(
  min: number,
  max: number,
  predicate: (value: number) => boolean,
): number {
  let [low, high] = [min, max];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function listChartYearIndexes(horizonYears: number): number[] {
  const intervalCount = Math.min(horizonYears, MAX_CHART_INTERVAL_COUNT);
  return Array.from({ length: intervalCount + 1 }, (_, pointIndex) =>
    Math.round((pointIndex * horizonYears) / intervalCount),
  );
}

/** Round amounts from 0 to well past the current and the required contribution, and the current. */
function listSliderStops(current: Decimal, required: string | null): Decimal[] {
  const range = Math.max(2 * current.toNumber(), 1.5 * Number(required), MIN_SLIDER_RANGE);
  const minStep = range / MAX_SLIDER_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const stops = Array.from({ length: Math.ceil(range / step) + 1 }, (_, index) => index * step);
  return [...new Set([...stops, current.toNumber()])]
    .sort((first, second) => first - second)
    .map((stop) => new Decimal(stop));
}
