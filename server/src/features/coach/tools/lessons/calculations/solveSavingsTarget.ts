import { type CalculatorInputs, MAX_CALCULATOR_YEARS } from '@keelson/core/api/calculators';
import {
  formatAmount,
  formatMonthCount,
  formatRate,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateGrowth,
  calculateGrowthFactors,
  calculateMonthsToTarget,
  calculateRequiredContribution,
  MONTHS_PER_YEAR,
} from '@keelson/core/calculators/growth';

import { createCalculatorCard } from '../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  findTypedYears,
  validateInputs,
} from './calculation';
import {
  assumeReturnPct,
  CONTRIBUTION_SLOT,
  createRateVariation,
  describeContributions,
  findCompoundsPerYear,
  RETURN_SLOT,
  STARTING_AMOUNT_SLOT,
  TARGET_SLOT,
} from './growthInputs';
import { assignFigures } from './typedFigures';

type Solution = Pick<Calculation, 'answer' | 'reason' | 'card'>;

const TARGET_SLOTS = [TARGET_SLOT, STARTING_AMOUNT_SLOT, CONTRIBUTION_SLOT, RETURN_SLOT];

/** Money that is needed within this many years is assumed to be saved rather than invested. */
const MAX_SAVING_YEARS = 5;
const MILLION = 1_000_000;
const LUMP_SUM_PATTERN =
  /\b(?:invest|put in|deposit|need) (?:right )?(?:today|now)\b|lump sum|present value/;

/** Solves for whichever of the time, the contribution and the starting amount was not typed. */
export function solveSavingsTarget(request: CalculationRequest): Calculation {
  const { text, assumeValue } = request;
  const {
    amount = 0,
    monthlyAmount = 0,
    ...typed
  } = assignFigures(request.questions, TARGET_SLOTS);
  const targetAmount =
    typed.targetAmount ?? (text.includes('millionaire') ? MILLION : assumeExampleAmount(request));
  const typedYears = findTypedYears(request);
  const isTimeUnknown = typedYears === undefined && amount + monthlyAmount > 0;
  const isLumpSumUnknown = amount + monthlyAmount === 0 && LUMP_SUM_PATTERN.test(text);
  const defaultYears = targetAmount >= MILLION / 4 ? 30 : MAX_SAVING_YEARS;
  const years =
    typedYears ??
    (isTimeUnknown ? defaultYears : assumeValue(defaultYears, formatYears(defaultYears)));

  const yearsWithoutGrowth = isTimeUnknown
    ? (targetAmount - amount) / monthlyAmount / MONTHS_PER_YEAR
    : years;
  const assumeRate = (): number =>
    yearsWithoutGrowth <= MAX_SAVING_YEARS
      ? assumeValue(0, 'no interest')
      : assumeReturnPct(request);
  const hasContributions = isTimeUnknown ? monthlyAmount > 0 : !isLumpSumUnknown;
  const inputs = validateInputs('savings_target', {
    target_amount: targetAmount,
    amount,
    monthly_amount: monthlyAmount,
    years,
    return_pct: typed.returnPct ?? assumeRate(),
    compounds_per_year: findCompoundsPerYear(request, hasContributions),
  });
  const common = {
    lessonSlug: 'time-horizon',
    variations: [createRateVariation(inputs.return_pct, -3)],
  };

  if (isTimeUnknown) return { ...common, ...solveTime(inputs) };
  if (monthlyAmount > 0) return { ...common, ...checkContribution(inputs) };
  return {
    ...common,
    ...(isLumpSumUnknown ? solveLumpSum(inputs) : solveContribution(inputs)),
    variations: [...common.variations, `What about ${Math.ceil(years * 1.25)} years?`],
  };
}

function solveContribution(inputs: CalculatorInputs): Solution {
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
      reason: `At ${formatRate(inputs.return_pct)}, your ${formatAmount(inputs.amount)} becomes ${formatAmount(endingValue)} by then.`,
      card,
    };
  }
  const start =
    inputs.amount > 0 ? `That counts the ${formatAmount(inputs.amount)} you start with. ` : '';
  const growth =
    growthAmount > 0
      ? `You put in ${formatAmount(contributedAmount)} in all, and growth at ${formatRate(inputs.return_pct)} a year adds ${formatAmount(growthAmount)}. `
      : '';
  return {
    answer: `Set aside ${formatAmount(monthly_amount)} a month to reach ${goal}.`,
    reason: `${start}${growth}An automatic transfer on payday makes it much easier to keep up.`,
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
        ? `You put in ${formatAmount(contributedAmount)}, and growth at ${formatRate(inputs.return_pct)} a year does the rest. Real returns vary, so the date will too.`
        : 'Any interest you earn along the way gets you there sooner.',
    card: createCalculatorCard('compound_growth', solvedInputs),
  };
}

function checkContribution(inputs: CalculatorInputs): Solution {
  const { endingValue } = calculateGrowth(inputs);
  const outcome = endingValue >= inputs.target_amount ? 'enough for' : 'short of';
  return {
    answer: `${describeContributions(inputs)} becomes ${formatAmount(endingValue)} in ${formatYears(inputs.years)}, ${outcome} your ${formatAmount(inputs.target_amount)} goal.`,
    reason: `At ${formatRate(inputs.return_pct)} a year, it takes ${formatAmount(calculateRequiredContribution(inputs))} a month to land exactly on it.`,
    card: createCalculatorCard('compound_growth', inputs),
  };
}

function solveLumpSum(inputs: CalculatorInputs): Solution {
  const amount = inputs.target_amount / calculateGrowthFactors(inputs).lumpSumFactor;
  return {
    answer: `${formatAmount(amount)} today becomes ${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}.`,
    reason: `That is at a steady ${formatRate(inputs.return_pct)} a year, with nothing added. Real returns vary, so leave yourself some room.`,
    card: createCalculatorCard('compound_growth', { ...inputs, amount }),
  };
}
