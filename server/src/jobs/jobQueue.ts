import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, type RunnerOptions, type Task } from 'graphile-worker';

import type { Database, Executor } from '../database/database';
import type { Logger } from '../logger';

const JOB_CONCURRENCY = 4;
export const MAX_ATTEMPT_COUNT = 12;

export type Job = {
  name: string;
  /** A crontab expression in UTC. One process runs each occurrence. */
  schedule?: string;
  /** Also queued whenever a server starts, so that a new database fills without waiting. */
  runsAtStartup?: boolean;
  /** It must be idempotent: a run that rejects or is interrupted is retried, with backoff. */
  run: (payload: unknown) => Promise<void>;
};

type JobRequest = {
  name: string;
  payload?: object;
  /** Replaces a queued job that has the same key. */
  key?: string;
};

/** Queues a job when `executor`'s transaction commits. It needs a system executor. */
export async function enqueueJob(
  executor: Executor,
  { name, payload = {}, key }: JobRequest,
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      job_key => ${key ?? null}, max_attempts => ${MAX_ATTEMPT_COUNT}
    )`);
}

export function createRunnerOptions(
  database: Database,
  logger: Logger,
  jobs: Job[],
): RunnerOptions {
  return {
    pgPool: database.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** `abortPromise` rejects 5 s into a shutdown, which returns an unfinished job to the queue. */
function createTask(job: Job): Task {
  return (payload, { abortPromise }) => Promise.race([job.run(payload), abortPromise]);
}
