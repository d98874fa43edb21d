import * as z from 'zod';

import { type Environment, parseSettings } from '../../config/environment';
import { createPrivateKeySchema } from '../../config/privateKeySetting';
import type { Runtime } from '../../dependencies';
import { type ApnsConfig, createApnsSender } from './apnsSender';
import { createFcmSender, type FcmConfig } from './fcmSender';
import type { PushProvider } from './pushProvider';

const REQUEST_TIMEOUT_MS = 10_000;

const APNS_URLS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const apnsSettingsSchema = z.object({
  APPLE_TEAM_ID: z.string('the Apple developer team ID'),
  APNS_BUNDLE_ID: z.string("the iOS app's bundle identifier"),
  APNS_KEY_ID: z.string('the ID of the APNs key'),
  APNS_PRIVATE_KEY: createPrivateKeySchema('the contents of the APNs .p8 key'),
  APNS_ENVIRONMENT: z
    .enum(['production', 'sandbox'], 'production, or sandbox for development builds')
    .default('production'),
});

const fcmSettingsSchema = z.object({
  FCM_PROJECT_ID: z.string("the service account's project_id"),
  FCM_CLIENT_EMAIL: z.email("the service account's client_email"),
  FCM_PRIVATE_KEY: createPrivateKeySchema("the service account's private_key"),
});

/** A platform is enabled by any of its settings, and then needs all of them. */
export function configurePush(
  environment: Environment,
  { clock }: Pick<Runtime, 'clock'>,
): PushProvider | null {
  const hasSetting = (prefix: string): boolean =>
    Object.keys(environment).some((name) => name.startsWith(prefix));

  const provider: PushProvider = {};
  if (hasSetting('APNS_')) provider.ios = createApnsSender(readApnsConfig(environment), clock);
  if (hasSetting('FCM_')) provider.android = createFcmSender(readFcmConfig(environment), clock);
  return Object.keys(provider).length > 0 ? provider : null;
}

function readApnsConfig(environment: Environment): ApnsConfig {
  const settings = parseSettings(apnsSettingsSchema, environment);
  return {
    baseUrl: APNS_URLS[settings.APNS_ENVIRONMENT],
    bundleId: settings.APNS_BUNDLE_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APNS_KEY_ID,
    privateKey: settings.APNS_PRIVATE_KEY,
    timeoutMs: REQUEST_TIMEOUT_MS,
  };
}

function readFcmConfig(environment: Environment): FcmConfig {
  const settings = parseSettings(fcmSettingsSchema, environment);
  return {
    baseUrl: 'https://fcm.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    projectId: settings.FCM_PROJECT_ID,
    clientEmail: settings.FCM_CLIENT_EMAIL,
    privateKey: settings.FCM_PRIVATE_KEY,
    timeoutMs: REQUEST_TIMEOUT_MS,
  };
}
