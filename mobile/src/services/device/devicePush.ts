import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPermission, PushService } from '../appServices';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const devicePush: PushService = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getDevice() {
    await createAndroidChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: data };
  },

  addTapListener(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(getPayload(response.notification));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  addReceiveListener(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(getPayload(notification)),
    );
    return () => subscription.remove();
  },
};

/** Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Follow requests',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Custom keys sent directly through APNs arrive in `trigger.payload`, not in `content.data`. */
function getPayload({ request }: Notifications.Notification): Record<string, unknown> {
  const { trigger, content } = request;
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...apnsPayload, ...content.data };
}
