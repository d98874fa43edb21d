import { type Allocation, ALLOCATION_CLASSES } from './allocation';
import { DEFAULT_RETURN_MODEL, PATH_COUNT, type ReturnModel } from './returnModel';

/** A balance is linear in both factors, so one simulation serves every amount and contribution. */
type GrowthFactors = {
  /** What $1 invested today has grown to on each path. */
  growth: Float64Array;
  /** The sum today that grows, on each path, to as much as $1 added at every month's end. */
  presentValue: Float64Array;
};

/** The factors today, then at the end of each year. */
export type Simulation = GrowthFactors[];

export type Funding = {
  assets: number;
  monthlyContribution: number;
  /** The months before contributions start. */
  delayMonths: number;
};

const INITIAL_FACTORS: GrowthFactors = {
  growth: new Float64Array(PATH_COUNT).fill(1),
  presentValue: new Float64Array(PATH_COUNT),
};

/** The portfolio is rebalanced to each of `allocationsByYear` at the start of that year. */
export function simulateGrowth(
  allocationsByYear: readonly Allocation[],
  model: ReturnModel = DEFAULT_RETURN_MODEL,
): Simulation {
  let factors = INITIAL_FACTORS;
  const simulation = [factors];
  for (const [yearIndex, allocation] of allocationsByYear.entries()) {
    factors = advanceOneYear(factors, calculatePortfolioReturns(allocation, yearIndex, model));
    simulation.push(factors);
  }
  return simulation;
}

/** The balance on each path after `yearCount` years. */
export function calculateOutcomes(
  simulation: Simulation,
  { assets, monthlyContribution, delayMonths }: Funding,
  yearCount = simulation.length - 1,
): Float64Array {
  const delayYears = Math.min(delayMonths / 12, yearCount);
  const [final = INITIAL_FACTORS, before = INITIAL_FACTORS, after = INITIAL_FACTORS] = [
    simulation[yearCount],
    simulation[Math.floor(delayYears)],
    simulation[Math.ceil(delayYears)],
  ];
  const yearFraction = delayYears % 1;
  const outcomes = new Float64Array(PATH_COUNT);
  for (let pathIndex = 0; pathIndex < PATH_COUNT; pathIndex += 1) {
    const skippedValue =
      (1 - yearFraction) * (before.presentValue[pathIndex] ?? 0) +
      yearFraction * (after.presentValue[pathIndex] ?? 0);
    const contributedValue =
      monthlyContribution * ((final.presentValue[pathIndex] ?? 0) - skippedValue);
    outcomes[pathIndex] = (final.growth[pathIndex] ?? 0) * (assets + contributedValue);
  }
  return outcomes;
}

/** The nearest-rank percentile of one value per path. */
export function getPercentile(sortedValues: Float64Array, percentile: number): number {
  return sortedValues[Math.ceil((PATH_COUNT * percentile) / 100) - 1] ?? 0;
}

export function calculateSuccessProbabilityPct(
  simulation: Simulation,
  funding: Funding,
  targetAmount: number,
): number {
  let successCount = 0;
  for (const outcome of calculateOutcomes(simulation, funding)) {
    if (outcome >= targetAmount) successCount += 1;
  }
  return (100 * successCount) / PATH_COUNT;
}

/** The share of paths that run out, withdrawing a constant real amount at the start of each year. */
export function calculateDepletionProbabilityPct(
  allocation: Allocation,
  withdrawalRatePct: number,
  yearCount: number,
): number {
  let balances = new Float64Array(PATH_COUNT).fill(100);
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
  const growth = new Float64Array(PATH_COUNT);
  const presentValue = new Float64Array(PATH_COUNT);
  for (let pathIndex = 0; pathIndex < PATH_COUNT; pathIndex += 1) {
    const grossReturn = returns[pathIndex] ?? 0;
    const pathGrowth = (factors.growth[pathIndex] ?? 0) * grossReturn;
    growth[pathIndex] = pathGrowth;
    presentValue[pathIndex] =
      (factors.presentValue[pathIndex] ?? 0) + calculateAnnuityFactor(grossReturn) / pathGrowth;
  }
  return { growth, presentValue };
}

/** The year-end value of twelve month-end payments of $1, with `grossReturn` spread evenly. */
function calculateAnnuityFactor(grossReturn: number): number {
  return grossReturn === 1 ? 12 : (grossReturn - 1) / Math.expm1(Math.log(grossReturn) / 12);
}
