import type { AmountBarsCard } from '@keelson/core/api/coach-cards/lessonCards';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { calculateRequiredBalance } from '@keelson/core/calculators/withdrawal';
import { formatExactPct, formatQuantity } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';

import { createBarsCard } from '../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
} from './calculation';
import { createRateVariation } from './growthInputs';
import { assignFigures, type FigureSlot } from './typedFigures';

const DIVIDEND_SLOTS = [
  {
    name: 'monthlyIncome',
    kind: 'monthly',
    cue: /\b(?:make|earn|get|generate|want|live on) #|# (?:\w+ )?(?:dividends|income)\b/,
  },
  { name: 'amount', kind: 'lump_sum' },
  { name: 'yieldPct', kind: 'rate' },
] as const satisfies readonly FigureSlot[];

const DEFAULT_YIELD_PCT = 3;
const QUARTERS_PER_YEAR = 4;
const CAUTION = 'That is before tax, and companies can raise or cut their dividends.';

export function solveDividendIncome(request: CalculationRequest): Calculation {
  const perShareSolution = solvePerShareIncome(request);
  if (perShareSolution) return perShareSolution;

  const typed = assignFigures(request.questions, DIVIDEND_SLOTS);
  if (
    typed.amount &&
    typed.monthlyIncome &&
    typed.yieldPct === undefined &&
    !request.securityYield
  ) {
    return solveYield(typed.amount, typed.monthlyIncome * MONTHS_PER_YEAR);
  }
  const yieldPct =
    assumeSecurityYield(request) ??
    typed.yieldPct ??
    request.assumeValue(DEFAULT_YIELD_PCT, `a ${DEFAULT_YIELD_PCT}% yield`);
  if (yieldPct <= 0) throw new InvalidInputError('Enter a yield above 0%');
  const targetIncome =
    typed.amount === undefined ? (typed.monthlyIncome ?? 0) * MONTHS_PER_YEAR : 0;
  const amount =
    targetIncome > 0
      ? calculateRequiredBalance(targetIncome, yieldPct)
      : (typed.amount ?? assumeInvestedAmount(request));
  const yearlyIncome = calculatePercentageOf(yieldPct, amount);
  const investment = `${formatAmount(amount)} at a ${formatExactPct(yieldPct, 2)} yield`;
  const income = `${formatAmount(yearlyIncome)} a year, or ${formatAmount(yearlyIncome / MONTHS_PER_YEAR)} a month`;
  return {
    answer:
      targetIncome > 0
        ? `You need ${investment} to receive ${income}.`
        : `${investment} pays ${income}.`,
    reason: `${CAUTION} Most US stocks and funds pay once a quarter, so the cash arrives in lumps.`,
    card: createIncomeCard(yearlyIncome),
    lessonSlug: 'dividend-yield',
    variations: [createRateVariation(Math.floor(yieldPct), 1)],
  };
}

function solveYield(amount: number, yearlyIncome: number): Calculation {
  return {
    answer: `${formatAmount(yearlyIncome)} a year on ${formatAmount(amount)} is a yield of ${formatExactPct((yearlyIncome * 100) / amount, 2)}.`,
    reason: `A yield is a year of dividends divided by the price. ${CAUTION}`,
    card: createIncomeCard(yearlyIncome),
    lessonSlug: 'dividend-yield',
    variations: [],
  };
}

function assumeSecurityYield({ securityYield, assumeValue }: CalculationRequest): number | null {
  if (!securityYield) return null;
  const { symbol, yieldPct } = securityYield;
  if (yieldPct === 0) throw new InvalidInputError(`${symbol} paid no dividend in the past year`);
  return assumeValue(yieldPct, `${symbol}'s yield over the past year`);
}

function solvePerShareIncome({
  questions,
  text,
  assumeValue,
}: CalculationRequest): Calculation | null {
  const shareCount = questions.flatMap(({ shareCounts }) => shareCounts).at(-1);
  const dividend = questions.flatMap(({ amounts }) => amounts).at(-1);
  if (shareCount === undefined || !dividend) return null;
  const yieldPct = questions.flatMap(({ rates }) => rates).at(-1)?.valuePct;
  const countPayments = (): number => {
    if (text.includes('quarter')) return QUARTERS_PER_YEAR;
    if (dividend.cadence === 'monthly') return MONTHS_PER_YEAR;
    return dividend.cadence === 'yearly'
      ? 1
      : assumeValue(1, 'that the dividend you gave is for a whole year');
  };
  // Beside a yield, the typed amount is the share price.
  const yearlyDividend =
    yieldPct === undefined
      ? dividend.value * countPayments()
      : calculatePercentageOf(yieldPct, dividend.value);
  const yearlyIncome = shareCount * yearlyDividend;
  return {
    answer: `${formatQuantity(shareCount)} shares pay ${formatAmount(yearlyIncome)} a year.`,
    reason: `Each share pays ${formatAmount(yearlyDividend)} a year. ${CAUTION}`,
    card: createIncomeCard(yearlyIncome),
    lessonSlug: 'dividends',
    variations: [`What about ${formatQuantity(shareCount * 2)} shares?`],
  };
}

function createIncomeCard(yearlyIncome: number): AmountBarsCard {
  return createBarsCard('Dividend income', `${formatAmount(yearlyIncome)} a year`, {
    'A month': yearlyIncome / MONTHS_PER_YEAR,
    'A quarter': yearlyIncome / QUARTERS_PER_YEAR,
    'A year': yearlyIncome,
  });
}
