import { expect, test } from 'vitest';

import { systemClock } from '../../clock';
import { configureIdentity } from './configure';
import { InvalidIdentityTokenError } from './identityProvider';

const runtime = { clock: systemClock };

test('names both client IDs when neither is set', () => {
  expect(() => configureIdentity({}, runtime)).toThrow(/APPLE_CLIENT_ID.*GOOGLE_CLIENT_ID/);
});

test('names an Apple key that is not PEM', () => {
  const environment = { APPLE_CLIENT_ID: 'app.example.keelson', APPLE_PRIVATE_KEY: 'secret' };

  expect(() => configureIdentity(environment, runtime)).toThrow('APPLE_PRIVATE_KEY is invalid');
});

test('rejects a token of a platform without a client ID', async () => {
  const identity = configureIdentity({ GOOGLE_CLIENT_ID: 'client-1' }, runtime);

  await expect(
    identity.verifyToken({ provider: 'apple', identity_token: 'token' }),
  ).rejects.toThrow(InvalidIdentityTokenError);
});
