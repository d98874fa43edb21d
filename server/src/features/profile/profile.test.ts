import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { DEFAULT_PROFILE } from '../../../../test/support/testClient';

const server = await setUpTestServer();

const listPortfolios = (userId) =>
  server.queryRows('select visibility from portfolios where owner_id = $1', [userId]);

test('there is no profile before onboarding', async () => {
  const user = await server.signIn();

  expect(await user.get('/profile')).toMatchObject({
    status: 404,
    body: { code: 'profile_not_found' },
  });
});

test('five answers of 4 give score 20 and the aggressive band', async () => {
  const user = await server.createUser({ risk_answers: [4, 4, 4, 4, 4] });

  expect((await user.get('/profile')).body).toMatchObject({
    risk_score: 20,
    risk_band: 'aggressive',
  });
});

test('saving a profile twice creates one private portfolio', async () => {
  const user = await server.createUser();

  await user.put('/profile', DEFAULT_PROFILE);

  expect(await listPortfolios(user.id)).toEqual([{ visibility: 'private' }]);
});

test("another user's handle gets 409", async () => {
  const { handle } = await server.createUser();
  const user = await server.signIn();

  const response = await user.put('/profile', { ...DEFAULT_PROFILE, handle });

  expect(response).toMatchObject({
    status: 409,
    body: { fields: { handle: 'That handle isn’t available' } },
  });
});

test('a refused onboarding creates no portfolio', async () => {
  const { handle } = await server.createUser();
  const user = await server.signIn();

  await user.put('/profile', { ...DEFAULT_PROFILE, handle });

  expect(await listPortfolios(user.id)).toEqual([]);
});

test('an edit without a handle keeps the current one', async () => {
  const user = await server.createUser({ handle: 'unchanged' });

  const { body } = await user.put('/profile', { ...DEFAULT_PROFILE, display_name: 'New Name' });

  expect(body.handle).toBe('unchanged');
});

test.each([
  ['display_name', 'A'],
  ['display_name', 'A'.repeat(31)],
  ['display_name', 'A\u0000B'],
  ['handle', 'Upper'],
  ['goals', []],
  ['horizon_years', 51],
  ['risk_answers', [3, 3, 3, 3]],
])('rejects %s = %j and names the field', async (field, value) => {
  const user = await server.signIn();

  const response = await user.put('/profile', { ...DEFAULT_PROFILE, [field]: value });

  expect(response).toMatchObject({
    status: 400,
    body: { fields: { [field]: expect.any(String) } },
  });
});

test.each([
  ['José Álvarez', /^jose_alvarez$/],
  ['Al', /^al\d+$/],
  ['李明', /^investor$/],
])('suggests a valid handle for %s', async (displayName, expectedHandle) => {
  const user = await server.signIn();

  const { body } = await user.get(
    `/profile/handle-suggestion?display_name=${encodeURIComponent(displayName)}`,
  );

  expect(body.handle).toMatch(expectedHandle);
});

test("a user's own handle is available to them", async () => {
  const user = await server.createUser();

  expect((await user.get(`/profile/handle-availability?handle=${user.handle}`)).body).toEqual({
    is_available: true,
  });
});

test('a handle that poses as the operator is unavailable', async () => {
  const user = await server.createUser();

  expect((await user.get('/profile/handle-availability?handle=keelson_team')).body).toEqual({
    is_available: false,
  });
});
