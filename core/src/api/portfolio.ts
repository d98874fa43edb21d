import * as z from 'zod';

import { dateSchema, decimalSchema, timestampSchema } from './common';

export const VISIBILITIES = ['private', 'shared', 'public'] as const;
export const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

export const visibilityInputSchema = z.object({ visibility: visibilitySchema });

export const ASSET_TYPES = ['stock', 'etf'] as const;

/** A split that changed a holding's quantity and cost, kept until the owner dismisses it. */
export const splitNoticeSchema = z.object({
  date: dateSchema,
  split_from: z.number(),
  split_to: z.number(),
});
export type SplitNotice = z.infer<typeof splitNoticeSchema>;

export const holdingSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  asset_type: z.enum(ASSET_TYPES),
  quantity: decimalSchema,
  /** Per share, in `currency`; 0 means unknown. */
  avg_cost: decimalSchema,
  currency: z.string(),
  note: z.string(),
  /** Increases with every change. An edit that names an older one is refused. */
  version: z.number(),
  split_notice: splitNoticeSchema.nullable(),
});
export type Holding = z.infer<typeof holdingSchema>;

/** Amounts are in USD. Every figure is null for a holding that has never had a price. */
export const pricedHoldingSchema = holdingSchema.extend({
  name: z.string(),
  logo_url: z.string().nullable(),
  /** The donut slice: a sector, "Broad funds", "Bonds", "Other funds" or "Other stocks". */
  group: z.string(),
  price: decimalSchema.nullable(),
  as_of: timestampSchema.nullable(),
  /** Whether `price` is the last known one rather than a current quote. */
  is_stale: z.boolean(),
  value: decimalSchema.nullable(),
  weight_pct: z.number().nullable(),
  /** Also null when the cost is unknown or its currency has no exchange rate. */
  gain: decimalSchema.nullable(),
  gain_pct: z.number().nullable(),
  day_change: decimalSchema.nullable(),
  day_change_pct: z.number().nullable(),
});
export type PricedHolding = z.infer<typeof pricedHoldingSchema>;

export const portfolioFiguresSchema = z.object({
  total_value: decimalSchema,
  day_change: decimalSchema,
  day_change_pct: z.number(),
  /** Over the holdings whose gain is known; null when there is none. */
  total_gain: decimalSchema.nullable(),
  total_gain_pct: z.number().nullable(),
  /** Whether the totals leave out a holding that has never had a price. */
  is_partial: z.boolean(),
  /** The time of the newest price; null when there is none. */
  as_of: timestampSchema.nullable(),
  /** Whether every price is a last known one. */
  is_stale: z.boolean(),
  /** Largest value first. */
  holdings: z.array(pricedHoldingSchema),
});
export type PortfolioFigures = z.infer<typeof portfolioFiguresSchema>;

export const portfolioSchema = portfolioFiguresSchema.extend({
  id: z.string(),
  name: z.string(),
  visibility: visibilitySchema,
  base_currency: z.string(),
  /** The trading day of `day_change`; null when nothing has a price. */
  day_change_date: dateSchema.nullable(),
});
export type Portfolio = z.infer<typeof portfolioSchema>;
