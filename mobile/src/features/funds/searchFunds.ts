import type { FundSummary } from '@keelson/core/api/funds';

/** Keeps the funds whose name, manager or top holdings contain every word of `searchText`. */
export function searchFunds(funds: FundSummary[], searchText: string): FundSummary[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return funds.filter(({ name, manager, top_positions }) => {
    const holdingNames = top_positions.flatMap((position) => [position.symbol, position.name]);
    const searchableText = [name, manager, ...holdingNames].join(' ').toLowerCase();
    return words.every((word) => searchableText.includes(word));
  });
}
