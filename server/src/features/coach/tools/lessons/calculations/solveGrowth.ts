import { MAX_CALCULATOR_YEARS } from '@keelson/core/api/calculators';
import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import {
  describeCompounding,
  formatAmount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import { calculateGrowth, convertYearsToMonths } from '@keelson/core/calculators/growth';
import { calculateInflation } from '@keelson/core/calculators/inflation';
import {
  calculateAnnualizedReturnPct,
  calculateYearsToMultiply,
} from '@keelson/core/calculators/returns';
import { formatDecimal, formatExactPct } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { getTaxLimits } from '@keelson/core/tax/taxLimits';
import { clamp } from 'es-toolkit';

import { createCalculatorCard } from '../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  EXAMPLE_AMOUNT,
  findTypedYears,
  validateInputs,
} from './calculation';
import {
  assumeReturnPct,
  CONTRIBUTION_SLOT,
  createRateVariation,
  describeTypedContributions,
  findCompoundsPerYear,
  INFLATION_SLOT,
  RETURN_SLOT,
  STARTING_AMOUNT_SLOT,
  TARGET_SLOT,
} from './growthInputs';
import { solveSavingsTarget } from './solveSavingsTarget';
import { assignFigures, SALARY_SLOT } from './typedFigures';

const GROWTH_SLOTS = [
  SALARY_SLOT,
  { ...TARGET_SLOT, isCueRequired: true },
  STARTING_AMOUNT_SLOT,
  CONTRIBUTION_SLOT,
  INFLATION_SLOT,
  RETURN_SLOT,
];

const SAVINGS_PATTERN =
  /\b(?<!compound )interest (?:on|will|would|do|does|from|earned)\b|\b(?:hysa|apy|cds?|savings account|treasur\w+|t[ -]?bills?)\b/;
const DEFAULT_INVESTING_YEARS = 20;
const MULTIPLE_VERBS: Record<number, string> = { 2: 'double', 3: 'triple', 4: 'quadruple' };

export function solveGrowth(request: CalculationRequest): Calculation {
  const { text, assumeValue } = request;
  const typed = assignFigures(request.questions, GROWTH_SLOTS);
  if (typed.targetAmount !== undefined) return solveSavingsTarget(request);

  const monthlyAmount = typed.monthlyAmount ?? assumeMaximumContribution(request);
  const isSavingsAccount = SAVINGS_PATTERN.test(text);
  const defaultYears = isSavingsAccount ? 1 : DEFAULT_INVESTING_YEARS;
  const inputs = validateInputs('compound_growth', {
    amount: typed.amount ?? (monthlyAmount ? 0 : assumeInvestedAmount(request)),
    monthly_amount: monthlyAmount,
    return_pct: typed.returnPct ?? assumeReturnPct(request),
    years: findTypedYears(request) ?? assumeValue(defaultYears, formatYears(defaultYears)),
    compounds_per_year: findCompoundsPerYear(request, monthlyAmount > 0),
    inflation_pct: typed.inflationPct ?? COMMON_DEFAULT_INPUTS.inflation_pct,
  });
  const { endingValue, contributedAmount, growthAmount } = calculateGrowth(inputs);
  const subject = `${describeTypedContributions(inputs, request)} at ${formatExactPct(inputs.return_pct)}`;
  const period = formatYears(inputs.years);
  const compounding = describeCompounding(inputs.compounds_per_year);
  const { purchasingPower } = calculateInflation({ ...inputs, amount: endingValue });
  const inflationNote = /inflation|today'?s/.test(text)
    ? ` After ${formatExactPct(inputs.inflation_pct)} inflation, that is ${formatAmount(purchasingPower)} in today's dollars.`
    : '';
  const common = {
    card: createCalculatorCard('compound_growth', inputs),
    lessonSlug: 'compound-interest',
    variations: [
      createRateVariation(inputs.return_pct, -2),
      `What about ${Math.min(Math.floor(inputs.years / 10) * 10 + 10, 50)} years?`,
    ],
  };
  if (isSavingsAccount) {
    const asksForMonthlyInterest =
      inputs.monthly_amount === 0 &&
      /\b(?:a|per|each|every) month\b|monthly interest/.test(request.latestText);
    const monthlyInterest = asksForMonthlyInterest
      ? `about ${formatAmount(growthAmount / convertYearsToMonths(inputs.years))} a month, or `
      : '';
    return {
      ...common,
      answer: `${subject} earns ${monthlyInterest}${formatAmount(growthAmount)} in ${period}.`,
      reason: `You would end with ${formatAmount(endingValue)}, ${compounding} and before tax.${inflationNote} Savings rates can change at any time unless you lock one in.`,
    };
  }
  return {
    ...common,
    answer: `${subject} becomes ${formatAmount(endingValue)} in ${period}.${inflationNote}`,
    reason: joinSentences(
      `You put in ${formatAmount(contributedAmount)} and ${growthAmount < 0 ? 'losses take' : 'growth adds'} ${formatAmount(Math.abs(growthAmount))}, ${compounding}.`,
      'Real returns vary from year to year, and this is before tax.',
    ),
  };
}

