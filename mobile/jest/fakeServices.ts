import type { AppServices, SessionStorage } from '@/services/appServices';

import { FAKE_API_URL } from './fakeApi';

export const TEST_SESSION = { token: 'test-token', userId: 'test-user', isOnboarded: true };

export function createFakeSessionStorage(initialValue: string | null = null): SessionStorage {
  let storedValue = initialValue;
  return {
    readSession: async () => storedValue,
    async writeSession(value) {
      storedValue = value;
    },
    async eraseSession() {
      storedValue = null;
    },
  };
}

/** Every push and file function is a `jest.fn`. */
export function createFakeServices(): AppServices {
  return {
    apiUrl: FAKE_API_URL,
    sessionStorage: createFakeSessionStorage(),
    SignInButton: () => null,
    push: {
      getPermission: jest.fn().mockResolvedValue('undetermined'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getDevice: jest.fn().mockResolvedValue({ platform: 'ios', token: 'device-token' }),
      addTapListener: jest.fn(() => jest.fn()),
      addReceiveListener: jest.fn(() => jest.fn()),
    },
    files: {
      pickCsvFile: jest.fn().mockResolvedValue(null),
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      eraseCachedFiles: jest.fn().mockResolvedValue(undefined),
    },
  };
}
