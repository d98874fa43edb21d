import type { CalculatorInputs } from '@keelson/core/api/calculators';
import {
  formatAmount,
  formatMonthCount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import { calculateEmergencyFund } from '@keelson/core/calculators/emergencyFund';
import { convertYearsToMonths } from '@keelson/core/calculators/growth';
import { formatCountWithNoun, joinSentences } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import {
  estimateMonthlyExpenses,
  getEmergencyFundMonthCount,
} from '@keelson/core/planning/fundingNeeds';
import { describeMonthsCovered } from '@keelson/core/planning/labels';
import { UNKNOWN_SITUATION } from '@keelson/core/planning/situation';
import { compact, uniq } from 'es-toolkit';

import { createCalculatorCard } from '../../lessonReferences';
import {
  type Calculation,
  type CalculationRequest,
  type Solver,
  validateInputs,
} from '../calculation';
import { formatInCadence } from '../reading/cadences';
import { HOUSEHOLD_PAY_SLOTS, sumHouseholdPay } from '../reading/inputs';
import { PARTNER_AMOUNT_PATTERN, SAVINGS_PATTERN } from '../reading/statedRoles';
import type { TypedNumber } from '../reading/typedNumbers';

const COVERAGE_PATTERN = /\b(?:last|cover(?:s|ed)?|carry|how (?:long|many months)|enough)\b/;
const EXPENSE_CUE =
  /\b(?:spend\w*|expenses|bills|costs?|live on|burn|cut to|rent|mortgage|food|groceries|car|utilities|insurance|daycare|childcare|else|other)(?: [a-z]+){0,2} #|\d (?:months? (?:of|at)|x|times) #|# times|# (?:[a-z]+ )?(?:expenses|spending|bills|rent|mortgage|food|groceries|utilities)/;

export const emergencyFundSolver: Solver = {
  slots: [
    ...HOUSEHOLD_PAY_SLOTS,
    {
      name: 'monthlyExpenses',
      unit: 'usd',
      isMonthly: true,
      isSummed: true,
      addendCue: PARTNER_AMOUNT_PATTERN,
      range: [1_000, 14_999],
      cue: EXPENSE_CUE,
    },
    {
      name: 'monthlyAmount',
      unit: 'usd',
      isMonthly: true,
      range: [20, 999],
      cue: /\b(?:save|saving|add|adding|put(?:ting)?(?: away| aside| in)?|set aside|long at) #/,
    },
    {
      name: 'amount',
      unit: 'usd',
      addendCue: SAVINGS_PATTERN,
      cue: /\b(?:have|got|saved|will|does|can|is) #(?! (?:\w+ )?(?:expenses|spending|bills)(?! \S*\d))(?<!\b(?:rent|stuff|spending|bones) is #)|# (?:saved|in savings|in hand|i have|cash|last|covers?|enough)/,
    },
    {
      name: 'monthlyOtherIncome',
      unit: 'usd',
      isMonthly: true,
      cue: /# (?:\w+ )?(?:unemployment|benefits|coming in)/,
      isCueRequired: true,
    },
    { name: 'coverageMonths', unit: 'months' },
    { name: 'years', unit: 'years', range: [0, 5], cue: /\b(?:in|within) #/, isCueRequired: true },
  ],
  cue: /emergency|cushion|buffer|rainy|expenses/,
  readWording: (text) =>
    /^(?:\w+ ){0,3}a (?:full |whole )?year\W*$/.test(text) ? { coverageMonths: 12 } : {},
  rewriteNumbers: markSoleHousingCost,
  solve: solveEmergencyFund,
};

/** A fund for the rent alone is too small for most people, so the answer names that assumption. */
function markSoleHousingCost(numbers: TypedNumber[], texts: string[]): TypedNumber[] {
  const costs = numbers.filter(({ phrase }) => EXPENSE_CUE.test(phrase));
  if (costs.length > 1 || texts.length > 1) return numbers;
  return numbers.map((number) =>
    costs.includes(number) && /\b(?:rent|mortgage)\b/.test(number.phrase)
      ? { ...number, interpretation: 'that housing is your only cost' }
      : number,
  );
}

function solveEmergencyFund(request: CalculationRequest): Calculation {
  const { latestInputs, latestText, texts } = request;
  const inputs = resolveInputs(request);
  const { targetAmount, shortfall, monthsToTarget } = calculateEmergencyFund(inputs);
  const target = `You need ${formatAmount(targetAmount)} to cover ${formatCountWithNoun(inputs.coverage_months, 'month')} at ${formatAmount(inputs.monthly_expenses)} a month.`;
  const coverage =
    inputs.amount > 0 &&
    inputs.monthly_expenses > 0 &&
    `Your ${formatAmount(inputs.amount)} covers ${describeMonthsCovered(new Decimal(inputs.amount), new Decimal(inputs.monthly_expenses))}.`;
  const progress = describeProgress(inputs, request);

  const asksForCoverage =
    latestInputs.coverageMonths === undefined &&
    !/\b(?:target|need)\b/.test(latestText) &&
    texts.some((text) => COVERAGE_PATTERN.test(text));
  const asksForProgress =
    (latestInputs.monthlyAmount ?? latestInputs.years) !== undefined ||
    /\b(?:more|short|gap|to go|left)\b/.test(latestText) ||
    (texts.length > 1 && latestInputs.amount !== undefined && !asksForCoverage);
  const [answer = target, ...details] = uniq(
    compact([asksForProgress && progress, asksForCoverage && coverage, target, coverage, progress]),
  );
  return {
    answer,
    reason: joinSentences(...details),
    caveat:
      'Three months suits a steady paycheck and six or more an uneven one. Keep it in an insured savings account.',
    card: createCalculatorCard('emergency_fund', inputs),
    lessonSlug: 'emergency-fund',
    variations: [
      `What about ${Math.round(inputs.coverage_months) + 3} months?`,
      `What if I save ${formatAmount(Math.round(inputs.monthly_amount) + 300)} a month?`,
    ],
    facts: {
      ...request.inputs,
      amount: request.inputs.amount ?? targetAmount,
      monthlyExpenses: inputs.monthly_expenses,
      coverageMonths: inputs.coverage_months,
      targetAmount,
    },
    outcomes:
      monthsToTarget && shortfall > 0
        ? { monthCount: monthsToTarget }
        : { requiredBalance: targetAmount },
    discardedInputs: ['years'],
  };
}

function resolveInputs(request: CalculationRequest): CalculatorInputs {
  const { inputs: typed, investor, assumeValue } = request;
  const situation = investor?.situation ?? UNKNOWN_SITUATION;
  const monthCount = getEmergencyFundMonthCount(situation);
  const storedSavings =
    typed.monthlyExpenses === undefined ? Number(situation.emergency_savings) : 0;
  const expenses = typed.monthlyExpenses ?? assumeExpenses(request);
  return validateInputs('emergency_fund', {
    monthly_expenses: Math.max(expenses - (typed.monthlyOtherIncome ?? 0), 0),
    coverage_months:
      typed.coverageMonths ?? assumeValue(monthCount, `${monthCount} months of cover`),
    amount: typed.amount ?? storedSavings,
    monthly_amount: typed.monthlyAmount ?? 0,
  });
}

function assumeExpenses({ inputs, investor, assumeValue }: CalculationRequest): number {
  const monthlyPay = sumHouseholdPay(inputs);
  if (monthlyPay > 0) return assumeValue(monthlyPay, 'that you spend all of your pay');
  const situation = investor?.situation ?? UNKNOWN_SITUATION;
  const expenses = estimateMonthlyExpenses(situation).toNumber();
  return situation.monthly_expenses === null
    ? assumeValue(expenses, `spending of ${formatAmount(expenses)} a month`)
    : assumeValue(expenses, 'the spending you told me about', 'situation');
}

function describeProgress(
  inputs: CalculatorInputs,
  { latestInputs, cadences }: CalculationRequest,
): string | null {
  const deadlineYears = latestInputs.years;
  const { shortfall, monthsToTarget } = calculateEmergencyFund(inputs);
  if (shortfall === 0) return 'Your emergency fund is complete.';
  if (deadlineYears) {
    const monthlyAmount = shortfall / Math.max(convertYearsToMonths(deadlineYears), 1);
    return `Save ${formatAmount(monthlyAmount)} a month to complete your fund in ${formatYears(deadlineYears)}.`;
  }
  if (monthsToTarget !== null) {
    return `Saving ${formatInCadence(inputs.monthly_amount, cadences.monthlyAmount)} completes your fund in ${formatMonthCount(monthsToTarget)}.`;
  }
  return inputs.amount > 0 ? `You have ${formatAmount(shortfall)} to go.` : null;
}
