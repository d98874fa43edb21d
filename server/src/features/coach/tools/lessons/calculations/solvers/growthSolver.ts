import type { CalculatorInputs } from '@keelson/core/api/calculators';
import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import {
  describeCompounding,
  formatAmount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import { calculateGrowth, convertYearsToMonths } from '@keelson/core/calculators/growth';
import { calculateInflation } from '@keelson/core/calculators/inflation';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { pick } from 'es-toolkit';

import { createBarsCard, createCalculatorCard } from '../../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  type Solver,
  validateInputs,
} from '../calculation';
import { convertToMonthly, findNamedCadence, formatInCadence } from '../reading/cadences';
import { deriveSurplus, markFurtherBalances } from '../reading/derivedAmounts';
import type { Inputs } from '../reading/inputs';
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
import { applyInitialLoss, INITIAL_LOSS_SLOT } from './initialLoss';
import { savingsTargetSolver } from './savingsTargetSolver';

type Solution = Pick<Calculation, 'answer' | 'reason'> & Partial<Calculation>;

const REAL_VALUE_PATTERN =
  /inflation|today'?s (?:dollars|money|terms)|\breal(?: terms| value|\W*$)|buying power|really worth|(?:that|it) buy/;
const INTEREST_PATTERN = /\b(?:earn|interest|make|pay)/;
const DEFAULT_YEARS = { cash: 1, investing: 20 };

export const growthSolver: Solver = {
  slots: [
    { ...TARGET_SLOT, isCueRequired: true },
    ...SAVING_SLOTS,
    INITIAL_LOSS_SLOT,
    {
      name: 'contributionYears',
      unit: 'years',
      cue: /\bstop\w*(?: \w+)? after #|\bfirst #|# then (?:nothing|stop)/,
      isCueRequired: true,
    },
  ],
  cue: /invest|grow|earn|becomes?|turns? into|worth|end up|(?:i|she|he) (?:get|have)\b(?! \S*\d)|keeps?|continues|after \d|\bfor \d+ y/,
  absorbedTopics: ['fee_drag', 'inflation'],
  readWording: (text, { inflationPct = COMMON_DEFAULT_INPUTS.inflation_pct }) => ({
    ...readSavingWording(text),
    ...(REAL_VALUE_PATTERN.test(text) && { inflationPct }),
  }),
  rewriteNumbers: (numbers) => deriveSurplus(markFurtherBalances(numbers)),
  carryFacts: carryGrowthFacts,
  solve: solveGrowth,
};

function carryGrowthFacts(facts: Inputs, text: string): Inputs {
  const inputs = {
    ...pick(facts, ['monthlyAmount', 'years', 'feePct', 'inflationPct', 'currentAge']),
    // After a gain, growth starts from the value reached.
    amount: facts.startValue ? facts.endValue : facts.amount,
    returnPct: facts.returnPct || facts.yieldPct,
  };
  // "If I invest that every year" repeats the earlier amount.
  const cadence =
    /\b(?:that|it) (?:each|every|weekly|monthly|yearly)\b/.test(text) && findNamedCadence(text);
  return cadence && facts.amount
    ? { ...inputs, amount: 0, monthlyAmount: convertToMonthly(facts.amount, cadence) }
    : inputs;
}

function solveGrowth(request: CalculationRequest): Calculation {
  if (request.inputs.targetAmount !== undefined) return savingsTargetSolver.solve(request);

  const inputs = resolveInputs(request);
  const { endingValue } = calculateGrowth(inputs);
  return {
    caveat: request.isAboutCash
      ? 'This is before tax, and savings rates can change unless you lock one in.'
      : `This is before tax${request.inputs.inflationPct === undefined ? ' and inflation' : ''}, and real returns vary from year to year.`,
    card: createCalculatorCard('compound_growth', inputs),
    lessonSlug: 'compound-interest',
    variations: [
      createRateVariation(inputs.return_pct, -2),
      `What about ${Math.min(Math.floor(inputs.years / 10) * 10 + 10, 50)} years?`,
    ],
    facts: { ...listSavingFacts(inputs, request), endValue: endingValue },
    outcomes: { endValue: endingValue },
    ...selectSolution(inputs, request),
  };
}

function resolveInputs(request: CalculationRequest): CalculatorInputs {
  const { amount, returnPct, feePct = 0, inflationPct } = request.inputs;
  const monthlyAmount = findMonthlyContribution(request);
  const defaultYears = DEFAULT_YEARS[request.isAboutCash ? 'cash' : 'investing'];
  const startAmount = amount || (monthlyAmount ? 0 : assumeInvestedAmount(request));
  return validateInputs('compound_growth', {
    amount: applyInitialLoss(startAmount, request),
    monthly_amount: monthlyAmount,
    return_pct: (returnPct ?? assumeReturnPct(request)) - feePct,
    years: findSavingYears(request) ?? request.assumeValue(defaultYears, formatYears(defaultYears)),
    compounds_per_year: findCompoundsPerYear(request, monthlyAmount > 0),
    inflation_pct: inflationPct ?? COMMON_DEFAULT_INPUTS.inflation_pct,
  });
}

