import { generateKeyPairSync, randomBytes } from 'node:crypto';

import { jwtVerify, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';

import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { sendJson, startLocalHttpServer } from '../../../../test/support/localHttpServer';
import { APPLE_ISSUER, createAppleTokenClient } from './appleTokenClient';

const apple = await startLocalHttpServer(({ body }, response) => {
  if (body.includes('code=expired')) return sendJson(response, { error: 'invalid_grant' }, 400);
  sendJson(response, {
    refresh_token: 'refresh-1',
    id_token: new UnsecuredJWT({ sub: 'subject-1' }).encode(),
  });
});
afterAll(apple.stop);

const clock = createFakeClock();
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const client = createAppleTokenClient(
  {
    baseUrl: apple.url,
    clientId: 'app.example.keelson',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey,
    encryptionKey: randomBytes(32),
  },
  clock,
);

const getLastForm = () => Object.fromEntries(new URLSearchParams(apple.requests.at(-1).body));

test('the client secret is a JWT signed with the team key', async () => {
  await client.exchangeAuthorizationCode('code-1', 'subject-1');

  const { payload } = await jwtVerify(getLastForm().client_secret, publicKey, {
    currentDate: clock.now(),
  });

  expect(payload).toMatchObject({ iss: 'TEAM', sub: 'app.example.keelson', aud: APPLE_ISSUER });
});

test('the refresh token is returned encrypted', async () => {
  expect(await client.exchangeAuthorizationCode('code-1', 'subject-1')).not.toContain('refresh-1');
});

test('revocation sends the decrypted refresh token', async () => {
  await client.revokeRefreshToken(await client.exchangeAuthorizationCode('code-1', 'subject-1'));

  expect(getLastForm()).toMatchObject({ token: 'refresh-1', token_type_hint: 'refresh_token' });
});

test("another subject's code is rejected", async () => {
  await expect(client.exchangeAuthorizationCode('code-1', 'subject-2')).rejects.toThrow(
    'different subjects',
  );
});

test("a refused code rejects with Apple's error", async () => {
  await expect(client.exchangeAuthorizationCode('expired', 'subject-1')).rejects.toThrow(
    'invalid_grant',
  );
});
