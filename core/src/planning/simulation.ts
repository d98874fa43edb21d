import { type Allocation, ALLOCATION_CLASSES } from './allocation';
import { DEFAULT_RETURN_MODEL, PATH_COUNT, type ReturnModel } from './returnModel';

/**
 * What $1 invested today, and $1 added at the end of every month, have grown to on each path.
 * An outcome is linear in both, so one simulation serves every balance and contribution.
 */
export type GrowthFactors = { assets: Float64Array; contribution: Float64Array };

export type Funding = { assets: number; monthlyContribution: number };

const INITIAL_FACTORS: GrowthFactors = {
  assets: new Float64Array(PATH_COUNT).fill(1),
  contribution: new Float64Array(PATH_COUNT),
};

export type Simulation = {
  /** Today, then the end of each year. */
  factorsByYear: GrowthFactors[];
  finalFactors: GrowthFactors;
};

/** The portfolio is rebalanced to each of `allocationsByYear` at the start of that year. */
export function simulateGrowth(
  allocationsByYear: readonly Allocation[],
  model: ReturnModel = DEFAULT_RETURN_MODEL,
): Simulation {
  let factors = INITIAL_FACTORS;
  const factorsByYear = [factors];
  for (const [yearIndex, allocation] of allocationsByYear.entries()) {
    factors = advanceOneYear(factors, calculatePortfolioReturns(allocation, yearIndex, model));
    factorsByYear.push(factors);
  }
  return { factorsByYear, finalFactors: factors };
}

/** The balance on each path, ascending. */
export function calculateSortedOutcomes(factors: GrowthFactors, funding: Funding): Float64Array {
  return mapPaths(
    (pathIndex) =>
      funding.assets * (factors.assets[pathIndex] ?? 0) +
      funding.monthlyContribution * (factors.contribution[pathIndex] ?? 0),
  ).sort();
}

/** The nearest-rank percentile of one value per path. */
export function getPercentile(sortedValues: Float64Array, percentile: number): number {
  return sortedValues[Math.ceil((PATH_COUNT * percentile) / 100) - 1] ?? 0;
}

export function calculateSuccessProbabilityPct(
  factors: GrowthFactors,
  funding: Funding,
  targetAmount: number,
): number {
  const outcomes = calculateSortedOutcomes(factors, funding);
  return (100 * outcomes.filter((outcome) => outcome >= targetAmount).length) / PATH_COUNT;
}

/** The fewest whole dollars a month that reach `targetAmount` on `probabilityPct` of the paths. */
export function calculateRequiredContribution(
  factors: GrowthFactors,
  assets: number,
  targetAmount: number,
  probabilityPct: number,
): number {
  const contributions = mapPaths(
    (pathIndex) =>
      (targetAmount - assets * (factors.assets[pathIndex] ?? 0)) /
      (factors.contribution[pathIndex] ?? 0),
  ).sort();
  return Math.max(Math.ceil(getPercentile(contributions, probabilityPct)), 0);
}

/** The share of paths that run out, withdrawing a constant real amount at the start of each year. */
export function calculateDepletionProbabilityPct(
  allocation: Allocation,
  withdrawalRatePct: number,
  yearCount: number,
): number {
  let balances = mapPaths(() => 100);
  for (let yearIndex = 0; yearIndex < yearCount; yearIndex += 1) {
    const returns = calculatePortfolioReturns(allocation, yearIndex, DEFAULT_RETURN_MODEL);
    balances = balances.map(
      (balance, pathIndex) => (balance - withdrawalRatePct) * (returns[pathIndex] ?? 0),
    );
  }
  return (100 * balances.filter((balance) => balance < 0).length) / PATH_COUNT;
}

function calculatePortfolioReturns(
  allocation: Allocation,
  yearIndex: number,
  model: ReturnModel,
): Float64Array {
  const returns = new Float64Array(PATH_COUNT);
  for (const assetClass of ALLOCATION_CLASSES) {
    const classReturns = model.getYearReturns(yearIndex)[assetClass];
    const weight = allocation[assetClass] / 100;
    for (let pathIndex = 0; pathIndex < PATH_COUNT; pathIndex += 1) {
      returns[pathIndex] = (returns[pathIndex] ?? 0) + weight * (classReturns[pathIndex] ?? 0);
    }
  }
  return returns;
}

function advanceOneYear(factors: GrowthFactors, returns: Float64Array): GrowthFactors {
  const assets = new Float64Array(PATH_COUNT);
  const contribution = new Float64Array(PATH_COUNT);
  for (let pathIndex = 0; pathIndex < PATH_COUNT; pathIndex += 1) {
    const grossReturn = returns[pathIndex] ?? 0;
    assets[pathIndex] = (factors.assets[pathIndex] ?? 0) * grossReturn;
    contribution[pathIndex] =
      (factors.contribution[pathIndex] ?? 0) * grossReturn + calculateAnnuityFactor(grossReturn);
  }
  return { assets, contribution };
}

/** The year-end value of twelve month-end payments of $1, with `grossReturn` spread evenly. */
function calculateAnnuityFactor(grossReturn: number): number {
  return grossReturn === 1 ? 12 : (grossReturn - 1) / Math.expm1(Math.log(grossReturn) / 12);
}

function mapPaths(getValue: (pathIndex: number) => number): Float64Array {
  const values = new Float64Array(PATH_COUNT);
  for (let pathIndex = 0; pathIndex < PATH_COUNT; pathIndex += 1) {
    values[pathIndex] = getValue(pathIndex);
  }
  return values;
}
