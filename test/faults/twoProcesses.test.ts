import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createHttpClient, createHttpUser } from '../cluster/httpClient';
import { waitUntil } from '../cluster/waitUntil';
import { askCoach, sendQuestion, setUsedMessageCount } from '../support/coachClient';
import {
  createConsentingUser,
  queueRevocationJob,
  setUpFaultScenario,
  startAnswerStream,
} from './faultScenario';
import { getHeldQuantity, ONE_SHARE } from './holdingWriters';
import { FIRST_SENTENCE } from './pausableModelServer';

const SYMBOLS = ['AAPL', 'MSFT', 'NVDA', 'VTI', 'KO', 'BND', 'AMZN'];
const QUESTIONS = [
  'How diversified am I?',
  'What should I do with $500?',
  'How is the market today?',
  'What is an ETF?',
  'Am I on track to retire?',
];

const scenario = await setUpFaultScenario();
// They start together on an empty database, so they also race to migrate it.
const servers = await Promise.all([scenario.startProcess(), scenario.startProcess()]);

function connectToServer(user, index) {
  return createHttpClient(servers[index % servers.length].url, user.token);
}

/** One user's visit, with its requests spread over both processes. Returns the failed responses. */
async function runUserSession(userIndex) {
  const user = await createHttpUser(servers[userIndex % servers.length].url);
  const otherClient = connectToServer(user, userIndex + 1);
  const symbol = SYMBOLS[userIndex % SYMBOLS.length];
  const responses = [
    await otherClient.put('/coach/consent', { is_granted: userIndex % 3 === 0 }),
    await user.post('/holdings', { ...ONE_SHARE, symbol }),
    await otherClient.get('/portfolios'),
    await user.get(`/tickers/${symbol}`),
    await otherClient.get('/portfolio-analysis'),
  ];
  const { threadId } = await askCoach(user, QUESTIONS[userIndex % QUESTIONS.length]);
  responses.push(await otherClient.get(`/coach/threads/${threadId}/messages`));
  return responses.filter(({ status }) => status >= 300);
}

test('serves 200 concurrent users, coach streams included, with no error', async () => {
  const failures = await Promise.all(range(200).map(runUserSession));

  expect(failures.flat()).toEqual([]);
});

test('shows an edit at once on the other process', async () => {
  const user = await createHttpUser(servers[0].url);
  const quantities = [];

  for (const index of range(6)) {
    await connectToServer(user, index).post('/holdings', ONE_SHARE);
    quantities.push(await getHeldQuantity(connectToServer(user, index + 1)));
  }

  expect(quantities).toEqual([1, 2, 3, 4, 5, 6]);
});

test('loses none of 20 parallel additions to one holding', async () => {
  const user = await createHttpUser(servers[0].url);

  await Promise.all(
    range(20).map((index) => connectToServer(user, index).post('/holdings', ONE_SHARE)),
  );

  expect(await getHeldQuantity(user)).toBe(20);
});

test('accepts 5 of 20 parallel messages when 5 remain of the daily limit', async () => {
  const user = await createHttpUser(servers[0].url);
  await setUsedMessageCount(scenario, user.id, 45);

  const responses = await Promise.all(
    range(20).map((index) => sendQuestion(connectToServer(user, index), 'Hello')),
  );

  expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 5, 429: 15 });
});

test('runs each queued job once', async () => {
  const jobTags = await Promise.all(
    range(20).map((index) => queueRevocationJob(servers[index % servers.length])),
  );

  await waitUntil(async () => {
    const jobs = await scenario.queryRows(
      `select from graphile_worker.jobs where task_identifier = 'revoke_apple_token'`,
    );
    return jobs.length === 0;
  });

  expect(jobTags.map(scenario.countRevocations)).toEqual(jobTags.map(() => 1));
});

test('stops an answer from the process that is not streaming it', async () => {
  const user = await createConsentingUser(servers[0]);
  scenario.model.pauseAnswers();
  const { threadId, events } = await startAnswerStream(user);

  await connectToServer(user, 1).post(`/coach/threads/${threadId}/stop`);

  expect((await events).at(-1).data.message).toMatchObject({
    is_stopped: true,
    content: expect.stringContaining(FIRST_SENTENCE),
  });
});

test('ends a stream when the other process deletes the account', async () => {
  const user = await createConsentingUser(servers[0]);
  scenario.model.pauseAnswers();
  const { events } = await startAnswerStream(user);

  const deletion = await connectToServer(user, 1).delete('/account');

  expect(deletion.status).toBe(200);
  expect((await events).at(-1).event).toBe('error');
});
