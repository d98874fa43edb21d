import { GOALS } from '@keelson/core/api/profile';
import { DEBT_TYPES, EXPERIENCE_LEVELS } from '@keelson/core/api/situation';
import {
  boolean,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { createOwnerPolicy } from '../policies';
import { users } from './accounts';

/** A null column is a fact that the user has not given. */
export const financialSituations = pgTable(
  'financial_situations',
  {
    user_id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    birth_year: integer(),
    country: text(),
    experience_level: text({ enum: EXPERIENCE_LEVELS }),
    monthly_income: numeric(),
    has_variable_income: boolean(),
    monthly_expenses: numeric(),
    emergency_savings: numeric(),
    has_unclaimed_employer_match: boolean(),
    monthly_contribution: numeric(),
    external_investment_value: numeric(),
    /** Distinguishes "no debts" from "not given" when `debts` has no row for the user. */
    are_debts_known: boolean().notNull().default(false),
    updated_at: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [createOwnerPolicy(table.user_id)],
);

export const debts = pgTable(
  'debts',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    list_index: integer().notNull(),
    type: text({ enum: DEBT_TYPES }).notNull(),
    balance: numeric().notNull(),
    apr_pct: numeric({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.list_index] }),
    createOwnerPolicy(table.user_id),
  ],
);

export const goalTargets = pgTable(
  'goal_targets',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    goal: text({ enum: GOALS }).notNull(),
    target_amount: numeric(),
    target_year: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.goal] }),
    createOwnerPolicy(table.user_id),
  ],
);
