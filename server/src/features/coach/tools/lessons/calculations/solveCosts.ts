import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import {
  formatAmount,
  formatRate,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import { calculateFeeDrag } from '@keelson/core/calculators/feeDrag';
import { calculateInflation } from '@keelson/core/calculators/inflation';
import { calculateYearsToMultiply } from '@keelson/core/calculators/returns';

import { createCalculatorCard } from '../lessonReferences';
import {
  assumeExampleAmount,
  assumeInvestedAmount,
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
  INFLATION_SLOT,
  RETURN_SLOT,
  STARTING_AMOUNT_SLOT,
} from './growthInputs';
import { solveRealReturn } from './solveArithmetic';
import { solveGrowth } from './solveGrowth';
import { assignFigures } from './typedFigures';

/** A typed rate above this is a return, since fund fees are never this high. */
const MAX_FEE_PCT = 3.5;

const INFLATION_SLOTS = [
  STARTING_AMOUNT_SLOT,
  CONTRIBUTION_SLOT,
  { ...INFLATION_SLOT, isCueRequired: false },
  RETURN_SLOT,
];
const DEFAULT_INFLATION_YEARS = 20;

export function solveFeeDrag(request: CalculationRequest): Calculation {
  const { questions, assumeValue } = request;
  const defaults = COMMON_DEFAULT_INPUTS;
  const typed = assignFigures(questions, [STARTING_AMOUNT_SLOT, CONTRIBUTION_SLOT]);
  const { feesPct, returnPct } = readFeeRates(request);
  const typedYears = findTypedYears(request);
  const inputs = validateInputs('fee_drag', {
    amount: typed.amount ?? (typed.monthlyAmount ? 0 : assumeInvestedAmount(request)),
    monthly_amount: typed.monthlyAmount ?? 0,
    fee_pct: feesPct[0] ?? assumeValue(defaults.fee_pct, `a ${formatRate(defaults.fee_pct)} fee`),
    comparison_fee_pct: feesPct[1] ?? 0,
    return_pct: returnPct ?? assumeReturnPct(request),
    years: typedYears ?? assumeValue(defaults.years, formatYears(defaults.years)),
  });
  const { endingValue, comparisonEndingValue, extraCost, firstYearFee } = calculateFeeDrag(inputs);
  const comparison =
    inputs.comparison_fee_pct > 0 ? `a ${formatRate(inputs.comparison_fee_pct)} fee` : 'no fee';
  const firstYearCost =
    typedYears === undefined && firstYearFee > 0
      ? `${formatAmount(firstYearFee)} in the first year and `
      : '';
  return {
    answer: `A ${formatRate(inputs.fee_pct)} fee on ${describeContributions(inputs)} costs you ${firstYearCost}${formatAmount(extraCost)} over ${formatYears(inputs.years)}, compared with ${comparison}.`,
    reason: `It adds up because every dollar taken also stops growing. You would end with ${formatAmount(endingValue)} instead of ${formatAmount(comparisonEndingValue)}.`,
    card: createCalculatorCard('fee_drag', inputs),
    lessonSlug: 'investment-fees',
    variations: [
      `What about a ${formatRate(inputs.fee_pct === 0.25 ? 1 : 0.25)} fee?`,
      `What about ${inputs.years === 10 ? 20 : 10} years?`,
    ],
  };
}

/** The fees of the latest question that names any, highest first, and the latest return. */
function readFeeRates({ questions }: CalculationRequest): {
  feesPct: number[];
  returnPct: number | undefined;
} {
  const ratesByQuestion = questions.map(({ rates }) => rates.map(({ valuePct }) => valuePct));
  const feesPct = ratesByQuestion
    .map((ratesPct) => ratesPct.filter((ratePct) => ratePct <= MAX_FEE_PCT))
    .findLast((ratesPct) => ratesPct.length > 0);
  return {
    feesPct: feesPct?.sort((first, second) => second - first) ?? [],
    returnPct: ratesByQuestion.flat().findLast((ratePct) => ratePct > MAX_FEE_PCT),
  };
}

export function solveInflation(request: CalculationRequest): Calculation {
  const { questions, text, currentYear, assumeValue } = request;
  const typed = assignFigures(questions, INFLATION_SLOTS);
  const { inflation_pct } = COMMON_DEFAULT_INPUTS;
  const getInflationPct = (): number =>
    typed.inflationPct ??
    assumeValue(inflation_pct, `a steady ${formatRate(inflation_pct)} inflation`);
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
    formatRate(inputs.inflation_pct),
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
