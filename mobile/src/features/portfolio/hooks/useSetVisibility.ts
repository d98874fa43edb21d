import type { Portfolio, Visibility } from '@keelson/core/api/portfolio';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { putJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';
import { playSuccessHaptic } from '@/components/haptics';

import { PORTFOLIO_QUERY_KEY } from './usePortfolio';

export function useSetVisibility(
  portfolioId: string,
): UseMutationResult<Portfolio, Error, Visibility> {
  return useMutation({
    mutationFn: (visibility: Visibility) =>
      putJson<Portfolio>(`/portfolios/${portfolioId}`, { visibility }),
    onSuccess(portfolio) {
      playSuccessHaptic();
      queryClient.setQueryData(PORTFOLIO_QUERY_KEY, portfolio);
      // Follow requests are accepted or reopened along with the visibility.
      void queryClient.invalidateQueries();
    },
  });
}