/** The monthly share of the yearly limit for "max out my IRA"; 0 for any other question. */
function assumeMaximumContribution({ text, currentYear, assumeValue }: CalculationRequest): number {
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

export function solveDoublingTime(request: CalculationRequest): Calculation {
  const typed = assignFigures(request.questions, GROWTH_SLOTS);
  const multiple = findMultiple(request.text);
  const verb = MULTIPLE_VERBS[multiple] ?? `grow ${multiple} times over`;
  const typedYears = typed.returnPct === undefined ? findTypedYears(request) : undefined;
  const returnPct = typedYears
    ? calculateAnnualizedReturnPct(1, multiple, typedYears)
    : (typed.returnPct ?? assumeReturnPct(request));
  const years = calculateYearsToMultiply(multiple, returnPct);
  const inputs = validateInputs('compound_growth', {
    amount: typed.amount ?? EXAMPLE_AMOUNT,
    monthly_amount: 0,
    return_pct: returnPct,
    years: clamp(Math.round(years ?? DEFAULT_INVESTING_YEARS), 1, MAX_CALCULATOR_YEARS),
    compounds_per_year: 1,
  });
  const rate = formatExactPct(returnPct, typedYears ? 1 : 3);
  const common = {
    card: createCalculatorCard('compound_growth', inputs),
    lessonSlug: 'compound-interest',
    variations: [createRateVariation(Math.max(Math.round(returnPct), 0), 3)],
  };
  if (years === null) {
    return {
      ...common,
      answer: `At ${rate}, your money would never ${verb}.`,
      reason: 'It takes a return above 0% for growth to build on itself.',
    };
  }
  const shortcut = ` As a shortcut, 72 divided by the yearly rate gives the years to double.`;
  return {
    ...common,
    answer: typedYears
      ? `You need about ${rate} a year for your money to ${verb} in ${formatYears(typedYears)}.`
      : `At ${rate} a year, money takes about ${formatDecimal(years, 1)} years to ${verb}.`,
    reason: `That turns ${formatAmount(inputs.amount)} into ${formatAmount(inputs.amount * multiple)} with nothing added.${shortcut}`,
  };
}

/** The last multiple that `text` names, as a word or as in "10x"; 2 when it names none. */
function findMultiple(text: string): number {
  const [word = 'doubl', digits] =
    [...text.matchAll(/doubl|tripl|quadrupl|\b([2-9]|[1-9]\d+)x\b/g)].at(-1) ?? [];
  return Number(
    digits ?? Object.entries(MULTIPLE_VERBS).find(([, verb]) => verb.startsWith(word))?.[0],
  );
}
