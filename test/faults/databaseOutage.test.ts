import { expect, test } from 'vitest';

import { createHttpUser } from '../cluster/httpClient';
import { waitUntil } from '../cluster/waitUntil';
import { listMessages } from '../support/coachClient';
import {
  createConsentingUser,
  HEARTBEAT_EXPIRY_MS,
  queueRevocationJob,
  setUpFaultScenario,
  startAnswerStream,
} from './faultScenario';
import { getHeldQuantity, startWriters } from './holdingWriters';

const WRITER_COUNT = 5;

const scenario = await setUpFaultScenario();
const { databaseProxy, model, upstreams } = scenario;
const server = await scenario.startProcess();

async function interruptWriters(user) {
  const writers = startWriters(user, WRITER_COUNT);
  await waitUntil(() => writers.getAcknowledgedCount() >= 20);
  databaseProxy.startOutage();
  return { failures: await writers.failures, acknowledgedCount: writers.getAcknowledgedCount() };
}

test.each(['/health', '/portfolios'])(
  'replies to GET %s with 503 during an outage',
  async (path) => {
    const user = await createHttpUser(server.url);

    databaseProxy.startOutage();

    expect(await user.get(path)).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  },
);

test('replies with 503 to the writes that an outage interrupts', async () => {
  const { failures } = await interruptWriters(await createHttpUser(server.url));

  expect(failures.map(({ status }) => status)).toEqual(Array(WRITER_COUNT).fill(503));
});

test('loses no acknowledged write', async () => {
  const user = await createHttpUser(server.url);
  const { acknowledgedCount } = await interruptWriters(user);

  databaseProxy.endOutage();

  const quantity = await getHeldQuantity(user);
  expect(quantity).toBeGreaterThanOrEqual(acknowledgedCount);
  expect(quantity).toBeLessThanOrEqual(acknowledgedCount + WRITER_COUNT);
});

test('completes an answer that outlasts an outage', async () => {
  model.pauseAnswers();
  const { events } = await startAnswerStream(await createConsentingUser(server));

  databaseProxy.startOutage();
  await waitUntil(() => server.getOutput().includes('writing an answer heartbeat failed'));
  databaseProxy.endOutage();
  model.resumeAnswers();

  expect((await events).at(-1).event).toBe('done');
});

test('marks an answer failed if an outage kept it from being stored', async () => {
  const user = await createConsentingUser(server);
  model.pauseAnswers();
  const { threadId, events } = await startAnswerStream(user);

  databaseProxy.startOutage();
  model.resumeAnswers();
  await events;
  databaseProxy.endOutage();
  await scenario.advanceTime(HEARTBEAT_EXPIRY_MS);

  expect((await listMessages(user, threadId)).at(-1).status).toBe('failed');
});

test('runs a job again if an outage kept its failure from being recorded', async () => {
  upstreams.revocation.startFault('hang');
  const jobTag = await queueRevocationJob(server);
  await waitUntil(() => upstreams.revocation.getFaultedRequestCount() > 0);

  databaseProxy.startOutage();
  upstreams.revocation.endFault();
  await waitUntil(() => server.getOutput().includes('the job runner stopped'));
  databaseProxy.endOutage();
  await scenario.advanceTime(HEARTBEAT_EXPIRY_MS);

  await waitUntil(() => scenario.countRevocations(jobTag) > 0);
  expect(scenario.countRevocations(jobTag)).toBe(1);
});

test('runs jobs that are queued after an outage', async () => {
  await interruptWriters(await createHttpUser(server.url));
  databaseProxy.endOutage();

  const jobTag = await queueRevocationJob(server);

  await waitUntil(() => scenario.countRevocations(jobTag) > 0);
  expect(scenario.countRevocations(jobTag)).toBe(1);
});
