import { lt, sql } from 'drizzle-orm';

import type { Executor } from '../database/database';
import { workerPools } from '../database/schema/jobs';
import type { Runtime } from '../dependencies';

const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_MS = 60_000;

/**
 * Records that `poolId` is alive, and unlocks the jobs of the pools that are not, which
 * graphile-worker by itself would leave locked for four hours.
 */
export function startPoolHeartbeat(
  { database, clock, logger }: Runtime,
  poolId: string,
): NodeJS.Timeout {
  async function runHeartbeat(): Promise<void> {
    try {
      const now = clock.now();
      await upsertHeartbeat(database.system, poolId, now);
      await unlockAbandonedJobs(database.system, new Date(now.getTime() - HEARTBEAT_TIMEOUT_MS));
    } catch (error) {
      logger.warn({ err: error }, 'writing a worker pool heartbeat failed');
    }
  }

  void runHeartbeat();
  return setInterval(runHeartbeat, HEARTBEAT_INTERVAL_MS);
}

async function upsertHeartbeat(executor: Executor, id: string, heartbeat_at: Date): Promise<void> {
  await executor
    .insert(workerPools)
    .values({ id, heartbeat_at })
    .onConflictDoUpdate({ target: workerPools.id, set: { heartbeat_at } });
}

async function unlockAbandonedJobs(executor: Executor, cutoff: Date): Promise<void> {
  await executor.execute(sql`
    with expired as (
      delete from ${workerPools} where ${lt(workerPools.heartbeat_at, cutoff)} returning id
    )
    select graphile_worker.force_unlock_workers(array[id]) from expired`);
}
