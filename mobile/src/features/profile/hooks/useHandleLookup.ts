import {
  displayNameSchema,
  handleSchema,
  type HandleAvailability,
  type HandleSuggestion,
} from '@keelson/core/api/profile';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getJson } from '@/api/apiClient';
import { MEMORY_ONLY } from '@/api/queryClient';
import { useDebouncedText } from '@/components/fields/useDebouncedText';

/** `unknown` covers an invalid or unchanged handle, and a lookup that failed. */
export type HandleStatus = 'unknown' | 'checking' | 'available' | 'unavailable';

/** A free handle derived from `displayName`, once that name is valid. */
export function useHandleSuggestion(displayName: string): string | undefined {
  const validName = displayNameSchema.safeParse(useDebouncedText(displayName)).data;
  const { data } = useQuery({
    queryKey: ['handle-suggestion', validName],
    queryFn: ({ signal }) =>
      getJson<HandleSuggestion>('/profile/handle-suggestion', {
        params: { display_name: validName },
        signal,
      }),
    enabled: validName !== undefined,
    placeholderData: keepPreviousData,
    ...MEMORY_ONLY,
  });
  return validName === undefined ? undefined : data?.handle;
}

export function useHandleStatus(handle: string): HandleStatus {
  const debouncedHandle = useDebouncedText(handle);
  const { data, isLoading } = useQuery({
    queryKey: ['handle-availability', debouncedHandle],
    queryFn: ({ signal }) =>
      getJson<HandleAvailability>('/profile/handle-availability', {
        params: { handle: debouncedHandle },
        signal,
      }),
    enabled: handleSchema.safeParse(debouncedHandle).success,
    ...MEMORY_ONLY,
  });

  if (!handleSchema.safeParse(handle).success) return 'unknown';
  if (handle !== debouncedHandle || isLoading) return 'checking';
  if (!data) return 'unknown';
  return data.is_available ? 'available' : 'unavailable';
}
