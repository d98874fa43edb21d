import { describe, expect, test } from 'vitest';

import { createHttpClient, createHttpUser } from '../cluster/httpClient';
import { waitUntil } from '../cluster/waitUntil';
import { listMessages, parseAnswerEvents } from '../support/coachClient';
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
let server = await scenario.startProcess();

/** Every test ends the server, so each one leaves a replacement. Returns the exit code. */
async function restartServer(signal) {
  const exitCode = await server.sendSignal(signal);
  scenario.upstreams.revocation.endFault();
  server = await scenario.startProcess();
  return exitCode;
}

async function waitUntilClosing({ url }) {
  await waitUntil(async () => {
    const response = await createHttpClient(url)
      .get('/health')
      .catch(() => null);
    return response?.status !== 200;
  });
}

async function startHangingJob() {
  scenario.upstreams.revocation.startFault('hang');
  const jobTag = await queueRevocationJob(server);
  await waitUntil(() => scenario.upstreams.revocation.getFaultedRequestCount() > 0);
  return jobTag;
}

describe('SIGKILL', () => {
  test('loses no acknowledged write', async () => {
    const user = await createHttpUser(server.url);
    const writers = startWriters(user, WRITER_COUNT);
    await waitUntil(() => writers.getAcknowledgedCount() >= 20);

    await restartServer('SIGKILL');

    const quantity = await getHeldQuantity(createHttpClient(server.url, user.token));
    expect(quantity).toBeGreaterThanOrEqual(writers.getAcknowledgedCount());
    expect(quantity).toBeLessThanOrEqual(writers.getAcknowledgedCount() + WRITER_COUNT);
  });

  test('leaves a streaming answer failed and ready to retry', async () => {
    const user = await createConsentingUser(server);
    scenario.model.pauseAnswers();
    const { threadId } = await startAnswerStream(user);

    await restartServer('SIGKILL');
    await scenario.advanceTime(HEARTBEAT_EXPIRY_MS);
    scenario.model.resumeAnswers();

    const client = createHttpClient(server.url, user.token);
    const [, answer] = await listMessages(client, threadId);
    const retry = await client.post(`/coach/messages/${answer.id}/retry`, {});
    expect(answer.status).toBe('failed');
    expect(parseAnswerEvents(retry.body).at(-1).event).toBe('done');
  });

  test('releases a running job to another process', async () => {
    const jobTag = await startHangingJob();

    await restartServer('SIGKILL');
    await scenario.advanceTime(HEARTBEAT_EXPIRY_MS);

    await waitUntil(() => scenario.countRevocations(jobTag) > 0);
    expect(scenario.countRevocations(jobTag)).toBe(1);
  });
});

describe('SIGTERM', () => {
  test('finishes a streaming answer before a clean exit', async () => {
    scenario.model.pauseAnswers();
    const { events } = await startAnswerStream(await createConsentingUser(server));

    const [exitCode] = await Promise.all([
      restartServer('SIGTERM'),
      waitUntilClosing(server).then(scenario.model.resumeAnswers),
    ]);

    expect((await events).at(-1).event).toBe('done');
    expect(exitCode).toBe(0);
  });

  test('fails an answer that does not finish before a clean exit', async () => {
    const user = await createConsentingUser(server);
    scenario.model.pauseAnswers();
    const { threadId } = await startAnswerStream(user);

    const exitCode = await restartServer('SIGTERM');

    const [, answer] = await listMessages(createHttpClient(server.url, user.token), threadId);
    expect(answer.status).toBe('failed');
    expect(exitCode).toBe(0);
  });

  test('acknowledges every stored write before a clean exit', async () => {
    const user = await createHttpUser(server.url);
    const writers = startWriters(user, WRITER_COUNT);
    await waitUntil(() => writers.getAcknowledgedCount() >= 20);

    const exitCode = await restartServer('SIGTERM');

    const quantity = await getHeldQuantity(createHttpClient(server.url, user.token));
    expect(quantity).toBe(writers.getAcknowledgedCount());
    expect(exitCode).toBe(0);
  });

  test('requeues a job that does not finish before a clean exit', async () => {
    const jobTag = await startHangingJob();

    const exitCode = await restartServer('SIGTERM');

    await waitUntil(() => scenario.countRevocations(jobTag) > 0);
    expect(exitCode).toBe(0);
  });
});
