import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { getJson, postJson } from '@/api/apiClient';
import { postEventStream } from '@/api/eventStream';
import { MEMORY_ONLY, queryClient } from '@/api/queryClient';

import { disconnectEndpoint, getRequests, hangEndpoint, stubEndpoint } from '../../jest/fakeApi';
import { createFakeSessionStorage, TEST_SESSION } from '../../jest/fakeServices';
import { endSession, restoreSession, startSession } from './sessionLifecycle';
import { useSessionStore } from './sessionStore';
import { signOut } from './signOut';
import { createUserStorage } from './userStorage';

const OTHER_SESSION = { token: 'other-token', userId: 'other-user', isOnboarded: true };
const UNAUTHORIZED_REPLY = { code: 'unauthorized', message: 'Sign in again' };
const userStorage = createUserStorage(TEST_SESSION.userId);

const getSession = () => useSessionStore.getState().session;

async function persistPortfolio(holdings = 'own holdings') {
  queryClient.setQueryData(['portfolio'], holdings);
  await waitFor(async () => expect(await userStorage.getItem('portfolio')).not.toBeNull());
}

/** Resolves to the entry that all other queries share, once it includes the profile. */
async function persistProfile() {
  queryClient.setQueryData(['profile'], 'own profile');
  await waitFor(async () => expect(await userStorage.getItem('queries')).toContain('own profile'));
  return userStorage.getItem('queries');
}

describe('restoring', () => {
  test('resumes the stored session', async () => {
    const unsubscribe = await restoreSession(
      createFakeSessionStorage(JSON.stringify(OTHER_SESSION)),
    );
    unsubscribe();
    expect(getSession()).toEqual(OTHER_SESSION);
  });

  test.each(['{', '{"token":1}'])('treats the stored value %s as signed out', async (value) => {
    await endSession();
    const unsubscribe = await restoreSession(createFakeSessionStorage(value));
    unsubscribe();
    expect(useSessionStore.getState()).toEqual({ session: null, isRestored: true });
  });

  test('survives an unreadable query cache', async () => {
    await AsyncStorage.setItem(`user:${OTHER_SESSION.userId}:queries`, '{');
    const spies = (['error', 'warn'] as const).map((method) =>
      jest.spyOn(console, method).mockImplementation(),
    );
    await startSession(OTHER_SESSION);
    spies.forEach((spy) => spy.mockRestore());
    expect(getSession()).toEqual(OTHER_SESSION);
  });
});

describe('query persistence', () => {
  beforeEach(() => startSession(TEST_SESSION));

  test('a cold start reads the stored queries', async () => {
    await persistPortfolio();
    await startSession(TEST_SESSION);
    expect(queryClient.getQueryData(['portfolio'])).toBe('own holdings');
  });

  test("another user never reads the first user's queries", async () => {
    await persistPortfolio();
    await startSession(OTHER_SESSION);
    expect(queryClient.getQueryData(['portfolio'])).toBeUndefined();
  });

  test('a MEMORY_ONLY query is not stored', async () => {
    await queryClient.fetchQuery({
      queryKey: ['shared'],
      queryFn: () => 'their holdings',
      ...MEMORY_ONLY,
    });
    expect(await persistProfile()).not.toContain('their holdings');
  });

  test('a query too large for storage is left out, and the others are kept', async () => {
    queryClient.setQueryData(['history'], 'x'.repeat(2_000_000));
    expect(await persistProfile()).not.toContain('history');
  });

  test('the size limit counts UTF-8 bytes', async () => {
    queryClient.setQueryData(['history'], '株'.repeat(700_000));
    expect(await persistProfile()).not.toContain('history');
  });

  test('newer queries do not evict a large portfolio', async () => {
    await persistPortfolio('x'.repeat(1_500_000));
    queryClient.setQueryData(['lessons'], 'x'.repeat(1_500_000));
    await persistProfile();
    await startSession(TEST_SESSION);
    expect(queryClient.getQueryData(['portfolio'])).toHaveLength(1_500_000);
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    await signOut();
    expect(getRequests('DELETE /auth/session')[0]?.headers.Authorization).toBe('Bearer test-token');
  });

  test('erases the stored token, even offline', async () => {
    const storage = createFakeSessionStorage(JSON.stringify(TEST_SESSION));
    const unsubscribe = await restoreSession(storage);
    disconnectEndpoint('DELETE /auth/session');
    await signOut();
    unsubscribe();
    expect(await storage.readSession()).toBeNull();
  });

  test('erases cached data from memory and storage', async () => {
    await startSession(TEST_SESSION);
    await persistPortfolio();
    await userStorage.setItem('recent-searches', '["AAPL"]');
    await signOut();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('ignores a write that arrives afterwards', async () => {
    await signOut();
    await userStorage.setItem('queries', 'late');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test.each([
    ['request', () => postJson('/slow')],
    ['stream', () => postEventStream('/slow', {}, { onEvent: jest.fn() })],
  ])('aborts a %s in flight', async (_, sendRequest) => {
    hangEndpoint('POST /slow');
    const outcome = sendRequest().catch((error) => error.code);
    await waitFor(() => expect(getRequests('POST /slow')).toHaveLength(1));
    await signOut();
    expect(await outcome).toBe('aborted');
  });
});

describe('a 401', () => {
  test.each([
    ['request', () => postJson('/private')],
    ['stream', () => postEventStream('/private', {}, { onEvent: jest.fn() })],
  ])('to a %s ends the session', async (_, sendRequest) => {
    stubEndpoint('POST /private', UNAUTHORIZED_REPLY, 401);
    await expect(sendRequest()).rejects.toMatchObject({ status: 401 });
    expect(getSession()).toBeNull();
  });

  test('to an older token leaves the new session alone', async () => {
    stubEndpoint('GET /private', UNAUTHORIZED_REPLY, 401);
    const request = getJson('/private');
    useSessionStore.setState({ session: OTHER_SESSION });
    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(getSession()).toEqual(OTHER_SESSION);
  });
});
