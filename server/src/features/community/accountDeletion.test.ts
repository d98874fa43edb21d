import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createScriptedModel } from '../../../../test/fakes/scriptedModel';

const server = await setUpTestServer({
  isSeeded: true,
  createProviders: () => ({
    languageModel: createScriptedModel(),
    push: { ios: async () => ({ status: 'sent' }) },
  }),
});

/** The tables that reach `users` through any chain of foreign keys. */
const USER_TABLES_QUERY = `
  with recursive user_tables (id) as (
    select 'users'::regclass::oid
    union select conrelid from pg_constraint join user_tables on confrelid = user_tables.id
  ) select id::regclass::text as name from user_tables order by 1`;

const ALL_TABLES_QUERY = `select relid::regclass::text as name from pg_stat_user_tables order by 1`;

const listTables = async (query) => (await server.queryRows(query)).map(({ name }) => name);

/** Searches the text of whole rows, so it also finds a reference that has no foreign key. */
async function listTablesMentioning(identifiers) {
  const tables = [];
  for (const table of await listTables(ALL_TABLES_QUERY)) {
    const rows = await server.queryRows(
      `select from ${table} entry where entry::text ~ $1 limit 1`,
      [identifiers.join('|')],
    );
    if (rows.length > 0) tables.push(table);
  }
  return tables;
}

/** The user's keys, and the keys of their rows that other rows refer to. */
async function listIdentifiers(userId) {
  const rows = await server.queryRows(
    `select auth_subject as identifier from users where id = $1
     union select token_hash from sessions where user_id = $1
     union select id::text from portfolios where owner_id = $1
     union select id::text from chat_threads where user_id = $1`,
    [userId],
  );
  return [userId, ...rows.map(({ identifier }) => identifier)];
}

/** Adds the kinds of data that the seed does not give a test login. */
async function addRemainingData(user, otherUser) {
  const blockedUser = await server.createUser();
  const holding = await user.post('/holdings', {
    symbol: 'KO',
    quantity: 1,
    avg_cost: 1,
    idempotency_key: 'first-purchase',
  });
  await user.delete(`/holdings/${holding.body.id}`);
  await user.put('/coach/consent', { is_granted: true });
  const thread = await user.post('/coach/threads', {});
  await user.post(`/coach/threads/${thread.body.id}/messages`, { content: 'What is an ETF?' });
  await user.put('/notifications/settings', { is_enabled: true });
  await user.put('/notifications/device', { platform: 'ios', token: 'phone' });
  await blockedUser.post('/follows', { handle: 'maya' });
  await blockedUser.put(`/blocks/${user.id}`);
  await user.put(`/blocks/${blockedUser.id}`);
  await user.post('/reports', { target_user_id: otherUser.id, reason: 'Spam' });
  await otherUser.post('/reports', { target_user_id: user.id, reason: 'Spam' });
}

const user = await server.signIn('beginner');
const otherUser = await server.signIn('mid-career');
await addRemainingData(user, otherUser);
const identifiers = await listIdentifiers(user.id);
const tablesBeforeDeletion = await listTablesMentioning(identifiers);
await user.delete('/account');

// When this fails for a new table, give the user a row in it in `addRemainingData`.
test('the user had rows in every table that can refer to a user, and in no other', async () => {
  expect(tablesBeforeDeletion).toEqual(await listTables(USER_TABLES_QUERY));
});

test('no row in any table refers to the deleted user', async () => {
  expect(await listTablesMentioning(identifiers)).toEqual([]);
});

test('another user finds neither the handle nor the portfolio', async () => {
  expect((await otherUser.get('/users?handle=maya')).body).toEqual([]);
  expect((await otherUser.get('/users/maya/portfolio')).status).toBe(404);
});

test('another user keeps their other followers', async () => {
  expect((await otherUser.get('/followers')).body.items).toMatchObject([
    { handle: 'priya_indexes' },
    { handle: 'ruth' },
  ]);
});
