import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import { showToast } from '@/components/toast';
import type {
  AppServices,
  FileService,
  PushPermission,
  PushService,
  SessionStorage,
} from '@/services/appServices';

import { API_URL_STORAGE_KEY, SESSION_STORAGE_KEY } from './browserStorageKeys';
import { getDevApiUrl } from './devApiUrl';
import { TestLoginButtons } from './TestLoginButtons';

const browserSessionStorage: SessionStorage = {
  readSession: async () => localStorage.getItem(SESSION_STORAGE_KEY),
  writeSession: async (session) => localStorage.setItem(SESSION_STORAGE_KEY, session),
  eraseSession: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};

const browserFiles: FileService = {
  async pickCsvFile() {
    const { assets } = await getDocumentAsync({ type: 'text/csv', base64: false });
    const file = assets?.[0]?.file;
    return file
      ? { name: file.name, byteCount: file.size, readBytes: () => file.arrayBuffer() }
      : null;
  },

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async shareText(text) {
    await setStringAsync(text);
    showToast('Copied. A phone opens the share sheet here.');
  },

  eraseCachedFiles: async () => undefined,
};

/** Stand-ins for the keychain, push, the file picker and the share sheet. */
export function createBrowserServices(): AppServices {
  return {
    apiUrl: localStorage.getItem(API_URL_STORAGE_KEY) ?? getDevApiUrl(location.hostname),
    sessionStorage: browserSessionStorage,
    SignInButton: TestLoginButtons,
    push: createBrowserPush(),
    files: browserFiles,
  };
}

/** Grants permission on request and never delivers a notification. */
function createBrowserPush(): PushService {
  let permission: PushPermission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
      return permission;
    },
    getDevice: async () => ({ platform: 'android', token: 'browser-preview-device-token' }),
    addTapListener: () => () => undefined,
    addReceiveListener: () => () => undefined,
  };
}
