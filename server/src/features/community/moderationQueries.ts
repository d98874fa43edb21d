import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Executor } from '../../database/database';
import { sessions, users } from '../../database/schema/accounts';
import { reports } from '../../database/schema/community';

type ReportRow = typeof reports.$inferSelect;

export type ReportListing = Pick<ReportRow, 'id' | 'reason' | 'status' | 'created_at'> & {
  reporter_handle: string | null;
  target_handle: string | null;
  target_suspended_at: Date | null;
};

export async function insertReport(
  executor: Executor,
  report: typeof reports.$inferInsert,
): Promise<void> {
  await executor.insert(reports).values(report);
}

/** Oldest first. This and the functions below need a system executor. */
export function listReports(
  executor: Executor,
  status?: ReportRow['status'],
): Promise<ReportListing[]> {
  const reporters = alias(users, 'reporters');
  const targets = alias(users, 'targets');
  return executor
    .select({
      id: reports.id,
      reason: reports.reason,
      status: reports.status,
      created_at: reports.created_at,
      reporter_handle: reporters.handle,
      target_handle: targets.handle,
      target_suspended_at: targets.suspended_at,
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporter_id))
    .innerJoin(targets, eq(targets.id, reports.target_user_id))
    .where(status && eq(reports.status, status))
    .orderBy(reports.created_at);
}

/** Returns whether an open report has that ID. */
export async function closeReport(executor: Executor, reportId: string): Promise<boolean> {
  const { rowCount } = await executor
    .update(reports)
    .set({ status: 'closed' })
    .where(and(eq(reports.id, reportId), eq(reports.status, 'open')));
  return rowCount === 1;
}

/** Null restores the user; a date also ends their sessions. Returns whether the handle exists. */
export async function updateSuspension(
  executor: Executor,
  handle: string,
  suspendedAt: Date | null,
): Promise<boolean> {
  const [user] = await executor
    .update(users)
    .set({ suspended_at: suspendedAt })
    .where(eq(users.handle, handle))
    .returning({ id: users.id });
  if (user && suspendedAt) await executor.delete(sessions).where(eq(sessions.user_id, user.id));
  return user !== undefined;
}
