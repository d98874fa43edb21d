import type { FundPosition, PositionChange } from '../api/funds';
import { type ReportedHolding, sumHoldingValues } from './reportedHoldings';

const SPLIT_RATIO_TOLERANCE = 0.001;
/** How far a position's value may move in a quarter for its new share count to pass as a split. */
const MAX_VALUE_CHANGE_IN_SPLIT = 0.3;

export type IdentifiedHolding = ReportedHolding &
  Pick<FundPosition, 'symbol' | 'name' | 'logo_url'>;

/** New shares per old share between the two quarter ends, for each symbol with split data. */
type SplitRatios = ReadonlyMap<string, number>;

type Trade = Pick<FundPosition, 'change' | 'share_change_pct' | 'traded_value_usd'>;

const UNKNOWN_TRADE: Trade = { change: null, share_change_pct: null, traded_value_usd: 0 };

/**
 * Returns the positions of `holdings` in their order, then the sold ones. `previousHoldings` is
 * null when the preceding quarter has no filing; nothing is then labelled, and nothing is sold.
 */
export function buildPositions(
  holdings: readonly IdentifiedHolding[],
  previousHoldings: readonly IdentifiedHolding[] | null,
  splitRatios: SplitRatios,
): FundPosition[] {
  const totalValue = sumHoldingValues(holdings);
  const predecessors = findPredecessors(holdings, previousHoldings ?? []);
  const heldPositions = holdings.map((holding, index) => ({
    ...holding,
    weight_pct: totalValue > 0 ? (100 * holding.value_usd) / totalValue : 0,
    ...(previousHoldings
      ? calculateTrade(holding, predecessors[index], splitRatios)
      : UNKNOWN_TRADE),
  }));
  const stillHeld = new Set(predecessors);
  const soldHoldings = (previousHoldings ?? []).filter((holding) => !stillHeld.has(holding));
  return [...heldPositions, ...soldHoldings.map(buildSoldPosition)];
}

export function countChanges(positions: readonly FundPosition[]): Record<PositionChange, number> {
  const counts = { new: 0, added: 0, reduced: 0, sold: 0, same: 0 };
  for (const { change } of positions) if (change !== null) counts[change] += 1;
  return counts;
}

/** Matches by CUSIP, then by symbol, since a merger or a reverse split replaces the CUSIP. */
function findPredecessors(
  holdings: readonly IdentifiedHolding[],
  previousHoldings: readonly IdentifiedHolding[],
): (IdentifiedHolding | undefined)[] {
  const currentCusips = new Set(holdings.map((holding) => holding.cusip));
  const byCusip = new Map(previousHoldings.map((holding) => [holding.cusip, holding]));
  const unmatchedBySymbol = new Map(
    previousHoldings
      .filter((holding) => holding.symbol !== null && !currentCusips.has(holding.cusip))
      .map((holding) => [holding.symbol, holding]),
  );
  return holdings.map(({ cusip, symbol }) => byCusip.get(cusip) ?? unmatchedBySymbol.get(symbol));
}

function calculateTrade(
  holding: IdentifiedHolding,
  previous: IdentifiedHolding | undefined,
  splitRatios: SplitRatios,
): Trade {
  if (!previous)
    return { change: 'new', share_change_pct: null, traded_value_usd: holding.value_usd };

  const knownRatio = holding.symbol === null ? undefined : splitRatios.get(holding.symbol);
  const previousShares = previous.shares * (knownRatio ?? inferSplitRatio(holding, previous));
  const tradedShares = holding.shares - previousShares;
  // A split pays cash for a fraction of a share.
  if (Math.abs(tradedShares) < 1) return { ...UNKNOWN_TRADE, change: 'same' };
  return {
    change: tradedShares > 0 ? 'added' : 'reduced',
    share_change_pct: (100 * tradedShares) / previousShares,
    traded_value_usd: Math.round((tradedShares * holding.value_usd) / holding.shares),
  };
}

/** Without split data: the shares changed by a whole multiple, and the price moved inversely. */
function inferSplitRatio(holding: ReportedHolding, previous: ReportedHolding): number {
  const shareRatio = holding.shares / previous.shares;
  const multiple = Math.max(shareRatio, 1 / shareRatio);
  const wholeMultiple = Math.round(multiple);
  const isWholeMultiple =
    wholeMultiple >= 2 && Math.abs(multiple / wholeMultiple - 1) < SPLIT_RATIO_TOLERANCE;
  const isValueStable =
    Math.abs(holding.value_usd / previous.value_usd - 1) < MAX_VALUE_CHANGE_IN_SPLIT;
  return isWholeMultiple && isValueStable ? shareRatio : 1;
}

function buildSoldPosition(previous: IdentifiedHolding): FundPosition {
  return {
    ...previous,
    value_usd: 0,
    shares: 0,
    weight_pct: 0,
    change: 'sold',
    share_change_pct: null,
    traded_value_usd: -previous.value_usd,
  };
}
