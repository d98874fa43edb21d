import { sql } from 'drizzle-orm';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';

import type { Database, Executor } from '../database/database';
import type { Logger } from '../logger';

const JOB_CONCURRENCY = 4;
const MAX_ATTEMPTS = 12;

export type Job = {
  name: string;
  /** A crontab expression in UTC. One process runs each occurrence. */
  schedule?: string;
  /** Also queued whenever a server starts, so that a new database fills without waiting. */
  runsAtStartup?: boolean;
  /** A rejection is retried with exponential backoff. */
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
      job_key => ${key ?? null}, max_attempts => ${MAX_ATTEMPTS}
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
    taskList: Object.fromEntries(jobs.map((job) => [job.name, job.run])),
  };
}

export async function startJobRunner(
  database: Database,
  logger: Logger,
  jobs: Job[],
): Promise<Runner> {
  for (const { name } of jobs.filter((job) => job.runsAtStartup)) {
    await enqueueJob(database.system, { name, key: name });
  }
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: MAX_ATTEMPTS } }]
      : [],
  );
  return run({
    ...createRunnerOptions(database, logger, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
}
