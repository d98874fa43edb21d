import { Decimal } from '../math/decimal';
import {
  getHeldQuantity,
  type HeldShares,
  type ManualSplit,
  type Position,
  type Positions,
  sumPositionValues,
} from './positions';
import { findDueSplit, type SplitsBySymbol } from './splitAdjustment';

/** The split that the user has entered since `previous`, which must reflect every reported split. */
export function findEnteredSplit(
  shares: HeldShares,
  price: string,
  previous: Position,
): ManualSplit | undefined {
  const previousQuantity = getHeldQuantity(previous);
  if (
    shares.split_adjusted_through <= previous.split_adjusted_through ||
    previousQuantity === '0'
  ) {
    return undefined;
  }
  return {
    previous_adjusted_through: previous.split_adjusted_through,
    added_quantity: Decimal.sub(shares.quantity, previousQuantity).toFixed(),
    price,
  };
}

/** The manual split of `previous`, while it is unconfirmed and `quantity` exceeds its shares. */
export function findUnconfirmedSplit(
  quantity: string,
  previous: Position,
  splits: SplitsBySymbol,
): ManualSplit | undefined {
  const split = previous.manual_split;
  if (!split || findConfirmedSplit(previous, splits)) return undefined;
  return new Decimal(quantity).gt(split.added_quantity) ? split : undefined;
}

/** The shares of a confirmed split were no purchase: their flow is taken back and becomes growth. */
export function reverseConfirmedFlows(
  positions: Positions,
  splits: SplitsBySymbol,
): { flow: Decimal; growth: number } {
  let flow = new Decimal(0);
  let addedValue = new Decimal(0);
  for (const position of positions) {
    const split = findConfirmedSplit(position, splits);
    if (!split) continue;
    flow = flow.plus(Decimal.mul(split.added_quantity, split.price));
    addedValue = addedValue.plus(Decimal.mul(split.added_quantity, position.price));
  }
  if (addedValue.isZero()) return { flow, growth: 1 };
  const value = sumPositionValues(positions);
  return { flow, growth: value.div(value.minus(addedValue)).toNumber() };
}

function findConfirmedSplit(
  { symbol, manual_split }: Position,
  splits: SplitsBySymbol,
): ManualSplit | undefined {
  if (!manual_split) return undefined;
  const isReported = findDueSplit(
    { symbol, split_adjusted_through: manual_split.previous_adjusted_through },
    splits,
  );
  return isReported ? manual_split : undefined;
}
