import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { calculateRequiredBalance } from '@keelson/core/calculators/withdrawal';
import { formatExactPct, formatQuantity } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, joinSentences } from '@keelson/core/formatting/text';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { round } from 'es-toolkit';

import { createBarsCard } from '../../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
  type Solver,
} from '../calculation';
import { convertToMonthly, findNamedCadence, formatInCadence } from '../reading/cadences';
import { createRateVariation } from './growthInputs';
import { carryBalance } from './withdrawalSolver';

type Solution = Omit<Calculation, 'card' | 'lessonSlug'> & { monthlyIncome: number };

const DEFAULT_YIELD_PCT = 3;
const MONTHS_PER_QUARTER = 3;

export const dividendIncomeSolver: Solver = {
  slots: [
    {
      name: 'amount',
      unit: 'usd',
      range: [500, Infinity],
      addendCue: /^# in (?!dividends|income|passive)/,
      cue: /\b(?:have|invest\w*|put|from|with|on) #(?<!live on #)/,
    },
    {
      name: 'monthlyIncome',
      unit: 'usd',
      isMonthly: true,
      range: [10, 30_000],
      cue: /\b(?:make|earn|get|generate|want|live on|cover(?: that)?) #|# (?:\w+ )?(?:dividends|income|bill)\b/,
    },
    { name: 'yieldPct', unit: 'pct', cue: /# yield|\byield\w*(?: is| of)? #/ },
    { name: 'shareCount', unit: 'count', cue: /# shares/, isCueRequired: true },
    {
      name: 'dividendPerShare',
      unit: 'usd',
      range: [0, 25],
      ignoresCadence: true,
      cue: /\b(?:pays?|paying|dividend(?: of| is)?) #|# (?:quarter|each|(?:per )?share)/,
    },
    {
      name: 'sharePrice',
      unit: 'usd',
      range: [10, 5_000],
      cue: /\b(?:costs?|paid|price(?: is| of)?|shares at|stock (?:is|at|is at)|trad\w+ at) #/,
      isCueRequired: true,
    },
  ],
  cue: /dividend|yield|income|\bpays?\b/,
  carryFacts: carryBalance,
  solve: solveDividendIncome,
};

function solveDividendIncome(request: CalculationRequest): Calculation {
  const { monthlyIncome, ...solution } = selectSolution(request);
  return {
    ...solution,
    caveat: 'That is before tax, and dividends can be raised or cut.',
    card: createBarsCard('Dividend income', formatInCadence(monthlyIncome, 'yearly'), {
      'A month': monthlyIncome,
      'A quarter': monthlyIncome * MONTHS_PER_QUARTER,
      'A year': monthlyIncome * MONTHS_PER_YEAR,
    }),
    lessonSlug: 'dividend-yield',
  };
}

function selectSolution(request: CalculationRequest): Solution {
  const { inputs, latestInputs, latestText } = request;
  const { amount, monthlyIncome, dividendPerShare, sharePrice, shareCount, yieldPct } = inputs;
  if (dividendPerShare) {
    const monthlyDividend = findMonthlyDividend(dividendPerShare, request);
    const price = sharePrice ?? amount;
    return price && !shareCount
      ? solveYield(price, monthlyDividend)
      : solveShares(monthlyDividend, request);
  }
  if (amount && monthlyIncome && (yieldPct === undefined || /\bwhat yield\b/.test(latestText)))
    return solveYield(amount, monthlyIncome);

  const usedYieldPct =
    yieldPct ?? request.assumeValue(DEFAULT_YIELD_PCT, `a ${DEFAULT_YIELD_PCT}% yield`);
  if (usedYieldPct <= 0)
    throw new InvalidInputError('With no dividend, there is no income to work out');
  const isBalanceTyped = (latestInputs.amount ?? latestInputs.shareCount) !== undefined;
  if (monthlyIncome && !isBalanceTyped) return solveBalance(monthlyIncome, usedYieldPct, request);
  const shareValue = shareCount && sharePrice && shareCount * sharePrice;
  return solveIncome(
    latestInputs.amount ?? shareValue ?? amount ?? assumeInvestedAmount(request),
    usedYieldPct,
    request,
  );
}

function findMonthlyDividend(
  dividendPerShare: number,
  { texts, assumeValue }: CalculationRequest,
): number {
  const cadence = findNamedCadence(texts[0] ?? '');
  return cadence
    ? convertToMonthly(dividendPerShare, cadence)
    : assumeValue(
        dividendPerShare / MONTHS_PER_YEAR,
        'that the dividend you gave is for a whole year',
      );
}

function solveIncome(amount: number, yieldPct: number, { texts }: CalculationRequest): Solution {
  const monthlyIncome = calculatePercentageOf(yieldPct, amount) / MONTHS_PER_YEAR;
  const cadence = findNamedCadence(...texts) ?? 'yearly';
  const rate = formatExactPct(yieldPct, 2);
  return {
    monthlyIncome,
    answer: `${formatAmount(amount)} at a yield of ${rate} pays ${formatInCadence(monthlyIncome, cadence)}.`,
    reason: `It comes to ${formatInCadence(monthlyIncome, cadence === 'yearly' ? 'monthly' : 'yearly')}.`,
    working: `**${rate} of ${formatAmount(amount)} is ${formatInCadence(monthlyIncome, 'yearly')}.** A yield is a year of dividends divided by the price, so it leaves out any change in the price itself.`,
    variations: [createRateVariation(Math.floor(yieldPct), 1)],
    facts: { amount, yieldPct: round(yieldPct, 2) },
    outcomes: { monthlyAmount: monthlyIncome },
    discardedInputs: ['monthlyIncome'],
  };
}

function solveBalance(
  monthlyIncome: number,
  yieldPct: number,
  request: CalculationRequest,
): Solution {
  const { inputs, cadences, latestText } = request;
  const balance = calculateRequiredBalance(monthlyIncome * MONTHS_PER_YEAR, yieldPct);
  const rate = formatExactPct(yieldPct, 2);
  const investment = `${formatAmount(balance)} at a yield of ${rate}`;
  const shares =
    inputs.sharePrice &&
    `about ${formatCountWithNoun(Math.ceil(balance / inputs.sharePrice), 'share')}`;
  const [need, equivalent] =
    shares && /\bshares\b/.test(latestText) ? [shares, investment] : [investment, shares];
  return {
    monthlyIncome,
    answer: `You need ${need} to receive ${formatInCadence(monthlyIncome, cadences.monthlyIncome)}.`,
    reason: joinSentences(
      equivalent ? `It comes to ${equivalent}.` : null,
      `Each $1,000 pays ${formatAmount(calculatePercentageOf(yieldPct, 1_000))} a year.`,
    ),
    working: `**I divided ${formatInCadence(monthlyIncome, 'yearly')} by the ${rate} yield.** Dividends are a small part of a share's price, so a modest income takes a large sum.`,
    variations: [createRateVariation(Math.floor(yieldPct), 1)],
    facts: { monthlyIncome, yieldPct, targetAmount: balance },
    outcomes: { requiredBalance: balance },
    discardedInputs: ['amount'],
  };
}

function solveYield(amount: number, monthlyIncome: number): Solution {
  const yieldPct = (monthlyIncome * MONTHS_PER_YEAR * 100) / amount;
  return {
    monthlyIncome,
    answer: `${formatInCadence(monthlyIncome, 'yearly')} on ${formatAmount(amount)} is a yield of ${formatExactPct(yieldPct, 2)}.`,
    reason: 'A yield is a year of dividends divided by the price.',
    variations: [],
    facts: { amount, monthlyIncome, yieldPct: round(yieldPct, 2) },
    discardedInputs: ['yieldPct'],
  };
}

function solveShares(
  monthlyDividend: number,
  { inputs, latestInputs }: CalculationRequest,
): Solution {
  const targetIncome = latestInputs.shareCount === undefined ? inputs.monthlyIncome : undefined;
  const shareCount = targetIncome
    ? Math.ceil(targetIncome / monthlyDividend)
    : (inputs.shareCount ?? 1);
  const monthlyIncome = shareCount * monthlyDividend;
  return {
    monthlyIncome,
    answer: `${formatQuantity(shareCount)} ${shareCount === 1 ? 'share pays' : 'shares pay'} ${formatInCadence(monthlyIncome, 'yearly')}.`,
    reason: `It comes to ${formatInCadence(monthlyIncome)}, with each share paying ${formatInCadence(monthlyDividend, 'yearly')}.`,
    variations: [`What about ${formatQuantity(shareCount * 2)} shares?`],
    facts: { shareCount, dividendPerShare: inputs.dividendPerShare },
    discardedInputs: [targetIncome ? 'shareCount' : 'monthlyIncome'],
  };
}
