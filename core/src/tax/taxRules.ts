import type { FilingStatus, TaxLimits } from './taxLimits';

const TOP_BRACKET_RATE_PCT = 37;
const CATCH_UP_AGE = 50;
const HIGHER_CATCH_UP_AGES = [60, 61, 62, 63];

type IncomeTax = { taxableIncome: number; tax: number; marginalRatePct: number };

/** `age` is the age reached during the tax year. */
export function getContributionLimits(
  limits: TaxLimits,
  age: number,
): { workplaceLimit: number; iraLimit: number } {
  const { workplaceDeferralLimit, iraLimit } = limits;
  if (age < CATCH_UP_AGE) return { workplaceLimit: workplaceDeferralLimit, iraLimit };
  const workplaceCatchUp = HIGHER_CATCH_UP_AGES.includes(age)
    ? limits.workplaceCatchUp60To63
    : limits.workplaceCatchUp;
  return {
    workplaceLimit: workplaceDeferralLimit + workplaceCatchUp,
    iraLimit: iraLimit + limits.iraCatchUp,
  };
}

/** Federal tax on ordinary income with the standard deduction and no credits. */
export function estimateIncomeTax(
  limits: TaxLimits,
  filingStatus: FilingStatus,
  grossIncome: number,
): IncomeTax {
  const { standardDeduction, bracketTops } = limits.byFilingStatus[filingStatus];
  const taxableIncome = Math.max(grossIncome - standardDeduction, 0);
  let tax = 0;
  let marginalRatePct = 0;
  let bottom = 0;
  for (const [ratePct, top] of Object.entries({
    ...bracketTops,
    [TOP_BRACKET_RATE_PCT]: Infinity,
  })) {
    if (taxableIncome <= bottom) break;
    marginalRatePct = Number(ratePct);
    tax += ((Math.min(taxableIncome, top) - bottom) * marginalRatePct) / 100;
    bottom = top;
  }
  return { taxableIncome, tax, marginalRatePct };
}
