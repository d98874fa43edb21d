import { type CalculatorInputs, MAX_CALCULATOR_YEARS } from '@keelson/core/api/calculators';
import {
  formatAmount,
  formatMonthCount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateGrowth,
  calculateGrowthFactors,
  calculateMonthsToTarget,
  calculateRequiredContribution,
  calculateRequiredReturnPct,
} from '@keelson/core/calculators/growth';
import { formatExactPct, formatUsd } from '@keelson/core/formatting/numbers';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';

import { createCalculatorCard } from '../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  findTypedYears,
  InvalidInputError,
  validateInputs,
} from './calculation';
import {
  assumeReturnPct,
  CONTRIBUTION_SLOT,
  createRateVariation,
  describeContributions,
  FEE_SLOT,
  findCompoundsPerYear,
  INFLATION_SLOT,
  RETURN_SLOT,
  STARTING_AMOUNT_SLOT,
  TARGET_SLOT,
} from './growthInputs';
import { assignFigures, SALARY_SLOT } from './typedFigures';

type Solution = Pick<Calculation, 'answer' | 'reason' | 'card'>;

type SavingsPlan = Pick<CalculatorInputs, 'target_amount' | 'amount' | 'monthly_amount'>;
/** The input that the question asks for. */
type Unknown = 'contribution' | 'time' | 'return' | 'lump_sum' | 'none';

const TARGET_SLOTS = [
  SALARY_SLOT,
  TARGET_SLOT,
  STARTING_AMOUNT_SLOT,
  CONTRIBUTION_SLOT,
  FEE_SLOT,
  INFLATION_SLOT,
  RETURN_SLOT,
];

/** Money that is needed within this many years is assumed to be saved rather than invested. */
const MAX_SAVING_YEARS = 5;
const MILLION = 1_000_000;
const MIN_LONG_TERM_TARGET = 250_000;
const LONG_TERM_YEARS = 30;
const WEEKS_PER_YEAR = 52;
const RETURN_QUESTION_PATTERN = /\b(?:what|which) (?:\w+ )?(?:rate|return|interest|growth)\b/;
const YEARLY_CONTRIBUTION_PATTERN =
  /\b(?:(?:much|save|invest) a|per|each|every) year\b|\b(?<!compounded )(?:yearly|annually)\b/;
const LUMP_SUM_PATTERN =
  /\b(?:invest|put in|deposit|need) (?:right )?(?:today|now)\b|lump sum|present value/;

const SOLVERS_BY_UNKNOWN: Record<
  Unknown,
  (inputs: CalculatorInputs, request: CalculationRequest) => Solution
> = {
  contribution: solveContribution,
  time: solveTime,
  return: solveReturn,
  lump_sum: solveLumpSum,
  none: checkContribution,
};

export function solveSavingsTarget(request: CalculationRequest): Calculation {
  const typed = assignFigures(request.questions, TARGET_SLOTS);
  const plan: SavingsPlan = {
    target_amount:
      typed.targetAmount ??
      (request.text.includes('millionaire') ? MILLION : assumeExampleAmount(request)),
    amount: typed.amount ?? 0,
    monthly_amount: typed.monthlyAmount ?? 0,
  };
  // "How long to a million?" asks for the time, so an earlier question's span no longer applies.
  const asksForTime = /\b(?:how long|how many years|when)\b/.test(request.latestText);
  const typedYears = findTypedYears(
    asksForTime ? { ...request, questions: request.questions.slice(-1) } : request,
  );
  const unknown = findUnknown(plan, typedYears, typed.returnPct, request.text);
  const years =
    typedYears ??
    (unknown === 'time' ? estimateYearsWithoutGrowth(plan) : assumeYears(plan, request));
  const returnPct = typed.returnPct ?? (unknown === 'return' ? 0 : assumeRate(years, request));
  const feePct = typed.feePct
    ? request.assumeValue(
        typed.feePct,
        `a ${formatExactPct(typed.feePct)} fee taken off the return`,
      )
    : 0;
  const inputs = validateInputs('savings_target', {
    ...plan,
    years,
    return_pct: returnPct - feePct,
    compounds_per_year: findCompoundsPerYear(
      request,
      unknown === 'contribution' || plan.monthly_amount > 0,
    ),
  });
  const timeVariations =
    unknown === 'time' ? [] : [`What about ${formatYears(Math.ceil(years * 1.25))}?`];
  return {
    ...SOLVERS_BY_UNKNOWN[unknown](inputs, request),
    lessonSlug: 'time-horizon',
    variations: [createRateVariation(inputs.return_pct, -3), ...timeVariations],
  };
}

function findUnknown(
  plan: SavingsPlan,
  years: number | undefined,
  returnPct: number | undefined,
  text: string,
): Unknown {
  if (plan.amount + plan.monthly_amount === 0)
    return LUMP_SUM_PATTERN.test(text) ? 'lump_sum' : 'contribution';
  if (years === undefined) return 'time';
  if (returnPct === undefined && RETURN_QUESTION_PATTERN.test(text)) return 'return';
  return plan.monthly_amount > 0 ? 'none' : 'contribution';
}

function estimateYearsWithoutGrowth(plan: SavingsPlan): number {
  const monthCount = calculateMonthsToTarget({ ...plan, return_pct: 0, compounds_per_year: 1 });
  return monthCount === null ? MAX_CALCULATOR_YEARS : Math.max(monthCount / MONTHS_PER_YEAR, 1);
}

