import type { ChartRange, PriceChart, TickerDetail } from '@keelson/core/api/ticker';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MEMORY_ONLY, queryClient } from '@/api/queryClient';

import { getTickerPath, useMarketQuery } from './marketQueries';

const MAX_CACHED_TICKER_COUNT = 60;

export function useTicker(symbol: string): UseQueryResult<TickerDetail> {
  useEffect(evictOldTickers, []);
  return useMarketQuery(getTickerPath(symbol));
}

/** Not persisted: five charts for every ticker ever opened would outgrow the phone's cache. */
export function usePriceChart(symbol: string, range: ChartRange): UseQueryResult<PriceChart> {
  return useMarketQuery(`${getTickerPath(symbol)}/chart`, { params: { range }, ...MEMORY_ONLY });
}

/** Tickers are persisted for offline reading, and would otherwise pile up for good. */
function evictOldTickers(): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({
      queryKey: ['market'],
      type: 'inactive',
      predicate: ({ queryKey }) => /^\/tickers\/[^/]+$/.test(String(queryKey[1])),
    })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_CACHED_TICKER_COUNT)
    .forEach((query) => cache.remove(query));
}
