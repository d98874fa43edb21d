import { integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { createOwnerPolicy } from '../policies';
import { users } from './accounts';

/** One row for each lesson that a user has opened. */
export const lessonProgress = pgTable(
  'lesson_progress',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    slug: text().notNull(),
    last_opened_at: timestamp({ withTimezone: true }).notNull(),
    completed_at: timestamp({ withTimezone: true }),
    correct_answer_count: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.slug] }),
    createOwnerPolicy(table.user_id),
  ],
);
