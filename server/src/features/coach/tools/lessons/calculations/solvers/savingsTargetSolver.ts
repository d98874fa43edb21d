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
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import { pick } from 'es-toolkit';

import { createCalculatorCard } from '../../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
  type Solver,
  validateInputs,
} from '../calculation';
import { findNamedCadence, formatInCadence } from '../reading/cadences';
import { deriveDownPayment, deriveSurplus } from '../reading/derivedAmounts';
import {
  assumeReturnPct,
  createRateVariation,
  describeContributions,
  describeRate,
  findCompoundsPerYear,
  findMonthlyContribution,
  findSavingYears,
  listSavingFacts,
} from './growthInputs';
import { readSavingWording, SAVING_SLOTS, TARGET_SLOT } from './savingSlots';

type Solution = Pick<Calculation, 'answer' | 'reason' | 'outcomes'> & {
  /** The inputs with the unknown filled in. */
  solved: CalculatorInputs;
};
type SavingsPlan = Pick<CalculatorInputs, 'target_amount' | 'amount' | 'monthly_amount'>;

/** The solution for each input that a question can ask for. */
const SOLUTIONS = {
  monthlyAmount: solveContribution,
  years: solveTime,
  returnPct: solveReturn,
  amount: solveLumpSum,
};
type Unknown = keyof typeof SOLUTIONS;

