import { DISCLAIMER } from '@keelson/core/coach/disclaimer';
import { describe, expect, it, vi } from 'vitest';

import { waitForAbort } from '../../../../../test/fakes/scriptedModel';
import {
  askCoach,
  createThread,
  listMessages,
  sendQuestion,
} from '../../../../../test/support/coachClient';
import { setUpModelServer } from '../../../../../test/support/setUpModelServer';
import { buildServer } from '../../../buildServer';

const POLL_OPTIONS = { timeout: 20_000 };
const PARTIAL_CONTENT = `First. \n\n${DISCLAIMER}`;
const FULL_CONTENT = `First. Second.\n\n${DISCLAIMER}`;

const { server, model, createConsentingUser } = await setUpModelServer();

/** Scripts an answer that pauses after its first sentence until `resume` is called. */
function scriptPausedAnswer() {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const paused = new Promise((onPause) =>
    model.setScript(
      'First. ',
      onPause,
      (request) => Promise.race([resumed, waitForAbort(request)]),
      'Second.',
    ),
  );
  return { paused, resume };
}

async function createChat() {
  const user = await createConsentingUser();
  const threadId = await createThread(user);
  return { user, threadId, getAnswer: async () => (await listMessages(user, threadId))[1] };
}

function openEventStream(serverUrl: string, token: string, threadId: string, signal?: AbortSignal) {
  return fetch(`${serverUrl}/coach/threads/${threadId}/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ content: 'hello' }),
    signal,
  });
}

async function startPausedAnswer() {
  const chat = await createChat();
  const { paused, resume } = scriptPausedAnswer();
  const reply = sendQuestion(chat.user, 'hello', chat);
  await paused;
  return { ...chat, reply, resume };
}

it('stores the whole answer after the connection drops', async () => {
  const { user, threadId, getAnswer } = await createChat();
  const { resume } = scriptPausedAnswer();
  const controller = new AbortController();
  await openEventStream(server.url, user.token, threadId, controller.signal);
  controller.abort();
  await expect.poll(getAnswer, POLL_OPTIONS).toMatchObject({ content: 'First. ' });
  resume();
  await expect
    .poll(getAnswer, POLL_OPTIONS)
    .toMatchObject({ status: 'done', content: FULL_CONTENT });
});

describe('Stop', () => {
  const stoppedAnswer = { status: 'done', is_stopped: true, content: PARTIAL_CONTENT };

  it('ends the stream and keeps the text so far', async () => {
    const { user, threadId, reply } = await startPausedAnswer();
    await user.post(`/coach/threads/${threadId}/stop`);
    expect((await reply).events.at(-1).data.message).toMatchObject(stoppedAnswer);
  });

  it('works when another process receives it', async () => {
    const { user, threadId, reply } = await startPausedAnswer();
    const otherProcess = await buildServer(server.dependencies);
    await otherProcess.services.coach.stopAnswer(user.id, threadId);
    expect((await reply).events.at(-1).data.message).toMatchObject(stoppedAnswer);
  });

  it('follows from deleting the thread', async () => {
    const { user, reply } = await startPausedAnswer();
    await user.delete('/coach/threads');
    await reply;
    expect(model.requests[0].signal.aborted).toBe(true);
  });
});

describe('failure', () => {
  it('marks the answer failed when the model fails after its first word', async () => {
    const { user, threadId, getAnswer } = await createChat();
    model.setScript('First. ', new Error('upstream failed'));
    const { events } = await sendQuestion(user, 'hello', { threadId });
    expect(events.map(({ event }) => event)).toEqual(['delta', 'error']);
    expect(await getAnswer()).toMatchObject({ status: 'failed', content: PARTIAL_CONTENT });
  });

  it('marks the answer failed when loading its data throws', async () => {
    const { user, threadId, getAnswer } = await createChat();
    vi.spyOn(server.services.planning, 'loadInvestor').mockRejectedValueOnce(new Error('failed'));
    await sendQuestion(user, 'How diversified am I?', { threadId });
    expect(await getAnswer()).toMatchObject({ status: 'failed', content: DISCLAIMER });
  });

  it.each([
    [60, 'streaming'],
    [61, 'failed'],
  ])('reports an answer whose heartbeat is %i s old as %s', async (ageSeconds, expectedStatus) => {
    const { user, threadId, getAnswer } = await createChat();
    const { message } = await askCoach(user, 'hello', { threadId });
    await server.queryRows(`update chat_messages set status = 'streaming' where id = $1`, [
      message.id,
    ]);
    server.clock.advanceTime(ageSeconds * 1000);
    expect((await getAnswer()).status).toBe(expectedStatus);
  });
});

describe('Retry', () => {
  it('replaces the failed answer without repeating the question', async () => {
    const { user, threadId, getAnswer } = await createChat();
    model.setScript('Broken. ', new Error('upstream failed'));
    await sendQuestion(user, 'hello', { threadId });
    model.setScript('First. Second.');
    await user.post(`/coach/messages/${(await getAnswer()).id}/retry`, {});
    expect(await listMessages(user, threadId)).toMatchObject([
      { content: 'hello' },
      { content: FULL_CONTENT, status: 'done' },
    ]);
  });

  it('sends no personal data if "Use my portfolio" has been turned off since', async () => {
    const { user, threadId, getAnswer } = await createChat();
    model.setScript('Broken. ', new Error('upstream failed'));
    await sendQuestion(user, 'hello', { threadId });
    await user.post(`/coach/messages/${(await getAnswer()).id}/retry`, { use_portfolio: false });
    expect(model.requests[1].investorSummary).toBeNull();
  });

  it('is refused for an answer that did not fail', async () => {
    const user = await server.createUser();
    const { message } = await askCoach(user, 'hello');
    expect((await user.post(`/coach/messages/${message.id}/retry`, {})).status).toBe(409);
  });
});

describe('shutdown', () => {
  it('finishes an open stream and then closes its connection', async () => {
    const { user, threadId } = await createChat();
    const { resume } = scriptPausedAnswer();
    const { router } = await buildServer(server.dependencies);
    const serverUrl = await router.listen({ host: '127.0.0.1', port: 0 });
    const response = await openEventStream(serverUrl, user.token, threadId);
    const closed = router.close();
    resume();
    expect(await response.text()).toContain('event: done');
    expect(response.headers.get('connection')).toBe('close');
    await closed;
  });

  it('waits for an answer whose client has gone', async () => {
    const { user, threadId, getAnswer } = await createChat();
    const { paused, resume } = scriptPausedAnswer();
    const { router, services } = await buildServer(server.dependencies);
    await router.ready();
    await services.coach.sendMessage(user.id, threadId, { content: 'hello', use_portfolio: true });
    await paused;
    const answerAtClose = router.close().then(getAnswer);
    await expect.poll(getAnswer, POLL_OPTIONS).toMatchObject({ content: 'First. ' });
    resume();
    expect(await answerAtClose).toMatchObject({ status: 'done' });
  });

  it('marks an answer failed when it outlasts the timeout', async () => {
    const { getAnswer } = await startPausedAnswer();
    await server.services.coach.drainAttempts(0);
    expect(await getAnswer()).toMatchObject({ status: 'failed', content: PARTIAL_CONTENT });
  });
});
