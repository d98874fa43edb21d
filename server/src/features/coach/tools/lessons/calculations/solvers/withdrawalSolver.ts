import type { CalculatorInputs } from '@keelson/core/api/calculators';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateRequiredBalance,
  calculateWithdrawal,
} from '@keelson/core/calculators/withdrawal';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, joinSentences } from '@keelson/core/formatting/text';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { WITHDRAWAL_RATE_PCT } from '@keelson/core/planning/thresholds';
import { range, sumBy } from 'es-toolkit';

import { createCalculatorCard } from '../../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
  type Solver,
  validateInputs,
} from '../calculation';
import { convertToMonthly, findNamedCadence, formatInCadence } from '../reading/cadences';
import { deriveReplacedIncome } from '../reading/derivedAmounts';
import type { Inputs } from '../reading/inputs';
import { SAVINGS_PATTERN } from '../reading/statedRoles';
import type { TypedNumber } from '../reading/typedNumbers';
import { createRateVariation } from './growthInputs';
import { applyInitialLoss, INITIAL_LOSS_SLOT } from './initialLoss';

const DEFAULT_INPUTS = resolveCalculatorInputs('safe_withdrawal');
const STANDARD_RATE_PCT = WITHDRAWAL_RATE_PCT.standardRetirement;
const CAVEAT = `The income is before tax and rises with inflation. In US history, ${STANDARD_RATE_PCT}% a year from a 60% stock mix lasted 30 years in 65 of 69 periods, and 5% in only 50.`;

const OTHER_INCOME_CUE =
  /# (?:\w+ )?(?:social security|ss|pension)\b|\b(?:social security|ss|pension|rental)(?: \w+){0,2} #|\b(?:wife|husband|partner|spouse) gets #/;

