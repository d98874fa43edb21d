import { EventEmitter, once } from 'node:events';

import { delay } from 'es-toolkit';
import { parseCronItems, type ParsedCronItem, run } from 'graphile-worker';

import type { Runtime } from '../dependencies';
import { createRunnerOptions, enqueueJob, type Job, MAX_ATTEMPT_COUNT } from './jobQueue';
import { startPoolHeartbeat } from './workerPoolHeartbeat';

const RESTART_DELAY_MS = 2000;

type JobRunner = { stop: () => Promise<void> };

/**
 * Runs queued and scheduled jobs. A worker pool exits when it cannot record a job's result, as in a
 * database outage, so a new one is started until `stop` is called.
 */
export async function startJobRunner(runtime: Runtime, jobs: Job[]): Promise<JobRunner> {
  for (const { name } of jobs.filter((job) => job.runsAtStartup)) {
    await enqueueJob(runtime.database.system, { name, key: name });
  }
  const controller = new AbortController();
  const stopRequested = once(controller.signal, 'abort');

  async function superviseWorkerPool(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        await runWorkerPool(runtime, jobs, stopRequested);
      } catch (error) {
        runtime.logger.error({ err: error }, 'the job runner stopped and will restart');
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseWorkerPool();
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}

/** Rejects if the pool exits before `stopRequested` resolves. */
async function runWorkerPool(
  runtime: Runtime,
  jobs: Job[],
  stopRequested: Promise<unknown>,
): Promise<void> {
  let heartbeatTimer: NodeJS.Timeout | undefined;
  const events = new EventEmitter().once('pool:create', ({ workerPool }) => {
    heartbeatTimer = startPoolHeartbeat(runtime, workerPool.id);
  });
  try {
    const runner = await run({
      ...createRunnerOptions(runtime.database, runtime.logger, jobs),
      parsedCronItems: parseSchedules(jobs),
      events,
    });
    await Promise.race([
      stopRequested,
      runner.promise.then(() => Promise.reject(new Error('the worker pool exited'))),
    ]);
    await runner.stop();
  } finally {
    clearInterval(heartbeatTimer);
  }
}

function parseSchedules(jobs: Job[]): ParsedCronItem[] {
  return parseCronItems(
    jobs.flatMap(({ name, schedule }) =>
      schedule
        ? [
            {
              task: name,
              match: schedule,
              options: { jobKey: name, maxAttempts: MAX_ATTEMPT_COUNT },
            },
          ]
        : [],
    ),
  );
}
