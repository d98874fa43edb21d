import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

test("deleting an account revokes Apple's token by a job", async () => {
  const user = await server.createUser();
  await server.anonymous.post('/auth/session', {
    provider: 'apple',
    identity_token: user.identityToken,
    authorization_code: 'code-1',
  });

  await user.delete('/account');
  await server.runQueuedJobs();

  expect(server.identity.revokedTokens).toEqual(['refresh-token-code-1']);
});

test('without a stored token, the user is told to revoke access themselves', async () => {
  const user = await server.createUser();

  expect((await user.delete('/account')).body).toEqual({ needs_manual_revocation: true });
});

test('deleting an account ends the session of every device', async () => {
  const user = await server.createUser();
  const secondDevice = await server.signIn(user.identityToken);

  await user.delete('/account');

  expect((await secondDevice.get('/profile')).status).toBe(401);
});
