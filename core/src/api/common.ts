import * as z from 'zod';

import { Decimal } from '../math/decimal';

const DECIMAL_PATTERN = /^-?\d{1,30}(\.\d{1,30})?$/;

/** Money or a quantity in a reply, in plain notation: `"1200.5"`. */
export const decimalSchema = z.string().meta({ format: 'decimal' });

/** A `YYYY-MM-DD` date in a reply. Requests use `z.iso.date()`. */
export const dateSchema = z.string().meta({ format: 'date' });

/** An RFC 3339 timestamp in a reply. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** Money or a quantity in a request: a decimal string or a JSON number, parsed to a string. */
export const decimalInputSchema = z
  .union([z.string(), z.number()], 'Enter a number')
  .transform((value) => (typeof value === 'number' ? new Decimal(value).toFixed() : value))
  .pipe(z.string().regex(DECIMAL_PATTERN, { error: 'Enter a number', abort: true }));

/** Trimmed text without NUL or unpaired surrogates, which PostgreSQL cannot store. */
export const userTextSchema = z
  .string()
  .trim()
  .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'Remove the unsupported characters');

export const symbolInputSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9][A-Za-z0-9./ -]{0,19}$/, 'Enter a ticker, such as AAPL');

export const idParamsSchema = z.object({ id: z.guid() });

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Validation messages by field path, such as `debts.0.balance`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
