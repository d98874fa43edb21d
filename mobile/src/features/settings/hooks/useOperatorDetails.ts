import type { OperatorDetails } from '@keelson/core/api/operatorDetails';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';

export function useOperatorDetails(): UseQueryResult<OperatorDetails> {
  return useQuery({
    queryKey: ['operator'],
    queryFn: ({ signal }) => getJson<OperatorDetails>('/operator', { signal }),
  });
}
