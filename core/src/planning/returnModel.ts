import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

import { ALLOCATION_CLASSES, type AllocationClass, mapClasses } from './allocation';
import { RETURN_ASSUMPTIONS, type ReturnAssumptions } from './returnAssumptions';

export const PATH_COUNT = 1000;
const SEED = 1;

/** One year's real gross return on each path: 1.04 is 4% after inflation. */
type YearReturns = Record<AllocationClass, Float64Array>;

export type ReturnModel = { getYearReturns: (yearIndex: number) => YearReturns };

/** Returns depend on no user input, so each year is drawn once and shared by every projection. */
export function createReturnModel(assumptions: ReturnAssumptions): ReturnModel {
  const returnsByYear: YearReturns[] = [];
  return {
    getYearReturns: (yearIndex) =>
      (returnsByYear[yearIndex] ??= drawYearReturns(assumptions, SEED + yearIndex)),
  };
}

export const DEFAULT_RETURN_MODEL = createReturnModel(RETURN_ASSUMPTIONS);

function drawYearReturns(assumptions: ReturnAssumptions, seed: number): YearReturns {
  const drawNormal = createNormalSampler(seed);
  const returns = mapClasses(() => new Float64Array(PATH_COUNT));
  // Paths come in antithetic pairs, which reduces the sampling error of the median.
  for (let pathIndex = 0; pathIndex < PATH_COUNT; pathIndex += 2) {
    const shocks = drawCorrelatedShocks(assumptions, drawNormal);
    for (const assetClass of ALLOCATION_CLASSES) {
      const { compoundReturnPct, volatilityPct } = assumptions.classes[assetClass];
      // A compound return is already the median, so half the variance is not subtracted again.
      const medianReturn = (100 + compoundReturnPct) / (100 + assumptions.inflationPct);
      const deviation = Math.exp((volatilityPct / 100) * shocks[assetClass]);
      returns[assetClass][pathIndex] = medianReturn * deviation;
      returns[assetClass][pathIndex + 1] = medianReturn / deviation;
    }
  }
  return returns;
}

/** Applies the Cholesky factor of the correlation matrix to independent standard normals. */
function drawCorrelatedShocks(
  { stockCorrelation, stockBondCorrelation }: ReturnAssumptions,
  drawNormal: () => number,
): Record<AllocationClass, number> {
  const usFactor = drawNormal();
  const internationalFactor = drawNormal();
  const internationalLoading = Math.sqrt(1 - stockCorrelation ** 2);
  const bondLoading = (stockBondCorrelation * (1 - stockCorrelation)) / internationalLoading;
  const bondResidual = Math.sqrt(1 - stockBondCorrelation ** 2 - bondLoading ** 2);
  return {
    us_stocks: usFactor,
    international_stocks: stockCorrelation * usFactor + internationalLoading * internationalFactor,
    bonds:
      stockBondCorrelation * usFactor +
      bondLoading * internationalFactor +
      bondResidual * drawNormal(),
    cash: drawNormal(),
  };
}

/** The Box-Muller transform over a seeded generator. */
function createNormalSampler(seed: number): () => number {
  const generator = mersenne(seed);
  return () =>
    Math.sqrt(-2 * Math.log(1 - uniformFloat32(generator))) *
    Math.cos(2 * Math.PI * uniformFloat32(generator));
}
