import * as z from 'zod';

import { SECTOR_GROUPS } from '../market/sectorGroup';
import { dateSchema, decimalSchema, timestampSchema } from './common';
import { instrumentTypeSchema, priceFreshnessSchema } from './market';

export const VISIBILITIES = ['private', 'shared', 'public'] as const;
export const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

export const visibilityInputSchema = z.object({ visibility: visibilitySchema });

/** A split that changed a holding's quantity and cost, kept until the owner dismisses it. */
const splitNoticeSchema = z.object({
  execution_date: dateSchema,
  split_from: z.number(),
  split_to: z.number(),
});
export type SplitNotice = z.infer<typeof splitNoticeSchema>;

const holdingSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  asset_type: instrumentTypeSchema,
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
  short_name: z.string(),
  logo_url: z.string().nullable(),
  /** The slice of the allocation donut. */
  group: z.enum(SECTOR_GROUPS),
  price: decimalSchema.nullable(),
  as_of: timestampSchema.nullable(),
  /** Whether `price` is the last known one rather than a current quote. */
  is_stale: z.boolean(),
  value: decimalSchema.nullable(),
  weight_pct: z.number().nullable(),
  /** Also null when the cost is unknown or its currency has no exchange rate. */
  gain: decimalSchema.nullable(),
  gain_pct: z.number().nullable(),
  /** Also null when `price` is from an earlier session than the other holdings' prices. */
  day_change: decimalSchema.nullable(),
  day_change_pct: z.number().nullable(),
});
export type PricedHolding = z.infer<typeof pricedHoldingSchema>;

const portfolioFiguresSchema = z.object({
  total_value: decimalSchema,
  day_change: decimalSchema,
  day_change_pct: z.number(),
  /** The trading day of `day_change`; null when nothing has a price. */
  day_change_date: dateSchema.nullable(),
  /** Over the holdings whose gain is known; null when there is none. */
  total_gain: decimalSchema.nullable(),
  total_gain_pct: z.number().nullable(),
  /** Whether the totals leave out a holding that has never had a price. */
  is_partial: z.boolean(),
  freshness: priceFreshnessSchema.nullable(),
  /** Largest value first. */
  holdings: z.array(pricedHoldingSchema),
});
export type PortfolioFigures = z.infer<typeof portfolioFiguresSchema>;

export const portfolioSchema = portfolioFiguresSchema.extend({
  id: z.string(),
  name: z.string(),
  visibility: visibilitySchema,
  base_currency: z.string(),
});
export type Portfolio = z.infer<typeof portfolioSchema>;

export const VALUE_RANGES = ['1W', '1M', '1Y', 'All'] as const;
export type ValueRange = (typeof VALUE_RANGES)[number];

export const valueHistoryQuerySchema = z.object({ range: z.enum(VALUE_RANGES).default('1M') });

const valuePointSchema = z.object({ date: dateSchema, value: z.number() });
export type ValuePoint = z.infer<typeof valuePointSchema>;

/** Returns run from the start of the range to `date`, and leave out shares added or removed. */
const returnPointSchema = valuePointSchema.extend({
  gain: z.number(),
  return_pct: z.number(),
  benchmark_return_pct: z.number().nullable(),
});
export type ReturnPoint = z.infer<typeof returnPointSchema>;

export const valueHistorySchema = z.object({
  range: z.enum(VALUE_RANGES),
  /** Today's holdings at past prices, for the part of the range before the first snapshot. */
  estimated_points: z.array(valuePointSchema),
  /** One for each snapshot, ending with the current value. */
  points: z.array(returnPointSchema),
  /** False when dividends could not be loaded, so both returns are price changes. */
  includes_dividends: z.boolean(),
});
export type ValueHistory = z.infer<typeof valueHistorySchema>;

/** The past month's closes, by symbol. */
export const sparklinesSchema = z.record(z.string(), z.array(z.number()));
export type Sparklines = z.infer<typeof sparklinesSchema>;
