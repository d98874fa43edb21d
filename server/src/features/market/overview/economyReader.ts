import type { TreasuryYields } from '@keelson/core/api/market';
import { HOUR_MS, MINUTE_MS } from '@keelson/core/math/timeUnits';

import { createDocumentCache, MARKET_KEY, readValue } from '../cache/documentCache';
import type { CacheContext, ReadOptions } from '../cache/upstreamCache';
import type { MarketReader } from '../marketReader';

const ECONOMY_TTL_MS = 6 * HOUR_MS;
const HEADLINES_TTL_MS = 10 * MINUTE_MS;
const MISS_TIMEOUT_MS = 2000;

export type EconomyReader = Pick<
  MarketReader,
  'getTreasuryYields' | 'getTreasuryYieldHistory' | 'getInflation' | 'getHeadlines'
>;

export function createEconomyReader(context: CacheContext): EconomyReader {
  const { clock, marketData } = context;
  const yieldCache = createDocumentCache(context, {
    name: 'treasury_yields',
    maxEntryCount: 1,
    fetchValue: () => marketData.fetchTreasuryYields(),
  });
  const inflationCache = createDocumentCache(context, {
    name: 'inflation',
    maxEntryCount: 1,
    fetchValue: () => marketData.fetchInflation(),
  });
  const headlineCache = createDocumentCache(context, {
    name: 'headlines',
    maxEntryCount: 500,
    fetchValue: (key) => marketData.fetchHeadlines(key === MARKET_KEY ? null : key),
  });

  function getReadOptions(ttlMs: number): ReadOptions {
    return { freshSinceMs: clock.now().getTime() - ttlMs, missTimeoutMs: MISS_TIMEOUT_MS };
  }

  async function getTreasuryYieldHistory(): Promise<readonly TreasuryYields[]> {
    return (await readValue(yieldCache, MARKET_KEY, getReadOptions(ECONOMY_TTL_MS))) ?? [];
  }

  return {
    getTreasuryYieldHistory,
    getTreasuryYields: async () => (await getTreasuryYieldHistory()).at(-1) ?? null,
    getInflation: async () =>
      (await readValue(inflationCache, MARKET_KEY, getReadOptions(ECONOMY_TTL_MS))) ?? [],
    getHeadlines: async (symbol) =>
      (await readValue(headlineCache, symbol ?? MARKET_KEY, getReadOptions(HEADLINES_TTL_MS))) ??
      null,
  };
}
