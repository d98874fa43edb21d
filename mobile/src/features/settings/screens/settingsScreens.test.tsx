import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { useSessionStore } from '@/session/sessionStore';

import { failEndpoint, getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { createFakeServices } from '../../../../jest/fakeServices';
import { stubPortfolio } from '../../../../jest/portfolioFixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { InviteScreen } from './InviteScreen';
import { SettingsScreen } from './SettingsScreen';

const PROFILE = {
  id: 'test-user',
  handle: 'daniel',
  display_name: 'Daniel',
  goals: ['retirement'],
  horizon_years: 25,
  risk_answers: [4, 4, 4, 4, 4],
  risk_score: 20,
  risk_band: 'aggressive',
};
const PUSH_SETTINGS = { is_enabled: true, platforms: ['ios', 'android'] };

/** Presses the last match, which is the one in an open sheet. */
const pressButton = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const findSwitch = (name, checked) => screen.findByRole('switch', { name, checked });

function renderSettings(permission = 'undetermined') {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue(permission);
  return renderScreen(<SettingsScreen />, { services });
}

/** Shares the link, and waits for the check that may ask for permission. */
async function shareLink() {
  const countFinishedMutations = () =>
    queryClient.getMutationCache().findAll({ status: 'success' }).length;
  const expectedCount = countFinishedMutations() + 1;
  await pressButton('Share');
  await waitFor(() => expect(countFinishedMutations()).toBe(expectedCount));
}

beforeEach(() => {
  stubEndpoint('GET /profile', PROFILE);
  stubEndpoint('GET /operator', { public_url: null, support_email: 'help@keelson.example' });
  stubEndpoint('GET /notifications/settings', PUSH_SETTINGS);
  stubEndpoint('PUT /notifications/settings', ({ body }) => ({ ...PUSH_SETTINGS, ...body }));
  stubPortfolio([], { visibility: 'private' });
});

describe('Settings', () => {
  test('signs out even when the profile does not load', async () => {
    failEndpoint('GET /profile');
    renderSettings();
    await screen.findByText('Retry');

    await pressButton('Sign out');
    await pressButton('Sign out');

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
  });

  test("opens an email to the operator's contact", async () => {
    renderSettings();

    fireEvent.press(await screen.findByText('Contact us'));

    expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@keelson.example');
  });

  test('withdraws the consent to a language model', async () => {
    const createStatus = (consent) => ({
      language_model: { provider_name: 'Example AI', consent },
    });
    stubEndpoint('GET /coach/status', createStatus('granted'));
    stubEndpoint('PUT /coach/consent', createStatus('declined'));
    renderSettings();

    fireEvent.press(await findSwitch('Let an AI model help', true));

    await findSwitch('Let an AI model help', false);
    expect(getRequests('PUT /coach/consent')).toMatchObject([{ body: { is_granted: false } }]);
  });
});

describe('the notifications switch', () => {
  test('asks for permission when it is turned on', async () => {
    const { services } = renderSettings('undetermined');

    fireEvent.press(await findSwitch('Notifications', false));

    await findSwitch('Notifications', true);
    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('saves the choice when it is turned off', async () => {
    renderSettings('granted');

    fireEvent.press(await findSwitch('Notifications', true));

    await findSwitch('Notifications', false);
    expect(getRequests('PUT /notifications/settings')).toMatchObject([
      { body: { is_enabled: false } },
    ]);
  });

  test("opens the phone's settings after a denial", async () => {
    renderSettings('denied');

    fireEvent.press(await screen.findByText(/Requests still show in Community/));

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });
});

describe('sharing', () => {
  test.each([
    ['https://keelson.example/', 'https://keelson.example/invite/daniel'],
    [null, 'http://api.test/invite/daniel'],
  ])('with public_url %s sends the link %s', async (public_url, expectedLink) => {
    stubEndpoint('GET /operator', { public_url, support_email: null });
    const { services } = renderScreen(<InviteScreen />);

    await shareLink();

    expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining(expectedLink));
  });

  test('the link asks for push permission the first time only', async () => {
    const { services } = renderScreen(<InviteScreen />);
    services.push.requestPermission.mockResolvedValue('undetermined');

    await shareLink();
    await shareLink();

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the link asks for nothing when the server sends no push', async () => {
    stubEndpoint('GET /notifications/settings', { is_enabled: true, platforms: [] });
    const { services } = renderScreen(<InviteScreen />);

    await shareLink();

    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });

  test('the portfolio asks for push permission', async () => {
    stubEndpoint('PUT /portfolios/:id');
    const { services } = renderScreen(<InviteScreen />);

    fireEvent.press(await screen.findByText('Shared'));
    await pressButton('Make it shared');

    await waitFor(() => expect(services.push.requestPermission).toHaveBeenCalled());
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    renderScreen(<DeleteAccountScreen />);
    await pressButton('Delete my account');
    await pressButton('Delete everything');
  }

  test('keeps the session when it fails', async () => {
    failEndpoint('DELETE /account');

    await confirmDeletion();

    await screen.findByText('Something went wrong on our side');
    expect(useSessionStore.getState().session).not.toBeNull();
  });

  test('says how to revoke an Apple sign-in that the server cannot', async () => {
    stubEndpoint('DELETE /account', { needs_manual_revocation: true });

    await confirmDeletion();

    expect(await screen.findByText(/Sign in with Apple/)).toBeOnTheScreen();
  });
});
