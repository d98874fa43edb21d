import { and, eq, inArray, lt } from 'drizzle-orm';
import { chunk, sortBy } from 'es-toolkit';

import type { Executor } from '../../../database/database';
import { marketDocuments } from '../../../database/schema/market';
import { getExcludedValues } from '../../../database/upsert';
import type { CacheEntry, CacheStore } from './upstreamCache';

// A five-year history is about 25 KB of JSON, so this bounds the memory that one load needs.
const LOAD_BATCH_SIZE = 100;

/** For a value that `JSON` itself cannot convert. */
export type JsonCodec<Value> = {
  parse: (json: string) => Value;
  stringify: (value: Value) => string;
};

export function createDocumentStore<Value>(
  executor: Executor,
  kind: string,
  codec: JsonCodec<Value> = JSON,
): CacheStore<Value> {
  return {
    async loadEntries(keys) {
      const entries = new Map<string, CacheEntry<Value>>();
      for (const batch of chunk(keys, LOAD_BATCH_SIZE)) {
        const rows = await executor
          .select()
          .from(marketDocuments)
          .where(and(eq(marketDocuments.kind, kind), inArray(marketDocuments.key, batch)));
        for (const { key, value_json, fetched_at } of rows) {
          entries.set(key, { value: codec.parse(value_json), fetchedAtMs: fetched_at.getTime() });
        }
      }
      return entries;
    },

    async saveValues(values, fetched_at) {
      const rows = [...values].map(([key, value]) => ({
        kind,
        key,
        value_json: codec.stringify(value),
        fetched_at,
      }));
      await executor
        .insert(marketDocuments)
        // Sorted, so that two processes lock the same rows in the same order.
        .values(sortBy(rows, ['key']))
        .onConflictDoUpdate({
          target: [marketDocuments.kind, marketDocuments.key],
          set: getExcludedValues(marketDocuments),
        });
    },
  };
}

export async function deleteDocumentsBefore(executor: Executor, cutoff: Date): Promise<void> {
  await executor.delete(marketDocuments).where(lt(marketDocuments.fetched_at, cutoff));
}
