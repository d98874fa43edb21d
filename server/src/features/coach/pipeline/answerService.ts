import { FREE_RETRY_COUNT, type MessageInput, type RetryInput } from '@keelson/core/api/coach';

import type { Executor } from '../../../database/database';
import { getSingleRow } from '../../../database/rows';
import type { Providers, Runtime } from '../../../dependencies';
import { HttpError, NotFoundError } from '../../../http/httpError';
import { findConsent } from '../access/accessQueries';
import { consumeDailyMessage } from '../access/accessService';
import { createExcerpt } from '../threads/excerpts';
import {
  findMessageForUpdate,
  insertMessages,
  requestCancellation,
  selectMessages,
  updateMessage,
} from '../threads/messageQueries';
import { loadThreadHistory } from '../threads/threadHistory';
import { findThread, reservePositions } from '../threads/threadQueries';
import { ThreadNotFoundError } from '../threads/threadService';
import { type AnswerRunner, createAnswerRunner, type StreamEvent } from './answerRunner';
import type { AnswerPipeline, Attempt } from './attempt';

type EventStream = AsyncIterable<StreamEvent>;
type AcceptedQuestion = Omit<Attempt, 'history' | 'languageModel'>;

export type AnswerService = Pick<AnswerRunner, 'drainAttempts'> & {
  /** Resolves once the question is stored and counted; a rejection means that nothing was. */
  sendMessage: (userId: string, threadId: string, input: MessageInput) => Promise<EventStream>;
  retryAnswer: (userId: string, messageId: string, input: RetryInput) => Promise<EventStream>;
  stopAnswer: (userId: string, threadId: string) => Promise<void>;
};

export function createAnswerService(
  dependencies: Runtime & Pick<Providers, 'languageModel'>,
  pipeline: AnswerPipeline,
): AnswerService {
  const { database, clock, languageModel } = dependencies;
  const runner = createAnswerRunner(dependencies, pipeline);

  async function startAnswer(
    userId: string,
    accept: (executor: Executor) => Promise<AcceptedQuestion>,
  ): Promise<EventStream> {
    const attempt = await database.runAsUser(userId, async (executor) => {
      const accepted = await accept(executor);
      const history = await loadThreadHistory(executor, accepted.key.thread_id, {
        questionPosition: accepted.key.position - 1,
        usePortfolio: accepted.usePortfolio,
      });
      const hasConsent =
        languageModel && (await findConsent(executor, userId, languageModel.providerName));
      return { ...accepted, history, languageModel: hasConsent ? languageModel : null };
    });
    return runner.startAttempt(attempt);
  }

  return {
    drainAttempts: runner.drainAttempts,

    sendMessage: (userId, threadId, input) =>
      startAnswer(userId, (executor) =>
        acceptMessage(executor, { userId, threadId, input, now: clock.now() }),
      ),

    retryAnswer: (userId, messageId, input) =>
      startAnswer(userId, (executor) =>
        acceptRetry(executor, { userId, messageId, input, now: clock.now() }),
      ),

    async stopAnswer(userId, threadId) {
      await database.runAsUser(userId, async (executor) => {
        if (!(await findThread(executor, threadId))) throw new ThreadNotFoundError();
        await requestCancellation(executor, threadId, clock.now());
      });
      await runner.stopAttempts(threadId);
    },
  };
}

async function acceptMessage(
  executor: Executor,
  request: { userId: string; threadId: string; input: MessageInput; now: Date },
): Promise<AcceptedQuestion> {
  const { userId, threadId, now } = request;
  const { content, use_portfolio } = request.input;
  const position = await reservePositions(executor, threadId, {
    preview: createExcerpt(content),
    updated_at: now,
  });
  if (position === undefined) throw new ThreadNotFoundError();
  await consumeDailyMessage(executor, userId, now);

  const shared = { thread_id: threadId, user_id: userId, use_portfolio, created_at: now };
  const key = { thread_id: threadId, position: position + 1, retry_count: 0 };
  await insertMessages(executor, [
    { ...shared, position, role: 'user', content, status: 'done' },
    { ...shared, ...key, role: 'assistant', content: '', status: 'streaming', heartbeat_at: now },
  ]);
  return { key, userId, question: content, usePortfolio: use_portfolio };
}

async function acceptRetry(
  executor: Executor,
  request: { userId: string; messageId: string; input: RetryInput; now: Date },
): Promise<AcceptedQuestion> {
  const { userId, messageId, input, now } = request;
  const answer = await findMessageForUpdate(executor, messageId);
  if (!answer) throw new NotFoundError('This answer no longer exists');
  if (answer.status !== 'failed') {
    throw new HttpError(409, 'answer_not_failed', 'Only a failed answer can be retried');
  }
  if (answer.retry_count >= FREE_RETRY_COUNT) await consumeDailyMessage(executor, userId, now);

  const { thread_id, position } = answer;
  const key = { thread_id, position, retry_count: answer.retry_count + 1 };
  const usePortfolio = input.use_portfolio ?? answer.use_portfolio;
  const question = getSingleRow(
    await selectMessages(executor, thread_id, { start: position - 1, end: position }),
  );
  await updateMessage(executor, question.id, { use_portfolio: usePortfolio });
  await updateMessage(executor, answer.id, {
    content: '',
    status: 'streaming',
    sources: [],
    use_portfolio: usePortfolio,
    retry_count: key.retry_count,
    heartbeat_at: now,
    cancel_requested_at: null,
  });
  return { key, userId, question: question.content, usePortfolio };
}
