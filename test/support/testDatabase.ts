import { randomBytes } from 'node:crypto';

import { loadEnvironment } from '@keelson/server/config/environment';

import {
  readDevDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../dev/server/devDatabase';

type TestDatabase = { url: string; drop: () => Promise<void> };

/**
 * Creates an empty database on the server in DATABASE_URL. With `hasPlainOwner`, it belongs to a
 * new role that has CREATEROLE and no other privilege, as on a managed PostgreSQL service.
 */
export async function createTestDatabase({ hasPlainOwner = false } = {}): Promise<TestDatabase> {
  const maintenanceUrl = replaceDatabaseName(readDevDatabaseUrl(loadEnvironment()), 'postgres');
  const name = `keelson_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(replaceDatabaseName(maintenanceUrl, name));

  await runStatement(maintenanceUrl, `create database ${name}`);
  if (hasPlainOwner) {
    url.username = name;
    url.password = randomBytes(12).toString('hex');
    // From PostgreSQL 16 on, CREATEROLE cannot grant a role that another user created.
    await runStatement(
      maintenanceUrl,
      `create role ${name} login createrole password '${url.password}';
       grant ${name} to current_user;
       alter database ${name} owner to ${name};
       do $$ begin
         if current_setting('server_version_num')::int >= 160000 and to_regrole('keelson_app') is not null
         then grant keelson_app to ${name}; end if;
       end $$`,
    );
  }

  return {
    url: url.href,
    async drop() {
      await runStatement(maintenanceUrl, `drop database ${name} with (force)`);
      if (hasPlainOwner) await runStatement(maintenanceUrl, `drop role ${name}`);
    },
  };
}
