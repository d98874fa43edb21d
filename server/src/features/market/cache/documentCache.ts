import { groupBy } from 'es-toolkit';

import { createDocumentStore, type JsonCodec } from './documentStore';
import {
  type CacheContext,
  createUpstreamCache,
  type ReadOptions,
  type UpstreamCache,
} from './upstreamCache';

/** The key of a cache that holds one value for the whole market. */
export const MARKET_KEY = '*';

/** Enough for every listed symbol. Only caches of small values use it. */
export const ALL_SYMBOLS_ENTRY_COUNT = 15_000;

const ROW_BATCH_SYMBOL_COUNT = 100;

type DocumentOptions<Value> = {
  name: string;
  maxEntryCount: number;
  fetchValue: (key: string) => Promise<Value>;
  codec?: JsonCodec<Value>;
};

type SymbolRowOptions<Row> = {
  name: string;
  maxEntryCount: number;
  /** Null, for rows that the upstream does not offer, is cached for each symbol. */
  fetchRows: (symbols: string[]) => Promise<Row[] | null>;
};

/** A cache whose upstream takes one key a call. */
export function createDocumentCache<Value>(
  context: CacheContext,
  { name, maxEntryCount, fetchValue, codec }: DocumentOptions<Value>,
): UpstreamCache<Value> {
  return createUpstreamCache(context, {
    name,
    maxEntryCount,
    store: createDocumentStore(context.database.system, name, codec),
    batchSize: 1,
    fetchValues: async ([key = '']) => new Map([[key, await fetchValue(key)]]),
  });
}

/** A cache of rows by symbol, whose upstream takes many symbols a call. */
export function createSymbolRowCache<Row extends { symbol: string }>(
  context: CacheContext,
  { name, maxEntryCount, fetchRows }: SymbolRowOptions<Row>,
): UpstreamCache<Omit<Row, 'symbol'>[] | null> {
  return createUpstreamCache<Omit<Row, 'symbol'>[] | null>(context, {
    name,
    maxEntryCount,
    store: createDocumentStore(context.database.system, name),
    batchSize: ROW_BATCH_SYMBOL_COUNT,
    async fetchValues(symbols) {
      const rows = await fetchRows(symbols);
      if (!rows) return new Map(symbols.map((key) => [key, null]));
      const rowsBySymbol = new Map(Object.entries(groupBy(rows, (row): string => row.symbol)));
      return new Map(
        symbols.map((key) => [key, (rowsBySymbol.get(key) ?? []).map(({ symbol, ...row }) => row)]),
      );
    },
  });
}

/** Undefined when the key has never been fetched and cannot be now. */
export async function readValue<Value>(
  cache: UpstreamCache<Value>,
  key: string,
  options: ReadOptions,
): Promise<Value | undefined> {
  return (await cache.readEntries([key], options)).get(key)?.value;
}
