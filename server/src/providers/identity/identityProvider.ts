import type { SignInRequest } from '@keelson/core/api/auth';

type VerifiedIdentity = {
  subject: string;
  /** The token's nonce, which the caller consumes. Null only from a provider without nonces. */
  nonce: string | null;
};

/** The token is not acceptable. Any other rejection means that the platform is unreachable. */
export class InvalidIdentityTokenError extends Error {}

export type IdentityProvider = {
  verifyToken: (request: SignInRequest) => Promise<VerifiedIdentity>;
  /** Exchanges Apple's single-use code for a refresh token, encrypted for storage. */
  exchangeAuthorizationCode: (authorizationCode: string, subject: string) => Promise<string>;
  revokeRefreshToken: (encryptedRefreshToken: string) => Promise<void>;
};
