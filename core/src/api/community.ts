import * as z from 'zod';

import { SECTOR_GROUPS } from '../market/sectorGroup';
import { userTextSchema } from './common';
import { priceFreshnessSchema } from './market';
import { visibilitySchema } from './portfolio';
import { handleSchema } from './profile';

export const FOLLOW_STATUSES = ['pending', 'accepted'] as const;
const followStatusSchema = z.enum(FOLLOW_STATUSES);
export type FollowStatus = z.infer<typeof followStatusSchema>;

export const MAX_REPORT_REASON_LENGTH = 500;

/** A handle as people type it: `@Maya` is `maya`. */
export function normalizeHandle(typedHandle: string): string {
  return typedHandle.trim().replace(/^@/, '').toLowerCase();
}

export const handleInputSchema = z.object({
  handle: z.string('Enter a handle').overwrite(normalizeHandle).pipe(handleSchema),
});

export const handleSearchSchema = z.object({
  handle: userTextSchema
    .overwrite(normalizeHandle)
    .min(1, 'Enter a handle')
    .max(20, 'A handle has up to 20 characters'),
});

export const userIdInputSchema = z.object({ user_id: z.guid().toLowerCase() });

/** The handle is the only text of one user that another can see. */
export const investorIdentitySchema = z.object({ id: z.string(), handle: z.string() });
export type InvestorIdentity = z.infer<typeof investorIdentitySchema>;

export const investorSchema = investorIdentitySchema.extend({
  visibility: visibilitySchema,
  /** Of the caller's follow of this investor. */
  follow_status: z.enum(['none', ...FOLLOW_STATUSES]),
  is_self: z.boolean(),
});
export type Investor = z.infer<typeof investorSchema>;

const sharedHoldingSchema = z.object({
  symbol: z.string(),
  short_name: z.string(),
  logo_url: z.string().nullable(),
  group: z.enum(SECTOR_GROUPS),
  /** To one decimal; null without a price. */
  weight_pct: z.number().nullable(),
  /** A whole percent; null without a price or a known cost. */
  gain_pct: z.number().nullable(),
});
export type SharedHolding = z.infer<typeof sharedHoldingSchema>;

/** The fields that this adds to an investor are null while the portfolio is locked. */
export const sharedPortfolioSchema = investorSchema.extend({
  follower_count: z.number().nullable(),
  total_gain_pct: z.number().nullable(),
  freshness: priceFreshnessSchema.nullable(),
  /** Largest weight first. */
  holdings: z.array(sharedHoldingSchema).nullable(),
});
export type SharedPortfolio = z.infer<typeof sharedPortfolioSchema>;

export const portfolioSummarySchema = sharedPortfolioSchema.omit({ holdings: true }).extend({
  /** Null while the portfolio is locked. */
  holding_count: z.number().nullable(),
  top_holdings: z.array(sharedHoldingSchema),
  allocation: z.array(z.object({ label: z.string(), weight_pct: z.number() })),
});
export type PortfolioSummary = z.infer<typeof portfolioSummarySchema>;

export const followPageQuerySchema = z.object({
  status: followStatusSchema.default('accepted'),
  /** The `next_cursor` of the previous page. */
  cursor: handleSchema.optional(),
});
export type FollowPageQuery = z.infer<typeof followPageQuerySchema>;

const pageSchema = z.object({ total_count: z.number(), next_cursor: z.string().nullable() });
export type Page<Item> = z.infer<typeof pageSchema> & { items: Item[] };

export const investorPageSchema = pageSchema.extend({ items: z.array(investorSchema) });
export const summaryPageSchema = pageSchema.extend({ items: z.array(portfolioSummarySchema) });

export const followReplySchema = z.object({ status: followStatusSchema });
export type FollowReply = z.infer<typeof followReplySchema>;

export const followerUpdateSchema = z.object({ status: z.literal('accepted') });

export const reportInputSchema = z.object({
  target_user_id: z.guid().toLowerCase(),
  reason: userTextSchema
    .min(1, 'Tell us what is wrong')
    .max(MAX_REPORT_REASON_LENGTH, `Use up to ${MAX_REPORT_REASON_LENGTH} characters`),
});
export type ReportInput = z.infer<typeof reportInputSchema>;
