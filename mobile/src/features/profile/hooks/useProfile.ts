import type { Profile, ProfileInput } from '@keelson/core/api/profile';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getJson, putJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';
import { playSuccessHaptic } from '@/components/haptics';

const PROFILE_QUERY_KEY = ['profile'];

export function useProfile(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({ signal }) => getJson<Profile>('/profile', { signal }),
  });
}

export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  return useMutation({
    mutationFn: (input: ProfileInput) => putJson<Profile>('/profile', input),
    onSuccess(profile) {
      playSuccessHaptic();
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      // The plan, the check-up and the invite link all derive from the profile.
      void queryClient.invalidateQueries();
    },
  });
}
