import { PassThrough } from 'node:stream';

import type { AnswerEvent } from '@keelson/core/api/coach';
import { getDisclaimerSuffix } from '@keelson/core/coach/disclaimer';

import type { Runtime } from '../../../dependencies';
import { updateAttempt } from '../threads/messageQueries';
import type { AnswerDraft, AnswerPipeline, Attempt } from './attempt';
import { type AnswerOutcome, storeAnswer } from './storeAnswer';

/** Also the longest delay before a Stop that another process received takes effect. */
const HEARTBEAT_INTERVAL_MS = 1000;
const ANSWER_TIMEOUT_MS = 180_000;
/** Below the 10 s that Fastify gives a `preClose` hook. */
const DRAIN_TIMEOUT_MS = 8000;

const FAILURE_EVENT: AnswerEvent = {
  event: 'error',
  data: { code: 'answer_failed', message: "The coach couldn't finish this answer" },
};

export type StreamEvent = AnswerEvent | { event: 'heartbeat' };

export type AnswerRunner = {
  /** Runs `attempt` to its end, whether or not the returned events are read. */
  startAttempt: (attempt: Attempt) => AsyncIterable<StreamEvent>;
  /** Stops the thread's attempts in this process, and resolves once they are stored. */
  stopAttempts: (threadId: string) => Promise<void>;
  /** Waits for the attempts in this process, and fails those that outlast `timeoutMs`. */
  drainAttempts: (timeoutMs?: number) => Promise<void>;
};

type Run = {
  attempt: Attempt;
  draft: AnswerDraft;
  controller: AbortController;
  events: PassThrough;
};

class StopRequestedError extends Error {}

export function createAnswerRunner(
  { database, clock, logger }: Runtime,
  generateAnswer: AnswerPipeline,
): AnswerRunner {
  const completions = new Map<Run, Promise<void>>();

  async function streamText({ attempt, draft, controller, events }: Run): Promise<void> {
    for await (const text of generateAnswer(attempt, draft, controller.signal)) {
      controller.signal.throwIfAborted();
      draft.text += text;
      events.write({ event: 'delta', data: { text } } satisfies StreamEvent);
    }
  }

  async function writeHeartbeat({ attempt, draft, controller, events }: Run): Promise<void> {
    events.write({ event: 'heartbeat' } satisfies StreamEvent);
    try {
      const message = await database.runAsUser(attempt.userId, (executor) =>
        updateAttempt(executor, attempt.key, { content: draft.text, heartbeat_at: clock.now() }),
      );
      if (!message || message.cancel_requested_at) controller.abort(new StopRequestedError());
    } catch (error) {
      logger.warn({ err: error }, 'writing an answer heartbeat failed');
    }
  }

  async function runPipeline(run: Run): Promise<AnswerOutcome> {
    const heartbeatTimer = setInterval(writeHeartbeat, HEARTBEAT_INTERVAL_MS, run);
    const timeoutTimer = setTimeout(
      () => run.controller.abort(new Error(`answer exceeded ${ANSWER_TIMEOUT_MS} ms`)),
      ANSWER_TIMEOUT_MS,
    );
    try {
      // Tools take no signal, so an abort does not wait for the pipeline to notice it.
      await Promise.race([rejectOnAbort(run.controller.signal), streamText(run)]);
      return 'completed';
    } catch (error) {
      if (error instanceof StopRequestedError) return 'stopped';
      logger.error({ err: error }, 'generating an answer failed');
      return 'failed';
    } finally {
      clearInterval(heartbeatTimer);
      clearTimeout(timeoutTimer);
    }
  }

  async function completeRun(run: Run): Promise<void> {
    const { attempt, draft, events } = run;
    const outcome = await runPipeline(run);
    const stored = await database
      .runAsUser(attempt.userId, (executor) => storeAnswer(executor, attempt, draft, outcome))
      .catch((error: unknown) => logger.error({ err: error }, 'storing an answer failed'));
    if (!stored || outcome === 'failed') {
      events.end(FAILURE_EVENT);
      return;
    }
    const text = getDisclaimerSuffix(draft.text);
    events.write({ event: 'delta', data: { text } } satisfies StreamEvent);
    events.end({ event: 'done', data: stored } satisfies StreamEvent);
  }

  return {
    startAttempt(attempt) {
      const run: Run = {
        attempt,
        draft: { text: '', author: null, questions: [], toolResults: [] },
        controller: new AbortController(),
        events: new PassThrough({ objectMode: true }),
      };
      completions.set(
        run,
        completeRun(run).finally(() => completions.delete(run)),
      );
      return run.events;
    },

    async stopAttempts(threadId) {
      const runs = [...completions.keys()].filter((run) => run.attempt.key.thread_id === threadId);
      for (const run of runs) run.controller.abort(new StopRequestedError());
      await Promise.all(runs.map((run) => completions.get(run)));
    },

    async drainAttempts(timeoutMs = DRAIN_TIMEOUT_MS) {
      const timer = setTimeout(() => {
        for (const run of completions.keys()) run.controller.abort(new Error('server is closing'));
      }, timeoutMs);
      await Promise.all(completions.values());
      clearTimeout(timer);
    },
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
  });
}
