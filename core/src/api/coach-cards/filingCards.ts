// SCAFFOLD(filings)
import * as z from 'zod';

export const filingCardSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('valuation') }),
]);
export type FilingCard = z.infer<typeof filingCardSchema>;
