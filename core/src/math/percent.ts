/** `startValue` must be positive. */
export function calculateChangePct(startValue: number, endValue: number): number {
  return ((endValue - startValue) * 100) / startValue;
}

export function applyChangePct(startValue: number, changePct: number): number {
  return startValue * (1 + changePct / 100);
}

export function calculatePercentageOf(ratePct: number, amount: number): number {
  return (amount * ratePct) / 100;
}
