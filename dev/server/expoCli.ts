import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Keeps the Expo CLI from calling Expo's servers. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
