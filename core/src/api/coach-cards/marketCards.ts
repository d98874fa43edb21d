// SCAFFOLD(market)
import * as z from 'zod';

export const marketCardSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('quote') }),
]);
export type MarketCard = z.infer<typeof marketCardSchema>;
