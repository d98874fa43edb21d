import * as z from 'zod';

import { SECTORS } from '../market/sectors';
import {
  dateSchema,
  decimalSchema,
  symbolInputSchema,
  timestampSchema,
  userTextSchema,
} from './common';

export const MAX_SEARCH_LENGTH = 20;
const MAX_QUOTE_SYMBOL_COUNT = 500;
export const MAX_WATCH_ITEM_COUNT = 500;

/** Research shows this many watchlist items, and only they carry a sparkline. */
export const WATCH_PREVIEW_COUNT = 6;

export const INSTRUMENT_TYPES = ['stock', 'etf'] as const;
export const instrumentTypeSchema = z.enum(INSTRUMENT_TYPES);
export type InstrumentType = z.infer<typeof instrumentTypeSchema>;

export const sectorSchema = z.enum(SECTORS);

/** What a list row needs to show an instrument. */
export const instrumentSummarySchema = z.object({
  symbol: z.string(),
  name: z.string(),
  /** The everyday name: "Apple" for "Apple Inc.". */
  short_name: z.string(),
  type: instrumentTypeSchema,
  /** A path on this API that needs no token. */
  logo_url: z.string().nullable(),
});
export type InstrumentSummary = z.infer<typeof instrumentSummarySchema>;

export const instrumentSchema = instrumentSummarySchema.extend({
  /** Null for a fund that spans sectors, and for a company with no known industry. */
  sector: sectorSchema.nullable(),
  exchange: z.string().nullable(),
  /** Ten digits, zero-padded. */
  cik: z.string().nullable(),
  is_active: z.boolean(),
  is_depositary_receipt: z.boolean(),
  is_preferred: z.boolean(),
  /** False after an outage: `sector` and the fields below are then unknown rather than absent. */
  has_profile: z.boolean(),
  description: z.string().nullable(),
  homepage_url: z.string().nullable(),
  list_date: dateSchema.nullable(),
  employee_count: z.number().nullable(),
  /** Shares of this class alone. */
  class_share_count: z.number().nullable(),
  /** Shares of all classes, in units of this class. */
  total_share_count: z.number().nullable(),
});
export type Instrument = z.infer<typeof instrumentSchema>;

export const PRICE_FEEDS = ['live', 'delayed', 'end_of_day'] as const;
const priceFeedSchema = z.enum(PRICE_FEEDS);

export const priceFreshnessSchema = z.object({
  as_of: timestampSchema,
  /** The New York session that the price and its change belong to. */
  trading_date: dateSchema,
  /** True when a refresh was due and failed, so this is the last known price. */
  is_stale: z.boolean(),
  feed: priceFeedSchema,
});
export type PriceFreshness = z.infer<typeof priceFreshnessSchema>;

export const quoteSchema = z.object({
  symbol: z.string(),
  price: decimalSchema,
  change: decimalSchema,
  change_pct: z.number(),
  prev_close: decimalSchema,
  ...priceFreshnessSchema.shape,
});
export type Quote = z.infer<typeof quoteSchema>;

export const marketStatusSchema = z.object({
  is_open: z.boolean(),
  /** Today in New York. */
  current_date: dateSchema,
  /** The session in progress, or else the last one. */
  trading_date: dateSchema,
  next_open_at: timestampSchema,
  /** The end of the session in progress, or else of the next one. */
  next_close_at: timestampSchema,
  /** Set when a holiday closes the market today or shortens its hours. */
  holiday_name: z.string().nullable(),
  is_sample_data: z.boolean(),
});
export type MarketStatus = z.infer<typeof marketStatusSchema>;

export const searchQuerySchema = z.object({
  q: userTextSchema
    .min(1, 'Type a name or ticker')
    .max(MAX_SEARCH_LENGTH, `Search with up to ${MAX_SEARCH_LENGTH} characters`),
});

export const symbolListQuerySchema = z.object({
  symbols: z
    .string('List tickers, such as AAPL,VTI')
    .transform((symbols) => symbols.split(',').filter((symbol) => symbol.trim() !== ''))
    .pipe(
      z
        .array(z.string())
        .min(1, 'List tickers, such as AAPL,VTI')
        .max(MAX_QUOTE_SYMBOL_COUNT, `Ask for up to ${MAX_QUOTE_SYMBOL_COUNT} tickers at once`),
    )
    // A malformed symbol is dropped like an unknown one, so that it does not fail the batch.
    .transform((symbols) =>
      symbols.flatMap((symbol) => symbolInputSchema.safeParse(symbol).data ?? []),
    ),
});

export const watchItemSchema = instrumentSummarySchema.extend({
  added_at: timestampSchema,
  quote: quoteSchema.nullable(),
  sparkline: z.array(z.number()),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export const treasuryYieldsSchema = z.object({
  date: dateSchema,
  three_month_pct: z.number().nullable(),
  one_year_pct: z.number().nullable(),
  two_year_pct: z.number().nullable(),
  five_year_pct: z.number().nullable(),
  ten_year_pct: z.number().nullable(),
  thirty_year_pct: z.number().nullable(),
});
export type TreasuryYields = z.infer<typeof treasuryYieldsSchema>;

/** The rise in consumer prices over the 12 months to the month of `date`. */
export const inflationReadingSchema = z.object({ date: dateSchema, annual_pct: z.number() });
export type InflationReading = z.infer<typeof inflationReadingSchema>;

export const headlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  publisher: z.string(),
  published_at: timestampSchema,
  url: z.string().nullable(),
});
export type Headline = z.infer<typeof headlineSchema>;
