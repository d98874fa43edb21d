import { FOLLOW_REQUEST_NOTIFICATION } from '@keelson/core/api/notifications';
import { HOUR_MS } from '@keelson/core/math/timeUnits';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { putJson } from '@/api/apiClient';
import { MEMORY_ONLY } from '@/api/queryClient';
import { useServices, type PushListener, type PushService } from '@/services/appServices';

import { openFollowRequests } from '../communityRoutes';
import { refreshCommunity } from './communityQueries';
import { usePushPermission } from './usePushPermission';

const REGISTRATION_LIFETIME_MS = HOUR_MS;

/** Runs while signed in: registers the device and opens tapped notifications. */
export function usePushNotifications(): void {
  const { push } = useServices();
  const permission = usePushPermission();

  // As a query, it is repeated on reconnect and in the foreground, which picks up a changed token.
  useQuery({
    ...MEMORY_ONLY,
    queryKey: ['push-registration'],
    queryFn: () => registerDevice(push),
    enabled: permission === 'granted',
    staleTime: REGISTRATION_LIFETIME_MS,
  });

  useEffect(() => push.addTapListener(openNotification), [push]);
  useEffect(() => push.addReceiveListener(() => void refreshCommunity()), [push]);
}

async function registerDevice(push: PushService): Promise<null> {
  await putJson('/notifications/device', await push.getDevice());
  return null;
}

const openNotification: PushListener = ({ type }) => {
  if (type === FOLLOW_REQUEST_NOTIFICATION) openFollowRequests();
};
