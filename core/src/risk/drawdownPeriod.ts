/** Indexes into the closes, of which there is one more than there are returns. */
type DrawdownPeriod = { peakIndex: number; troughIndex: number; recoveryIndex: number | null };

/** Locates the maximum drawdown. `recoveryIndex` is null while the peak has not been regained. */
export function findDrawdownPeriod(dailyReturns: readonly number[]): DrawdownPeriod {
  let period: DrawdownPeriod = { peakIndex: 0, troughIndex: 0, recoveryIndex: 0 };
  let peakIndex = 0;
  let fractionOfPeak = 1;
  let minFractionOfPeak = 1;
  for (const [returnIndex, dailyReturn] of dailyReturns.entries()) {
    fractionOfPeak = Math.min(fractionOfPeak * (1 + dailyReturn), 1);
    if (fractionOfPeak === 1) {
      peakIndex = returnIndex + 1;
      period.recoveryIndex ??= peakIndex;
    } else if (fractionOfPeak < minFractionOfPeak) {
      minFractionOfPeak = fractionOfPeak;
      period = { peakIndex, troughIndex: returnIndex + 1, recoveryIndex: null };
    }
  }
  return period;
}
