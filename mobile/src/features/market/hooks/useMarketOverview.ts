import type { Headline } from '@keelson/core/api/market';
import type { BenchmarkQuote, MarketOverview } from '@keelson/core/api/marketOverview';
import type { UseQueryResult } from '@tanstack/react-query';

import { MEMORY_ONLY } from '@/api/queryClient';

import { getTickerPath, useMarketQuery } from './marketQueries';

export function useMarketOverview(): UseQueryResult<MarketOverview> {
  return useMarketQuery('/market/overview');
}

export function useIndexQuotes(): UseQueryResult<BenchmarkQuote[]> {
  return useMarketQuery('/market/indexes');
}

/** For the whole market when `symbol` is null. */
export function useHeadlines(symbol: string | null): UseQueryResult<Headline[]> {
  return useMarketQuery(
    `${symbol === null ? '/market' : getTickerPath(symbol)}/headlines`,
    MEMORY_ONLY,
  );
}
