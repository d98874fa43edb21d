import * as z from 'zod';

import { Decimal } from '../math/decimal';
import { decimalInputSchema, decimalSchema } from './common';
import { goalSchema } from './profile';

export const MAX_AMOUNT = 1_000_000_000;
export const MAX_APR_PCT = 1000;
export const MAX_DEBT_COUNT = 20;

export const DEBT_TYPES = ['credit_card', 'student_loan', 'car_loan', 'mortgage', 'other'] as const;
export const debtTypeSchema = z.enum(DEBT_TYPES);
export type DebtType = z.infer<typeof debtTypeSchema>;

export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
const experienceLevelSchema = z.enum(EXPERIENCE_LEVELS);

const amountInputSchema = decimalInputSchema
  .refine((amount) => Number(amount) >= 0, 'Enter $0 or more')
  .refine((amount) => Number(amount) <= MAX_AMOUNT, 'Enter $1 billion or less')
  .transform((amount) => new Decimal(amount).toDecimalPlaces(2).toFixed());

const debtInputSchema = z.object({
  type: debtTypeSchema,
  balance: amountInputSchema,
  apr_pct: decimalInputSchema
    .transform(Number)
    .refine((aprPct) => aprPct >= 0 && aprPct <= MAX_APR_PCT, 'Enter 0% to 1,000%'),
});

const goalTargetInputSchema = z
  .object({
    target_amount: amountInputSchema
      .refine((amount) => Number(amount) > 0, 'Enter more than $0')
      .nullable(),
    target_year: z.int('Enter a year, such as 2040').min(2000).max(2120).nullable(),
  })
  .partial();

/** An omitted field keeps its stored value, within `goal_targets` too. Null clears it. */
export const situationUpdateSchema = z
  .object({
    birth_year: z.int('Enter a year, such as 1990').min(1900).max(2100).nullable(),
    country: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'Use a two-letter country code, such as US')
      .nullable(),
    experience_level: experienceLevelSchema.nullable(),
    monthly_income: amountInputSchema.nullable(),
    has_variable_income: z.boolean().nullable(),
    monthly_expenses: amountInputSchema.nullable(),
    emergency_savings: amountInputSchema.nullable(),
    debts: z
      .array(debtInputSchema)
      .max(MAX_DEBT_COUNT, `You can list up to ${MAX_DEBT_COUNT} debts`)
      .nullable(),
    has_unclaimed_employer_match: z.boolean().nullable(),
    monthly_contribution: amountInputSchema.nullable(),
    external_investment_value: amountInputSchema.nullable(),
    goal_targets: z.partialRecord(goalSchema, goalTargetInputSchema),
  })
  .partial();
export type SituationUpdate = z.infer<typeof situationUpdateSchema>;

export const debtSchema = z.object({
  type: debtTypeSchema,
  balance: decimalSchema,
  apr_pct: z.number(),
});
export type Debt = z.infer<typeof debtSchema>;

const goalTargetSchema = z.object({
  /** In today's dollars. */
  target_amount: decimalSchema.nullable(),
  target_year: z.number().nullable(),
});
export type GoalTarget = z.infer<typeof goalTargetSchema>;

/** Null means unknown, never 0. So `debts: []` means that the user has no debt. */
export const situationSchema = z.object({
  birth_year: z.number().nullable(),
  country: z.string().nullable(),
  experience_level: experienceLevelSchema.nullable(),
  /** After tax. */
  monthly_income: decimalSchema.nullable(),
  has_variable_income: z.boolean().nullable(),
  monthly_expenses: decimalSchema.nullable(),
  emergency_savings: decimalSchema.nullable(),
  debts: z.array(debtSchema).nullable(),
  has_unclaimed_employer_match: z.boolean().nullable(),
  monthly_contribution: decimalSchema.nullable(),
  /** Investments that are not recorded as holdings, such as a workplace plan. */
  external_investment_value: decimalSchema.nullable(),
  goal_targets: z.partialRecord(goalSchema, goalTargetSchema),
});
export type Situation = z.infer<typeof situationSchema>;

/** The reply form of a `SituationUpdate`: facts typed in a chat, which the coach offers to save. */
export const situationFactsSchema = situationSchema
  .extend({ goal_targets: z.partialRecord(goalSchema, goalTargetSchema.partial()) })
  .partial();
