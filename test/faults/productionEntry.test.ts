import path from 'node:path';

import { omit } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createCluster } from '../cluster/cluster';
import { createHttpClient } from '../cluster/httpClient';
import { spawnBundle } from '../cluster/serverProcess';
import { waitUntil } from '../cluster/waitUntil';

const REQUIRED_SETTINGS = [
  'DATABASE_URL',
  'APPLE_CLIENT_ID',
  'MARKET_DATA_URL',
  'EDGAR_USER_AGENT',
];
const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)/;

const cluster = await createCluster({
  entryPath: path.join(import.meta.dirname, '../../server/src/main.ts'),
});
const completeEnvironment = { ...cluster.environment, APPLE_CLIENT_ID: 'example.keelson' };
afterAll(cluster.stop);

function spawnProductionEntry(environment) {
  const server = spawnBundle(cluster.bundle, environment);
  onTestFinished(() => server.sendSignal('SIGKILL'));
  return server;
}

async function runUntilExit(environment) {
  const { exitCode, getOutput } = spawnProductionEntry(environment);
  return { exitCode: await exitCode, lines: getOutput().trim().split('\n') };
}

test('names every missing setting in one message', async () => {
  expect(await runUntilExit({})).toEqual({
    exitCode: 1,
    lines: REQUIRED_SETTINGS.map((name) => expect.stringContaining(name)),
  });
});

test('refuses to start when only sign-in is not configured', async () => {
  expect(await runUntilExit(omit(completeEnvironment, ['APPLE_CLIENT_ID']))).toEqual({
    exitCode: 1,
    lines: [expect.stringContaining('No sign-in is configured')],
  });
});

test('refuses to start on a database that does not exist', async () => {
  const databaseUrl = new URL(completeEnvironment.DATABASE_URL);
  databaseUrl.pathname += '_missing';

  expect(await runUntilExit({ ...completeEnvironment, DATABASE_URL: databaseUrl.href })).toEqual({
    exitCode: 1,
    lines: [expect.stringContaining('Cannot connect to PostgreSQL')],
  });
});

test('refuses a test login', async () => {
  const { getOutput } = spawnProductionEntry(completeEnvironment);
  await waitUntil(() => LISTENING_PATTERN.test(getOutput()));
  const client = createHttpClient(LISTENING_PATTERN.exec(getOutput())[1]);
  const { nonce } = (await client.post('/auth/nonce')).body;

  // A token that is not a JWT is rejected before Apple's key set would be fetched.
  const response = await client.post('/auth/session', {
    provider: 'apple',
    identity_token: 'beginner',
    nonce,
  });

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_identity_token' } });
});
