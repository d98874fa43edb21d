import type { CalculatorInputs } from '../api/calculators';
import { calculateGrowth } from './growth';

type FeeDragInputs = Pick<
  CalculatorInputs,
  'amount' | 'monthly_amount' | 'return_pct' | 'years' | 'fee_pct' | 'comparison_fee_pct'
>;

type FeeDrag = {
  endingValue: number;
  comparisonEndingValue: number;
  /** Fees and the growth that they would have earned. Negative when `fee_pct` is the lower fee. */
  extraCost: number;
  firstYearFee: number;
};

/** A fee lowers the yearly return by its own percentage. */
export function calculateFeeDrag(inputs: FeeDragInputs): FeeDrag {
  const calculateEndingValue = (feePct: number): number =>
    calculateGrowth({ ...inputs, return_pct: inputs.return_pct - feePct, compounds_per_year: 1 })
      .endingValue;
  const endingValue = calculateEndingValue(inputs.fee_pct);
  const comparisonEndingValue = calculateEndingValue(inputs.comparison_fee_pct);
  return {
    endingValue,
    comparisonEndingValue,
    extraCost: comparisonEndingValue - endingValue,
    firstYearFee: (inputs.amount * inputs.fee_pct) / 100,
  };
}
