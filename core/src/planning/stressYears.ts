import { type Decimal, sumDecimals } from '../math/decimal';
import { ALLOCATION_CLASSES, type AllocationClass, type ClassValues } from './allocation';

export const STRESS_YEARS = [2008, 2022] as const;
export type StressYear = (typeof STRESS_YEARS)[number];

export const STRESS_YEAR_SOURCE = {
  title: 'Returns in 2008 and 2022, Aswath Damodaran, NYU Stern',
  as_of: null,
  url: 'https://pages.stern.nyu.edu/~adamodar/New_Home_Page/datafile/histretSP.html',
};

// The S&P 500 stands for both stock classes, 10-year Treasuries for bonds, 3-month bills for cash.
export const STRESS_RETURNS_PCT: Record<StressYear, Record<AllocationClass, number>> = {
  2008: { us_stocks: -36.6, international_stocks: -36.6, bonds: 20.1, cash: 1.4 },
  2022: { us_stocks: -18, international_stocks: -18, bonds: -17.8, cash: 2.1 },
};

/** `loss` and `lossPct` are negative for a gain. */
type StressLoss = { year: StressYear; loss: Decimal; lossPct: number };

export function calculateStressLoss(classValues: ClassValues, year: StressYear): StressLoss {
  const total = sumDecimals(Object.values(classValues));
  const loss = sumDecimals(
    ALLOCATION_CLASSES.map((assetClass) =>
      classValues[assetClass].times(-STRESS_RETURNS_PCT[year][assetClass]).div(100),
    ),
  );
  return { year, loss, lossPct: total.isZero() ? 0 : loss.times(100).div(total).toNumber() };
}

/** The loss in whichever stress year is worse for `classValues`. */
export function calculateWorstStressLoss(classValues: ClassValues): StressLoss {
  return STRESS_YEARS.map((year) => calculateStressLoss(classValues, year)).reduce(
    (worst, candidate) => (candidate.loss.gt(worst.loss) ? candidate : worst),
  );
}
