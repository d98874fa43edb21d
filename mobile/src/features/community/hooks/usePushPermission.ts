import { useMutation, useQuery } from '@tanstack/react-query';

import { MEMORY_ONLY, NO_ERROR_TOAST, queryClient } from '@/api/queryClient';
import { useServices, type PushPermission, type PushService } from '@/services/appServices';
import { useUserStorage } from '@/session/userStorage';

import { fetchNotificationSettings, isPushAvailable } from './useNotificationSettings';

const PERMISSION_QUERY_KEY = ['push-permission'];
const HAS_ASKED_STORAGE_KEY = 'hasAskedPushPermission';

/** Read again on return to the foreground, since the phone's settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export async function requestPushPermission(push: PushService): Promise<void> {
  queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
}

/** Returns the function to call after the user shares. Only its first call shows the prompt. */
export function useAskPushPermission(): () => void {
  const { push } = useServices();
  const storage = useUserStorage();
  const { mutate } = useMutation({
    ...NO_ERROR_TOAST,
    async mutationFn() {
      const hasAsked = (await storage.getItem(HAS_ASKED_STORAGE_KEY)) !== null;
      if (hasAsked || (await push.getPermission()) !== 'undetermined') return;
      const settings = await fetchNotificationSettings();
      if (!settings.is_enabled || !isPushAvailable(settings)) return;
      await storage.setItem(HAS_ASKED_STORAGE_KEY, 'true');
      await requestPushPermission(push);
    },
  });
  return () => mutate();
}
