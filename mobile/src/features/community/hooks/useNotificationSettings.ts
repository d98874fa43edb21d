import type { NotificationSettings } from '@keelson/core/api/notifications';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Platform } from 'react-native';

import { getJson, putJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';

const SETTINGS_QUERY = queryOptions({
  queryKey: ['notification-settings'],
  queryFn: ({ signal }) => getJson<NotificationSettings>('/notifications/settings', { signal }),
});

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery(SETTINGS_QUERY);
}

export function fetchNotificationSettings(): Promise<NotificationSettings> {
  return queryClient.fetchQuery(SETTINGS_QUERY);
}

export function useSetNotificationsEnabled(): UseMutationResult<
  NotificationSettings,
  Error,
  boolean
> {
  return useMutation({
    mutationFn: (isEnabled) =>
      putJson<NotificationSettings>('/notifications/settings', { is_enabled: isEnabled }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY.queryKey, settings),
  });
}

/** Whether the server can send to this phone's platform. */
export function isPushAvailable({ platforms }: NotificationSettings): boolean {
  return platforms.includes(Platform.OS === 'ios' ? 'ios' : 'android');
}
