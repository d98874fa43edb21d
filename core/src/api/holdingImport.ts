import * as z from 'zod';

import { formatDecimal } from '../formatting/numbers';
import { decimalSchema } from './common';
import {
  currencyInputSchema,
  holdingInputSchema,
  MAX_HOLDING_COUNT,
  undoableReplySchema,
} from './holdings';

export const MAX_IMPORT_MEGABYTES = 2;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const columnIndexSchema = z.coerce.number().int().min(0).max(1000);

/** The user's choices for a file whose columns or numbers cannot be recognised. */
export const importOptionsSchema = z
  .object({
    symbol_column: columnIndexSchema,
    quantity_column: columnIndexSchema,
    cost_column: columnIndexSchema,
    cost_type: z.enum(['per_share', 'total']),
    /** For costs whose currency the file does not state. */
    currency: currencyInputSchema,
    decimal_separator: z.enum(['.', ',']),
  })
  .partial()
  .refine(
    (options) => (options.symbol_column === undefined) === (options.quantity_column === undefined),
    'Choose both the ticker column and the quantity column',
  );
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importColumnsSchema = z.object({
  columns: z.array(z.object({ index: z.number(), name: z.string(), samples: z.array(z.string()) })),
  /** The columns that were recognised by name. */
  recognized: z.object({
    symbol_column: z.number().optional(),
    quantity_column: z.number().optional(),
    cost_column: z.number().optional(),
    cost_type: z.enum(['per_share', 'total']),
  }),
});
export type ImportColumns = z.infer<typeof importColumnsSchema>;

const SKIP_REASONS = [
  'cash',
  'option',
  'fixed_income',
  'pending_activity',
  'total',
  'footer',
  'transaction_section',
  'missing_symbol',
  'unknown_symbol',
  'short_position',
  'invalid_quantity',
  'invalid_cost',
  'unsupported_currency',
  'missing_exchange_rate',
  'extra_fields',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

const skippedRowSchema = z.object({
  line_number: z.number(),
  /** The row's symbol, or else its first text. */
  label: z.string(),
  reason: z.enum(SKIP_REASONS),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

const previewRowSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  logo_url: z.string().nullable(),
  quantity: decimalSchema,
  avg_cost: decimalSchema,
  currency: z.string(),
  note: z.string(),
  /** A `conflict` is held in another quantity, and needs a resolution. */
  status: z.enum(['new', 'unchanged', 'conflict']),
  held_quantity: decimalSchema.nullable(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(previewRowSchema),
  skipped_rows: z.array(skippedRowSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const resolutionSchema = z.enum(['replace', 'add']);
export type ImportResolution = z.infer<typeof resolutionSchema>;

const importRowSchema = holdingInputSchema
  .omit({ idempotency_key: true })
  .extend({ resolution: resolutionSchema.optional() });
export type ImportRow = z.infer<typeof importRowSchema>;

export const importInputSchema = z.object({
  rows: z
    .array(importRowSchema)
    .min(1, 'There is nothing to import')
    .max(MAX_HOLDING_COUNT, `You can import up to ${formatDecimal(MAX_HOLDING_COUNT)} holdings`),
});

export const importResultSchema = undoableReplySchema.extend({
  added_count: z.number(),
  updated_count: z.number(),
  unchanged_count: z.number(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
