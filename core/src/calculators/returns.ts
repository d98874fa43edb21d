import { calculateChangePct } from '../math/percent';

/** The compound annual growth rate. `startValue` and `years` must be positive. */
export function calculateAnnualizedReturnPct(
  startValue: number,
  endValue: number,
  years: number,
): number {
  return ((endValue / startValue) ** (1 / years) - 1) * 100;
}

/** The gain that recovers a loss of `lossPct`; null for a total loss. */
export function calculateBreakEvenGainPct(lossPct: number): number | null {
  return lossPct >= 100 ? null : calculateChangePct(100 - lossPct, 100);
}

/** Returns null when `returnPct` is not positive. */
export function calculateYearsToMultiply(multiple: number, returnPct: number): number | null {
  return returnPct > 0 ? Math.log(multiple) / Math.log1p(returnPct / 100) : null;
}

/** The growth in purchasing power. `inflationPct` must be above -100. */
export function calculateRealReturnPct(returnPct: number, inflationPct: number): number {
  return calculateChangePct(100 + inflationPct, 100 + returnPct);
}
