import { calculateSplitFactor } from '../market/splits';
import { Decimal, sumDecimals } from '../math/decimal';
import { roundAmount } from './lots';
import { findDueSplit, type SplitsBySymbol } from './splitAdjustment';
import type { StoredHolding } from './storedHolding';

export type HeldShares = Pick<StoredHolding, 'symbol' | 'quantity' | 'split_adjusted_through'>;

/** A split that the user entered. It counts as a flow unless the market data later confirms it. */
export type ManualSplit = {
  previous_adjusted_through: string;
  added_quantity: string;
  price: string;
};

/** One symbol of a snapshot. `quantity` counts the shares whose price moves are return. */
export type Position = HeldShares & {
  price: string;
  /**
   * Shares that were added, or removed if negative, while the quote was stale. They stay at `price`
   * and outside `quantity` until a fresh quote or that day's close prices their flow.
   */
  pending_quantity?: string;
  manual_split?: ManualSplit;
};
export type Positions = Position[];

/** The shares that the user holds, which is 0 for a holding whose deletion is pending. */
export function getHeldQuantity({ quantity, pending_quantity }: Position): string {
  return pending_quantity ? Decimal.add(quantity, pending_quantity).toFixed() : quantity;
}

/** Without the pending shares. */
export function sumPositionValues(positions: Positions): Decimal {
  return sumDecimals(positions.map(({ quantity, price }) => Decimal.mul(quantity, price)));
}

export function sumPendingValues(positions: Positions): Decimal {
  return sumDecimals(
    positions.flatMap(({ pending_quantity, price }) =>
      pending_quantity ? Decimal.mul(pending_quantity, price) : [],
    ),
  );
}

/** Expresses positions in today's shares, as quotes and split-adjusted history are. */
export function restatePositions(positions: Positions, splits: SplitsBySymbol): Positions {
  return positions.map((position) => {
    const dueSplit = findDueSplit(position, splits);
    if (!dueSplit) return position;
    const { symbol, quantity, pending_quantity, price, split_adjusted_through } = position;
    const factor = calculateSplitFactor(splits.get(symbol) ?? [], split_adjusted_through);
    return {
      symbol,
      quantity: roundAmount(factor.times(quantity)),
      pending_quantity: pending_quantity && roundAmount(factor.times(pending_quantity)),
      price: roundAmount(new Decimal(price).div(factor)),
      split_adjusted_through: dueSplit.execution_date,
    };
  });
}
