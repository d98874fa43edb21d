import type { StarterQuestion } from '@keelson/core/api/coach';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';

import { coachKeys } from '../api/coachCache';

export function useStarterQuestions(): UseQueryResult<StarterQuestion[]> {
  return useQuery({
    queryKey: coachKeys.starterQuestions,
    queryFn: ({ signal }) => getJson<StarterQuestion[]>('/coach/starter-questions', { signal }),
    // They follow the holdings and the situation, which other screens edit.
    staleTime: 0,
  });
}
