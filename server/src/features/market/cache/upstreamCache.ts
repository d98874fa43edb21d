import { chunk } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import type { Providers, Runtime } from '../../../dependencies';

/** How long a read waits for a refresh when it has an older value to fall back on. */
const REFRESH_TIMEOUT_MS = 1000;
const DEFAULT_MISS_TIMEOUT_MS = 8000;
const SLOW_UPSTREAM_PERIOD_MS = 10_000;
const RETRY_DELAY_MS = 5000;
const FETCH_CONCURRENCY = 8;

/** A `fetchedAtMs` of 0 marks an incomplete value, which is served only if the fetch fails. */
export type CacheEntry<Value> = { value: Value; fetchedAtMs: number };
export type CacheHit<Value> = CacheEntry<Value> & { isStale: boolean };

/** The PostgreSQL layer, which all API processes share. */
export type CacheStore<Value> = {
  loadEntries: (keys: string[]) => Promise<Map<string, CacheEntry<Value>>>;
  saveValues: (values: Map<string, Value>, fetchedAt: Date) => Promise<void>;
};

export type CacheContext = Runtime &
  Pick<Providers, 'marketData'> & {
    /** Shared by all caches, so that one request waits for a slow upstream only once. */
    upstreamHealth: { slowUntilMs: number };
  };

type CacheOptions<Value> = {
  name: string;
  maxEntryCount: number;
  store: CacheStore<Value>;
  /** Keys per call of `fetchValues`. */
  batchSize: number;
  /** Returns a value for every key. "Nothing there" is a value too, so that it is cached. */
  fetchValues: (
    keys: string[],
    getPrevious: (key: string) => Value | undefined,
  ) => Promise<Map<string, Value>>;
};

export type ReadOptions = {
  /** An entry that was fetched before this instant is stale. */
  freshSinceMs: number;
  /** The further wait for keys that have no value at all. */
  missTimeoutMs?: number;
  /** Skips that further wait once any key has a value. */
  acceptsPartialResult?: boolean;
};

export type UpstreamCache<Value> = {
  /** Refreshes what is stale, and returns the newest values that it has when the wait ends. */
  readEntries: (
    keys: readonly string[],
    options: ReadOptions,
  ) => Promise<Map<string, CacheHit<Value>>>;
  /** Fetches regardless of age, and rejects if that fails. */
  refetchEntries: (keys: string[]) => Promise<void>;
  clearMemory: () => void;
};

type Refresh = { loaded: Promise<void>; fetched: Promise<unknown> };

