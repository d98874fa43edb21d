import type { AllocationClass } from './allocation';

export type ReturnAssumptions = {
  /** The compound return is nominal. */
  classes: Record<AllocationClass, { compoundReturnPct: number; volatilityPct: number }>;
  inflationPct: number;
  /** Between US and international stocks. */
  stockCorrelation: number;
  /** Between bonds and either stock class. Cash is uncorrelated. */
  stockBondCorrelation: number;
};

export const RETURN_ASSUMPTIONS_SOURCE = {
  title: 'Long-run return assumptions, after J.P. Morgan, Vanguard and Schwab forecasts',
  as_of: '2027-01-08',
  url: null,
};

// Chosen within the range of those firms' 10- to 15-year forecasts, which were read second-hand.
export const RETURN_ASSUMPTIONS: ReturnAssumptions = {
  classes: {
    us_stocks: { compoundReturnPct: 6.5, volatilityPct: 16.5 },
    international_stocks: { compoundReturnPct: 6.5, volatilityPct: 17.5 },
    bonds: { compoundReturnPct: 4.5, volatilityPct: 5.2 },
    cash: { compoundReturnPct: 3.2, volatilityPct: 0.7 },
  },
  inflationPct: 2.5,
  stockCorrelation: 0.85,
  stockBondCorrelation: 0.25,
};
