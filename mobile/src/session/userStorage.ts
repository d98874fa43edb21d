import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';

import { useSessionStore } from './sessionStore';

type UserStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

const USER_KEY_PREFIX = 'user:';

/** AsyncStorage scoped to `userId`. Sign-out erases it. */
export function createUserStorage(userId: string): UserStorage {
  const prefix = `${USER_KEY_PREFIX}${userId}:`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async setItem(key, value) {
      // A throttled write can arrive after sign-out and must not bring the data back.
      if (useSessionStore.getState().session?.userId !== userId) return;
      await AsyncStorage.setItem(prefix + key, value);
    },
  };
}

export function useUserStorage(): UserStorage {
  const userId = useSessionStore((state) => state.session?.userId ?? '');
  return useMemo(() => createUserStorage(userId), [userId]);
}

export async function eraseUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(USER_KEY_PREFIX));
  await Promise.all(userKeys.map((key) => AsyncStorage.removeItem(key)));
}
