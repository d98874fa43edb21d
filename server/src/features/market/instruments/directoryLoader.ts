import { HOUR_MS } from '@keelson/core/math/timeUnits';

import { createDocumentCache, MARKET_KEY } from '../cache/documentCache';
import type { CacheContext } from '../cache/upstreamCache';
import type { MarketClock } from '../marketClock';
import { buildDirectory, type InstrumentDirectory } from './instrumentDirectory';
import { listActiveRows, replaceListings } from './queries';

/** Each process picks up the morning job's list at 9 AM in New York, or fetches it if none ran. */
const RELOAD_OFFSET_MS = 9 * HOUR_MS;
const FIRST_LOAD_TIMEOUT_MS = 3000;

type DirectoryLoader = {
  getDirectory: () => Promise<InstrumentDirectory>;
  refreshDirectory: () => Promise<void>;
};

/** `onChange` runs when this process reads a new list. */
export function createDirectoryLoader(
  context: CacheContext,
  marketClock: MarketClock,
  onChange: () => void,
): DirectoryLoader {
  const { clock, database, logger, marketData } = context;

  // The list itself is the `instruments` table. The cached value only records each download.
  const downloadCache = createDocumentCache(context, {
    name: 'instrument_list',
    maxEntryCount: 1,
    async fetchValue() {
      const listings = await marketData.fetchListings();
      // An empty reply is an upstream without the endpoint, not a market without instruments.
      if (listings.length > 0)
        await replaceListings(database.system, listings, await fetchDollarVolumes());
      return { listing_count: listings.length };
    },
  });
  let loaded: { download: unknown; directory: Promise<InstrumentDirectory> } | undefined;

  function fetchDollarVolumes(): Promise<Map<string, number>> {
    return marketData.fetchDollarVolumes().catch((error: unknown) => {
      logger.warn(
        { err: error },
        'dollar volumes are unavailable; search keeps its earlier ranking',
      );
      return new Map();
    });
  }

  async function loadDirectory(): Promise<InstrumentDirectory> {
    try {
      return buildDirectory(await listActiveRows(database.system));
    } catch (error) {
      loaded = undefined;
      throw error;
    }
  }

  async function getDirectory(): Promise<InstrumentDirectory> {
    const { dayStartMs } = await marketClock.getMarketTime();
    const isReloadDue = clock.now().getTime() >= dayStartMs + RELOAD_OFFSET_MS;
    const hits = await downloadCache.readEntries([MARKET_KEY], {
      freshSinceMs: isReloadDue ? dayStartMs : dayStartMs - 24 * HOUR_MS,
      missTimeoutMs: FIRST_LOAD_TIMEOUT_MS,
    });
    const download = hits.get(MARKET_KEY)?.value;
    if (loaded && loaded.download === download) return loaded.directory;
    if (loaded) onChange();
    loaded = { download, directory: loadDirectory() };
    return loaded.directory;
  }

  return {
    getDirectory,
    async refreshDirectory() {
      await downloadCache.refetchEntries([MARKET_KEY]);
      await getDirectory();
    },
  };
}
