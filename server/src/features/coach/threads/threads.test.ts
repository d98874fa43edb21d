import { describe, expect, it } from 'vitest';

import {
  askCoach,
  createThread,
  listMessages,
  sendQuestion,
} from '../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

async function listThreads(user) {
  return (await user.get('/coach/threads')).body.threads;
}

describe('thread list', () => {
  it('puts the most recently used thread first', async () => {
    const user = await server.createUser();
    const first = await askCoach(user, 'hello');
    const second = await askCoach(user, 'hello');
    server.clock.advanceTime(1000);
    await askCoach(user, 'thanks', { threadId: first.threadId });
    expect(await listThreads(user)).toMatchObject([
      { id: first.threadId },
      { id: second.threadId },
    ]);
  });

  it('leaves out a thread without messages', async () => {
    const user = await server.createUser();
    await createThread(user);
    expect(await listThreads(user)).toEqual([]);
  });

  it('previews the latest answer without Markdown', async () => {
    const { thread } = await askCoach(await server.createUser(), 'hello');
    expect(thread.preview).toMatch(/^Hi, I'm your investing coach\. Ask/);
  });

  it('pages past 30 threads', async () => {
    const user = await server.createUser();
    await server.queryRows(
      `insert into chat_threads (user_id, message_count, created_at, updated_at)
       select $1, 2, now(), now() from generate_series(1, 31)`,
      [user.id],
    );
    const { next_offset } = (await user.get('/coach/threads')).body;
    const lastPage = (await user.get(`/coach/threads?offset=${next_offset}`)).body;
    expect(lastPage).toEqual({ threads: [expect.anything()], next_offset: null });
  });
});

describe('titles', () => {
  it.each([
    ['I have $5,000. What should I do with it?', 'Investing $5,000'],
    ['whats going on in the market', "Today's market"],
    ['VTI vs VOO', 'VTI vs VOO'],
    ['why is nvidia down', 'Why NVDA moved'],
    ['i want to kill myself', 'Getting support'],
  ])('names "%s" "%s"', async (question, expectedTitle) => {
    expect((await askCoach(await server.createUser(), question)).thread.title).toBe(expectedTitle);
  });

  it('replaces the title of a greeting with that of the first real question', async () => {
    const user = await server.createUser();
    const { threadId } = await askCoach(user, 'hello');
    await askCoach(user, 'What is the price of AAPL?', { threadId });
    const { thread } = await askCoach(user, 'How diversified am I?', { threadId });
    expect(thread.title).toBe('AAPL price');
  });

  it('keeps a title that the user chose', async () => {
    const user = await server.createUser();
    const threadId = await createThread(user);
    await user.put(`/coach/threads/${threadId}`, { title: 'House fund' });
    const { thread } = await askCoach(user, 'What is the price of AAPL?', { threadId });
    expect(thread.title).toBe('House fund');
  });
});

describe('messages', () => {
  it('pages older messages without a gap', async () => {
    const user = await server.createUser();
    const threadId = await createThread(user);
    for (let index = 0; index < 12; index++) await askCoach(user, 'hello', { threadId });
    const url = `/coach/threads/${threadId}/messages`;
    const latest = (await user.get(url)).body;
    const older = (await user.get(`${url}?before=${latest.next_before}`)).body;
    const positions = [...older.messages, ...latest.messages].map((message) => message.position);
    expect(positions).toEqual([...Array(24).keys()]);
    expect(older.next_before).toBeNull();
  });

  it.each([
    ['blank', '  '],
    ['over 2,000 characters', 'a'.repeat(2001)],
    ['holding NUL', 'a\0b'],
  ])('refuses a message that is %s', async (_name, content) => {
    expect((await sendQuestion(await server.createUser(), content)).status).toBe(400);
  });

  it('leaves out a stored card of an unknown shape', async () => {
    const user = await server.createUser();
    const { message, threadId } = await askCoach(user, 'hello');
    await server.queryRows(`update chat_messages set cards = '[{"type":"old"}]' where id = $1`, [
      message.id,
    ]);
    expect((await listMessages(user, threadId))[1].cards).toEqual([]);
  });
});

describe('deletion', () => {
  it('deletes one thread with its messages', async () => {
    const user = await server.createUser();
    const { threadId } = await askCoach(user, 'hello');
    await user.delete(`/coach/threads/${threadId}`);
    expect(
      await server.queryRows('select from chat_messages where thread_id = $1', [threadId]),
    ).toEqual([]);
  });

  it("deletes the caller's history only", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await askCoach(user, 'hello');
    await askCoach(otherUser, 'hello');
    await user.delete('/coach/threads');
    expect(await listThreads(user)).toHaveLength(0);
    expect(await listThreads(otherUser)).toHaveLength(1);
  });

  it('deletes only the empty threads in the daily job', async () => {
    const user = await server.createUser();
    await createThread(user);
    const { threadId } = await askCoach(user, 'hello');
    server.clock.advanceTime(2 * 86_400_000);
    await server.runJob('delete_expired_coach_rows');
    expect(
      await server.queryRows('select id from chat_threads where user_id = $1', [user.id]),
    ).toEqual([{ id: threadId }]);
  });
});

it.each([
  ['get', '/coach/threads/THREAD/messages', undefined],
  ['post', '/coach/threads/THREAD/messages', { content: 'hello' }],
  ['post', '/coach/threads/THREAD/stop', undefined],
  ['post', '/coach/messages/MESSAGE/retry', {}],
  ['put', '/coach/threads/THREAD', { title: 'Mine' }],
  ['delete', '/coach/threads/THREAD', undefined],
])("answers 404 to %s %s with another user's ID", async (method, route, body) => {
  const { threadId, message } = await askCoach(await server.createUser(), 'hello');
  const url = route.replace('THREAD', threadId).replace('MESSAGE', message.id);
  expect((await (await server.createUser())[method](url, body)).status).toBe(404);
});
