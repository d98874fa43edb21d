import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { configurePush } from './configure';

const runtime = { clock: createFakeClock() };

test('without push settings there is no provider', () => {
  expect(configurePush({ APPLE_TEAM_ID: 'TEAM' }, runtime)).toBeNull();
});

test('the APNs settings enable iOS alone', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const environment = {
    APPLE_TEAM_ID: 'TEAM',
    APNS_BUNDLE_ID: 'app.keelson',
    APNS_KEY_ID: 'KEY',
    APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };

  expect(Object.keys(configurePush(environment, runtime))).toEqual(['ios']);
});

test('incomplete settings name what is missing', () => {
  expect(() => configurePush({ FCM_PROJECT_ID: 'keelson' }, runtime)).toThrow(
    'FCM_PRIVATE_KEY is not set',
  );
});
