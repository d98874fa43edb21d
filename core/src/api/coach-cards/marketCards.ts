import * as z from 'zod';

import { dateSchema, decimalSchema, timestampSchema } from '../common';
import {
  headlineSchema,
  inflationReadingSchema,
  instrumentSummarySchema,
  priceFreshnessSchema,
  quoteSchema,
  treasuryYieldsSchema,
} from '../market';
import { moverSchema, sectorChangeSchema } from '../marketOverview';
import { pricePointSchema, priceRangeSchema, tickerStatisticsSchema } from '../ticker';
import { valuationLabelSchema } from '../valuation';

const labeledChangeSchema = z.object({
  symbol: z.string(),
  label: z.string(),
  change_pct: z.number(),
});
export type LabeledChange = z.infer<typeof labeledChangeSchema>;

/** What one holding's price move added to the portfolio, in dollars. */
const contributionSchema = z.object({ symbol: z.string(), amount: decimalSchema });
export type Contribution = z.infer<typeof contributionSchema>;

/** Total returns over every past span of one length. */
const returnDistributionSchema = z.object({
  min_pct: z.number(),
  percentile10_pct: z.number(),
  median_pct: z.number(),
  percentile90_pct: z.number(),
  max_pct: z.number(),
  /** The share of spans that ended with a gain. */
  gain_frequency_pct: z.number(),
});
export type ReturnDistribution = z.infer<typeof returnDistributionSchema>;

const comparedSecuritySchema = z.object({
  symbol: z.string(),
  /** The total return up to each of the card's `dates`. */
  return_pcts: z.array(z.number()),
  total_return_pct: z.number(),
  volatility_pct: z.number().nullable(),
  max_drawdown_pct: z.number(),
  dividend_yield_pct: z.number().nullable(),
  expense_ratio_pct: z.number().nullable(),
  price_to_earnings: z.number().nullable(),
  valuation_label: valuationLabelSchema.nullable(),
  /** How many tracked funds bought and sold it in their latest filings. */
  fund_moves: z.object({ buyer_count: z.number(), seller_count: z.number() }).nullable(),
});
export type ComparedSecurity = z.infer<typeof comparedSecuritySchema>;

export const marketCardSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('market_brief'),
    title: z.string(),
    /** Null for the latest session. */
    period_label: z.string().nullable(),
    freshness: priceFreshnessSchema,
    indexes: z.array(labeledChangeSchema),
    ten_year_yield_pct: z.number().nullable(),
    sectors: z.array(sectorChangeSchema),
    /** The user's holdings, largest effect first. */
    contributions: z.array(contributionSchema),
  }),
  z.object({
    type: z.literal('quote_list'),
    title: z.string(),
    freshness: priceFreshnessSchema,
    items: z.array(moverSchema),
  }),
  z.object({ type: z.literal('treasury_yields'), yields: treasuryYieldsSchema }),
  z.object({ type: z.literal('inflation_rate'), readings: z.array(inflationReadingSchema) }),
  z.object({
    type: z.literal('market_hours'),
    /** The next five weekdays. `closes_at` is null when the market does not open. */
    days: z.array(
      z.object({
        date: dateSchema,
        closes_at: timestampSchema.nullable(),
        holiday_name: z.string().nullable(),
      }),
    ),
  }),
  z.object({
    type: z.literal('quote'),
    instrument: instrumentSummarySchema,
    quote: quoteSchema,
    /** Completes "+4% …" for the span of `points`: "today", "this year". */
    period_label: z.string(),
    points: z.array(pricePointSchema),
    price_range: priceRangeSchema.nullable(),
    statistics: tickerStatisticsSchema.nullable(),
  }),
  z.object({
    type: z.literal('dividend_history'),
    instrument: instrumentSummarySchema,
    quote: quoteSchema,
    annual_dividend: decimalSchema,
    dividend_yield_pct: z.number(),
    payments: z.array(z.object({ ex_dividend_date: dateSchema, amount: z.number() })),
  }),
  z.object({
    type: z.literal('return_range'),
    symbol: z.string(),
    title: z.string(),
    start_date: dateSchema,
    distribution: returnDistributionSchema,
  }),
  z.object({
    type: z.literal('news'),
    /** Null for the whole market. */
    symbol: z.string().nullable(),
    title: z.string(),
    freshness: priceFreshnessSchema.nullable(),
    moves: z.array(labeledChangeSchema),
    headlines: z.array(headlineSchema),
  }),
  z.object({
    type: z.literal('comparison'),
    period_label: z.string(),
    freshness: priceFreshnessSchema,
    includes_dividends: z.boolean(),
    dates: z.array(dateSchema),
    securities: z.array(comparedSecuritySchema),
  }),
]);
export type MarketCard = z.infer<typeof marketCardSchema>;
export type MarketCardOf<Type extends MarketCard['type']> = Extract<MarketCard, { type: Type }>;
