import type { Dividend } from './dividends';

/** Daily values in parallel arrays, oldest first. The arrays are shared: never change them. */
export type PriceHistory = {
  dates: readonly string[];
  /** Adjusted for splits only. A typed array keeps thousands of cached histories off the heap. */
  closes: Float64Array;
  /** Oldest first. Null when they could not be loaded, so a return is the price change only. */
  dividends: readonly Dividend[] | null;
};

/** The index of the last of the ascending `dates` that is on or before `date`, or -1. */
export function findDateIndex(dates: readonly string[], date: string): number {
  let lowIndex = 0;
  let highIndex = dates.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((dates[middleIndex] ?? '') <= date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

/** `findDateIndex` for each of the ascending `targetDates`, in one pass over `dates`. */
export function findDateIndexes(
  dates: readonly string[],
  targetDates: readonly string[],
): number[] {
  let index = findDateIndex(dates, targetDates[0] ?? '');
  return targetDates.map((targetDate) => {
    while (index + 1 < dates.length && (dates[index + 1] ?? '') <= targetDate) index += 1;
    return index;
  });
}

/** The last close on or before `date`; undefined before the history starts. */
export function findCloseOnOrBefore(
  history: Pick<PriceHistory, 'dates' | 'closes'>,
  date: string,
): number | undefined {
  return history.closes[findDateIndex(history.dates, date)];
}

/**
 * The closes from `startIndex` on, with each dividend reinvested at the first close on or after its
 * ex-dividend date. They are scaled so that the last value is the last close.
 */
export function calculateTotalReturnCloses(history: PriceHistory, startIndex = 0): Float64Array {
  const adjustedCloses = history.closes.slice(startIndex);
  for (const [exDateIndex, amount] of sumDividendsByIndex(history, startIndex)) {
    const close = history.closes[exDateIndex];
    if (close === undefined) continue;
    const factor = close / (close + amount);
    for (let index = 0; index < exDateIndex - startIndex; index += 1) {
      adjustedCloses[index] = (adjustedCloses[index] ?? NaN) * factor;
    }
  }
  return adjustedCloses;
}

/** The dividends after `startIndex`, by the index of the close at which each is reinvested. */
function sumDividendsByIndex(
  { dates, dividends }: PriceHistory,
  startIndex: number,
): Map<number, number> {
  const amountsByIndex = new Map<number, number>();
  for (const { ex_dividend_date, amount } of dividends ?? []) {
    if (ex_dividend_date <= (dates[startIndex] ?? '')) continue;
    const previousIndex = findDateIndex(dates, ex_dividend_date);
    const index = dates[previousIndex] === ex_dividend_date ? previousIndex : previousIndex + 1;
    amountsByIndex.set(index, (amountsByIndex.get(index) ?? 0) + amount);
  }
  return amountsByIndex;
}
