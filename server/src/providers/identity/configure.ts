import * as z from 'zod';

import { ConfigurationError, type Environment, parseSettings } from '../../config/environment';
import { createPrivateKeySchema } from '../../config/privateKeySetting';
import type { Runtime } from '../../dependencies';
import {
  APPLE_ISSUER,
  type AppleTokenClient,
  type AppleTokenConfig,
  createAppleTokenClient,
} from './appleTokenClient';
import { type IdentityProvider, InvalidIdentityTokenError } from './identityProvider';
import { createIdTokenVerifier } from './idTokenVerifier';

const ISSUERS = {
  apple: { issuers: [APPLE_ISSUER], keySetUrl: `${APPLE_ISSUER}/auth/keys` },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

const appleKeySettingsSchema = z.object({
  APPLE_CLIENT_ID: z.string("the iOS app's bundle identifier"),
  APPLE_TEAM_ID: z.string('the Apple developer team ID'),
  APPLE_KEY_ID: z.string('the ID of the Sign in with Apple key'),
  APPLE_PRIVATE_KEY: createPrivateKeySchema('the contents of the Sign in with Apple .p8 key'),
  TOKEN_ENCRYPTION_KEY: z.string('the output of `openssl rand -hex 32`').regex(/^[0-9a-f]{64}$/i),
});

/** A platform without a client ID is disabled. */
export function configureIdentity(
  environment: Environment,
  { clock }: Pick<Runtime, 'clock'>,
): IdentityProvider {
  const { APPLE_CLIENT_ID, GOOGLE_CLIENT_ID } = environment;
  if (!APPLE_CLIENT_ID && !GOOGLE_CLIENT_ID) {
    throw new ConfigurationError(
      "No sign-in is configured. Set APPLE_CLIENT_ID to the iOS app's bundle identifier, " +
        'GOOGLE_CLIENT_ID to the web OAuth client ID, or both.',
    );
  }
  const verifiers = {
    apple:
      APPLE_CLIENT_ID &&
      createIdTokenVerifier({ ...ISSUERS.apple, audiences: [APPLE_CLIENT_ID] }, clock),
    google:
      GOOGLE_CLIENT_ID &&
      createIdTokenVerifier({ ...ISSUERS.google, audiences: [GOOGLE_CLIENT_ID] }, clock),
  };
  const appleTokenConfig = readAppleTokenConfig(environment);

  function getAppleTokenClient(): AppleTokenClient {
    if (!appleTokenConfig) throw new ConfigurationError('APPLE_PRIVATE_KEY is not set');
    return createAppleTokenClient(appleTokenConfig, clock);
  }

  return {
    async verifyToken(request) {
      const verifyToken = verifiers[request.provider];
      if (!verifyToken)
        throw new InvalidIdentityTokenError(`provider "${request.provider}" has no client ID`);
      return verifyToken(request);
    },
    exchangeAuthorizationCode: async (authorizationCode, subject) =>
      getAppleTokenClient().exchangeAuthorizationCode(authorizationCode, subject),
    revokeRefreshToken: async (encryptedRefreshToken) =>
      getAppleTokenClient().revokeRefreshToken(encryptedRefreshToken),
  };
}

function readAppleTokenConfig(environment: Environment): AppleTokenConfig | null {
  if (!environment.APPLE_PRIVATE_KEY && !environment.APPLE_KEY_ID) return null;
  const settings = parseSettings(appleKeySettingsSchema, environment);
  return {
    baseUrl: APPLE_ISSUER,
    clientId: settings.APPLE_CLIENT_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_PRIVATE_KEY,
    encryptionKey: Buffer.from(settings.TOKEN_ENCRYPTION_KEY, 'hex'),
  };
}
