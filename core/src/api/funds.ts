import * as z from 'zod';

import { dateSchema } from './common';

export const POSITIONS_PAGE_SIZE = 100;

export const POSITION_CHANGES = ['new', 'added', 'reduced', 'sold', 'same'] as const;
const positionChangeSchema = z.enum(POSITION_CHANGES);
export type PositionChange = z.infer<typeof positionChangeSchema>;

export const trackedFundSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The person associated with the firm, who may no longer run it. */
  manager: z.string().nullable(),
  /** Without leading zeros. */
  cik: z.string(),
});
export type TrackedFund = z.infer<typeof trackedFundSchema>;

export const fundPositionSchema = z.object({
  /** The issuer's name as filed. */
  issuer: z.string(),
  /** The instrument's name, or `issuer` in title case when `symbol` is null. */
  name: z.string(),
  cusip: z.string(),
  symbol: z.string().nullable(),
  logo_url: z.string().nullable(),
  /** At the end of the period; 0 when sold, as are `shares` and `weight_pct`. */
  value_usd: z.number(),
  shares: z.number(),
  weight_pct: z.number(),
  /** Null when the preceding quarter has no filing. */
  change: positionChangeSchema.nullable(),
  /** The split-adjusted change in shares; null unless `change` is `added` or `reduced`. */
  share_change_pct: z.number().nullable(),
  /** Shares bought (positive) or sold (negative), valued at a quarter-end price. */
  traded_value_usd: z.number(),
});
export type FundPosition = z.infer<typeof fundPositionSchema>;

/** One quarter of a fund, with its amendments applied. */
const fundReportSchema = z.object({
  period: dateSchema,
  filed_on: dateSchema,
  filing_url: z.string().nullable(),
  total_value_usd: z.number(),
  /** Sold positions are not counted. */
  position_count: z.number(),
  /** Null when the preceding quarter has no filing. */
  change_counts: z.record(positionChangeSchema, z.number()).nullable(),
});
export type FundReport = z.infer<typeof fundReportSchema>;

export const fundSummarySchema = trackedFundSchema.extend({
  /** The latest quarter; null before the first import. */
  report: fundReportSchema.nullable(),
  top_positions: z.array(fundPositionSchema),
  is_sample: z.boolean(),
});
export type FundSummary = z.infer<typeof fundSummarySchema>;

const positionFilterSchema = z.enum([...POSITION_CHANGES, 'in_common']);
export type PositionFilter = z.infer<typeof positionFilterSchema>;

export const fundPositionsQuerySchema = z.object({
  /** Defaults to the latest quarter. */
  period: z.union([z.iso.date(), z.literal('').transform(() => undefined)]).optional(),
  filter: positionFilterSchema.optional(),
  page: z.coerce.number().int().min(1).max(10_000).default(1),
});
export type FundPositionsQuery = z.infer<typeof fundPositionsQuerySchema>;

export const fundPositionsPageSchema = z.object({
  fund: trackedFundSchema,
  /** Null before the first import, as is `report`. */
  period: dateSchema.nullable(),
  /** Newest first. */
  periods: z.array(dateSchema),
  report: fundReportSchema.nullable(),
  /** Largest first, then the sold ones. */
  positions: z.array(fundPositionSchema),
  /** The symbols that both the fund, in `period`, and the caller hold. */
  common_symbols: z.array(z.string()),
  next_page: z.number().nullable(),
  is_sample: z.boolean(),
});
export type FundPositionsPage = z.infer<typeof fundPositionsPageSchema>;

export const fundHolderSchema = z.object({
  fund: trackedFundSchema,
  period: dateSchema,
  position: fundPositionSchema,
});
export type FundHolder = z.infer<typeof fundHolderSchema>;

/** What the tracked funds' latest filings say about one symbol. */
export const symbolActivitySchema = z.object({
  symbol: z.string(),
  name: z.string(),
  logo_url: z.string().nullable(),
  holder_count: z.number(),
  /** Funds whose position is `new` or `added`. */
  buyer_count: z.number(),
  /** Funds whose position is `reduced` or `sold`. */
  seller_count: z.number(),
});
export type SymbolActivity = z.infer<typeof symbolActivitySchema>;

const filingCoverageSchema = z.object({
  /** The latest quarter of any tracked fund; null before the first import. */
  period: dateSchema.nullable(),
  /** The funds counted: those with a filing for `period` or the quarter before it. */
  fund_count: z.number(),
  is_sample: z.boolean(),
});
export type FilingCoverage = z.infer<typeof filingCoverageSchema>;

export const fundHoldersSchema = filingCoverageSchema.extend({
  /** Largest weight first, then the funds that sold out. */
  holders: z.array(fundHolderSchema),
});
export type FundHolders = z.infer<typeof fundHoldersSchema>;

export const fundTrendsSchema = filingCoverageSchema.extend({
  most_held: z.array(symbolActivitySchema),
  most_bought: z.array(symbolActivitySchema),
  most_sold: z.array(symbolActivitySchema),
});
export type FundTrends = z.infer<typeof fundTrendsSchema>;
