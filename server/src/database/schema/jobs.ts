import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** One row for each running worker pool. `id` is the `locked_by` of the jobs that it holds. */
export const workerPools = pgTable('worker_pools', {
  id: text().primaryKey(),
  heartbeat_at: timestamp({ withTimezone: true }).notNull(),
}).enableRLS();
