import type { KeyObject } from 'node:crypto';

import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { SignJWT } from 'jose';
import * as z from 'zod';

import type { Clock } from '../../clock';
import { createCredentialCache } from './credentialCache';
import { createHttp2Client } from './http2Client';
import type { PushDevice, PushNotification, PushSender } from './pushProvider';

/** APNs requires that a provider token is reused for 20 to 60 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

const errorBodySchema = z.object({
  reason: z.string(),
  /** With status 410: when the token stopped being valid, in milliseconds. */
  timestamp: z.number().optional(),
});
type Refusal = z.infer<typeof errorBodySchema> & { status: number };

export type ApnsConfig = {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  timeoutMs: number;
};

export function createApnsSender(config: ApnsConfig, clock: Clock): PushSender {
  const postRequest = createHttp2Client(config.baseUrl, config.timeoutMs);
  const credentials = createCredentialCache(clock, async () => ({
    token: await new SignJWT({ iss: config.teamId })
      .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
      .setIssuedAt(clock.now())
      .sign(config.privateKey),
    lifetimeMs: PROVIDER_TOKEN_LIFETIME_MS,
  }));

  async function postNotification(
    device: PushDevice,
    { title, body, type, collapseKey }: PushNotification,
  ): Promise<Refusal | null> {
    const providerToken = await credentials.getToken();
    const reply = await postRequest(
      `/3/device/${encodeURIComponent(device.token)}`,
      {
        authorization: `bearer ${providerToken}`,
        'apns-topic': config.bundleId,
        'apns-push-type': 'alert',
        'apns-collapse-id': collapseKey,
      },
      // expo-notifications reads custom data from the top-level `body` object.
      JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: { type } }),
    );
    if (reply.status === 200) return null;
    if (reply.status === 429 || reply.status >= 500) {
      throw new Error(`APNs returned ${reply.status}: ${reply.body}`);
    }
    const refusal = { ...errorBodySchema.parse(JSON.parse(reply.body)), status: reply.status };
    if (refusal.reason === 'ExpiredProviderToken') credentials.discardToken(providerToken);
    return refusal;
  }

  return async (device, notification) => {
    let refusal = await postNotification(device, notification);
    if (refusal?.reason === 'ExpiredProviderToken') {
      refusal = await postNotification(device, notification);
    }
    if (!refusal) return { status: 'sent' };
    const isRegisteredSince = device.registered_at.getTime() > (refusal.timestamp ?? Infinity);
    if (refusal.status === 410 && !isRegisteredSince) return { status: 'invalid_token' };
    return { status: 'rejected', reason: refusal.reason };
  };
}
