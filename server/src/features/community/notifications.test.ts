import { beforeEach, expect, test, vi } from 'vitest';

import { createInvestor, startSharingScenario } from '../../../../test/support/communityScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const sendPush = vi.fn();
const server = await setUpTestServer({ createProviders: () => ({ push: { ios: sendPush } }) });

const registerDevice = (user, token, platform = 'ios') =>
  user.put('/notifications/device', { platform, token });
const listSentTokens = () => sendPush.mock.calls.map(([device]) => device.token).sort();
const listStoredTokens = async () =>
  (await server.queryRows('select token from push_devices')).map(({ token }) => token);

async function startPushScenario(visibility = 'shared') {
  const scenario = await startSharingScenario(server, visibility);
  await registerDevice(scenario.owner, 'phone');
  async function requestAndRunJobs() {
    await scenario.requestFollow();
    await server.runQueuedJobs();
  }
  return { ...scenario, requestAndRunJobs };
}

beforeEach(async () => {
  sendPush.mockReset().mockResolvedValue({ status: 'sent' });
  await server.queryRows('delete from users');
});

test("a follow request notifies the owner's device with the requester's handle", async () => {
  const { viewer, requestAndRunJobs } = await startPushScenario();

  await requestAndRunJobs();

  expect(sendPush.mock.calls).toMatchObject([
    [
      { token: 'phone' },
      { type: 'follow_request', body: `@${viewer.handle} wants to follow your portfolio` },
    ],
  ]);
});

test('a repeated request notifies once', async () => {
  const { requestAndRunJobs } = await startPushScenario();

  await requestAndRunJobs();
  await requestAndRunJobs();

  expect(listSentTokens()).toEqual(['phone']);
});

test('a follow of a public portfolio sends nothing', async () => {
  const { requestAndRunJobs } = await startPushScenario('public');

  await requestAndRunJobs();

  expect(listSentTokens()).toEqual([]);
});

test.each([
  ['the request is cancelled', ({ owner, viewer }) => viewer.delete(`/follows/${owner.id}`)],
  ['the request is accepted', ({ acceptFollow }) => acceptFollow()],
  [
    'the owner turns notifications off',
    ({ owner }) => owner.put('/notifications/settings', { is_enabled: false }),
  ],
  ['the owner signs out', ({ owner }) => owner.delete('/auth/session')],
  ['another user registers the device', ({ viewer }) => registerDevice(viewer, 'phone')],
])('a queued notification is dropped when %s', async (_description, changeState) => {
  const scenario = await startPushScenario();
  await scenario.requestFollow();

  await changeState(scenario);
  await server.runQueuedJobs();

  expect(listSentTokens()).toEqual([]);
});

test("a session's new token replaces its old one", async () => {
  const { owner } = await startPushScenario();

  await registerDevice(owner, 'rotated');

  expect(await listStoredTokens()).toEqual(['rotated']);
});

test('a dead token is removed', async () => {
  const { requestAndRunJobs } = await startPushScenario();
  sendPush.mockResolvedValue({ status: 'invalid_token' });

  await requestAndRunJobs();

  expect(await listStoredTokens()).toEqual([]);
});

test('a rejection is logged and keeps the token', async () => {
  const { requestAndRunJobs } = await startPushScenario();
  sendPush.mockResolvedValue({ status: 'rejected', reason: 'InvalidProviderToken' });

  await requestAndRunJobs();

  expect(await listStoredTokens()).toEqual(['phone']);
  expect(server.logLines.join()).toContain('InvalidProviderToken');
});

test('a transient failure is retried for that device only', async () => {
  const { owner, requestAndRunJobs } = await startPushScenario();
  await registerDevice(await server.signIn(owner.identityToken), 'tablet');
  sendPush.mockImplementation(async ({ token }) => {
    if (token === 'tablet') throw new Error('APNs returned 503');
    return { status: 'sent' };
  });
  await requestAndRunJobs();
  // The worker records a failure after its run has resolved.
  await expect
    .poll(() => server.queryRows('select from graphile_worker.jobs where locked_at is not null'), {
      timeout: 30_000,
    })
    .toEqual([]);

  await server.queryRows(
    `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
  );
  await server.runQueuedJobs();

  expect(listSentTokens()).toEqual(['phone', 'tablet', 'tablet']);
});

test('the settings name the configured platforms and keep the choice', async () => {
  const user = await createInvestor(server);

  await user.put('/notifications/settings', { is_enabled: false });

  expect((await user.get('/notifications/settings')).body).toEqual({
    is_enabled: false,
    platforms: ['ios'],
  });
});

test('a token with a path separator is refused', async () => {
  const user = await createInvestor(server);

  expect((await registerDevice(user, 'a/b')).status).toBe(400);
});
