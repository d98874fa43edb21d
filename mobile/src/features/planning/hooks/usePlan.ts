import type { FinancialPlan, Recommendation } from '@keelson/core/api/planning';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';

export function usePlan(): UseQueryResult<FinancialPlan> {
  return useQuery({
    queryKey: ['plan'],
    queryFn: ({ signal }) => getJson<FinancialPlan>('/plan', { signal }),
  });
}

export function useTopRecommendation(): UseQueryResult<Recommendation> {
  return useQuery({
    queryKey: ['top-recommendation'],
    queryFn: ({ signal }) => getJson<Recommendation>('/plan/top-recommendation', { signal }),
  });
}
