import { randomUUID } from 'node:crypto';
import { finished } from 'node:stream/promises';

import pg from 'pg';
import { afterAll, afterEach, vi } from 'vitest';

import { createCluster } from '../cluster/cluster';
import { startDatabaseProxy } from '../cluster/databaseProxy';
import { createHttpUser, type HttpClient } from '../cluster/httpClient';
import type { ServerProcess } from '../cluster/serverProcess';
import { startUpstreamProxy } from '../cluster/upstreamProxy';
import { waitUntil } from '../cluster/waitUntil';
import { createThread, parseAnswerEvents } from '../support/coachClient';
import { startLocalHttpServer } from '../support/localHttpServer';
import { startPausableModelServer } from './pausableModelServer';

/** Longer than the heartbeat timeouts of answers and of job runners. */
export const HEARTBEAT_EXPIRY_MS = 61_000;
/** A cluster for one test file, with a fault proxy in front of the database and each upstream. */
export async function setUpFaultScenario() {
  vi.setConfig({ testTimeout: 180_000 });
  const cluster = await createCluster();
  const model = await startPausableModelServer();
  const revocationServer = await startLocalHttpServer((_request, response) => response.end());
  const databaseProxy = await startDatabaseProxy(cluster.environment.DATABASE_URL);
  const upstreams = {
    market: await startUpstreamProxy(cluster.market.url),
    filings: await startUpstreamProxy(cluster.edgar.url),
    model: await startUpstreamProxy(model.url),
    revocation: await startUpstreamProxy(revocationServer.url),
  };
  const client = new pg.Client(cluster.environment.DATABASE_URL);
  await client.connect();

  afterEach(() => {
    databaseProxy.endOutage();
    model.resumeAnswers();
    for (const upstream of Object.values(upstreams)) upstream.endFault();
  });
  afterAll(async () => {
    await client.end();
    await cluster.stop();
    const servers = [databaseProxy, model, revocationServer, ...Object.values(upstreams)];
    await Promise.all(servers.map((server) => server.stop()));
  });

  return {
    ...cluster,
    databaseProxy,
    upstreams,
    model,
    startProcess: (overrides = {}) =>
      cluster.startProcess({
        LOG_LEVEL: 'warn',
        DATABASE_URL: databaseProxy.url,
        MARKET_DATA_URL: upstreams.market.url,
        EDGAR_DATA_URL: upstreams.filings.url,
        EDGAR_WWW_URL: upstreams.filings.url,
        COACH_MODEL_URL: upstreams.model.url,
        COACH_MODEL_NAME: 'test-model',
        COACH_MODEL_TIMEOUT_SECONDS: '120',
        REVOCATION_URL: upstreams.revocation.url,
        ...overrides,
      }),
    queryRows: async (statement: string, values: unknown[] = []) =>
      (await client.query(statement, values)).rows,
    /** How many runs of the job from `queueRevocationJob` have reached the upstream. */
    countRevocations: (jobTag: string) =>
      revocationServer.requests.filter(({ body }) => body.endsWith(jobTag)).length,
  };
}

/** Deletes a new account, which queues a job. Returns a tag that the job's payload contains. */
export async function queueRevocationJob(server: ServerProcess) {
  const jobTag = randomUUID();
  await (await createHttpUser(server.url, jobTag)).delete('/account');
  return jobTag;
}

/** A user whose questions go to the language model. */
export async function createConsentingUser(server: ServerProcess) {
  const user = await createHttpUser(server.url);
  await user.put('/coach/consent', { is_granted: true });
  return user;
}

/** Resolves at the first `delta`. `events` resolves when the stream ends or breaks. */
export async function startAnswerStream(user: HttpClient) {
  const threadId = await createThread(user);
  const response = await user.openResponse('POST', `/coach/threads/${threadId}/messages`, {
    content: 'What is a bond?',
  });
  let body = '';
  response.setEncoding('utf8').on('data', (chunk) => (body += chunk));
  const parseBody = () => parseAnswerEvents(body);
  const events = finished(response).then(parseBody, parseBody);
  await waitUntil(() => body.includes('event: delta'));
  return { threadId, events };
}
