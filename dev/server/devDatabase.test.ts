import { expect, test } from 'vitest';

import { setUpTestServer } from '../../test/support/setUpTestServer';
import { assertNoRealAccounts } from './devDatabase';

const devServer = await setUpTestServer();
const productionServer = await setUpTestServer();

test('accepts a database that holds only test logins', async () => {
  await devServer.createUser();

  await expect(assertNoRealAccounts(devServer.databaseUrl)).resolves.toBeUndefined();
});

test('refuses a database that holds a real account', async () => {
  await productionServer.queryRows(
    `insert into users (auth_subject, created_at) values ('apple:001234.abcd', now())`,
  );

  await expect(assertNoRealAccounts(productionServer.databaseUrl)).rejects.toThrow(
    'holds real accounts',
  );
});
