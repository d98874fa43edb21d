import * as z from 'zod';

import { decimalSchema } from '../common';
import { allocationSchema, goalProjectionSchema } from '../planning';
import { goalSchema, riskBandSchema } from '../profile';
import { situationFactsSchema } from '../situation';

export const planStepSchema = z.object({
  action: z.enum(['save_cash', 'claim_employer_match', 'repay_debt', 'buy', 'sell']),
  /** Null for the employer match, which goes through payroll. */
  amount: decimalSchema.nullable(),
  title: z.string(),
  detail: z.string(),
  /** This and the fields below are set for trades only. */
  symbol: z.string().optional(),
  price: decimalSchema.nullable().optional(),
  share_count: decimalSchema.nullable().optional(),
  expense_ratio_pct: z.number().optional(),
  /** Another issuer's equivalent of a fund that is bought. */
  alternative_symbol: z.string().optional(),
  /** The taxable gain of a sale; null when the cost is unknown. */
  estimated_gain: decimalSchema.nullable().optional(),
});
export type PlanStep = z.infer<typeof planStepSchema>;

const targetFundSchema = z.object({
  symbol: z.string(),
  label: z.string(),
  weight_pct: z.number(),
  expense_ratio_pct: z.number(),
});
export type TargetFund = z.infer<typeof targetFundSchema>;

const planCardSchema = z.object({
  type: z.literal('plan'),
  title: z.string(),
  risk_band: riskBandSchema,
  /** The amounts saved, repaid and bought, less the amounts sold. */
  amount: decimalSchema,
  steps: z.array(planStepSchema),
  target_allocation: allocationSchema,
  /** Null when nothing is held, or when the money is kept apart from the holdings. */
  current_allocation: allocationSchema.nullable(),
  /** After the trades; null when there are none or `current_allocation` is null. */
  resulting_allocation: allocationSchema.nullable(),
  /** What to buy later, when the steps leave nothing to invest. */
  later_funds: z.array(targetFundSchema),
  account_note: z.string().nullable(),
  /** The facts used and the assumptions made. */
  basis: z.array(z.string()),
});
export type PlanCard = z.infer<typeof planCardSchema>;

const allocationOptionsCardSchema = z.object({
  type: z.literal('allocation_options'),
  title: z.string(),
  risk_band: riskBandSchema,
  options: z.array(
    z.object({ label: z.string(), allocation: allocationSchema, stress_loss: decimalSchema }),
  ),
  /** The amount that each `stress_loss` is calculated on. */
  stressed_value: decimalSchema,
  funds: z.array(targetFundSchema),
});
export type AllocationOptionsCard = z.infer<typeof allocationOptionsCardSchema>;

export const verdictSchema = z.enum(['suitable', 'limited', 'unsuitable', 'hold', 'reduce']);
export type Verdict = z.infer<typeof verdictSchema>;

const securitySummarySchema = z.object({
  symbol: z.string(),
  name: z.string(),
  logo_url: z.string().nullable(),
  price: decimalSchema.nullable(),
  points_for: z.array(z.string()),
  points_against: z.array(z.string()),
});
export type SecuritySummary = z.infer<typeof securitySummarySchema>;

const suitabilityCardSchema = securitySummarySchema.extend({
  type: z.literal('suitability'),
  verdict: verdictSchema,
  weight_pct: z.number(),
  /** Null for a broad fund. */
  limit_pct: z.number().nullable(),
  /** What would change the verdict. */
  conditions: z.array(z.string()),
});
export type SuitabilityCard = z.infer<typeof suitabilityCardSchema>;

const stockIdeasCardSchema = z.object({
  type: z.literal('stock_ideas'),
  limit_pct: z.number(),
  ideas: z.array(securitySummarySchema),
});
export type StockIdeasCard = z.infer<typeof stockIdeasCardSchema>;

const goalProjectionCardSchema = z.object({
  type: z.literal('goal_projection'),
  title: z.string(),
  projection: goalProjectionSchema,
  /** The success probability before the change that the question asks about. */
  baseline_probability_pct: z.number().nullable(),
});
export type GoalProjectionCard = z.infer<typeof goalProjectionCardSchema>;

const accountOrderCardSchema = z.object({
  type: z.literal('account_order'),
  accounts: z.array(z.object({ title: z.string(), detail: z.string(), lesson_slug: z.string() })),
});
export type AccountOrderCard = z.infer<typeof accountOrderCardSchema>;

export const missingFactSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['debts', 'savings', 'employer_match', 'monthly_contribution', 'birth_year']),
  }),
  z.object({ kind: z.literal('goal_target'), goal: goalSchema }),
]);
export type MissingFact = z.infer<typeof missingFactSchema>;

/** Asks for one fact inline, then offers to ask `question` again. */
const situationPromptCardSchema = z.object({
  type: z.literal('situation_prompt'),
  fact: missingFactSchema,
  question: z.string(),
});
export type SituationPromptCard = z.infer<typeof situationPromptCardSchema>;

/** Offers to save the facts that were typed in a message. */
const typedFactsCardSchema = z.object({
  type: z.literal('typed_facts'),
  facts: situationFactsSchema,
});
export type TypedFactsCard = z.infer<typeof typedFactsCardSchema>;

export const planningCardSchema = z.discriminatedUnion('type', [
  planCardSchema,
  allocationOptionsCardSchema,
  suitabilityCardSchema,
  stockIdeasCardSchema,
  goalProjectionCardSchema,
  accountOrderCardSchema,
  situationPromptCardSchema,
  typedFactsCardSchema,
]);
export type PlanningCard = z.infer<typeof planningCardSchema>;
