import type { FundHolder, SymbolActivity } from '../api/funds';

export const RANKINGS = {
  most_held: { verb: 'held', countField: 'holder_count' },
  most_bought: { verb: 'bought', countField: 'buyer_count' },
  most_sold: { verb: 'sold', countField: 'seller_count' },
} as const;

export type Ranking = keyof typeof RANKINGS;

/** Highest count first, without zeros. Equal counts keep their order. */
export function rankActivity(
  activity: readonly SymbolActivity[],
  ranking: Ranking,
): SymbolActivity[] {
  const { countField } = RANKINGS[ranking];
  return activity
    .filter((entry) => entry[countField] > 0)
    .sort((first, second) => second[countField] - first[countField]);
}

/** The funds that hold a symbol, in their order, or that bought or sold it, largest trade first. */
export function listHoldersByRanking(
  holders: readonly FundHolder[],
  ranking: Ranking,
): FundHolder[] {
  if (ranking === 'most_held') return holders.filter(({ position }) => position.shares > 0);
  const direction = ranking === 'most_bought' ? 1 : -1;
  const getTradeSize = ({ position }: FundHolder): number => direction * position.traded_value_usd;
  return holders
    .filter((holder) => getTradeSize(holder) > 0)
    .sort((first, second) => getTradeSize(second) - getTradeSize(first));
}
