import * as z from 'zod';

import { dateSchema } from '../common';
import {
  fundHolderSchema,
  fundPositionSchema,
  symbolActivitySchema,
  trackedFundSchema,
} from '../funds';
import { multiplesSchema, valuationSchema } from '../valuation';

const companyShape = valuationSchema.pick({ symbol: true, name: true }).shape;

const valuationSummarySchema = valuationSchema.pick({
  symbol: true,
  name: true,
  price: true,
  intrinsic_value: true,
  margin_of_safety: true,
  label: true,
});

export const filingCardSchema = z.discriminatedUnion('type', [
  valuationSummarySchema.extend({ type: z.literal('valuation'), is_what_if: z.boolean() }),
  z.object({ type: z.literal('valuation_list'), valuations: z.array(valuationSummarySchema) }),
  z.object({ type: z.literal('multiples'), ...companyShape, multiples: multiplesSchema }),
  valuationSchema
    .pick({ currency: true, financials: true })
    .extend({ type: z.literal('financials'), ...companyShape }),
  z.object({
    type: z.literal('fund_positions'),
    fund: trackedFundSchema,
    period: dateSchema,
    /** The figure that each row draws. */
    measure: z.enum(['weight_pct', 'traded_value_usd']),
    positions: z.array(fundPositionSchema),
  }),
  z.object({
    type: z.literal('fund_holders'),
    ...companyShape,
    holders: z.array(fundHolderSchema),
  }),
  z.object({
    type: z.literal('fund_trends'),
    ranking: z.enum(['most_held', 'most_bought', 'most_sold']),
    period: dateSchema,
    entries: z.array(symbolActivitySchema),
  }),
]);
export type FilingCard = z.infer<typeof filingCardSchema>;
