import { XMLParser } from 'fast-xml-parser';
import type * as z from 'zod';

const xmlParser = new XMLParser({
  // A CUSIP such as 037833100 or 92343E102 must stay text.
  parseTagValue: false,
  removeNSPrefix: true,
  htmlEntities: true,
  isArray: (tagName) => tagName === 'infoTable',
});

/** Validates the syntax first: by itself, the parser accepts a truncated document. */
export function parseXml(xml: string): unknown {
  return xmlParser.parse(xml.trim(), true);
}

/** Like `schema.parse`, with a one-line error that names the first invalid path. */
export function validateDocument<Schema extends z.ZodType>(
  schema: Schema,
  document: unknown,
): z.output<Schema> {
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${issue?.path.join('.') || 'document'}: ${issue?.message}`);
}
