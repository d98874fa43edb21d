import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getJson } from '@/api/apiClient';

const POLLING_INTERVAL_MS = 60_000;

type MarketQueryOptions = {
  params?: Record<string, string>;
  enabled?: boolean;
  gcTime?: number;
  meta?: Record<string, unknown>;
};

export function getMarketQueryKey(path: string, params: Record<string, string> = {}): unknown[] {
  return ['market', path, params];
}

/** Reads `path`, and polls it while the screen is in front. */
export function useMarketQuery<Data>(
  path: string,
  { params, ...options }: MarketQueryOptions = {},
): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: getMarketQueryKey(path, params),
    queryFn: ({ signal }) => getJson<Data>(path, { params, signal }),
    refetchInterval: POLLING_INTERVAL_MS,
    subscribed: isFocused,
    ...options,
  });
}

export function getTickerPath(symbol: string): `/tickers/${string}` {
  return `/tickers/${encodeURIComponent(symbol)}`;
}
