import type { PortfolioAnalysis } from '@keelson/core/api/analysis';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';

export function usePortfolioAnalysis(): UseQueryResult<PortfolioAnalysis> {
  return useQuery({
    queryKey: ['portfolio-analysis'],
    queryFn: ({ signal }) => getJson<PortfolioAnalysis>('/portfolio-analysis', { signal }),
  });
}
