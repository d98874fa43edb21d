import * as z from 'zod';

import { Decimal } from '../math/decimal';
import { CURRENCY_CODES } from '../portfolio/currencies';
import { decimalInputSchema, decimalSchema, symbolInputSchema, userTextSchema } from './common';

export const MAX_HOLDING_COUNT = 2000;
export const MAX_NOTE_LENGTH = 200;
const MAX_HOLDING_AMOUNT = 1_000_000_000;
export const QUANTITY_DECIMAL_PLACES = 6;

export const quantityInputSchema = decimalInputSchema.pipe(
  z
    .string()
    .refine((text) => new Decimal(text).gt(0), 'Quantity must be above 0')
    .refine((text) => new Decimal(text).lte(MAX_HOLDING_AMOUNT), 'Quantity can be up to 1 billion')
    .refine(
      (text) => new Decimal(text).decimalPlaces() <= QUANTITY_DECIMAL_PLACES,
      `Quantity can have up to ${QUANTITY_DECIMAL_PLACES} decimals`,
    )
    .overwrite(normalizeDecimal),
);

export const costInputSchema = decimalInputSchema.pipe(
  z
    .string()
    .refine((text) => new Decimal(text).gte(0), 'Cost can’t be below 0')
    .refine((text) => new Decimal(text).lte(MAX_HOLDING_AMOUNT), 'Cost can be up to 1 billion')
    .overwrite(normalizeDecimal),
);

export const currencyInputSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.includes(code), 'Choose a supported currency, such as USD');

export const noteInputSchema = userTextSchema.max(
  MAX_NOTE_LENGTH,
  `A note can have up to ${MAX_NOTE_LENGTH} characters`,
);

export const holdingInputSchema = z.object({
  symbol: symbolInputSchema,
  quantity: quantityInputSchema,
  avg_cost: costInputSchema,
  currency: currencyInputSchema.default('USD'),
  note: noteInputSchema.nullish(),
  /** A request that repeats a key adds nothing. */
  idempotency_key: userTextSchema.min(1).max(200).optional(),
});
export type HoldingInput = z.infer<typeof holdingInputSchema>;

export const holdingUpdateSchema = z
  .object({
    quantity: quantityInputSchema,
    avg_cost: costInputSchema,
    currency: currencyInputSchema,
    note: noteInputSchema.nullable().transform((note) => note ?? ''),
    /** The version that the edit is based on. */
    version: z.int(),
  })
  .partial();
export type HoldingUpdate = z.infer<typeof holdingUpdateSchema>;

export const holdingVersionQuerySchema = z.object({ version: z.coerce.number().int().optional() });

/** `POST /holdings/undo/:id` takes `undo_id`. */
export const undoableReplySchema = z.object({ undo_id: z.string() });
export type UndoableReply = z.infer<typeof undoableReplySchema>;

/** US dollars per unit, by currency code. */
export const usdRatesReplySchema = z.record(z.string(), decimalSchema);
export type UsdRatesReply = z.infer<typeof usdRatesReplySchema>;

function normalizeDecimal(text: string): string {
  return new Decimal(text).toFixed();
}
