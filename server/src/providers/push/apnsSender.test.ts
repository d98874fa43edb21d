import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { json } from 'node:stream/consumers';

import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';

import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { createApnsSender } from './apnsSender';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const DEVICE = { token: 'abc123', registered_at: new Date('2027-01-01T00:00:00Z') };
const NOTIFICATION = { title: 'Title', body: 'Text', type: 'follow_request', collapseKey: 'key' };

const createReply = (status, body?) => (stream) => {
  stream.respond({ ':status': status });
  stream.end(body && JSON.stringify(body));
};

/** A loopback HTTP/2 server that plays `replies` in order, and then answers 200. */
async function startApns(replies = [], timeoutMs = 30_000) {
  const requests = [];
  const sessions = [];
  const server = createServer()
    .on('session', (session) => sessions.push(session))
    .on('stream', async (stream, headers) => {
      stream.on('error', () => undefined);
      requests.push({ headers, body: await json(stream.iterator({ destroyOnReturn: false })) });
      (replies.shift() ?? createReply(200))(stream);
    });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    sessions.forEach((session) => session.destroy());
    server.close();
  });

  const clock = createFakeClock();
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const sender = createApnsSender(
    { baseUrl, bundleId: 'app.keelson', teamId: 'TEAM', keyId: 'KEY', privateKey, timeoutMs },
    clock,
  );
  const listProviderTokens = () =>
    requests.map(({ headers }) => headers.authorization.replace('bearer ', ''));
  return {
    clock,
    requests,
    sessions,
    listProviderTokens,
    sendPush: () => sender(DEVICE, NOTIFICATION),
  };
}

test('an alert is posted to the device with its type in the top-level body', async () => {
  const { requests, sendPush } = await startApns();

  expect(await sendPush()).toEqual({ status: 'sent' });
  expect(requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': '/3/device/abc123',
        'apns-topic': 'app.keelson',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'key',
      },
      body: { aps: { alert: { title: 'Title', body: 'Text' } }, body: { type: 'follow_request' } },
    },
  ]);
});

test('the provider token is signed for the team and the key', async () => {
  const { clock, listProviderTokens, sendPush } = await startApns();

  await sendPush();

  expect(await jwtVerify(listProviderTokens()[0], publicKey)).toEqual({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', iat: clock.now().getTime() / 1000 },
  });
});

test('concurrent sends share one connection and one provider token', async () => {
  const { sessions, listProviderTokens, sendPush } = await startApns();

  await Promise.all([sendPush(), sendPush()]);

  expect([sessions.length, new Set(listProviderTokens()).size]).toEqual([1, 1]);
});

test.each([
  [20, 1],
  [59, 2],
])('two sends %i minutes apart use %i provider tokens', async (minuteCount, expectedCount) => {
  const { clock, listProviderTokens, sendPush } = await startApns();

  await sendPush();
  clock.advanceTime(minuteCount * 60_000);
  await sendPush();

  expect(new Set(listProviderTokens()).size).toBe(expectedCount);
});

test('an expired provider token is replaced and the send repeated', async () => {
  const { listProviderTokens, sendPush } = await startApns([
    createReply(403, { reason: 'ExpiredProviderToken' }),
  ]);

  expect(await sendPush()).toEqual({ status: 'sent' });
  expect(new Set(listProviderTokens()).size).toBe(2);
});

test.each([
  [410, { reason: 'Unregistered', timestamp: Date.parse('2027-01-02') }, 'invalid_token'],
  [410, { reason: 'Unregistered', timestamp: Date.parse('2026-12-31') }, 'rejected'],
  [410, { reason: 'ExpiredToken' }, 'invalid_token'],
  [400, { reason: 'BadDeviceToken' }, 'rejected'],
  [403, { reason: 'InvalidProviderToken' }, 'rejected'],
])('status %i with %j gives %s', async (status, body, expectedStatus) => {
  const { sendPush } = await startApns([createReply(status, body)]);

  expect((await sendPush()).status).toBe(expectedStatus);
});

test.each([429, 500, 503])('status %i rejects, so that the job is retried', async (status) => {
  const { sendPush } = await startApns([createReply(status, { reason: 'Unavailable' })]);

  await expect(sendPush()).rejects.toThrow(String(status));
});

test('a dropped connection rejects, and the next send reconnects', async () => {
  const { sendPush } = await startApns([(stream) => stream.session.destroy()]);

  await expect(sendPush()).rejects.toThrow();
  expect(await sendPush()).toEqual({ status: 'sent' });
});

test('a server that never answers causes a timeout', async () => {
  const { sendPush } = await startApns([() => undefined], 500);

  await expect(sendPush()).rejects.toThrow('aborted');
});
