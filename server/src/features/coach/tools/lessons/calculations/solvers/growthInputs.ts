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
import { type Inputs, type InputSlot, SALARY_SLOT } from '../reading/inputs';
import { TIME_SLOTS } from '../reading/timeInputs';

export const TARGET_SLOT: InputSlot = {
  name: 'targetAmount',
  unit: 'usd',
  range: [300, Infinity],
  cue: /\b(?:reach\w*|hit|need|want|like|afford|costs?|enough for|until|till?|becomes?|\d\w* be|is it|gets? me|(?<!\b(?:add\w* \S+(?: per| each| every)?|bump|raise|round|up|cut|drop|increase|change)(?: \w+)? )(?:in)?to|(?:to|until i|till i) (?:have|get|save|save up)|(?:goal|target)(?: is| of)?|(?:retire|end up) with) #|# (?:goal|target|by)\b/,
};

export const STARTING_AMOUNT_SLOT: InputSlot = {
  name: 'amount',
  unit: 'usd',
  cue: /\b(?:have|got|with|from|start\w*(?: at)?|begin with|invest\w*|put(?: in)?|deposit\w*|initial\w*|saved|lump sum) #(?! (?:\w+ )?payment)|# (?:saved|now|today|invested|up ?front|initial\w*|lump|(?:to |head )?start)/,
};

export const CONTRIBUTION_SLOT: InputSlot = {
  name: 'monthlyAmount',
  unit: 'usd',
  isMonthly: true,
  isSummed: true,
  cue: /\b(?:adds?|adding|put(?: in)?|contribut\w+|putting (?:by|away|aside)|saving|long to \S+ at|can (?:do|manage)|monthly(?: (?!for|to|on)\w+){0,2}) #|# (?:match|difference|(?:\w+ )?payment)/,
};

export const INFLATION_SLOT: InputSlot = {
  name: 'inflationPct',
  unit: 'pct',
  cue: /# (?:[a-z]+ )?inflation|inflation(?: rate)?(?: [a-z]+)? #/,
  isCueRequired: true,
};

export const FEE_SLOT: InputSlot = {
  name: 'feePct',
  unit: 'pct',
  range: [0, 3.5],
  cue: /# (?:[a-z]+ )?(?:fee|expense ratio|er\b)|\b(?:fees?|expense ratio|charges?|takes)(?: [a-z]+)? #/,
  isCueRequired: true,
};

export const RETURN_SLOT: InputSlot = {
  name: 'returnPct',
  unit: 'pct',
  isAdjustable: true,
  cue: /# (?:returns?|growth|interest|apy)\b|\b(?:returns?|growth|earn\w*)(?: [a-z]+)? #/,
};

/** The slots that growth, savings targets and doubling times share. */
export const SAVING_SLOTS: readonly InputSlot[] = [
  SALARY_SLOT,
  STARTING_AMOUNT_SLOT,
  CONTRIBUTION_SLOT,
  RETURN_SLOT,
  FEE_SLOT,
  INFLATION_SLOT,
  {
    name: 'contributionPct',
    unit: 'pct',
    // Only a stated percentage: "put 50 in" is an amount.
    range: [0, 0],
    cue: /\b(?:sav(?:e|ing)|invest(?:ing)?|contribut\w+|put(?:ting)?(?: in| away)?|match\w*) #|# (?:of|match)\b/,
    isSummed: true,
    isCueRequired: true,
  },
  ...TIME_SLOTS,
];

const COMPOUNDS_BY_PREFIX = {
  dai: 365,
  week: 52,
  month: 12,
  quarter: 4,
  semi: 2,
  annual: 1,
  year: 1,
};
const ASSUMED_RETIREMENT_AGE = 65;

export function readSavingWording(text: string): Inputs {
  const [, wordAfter, wordBefore] =
    /\bcompound\w* (\S+ly)|(\S+ly|\S*annual) compounding/.exec(text) ?? [];
  const [, compoundsPerYear] =
    Object.entries(COMPOUNDS_BY_PREFIX).find(([prefix]) =>
      (wordAfter ?? wordBefore)?.startsWith(prefix),
    ) ?? [];
  return {
    ...(compoundsPerYear && { compoundsPerYear }),
    ...(/\b(?:no|zero|without(?: any)?) (?:interest|growth|returns?)\b/.test(text) && {
      returnPct: 0,
    }),
    ...(/\b(?:no|without(?: the)?) fees?\b/.test(text) && { feePct: 0 }),
    ...(/\b(?:no(?: more)?|without|stop) (?:add|contribut|deposit)\w*(?!.* after)/.test(text) && {
      monthlyAmount: 0,
    }),
    ...(/\bfrom (?:zero|scratch|nothing)|\b0 (?:to )?start/.test(text) && { amount: 0 }),
    ...(/\bnewborn|\b(?:at|from) birth/.test(text) && { currentAge: 0 }),
    ...(/\bmillionaire\b/.test(text) && { targetAmount: 1_000_000 }),
  };
}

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
  const { monthlyAmount, monthlySalary, contributionPct } = request.inputs;
  if (monthlySalary && contributionPct && request.latestInputs.monthlyAmount === undefined)
    return calculatePercentageOf(contributionPct, monthlySalary);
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
