import type { Dividend } from './dividends';

/** Daily values in parallel arrays, oldest first. The arrays are shared: never change them. */
export type PriceHistory = {
  dates: readonly string[];
  /** Adjusted for splits only. */
  closes: readonly number[];
  /** Also adjusted for reinvested dividends, and scaled so that the last value is the last close. */
  totalReturnCloses: readonly number[];
  /** False when dividends could not be loaded, so `totalReturnCloses` shows price change only. */
  includesDividends: boolean;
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

/** Reinvests each dividend at the first close on or after its ex-dividend date. */
export function calculateTotalReturnCloses(
  { dates, closes }: Pick<PriceHistory, 'dates' | 'closes'>,
  dividends: readonly Dividend[],
): readonly number[] {
  if (dividends.length === 0) return closes;
  const amountsByIndex = new Map<number, number>();
  for (const { ex_dividend_date, amount } of dividends) {
    const previousIndex = findDateIndex(dates, ex_dividend_date);
    const index = dates[previousIndex] === ex_dividend_date ? previousIndex : previousIndex + 1;
    amountsByIndex.set(index, (amountsByIndex.get(index) ?? 0) + amount);
  }

  const adjustedCloses = closes.slice();
  let factor = 1;
  for (let index = closes.length - 1; index >= 0; index -= 1) {
    const close = closes[index] ?? 0;
    adjustedCloses[index] = close * factor;
    factor *= close / (close + (amountsByIndex.get(index) ?? 0));
  }
  return adjustedCloses;
}
