import type { PriceFreshness } from '@keelson/core/api/market';
import { combineFreshness } from '@keelson/core/market/freshness';

import { loadHoldingsSource, PROFILE_SOURCE } from '../sources';
import type { Source, ToolContext } from '../tool';
import type { PlanningContext } from './planningContext';

export async function listPriceSources(
  { market }: ToolContext,
  prices: Iterable<PriceFreshness>,
): Promise<Source[]> {
  const freshness = combineFreshness(prices);
  if (!freshness) return [];
  const { is_sample_data } = await market.getStatus();
  const title = is_sample_data ? 'Sample prices' : 'Market prices';
  return [
    {
      title: freshness.is_stale ? `${title}, last known` : title,
      as_of: freshness.as_of,
      url: null,
    },
  ];
}

export async function loadInvestorSources(context: PlanningContext): Promise<Source[]> {
  const hasHoldings = context.investor.portfolio.holdings.length > 0;
  return [PROFILE_SOURCE, ...(hasHoldings ? [await loadHoldingsSource(context)] : [])];
}
