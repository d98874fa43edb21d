import type { ChartRange, PriceChart, TickerDetail } from '@keelson/core/api/ticker';
import type { UseQueryResult } from '@tanstack/react-query';

import { MEMORY_ONLY } from '@/api/queryClient';

import { getTickerPath, useMarketQuery } from './marketQueries';

export function useTicker(symbol: string): UseQueryResult<TickerDetail> {
  return useMarketQuery(getTickerPath(symbol));
}

/** Not persisted: five charts for every ticker ever opened would outgrow the phone's cache. */
export function usePriceChart(symbol: string, range: ChartRange): UseQueryResult<PriceChart> {
  return useMarketQuery(`${getTickerPath(symbol)}/chart`, { params: { range }, ...MEMORY_ONLY });
}
