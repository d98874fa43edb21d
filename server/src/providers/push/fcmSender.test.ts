import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';

import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { sendJson, startLocalHttpServer } from '../../../../test/support/localHttpServer';
import { createFcmSender } from './fcmSender';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const DEVICE = { token: 'abc:123', registered_at: new Date(0) };
const NOTIFICATION = { title: 'Title', body: 'Text', type: 'follow_request', collapseKey: 'key' };

/** Answers the messages with `failures` in order, and then with 200. */
async function startFcm(failures = []) {
  let tokenCount = 0;
  const server = await startLocalHttpServer(({ url }, response) => {
    if (url.pathname === '/token') {
      return sendJson(response, { access_token: `access-${(tokenCount += 1)}`, expires_in: 3600 });
    }
    const failure = failures.shift();
    if (!failure) return sendJson(response, { name: 'projects/keelson/messages/1' });
    const { code, retryAfter, details = [] } = failure;
    if (retryAfter) response.setHeader('retry-after', retryAfter);
    return sendJson(
      response,
      { error: { code, status: 'FAILED', message: 'Failed', details } },
      code,
    );
  });
  onTestFinished(server.stop);

  const clock = createFakeClock();
  const tokenUrl = `${server.url}/token`;
  const sender = createFcmSender(
    {
      baseUrl: server.url,
      tokenUrl,
      projectId: 'keelson',
      clientEmail: 'push@keelson.example',
      privateKey,
      timeoutMs: 30_000,
    },
    clock,
  );
  const { requests } = server;
  const listAuthorizations = () => requests.flatMap(({ headers }) => headers.authorization ?? []);
  return {
    clock,
    requests,
    tokenUrl,
    listAuthorizations,
    sendPush: () => sender(DEVICE, NOTIFICATION),
  };
}

test('a data message carries the text in `message` and the type in `body`', async () => {
  const { requests, sendPush } = await startFcm();

  expect(await sendPush()).toEqual({ status: 'sent' });
  expect(requests[1].url.pathname).toBe('/v1/projects/keelson/messages:send');
  expect(JSON.parse(requests[1].body).message).toEqual({
    token: 'abc:123',
    android: { priority: 'HIGH' },
    data: {
      title: 'Title',
      message: 'Text',
      tag: 'key',
      channelId: 'default',
      body: '{"type":"follow_request"}',
    },
  });
});

test('the assertion is signed for the service account and the messaging scope', async () => {
  const { clock, requests, tokenUrl, sendPush } = await startFcm();

  await sendPush();

  const assertion = new URLSearchParams(requests[0].body).get('assertion');
  const { payload } = await jwtVerify(assertion, publicKey, { currentDate: clock.now() });
  expect(payload).toMatchObject({
    iss: 'push@keelson.example',
    aud: tokenUrl,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('the access token is reused until it expires', async () => {
  const { clock, listAuthorizations, sendPush } = await startFcm();

  await sendPush();
  await sendPush();
  clock.advanceTime(3_600_000);
  await sendPush();

  expect(listAuthorizations()).toEqual(['Bearer access-1', 'Bearer access-1', 'Bearer access-2']);
});

test('a refused access token is replaced and the send repeated', async () => {
  const { listAuthorizations, sendPush } = await startFcm([{ code: 401 }]);

  expect(await sendPush()).toEqual({ status: 'sent' });
  expect(listAuthorizations()).toEqual(['Bearer access-1', 'Bearer access-2']);
});

test.each([
  [404, [{ errorCode: 'UNREGISTERED' }], 'invalid_token'],
  [404, [], 'rejected'],
  [
    400,
    [{ errorCode: 'INVALID_ARGUMENT' }, { fieldViolations: [{ field: 'message.token' }] }],
    'invalid_token',
  ],
  [
    400,
    [{ errorCode: 'INVALID_ARGUMENT' }, { fieldViolations: [{ field: 'message.data' }] }],
    'rejected',
  ],
  [403, [{ errorCode: 'SENDER_ID_MISMATCH' }], 'rejected'],
])('status %i with %j gives %s', async (code, details, expectedStatus) => {
  const { sendPush } = await startFcm([{ code, details }]);

  expect((await sendPush()).status).toBe(expectedStatus);
});

test.each([429, 500, 503])('status %i rejects, so that the job is retried', async (code) => {
  const { sendPush } = await startFcm([{ code }]);

  await expect(sendPush()).rejects.toThrow(String(code));
});

test('nothing is sent until Retry-After has passed', async () => {
  const { clock, sendPush } = await startFcm([{ code: 429, retryAfter: 60 }]);
  await sendPush().catch(() => undefined);

  await expect(sendPush()).rejects.toThrow('Retry-After');
  clock.advanceTime(60_000);
  expect(await sendPush()).toEqual({ status: 'sent' });
});
