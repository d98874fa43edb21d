// SCAFFOLD(analysis)
import * as z from 'zod';

export const analysisCardSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('portfolio_analysis') }),
]);
export type AnalysisCard = z.infer<typeof analysisCardSchema>;
