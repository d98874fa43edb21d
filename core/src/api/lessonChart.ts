import * as z from 'zod';

/** A few labelled bars on one scale that starts at 0. */
export const lessonChartSchema = z.object({
  title: z.string(),
  format: z.enum(['usd', 'pct', 'count']),
  bars: z.array(z.object({ label: z.string(), value: z.number() })).min(2),
});
export type LessonChart = z.infer<typeof lessonChartSchema>;
