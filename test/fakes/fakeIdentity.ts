import { hash } from 'node:crypto';

import type { IdentityProvider } from '@keelson/server/providers/identity/identityProvider';

/** No platform issues a subject with this prefix, so it tells test accounts from real ones. */
export const FAKE_SUBJECT_PREFIX = 'test-login-';

type FakeIdentity = IdentityProvider & { revokedTokens: string[] };

/** Accepts any token, and maps each token to its own fixed user. */
export function createFakeIdentity(): FakeIdentity {
  const revokedTokens: string[] = [];
  return {
    revokedTokens,
    verifyToken: async ({ identity_token }) => ({
      subject: `${FAKE_SUBJECT_PREFIX}${hash('sha256', identity_token)}`,
      nonce: null,
    }),
    exchangeAuthorizationCode: async (authorizationCode) => `refresh-token-${authorizationCode}`,
    revokeRefreshToken: async (refreshToken) => {
      revokedTokens.push(refreshToken);
    },
  };
}
