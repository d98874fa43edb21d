import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateFeeDrag } from '@keelson/core/calculators/feeDrag';
import { formatExactPct } from '@keelson/core/formatting/numbers';

import { createCalculatorCard } from '../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  findTypedYears,
  validateInputs,
} from './calculation';
import {
  assumeReturnPct,
  CONTRIBUTION_SLOT,
  describeContributions,
  STARTING_AMOUNT_SLOT,
} from './growthInputs';
import { assignFigures } from './typedFigures';

/** A typed rate above this is a return, since fund fees are never this high. */
const MAX_FEE_PCT = 3.5;

export function solveFeeDrag(request: CalculationRequest): Calculation {
  const { questions, assumeValue } = request;
  const defaults = COMMON_DEFAULT_INPUTS;
  const typed = assignFigures(questions, [STARTING_AMOUNT_SLOT, CONTRIBUTION_SLOT]);
  const { feesPct, returnPct } = readFeeRates(request);
  const typedYears = findTypedYears(request);
  const inputs = validateInputs('fee_drag', {
    amount: typed.amount ?? (typed.monthlyAmount ? 0 : assumeInvestedAmount(request)),
    monthly_amount: typed.monthlyAmount ?? 0,
    fee_pct:
      feesPct[0] ?? assumeValue(defaults.fee_pct, `a ${formatExactPct(defaults.fee_pct)} fee`),
    comparison_fee_pct: feesPct[1] ?? 0,
    return_pct: returnPct ?? assumeReturnPct(request),
    years: typedYears ?? assumeValue(defaults.years, formatYears(defaults.years)),
  });
  const { endingValue, comparisonEndingValue, extraCost, firstYearFee } = calculateFeeDrag(inputs);
  const comparison =
    inputs.comparison_fee_pct > 0 ? `a ${formatExactPct(inputs.comparison_fee_pct)} fee` : 'no fee';
  const firstYearCost =
    typedYears === undefined && firstYearFee > 0
      ? `${formatAmount(firstYearFee)} in the first year and `
      : '';
  return {
    answer: `A ${formatExactPct(inputs.fee_pct)} fee on ${describeContributions(inputs)} costs you ${firstYearCost}${formatAmount(extraCost)} over ${formatYears(inputs.years)}, compared with ${comparison}.`,
    reason: `It adds up because every dollar taken also stops growing. You would end with ${formatAmount(endingValue)} instead of ${formatAmount(comparisonEndingValue)}.`,
    card: createCalculatorCard('fee_drag', inputs),
    lessonSlug: 'investment-fees',
    variations: [
      `What about a ${formatExactPct(inputs.fee_pct === 0.25 ? 1 : 0.25)} fee?`,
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
