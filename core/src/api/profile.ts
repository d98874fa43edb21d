import * as z from 'zod';

import { userTextSchema } from './common';

export const GOALS = ['retirement', 'house', 'income', 'growth', 'education', 'other'] as const;
export const goalSchema = z.enum(GOALS);
export type Goal = z.infer<typeof goalSchema>;

export const RISK_BANDS = ['conservative', 'balanced', 'aggressive'] as const;
export const riskBandSchema = z.enum(RISK_BANDS);
export type RiskBand = z.infer<typeof riskBandSchema>;

export const MAX_HORIZON_YEARS = 50;

export const handleSchema = z
  .string()
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 lowercase letters, numbers or underscores');

export const displayNameSchema = userTextSchema
  .min(2, 'Your name needs at least 2 characters')
  .max(30, 'Your name can have up to 30 characters');

export const profileInputSchema = z.object({
  display_name: displayNameSchema,
  handle: handleSchema.optional(),
  goals: z
    .array(goalSchema)
    .min(1, 'Pick at least one goal')
    .refine((goals) => new Set(goals).size === goals.length, 'Pick each goal once'),
  horizon_years: z.int('Choose 1 to 50 years').min(1).max(MAX_HORIZON_YEARS),
  risk_answers: z
    .array(z.int('Each answer is 1 to 5').min(1).max(5))
    .length(5, 'Answer all five questions'),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = z.object({
  id: z.string(),
  handle: z.string(),
  display_name: z.string(),
  goals: z.array(goalSchema),
  horizon_years: z.number(),
  risk_answers: z.array(z.number()),
  risk_score: z.number(),
  risk_band: riskBandSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const handleSuggestionSchema = z.object({ handle: z.string() });
export type HandleSuggestion = z.infer<typeof handleSuggestionSchema>;

export const handleAvailabilitySchema = z.object({ is_available: z.boolean() });
export type HandleAvailability = z.infer<typeof handleAvailabilitySchema>;
