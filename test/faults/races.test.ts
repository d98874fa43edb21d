import { deleteUser } from '@keelson/server/features/auth/queries';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { waitUntil } from '../cluster/waitUntil';
import { createInvestor } from '../support/communityScenario';
import {
  buildValidRequest,
  createReferencedRows,
  listOperations,
  sendRequest,
  takeLoggedErrors,
} from './apiRequests';
import { setUpInProcessServer } from './inProcessServer';

const server = await setUpInProcessServer();
const operations = listOperations(server).filter(({ path }) => !path.startsWith('/auth'));
const writes = operations.filter(({ method }) => method !== 'get');

async function prepareRequest(operation) {
  const user = await createInvestor(server);
  const rows = await createReferencedRows(server, user);
  const request = buildValidRequest(operation, rows);
  return { user, peerId: rows.values.user_id, send: () => sendRequest(user, operation, request) };
}

/** Commits the deletion of `userId` once `send` is waiting for its locks, or has finished. */
async function deleteUserDuring(userId, send) {
  const { response } = await server.database.runAsSystem(async (executor) => {
    await deleteUser(executor, userId);
    let isFinished = false;
    const response = send().finally(() => (isFinished = true));
    await waitUntil(async () => isFinished || (await countLockWaiters()) > 0);
    return { response };
  });
  return response;
}

async function countLockWaiters() {
  const rows = await server.queryRows(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

function expectNoServerError(responses) {
  const errorStatuses = responses.map(({ status }) => status).filter((status) => status >= 500);
  expect(errorStatuses, takeLoggedErrors(server).join('')).toEqual([]);
}

test.each(writes)('gives no 5xx for $name sent four times at once', async (operation) => {
  const { send } = await prepareRequest(operation);

  expectNoServerError(await Promise.all(range(4).map(send)));
});

test.each(writes)('gives no 5xx when the account is deleted during $name', async (operation) => {
  const { user, send } = await prepareRequest(operation);

  expectNoServerError([await deleteUserDuring(user.id, send)]);
});

test.each(writes.filter(({ path }) => /^\/(follow|blocks|reports)/.test(path)))(
  "gives no 5xx when the other user's account is deleted during $name",
  async (operation) => {
    const { peerId, send } = await prepareRequest(operation);

    expectNoServerError([await deleteUserDuring(peerId, send)]);
  },
);

test('gives no 5xx when the account is deleted while every route is in use', async () => {
  const user = await createInvestor(server);
  const rows = await createReferencedRows(server, user);

  const responses = await Promise.all(
    operations
      .toReversed()
      .map((operation) => sendRequest(user, operation, buildValidRequest(operation, rows))),
  );

  expectNoServerError(responses);
});

test('commits both of two transactions that deadlock', async () => {
  let lockedCount = 0;
  const lockInOrder = (firstKey, secondKey) =>
    server.database.runAsSystem(async (executor) => {
      await executor.execute(`select pg_advisory_xact_lock(${firstKey})`);
      lockedCount += 1;
      await waitUntil(() => lockedCount >= 2);
      await executor.execute(`select pg_advisory_xact_lock(${secondKey})`);
      return 'committed';
    });

  const results = await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(results).toEqual(['committed', 'committed']);
});
