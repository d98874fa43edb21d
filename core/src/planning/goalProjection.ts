import type { GoalPlan, GoalProjection, Scenario } from '../api/planning';
import type { RiskBand } from '../api/profile';
import { MAX_HORIZON_YEARS } from '../api/profile';
import { Decimal, type DecimalValue } from '../math/decimal';
import { getGoalAllocation } from './allocationTables';
import { assignToGoals, type DatedGoal } from './goals';
import type { Investor } from './investor';
import {
  calculateRequiredContribution,
  calculateSortedOutcomes,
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

export type FundedGoal = DatedGoal & { assets: Decimal; monthlyContribution: Decimal };

/** Assigns every dollar of assets and of `monthlyContribution` to one goal, nearest first. */
export function fundGoals(
  investor: Investor,
  monthlyContribution: DecimalValue = investor.situation.monthly_contribution ?? 0,
): FundedGoal[] {
  const { profile, portfolio, situation } = investor;
  const assets = new Decimal(portfolio.total_value).plus(situation.external_investment_value ?? 0);
  const goals = assignAssets(investor, assets).map(({ assignedAmount, ...goal }) => ({
    ...goal,
    assets: assignedAmount,
  }));
  return assignToGoals(goals, new Decimal(monthlyContribution), (goal) =>
    findRequiredContribution(goal, simulateGoal(goal, profile.risk_band)),
  ).map(({ assignedAmount, ...goal }) => ({ ...goal, monthlyContribution: assignedAmount }));
}

export function projectGoal(goal: FundedGoal, investor: Investor): GoalProjection {
  return summarizeGoal(goal, simulateGoal(goal, investor.profile.risk_band), investor.currentYear);
}

/** Adds a scenario for each slider stop, so that moving the slider is a lookup on the phone. */
export function planGoal(goal: FundedGoal, investor: Investor): GoalPlan {
  const simulation = simulateGoal(goal, investor.profile.risk_band);
  const projection = summarizeGoal(goal, simulation, investor.currentYear);
  const stops = listSliderStops(goal.monthlyContribution, projection.required_contribution);
  return {
    ...projection,
    scenarios: stops.map((monthlyContribution) =>
      buildScenario({ ...goal, monthlyContribution }, simulation),
    ),
  };
}

/**
 * The fewest years in which `goal` reaches `getTargetAmount(horizonYears)` with `probabilityPct`;
 * null when that takes more than `MAX_HORIZON_YEARS`. Each horizon has its own glide path and so
 * its own simulation, hence the binary search.
 */
export function findEarliestHorizon(
  goal: FundedGoal,
  riskBand: RiskBand,
  probabilityPct: number,
  getTargetAmount: (horizonYears: number) => Decimal,
): number | null {
  let lowYears = 1;
  let highYears = MAX_HORIZON_YEARS + 1;
  while (lowYears < highYears) {
    const horizonYears = Math.floor((lowYears + highYears) / 2);
    const successProbabilityPct = calculateSuccessProbabilityPct(
      simulateGoal({ ...goal, horizonYears }, riskBand).finalFactors,
      getFunding(goal),
      getTargetAmount(horizonYears).toNumber(),
    );
    if (successProbabilityPct >= probabilityPct) highYears = horizonYears;
    else lowYears = horizonYears + 1;
  }
  return lowYears > MAX_HORIZON_YEARS ? null : lowYears;
}

/** Follows the goal's glide path: each year holds the allocation for the years then remaining. */
function simulateGoal({ goal, horizonYears }: DatedGoal, riskBand: RiskBand): Simulation {
  return simulateGrowth(
    Array.from({ length: horizonYears }, (_, yearIndex) =>
      getGoalAllocation(goal, horizonYears - yearIndex, riskBand),
    ),
  );
}

function summarizeGoal(
  goal: FundedGoal,
  simulation: Simulation,
  currentYear: number,
): GoalProjection {
  return {
    goal: goal.goal,
    target_amount: goal.targetAmount?.toFixed() ?? null,
    target_year: currentYear + goal.horizonYears,
    assigned_assets: goal.assets.toDecimalPlaces(2).toFixed(),
    required_contribution: findRequiredContribution(goal, simulation)?.toFixed() ?? null,
    years: listChartYearIndexes(goal.horizonYears).map((yearIndex) => currentYear + yearIndex),
    scenario: buildScenario(goal, simulation),
  };
}

function buildScenario(goal: FundedGoal, { factorsByYear, finalFactors }: Simulation): Scenario {
  const funding = getFunding(goal);
  const chartYearIndexes = listChartYearIndexes(goal.horizonYears);
  const outcomesByYear = factorsByYear
    .filter((_, yearIndex) => chartYearIndexes.includes(yearIndex))
    .map((factors) => calculateSortedOutcomes(factors, funding));
  const getSeries = (percentile: number): number[] =>
    outcomesByYear.map((outcomes) => Math.round(getPercentile(outcomes, percentile)));
  return {
    monthly_contribution: goal.monthlyContribution.toFixed(),
    success_probability_pct:
      goal.targetAmount &&
      calculateSuccessProbabilityPct(finalFactors, funding, goal.targetAmount.toNumber()),
    percentile10: getSeries(10),
    percentile25: getSeries(25),
    median: getSeries(50),
    percentile75: getSeries(75),
    percentile90: getSeries(90),
  };
}

function getFunding({ assets, monthlyContribution }: FundedGoal): Funding {
  return { assets: assets.toNumber(), monthlyContribution: monthlyContribution.toNumber() };
}

function findRequiredContribution(
  { assets, targetAmount }: Pick<FundedGoal, 'assets' | 'targetAmount'>,
  { finalFactors }: Simulation,
): Decimal | null {
  if (!targetAmount) return null;
  return new Decimal(
    calculateRequiredContribution(
      finalFactors,
      assets.toNumber(),
      targetAmount.toNumber(),
      TARGET_PROBABILITY_PCT,
    ),
  );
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
