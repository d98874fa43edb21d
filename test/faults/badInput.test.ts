import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { askCoach } from '../support/coachClient';
import { createInvestor } from '../support/communityScenario';
import {
  buildValidRequest,
  createReferencedRows,
  encodeRequest,
  listOperations,
  sendRequest,
  takeLoggedErrors,
} from './apiRequests';
import { BAD_TEXTS, listMutations, MALFORMED_BODIES } from './badValues';
import { setUpInProcessServer } from './inProcessServer';

const PUBLIC_OPERATIONS = [
  'GET /health',
  'GET /invite/{handle}',
  'GET /logos/{symbol}',
  'POST /auth/nonce',
  'POST /auth/session',
];
const SIGN_OUT_OPERATIONS = ['DELETE /auth/session', 'DELETE /account'];
const PERSONAL_QUESTIONS = [
  'How diversified am I?',
  'What should I do with $500?',
  'Am I on track to retire?',
];

const server = await setUpInProcessServer();
const operations = listOperations(server);
const sessionOperations = operations.filter(({ name }) => !SIGN_OUT_OPERATIONS.includes(name));
const investor = await createInvestor(server);
const rows = await createReferencedRows(server, investor);

/** A 429 would keep a request from its handler. The rate limiter reads the system time. */
async function resetLimits() {
  vi.setSystemTime(Date.now() + 2 * MINUTE_MS);
  await server.queryRows('delete from coach_usage');
}

/** Sends each encoded request, and describes those that got a 5xx or made the server log an error. */
async function collectFailures(user, method, requests) {
  const failures = [];
  for (const request of requests) {
    let response = await user[method](...request);
    if (response.status === 429)
      response = await resetLimits().then(() => user[method](...request));
    const errors = takeLoggedErrors(server);
    if (response.status >= 500 || errors.length > 0) {
      failures.push(`${response.status} for ${JSON.stringify(request).slice(0, 500)}: ${errors}`);
    }
  }
  return failures;
}

function listBadRequests(operation) {
  const validRequest = buildValidRequest(operation, rows);
  const [url] = encodeRequest(operation, validRequest);
  const bodies = operation.method === 'get' ? [] : MALFORMED_BODIES;
  return [
    ...listMutations(validRequest).map((request) => encodeRequest(operation, request)),
    ...Object.keys(validRequest.query).map((name) => [`${url}&${name}=%ED%A0%80%`]),
    ...bodies.map(([contentType, body]) => [url, body, { 'content-type': contentType }]),
  ];
}

/** Operations that remove referenced rows run after the others, and onboarding runs last. */
function getRunOrder({ method, name }) {
  if (name === 'PUT /profile') return 2;
  return method === 'delete' || name === 'PUT /blocks/{user_id}' ? 1 : 0;
}

beforeEach(resetLimits);

test('refuses a missing token on every route but the public ones', async () => {
  const openOperations = [];
  for (const operation of operations) {
    const request = buildValidRequest(operation, rows);
    const { body } = await sendRequest(server.anonymous, operation, request);
    if (body.code !== 'unauthenticated') openOperations.push(operation.name);
  }

  expect(openOperations.toSorted()).toEqual(PUBLIC_OPERATIONS);
});

// Otherwise validation would stop every mutation of it, and no handler would be tested.
test.each(sessionOperations)('accepts the unmodified request of $name', async (operation) => {
  const isRead = operation.method === 'get';
  const user = isRead ? investor : await createInvestor(server);
  const userRows = isRead ? rows : await createReferencedRows(server, user);

  const { body } = await sendRequest(user, operation, buildValidRequest(operation, userRows));

  // The sample market has no logos.
  expect(body.code, body.message).toBe(
    operation.path.startsWith('/logos') ? 'not_found' : undefined,
  );
});

describe.each([
  { state: 'with data', user: investor },
  { state: 'who has not finished onboarding', user: await server.signIn() },
])('a user $state', ({ user }) => {
  test.each(sortBy(sessionOperations, [getRunOrder]))(
    'gets no 5xx for bad input to $name',
    async (operation) => {
      expect(await collectFailures(user, operation.method, listBadRequests(operation))).toEqual([]);
    },
  );

  test('can still read everything afterwards', async () => {
    const reads = operations
      .filter(({ method }) => method === 'get')
      .map((operation) => encodeRequest(operation, buildValidRequest(operation, rows)));

    expect(await collectFailures(user, 'get', reads)).toEqual([]);
  });

  test.each(PERSONAL_QUESTIONS)('still gets an answer to "%s" afterwards', async (question) => {
    expect((await askCoach(user, question)).text).not.toMatch(/NaN|Infinity|undefined/);
  });
});

test('gives no 5xx for a bad cell in an imported file', async () => {
  const requests = BAD_TEXTS.flatMap((text) => [`${text},1,1`, `KO,${text},1`, `KO,1,${text}`]).map(
    (row) => [
      '/holdings/import/preview',
      `Symbol,Quantity,Average Cost\n${row}`,
      { 'content-type': 'text/csv' },
    ],
  );

  expect(await collectFailures(investor, 'post', requests)).toEqual([]);
});

test.each(PERSONAL_QUESTIONS)('answers "%s" before onboarding', async (question) => {
  const { message } = await askCoach(await server.signIn(), question);

  expect(message.status).toBe('done');
});
