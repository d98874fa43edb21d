import * as z from 'zod';

import { decimalSchema } from './common';
import { goalSchema, riskBandSchema } from './profile';

/** Percentages that sum to 100. */
export const allocationSchema = z.object({
  us_stocks: z.number(),
  international_stocks: z.number(),
  bonds: z.number(),
  cash: z.number(),
});

/** A goal's outcome at one contribution. Each array has a value for each of the goal's `years`. */
export const scenarioSchema = z.object({
  monthly_contribution: decimalSchema,
  /** The months in which the contribution goes to the funding priorities instead of the goal. */
  delay_months: z.number(),
  /** Null without a target amount. */
  success_probability_pct: z.number().nullable(),
  percentile10: z.array(z.number()),
  percentile25: z.array(z.number()),
  median: z.array(z.number()),
  percentile75: z.array(z.number()),
  percentile90: z.array(z.number()),
});
export type Scenario = z.infer<typeof scenarioSchema>;

/** Amounts are in today's dollars. */
export const goalProjectionSchema = z.object({
  goal: goalSchema,
  target_amount: decimalSchema.nullable(),
  target_year: z.number(),
  assigned_assets: decimalSchema,
  /** The monthly contribution that gives an 80% success probability. */
  required_contribution: decimalSchema.nullable(),
  /** The calendar years of the chart's points, from this year to `target_year`. */
  years: z.array(z.number()),
  /** At the contribution that is assigned to the goal. */
  scenario: scenarioSchema,
});
export type GoalProjection = z.infer<typeof goalProjectionSchema>;

export const goalPlanSchema = goalProjectionSchema.extend({
  /** One for each stop of the contribution slider, ascending; `scenario` is among them. */
  scenarios: z.array(scenarioSchema),
});
export type GoalPlan = z.infer<typeof goalPlanSchema>;

export const fundingPrioritySchema = z.object({
  kind: z.enum(['emergency_fund', 'employer_match', 'high_interest_debt']),
  status: z.enum(['first', 'pending', 'nearly_complete', 'complete', 'unknown']),
  detail: z.string(),
});
export type FundingPriority = z.infer<typeof fundingPrioritySchema>;

export const recommendationSchema = z.object({
  kind: z.enum([
    'starter_fund',
    'employer_match',
    'high_interest_debt',
    'emergency_fund',
    'concentration',
    'rebalance',
    'goal_shortfall',
    'missing_facts',
    'invest',
  ]),
  title: z.string(),
  body: z.string(),
  /** What to ask the coach about it; null when it leads to the situation editor. */
  question: z.string().nullable(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

export const financialPlanSchema = z.object({
  risk_band: riskBandSchema,
  /** Nearest first. */
  goals: z.array(goalPlanSchema),
  /** Goals that get no money until they have a year. */
  undated_goals: z.array(goalSchema),
  /** The most urgent first. */
  funding_priorities: z.array(fundingPrioritySchema),
  /** Null when no holding is in an asset class with a target. */
  current_allocation: allocationSchema.nullable(),
  target_allocation: allocationSchema,
  allocation_summary: z.string(),
  recommendations: z.array(recommendationSchema),
  assumptions: z.array(z.string()),
});
export type FinancialPlan = z.infer<typeof financialPlanSchema>;
