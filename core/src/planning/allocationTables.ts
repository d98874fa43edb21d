import type { Goal, RiskBand } from '../api/profile';
import { type Allocation, getStockPct } from './allocation';

export const ALLOCATION_SOURCE = {
  title: 'Target mixes, adapted from Schwab and Vanguard models',
  as_of: null,
  url: 'https://workplace.schwab.com/node/20381',
};

/** Money that is spent at one date holds no stocks or bonds when that date is nearer than this. */
const MIN_INVESTING_HORIZON_YEARS = 3;

export const ALL_STOCKS: Allocation = {
  us_stocks: 60,
  international_stocks: 40,
  bonds: 0,
  cash: 0,
};
const ALL_CASH: Allocation = { us_stocks: 0, international_stocks: 0, bonds: 0, cash: 100 };

// Schwab's model portfolios as of 2027-01-08, longest horizon first.
const FIXED_DATE_ROWS: { minYears: number; allocation: Allocation }[] = [
  { minYears: 15, allocation: { us_stocks: 70, international_stocks: 25, bonds: 0, cash: 5 } },
  { minYears: 10, allocation: { us_stocks: 60, international_stocks: 20, bonds: 15, cash: 5 } },
  { minYears: 7, allocation: { us_stocks: 45, international_stocks: 15, bonds: 35, cash: 5 } },
  { minYears: 5, allocation: { us_stocks: 30, international_stocks: 10, bonds: 50, cash: 10 } },
  {
    minYears: MIN_INVESTING_HORIZON_YEARS,
    allocation: { us_stocks: 15, international_stocks: 5, bonds: 50, cash: 30 },
  },
];

const FIXED_DATE_MAX_STOCK_PCT: Record<RiskBand, number> = {
  conservative: 40,
  balanced: 60,
  aggressive: 100,
};

// The aggressive column follows Vanguard's Target Retirement funds; the others are design choices.
const GLIDE_PATH: ({ years: number } & Record<RiskBand, number>)[] = [
  { years: 0, conservative: 30, balanced: 40, aggressive: 50 },
  { years: 5, conservative: 35, balanced: 50, aggressive: 60 },
  { years: 10, conservative: 40, balanced: 60, aggressive: 70 },
  { years: 15, conservative: 45, balanced: 65, aggressive: 80 },
  { years: 25, conservative: 55, balanced: 75, aggressive: 90 },
];

const US_SHARE_OF_STOCKS_PCT = 60;

/** Retirement and income money is spent over decades; every other goal's at one date. */
function isFixedDateGoal(goal: Goal): boolean {
  return goal !== 'retirement' && goal !== 'income';
}

export function getGoalAllocation(
  goal: Goal,
  horizonYears: number,
  riskBand: RiskBand,
): Allocation {
  if (isFixedDateGoal(goal)) return getFixedDateAllocation(horizonYears, riskBand);
  return createAllocation(interpolateGlidePath(horizonYears, riskBand));
}

/** Divides `stockPct` between US and international stocks. Bonds take what `cashPct` leaves. */
export function createAllocation(stockPct: number, cashPct = 0): Allocation {
  return {
    us_stocks: (stockPct * US_SHARE_OF_STOCKS_PCT) / 100,
    international_stocks: (stockPct * (100 - US_SHARE_OF_STOCKS_PCT)) / 100,
    bonds: 100 - stockPct - cashPct,
    cash: cashPct,
  };
}

function getFixedDateAllocation(horizonYears: number, riskBand: RiskBand): Allocation {
  const row = FIXED_DATE_ROWS.find(
    ({ minYears, allocation }) =>
      horizonYears >= minYears && getStockPct(allocation) <= FIXED_DATE_MAX_STOCK_PCT[riskBand],
  );
  return row?.allocation ?? ALL_CASH;
}

function interpolateGlidePath(horizonYears: number, riskBand: RiskBand): number {
  const lower = GLIDE_PATH.reduce((last, row) => (row.years <= horizonYears ? row : last));
  const upper = GLIDE_PATH.find((row) => row.years > horizonYears);
  if (!upper) return lower[riskBand];
  const slope = (upper[riskBand] - lower[riskBand]) / (upper.years - lower.years);
  return lower[riskBand] + slope * (horizonYears - lower.years);
}
