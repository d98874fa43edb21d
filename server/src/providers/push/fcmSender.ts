import type { KeyObject } from 'node:crypto';

import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { SignJWT } from 'jose';
import * as z from 'zod';

import type { Clock } from '../../clock';
import { createCredentialCache } from './credentialCache';
import type { PushDevice, PushNotification, PushResult, PushSender } from './pushProvider';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ASSERTION_LIFETIME_MS = 10 * MINUTE_MS;
/** An access token is renewed this long before it expires. */
const EXPIRY_MARGIN_MS = 60_000;

const tokenReplySchema = z.object({ access_token: z.string(), expires_in: z.number() });

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorReplySchema = z.object({
  error: z.object({ status: z.string(), details: z.array(errorDetailSchema).default([]) }),
});

export type FcmConfig = {
  baseUrl: string;
  tokenUrl: string;
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
  timeoutMs: number;
};

export function createFcmSender(config: FcmConfig, clock: Clock): PushSender {
  const sendUrl = new URL(`/v1/projects/${config.projectId}/messages:send`, config.baseUrl);
  const credentials = createCredentialCache(clock, async () => {
    const { access_token, expires_in } = await fetchAccessToken(config, clock.now());
    return { token: access_token, lifetimeMs: expires_in * 1000 - EXPIRY_MARGIN_MS };
  });
  let pausedUntilMs = 0;

  async function postMessage(
    device: PushDevice,
    notification: PushNotification,
  ): Promise<Response> {
    const accessToken = await credentials.getToken();
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: buildMessage(device, notification) }),
      signal: AbortSignal.timeout(config.timeoutMs),
    });
    if (response.status === 401) credentials.discardToken(accessToken);
    return response;
  }

  return async (device, notification) => {
    if (clock.now().getTime() < pausedUntilMs) {
      throw new Error(`FCM's Retry-After lasts until ${new Date(pausedUntilMs).toISOString()}`);
    }
    let response = await postMessage(device, notification);
    if (response.status === 401) response = await postMessage(device, notification);
    const body: unknown = await response.json().catch(() => null);
    if (response.ok) return { status: 'sent' };
    if (response.status === 429 || response.status >= 500) {
      const retryAfterSeconds = Number(response.headers.get('retry-after')) || 0;
      pausedUntilMs = clock.now().getTime() + retryAfterSeconds * 1000;
      throw new Error(`FCM returned ${response.status}`);
    }
    return classifyRefusal(response.status, body);
  };
}

/** expo-notifications shows `data.message` and parses `data.body` as the custom data. */
function buildMessage(
  { token }: PushDevice,
  { title, body, type, collapseKey }: PushNotification,
): object {
  return {
    token,
    android: { priority: 'HIGH' },
    data: {
      title,
      message: body,
      tag: collapseKey,
      channelId: 'default',
      body: JSON.stringify({ type }),
    },
  };
}

/** `INVALID_ARGUMENT` also covers a bad payload, so it counts only when it names the token. */
function classifyRefusal(status: number, body: unknown): PushResult {
  const error = errorReplySchema.safeParse(body).data?.error;
  const details = error?.details ?? [];
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
  const isTokenInvalid = details
    .flatMap((detail) => detail.fieldViolations)
    .some(({ field }) => field === 'message.token');
  if (errorCode === 'UNREGISTERED' || isTokenInvalid) return { status: 'invalid_token' };
  return { status: 'rejected', reason: errorCode ?? error?.status ?? `HTTP ${status}` };
}

async function fetchAccessToken(
  config: FcmConfig,
  now: Date,
): Promise<z.infer<typeof tokenReplySchema>> {
  const assertion = await new SignJWT({
    iss: config.clientEmail,
    aud: config.tokenUrl,
    scope: MESSAGING_SCOPE,
  })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
    .sign(config.privateKey);
  const response = await fetch(config.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(config.timeoutMs),
  });
  if (!response.ok) {
    throw new Error(
      `Google's token endpoint returned ${response.status}: ${await response.text()}`,
    );
  }
  return tokenReplySchema.parse(await response.json());
}
