import type { FundHolders, FundSummary, FundTrends } from '@keelson/core/api/funds';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';

export function useFunds(): UseQueryResult<FundSummary[]> {
  return useQuery({
    queryKey: ['funds', 'list'],
    queryFn: ({ signal }) => getJson<FundSummary[]>('/funds', { signal }),
  });
}

export function useFundTrends(): UseQueryResult<FundTrends> {
  return useQuery({
    queryKey: ['funds', 'trends'],
    queryFn: ({ signal }) => getJson<FundTrends>('/funds/trends', { signal }),
  });
}

export function useFundHolders(symbol: string): UseQueryResult<FundHolders> {
  return useQuery({
    queryKey: ['funds', 'holders', symbol],
    queryFn: ({ signal }) =>
      getJson<FundHolders>(`/tickers/${encodeURIComponent(symbol)}/holders`, { signal }),
  });
}
