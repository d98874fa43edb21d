import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Divider } from '@/components/Divider';
import {
  isPushAvailable,
  useNotificationSettings,
  useSetNotificationsEnabled,
} from '@/features/community/hooks/useNotificationSettings';
import {
  requestPushPermission,
  usePushPermission,
} from '@/features/community/hooks/usePushPermission';
import { useServices } from '@/services/appServices';

import { SwitchRow } from './SwitchRow';

/** On when both the account and the phone allow notifications. Absent if the server sends none. */
export function NotificationSwitch(): ReactElement | null {
  const { push } = useServices();
  const permission = usePushPermission();
  const settings = useNotificationSettings().data;
  const { mutate: setEnabled, isPending, variables: isEnabling } = useSetNotificationsEnabled();
  if (!settings || !isPushAvailable(settings)) return null;

  function toggleNotifications(isOn: boolean): void {
    setEnabled(isOn);
    if (permission === 'undetermined') void requestPushPermission(push);
    if (permission === 'denied') void Linking.openSettings();
  }

  return (
    <>
      <Divider />
      <SwitchRow
        icon={permission === 'denied' ? 'bellOff' : 'bell'}
        tone="primary"
        label="Notifications"
        description={
          permission === 'denied'
            ? 'Off in your phone’s settings. Requests still show in Community.'
            : 'When someone asks to follow'
        }
        isOn={permission === 'granted' && (isPending ? isEnabling : settings.is_enabled)}
        onChange={toggleNotifications}
      />
    </>
  );
}
