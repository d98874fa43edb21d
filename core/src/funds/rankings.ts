import type { SymbolActivity } from '../api/funds';

export const RANKINGS = {
  most_held: { name: 'Most held', countField: 'holder_count' },
  most_bought: { name: 'Most bought', countField: 'buyer_count' },
  most_sold: { name: 'Most sold', countField: 'seller_count' },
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
