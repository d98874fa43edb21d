import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import type { GrowthInputs } from '@keelson/core/calculators/growth';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import { getTaxLimits } from '@keelson/core/tax/taxLimits';

import type { CalculationRequest } from '../calculation';
import { formatInCadence } from '../reading/cadences';
import { type Inputs, sumHouseholdPay } from '../reading/inputs';

const ASSUMED_RETIREMENT_AGE = 65;

/** Without a stated frequency, contributions compound monthly and a lump sum yearly. */
export function findCompoundsPerYear(
  { inputs, texts }: CalculationRequest,
  hasContributions: boolean,
): number {
  // An APY already includes compounding within the year.
  const isApy = texts.some((text) => /\bapy\b/.test(text));
  return inputs.compoundsPerYear ?? (hasContributions && !isApy ? MONTHS_PER_YEAR : 1);
}

/** The typed contribution, a typed share of pay, or the limit of an account that is "maxed". */
export function findMonthlyContribution(request: CalculationRequest): number {
  const { monthlyAmount, contributionPct } = request.inputs;
  const monthlyPay = sumHouseholdPay(request.inputs);
  if (monthlyPay && contributionPct && request.latestInputs.monthlyAmount === undefined)
    return calculatePercentageOf(contributionPct, monthlyPay);
  return monthlyAmount ?? assumeMaximumContribution(request);
}

function assumeMaximumContribution({
  texts,
  currentYear,
  assumeValue,
}: CalculationRequest): number {
  const text = texts.join(' ');
  const account = text.match(/401|403|\bira\b|\broth\b/g)?.at(-1);
  if (!account || !/\bmax(?:ed|ing)?\b/.test(text)) return 0;
  const limits = getTaxLimits(currentYear);
  const [name, limit] = account.startsWith('4')
    ? ['401(k)', limits.workplaceDeferralLimit]
    : ['IRA', limits.iraLimit];
  return assumeValue(
    limit / MONTHS_PER_YEAR,
    `the US ${name} limit of about ${formatAmount(limit)} every year`,
  );
}

/** The typed time span, or the years from a typed age to retirement. */
export function findSavingYears({
  inputs,
  texts,
  assumeValue,
}: CalculationRequest): number | undefined {
  const { years, currentAge = ASSUMED_RETIREMENT_AGE } = inputs;
  const isUntilRetirement =
    currentAge < ASSUMED_RETIREMENT_AGE && texts.some((text) => text.includes('retire'));
  return years === undefined && isUntilRetirement
    ? assumeValue(ASSUMED_RETIREMENT_AGE - currentAge, `retirement at ${ASSUMED_RETIREMENT_AGE}`)
    : years;
}

export function assumeReturnPct({ isAboutCash, assumeValue }: CalculationRequest): number {
  if (isAboutCash) {
    const cashPct = RETURN_ASSUMPTIONS.classes.cash.compoundReturnPct;
    return assumeValue(cashPct, `an interest rate of ${formatExactPct(cashPct)}`);
  }
  const { return_pct } = COMMON_DEFAULT_INPUTS;
  return assumeValue(return_pct, `a ${formatExactPct(return_pct)} yearly return`);
}

/** `$10,000 plus $50 a week`, in the cadence that was typed */
export function describeContributions(
  { amount, monthly_amount }: Pick<GrowthInputs, 'amount' | 'monthly_amount'>,
  { cadences }: CalculationRequest,
): string {
  const contribution = formatInCadence(monthly_amount, cadences.monthlyAmount);
  if (monthly_amount === 0) return formatAmount(amount);
  return amount === 0 ? contribution : `${formatAmount(amount)} plus ${contribution}`;
}

/** `7%`, or `7% less a 1% fee` for a `netReturnPct` of 6 */
export function describeRate(netReturnPct: number, { inputs }: CalculationRequest): string {
  return inputs.feePct
    ? `${formatExactPct(netReturnPct + inputs.feePct)} less a ${formatExactPct(inputs.feePct)} fee`
    : formatExactPct(netReturnPct);
}

export function listSavingFacts(solved: GrowthInputs, { inputs }: CalculationRequest): Inputs {
  return {
    ...inputs,
    amount: solved.amount,
    monthlyAmount: solved.monthly_amount,
    returnPct: solved.return_pct + (inputs.feePct ?? 0),
    years: solved.years,
  };
}

export function createRateVariation(ratePct: number, changePct: number): string {
  return `What about ${formatExactPct(ratePct + changePct > 0 ? ratePct + changePct : ratePct - changePct)}?`;
}
