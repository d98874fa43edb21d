import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';

import { sendJson, startLocalHttpServer } from '../../../../test/support/localHttpServer';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createFakeIdentity } from '../../../../test/fakes/fakeIdentity';
import { createIdTokenVerifier } from './idTokenVerifier';

const ISSUER = 'https://issuer.example';
const AUDIENCE = 'app.example.keelson';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: 'key-1' }] };
const keyServer = await startLocalHttpServer(({ url }, response) =>
  url.pathname === '/apple' ? sendJson(response, keySet) : sendJson(response, {}, 500),
);
afterAll(keyServer.stop);

// Apple's key set is served; Google's is down.
const server = await setUpTestServer({
  createProviders: ({ clock }) => ({
    identity: {
      ...createFakeIdentity(),
      verifyToken: (request) => {
        const keySetUrl = `${keyServer.url}/${request.provider}`;
        return createIdTokenVerifier(
          { issuers: [ISSUER], audiences: [AUDIENCE], keySetUrl },
          clock,
        )(request);
      },
    },
  }),
});

const issueNonce = async () => (await server.anonymous.post('/auth/nonce')).body.nonce;

const createClaims = (nonce) => ({
  iss: ISSUER,
  aud: AUDIENCE,
  sub: 'subject-1',
  exp: server.clock.now().getTime() / 1000 + 3600,
  nonce,
});

const signToken = (claims, key = privateKey) =>
  new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'key-1' }).sign(key);

const postSession = (identityToken, nonce, provider = 'apple') =>
  server.anonymous.post('/auth/session', { provider, identity_token: identityToken, nonce });

test('a valid token signs in as provider plus subject', async () => {
  const nonce = await issueNonce();

  const { body } = await postSession(await signToken(createClaims(nonce)), nonce);

  expect(
    await server.queryRows('select auth_subject from users where id = $1', [body.user_id]),
  ).toEqual([{ auth_subject: 'apple:subject-1' }]);
});

test.each([
  ['another issuer', { iss: 'https://other.example' }],
  ['another audience', { aud: 'app.example.other' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
  ['another nonce', { nonce: 'other' }],
])('a token with %s gets 401', async (_description, overrides) => {
  const nonce = await issueNonce();
  const token = await signToken({ ...createClaims(nonce), ...overrides });

  expect((await postSession(token, nonce)).status).toBe(401);
});

test('a token signed with another key gets 401', async () => {
  const nonce = await issueNonce();
  const token = await signToken(createClaims(nonce), (await generateKeyPair('RS256')).privateKey);

  expect((await postSession(token, nonce)).status).toBe(401);
});

test('an unsigned token gets 401', async () => {
  const nonce = await issueNonce();

  expect((await postSession(new UnsecuredJWT(createClaims(nonce)).encode(), nonce)).status).toBe(
    401,
  );
});

test.each([undefined, 'never-issued'])('the nonce %s gets 401', async (nonce) => {
  expect((await postSession(await signToken(createClaims(nonce)), nonce)).status).toBe(401);
});

test('a nonce works once', async () => {
  const nonce = await issueNonce();
  const token = await signToken(createClaims(nonce));

  const responses = await Promise.all([postSession(token, nonce), postSession(token, nonce)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a nonce expires after ten minutes', async () => {
  const nonce = await issueNonce();

  server.clock.advanceTime(600_000);

  expect((await postSession(await signToken(createClaims(nonce)), nonce)).status).toBe(401);
});

test('an unreachable key set gets 503', async () => {
  const nonce = await issueNonce();

  const response = await postSession(await signToken(createClaims(nonce)), nonce, 'google');

  expect(response).toMatchObject({
    status: 503,
    body: { message: "Can't reach sign-in, try again" },
  });
});
