import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateInflation } from '@keelson/core/calculators/inflation';
import { calculateYearsToMultiply } from '@keelson/core/calculators/returns';
import { formatExactPct } from '@keelson/core/formatting/numbers';

import { createCalculatorCard } from '../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  findTypedYears,
  validateInputs,
} from './calculation';
import {
  CONTRIBUTION_SLOT,
  createRateVariation,
  INFLATION_SLOT,
  RETURN_SLOT,
  STARTING_AMOUNT_SLOT,
} from './growthInputs';
import { solveRealReturn } from './solveArithmetic';
import { solveGrowth } from './solveGrowth';
import { assignFigures } from './typedFigures';

const INFLATION_SLOTS = [
  STARTING_AMOUNT_SLOT,
  CONTRIBUTION_SLOT,
  { ...INFLATION_SLOT, isCueRequired: false },
  RETURN_SLOT,
];

const DEFAULT_INFLATION_YEARS = 20;

export function solveInflation(request: CalculationRequest): Calculation {
  const { questions, text, currentYear, assumeValue } = request;
  const typed = assignFigures(questions, INFLATION_SLOTS);
  const { inflation_pct } = COMMON_DEFAULT_INPUTS;
  const getInflationPct = (): number =>
    typed.inflationPct ??
    assumeValue(inflation_pct, `a steady ${formatExactPct(inflation_pct)} inflation`);
  const hasOnlyRates =
    (typed.amount ?? typed.monthlyAmount ?? findTypedYears(request)) === undefined;
  if (typed.returnPct !== undefined && hasOnlyRates)
    return solveRealReturn(typed.returnPct, getInflationPct());
  const isAboutGrowth =
    typed.returnPct !== undefined ||
    questions.slice(0, -1).some(({ topic }) => topic === 'compound_growth');
  if (isAboutGrowth) return solveGrowth(request);

  const typedAmount = questions.flatMap(({ amounts }) => amounts).at(-1)?.value;
  const inputs = validateInputs('inflation', {
    amount: typedAmount ?? assumeExampleAmount(request),
    inflation_pct: getInflationPct(),
    years:
      findTypedYears(request) ??
      (/\b(?:hal(?:f|ve)(?! a)|double)/.test(text)
        ? calculateYearsToMultiply(2, getInflationPct())
        : null) ??
      assumeValue(DEFAULT_INFLATION_YEARS, formatYears(DEFAULT_INFLATION_YEARS)),
  });
  const { purchasingPower, futureCost } = calculateInflation(inputs);
  const [amount, period, rate] = [
    formatAmount(inputs.amount),
    formatYears(inputs.years),
    formatExactPct(inputs.inflation_pct),
  ];
  const common = {
    card: createCalculatorCard('inflation', inputs),
    lessonSlug: 'inflation',
    variations: [createRateVariation(Math.floor(inputs.inflation_pct), 2)],
  };
  const isAboutPast =
    /\bago\b/.test(text) ||
    questions.some(({ calendarYears }) => calendarYears.some((year) => year < currentYear));
  if (isAboutPast) {
    return {
      ...common,
      answer: `At ${rate} inflation, ${amount} from ${period} ago is like ${formatAmount(futureCost)} today.`,
      reason:
        "This is an estimate from one steady rate, since I don't have the actual price history for those years.",
    };
  }
  const buyingPower = `${amount} will buy what ${formatAmount(purchasingPower)} buys today`;
  const cost = `what costs ${amount} today will cost ${formatAmount(futureCost)}`;
  const [answer, reverse] = /\b(?:cost|price|need|equivalent|keep up)/.test(text)
    ? [cost, buyingPower]
    : [buyingPower, cost];
  return {
    ...common,
    answer: `In ${period}, ${answer}.`,
    reason: `That is with prices rising ${rate} a year. Put the other way, ${reverse}. Money keeps its value only if it earns at least that rate.`,
  };
}
