import * as z from 'zod';

export const tickerField = z.string().regex(/^[\w.:-]{1,20}$/);

/** Without the control characters and unpaired surrogates that PostgreSQL or a screen rejects. */
export const textField = z
  .string()
  .transform((text) => text.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim())
  .pipe(z.string().min(1));

export const webUrlField = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).href);

/** An optional field never costs its row: when it is absent or malformed, it is null. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | null> {
  return schema.nullable().catch(null);
}

/**
 * An empty reply has no list at all. A malformed row is skipped, so that it fails no batch. Throws
 * if every row is malformed, since an empty result would replace good cached data.
 */
export function parseRows<Schema extends z.ZodType>(
  rows: unknown,
  rowSchema: Schema,
): z.output<Schema>[] {
  if (!Array.isArray(rows)) return [];
  const parsedRows = rows.flatMap((row) => {
    const result = rowSchema.safeParse(row);
    return result.success ? [result.data] : [];
  });
  if (rows.length > 0 && parsedRows.length === 0) {
    throw new Error(`all ${rows.length} rows of the market-data reply are malformed`, {
      cause: rowSchema.safeParse(rows[0]).error,
    });
  }
  return parsedRows;
}

export function getField(body: unknown, name: string): unknown {
  return typeof body === 'object' && body !== null ? Reflect.get(body, name) : undefined;
}
