import type { CalculatorInputs } from '@keelson/core/api/calculators';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateRequiredBalance,
  calculateWithdrawal,
} from '@keelson/core/calculators/withdrawal';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { WITHDRAWAL_RATE_PCT } from '@keelson/core/planning/thresholds';

import { createCalculatorCard } from '../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
  validateInputs,
} from './calculation';
import { createRateVariation } from './growthInputs';
import { assignFigures, type FigureSlot, type TypedFigures } from './typedFigures';

const WITHDRAWAL_SLOTS = [
  {
    name: 'monthlyPension',
    kind: 'monthly',
    cue: /# (?:\w+ )?(?:social security|ss|pension)\b|\b(?:social security|ss|pension)(?: \w+){0,2} #/,
    isCueRequired: true,
    isSummed: true,
  },
  {
    name: 'monthlyIncome',
    kind: 'monthly',
    cue: /\b(?:spend\w*|withdraw\w*|tak(?:e|ing)(?: out)?|draw\w*|live on|(?:income|expenses)(?: of| are| is)?) #|# (?:\w+ )?(?:income|expenses|spending)/,
  },
  { name: 'amount', kind: 'lump_sum' },
  {
    name: 'returnPct',
    kind: 'rate',
    cue: /# (?:\w+ )?(?:returns?|growth|interest)|\b(?:earn\w*|grow\w*|return\w*)(?: at| of)? #/,
    isCueRequired: true,
  },
  { name: 'withdrawalPct', kind: 'rate' },
] as const satisfies readonly FigureSlot[];

const DEFAULT_INPUTS = resolveCalculatorInputs('safe_withdrawal');
const HISTORY_NOTE = `In US history, ${WITHDRAWAL_RATE_PCT.standardRetirement}% a year from a 60% stock mix lasted 30 years in 65 of 69 periods, and 5% in only 50, so it is a guide and no guarantee.`;

/** Solves for whichever of the income, the savings and the duration was not typed. */
export function solveWithdrawal(request: CalculationRequest): Calculation {
  const typed = assignFigures(request.questions, WITHDRAWAL_SLOTS);
  const yearlyIncome = calculateIncomeGap(typed, request) * MONTHS_PER_YEAR;
  if (typed.amount && yearlyIncome > 0) {
    const { return_pct } = DEFAULT_INPUTS;
    return solveDuration(
      validateInputs('safe_withdrawal', {
        amount: typed.amount,
        withdrawal_pct: (yearlyIncome * 100) / typed.amount,
        return_pct:
          typed.returnPct ??
          request.assumeValue(
            return_pct,
            `a steady ${formatExactPct(return_pct)} return after inflation`,
          ),
      }),
      request,
    );
  }

  const { withdrawal_pct } = DEFAULT_INPUTS;
  const ratePct =
    typed.withdrawalPct ??
    request.assumeValue(withdrawal_pct, `the ${formatExactPct(withdrawal_pct)} rule`);
  const inputs = validateInputs('safe_withdrawal', {
    withdrawal_pct: ratePct,
    amount:
      yearlyIncome > 0 && ratePct > 0
        ? calculateRequiredBalance(yearlyIncome, ratePct)
        : (typed.amount ?? assumeInvestedAmount(request, DEFAULT_INPUTS.amount)),
    return_pct: typed.returnPct ?? DEFAULT_INPUTS.return_pct,
  });
  if (/\b(?:last|run out)\b/.test(request.latestText)) return solveDuration(inputs, request);
  const withdrawal = calculateWithdrawal(inputs);
  const income = `${formatAmount(withdrawal.yearlyIncome)} a year`;
  return {
    answer:
      yearlyIncome > 0
        ? `You need ${formatAmount(inputs.amount)} to draw ${income} at ${formatExactPct(ratePct)}.`
        : `${formatAmount(inputs.amount)} pays ${income} at ${formatExactPct(ratePct)}.`,
    reason: `That is ${formatAmount(withdrawal.monthlyIncome)} a month before tax, raised each year with inflation. ${describeUncertainty(request)}`,
    card: createCalculatorCard('safe_withdrawal', inputs),
    lessonSlug: 'safe-withdrawal-rate',
    variations: [createRateVariation(ratePct, -0.5)],
  };
}

/** The monthly spending that a pension does not cover; 0 when no spending was typed. */
function calculateIncomeGap(
  { monthlyIncome = 0, monthlyPension = 0 }: TypedFigures<'monthlyIncome' | 'monthlyPension'>,
  { assumeValue }: CalculationRequest,
): number {
  if (monthlyIncome === 0 || monthlyPension === 0) return monthlyIncome;
  if (monthlyPension >= monthlyIncome)
    throw new InvalidInputError(
      'Your other income already covers that spending, so there is nothing to withdraw',
    );
  return assumeValue(
    monthlyIncome - monthlyPension,
    `${formatAmount(monthlyPension)} a month from your other income`,
  );
}

function solveDuration(inputs: CalculatorInputs, request: CalculationRequest): Calculation {
  const { yearlyIncome, fundedYearCount } = calculateWithdrawal(inputs);
  const duration =
    fundedYearCount === null
      ? 'would not run out'
      : `lasts about ${formatCountWithNoun(fundedYearCount, 'year')}`;
  const isWithinRule = inputs.withdrawal_pct <= WITHDRAWAL_RATE_PCT.standardRetirement;
  const verdict = /\b(?:safe|ok|okay|enough|too much)\b/.test(request.latestText)
    ? `That is ${isWithinRule ? 'within' : 'above'} the usual ${WITHDRAWAL_RATE_PCT.standardRetirement}% guide. `
    : '';
  return {
    answer: `${verdict}Drawing ${formatAmount(yearlyIncome)} a year, ${formatAmount(inputs.amount)} ${duration} at a steady ${formatExactPct(inputs.return_pct)} return.`,
    reason: `That is a withdrawal rate of ${formatExactPct(inputs.withdrawal_pct, 1)}. ${describeUncertainty(request)}`,
    card: createCalculatorCard('safe_withdrawal', inputs),
    lessonSlug: 'safe-withdrawal-rate',
    variations: [`What if I spend ${formatAmount(yearlyIncome * 0.8)} a year?`],
  };
}

function describeUncertainty({ questions }: CalculationRequest): string {
  const isFollowUp = questions.length > 1;
  return isFollowUp ? 'Bad years early on would drain the savings faster.' : HISTORY_NOTE;
}
