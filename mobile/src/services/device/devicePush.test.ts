import * as Notifications from 'expo-notifications';

import { devicePush } from './devicePush';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function setLaunchNotification(request: object) {
  notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } } as never);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status as never);
  expect(await devicePush.getPermission()).toBe(expected);
});

test.each([
  ['APNs', { trigger: { type: 'push', payload: { path: '/settings' } }, content: { data: null } }],
  ['FCM', { trigger: { type: 'push' }, content: { data: { path: '/settings' } } }],
])('a tap on an %s notification that launched the app is reported once', (_, request) => {
  setLaunchNotification(request);
  const listener = jest.fn();
  devicePush.addTapListener(listener);
  devicePush.addTapListener(listener);
  expect(listener.mock.calls).toEqual([[{ path: '/settings' }]]);
});
