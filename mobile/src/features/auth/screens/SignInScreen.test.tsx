import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import type { CredentialRequest, SignInButtonProps } from '@/services/appServices';
import { endSession } from '@/session/sessionLifecycle';
import { useSessionStore } from '@/session/sessionStore';

import { disconnectEndpoint, getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { createFakeServices } from '../../../../jest/fakeServices';
import { renderScreen } from '../../../../jest/renderScreen';
import { SignInScreen } from './SignInScreen';

const CREDENTIAL = { provider: 'apple', identity_token: 'identity-token' } as const;
const requestCredential = jest.fn<ReturnType<CredentialRequest>, [string]>();

function FakeSignInButton({ onSignIn }: SignInButtonProps) {
  return <Button label="Sign in" onPress={() => onSignIn(requestCredential)} />;
}

function pressSignIn() {
  renderScreen(<SignInScreen />, {
    services: { ...createFakeServices(), SignInButton: FakeSignInButton },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(async () => {
  await endSession();
  requestCredential.mockResolvedValue(CREDENTIAL);
  stubEndpoint('POST /auth/nonce', { nonce: 'nonce-1' });
  stubEndpoint('POST /auth/session', { token: 'token-1', user_id: 'user-1', isNew: true });
});

test.each([true, false])('a reply with isNew=%s starts the matching session', async (isNew) => {
  stubEndpoint('POST /auth/session', { token: 'token-1', user_id: 'user-1', isNew });
  pressSignIn();
  const expected = { token: 'token-1', userId: 'user-1', isOnboarded: !isNew };
  await waitFor(() => expect(useSessionStore.getState().session).toEqual(expected));
});

test('the provider and the server get the same nonce', async () => {
  pressSignIn();
  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
  expect(requestCredential).toHaveBeenCalledWith('nonce-1');
  expect(getRequests('POST /auth/session')[0]?.body).toEqual({ ...CREDENTIAL, nonce: 'nonce-1' });
});

test('a cancelled sign-in leaves the screen unchanged', async () => {
  let cancelPrompt: (credential: null) => void = jest.fn();
  requestCredential.mockReturnValue(new Promise((resolve) => (cancelPrompt = resolve)));
  pressSignIn();
  await screen.findByText('Signing you in…');

  cancelPrompt(null);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText(/try again/)).toBeNull();
  expect(getRequests('POST /auth/session')).toEqual([]);
});

test.each(['POST /auth/nonce', 'POST /auth/session'])(
  'a network failure of %s shows the banner',
  async (endpoint) => {
    disconnectEndpoint(endpoint);
    pressSignIn();
    expect(await screen.findByText('Can’t reach sign-in, try again')).toBeVisible();
  },
);

test('a suspended account is told so', async () => {
  stubEndpoint(
    'POST /auth/session',
    { code: 'account_suspended', message: 'This account is suspended' },
    403,
  );
  pressSignIn();
  expect(await screen.findByText('This account is suspended')).toBeVisible();
});

test("a provider's error is not shown verbatim", async () => {
  requestCredential.mockRejectedValue(new Error('DEVELOPER_ERROR'));
  pressSignIn();
  expect(await screen.findByText('Sign-in didn’t finish, try again')).toBeVisible();
});
