import { type CalculatorInputs, MAX_CALCULATOR_YEARS } from '../api/calculators';
import { MONTHS_PER_YEAR } from '../math/timeUnits';

export const MAX_MONTH_COUNT = MAX_CALCULATOR_YEARS * MONTHS_PER_YEAR;

/** Amounts closer than half a cent are equal, which absorbs floating-point error. */
export const AMOUNT_TOLERANCE = 0.005;
const RATE_TOLERANCE_PCT = 1e-9;

export type GrowthInputs = Pick<
  CalculatorInputs,
  'amount' | 'monthly_amount' | 'return_pct' | 'years' | 'compounds_per_year'
>;
type TargetInputs = GrowthInputs & Pick<CalculatorInputs, 'target_amount'>;

type Growth = { endingValue: number; contributedAmount: number; growthAmount: number };

export function convertYearsToMonths(years: number): number {
  return Math.round(years * MONTHS_PER_YEAR);
}

/** Each contribution is made at the end of its month. */
export function calculateGrowth(inputs: GrowthInputs): Growth {
  const { amount, monthly_amount, years } = inputs;
  const { lumpSumFactor, annuityFactor } = calculateGrowthFactors(inputs);
  const endingValue = amount * lumpSumFactor + monthly_amount * annuityFactor;
  const contributedAmount = amount + monthly_amount * convertYearsToMonths(years);
  return { endingValue, contributedAmount, growthAmount: endingValue - contributedAmount };
}

/** The ending values of $1 invested now, and of $1 invested at the end of each month. */
export function calculateGrowthFactors({
  return_pct,
  years,
  compounds_per_year,
}: Omit<GrowthInputs, 'amount' | 'monthly_amount'>): {
  lumpSumFactor: number;
  annuityFactor: number;
} {
  const monthCount = convertYearsToMonths(years);
  // log1p and expm1 keep their precision at rates near 0.
  const monthlyLogReturn =
    (Math.log1p(return_pct / 100 / compounds_per_year) * compounds_per_year) / MONTHS_PER_YEAR;
  const totalLogReturn = monthlyLogReturn * monthCount;
  return {
    lumpSumFactor: Math.exp(totalLogReturn),
    annuityFactor:
      monthlyLogReturn === 0
        ? monthCount
        : Math.expm1(totalLogReturn) / Math.expm1(monthlyLogReturn),
  };
}

/** Returns 0 when `amount` reaches the target by itself. */
export function calculateRequiredContribution(
  inputs: Omit<TargetInputs, 'monthly_amount'>,
): number {
  const { lumpSumFactor, annuityFactor } = calculateGrowthFactors(inputs);
  return Math.max((inputs.target_amount - inputs.amount * lumpSumFactor) / annuityFactor, 0);
}

/** Returns null when the target is not reached within `MAX_MONTH_COUNT`. */
export function calculateMonthsToTarget(inputs: Omit<TargetInputs, 'years'>): number | null {
  for (let monthCount = 0; monthCount <= MAX_MONTH_COUNT; monthCount++) {
    const { endingValue } = calculateGrowth({ ...inputs, years: monthCount / MONTHS_PER_YEAR });
    if (endingValue >= inputs.target_amount - AMOUNT_TOLERANCE) return monthCount;
  }
  return null;
}

/** Solved by bisection between 0% and 100% a year. Returns null when 100% is not enough. */
export function calculateRequiredReturnPct(
  inputs: Omit<TargetInputs, 'return_pct'>,
): number | null {
  const reachesTarget = (return_pct: number): boolean =>
    calculateGrowth({ ...inputs, return_pct }).endingValue >= inputs.target_amount;
  let [lowerPct, upperPct] = [0, 100];
  if (!reachesTarget(upperPct)) return null;
  while (upperPct - lowerPct > RATE_TOLERANCE_PCT) {
    const middlePct = (lowerPct + upperPct) / 2;
    if (reachesTarget(middlePct)) upperPct = middlePct;
    else lowerPct = middlePct;
  }
  return lowerPct;
}
