import type { PricedHolding } from '../api/portfolio';
import { Decimal } from '../math/decimal';

// An exact half can arrive as −87.49999999999999, and must round as it does in PostgreSQL.
const EXACT_DIGIT_COUNT = 13;

type ViewerFigures = Pick<PricedHolding, 'symbol' | 'weight_pct' | 'gain_pct'>;

/** All that a viewer learns of a holding. The rounding keeps the exact cost from being derived. */
export function roundViewerFigures({ symbol, weight_pct, gain_pct }: ViewerFigures): ViewerFigures {
  return { symbol, weight_pct: roundPct(weight_pct, 1), gain_pct: roundPct(gain_pct, 0) };
}

function roundPct(valuePct: number | null, fractionDigits: number): number | null {
  if (valuePct === null) return null;
  const rounded = new Decimal(valuePct)
    .toSignificantDigits(EXACT_DIGIT_COUNT)
    .toDecimalPlaces(fractionDigits);
  return rounded.isZero() ? 0 : rounded.toNumber();
}
