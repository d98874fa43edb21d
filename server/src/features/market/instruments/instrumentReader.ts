import type { InstrumentSummary } from '@keelson/core/api/market';
import { DAY_MS, HOUR_MS } from '@keelson/core/math/timeUnits';
import { compact, uniq, uniqBy } from 'es-toolkit';

import type { Logo } from '../../../providers/market-data/marketDataProvider';
import { createDocumentCache, readValue } from '../cache/documentCache';
import type { CacheContext, CacheHit } from '../cache/upstreamCache';
import { mapDefinedValues } from '../mapDefinedValues';
import type { MarketClock } from '../marketClock';
import { type ListedInstrument, type MarketReader, MarketUnavailableError } from '../marketReader';
import { createDirectoryLoader } from './directoryLoader';
import { getCanonicalSymbol, summarizeInstrument } from './instrumentDirectory';
import { MAX_SEARCH_RESULT_COUNT } from './instrumentSearch';
import { type CachedInstrument, createProfileCache } from './profileCache';
import { findProfiles } from './queries';

const SYMBOL_PATTERN = /^[A-Z][A-Za-z0-9]{0,11}(\.[A-Z0-9]{1,4})?$/;
const PROFILE_MISS_TIMEOUT_MS = 4000;
const RESOLUTION_MISS_TIMEOUT_MS = 20_000;
const IDENTIFIER_TTL_MS = 30 * DAY_MS;

/** Only the filings import looks CUSIPs up, thousands at a time, and no user waits for it. */
const CUSIP_MISS_TIMEOUT_MS = 2 * HOUR_MS;

/** Beyond this many unlisted symbols, one batch of quotes picks those worth a profile call each. */
const MAX_DIRECT_PROBE_COUNT = 25;

export type InstrumentReader = Pick<
  MarketReader,
  'getInstruments' | 'resolveSymbols' | 'listActiveInstruments' | 'findSymbolsByCusip'
> & {
  /** Rejects with `MarketUnavailableError` rather than report no match during an outage. */
  searchInstruments: (query: string) => Promise<InstrumentSummary[]>;
  /** Makes no upstream call for a symbol, so it omits those that the list lacks. */
  findListedInstruments: (symbols: readonly string[]) => Promise<ListedInstrument[]>;
  getLogo: (symbol: string) => Promise<Logo | null>;
  refreshInstruments: () => Promise<void>;
};

