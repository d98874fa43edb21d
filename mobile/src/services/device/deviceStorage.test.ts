import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceFiles } from './deviceFiles';
import { deviceSessionStorage } from './deviceSessionStorage';

const mockFilePaths = new Set<string>();

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function createDirectory(...segments) {
    const path = segments.join('/');
    return {
      path,
      exists: true,
      delete: () =>
        mockFilePaths.forEach((file) => file.startsWith(path) && mockFilePaths.delete(file)),
    };
  },
  File: function createFile(directory, name) {
    return { create: () => mockFilePaths.add(`${directory.path}/${name}`), write: jest.fn() };
  },
}));

test('a session is read back after a restart', async () => {
  await deviceSessionStorage.writeSession('session');
  expect(await deviceSessionStorage.readSession()).toBe('session');
});

test('a session that the keychain kept through a reinstall is discarded', async () => {
  await deviceSessionStorage.writeSession('session');
  await AsyncStorage.clear();
  expect(await deviceSessionStorage.readSession()).toBeNull();
});

test('eraseCachedFiles deletes an exported file', async () => {
  await deviceFiles.shareFile({ name: 'holdings.csv', mimeType: 'text/csv', content: 'AAPL,10' });
  expect(mockFilePaths.size).toBe(1);
  await deviceFiles.eraseCachedFiles();
  expect(mockFilePaths.size).toBe(0);
});
