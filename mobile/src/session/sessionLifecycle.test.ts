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

/** Caches a query and resolves to the stored cache once it includes that query. */
async function persistPortfolio() {
  queryClient.setQueryData(['portfolio'], 'own holdings');
  await waitFor(async () => expect(await userStorage.getItem('queries')).toContain('own holdings'));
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
    expect(await persistPortfolio()).not.toContain('their holdings');
  });

  test('a query too large for storage is left out, and the others are kept', async () => {
    queryClient.setQueryData(['history'], 'x'.repeat(2_000_000));
    expect(await persistPortfolio()).not.toContain('history');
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
