import type { Quote } from '@keelson/core/api/market';
import { inArray, sql } from 'drizzle-orm';
import { compact, sortBy } from 'es-toolkit';

import type { Executor } from '../../../database/database';
import { quotes } from '../../../database/schema/market';
import { getExcludedValues } from '../../../database/upsert';
import type { CacheStore } from '../cache/upstreamCache';

/** Null, for a symbol that was never priced, is not stored. */
export function createQuoteStore(executor: Executor): CacheStore<Quote | null> {
  return {
    async loadEntries(symbols) {
      const rows = await executor.select().from(quotes).where(inArray(quotes.symbol, symbols));
      return new Map(
        rows.map(({ fetched_at, as_of, ...quote }) => [
          quote.symbol,
          { value: { ...quote, as_of: as_of.toISOString() }, fetchedAtMs: fetched_at.getTime() },
        ]),
      );
    },

    async saveValues(values, fetched_at) {
      // Sorted, so that two processes lock the same rows in the same order.
      const rows = sortBy(compact([...values.values()]), ['symbol']);
      if (rows.length === 0) return;
      await executor
        .insert(quotes)
        .values(rows.map((quote) => ({ ...quote, as_of: new Date(quote.as_of), fetched_at })))
        .onConflictDoUpdate({
          target: quotes.symbol,
          set: getExcludedValues(quotes),
          setWhere: sql`${quotes.fetched_at} <= excluded.fetched_at`,
        });
    },
  };
}
