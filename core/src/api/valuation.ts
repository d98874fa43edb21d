import * as z from 'zod';

import { dateSchema, decimalSchema, timestampSchema } from './common';
import { instrumentTypeSchema, sectorSchema } from './market';

export const VALUATION_LABELS = ['undervalued', 'fair', 'overvalued', 'not_computable'] as const;
export const valuationLabelSchema = z.enum(VALUATION_LABELS);
export type ValuationLabel = z.infer<typeof valuationLabelSchema>;

export type NotComputableReason =
  | 'etf'
  | 'not_common_stock'
  | 'depositary_receipt'
  | 'no_cik'
  | 'too_few_years'
  | 'non_usd_currency'
  | 'cash_flow_missing'
  | 'capex_missing'
  | 'latest_fcf_not_positive'
  | 'share_count_missing'
  | 'price_missing';

/** One fiscal year in the reporting currency. A figure that the filing lacks is null, never 0. */
export const financialYearSchema = z.object({
  period_end: dateSchema,
  fiscal_year: z.number(),
  revenue: decimalSchema.nullable(),
  net_income: decimalSchema.nullable(),
  op_cash_flow: decimalSchema.nullable(),
  capex: decimalSchema.nullable(),
  free_cash_flow: decimalSchema.nullable(),
});
export type FinancialYear = z.infer<typeof financialYearSchema>;

const growthBasisSchema = z.enum(['historical', 'floored', 'capped', 'first_fcf_not_positive']);
export type GrowthBasis = z.infer<typeof growthBasisSchema>;

/** Rates are fractions: 0.09 is 9%. */
const valuationInputsSchema = z.object({
  first_fiscal_year: z.number(),
  first_fcf: decimalSchema,
  latest_fiscal_year: z.number(),
  latest_period_end: dateSchema,
  latest_fcf: decimalSchema,
  /** The CAGR before clipping; null when `first_fcf` is not positive. */
  historical_growth_rate: z.number().nullable(),
  growth_rate: z.number(),
  growth_basis: growthBasisSchema,
  discount_rate: z.number(),
  terminal_growth_rate: z.number(),
  /** All classes, adjusted for splits after `shares_as_of`. */
  shares_out: decimalSchema,
  shares_as_of: dateSchema,
});
export type ValuationInputs = z.infer<typeof valuationInputsSchema>;

/** The current price against the latest fiscal year. A ratio to a loss is null. */
export const multiplesSchema = z.object({
  market_cap: decimalSchema,
  earnings_per_share: decimalSchema.nullable(),
  price_to_earnings: z.number().nullable(),
  price_to_sales: z.number().nullable(),
  price_to_free_cash_flow: z.number().nullable(),
});
export type Multiples = z.infer<typeof multiplesSchema>;

export const valuationSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  type: instrumentTypeSchema,
  sector: sectorSchema.nullable(),
  /** The price that `margin_of_safety`, `label` and `multiples` follow. */
  price: decimalSchema.nullable(),
  price_as_of: timestampSchema.nullable(),
  intrinsic_value: decimalSchema.nullable(),
  /** A fraction of `intrinsic_value`; null without an intrinsic value or a price. */
  margin_of_safety: z.number().nullable(),
  label: valuationLabelSchema,
  /** Why `label` is `not_computable`, as a sentence for the user. */
  reason: z.string().nullable(),
  inputs: valuationInputsSchema.nullable(),
  /** Null when the price and the statements are not in the same currency and share unit. */
  multiples: multiplesSchema.nullable(),
  /** Up to five fiscal years, oldest first. */
  financials: z.array(financialYearSchema),
  currency: z.string(),
  filings_url: z.string().nullable(),
  /** When the statements were read and `intrinsic_value` was computed. */
  computed_at: timestampSchema,
  is_sample: z.boolean(),
});
export type Valuation = z.infer<typeof valuationSchema>;
