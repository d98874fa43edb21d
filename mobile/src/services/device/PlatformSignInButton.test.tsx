import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { CredentialRequest } from '../appServices';
import { PlatformSignInButton } from './PlatformSignInButton';

const mockReceiveOptions = jest.fn();
const mockShowPrompt = jest.fn();

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'NativeButton',
  signInAsync: (options: object) => {
    mockReceiveOptions(options);
    return mockShowPrompt();
  },
}));

jest.mock('react-native-nitro-google-signin', () => ({
  GoogleSignInButton: 'NativeButton',
  isSuccessResponse: ({ type }: { type: string }) => type === 'success',
  GoogleOneTapSignIn: {
    configure: (options: object) => mockReceiveOptions(options),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: () => mockShowPrompt(),
  },
}));

const APPLE_CASE = {
  acceptPrompt: async () => ({ identityToken: 'jwt', authorizationCode: 'code' }),
  cancelPrompt: () => Promise.reject(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' })),
  expectedCredential: { provider: 'apple', identity_token: 'jwt', authorization_code: 'code' },
};
const GOOGLE_CASE = {
  acceptPrompt: async () => ({ type: 'success', data: { idToken: 'jwt' } }),
  cancelPrompt: async () => ({ type: 'cancelled', data: null }),
  expectedCredential: { provider: 'google', identity_token: 'jwt' },
};
const platformCase = Platform.OS === 'ios' ? APPLE_CASE : GOOGLE_CASE;

function pressButton(): CredentialRequest {
  const onSignIn = jest.fn();
  render(<PlatformSignInButton onSignIn={onSignIn} />);
  fireEvent.press(screen.root);
  return onSignIn.mock.calls[0][0];
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID = 'client-id';
  mockShowPrompt.mockImplementation(platformCase.acceptPrompt);
});

test("an accepted prompt gives the platform's credential", async () => {
  const requestCredential = pressButton();
  expect(await requestCredential('nonce-1')).toEqual(platformCase.expectedCredential);
});

test('the nonce reaches the provider unchanged', async () => {
  const requestCredential = pressButton();
  await requestCredential('nonce-1');
  expect(mockReceiveOptions).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
});

test('a cancelled prompt gives null', async () => {
  mockShowPrompt.mockImplementation(platformCase.cancelPrompt);
  const requestCredential = pressButton();
  expect(await requestCredential('nonce-1')).toBeNull();
});
