import * as z from 'zod';

import { dateSchema } from './common';
import { priceFreshnessSchema } from './market';
import { allocationSchema } from './planning';
import { riskBandSchema } from './profile';

export const FINDING_IDS = [
  'concentration',
  'allocation',
  'sectors',
  'overlap',
  'stress_loss',
  'volatility',
  'drawdown',
  'correlation',
  'fees',
  'benchmark',
  'performers',
  'dividends',
] as const;
export type FindingId = (typeof FINDING_IDS)[number];

const metricFormatSchema = z.enum([
  'usd',
  'signed_usd',
  'pct',
  'signed_pct',
  'precise_pct',
  'count',
  'ratio',
]);
export type MetricFormat = z.infer<typeof metricFormatSchema>;

export const metricSchema = z.object({
  label: z.string(),
  value: z.number().nullable(),
  format: metricFormatSchema,
  /** The glossary entry that explains it. */
  term: z.string().optional(),
});

const barRowSchema = z.object({
  label: z.string(),
  value: z.number(),
  /** Set when the row is one holding. */
  symbol: z.string().optional(),
  is_flagged: z.boolean().optional(),
  /** A limit or a comparison, drawn as a tick on the bar. */
  marker: z.number().optional(),
});

const barsChartSchema = z.object({
  kind: z.literal('bars'),
  format: metricFormatSchema,
  rows: z.array(barRowSchema),
  marker_label: z.string().optional(),
});
export type BarsChart = z.infer<typeof barsChartSchema>;

const returnsChartSchema = z.object({
  kind: z.literal('returns'),
  points: z.array(
    z.object({
      date: dateSchema,
      return_pct: z.number(),
      benchmark_return_pct: z.number().nullable(),
    }),
  ),
});
export type ReturnsChart = z.infer<typeof returnsChartSchema>;

const correlationsChartSchema = z.object({
  kind: z.literal('correlations'),
  symbols: z.array(z.string()),
  /** Row `i` holds the correlation of `symbols[i]` with each symbol before it. */
  rows: z.array(z.array(z.number().nullable())),
});
export type CorrelationsChart = z.infer<typeof correlationsChartSchema>;

export const analysisChartSchema = z.discriminatedUnion('kind', [
  barsChartSchema,
  returnsChartSchema,
  correlationsChartSchema,
  z.object({
    kind: z.literal('allocation'),
    current: allocationSchema.nullable(),
    target: allocationSchema,
  }),
]);
export type AnalysisChart = z.infer<typeof analysisChartSchema>;

const findingSchema = z.object({
  id: z.enum(FINDING_IDS),
  /** `info` passes no judgement; `unknown` means that there is too little data. */
  status: z.enum(['review', 'good', 'info', 'unknown']),
  /** One plain sentence. */
  headline: z.string(),
  explanation: z.string(),
  /** What to do about it, and the question that takes it to the coach. */
  action: z.object({ text: z.string(), question: z.string() }),
  metrics: z.array(metricSchema),
  chart: analysisChartSchema.nullable(),
  title: z.string(),
  lesson_slug: z.string(),
});
export type Finding = z.infer<typeof findingSchema>;

export const portfolioAnalysisSchema = z.object({
  risk_band: riskBandSchema,
  /** Empty when no holding has a price. */
  findings: z.array(findingSchema),
  /** Holdings that every finding leaves out. */
  unpriced_symbols: z.array(z.string()),
  freshness: priceFreshnessSchema.nullable(),
});
export type PortfolioAnalysis = z.infer<typeof portfolioAnalysisSchema>;