export function createInstrumentReader(
  context: CacheContext,
  marketClock: MarketClock,
  { getQuotes }: Pick<MarketReader, 'getQuotes'>,
): InstrumentReader {
  const { clock, database, marketData } = context;
  const profileCache = createProfileCache(context);
  const { getDirectory, refreshDirectory } = createDirectoryLoader(
    context,
    marketClock,
    profileCache.clearMemory,
  );
  const searchCache = createDocumentCache(context, {
    name: 'search',
    maxEntryCount: 1000,
    fetchValue: async (query) =>
      (await marketData.searchListings(query))
        .slice(0, MAX_SEARCH_RESULT_COUNT)
        .map(summarizeInstrument),
  });
  const cusipCache = createDocumentCache(context, {
    name: 'cusip',
    maxEntryCount: 20_000,
    fetchValue: (cusip) => marketData.fetchSymbolByCusip(cusip),
  });
  const logoCache = createDocumentCache(context, {
    name: 'logo',
    maxEntryCount: 100,
    fetchValue: (logoPath) => marketData.fetchLogo(logoPath),
  });

  async function readProfiles(
    symbols: readonly string[],
    missTimeoutMs: number,
  ): Promise<Map<string, CacheHit<CachedInstrument | null>>> {
    const { dayStartMs } = await marketClock.getMarketTime();
    return profileCache.readEntries(symbols, { freshSinceMs: dayStartMs, missTimeoutMs });
  }

  /** Asks the upstream about symbols that its list lacks, such as one that listed this morning. */
  async function probeSymbols(
    typedSymbols: readonly string[],
  ): Promise<Map<string, InstrumentSummary>> {
    const symbols = uniq(typedSymbols.map(getCanonicalSymbol)).filter((symbol) =>
      SYMBOL_PATTERN.test(symbol),
    );
    const quotes = await getQuotes(symbols.slice(MAX_DIRECT_PROBE_COUNT));
    const probedSymbols = [...symbols.slice(0, MAX_DIRECT_PROBE_COUNT), ...quotes.keys()];
    const hits = await readProfiles(
      probedSymbols,
      quotes.size > 0 ? RESOLUTION_MISS_TIMEOUT_MS : PROFILE_MISS_TIMEOUT_MS,
    );
    if (hits.size < probedSymbols.length) throw new MarketUnavailableError();
    return mapDefinedValues(hits, ({ value }) =>
      value?.is_active ? summarizeInstrument(value) : undefined,
    );
  }

  async function searchUpstream(query: string): Promise<InstrumentSummary[]> {
    const { dayStartMs } = await marketClock.getMarketTime();
    const [exactMatches, matches] = await Promise.all([
      probeSymbols([query]),
      readValue(searchCache, query.toLowerCase(), {
        freshSinceMs: dayStartMs,
        missTimeoutMs: PROFILE_MISS_TIMEOUT_MS,
      }),
    ]);
    if (!matches && exactMatches.size === 0) throw new MarketUnavailableError();
    return uniqBy([...exactMatches.values(), ...(matches ?? [])], ({ symbol }) => symbol);
  }

  return {
    refreshInstruments: refreshDirectory,
    listActiveInstruments: async () => (await getDirectory()).instruments,
    findListedInstruments: async (symbols) =>
      compact(symbols.map((await getDirectory()).findByTypedSymbol)),

    getInstruments: async (symbols) =>
      mapDefinedValues(
        await readProfiles(symbols, PROFILE_MISS_TIMEOUT_MS),
        ({ value }) => value ?? undefined,
      ),

    async resolveSymbols(typedSymbols) {
      const { instruments, findByTypedSymbol } = await getDirectory();
      const listed = new Map(
        typedSymbols.map((typedSymbol) => [typedSymbol, findByTypedSymbol(typedSymbol)]),
      );
      const unlisted = await probeSymbols(
        typedSymbols.filter((typedSymbol) => !listed.get(typedSymbol)),
      );
      return mapDefinedValues(listed, (instrument, typedSymbol) => {
        if (instrument) return instrument;
        const summary = unlisted.get(getCanonicalSymbol(typedSymbol));
        return summary && { ...summary, popularity_rank: instruments.length + 1 };
      });
    },

    async searchInstruments(query) {
      const { findByTypedSymbol, getSearch } = await getDirectory();
      const matches = uniq(
        compact([findByTypedSymbol(query), ...getSearch().findPrefixMatches(query)]),
      );
      if (matches.length > 0) return matches.slice(0, MAX_SEARCH_RESULT_COUNT);
      const corrections = getSearch().findCorrectedMatches(query);
      const upstreamMatches = await searchUpstream(query).catch((error: unknown) => {
        if (corrections.length === 0) throw error;
        return [];
      });
      return uniqBy([...upstreamMatches, ...corrections], ({ symbol }) => symbol).slice(
        0,
        MAX_SEARCH_RESULT_COUNT,
      );
    },

    async findSymbolsByCusip(cusips) {
      const hits = await cusipCache.readEntries(cusips, {
        freshSinceMs: clock.now().getTime() - IDENTIFIER_TTL_MS,
        missTimeoutMs: CUSIP_MISS_TIMEOUT_MS,
      });
      return mapDefinedValues(hits, ({ value }) => value);
    },

    async getLogo(symbol) {
      // The route is public, so only a profile that is already stored can lead to an upstream call.
      const [profile] = await findProfiles(database.system, [symbol]);
      if (!profile?.logo_path) return null;
      const freshSinceMs = clock.now().getTime() - IDENTIFIER_TTL_MS;
      return (await readValue(logoCache, profile.logo_path, { freshSinceMs })) ?? null;
    },
  };
}
