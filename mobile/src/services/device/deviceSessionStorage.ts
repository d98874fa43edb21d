import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from '../appServices';

const SESSION_KEY = 'session';

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a reinstall lacks this entry.
const INSTALLATION_KEY = 'has-written-session';

// iOS can prewarm the app while the phone is locked. The token stays out of device backups.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSessionStorage: SessionStorage = {
  async readSession() {
    const isNewInstallation = (await AsyncStorage.getItem(INSTALLATION_KEY)) === null;
    if (isNewInstallation) await eraseSession();
    return SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS);
  },

  async writeSession(session) {
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    await SecureStore.setItemAsync(SESSION_KEY, session, STORE_OPTIONS);
  },

  eraseSession,
};

function eraseSession(): Promise<void> {
  return SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS);
}
