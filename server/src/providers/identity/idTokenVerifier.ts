import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';

import type { Clock } from '../../clock';
import { type IdentityProvider, InvalidIdentityTokenError } from './identityProvider';

const CLOCK_TOLERANCE_SECONDS = 30;

/** jose's codes for a key set that could not be fetched, as opposed to a fault in the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

type IssuerConfig = { issuers: string[]; keySetUrl: string; audiences: string[] };

export function createIdTokenVerifier(
  config: IssuerConfig,
  clock: Clock,
): IdentityProvider['verifyToken'] {
  const keySet = createRemoteJWKSet(new URL(config.keySetUrl));

  async function verifyClaims(identityToken: string): Promise<JWTPayload> {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: config.issuers,
        audience: config.audiences,
        requiredClaims: ['exp'],
        currentDate: clock.now(),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
        throw new InvalidIdentityTokenError(error.message);
      }
      throw error;
    }
  }

  return async ({ identity_token, nonce }) => {
    const claims = await verifyClaims(identity_token);
    if (!claims.sub) throw new InvalidIdentityTokenError('missing "sub" claim');
    if (!nonce || claims.nonce !== nonce) {
      throw new InvalidIdentityTokenError('"nonce" claim does not match the request nonce');
    }
    return { subject: claims.sub, nonce };
  };
}
