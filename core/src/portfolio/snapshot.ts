import type { Quote } from '../api/market';
import { calculateSplitFactor } from '../market/splits';
import { Decimal, sumDecimals } from '../math/decimal';
import { roundAmount } from './lots';
import { findDueSplit, type SplitsBySymbol } from './splitAdjustment';
import type { StoredHolding } from './storedHolding';

type HeldShares = Pick<StoredHolding, 'symbol' | 'quantity' | 'split_adjusted_through'>;

/** A split that the user entered. It counts as a flow unless the market data later confirms it. */
type ManualSplit = { previous_adjusted_through: string; added_quantity: string; price: string };

export type Position = HeldShares & { price: string; manual_split?: ManualSplit };
export type Positions = Position[];

export type Snapshot = {
  /** In New York. */
  date: string;
  total_value: string;
  /** The market value of the shares added on `date`, less that of the shares removed. */
  net_flow: string;
  /** Time-weighted price growth since the first holding, from 1. A flow leaves it unchanged. */
  return_index: number;
  /** Dividends that went ex after `date`, up to and including the next snapshot's date. */
  dividend_income: string;
  /** What `total_value` is made of; null once the snapshot has been set to closing prices. */
  positions: Positions | null;
};

export type SnapshotPrices = {
  quotes: ReadonlyMap<string, Pick<Quote, 'price' | 'is_stale'>>;
  splits: SplitsBySymbol;
};

/**
 * The snapshot of `holdings` on `date`. The move in the value of the previous positions is return,
 * and any other difference is a flow, so a holding enters as a flow when it first has a price.
 */
export function advanceSnapshot(
  previous: Snapshot | undefined,
  holdings: readonly HeldShares[],
  date: string,
  { quotes, splits }: SnapshotPrices,
): Snapshot {
  const previousPositions = restatePositions(previous?.positions ?? [], splits);
  const previousBySymbol = new Map(
    previousPositions.map((position) => [position.symbol, position]),
  );
  const priceShares = (shares: HeldShares): Position[] => {
    const { symbol, quantity, split_adjusted_through } = shares;
    const quote = quotes.get(symbol);
    // A stale quote can be months old, and the move since then would count as return.
    const isEnteredOnDate = split_adjusted_through === date && !previousBySymbol.has(symbol);
    if (isEnteredOnDate && quote?.is_stale) return [];
    const price = quote?.price ?? previousBySymbol.get(symbol)?.price;
    return price === undefined ? [] : [{ symbol, quantity, split_adjusted_through, price }];
  };

  const positions = holdings
    .flatMap(priceShares)
    .map((position) => trackManualSplit(position, previousBySymbol.get(position.symbol), splits));
  const totalValue = sumPositionValues(positions);
  const valueBeforeFlow = sumPositionValues(previousPositions.flatMap(priceShares));
  const correction = reverseConfirmedFlows(previousPositions, splits);
  const earlierFlow = previous?.date === date ? previous.net_flow : 0;
  return {
    date,
    total_value: totalValue.toFixed(),
    net_flow: totalValue.minus(valueBeforeFlow).plus(earlierFlow).minus(correction.flow).toFixed(),
    return_index: previous
      ? calculateReturnIndex(previous, valueBeforeFlow) * correction.growth
      : 1,
    dividend_income: '0',
    positions,
  };
}

/** `snapshot` at newer prices, with no change in what is held. */
export function repriceSnapshot(snapshot: Snapshot, quotes: SnapshotPrices['quotes']): Snapshot {
  const positions = (snapshot.positions ?? []).map((position) => ({
    ...position,
    price: quotes.get(position.symbol)?.price ?? position.price,
  }));
  const value = sumPositionValues(positions);
  return {
    ...snapshot,
    total_value: value.toFixed(),
    return_index: calculateReturnIndex(snapshot, value),
    positions,
  };
}

/** The index after price moves alone take the positions of `snapshot` to `value`. */
export function calculateReturnIndex(snapshot: Snapshot, value: Decimal): number {
  const previousValue = Number(snapshot.total_value);
  return snapshot.return_index * (previousValue > 0 ? value.toNumber() / previousValue : 1);
}

/** Expresses positions in today's shares, as quotes and split-adjusted history are. */
export function restatePositions(positions: Positions, splits: SplitsBySymbol): Positions {
  return positions.map((position) => {
    const dueSplit = findDueSplit(position, splits);
    if (!dueSplit) return position;
    const { symbol, quantity, price, split_adjusted_through } = position;
    const factor = calculateSplitFactor(splits.get(symbol) ?? [], split_adjusted_through);
    return {
      symbol,
      quantity: roundAmount(factor.times(quantity)),
      price: roundAmount(new Decimal(price).div(factor)),
      split_adjusted_through: dueSplit.execution_date,
    };
  });
}

function trackManualSplit(
  position: Position,
  previous: Position | undefined,
  splits: SplitsBySymbol,
): Position {
  if (previous && position.split_adjusted_through > previous.split_adjusted_through) {
    const manualSplit = {
      previous_adjusted_through: previous.split_adjusted_through,
      added_quantity: new Decimal(position.quantity).minus(previous.quantity).toFixed(),
      price: position.price,
    };
    return { ...position, manual_split: manualSplit };
  }
  const isPending =
    previous?.manual_split &&
    Decimal.sub(position.quantity, previous.manual_split.added_quantity).gt(0) &&
    !findConfirmedSplit(previous, splits);
  return isPending ? { ...position, manual_split: previous.manual_split } : position;
}

/** The shares of a confirmed split were no purchase: their flow is taken back and becomes growth. */
function reverseConfirmedFlows(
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

function sumPositionValues(positions: Positions): Decimal {
  return sumDecimals(positions.map(({ quantity, price }) => new Decimal(quantity).times(price)));
}
