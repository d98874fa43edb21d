import { eq, lt } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { getSingleRow } from '../../database/rows';
import {
  type HoldingChange,
  holdingIdempotencyKeys,
  holdingUndoRecords,
} from '../../database/schema/portfolio';

/** Returns false if the key has been used before. */
export async function insertIdempotencyKey(
  executor: Executor,
  row: typeof holdingIdempotencyKeys.$inferInsert,
): Promise<boolean> {
  const rows = await executor
    .insert(holdingIdempotencyKeys)
    .values(row)
    .onConflictDoNothing()
    .returning();
  return rows.length > 0;
}

export async function insertUndoRecord(
  executor: Executor,
  row: typeof holdingUndoRecords.$inferInsert,
): Promise<string> {
  const rows = await executor
    .insert(holdingUndoRecords)
    .values(row)
    .returning({ id: holdingUndoRecords.id });
  return getSingleRow(rows).id;
}

export async function findUndoChanges(
  executor: Executor,
  undoId: string,
): Promise<HoldingChange[] | undefined> {
  const [record] = await executor
    .select({ changes: holdingUndoRecords.changes })
    .from(holdingUndoRecords)
    .where(eq(holdingUndoRecords.id, undoId));
  return record?.changes;
}

export async function deleteUndoRecord(executor: Executor, undoId: string): Promise<void> {
  await executor.delete(holdingUndoRecords).where(eq(holdingUndoRecords.id, undoId));
}

export async function deleteEditRecordsBefore(executor: Executor, cutoff: Date): Promise<void> {
  await executor.delete(holdingUndoRecords).where(lt(holdingUndoRecords.created_at, cutoff));
  await executor
    .delete(holdingIdempotencyKeys)
    .where(lt(holdingIdempotencyKeys.created_at, cutoff));
}
