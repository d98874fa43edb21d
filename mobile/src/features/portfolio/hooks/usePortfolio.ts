import type { UsdRatesReply } from '@keelson/core/api/holdings';
import type { Portfolio, Sparklines, ValueHistory, ValueRange } from '@keelson/core/api/portfolio';
import type { UsdRates } from '@keelson/core/portfolio/currencies';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getJson } from '@/api/apiClient';

export const PORTFOLIO_QUERY_KEY = ['portfolio'];

const PRICE_REFRESH_INTERVAL_MS = 60_000;

export function usePortfolio(): UseQueryResult<Portfolio> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: PORTFOLIO_QUERY_KEY,
    queryFn: async ({ signal }) => (await getJson<[Portfolio]>('/portfolios', { signal }))[0],
    refetchInterval: isFocused && PRICE_REFRESH_INTERVAL_MS,
    refetchOnReconnect: 'always',
  });
}

export function useValueHistory(
  portfolioId: string,
  range: ValueRange,
): UseQueryResult<ValueHistory> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['value-history', portfolioId, range],
    queryFn: ({ signal }) =>
      getJson<ValueHistory>(`/portfolios/${portfolioId}/history`, { params: { range }, signal }),
    refetchInterval: isFocused && PRICE_REFRESH_INTERVAL_MS,
    refetchOnReconnect: 'always',
  });
}

/** Empty until loaded: rows are complete without their trend lines. */
export function useHoldingSparklines(portfolioId: string): Sparklines {
  const { data = {} } = useQuery({
    queryKey: ['holding-sparklines', portfolioId],
    queryFn: ({ signal }) =>
      getJson<Sparklines>(`/portfolios/${portfolioId}/sparklines`, { signal }),
  });
  return data;
}

/** Loads the rates only if one of `currencies` needs them. */
export function useUsdRates(currencies: string[]): UsdRates {
  const { data = {} } = useQuery({
    queryKey: ['exchange-rates'],
    queryFn: ({ signal }) => getJson<UsdRatesReply>('/exchange-rates', { signal }),
    enabled: currencies.some((currency) => currency !== 'USD'),
  });
  return new Map(Object.entries(data));
}
