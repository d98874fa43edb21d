import Constants from 'expo-constants';

import type { AppServices } from '@/services/appServices';
import { deviceFiles } from '@/services/device/deviceFiles';
import { devicePush } from '@/services/device/devicePush';
import { deviceSessionStorage } from '@/services/device/deviceSessionStorage';

import { getDevApiUrl } from './devApiUrl';
import { TestLoginButtons } from './TestLoginButtons';

/** The real device services, with test logins and the API on the machine that runs Metro. */
export function createPhoneServices(): AppServices {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    apiUrl: getDevApiUrl(metroUrl.hostname),
    sessionStorage: deviceSessionStorage,
    SignInButton: TestLoginButtons,
    push: devicePush,
    files: deviceFiles,
  };
}
