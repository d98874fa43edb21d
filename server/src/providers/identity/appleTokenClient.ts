import type { KeyObject } from 'node:crypto';

import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { compactDecrypt, CompactEncrypt, decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';

import type { Clock } from '../../clock';
import type { IdentityProvider } from './identityProvider';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 5000;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

const tokenReplySchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export type AppleTokenConfig = {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** 32 bytes. */
  encryptionKey: Uint8Array;
};

export type AppleTokenClient = Omit<IdentityProvider, 'verifyToken'>;

/** Obtains the refresh token that Apple requires us to revoke when an account is deleted. */
export function createAppleTokenClient(config: AppleTokenConfig, clock: Clock): AppleTokenClient {
  function signClientSecret(): Promise<string> {
    const now = clock.now();
    return new SignJWT({ iss: config.teamId, sub: config.clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(config.privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const credentials = { client_id: config.clientId, client_secret: await signClientSecret() };
    const response = await fetch(new URL(path, config.baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`Apple ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  return {
    async exchangeAuthorizationCode(authorizationCode, subject) {
      const response = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      const reply = tokenReplySchema.parse(await response.json());
      if (decodeJwt(reply.id_token).sub !== subject) {
        throw new Error('authorization_code and identity_token have different subjects');
      }
      return new CompactEncrypt(Buffer.from(reply.refresh_token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(config.encryptionKey);
    },

    async revokeRefreshToken(encryptedRefreshToken) {
      const { plaintext } = await compactDecrypt(encryptedRefreshToken, config.encryptionKey);
      await postForm('/auth/revoke', {
        token: Buffer.from(plaintext).toString(),
        token_type_hint: 'refresh_token',
      });
    },
  };
}
