import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { SIGN_IN_REQUESTS_PER_MINUTE } from '../features/auth/routes';

const server = await setUpTestServer();
const user = await server.createUser();

test('a body over 100 KB is refused with the limit', async () => {
  const response = await user.put('/profile', { display_name: 'A'.repeat(110_000) });

  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('100 KB') },
  });
});

test('malformed JSON gets 400', async () => {
  const response = await user.put('/profile', '{', { 'content-type': 'application/json' });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

test('an unknown route gets 404 in the error format', async () => {
  expect(await user.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('a reply may not be stored by the phone', async () => {
  expect((await user.get('/profile')).headers['cache-control']).toBe('no-store');
});

test('sign-in past its rate limit is refused with the limit', async () => {
  for (let index = 0; index < SIGN_IN_REQUESTS_PER_MINUTE; index++) {
    await server.anonymous.post('/auth/session', {});
  }

  expect(await server.anonymous.post('/auth/session', {})).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', message: expect.stringContaining('300 a minute') },
  });
});

test('an empty body with a JSON content type counts as no body', async () => {
  const headers = { 'content-type': 'application/json' };

  expect((await server.anonymous.post('/auth/nonce', '', headers)).status).toBe(200);
});
