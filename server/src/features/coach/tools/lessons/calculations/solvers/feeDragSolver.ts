import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateFeeDrag } from '@keelson/core/calculators/feeDrag';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { calculateChangePct } from '@keelson/core/math/percent';
import { pick } from 'es-toolkit';

import { createCalculatorCard } from '../../lessonReferences';
import {
  assumeInvestedAmount,
  type Calculation,
  type CalculationRequest,
  type Solver,
  validateInputs,
} from '../calculation';
import { findNamedCadence } from '../reading/cadences';
import { TIME_SLOTS } from '../reading/timeInputs';
import { assumeReturnPct, describeContributions } from './growthInputs';
import { CONTRIBUTION_SLOT, FEE_SLOT, RETURN_SLOT, STARTING_AMOUNT_SLOT } from './savingSlots';

export const feeDragSolver: Solver = {
  slots: [
    STARTING_AMOUNT_SLOT,
    CONTRIBUTION_SLOT,
    {
      ...FEE_SLOT,
      isCueRequired: false,
      addendCue: /^funds(?: charge| cost| add)?(?: another)? #|# on top/,
    },
    {
      ...FEE_SLOT,
      name: 'comparisonFeePct',
      cue: /\b(?:vs\.?|versus|against|compared (?:to|with)|instead of) #/,
      isCueRequired: false,
    },
    { ...RETURN_SLOT, range: [3.51, 16] },
    ...TIME_SLOTS,
  ],
  cue: /fee|expense|charg|\ber\b|cost/,
  carryFacts: (facts) => pick(facts, ['amount', 'monthlyAmount', 'returnPct', 'years']),
  solve: solveFeeDrag,
};

function solveFeeDrag(request: CalculationRequest): Calculation {
  const { inputs: typed, assumeValue } = request;
  const defaults = COMMON_DEFAULT_INPUTS;
  const feesPct = [
    typed.feePct ?? assumeValue(defaults.fee_pct, `a ${formatExactPct(defaults.fee_pct)} fee`),
    typed.comparisonFeePct ?? 0,
  ];
  const inputs = validateInputs('fee_drag', {
    amount: typed.amount || (typed.monthlyAmount ? 0 : assumeInvestedAmount(request)),
    monthly_amount: typed.monthlyAmount ?? 0,
    fee_pct: Math.max(...feesPct),
    comparison_fee_pct: Math.min(...feesPct),
    return_pct: typed.returnPct ?? assumeReturnPct(request),
    years: typed.years ?? assumeValue(defaults.years, formatYears(defaults.years)),
  });
  const { endingValue, comparisonEndingValue, extraCost, firstYearFee } = calculateFeeDrag(inputs);
  const hasComparison = inputs.comparison_fee_pct > 0;
  const asksForYearlyCost =
    typed.years === undefined ||
    (!typed.monthlyAmount && findNamedCadence(request.latestText) === 'yearly');
  const firstYearGap = firstYearFee - (inputs.amount * inputs.comparison_fee_pct) / 100;
  const firstYearCost =
    asksForYearlyCost && firstYearGap > 0 && inputs.years > 1
      ? `${formatAmount(firstYearGap)} in the first year and `
      : '';
  const comparison = hasComparison
    ? `, compared with a ${formatExactPct(inputs.comparison_fee_pct)} fee`
    : '';
  return {
    answer: `A ${formatExactPct(inputs.fee_pct)} fee on ${describeContributions(inputs, request)} costs you ${firstYearCost}${formatAmount(extraCost)} over ${formatYears(inputs.years)}${comparison}.`,
    reason: `You would end with ${formatAmount(endingValue)} instead of ${formatAmount(comparisonEndingValue)}, or ${formatExactPct(-calculateChangePct(comparisonEndingValue, endingValue), 1)} less.`,
    caveat: 'That counts the fees and the growth they would have earned, before tax and inflation.',
    card: createCalculatorCard('fee_drag', inputs),
    lessonSlug: 'investment-fees',
    variations: [
      `What about a ${formatExactPct(inputs.fee_pct === 0.25 ? 1 : 0.25)} fee?`,
      `What about ${inputs.years === 10 ? 20 : 10} years?`,
    ],
    facts: {
      ...typed,
      amount: inputs.amount,
      returnPct: inputs.return_pct,
      years: inputs.years,
      endValue: endingValue,
    },
    outcomes: hasComparison ? {} : { fees: extraCost },
  };
}
