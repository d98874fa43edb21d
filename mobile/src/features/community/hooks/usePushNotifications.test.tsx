import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createInvestor, stubFollowList } from '../../../../jest/communityFixtures';
import { getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { router } from '../../../../jest/fakeRouter';
import { createFakeServices } from '../../../../jest/fakeServices';
import { renderScreen } from '../../../../jest/renderScreen';
import { usePendingRequestCount } from './usePendingRequestCount';
import { usePushNotifications } from './usePushNotifications';

function RequestBadge() {
  usePushNotifications();
  return <Text>{usePendingRequestCount()} waiting</Text>;
}

async function renderWithPermission(permission) {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue(permission);
  stubEndpoint('PUT /notifications/device');
  stubFollowList('GET /followers', { pending: [createInvestor()] });
  renderScreen(<RequestBadge />, { services });
  await screen.findByText('1 waiting');
  return services.push;
}

test('a permitted device is registered', async () => {
  await renderWithPermission('granted');

  await waitFor(() =>
    expect(getRequests('PUT /notifications/device')).toMatchObject([
      { body: { platform: 'ios', token: 'device-token' } },
    ]),
  );
});

test.each(['undetermined', 'denied'])(
  'with permission %s, requests show and nothing is asked',
  async (permission) => {
    const push = await renderWithPermission(permission);

    expect(push.requestPermission).not.toHaveBeenCalled();
    expect(push.getDevice).not.toHaveBeenCalled();
  },
);

test('a tap opens the received requests', async () => {
  const push = await renderWithPermission('granted');
  const [reportTap] = push.addTapListener.mock.lastCall;

  reportTap({ type: 'follow_request' });

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/follow-requests',
    params: { list: 'received' },
  });
});

test('a tap of an unknown type opens nothing', async () => {
  const push = await renderWithPermission('granted');
  const [reportTap] = push.addTapListener.mock.lastCall;

  reportTap({ type: 'other', url: '/settings/delete-account' });

  expect(router.navigate).not.toHaveBeenCalled();
});

test('a notification in the foreground updates the badge', async () => {
  const push = await renderWithPermission('granted');
  const [reportNotification] = push.addReceiveListener.mock.lastCall;
  stubFollowList('GET /followers', {
    pending: [createInvestor(), createInvestor({ id: 'other' })],
  });

  act(() => reportNotification({ type: 'follow_request' }));

  expect(await screen.findByText('2 waiting')).toBeOnTheScreen();
});