/** The first match decides. */
const UNKNOWN_PATTERNS: [Unknown, RegExp][] = [
  ['returnPct', /\b(?:what|which) (?:\w+ )?(?:rate|return|interest|growth)\b/],
  [
    'amount',
    /\b(?:invest|put in|deposit|need) (?:right )?(?:today|now)\b|what lump sum|present value/,
  ],
  [
    'years',
    /\b(?:how (?:long|soon|fast|many (?:years|months))|when\b(?! i'?m?\b)|what age|^years)/,
  ],
  ['monthlyAmount', /\bhow much\b|\bwhat\b.*\b(?:take|need|monthly|yearly)\b|^monthly\b/],
];

/** Money that is needed within this many years is assumed to be saved rather than invested. */
const MAX_SAVING_YEARS = 5;
const MIN_LONG_TERM_TARGET = 250_000;
const LONG_TERM_YEARS = 30;

export const savingsTargetSolver: Solver = {
  slots: [{ ...TARGET_SLOT, isRequired: true }, ...SAVING_SLOTS],
  cue: /reach|\bhit\b|get (?:there|that|to)|how (?:long|soon)|\bwhen\b|\bsave\b|savings|\bneed\b|to have|million|goal|monthly (?:for|to)|years (?:to|if)/,
  rewriteNumbers: (numbers) => deriveSurplus(deriveDownPayment(numbers)),
  readWording: readSavingWording,
  carryFacts: (facts) => ({
    ...pick(facts, [
      'targetAmount',
      'amount',
      'monthlyAmount',
      'returnPct',
      'years',
      'feePct',
      'currentAge',
    ]),
    // The earlier result is the goal, so it is not also the starting balance.
    ...(facts.amount === facts.targetAmount && { amount: undefined }),
  }),
  solve: solveSavingsTarget,
};

function solveSavingsTarget(request: CalculationRequest): Calculation {
  const { targetAmount, amount = 0, returnPct, feePct = 0 } = request.inputs;
  const plan: SavingsPlan = {
    target_amount: targetAmount ?? assumeExampleAmount(request),
    amount,
    monthly_amount: findMonthlyContribution(request),
  };
  const typedYears = findSavingYears(request);
  const unknown = findUnknown(plan, typedYears, request);
  const years =
    unknown === 'years'
      ? estimateYearsWithoutGrowth(plan)
      : (typedYears ?? assumeYears(plan, request));
  const inputs = validateInputs('savings_target', {
    ...plan,
    years,
    return_pct: unknown === 'returnPct' ? 0 : (returnPct ?? assumeRate(years, request)) - feePct,
    compounds_per_year: findCompoundsPerYear(
      request,
      unknown === 'monthlyAmount' || plan.monthly_amount > 0,
    ),
  });
  const { solved, ...solution } = (unknown ? SOLUTIONS[unknown] : checkContribution)(
    inputs,
    request,
  );
  const timeVariations =
    unknown === 'years' ? [] : [`What about ${formatYears(Math.ceil(years * 1.25))}?`];
  return {
    ...solution,
    caveat:
      solved.return_pct > 0
        ? 'This is before tax and inflation, and real returns vary, so leave yourself some room.'
        : 'Any interest you earn along the way gets you there sooner.',
    card: createCalculatorCard(
      unknown === 'monthlyAmount' ? 'savings_target' : 'compound_growth',
      solved,
    ),
    lessonSlug: 'time-horizon',
    variations: [createRateVariation(inputs.return_pct, -3), ...timeVariations],
    facts: {
      ...listSavingFacts(solved, request),
      targetAmount: plan.target_amount,
      endValue: plan.target_amount,
    },
    discardedInputs: unknown && [unknown],
  };
}

/** Undefined when every input is known, so that the question is whether they reach the target. */
function findUnknown(
  plan: SavingsPlan,
  years: number | undefined,
  { texts, latestInputs }: CalculationRequest,
): Unknown | undefined {
  const [askedUnknown] =
    texts
      .map((text) => UNKNOWN_PATTERNS.find(([, pattern]) => pattern.test(text)))
      .findLast(Boolean) ?? [];
  if (plan.amount + plan.monthly_amount === 0)
    return askedUnknown === 'amount' ? 'amount' : 'monthlyAmount';
  if (years === undefined)
    return askedUnknown === 'monthlyAmount' && !plan.monthly_amount ? askedUnknown : 'years';
  if (askedUnknown && latestInputs[askedUnknown] === undefined) return askedUnknown;
  return plan.monthly_amount > 0 ? undefined : 'monthlyAmount';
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
  return years <= MAX_SAVING_YEARS && !request.isAboutCash
    ? request.assumeValue(0, 'no interest')
    : assumeReturnPct(request);
}

function describeParts(solved: CalculatorInputs, request: CalculationRequest): string {
  const { contributedAmount, growthAmount } = calculateGrowth(solved);
  return growthAmount > 0
    ? `You put in ${formatAmount(contributedAmount)} in all, and growth at ${describeRate(solved.return_pct, request)} adds ${formatAmount(growthAmount)}.`
    : `All ${formatAmount(contributedAmount)} is your own money.`;
}

function solveContribution(inputs: CalculatorInputs, request: CalculationRequest): Solution {
  const monthlyAmount = calculateRequiredContribution(inputs);
  const solved = { ...inputs, monthly_amount: monthlyAmount };
  const goal = `${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}`;
  if (monthlyAmount === 0) {
    return {
      solved,
      answer: `You would reach ${goal} without adding anything.`,
      reason: `At ${formatExactPct(inputs.return_pct)}, your ${formatAmount(inputs.amount)} becomes ${formatAmount(calculateGrowth(solved).endingValue)} by then.`,
    };
  }
  const cadence = findNamedCadence(...request.texts) ?? 'monthly';
  const start = inputs.amount > 0 ? `, on top of the ${formatAmount(inputs.amount)} you have` : '';
  return {
    solved,
    answer: `Set aside ${formatInCadence(monthlyAmount, cadence)} to reach ${goal}.`,
    reason: joinSentences(
      inputs.return_pct > 0 && describeParts(solved, request),
      `It comes to ${formatInCadence(monthlyAmount, cadence === 'monthly' ? 'weekly' : 'monthly')}${start}.`,
    ),
    outcomes: { monthlyAmount },
  };
}

function solveTime(inputs: CalculatorInputs, request: CalculationRequest): Solution {
  const monthCount = calculateMonthsToTarget(inputs);
  const target = formatAmount(inputs.target_amount);
  const contributions = describeContributions(inputs, request);
  if (!monthCount) {
    return {
      solved: inputs,
      answer:
        monthCount === 0
          ? `You already have ${target}.`
          : `${contributions} would not reach ${target} within ${MAX_CALCULATOR_YEARS} years.`,
      reason: 'Tell me a goal and a time, and I will work out what it takes each month.',
    };
  }
  const solved = { ...inputs, years: monthCount / MONTHS_PER_YEAR };
  const { currentAge } = request.inputs;
  const age = currentAge ? `, at about age ${Math.round(currentAge + solved.years)}` : '';
  return {
    solved,
    answer: `${contributions} reaches ${target} in ${formatMonthCount(monthCount)}${age}.`,
    reason: describeParts(solved, request),
    outcomes: { monthCount },
  };
}

function checkContribution(inputs: CalculatorInputs, request: CalculationRequest): Solution {
  const { endingValue } = calculateGrowth(inputs);
  const shortfall = inputs.target_amount - endingValue;
  const outcome = shortfall > 0 ? `${formatAmount(shortfall)} short of` : 'enough for';
  return {
    solved: inputs,
    answer: `${describeContributions(inputs, request)} becomes ${formatAmount(endingValue)} in ${formatYears(inputs.years)}, ${outcome} your ${formatAmount(inputs.target_amount)} goal.`,
    reason: `${describeParts(inputs, request)} It takes ${formatInCadence(calculateRequiredContribution(inputs))} to land exactly on the goal.`,
  };
}

function solveLumpSum(inputs: CalculatorInputs, request: CalculationRequest): Solution {
  const { lumpSumFactor, annuityFactor } = calculateGrowthFactors(inputs);
  const amount =
    Math.max(inputs.target_amount - inputs.monthly_amount * annuityFactor, 0) / lumpSumFactor;
  const solved = { ...inputs, amount };
  return {
    solved,
    answer: `You need ${formatAmount(amount)} today to have ${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}.`,
    reason: describeParts(solved, request),
    outcomes: { requiredBalance: amount },
  };
}

function solveReturn(inputs: CalculatorInputs, request: CalculationRequest): Solution {
  const return_pct = calculateRequiredReturnPct(inputs);
  if (return_pct === null) throw new InvalidInputError('It would take a return above 100% a year');
  return {
    solved: { ...inputs, return_pct },
    answer: `${describeContributions(inputs, request)} needs about ${formatExactPct(return_pct, 1)} a year to reach ${formatAmount(inputs.target_amount)} in ${formatYears(inputs.years)}.`,
    reason: `For comparison, I plan on about ${formatExactPct(RETURN_ASSUMPTIONS.classes.us_stocks.compoundReturnPct)} a year from stocks. More time or bigger contributions lower the return you need.`,
  };
}
