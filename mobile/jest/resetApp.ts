import '@testing-library/react-native/dont-cleanup-after-each';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { httpClient, setApiUrl } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';
import { hideToast } from '@/components/toast';
import { endSession } from '@/session/sessionLifecycle';
import { useSessionStore } from '@/session/sessionStore';

import { FAKE_API_URL, resetFakeApi, sendToFakeApi } from './fakeApi';
import { TEST_SESSION } from './fakeServices';

configure({ asyncUtilTimeout: 15_000 });

// Garbage-collection timers would otherwise keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
notifyManager.setNotifyFunction((notify) => act(notify));

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, retry: false },
});
httpClient.defaults.adapter = sendToFakeApi;
setApiUrl(FAKE_API_URL);

// Every test starts signed in and online, with no stubs and nothing cached.
beforeEach(async () => {
  await endSession();
  await AsyncStorage.clear();
  resetFakeApi();
  onlineManager.setOnline(true);
  useSessionStore.setState({ session: TEST_SESSION, isRestored: true });
});

afterEach(async () => {
  await act(async () => hideToast());
  await cleanupAsync();
});
