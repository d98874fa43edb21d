import type { ValuationLabel } from '../api/valuation';
import { Decimal, type DecimalValue } from '../math/decimal';

/** A price less than this fraction away from the intrinsic value is fair. */
export const FAIR_MARGIN = 0.15;

export type PriceComparison = {
  margin_of_safety: number;
  label: Exclude<ValuationLabel, 'not_computable'>;
};

export function compareWithPrice(
  intrinsicValue: DecimalValue,
  price: DecimalValue,
): PriceComparison {
  // Floats would put (7 − 5.95) / 7 just below the threshold.
  const margin = new Decimal(intrinsicValue).minus(price).div(intrinsicValue);
  return { margin_of_safety: margin.toNumber(), label: classifyMargin(margin) };
}

function classifyMargin(margin: Decimal): PriceComparison['label'] {
  if (margin.gte(FAIR_MARGIN)) return 'undervalued';
  return margin.lte(-FAIR_MARGIN) ? 'overvalued' : 'fair';
}