/** Reads through memory, the store and the upstream. Concurrent reads of a key share one fetch. */
export function createUpstreamCache<Value>(
  { clock, logger, upstreamHealth }: CacheContext,
  { name, maxEntryCount, store, batchSize, fetchValues }: CacheOptions<Value>,
): UpstreamCache<Value> {
  const entries = new LRUCache<string, CacheEntry<Value>>({ max: maxEntryCount });
  // Empty unless the upstream fails, and `max` would allocate every slot in advance.
  const retryTimesMs = new LRUCache<string, number>({
    maxSize: maxEntryCount,
    sizeCalculation: () => 1,
  });
  const refreshes = new Map<string, Refresh>();
  const fetchQueue = new PQueue({ concurrency: FETCH_CONCURRENCY });
  const getTimeMs = (): number => clock.now().getTime();

  /** After a failure, only a read that cannot do without the value retries at once. */
  function listDueKeys(
    keys: readonly string[],
    { freshSinceMs, missTimeoutMs }: ReadOptions,
  ): string[] {
    return keys.filter((key) => {
      const fetchedAtMs = entries.get(key)?.fetchedAtMs ?? 0;
      if (fetchedAtMs >= freshSinceMs) return false;
      return (
        (fetchedAtMs === 0 && missTimeoutMs !== 0) || getTimeMs() >= (retryTimesMs.get(key) ?? 0)
      );
    });
  }

  async function loadStoredEntries(keys: string[]): Promise<void> {
    for (const [key, entry] of await store.loadEntries(keys)) {
      if (entry.fetchedAtMs > (entries.get(key)?.fetchedAtMs ?? -1)) entries.set(key, entry);
    }
  }

  async function refetchEntries(keys: string[]): Promise<void> {
    const fetchedAt = clock.now();
    const values = await fetchValues(keys, (key) => entries.get(key)?.value);
    upstreamHealth.slowUntilMs = 0;
    await store.saveValues(values, fetchedAt);
    for (const [key, value] of values)
      entries.set(key, { value, fetchedAtMs: fetchedAt.getTime() });
  }

  async function fetchInBatches(keys: string[]): Promise<void> {
    // A small read overtakes a large one, so that an import does not delay a ticker screen.
    const priority = -keys.length;
    const results = await Promise.allSettled(
      chunk(keys, batchSize).map((batch) =>
        fetchQueue.add(() => refetchEntries(batch), { priority }),
      ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;
    logger.warn({ err: failure.reason, cache: name }, 'market data refresh failed');
    for (const key of keys) retryTimesMs.set(key, getTimeMs() + RETRY_DELAY_MS);
  }

  function startRefresh(keys: string[], options: ReadOptions): void {
    const loaded = loadStoredEntries(keys);
    // Readers await `loaded` themselves, and so receive a database error.
    const fetched = loaded
      .then(
        () => fetchInBatches(listDueKeys(keys, options)),
        () => undefined,
      )
      .finally(() => keys.forEach((key) => refreshes.delete(key)));
    const refresh = { loaded, fetched };
    for (const key of keys) refreshes.set(key, refresh);
  }

  async function waitForRefresh(
    keys: readonly string[],
    dueKeys: string[],
    options: ReadOptions,
  ): Promise<void> {
    const { missTimeoutMs = DEFAULT_MISS_TIMEOUT_MS, acceptsPartialResult } = options;
    const idleKeys = [...new Set(dueKeys)].filter((key) => !refreshes.has(key));
    if (idleKeys.length > 0) startRefresh(idleKeys, options);
    const pending = [...new Set(dueKeys.flatMap((key) => refreshes.get(key) ?? []))];
    await Promise.all(pending.map(({ loaded }) => loaded));

    const missCount = keys.filter((key) => !entries.get(key)?.fetchedAtMs).length;
    const needsMisses = acceptsPartialResult ? missCount === keys.length : missCount > 0;
    const isSlow = getTimeMs() < upstreamHealth.slowUntilMs;
    const timeoutMs = (isSlow ? 0 : REFRESH_TIMEOUT_MS) + (needsMisses ? missTimeoutMs : 0);
    if (timeoutMs === 0) return;
    const isDone = await waitWithTimeout(
      Promise.all(pending.map(({ fetched }) => fetched)),
      timeoutMs,
    );
    if (!isDone && !isSlow) upstreamHealth.slowUntilMs = getTimeMs() + SLOW_UPSTREAM_PERIOD_MS;
  }

  function collectHits(
    keys: readonly string[],
    freshSinceMs: number,
  ): { hits: Map<string, CacheHit<Value>>; staleKeys: string[] } {
    const hits = new Map<string, CacheHit<Value>>();
    const staleKeys: string[] = [];
    for (const key of keys) {
      const entry = entries.get(key);
      const isStale = !entry || entry.fetchedAtMs < freshSinceMs;
      if (isStale) staleKeys.push(key);
      if (entry) hits.set(key, { value: entry.value, fetchedAtMs: entry.fetchedAtMs, isStale });
    }
    return { hits, staleKeys };
  }

  return {
    refetchEntries,
    clearMemory: () => entries.clear(),

    async readEntries(keys, options) {
      const { hits, staleKeys } = collectHits(keys, options.freshSinceMs);
      const dueKeys = listDueKeys(staleKeys, options);
      if (dueKeys.length === 0) return hits;
      await waitForRefresh(keys, dueKeys, options);
      return collectHits(keys, options.freshSinceMs).hits;
    },
  };
}

/** Resolves to whether `operation` finished in time. It keeps running either way. */
function waitWithTimeout(operation: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, false);
    void operation.then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}
