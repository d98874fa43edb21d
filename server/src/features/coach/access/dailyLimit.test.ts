import { expect, it } from 'vitest';

import {
  askCoach,
  createThread,
  listMessages,
  sendQuestion,
  setUsedMessageCount,
} from '../../../../../test/support/coachClient';
import { setUpModelServer } from '../../../../../test/support/setUpModelServer';

const { server, model, createConsentingUser } = await setUpModelServer();

async function createUserWithUsage(messageCount: number) {
  const user = await createConsentingUser();
  await setUsedMessageCount(server, user.id, messageCount);
  return user;
}

async function getRemainingCount(user) {
  return (await user.get('/coach/status')).body.remaining_message_count;
}

it('refuses the 51st message and stores nothing', async () => {
  const user = await createUserWithUsage(50);
  const { status, body, threadId } = await sendQuestion(user, 'hello');
  expect([status, body]).toEqual([
    429,
    { code: 'daily_limit_reached', message: 'Daily limit reached, resets at midnight UTC' },
  ]);
  expect(await listMessages(user, threadId)).toEqual([]);
});

it('accepts one of ten parallel sends at 49', async () => {
  const user = await createUserWithUsage(49);
  const replies = await Promise.all(Array.from({ length: 10 }, () => sendQuestion(user, 'hello')));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, ...Array(9).fill(429)]);
});

it('keeps each answer beside its question when one thread gets parallel sends', async () => {
  const user = await server.createUser();
  const threadId = await createThread(user);
  await Promise.all(Array.from({ length: 3 }, () => askCoach(user, 'hello', { threadId })));
  const roles = (await listMessages(user, threadId)).map((message) => message.role);
  expect(roles).toEqual(Array(3).fill(['user', 'assistant']).flat());
});

it('resets at midnight UTC', async () => {
  const user = await createUserWithUsage(50);
  server.clock.setTime('2027-01-08T23:59:59Z');
  expect(await getRemainingCount(user)).toBe(0);
  server.clock.advanceTime(1000);
  expect(await getRemainingCount(user)).toBe(50);
});

it('does not reset when chats are deleted', async () => {
  const user = await server.createUser();
  await askCoach(user, 'hello');
  await user.delete('/coach/threads');
  expect(await getRemainingCount(user)).toBe(49);
});

it('allows three free retries of a failed answer', async () => {
  const user = await createUserWithUsage(49);
  model.setScript('Well. ', new Error('upstream failed'));
  const { threadId } = await sendQuestion(user, 'hello');
  const [, answer] = await listMessages(user, threadId);
  const statuses = [];
  for (let index = 0; index < 4; index++) {
    statuses.push((await user.post(`/coach/messages/${answer.id}/retry`, {})).status);
  }
  expect(statuses).toEqual([200, 200, 200, 429]);
});

it.each(['/tracks', '/plan', '/coach/starter-questions'])('%s uses no message', async (url) => {
  const user = await server.createUser();
  expect((await user.get(url)).status).toBe(200);
  expect(await getRemainingCount(user)).toBe(50);
});
