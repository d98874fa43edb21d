import type { Situation, SituationUpdate } from '@keelson/core/api/situation';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getJson, putJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';
import { playSuccessHaptic } from '@/components/haptics';

const SITUATION_QUERY_KEY = ['situation'];

export function useSituation(): UseQueryResult<Situation> {
  return useQuery({
    queryKey: SITUATION_QUERY_KEY,
    queryFn: ({ signal }) => getJson<Situation>('/profile/situation', { signal }),
  });
}

export function useSaveSituation(): UseMutationResult<Situation, Error, SituationUpdate> {
  return useMutation({
    mutationFn: (update: SituationUpdate) => putJson<Situation>('/profile/situation', update),
    onSuccess(situation) {
      playSuccessHaptic();
      queryClient.setQueryData(SITUATION_QUERY_KEY, situation);
      // The plan, the check-up and the suggested lessons all derive from the situation.
      void queryClient.invalidateQueries();
    },
  });
}
