import { DAY_MS } from '@keelson/core/math/timeUnits';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

test('a user who quit onboarding is still new', async () => {
  const { identityToken } = await server.signIn();

  expect((await server.signIn(identityToken)).isNew).toBe(true);
});

test('a user who finished onboarding is not new', async () => {
  const { identityToken } = await server.createUser();

  expect((await server.signIn(identityToken)).isNew).toBe(false);
});

test('the same subject at another provider is another user', async () => {
  const appleUser = await server.signIn();

  const { body } = await server.anonymous.post('/auth/session', {
    provider: 'google',
    identity_token: appleUser.identityToken,
  });

  expect(body.user_id).not.toBe(appleUser.id);
});

test('the bearer token is not stored', async () => {
  const user = await server.signIn();

  const rows = await server.queryRows('select * from sessions where user_id = $1', [user.id]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(user.token);
});

test('a request without a token gets 401', async () => {
  expect(await server.anonymous.get('/profile')).toMatchObject({
    status: 401,
    body: { code: 'unauthenticated' },
  });
});

test('sign-out revokes the token', async () => {
  const user = await server.createUser();

  await user.delete('/auth/session');

  expect((await user.get('/profile')).status).toBe(401);
});

test('sign-out keeps the session of another device', async () => {
  const user = await server.createUser();
  const secondDevice = await server.signIn(user.identityToken);

  await user.delete('/auth/session');

  expect((await secondDevice.get('/profile')).status).toBe(200);
});

test('a session expires after 60 idle days', async () => {
  const user = await server.createUser();

  server.clock.advanceTime(60 * DAY_MS);

  expect((await user.get('/profile')).status).toBe(401);
});

test('a request restarts the idle period', async () => {
  const user = await server.createUser();

  server.clock.advanceTime(59 * DAY_MS);
  await user.get('/profile');
  server.clock.advanceTime(59 * DAY_MS);

  expect((await user.get('/profile')).status).toBe(200);
});

test('the cleanup job deletes only expired sessions', async () => {
  await server.signIn();
  server.clock.advanceTime(61 * DAY_MS);
  const activeUser = await server.signIn();

  await server.runJob('delete_expired_credentials');

  expect(await server.queryRows('select user_id from sessions')).toEqual([
    { user_id: activeUser.id },
  ]);
});
