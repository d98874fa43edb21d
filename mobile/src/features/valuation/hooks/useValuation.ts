import type { Valuation } from '@keelson/core/api/valuation';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';

export function useValuation(symbol: string): UseQueryResult<Valuation> {
  return useQuery({
    queryKey: ['valuation', symbol],
    queryFn: ({ signal }) =>
      getJson<Valuation>(`/tickers/${encodeURIComponent(symbol)}/valuation`, { signal }),
  });
}