function assumeYears({ target_amount }: SavingsPlan, { assumeValue }: CalculationRequest): number {
  const years = target_amount >= MIN_LONG_TERM_TARGET ? LONG_TERM_YEARS : MAX_SAVING_YEARS;
  return assumeValue(years, formatYears(years));
}

function assumeRate(years: number, request: CalculationRequest): number {
  return years <= MAX_SAVING_YEARS
    ? request.assumeValue(0, 'no interest')
    : assumeReturnPct(request);
}

function solveContribution(inputs: CalculatorInputs, { latestText }: CalculationRequest): Solution {
  const monthly_amount = calculateRequiredContribution(inputs);
  const { endingValue, contributedAmount, growthAmount } = calculateGrowth({
    ...inputs,
    monthly_amount,
  });
  const goal = `${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}`;
  const card = createCalculatorCard('savings_target', inputs);
  if (monthly_amount === 0) {
    return {
      answer: `You would reach ${goal} without adding anything.`,
      reason: `At ${formatExactPct(inputs.return_pct)}, your ${formatAmount(inputs.amount)} becomes ${formatAmount(endingValue)} by then.`,
      card,
    };
  }
  const start =
    inputs.amount > 0 ? `That counts the ${formatAmount(inputs.amount)} you start with. ` : '';
  const growth =
    growthAmount > 0
      ? `You put in ${formatAmount(contributedAmount)} in all, and growth at ${formatExactPct(inputs.return_pct)} a year adds ${formatAmount(growthAmount)}. `
      : '';
  const monthly = `${formatAmount(monthly_amount)} a month`;
  const weekly = `${formatUsd((monthly_amount * MONTHS_PER_YEAR) / WEEKS_PER_YEAR, 0)} a week`;
  const yearly = `${formatAmount(monthly_amount * MONTHS_PER_YEAR)} a year`;
  const requestedContribution =
    (/\bweek(?:ly)?\b/.test(latestText) && weekly) ||
    (YEARLY_CONTRIBUTION_PATTERN.test(latestText) && yearly);
  const [contribution, equivalent] = requestedContribution
    ? [requestedContribution, monthly]
    : [monthly, weekly];
  return {
    answer: `Set aside ${contribution} to reach ${goal}.`,
    reason: `${start}${growth}It comes to about ${equivalent}, and an automatic transfer on payday makes it easier to keep up.`,
    card,
  };
}

function solveTime(inputs: CalculatorInputs): Solution {
  const monthCount = calculateMonthsToTarget(inputs);
  const target = formatAmount(inputs.target_amount);
  if (!monthCount) {
    return {
      answer:
        monthCount === 0
          ? `You already have ${target}.`
          : `${describeContributions(inputs)} would not reach ${target} within ${MAX_CALCULATOR_YEARS} years.`,
      reason: 'Pick a goal and a time below to see what it takes each month.',
      card: createCalculatorCard('savings_target', inputs),
    };
  }
  const solvedInputs = { ...inputs, years: monthCount / MONTHS_PER_YEAR };
  const { contributedAmount, growthAmount } = calculateGrowth(solvedInputs);
  return {
    answer: `${describeContributions(inputs)} reaches ${target} in ${formatMonthCount(monthCount)}.`,
    reason:
      growthAmount > 0
        ? `You put in ${formatAmount(contributedAmount)}, and growth at ${formatExactPct(inputs.return_pct)} a year does the rest. Real returns vary, so the date will too.`
        : 'Any interest you earn along the way gets you there sooner.',
    card: createCalculatorCard('compound_growth', solvedInputs),
  };
}

function checkContribution(inputs: CalculatorInputs): Solution {
  const { endingValue } = calculateGrowth(inputs);
  const outcome = endingValue >= inputs.target_amount ? 'enough for' : 'short of';
  return {
    answer: `${describeContributions(inputs)} becomes ${formatAmount(endingValue)} in ${formatYears(inputs.years)}, ${outcome} your ${formatAmount(inputs.target_amount)} goal.`,
    reason: `At ${formatExactPct(inputs.return_pct)} a year, it takes ${formatAmount(calculateRequiredContribution(inputs))} a month to land exactly on it.`,
    card: createCalculatorCard('compound_growth', inputs),
  };
}

function solveLumpSum(inputs: CalculatorInputs): Solution {
  const amount = inputs.target_amount / calculateGrowthFactors(inputs).lumpSumFactor;
  return {
    answer: `${formatAmount(amount)} today becomes ${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}.`,
    reason: `That is at a steady ${formatExactPct(inputs.return_pct)} a year, with nothing added. Real returns vary, so leave yourself some room.`,
    card: createCalculatorCard('compound_growth', { ...inputs, amount }),
  };
}

function solveReturn(inputs: CalculatorInputs): Solution {
  const return_pct = calculateRequiredReturnPct(inputs);
  if (return_pct === null) throw new InvalidInputError('It would take a return above 100% a year');
  return {
    answer: `${describeContributions(inputs)} needs about ${formatExactPct(return_pct, 1)} a year to reach ${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}.`,
    reason: `For comparison, I plan on about ${formatExactPct(RETURN_ASSUMPTIONS.classes.us_stocks.compoundReturnPct)} a year from stocks. More time or bigger contributions lower the return you need.`,
    card: createCalculatorCard('compound_growth', { ...inputs, return_pct }),
  };
}