export const withdrawalSolver: Solver = {
  slots: [
    {
      name: 'monthlyOtherIncome',
      unit: 'usd',
      isMonthly: true,
      cue: OTHER_INCOME_CUE,
      isCueRequired: true,
      isSummed: true,
    },
    {
      name: 'amount',
      unit: 'usd',
      range: [20_000, Infinity],
      addendCue: SAVINGS_PATTERN,
      cue: /\b(?:from|have|saved|of) #|# (?:saved|last)\b/,
    },
    {
      name: 'monthlyIncome',
      unit: 'usd',
      isMonthly: true,
      range: [200, 20_000],
      cue: /\b(?:spend\w*|withdraw\w*|tak(?:e|ing)(?: out)?|pull|draw\w*|(?:live|retire) on|(?:income|expenses)(?: of| are| is)?) #|# (?:\w+ )?(?:income|expenses|spend)/,
    },
    { name: 'withdrawalPct', unit: 'pct', cue: /# (?:rule|withdrawal|swr)|\bwithdraw\w* #/ },
    {
      name: 'returnPct',
      unit: 'pct',
      cue: /# (?:\w+ )?(?:returns?|growth|interest)|\b(?:earn\w*|grow\w*|return\w*|invested|cds?)(?: at| of| are)? #/,
      isCueRequired: true,
    },
    INITIAL_LOSS_SLOT,
    { name: 'years', unit: 'years', cue: /\b(?:for|over|last\w*(?: me)?) #/, isCueRequired: true },
    {
      name: 'currentAge',
      unit: 'age',
      cue: /\b(?:at|i'?m|am|is|til|until) #/,
      isCueRequired: true,
    },
  ],
  cue: /income|withdraw|draw|spend|\blast|run out|live on|paycheck|nest egg|retire|rule|\bpay\b|swr|fire/,
  readWording: (text) => ({
    ...(/\b(?:earn\w* nothing|no (?:growth|interest))/.test(text) && { returnPct: 0 }),
    ...(/\bwhat(?:'?s| is) safe|\bthe most\b|\b(?:what|how much) (?:can|could) \w+ (?:safely )?(?:spend|take|draw|withdraw)/.test(
      text,
    ) && { monthlyIncome: undefined }),
  }),
  rewriteNumbers: (numbers) => markReturnRate(deriveReplacedIncome(numbers)),
  carryFacts: carryBalance,
  solve: solveWithdrawal,
};

/** Savings and spending together fix the withdrawal rate, so a rate beside them is the return. */
function markReturnRate(numbers: TypedNumber[]): TypedNumber[] {
  const amounts = numbers.filter(
    ({ value, phrase, role }) =>
      value >= 100 && role !== 'income' && !OTHER_INCOME_CUE.test(phrase),
  );
  const hasSpending = amounts.some(
    ({ role, phrase }) => role !== 'savings' && !/\bhave #/.test(phrase),
  );
  return numbers.map((number) =>
    amounts.length > 1 &&
    hasSpending &&
    number.unit === 'pct' &&
    !INITIAL_LOSS_SLOT.cue?.test(number.phrase)
      ? { ...number, phrase: '# return' }
      : number,
  );
}

/** The balance that an earlier calculation ended with, or else the income that it was about. */
export function carryBalance(
  { endValue, amount, targetAmount, monthlyIncome, inflationPct }: Inputs,
  text: string,
): Inputs {
  // "To withdraw that each year" makes the earlier result the income.
  const cadence = /\b(?:withdraw|spend|take) that\b/.test(text) && findNamedCadence(text);
  if (cadence && targetAmount) return { monthlyIncome: convertToMonthly(targetAmount, cadence) };
  const isAboutIncome =
    endValue === undefined && (amount === undefined || inflationPct !== undefined);
  return isAboutIncome && monthlyIncome ? { monthlyIncome } : { amount: endValue ?? amount };
}

/** Solves for whichever of the income, the savings and the duration was not typed. */
function solveWithdrawal(request: CalculationRequest): Calculation {
  const { inputs: typed, latestInputs, latestText } = request;
  // With known savings, a new withdrawal rate replaces the earlier spending.
  const isSpendingReplaced =
    typed.amount && latestInputs.withdrawalPct && !latestInputs.monthlyIncome;
  const yearlyIncome = isSpendingReplaced ? 0 : calculateIncomeGap(request) * MONTHS_PER_YEAR;
  if (typed.amount && yearlyIncome > 0) {
    const amount = applyInitialLoss(typed.amount, request);
    return solveDuration({ amount, withdrawal_pct: (yearlyIncome * 100) / amount }, request);
  }

  const ratePct = typed.withdrawalPct ?? assumeWithdrawalPct(request);
  const isBalanceUnknown = yearlyIncome > 0 && ratePct > 0;
  const inputs = validateInputs('safe_withdrawal', {
    withdrawal_pct: ratePct,
    amount: isBalanceUnknown
      ? calculateRequiredBalance(yearlyIncome, ratePct)
      : applyInitialLoss(
          typed.amount ?? assumeInvestedAmount(request, DEFAULT_INPUTS.amount),
          request,
        ),
    return_pct: typed.returnPct ?? DEFAULT_INPUTS.return_pct,
  });
  if (/\b(?:last|run out)\b/.test(latestText) && !/\bhow much\b/.test(latestText))
    return solveDuration(inputs, request);

  const { monthlyIncome } = calculateWithdrawal(inputs);
  const cadence = findNamedCadence(...request.texts) ?? 'yearly';
  const income = `${formatInCadence(monthlyIncome, cadence)} at ${formatExactPct(ratePct, 2)}`;
  return {
    answer: isBalanceUnknown
      ? `You need ${formatAmount(inputs.amount)} to draw ${income}.`
      : `${formatAmount(inputs.amount)} pays ${income}.`,
    reason: `It comes to ${formatInCadence(monthlyIncome, cadence === 'yearly' ? 'monthly' : 'yearly')}.`,
    caveat: CAVEAT,
    card: createCalculatorCard('safe_withdrawal', inputs),
    lessonSlug: 'safe-withdrawal-rate',
    variations: [createRateVariation(Math.round(ratePct * 2) / 2, -0.5)],
    facts: {
      monthlyIncome,
      withdrawalPct: ratePct,
      [isBalanceUnknown ? 'targetAmount' : 'amount']: inputs.amount,
    },
    outcomes: isBalanceUnknown
      ? { requiredBalance: inputs.amount }
      : { monthlyAmount: monthlyIncome },
    discardedInputs: isBalanceUnknown ? [] : ['monthlyIncome'],
  };
}

/** The 4% rule, or the rate that exhausts the savings in the typed number of years. */
function assumeWithdrawalPct(request: CalculationRequest): number {
  const { inputs, assumeValue } = request;
  if (inputs.years === undefined)
    return assumeValue(STANDARD_RATE_PCT, `the ${STANDARD_RATE_PCT}% rule`);
  const { years, return_pct } = validateInputs('safe_withdrawal', {
    years: Math.ceil(inputs.years),
    return_pct: findRealReturnPct(request),
  });
  const annuityFactor = sumBy(range(years), (year) => (1 + return_pct / 100) ** -year);
  return assumeValue(100 / annuityFactor, `nothing left after ${formatYears(years)}`);
}

function findRealReturnPct({ inputs, assumeValue }: CalculationRequest): number {
  const { return_pct } = DEFAULT_INPUTS;
  return (
    inputs.returnPct ??
    assumeValue(return_pct, `a steady ${formatExactPct(return_pct)} return after inflation`)
  );
}

/** The monthly spending that a pension does not cover; 0 when no spending was typed. */
function calculateIncomeGap({ inputs, assumeValue }: CalculationRequest): number {
  const { monthlyIncome = 0, monthlyOtherIncome = 0 } = inputs;
  if (monthlyIncome === 0 || monthlyOtherIncome === 0) return monthlyIncome;
  if (monthlyOtherIncome >= monthlyIncome)
    throw new InvalidInputError(
      'Your other income already covers that spending, so there is nothing to withdraw',
    );
  return assumeValue(
    monthlyIncome - monthlyOtherIncome,
    `that your other income covers ${formatAmount(monthlyOtherIncome)} a month of your spending`,
  );
}

function solveDuration(
  plan: Pick<CalculatorInputs, 'amount' | 'withdrawal_pct'>,
  request: CalculationRequest,
): Calculation {
  const inputs = validateInputs('safe_withdrawal', {
    ...plan,
    return_pct: findRealReturnPct(request),
  });
  const { yearlyIncome, monthlyIncome, fundedYearCount } = calculateWithdrawal(inputs);
  const duration =
    fundedYearCount === null
      ? 'would not run out'
      : `lasts about ${formatCountWithNoun(fundedYearCount, 'year')}`;
  return {
    answer: joinSentences(
      describeVerdict(inputs.withdrawal_pct, fundedYearCount ?? Infinity, request),
      `Drawing ${formatInCadence(monthlyIncome, request.cadences.monthlyIncome ?? 'yearly')}, ${formatAmount(inputs.amount)} ${duration}.`,
    ),
    reason: `You take ${formatExactPct(inputs.withdrawal_pct, 1)} in the first year, and the rest earns a steady ${formatExactPct(inputs.return_pct)}. Bad years early on would drain it faster.`,
    caveat:
      request.inputs.returnPct === undefined
        ? CAVEAT
        : 'The income is before tax, and keeps up with prices only if that return is after inflation.',
    card: createCalculatorCard('safe_withdrawal', inputs),
    lessonSlug: 'safe-withdrawal-rate',
    working: `**Each year I take out ${formatAmount(yearlyIncome)} and grow what is left by ${formatExactPct(inputs.return_pct)}.** The balance shrinks whenever you take more than it earns, and then it earns less the next year.`,
    variations: [`What if I spend ${formatAmount(yearlyIncome * 0.8)} a year?`],
    facts: { amount: inputs.amount, monthlyIncome, returnPct: inputs.return_pct },
    outcomes: fundedYearCount === null ? {} : { monthCount: fundedYearCount * MONTHS_PER_YEAR },
  };
}

function describeVerdict(
  withdrawalPct: number,
  fundedYearCount: number,
  { latestInputs, latestText }: CalculationRequest,
): string | null {
  const { years } = latestInputs;
  if (years !== undefined)
    return `That ${fundedYearCount >= years ? 'covers' : 'falls short of'} ${formatYears(years)}.`;
  return /\b(?:safe|okay|enough|too much)\b|\bok\W*$/.test(latestText)
    ? `That is ${withdrawalPct <= STANDARD_RATE_PCT ? 'within' : 'above'} the usual ${STANDARD_RATE_PCT}% guide.`
    : null;
}
