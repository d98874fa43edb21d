import type { Valuation } from '@keelson/core/api/valuation';
import { compareWithPrice } from '@keelson/core/valuation/marginOfSafety';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';
import { getTickerPath } from '@/features/market/hooks/marketQueries';
import { useTicker } from '@/features/market/hooks/useTicker';

/** The margin and the label follow the price that the ticker screen shows and polls. */
export function useValuation(symbol: string): UseQueryResult<Valuation> {
  const price = useTicker(symbol).data?.quote?.price;
  return useQuery({
    queryKey: ['valuation', symbol],
    queryFn: ({ signal }) => getJson<Valuation>(`${getTickerPath(symbol)}/valuation`, { signal }),
    select: (valuation) =>
      price && valuation.intrinsic_value
        ? {
            ...valuation,
            ...compareWithPrice(valuation.intrinsic_value, price),
            price,
            reason: null,
          }
        : valuation,
  });
}
