import * as z from 'zod';

import { dateSchema } from './common';
import {
  inflationReadingSchema,
  instrumentSummarySchema,
  priceFreshnessSchema,
  quoteSchema,
  sectorSchema,
  treasuryYieldsSchema,
} from './market';

/** An index or asset, priced through the ETF `symbol`. `sparkline` covers the latest session. */
export const benchmarkQuoteSchema = z.object({
  symbol: z.string(),
  label: z.string(),
  quote: quoteSchema.nullable(),
  sparkline: z.array(z.number()),
});
export type BenchmarkQuote = z.infer<typeof benchmarkQuoteSchema>;

export const SECTOR_PERIODS = ['1D', '1W', '1M'] as const;
export type SectorPeriod = (typeof SECTOR_PERIODS)[number];

export const sectorChangeSchema = z.object({
  sector: sectorSchema,
  change_pct: z.number().nullable(),
});
export type SectorChange = z.infer<typeof sectorChangeSchema>;

export const moverSchema = instrumentSummarySchema.extend({ quote: quoteSchema });
export type Mover = z.infer<typeof moverSchema>;

/** The highest close in five years, or the current price if that is higher. */
const distanceFromHighSchema = z.object({
  high_price: z.number(),
  high_date: dateSchema,
  /** 0 at the high, and negative below it. */
  distance_pct: z.number(),
});
export type DistanceFromHigh = z.infer<typeof distanceFromHighSchema>;

/** A day's move against the daily moves of the past year, in either direction. */
const moveSizeSchema = z.object({
  level: z.enum(['quiet', 'ordinary', 'large', 'extreme']),
  median_move_pct: z.number(),
  /** The share of days that moved less. */
  percentile: z.number(),
});
export type MoveSize = z.infer<typeof moveSizeSchema>;

export const marketOverviewSchema = z.object({
  freshness: priceFreshnessSchema.nullable(),
  indexes: z.array(benchmarkQuoteSchema),
  assets: z.array(benchmarkQuoteSchema),
  /** Price changes, largest gain first. */
  sectors: z.record(z.enum(SECTOR_PERIODS), z.array(sectorChangeSchema)),
  gainers: z.array(moverSchema),
  losers: z.array(moverSchema),
  yields: treasuryYieldsSchema.nullable(),
  /** Up to 13 months, oldest first. */
  inflation: z.array(inflationReadingSchema),
  /** Both describe the S&P 500. */
  distance_from_high: distanceFromHighSchema.nullable(),
  move_size: moveSizeSchema.nullable(),
});
export type MarketOverview = z.infer<typeof marketOverviewSchema>;
