import * as z from 'zod';

import { decimalSchema, symbolInputSchema } from './common';
import { instrumentSchema, quoteSchema } from './market';
import { financialYearSchema } from './valuation';

export const symbolParamsSchema = z.object({ symbol: symbolInputSchema });

/** The lowest and highest close of a period, counting the current price. */
export const priceRangeSchema = z.object({ low: z.number(), high: z.number() });
export type PriceRange = z.infer<typeof priceRangeSchema>;

/** A figure is null when its data is missing. A non-payer has a dividend of 0. */
export const tickerStatisticsSchema = z.object({
  market_cap: decimalSchema.nullable(),
  year_range: priceRangeSchema.nullable(),
  annual_dividend: decimalSchema.nullable(),
  dividend_yield_pct: z.number().nullable(),
  /** These three cover the past year and include dividends. */
  year_return_pct: z.number().nullable(),
  volatility_pct: z.number().nullable(),
  max_drawdown_pct: z.number().nullable(),
});
export type TickerStatistics = z.infer<typeof tickerStatisticsSchema>;

const tickerSchema = instrumentSchema.extend({
  quote: quoteSchema.nullable(),
  statistics: tickerStatisticsSchema,
});
export type Ticker = z.infer<typeof tickerSchema>;

export const tickerDetailSchema = tickerSchema.extend({ financials: z.array(financialYearSchema) });
export type TickerDetail = z.infer<typeof tickerDetailSchema>;

export const CHART_RANGES = ['1D', '1W', '1M', '1Y', '5Y'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const chartQuerySchema = z.object({ range: z.enum(CHART_RANGES).default('1D') });

/** `time` is a date for a close, and a timestamp for a price within a session. */
export const pricePointSchema = z.object({ time: z.string(), price: z.number() });
export type PricePoint = z.infer<typeof pricePointSchema>;

/** The first point is the close that the change is measured from; the last is the current price. */
export const priceChartSchema = z.object({
  range: z.enum(CHART_RANGES),
  points: z.array(pricePointSchema),
  /** False when the history starts later than the range does. */
  covers_range: z.boolean(),
});
export type PriceChart = z.infer<typeof priceChartSchema>;
