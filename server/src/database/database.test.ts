import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { startLocalHttpServer } from '../../../test/support/localHttpServer';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createLogger } from '../logger';
import { connectDatabase } from './database';
import { investorProfiles, sessions, users } from './schema/accounts';

describe.each([
  ['a superuser', await setUpTestServer()],
  ['a plain owner', await setUpTestServer({ hasPlainOwner: true })],
])('connected as %s', async (_role, server) => {
  const user = await server.createUser();
  const otherUser = await server.createUser();
  const runAsUser = (operation) => server.database.runAsUser(user.id, operation);

  test('every table has row-level security', async () => {
    const tables = await server.queryRows(
      `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
    );

    expect(tables).toEqual([]);
  });

  test("an unfiltered query returns only the user's rows", async () => {
    const rows = await runAsUser((executor) => executor.select().from(investorProfiles));

    expect(rows.map((row) => row.user_id)).toEqual([user.id]);
  });

  test("an update cannot reach another user's row", async () => {
    const { rowCount } = await runAsUser((executor) =>
      executor.update(users).set({ display_name: 'Changed' }).where(eq(users.id, otherUser.id)),
    );

    expect(rowCount).toBe(0);
  });

  test('the app role reads no session', async () => {
    expect(await runAsUser((executor) => executor.select().from(sessions))).toEqual([]);
  });

  test('a failed operation is rolled back', async () => {
    await runAsUser(async (executor) => {
      await executor.update(users).set({ display_name: 'Changed' });
      throw new Error('operation failed');
    }).catch(() => undefined);

    expect((await user.get('/profile')).body.display_name).toBe('Test Investor');
  });

  test('the log of a failed query holds none of its parameters', async () => {
    const error = await runAsUser((executor) =>
      executor.update(users).set({ handle: 'Private text' }),
    ).catch((reason) => reason);

    server.logger.error({ err: error }, 'query failed');

    expect(server.logLines.at(-1)).toContain('users_handle_format');
    expect(server.logLines.at(-1)).not.toContain('Private text');
  });
});

test('an unreachable server gives a message that names DATABASE_URL and not the password', async () => {
  const closedServer = await startLocalHttpServer(() => undefined);
  await closedServer.stop();
  const databaseUrl = `postgres://user:secret@${new URL(closedServer.url).host}/keelson`;

  const error = await connectDatabase(databaseUrl, createLogger('silent')).catch(
    (reason) => reason,
  );

  expect(error.message).toContain('DATABASE_URL');
  expect(error.message).not.toContain('secret');
});
