import type { CoachStatus } from '@keelson/core/api/coach';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getJson, putJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';

import { coachKeys } from '../api/coachCache';

const LIMIT_POLL_INTERVAL_MS = 60_000;

/** Messages left today, and the consent to a language model if the server has one. */
export function useCoachStatus(): UseQueryResult<CoachStatus> {
  return useQuery({
    queryKey: coachKeys.status,
    queryFn: ({ signal }) => getJson<CoachStatus>('/coach/status', { signal }),
    refetchInterval: ({ state }) =>
      state.data?.remaining_message_count === 0 && LIMIT_POLL_INTERVAL_MS,
  });
}

/** Takes whether consent is granted. */
export function useSaveCoachConsent(): UseMutationResult<CoachStatus, Error, boolean> {
  return useMutation({
    mutationFn: (isGranted) => putJson<CoachStatus>('/coach/consent', { is_granted: isGranted }),
    onSuccess: (status) => queryClient.setQueryData(coachKeys.status, status),
  });
}
