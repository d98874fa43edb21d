import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from '../appServices';

const SESSION_KEY = 'session';

// iOS can prewarm the app while the phone is locked. The token stays out of device backups.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSessionStorage: SessionStorage = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS),
  writeSession: (session) => SecureStore.setItemAsync(SESSION_KEY, session, STORE_OPTIONS),
  eraseSession: () => SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS),
};
