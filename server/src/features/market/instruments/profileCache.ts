import type { Instrument } from '@keelson/core/api/market';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { compact } from 'es-toolkit';

import type { InstrumentProfile } from '../../../providers/market-data/marketDataProvider';
import { ALL_SYMBOLS_ENTRY_COUNT } from '../cache/documentCache';
import { type CacheContext, createUpstreamCache, type UpstreamCache } from '../cache/upstreamCache';
import { summarizeInstrument } from './instrumentDirectory';
import { findProfiles, isInUpstreamList, upsertProfile } from './queries';

export type CachedInstrument = Instrument & InstrumentProfile;

/** Null marks a symbol that the upstream does not know. */
export function createProfileCache(context: CacheContext): UpstreamCache<CachedInstrument | null> {
  const executor = context.database.system;

  async function fetchInstrument(
    symbol: string,
    previous: CachedInstrument | null | undefined,
  ): Promise<CachedInstrument | null> {
    const profile = await context.marketData.fetchProfile(symbol);
    if (profile)
      return buildInstrument({ ...profile, cik: profile.cik ?? previous?.cik ?? null }, true);
    // Holdings outlive a delisting, so what was known about the instrument is kept.
    return previous
      ? { ...previous, has_profile: true, is_active: await isInUpstreamList(executor, symbol) }
      : null;
  }

  return createUpstreamCache<CachedInstrument | null>(context, {
    name: 'instruments',
    maxEntryCount: ALL_SYMBOLS_ENTRY_COUNT,
    batchSize: 1,
    fetchValues: async ([symbol = ''], getPrevious) =>
      new Map([[symbol, await fetchInstrument(symbol, getPrevious(symbol))]]),
    store: {
      async loadEntries(symbols) {
        const rows = await findProfiles(executor, symbols);
        return new Map(
          rows.map(({ fetched_at, ...profile }) => [
            profile.symbol,
            {
              value: buildInstrument(profile, fetched_at !== null),
              fetchedAtMs: fetched_at?.getTime() ?? 0,
            },
          ]),
        );
      },
      async saveValues(values, fetchedAt) {
        for (const instrument of compact([...values.values()]))
          await upsertProfile(executor, instrument, fetchedAt);
      },
    },
  });
}

function buildInstrument(profile: InstrumentProfile, hasProfile: boolean): CachedInstrument {
  // A fund's industry code describes its issuer, not what it holds.
  const sector =
    profile.type === 'etf' ? (findCatalogEtf(profile.symbol)?.sector ?? null) : profile.sector;
  return { has_profile: hasProfile, ...profile, ...summarizeInstrument(profile), sector };
}