function selectSolution(inputs: CalculatorInputs, request: CalculationRequest): Solution {
  const { contributionYears = Infinity } = request.inputs;
  const subject = `${describeContributions(inputs, request)} at ${describeRate(inputs.return_pct, request)}`;
  if (contributionYears < inputs.years)
    return solveEndedContributions(subject, inputs, contributionYears, request);
  if (inputs.monthly_amount > 0) return describeEndingValue(subject, inputs, request);
  if (/\bsimple\b/.test(request.texts.findLast((text) => /simple|compound/.test(text)) ?? ''))
    return solveSimpleInterest(subject, inputs);
  const asksForInterest =
    request.isAboutCash &&
    request.inputs.inflationPct === undefined &&
    (inputs.years <= 2 || request.texts.some((text) => INTEREST_PATTERN.test(text)));
  return (asksForInterest ? describeInterest : describeEndingValue)(subject, inputs, request);
}

function describeEndingValue(
  subject: string,
  inputs: CalculatorInputs,
  request: CalculationRequest,
): Solution {
  const { endingValue, contributedAmount, growthAmount } = calculateGrowth(inputs);
  const { purchasingPower } = calculateInflation({ ...inputs, amount: endingValue });
  const result = `${subject} becomes ${formatAmount(endingValue)} in ${formatYears(inputs.years)}.`;
  const realResult = `After ${formatExactPct(inputs.inflation_pct)} inflation, that is ${formatAmount(purchasingPower)} in today's dollars.`;
  const parts = `You put in ${formatAmount(contributedAmount)} and ${growthAmount < 0 ? 'losses take' : 'growth adds'} ${formatAmount(Math.abs(growthAmount))}, ${describeCompounding(inputs.compounds_per_year)}.`;
  if (request.inputs.inflationPct === undefined) return { answer: result, reason: parts };
  const addsOnlyInflation = Object.keys(request.latestInputs).join() === 'inflationPct';
  return addsOnlyInflation && request.texts.length > 1
    ? {
        answer: realResult,
        reason: `The balance would read ${formatAmount(endingValue)}, but prices will have risen too.`,
      }
    : { answer: joinSentences(result, realResult), reason: parts };
}

function describeInterest(
  subject: string,
  inputs: CalculatorInputs,
  { latestText }: CalculationRequest,
): Solution {
  const { endingValue, growthAmount } = calculateGrowth(inputs);
  const cadence = findNamedCadence(latestText);
  const periodicInterest =
    cadence && cadence !== 'yearly'
      ? `about ${formatInCadence(growthAmount / convertYearsToMonths(inputs.years), cadence)}, or `
      : '';
  return {
    answer: `${subject} earns ${periodicInterest}${formatAmount(growthAmount)} in ${formatYears(inputs.years)}.`,
    reason: `You would end with ${formatAmount(endingValue)}, ${describeCompounding(inputs.compounds_per_year)}.`,
  };
}

function solveSimpleInterest(subject: string, inputs: CalculatorInputs): Solution {
  const yearlyInterest = calculatePercentageOf(inputs.return_pct, inputs.amount);
  const interest = yearlyInterest * inputs.years;
  const { growthAmount } = calculateGrowth(inputs);
  return {
    answer: `Simple interest on ${subject} is ${formatAmount(interest)} over ${formatYears(inputs.years)}.`,
    reason: `Compounded, it would be ${formatAmount(growthAmount)}.`,
    working: `**Simple interest is paid on the starting amount only.** That is ${formatAmount(yearlyInterest)} every year, whereas compound interest is also paid on earlier interest.`,
    card: createBarsCard('Interest', formatAmount(interest), {
      Simple: interest,
      Compound: growthAmount,
    }),
    outcomes: {},
  };
}

function solveEndedContributions(
  subject: string,
  inputs: CalculatorInputs,
  contributionYears: number,
  request: CalculationRequest,
): Solution {
  const firstPhase = calculateGrowth({ ...inputs, years: contributionYears });
  const remainingYears = inputs.years - contributionYears;
  const { endingValue } = calculateGrowth({
    ...inputs,
    amount: firstPhase.endingValue,
    monthly_amount: 0,
    years: remainingYears,
  });
  return {
    answer: `${subject}, stopped after ${formatYears(contributionYears)}, becomes ${formatAmount(endingValue)} in ${formatYears(inputs.years)}.`,
    reason: `You put in ${formatAmount(firstPhase.contributedAmount)} and growth adds ${formatAmount(endingValue - firstPhase.contributedAmount)}.`,
    working: `**You have ${formatAmount(firstPhase.endingValue)} when you stop adding.** It then grows by itself for another ${formatYears(remainingYears)}.`,
    card: createBarsCard(`After ${formatYears(inputs.years)}`, formatAmount(endingValue), {
      'You put in': firstPhase.contributedAmount,
      'When you stop': firstPhase.endingValue,
      'At the end': endingValue,
    }),
    facts: { ...listSavingFacts(inputs, request), endValue: endingValue },
    outcomes: { endValue: endingValue },
  };
}
