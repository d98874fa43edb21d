import type { LessonProgress } from '@keelson/core/api/lessons';
import { desc, eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { lessonProgress } from '../../database/schema/lessons';

/** The most recently opened first. */
export async function selectProgress(
  executor: Executor,
  userId: string,
): Promise<LessonProgress[]> {
  const rows = await executor
    .select()
    .from(lessonProgress)
    .where(eq(lessonProgress.user_id, userId))
    .orderBy(desc(lessonProgress.last_opened_at), lessonProgress.slug);
  return rows.map(({ slug, last_opened_at, completed_at, correct_answer_count }) => ({
    slug,
    last_opened_at: last_opened_at.toISOString(),
    completed_at: completed_at?.toISOString() ?? null,
    correct_answer_count,
  }));
}

/** Keeps the first completion time and the best quiz result, so progress never decreases. */
export async function upsertProgress(
  executor: Executor,
  row: typeof lessonProgress.$inferInsert,
): Promise<void> {
  await executor
    .insert(lessonProgress)
    .values(row)
    .onConflictDoUpdate({
      target: [lessonProgress.user_id, lessonProgress.slug],
      set: {
        last_opened_at: row.last_opened_at,
        completed_at: sql`coalesce(${lessonProgress.completed_at}, excluded.completed_at)`,
        correct_answer_count: sql`greatest(${lessonProgress.correct_answer_count}, excluded.correct_answer_count)`,
      },
    });
}
