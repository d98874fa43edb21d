import { calculateSplitFactor, type Split } from '../market/splits';
import { Decimal } from '../math/decimal';
import { roundAmount } from './lots';
import type { StoredHolding } from './storedHolding';

export type SplitsBySymbol = ReadonlyMap<string, readonly Split[]>;

type AdjustableHolding = Pick<
  StoredHolding,
  'symbol' | 'quantity' | 'avg_cost' | 'split_adjusted_through'
>;

/** The latest split that `holding` does not reflect yet. */
export function findDueSplit(
  holding: Pick<StoredHolding, 'symbol' | 'split_adjusted_through'>,
  splits: SplitsBySymbol,
): Split | undefined {
  const latestSplit = splits.get(holding.symbol)?.at(-1);
  return latestSplit && latestSplit.execution_date > holding.split_adjusted_through
    ? latestSplit
    : undefined;
}

/** Restates quantity and cost in today's shares. A second call changes nothing. */
export function adjustForSplits<Adjustable extends AdjustableHolding>(
  holding: Adjustable,
  splits: SplitsBySymbol,
): Adjustable {
  const dueSplit = findDueSplit(holding, splits);
  if (!dueSplit) return holding;
  const factor = calculateSplitFactor(
    splits.get(holding.symbol) ?? [],
    holding.split_adjusted_through,
  );
  return {
    ...holding,
    quantity: roundAmount(factor.times(holding.quantity)),
    avg_cost: roundAmount(new Decimal(holding.avg_cost).div(factor)),
    split_adjusted_through: dueSplit.execution_date,
  };
}

type CostedShares = Pick<StoredHolding, 'quantity' | 'avg_cost'>;

/**
 * Whether an edit enters a split that the market data has not reported: the quantity changes by a
 * tenth or more, and the total cost stays the same to within rounding.
 */
export function isManualSplit(before: CostedShares, after: CostedShares): boolean {
  const quantityRatio = new Decimal(after.quantity).div(before.quantity);
  const totalCostRatio = quantityRatio.times(after.avg_cost).div(before.avg_cost);
  return quantityRatio.minus(1).abs().gte(0.1) && totalCostRatio.minus(1).abs().lt(0.001);
}
