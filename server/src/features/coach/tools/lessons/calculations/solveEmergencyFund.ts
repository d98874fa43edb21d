import type { CalculatorInputs } from '@keelson/core/api/calculators';
import { formatAmount, formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { calculateEmergencyFund } from '@keelson/core/calculators/emergencyFund';
import { formatCountWithNoun, joinSentences } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import {
  estimateMonthlyExpenses,
  getEmergencyFundMonthCount,
} from '@keelson/core/planning/fundingNeeds';
import { describeMonthsCovered } from '@keelson/core/planning/labels';
import { UNKNOWN_SITUATION } from '@keelson/core/planning/situation';
import { compact } from 'es-toolkit';

import { createCalculatorCard } from '../lessonReferences';
import { type Calculation, type CalculationRequest, validateInputs } from './calculation';
import { assignFigures, type FigureSlot } from './typedFigures';

const EMERGENCY_FUND_SLOTS = [
  {
    name: 'monthlyAmount',
    kind: 'monthly',
    cue: /\b(?:save|saving|add|adding|put(?:ting)?(?: away| aside| in)?|set aside) #/,
    isCueRequired: true,
  },
  {
    name: 'savedAmount',
    kind: 'lump_sum',
    cue: /\b(?:have|got|saved) #(?! (?:\w+ )?(?:expenses|spending|bills)(?! \S*\d))|# (?:saved|in savings)/,
  },
  {
    name: 'monthlyExpenses',
    isSummed: true,
    kind: 'monthly',
    cue: /\b(?:spend\w*|expenses|bills|costs?|live on|burn|rent|mortgage|food|groceries|car|utilities|insurance|else|other)(?: \w+)? #|# (?:\w+ )?(?:expenses|spending|bills|rent|mortgage|food|groceries|utilities)/,
  },
] as const satisfies readonly FigureSlot[];

export function solveEmergencyFund(request: CalculationRequest): Calculation {
  const inputs = readInputs(request);
  const { targetAmount } = calculateEmergencyFund(inputs);
  const target = `You need ${formatAmount(targetAmount)} to cover ${formatCountWithNoun(inputs.coverage_months, 'month')} at ${formatAmount(inputs.monthly_expenses)} a month.`;
  const hasSavings = inputs.amount > 0 && inputs.monthly_expenses > 0;
  const coverage = hasSavings
    ? `Your ${formatAmount(inputs.amount)} covers ${describeMonthsCovered(new Decimal(inputs.amount), new Decimal(inputs.monthly_expenses))}.`
    : 'Three months suits a steady paycheck, and six or more suits an uneven one.';
  const asksForCoverage =
    hasSavings && /\b(?:last|cover|how many months|enough)\b/.test(request.text);
  const progress = describeProgress(inputs);
  const facts = asksForCoverage ? [coverage, target] : [target, coverage];
  // A typed contribution asks how long the saving takes.
  const [answer = target, ...details] = compact(
    inputs.monthly_amount > 0 ? [progress, ...facts] : [...facts, progress],
  );
  return {
    answer,
    reason: joinSentences(
      ...details,
      'Keep it in an insured savings account, where it is safe and easy to reach.',
    ),
    card: createCalculatorCard('emergency_fund', inputs),
    lessonSlug: 'emergency-fund',
    variations: [
      `What about ${Math.round(inputs.coverage_months) + 3} months?`,
      `What if I save ${formatAmount(Math.round(inputs.monthly_amount) + 300)} a month?`,
    ],
  };
}

function readInputs({ questions, investor, assumeValue }: CalculationRequest): CalculatorInputs {
  const typed = assignFigures(questions, EMERGENCY_FUND_SLOTS);
  const situation = investor?.situation ?? UNKNOWN_SITUATION;
  const expenses = estimateMonthlyExpenses(situation).toNumber();
  const monthCount = getEmergencyFundMonthCount(situation);
  const storedSavings =
    typed.monthlyExpenses === undefined ? Number(situation.emergency_savings) : 0;
  return validateInputs('emergency_fund', {
    monthly_expenses:
      typed.monthlyExpenses ??
      (situation.monthly_expenses === null
        ? assumeValue(expenses, `spending of ${formatAmount(expenses)} a month`)
        : assumeValue(expenses, 'the spending you told me about', 'situation')),
    coverage_months:
      questions.flatMap(({ durations }) => durations.slice(0, 1)).at(-1)?.monthCount ??
      assumeValue(monthCount, `${monthCount} months of cover`),
    amount: typed.savedAmount ?? storedSavings,
    monthly_amount: typed.monthlyAmount ?? 0,
  });
}

function describeProgress(inputs: CalculatorInputs): string | null {
  const { shortfall, monthsToTarget } = calculateEmergencyFund(inputs);
  if (shortfall === 0) return 'Your emergency fund is complete.';
  if (monthsToTarget !== null) {
    return `Saving ${formatAmount(inputs.monthly_amount)} a month completes your fund in ${formatMonthCount(monthsToTarget)}.`;
  }
  return inputs.amount > 0 ? `That leaves ${formatAmount(shortfall)} to go.` : null;
}
