import type { Quote } from '../api/market';
import { Decimal, sumDecimals } from '../math/decimal';
import { findEnteredSplit, findUnconfirmedSplit, reverseConfirmedFlows } from './manualSplits';
import {
  type HeldShares,
  type Position,
  type Positions,
  restatePositions,
  sumPendingValues,
  sumPositionValues,
} from './positions';
import type { SplitsBySymbol } from './splitAdjustment';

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
  prices: SnapshotPrices,
): Snapshot {
  const previousPositions = restatePositions(previous?.positions ?? [], prices.splits);
  const positions = listPositions(holdings, previousPositions, prices);
  const totalValue = sumPositionValues(positions).plus(sumPendingValues(positions));
  const beforeFlow = previous
    ? revalueSnapshot(previous, sumQuotedValues(previousPositions, prices.quotes))
    : { total_value: '0', return_index: 1 };
  const correction = reverseConfirmedFlows(previousPositions, prices.splits);
  const earlierFlow = previous?.date === date ? previous.net_flow : 0;
  const flow = totalValue.minus(beforeFlow.total_value);
  return {
    date,
    total_value: totalValue.toFixed(),
    net_flow: flow.plus(earlierFlow).minus(correction.flow).toFixed(),
    return_index: beforeFlow.return_index * correction.growth,
    dividend_income: '0',
    positions,
  };
}

/** The totals of `snapshot` at newer prices, with no change in what is held. */
export function repriceSnapshot(snapshot: Snapshot, quotes: SnapshotPrices['quotes']): Snapshot {
  const positionValue = sumQuotedValues(snapshot.positions ?? [], quotes);
  return { ...snapshot, ...revalueSnapshot(snapshot, positionValue), positions: null };
}

/** The totals after price moves alone take `sumPositionValues` of `snapshot` to `positionValue`. */
export function revalueSnapshot(
  snapshot: Snapshot,
  positionValue: Decimal,
): Pick<Snapshot, 'total_value' | 'return_index'> {
  const pendingValue = sumPendingValues(snapshot.positions ?? []);
  const previousValue = Decimal.sub(snapshot.total_value, pendingValue).toNumber();
  const growth = previousValue > 0 ? positionValue.toNumber() / previousValue : 1;
  return {
    total_value: positionValue.plus(pendingValue).toFixed(),
    return_index: snapshot.return_index * growth,
  };
}

function listPositions(
  holdings: readonly HeldShares[],
  previousPositions: Positions,
  prices: SnapshotPrices,
): Positions {
  const previousBySymbol = new Map(
    previousPositions.map((position) => [position.symbol, position]),
  );
  const heldSymbols = new Set(holdings.map(({ symbol }) => symbol));
  const deletedHoldings = previousPositions
    .filter(({ symbol }) => !heldSymbols.has(symbol))
    .map((position) => ({ ...position, quantity: '0' }));
  return [...holdings, ...deletedHoldings]
    .flatMap((shares) => buildPosition(shares, previousBySymbol.get(shares.symbol), prices) ?? [])
    .filter(({ quantity, pending_quantity }) => quantity !== '0' || pending_quantity);
}

/** Undefined for a symbol that has never had a price. */
function buildPosition(
  shares: HeldShares,
  previous: Position | undefined,
  { quotes, splits }: SnapshotPrices,
): Position | undefined {
  const { symbol, split_adjusted_through } = shares;
  const quote = quotes.get(symbol);
  const price = quote?.price ?? previous?.price;
  if (price === undefined) return undefined;

  const enteredSplit = previous && findEnteredSplit(shares, price, previous);
  // A stale quote can be months old, and the move since then would count as return.
  const isFlowPending = quote?.is_stale && !enteredSplit;
  const quantity = isFlowPending ? (previous?.quantity ?? '0') : shares.quantity;
  const pendingQuantity = Decimal.sub(shares.quantity, quantity);
  return {
    symbol,
    quantity,
    split_adjusted_through,
    price,
    pending_quantity: pendingQuantity.isZero() ? undefined : pendingQuantity.toFixed(),
    manual_split: enteredSplit ?? (previous && findUnconfirmedSplit(quantity, previous, splits)),
  };
}

/** A position without a quote keeps its price. */
function sumQuotedValues(positions: Positions, quotes: SnapshotPrices['quotes']): Decimal {
  return sumDecimals(
    positions.map(({ symbol, quantity, price }) =>
      Decimal.mul(quantity, quotes.get(symbol)?.price ?? price),
    ),
  );
}
