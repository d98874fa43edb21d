import type { Quote } from '@keelson/core/api/market';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';
import { MEMORY_ONLY } from '@/api/queryClient';

/** Idle without a `symbol`. The data is null for a symbol that has no price. */
export function useQuote(symbol: string | null | undefined): UseQueryResult<Quote | null> {
  return useQuery({
    queryKey: ['market', 'quote', symbol],
    queryFn: symbol
      ? async ({ signal }) =>
          (await getJson<Quote[]>('/quotes', { params: { symbols: symbol }, signal }))[0] ?? null
      : skipToken,
    ...MEMORY_ONLY,
  });
}
