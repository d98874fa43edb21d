import { Decimal } from '../math/decimal';
import type { PriceHistory } from './priceHistory';

/** From `execution_date` on, every `split_from` old shares trade as `split_to` new ones. */
export type Split = { execution_date: string; split_from: number; split_to: number };

/** New shares per old share, over the splits after `afterDate` and up to `throughDate`. */
export function calculateSplitFactor(
  splits: readonly Split[],
  afterDate: string,
  throughDate?: string,
): Decimal {
  return splits
    .filter(({ execution_date }) => execution_date > afterDate)
    .filter(({ execution_date }) => throughDate === undefined || execution_date <= throughDate)
    .reduce((factor, split) => factor.times(split.split_to).div(split.split_from), new Decimal(1));
}

/**
 * On the day of a split, an upstream may or may not have adjusted the previous close yet. It is
 * taken as unadjusted when dividing it by `splitFactor` brings it nearer to `postSplitPrice`.
 */
export function isPreSplitPrice(
  price: number,
  postSplitPrice: number,
  splitFactor: number,
): boolean {
  const logRatio = Math.log(price / postSplitPrice);
  return Math.abs(logRatio - Math.log(splitFactor)) < Math.abs(logRatio);
}

/**
 * Restates closes that were fetched on `fetchedDate` in shares after `executedSplits`. For a split
 * on that very date, the next price (or else `currentPrice`) shows whether they were adjusted.
 */
export function alignClosesWithSplits(
  { dates, closes }: Pick<PriceHistory, 'dates' | 'closes'>,
  executedSplits: readonly Split[],
  fetchedDate: string,
  currentPrice?: number,
): Float64Array {
  let alignedCloses = closes;
  for (const { execution_date, split_from, split_to } of executedSplits) {
    if (execution_date < fetchedDate) continue;
    const factor = split_to / split_from;
    const preSplitCount = dates.filter((date) => date < execution_date).length;
    const lastClose = alignedCloses[preSplitCount - 1] ?? NaN;
    const nextPrice = alignedCloses[preSplitCount] ?? currentPrice ?? lastClose;
    if (execution_date > fetchedDate || isPreSplitPrice(lastClose, nextPrice, factor)) {
      alignedCloses = alignedCloses.map((close, index) =>
        index < preSplitCount ? close / factor : close,
      );
    }
  }
  return alignedCloses;
}
