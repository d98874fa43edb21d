import * as z from 'zod';

import { analysisChartSchema, metricSchema } from '../analysis';

export const analysisCardSchema = z.object({
  type: z.literal('portfolio_analysis'),
  title: z.string(),
  metrics: z.array(metricSchema),
  chart: analysisChartSchema.nullable(),
});
export type AnalysisCard = z.infer<typeof analysisCardSchema>;
