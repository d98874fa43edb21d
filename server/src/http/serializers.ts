import * as z from 'zod';

import { memoizeWeakly } from '../memoizeWeakly';

type Serializer = (reply: object) => string;

/** Validates a reply and drops undeclared fields. The type provider's own cannot be compiled. */
export function compileSerializer({ schema }: { schema: z.ZodType }): Serializer {
  const compiledSchema = z.compile(schema);
  return (reply) => JSON.stringify(compiledSchema.parse(reply));
}

/** Serializes each reply object once. Only for a route whose cached replies are never changed. */
export function compileCachingSerializer(schema: z.ZodType): Serializer {
  return memoizeWeakly(compileSerializer({ schema }));
}

/** For a reply that is a new array of cached objects. */
export function compileCachingListSerializer(itemSchema: z.ZodType): (items: object[]) => string {
  const serializeItem = compileCachingSerializer(itemSchema);
  return (items) => `[${items.map(serializeItem).join(',')}]`;
}
