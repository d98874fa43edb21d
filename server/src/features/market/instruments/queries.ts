import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { omit, pick, uniqBy } from 'es-toolkit';

import type { Executor } from '../../../database/database';
import { instruments } from '../../../database/schema/market';
import { getExcludedValues } from '../../../database/upsert';
import type { InstrumentProfile, Listing } from '../../../providers/market-data/marketDataProvider';

const LIST_ONLY_FIELDS = ['is_in_upstream_list', 'dollar_volume'] as const;

export const SUMMARY_COLUMNS = pick(getTableColumns(instruments), [
  'symbol',
  'name',
  'type',
  'logo_path',
]);

/** Most traded first. */
export function listActiveRows(
  executor: Executor,
): Promise<Pick<InstrumentProfile, keyof typeof SUMMARY_COLUMNS>[]> {
  return executor
    .select(SUMMARY_COLUMNS)
    .from(instruments)
    .where(eq(instruments.is_active, true))
    .orderBy(
      instruments.is_preferred,
      sql`${instruments.dollar_volume} desc nulls last`,
      sql`length(${instruments.symbol})`,
      instruments.symbol,
    );
}

/** Saves the upstream's list, and marks what has dropped out of it as delisted. */
export async function replaceListings(
  executor: Executor,
  listings: Listing[],
  dollarVolumes: Map<string, number>,
): Promise<void> {
  const rows = uniqBy(listings, ({ symbol }) => symbol).map((listing) => ({
    ...listing,
    dollar_volume: dollarVolumes.get(listing.symbol),
  }));
  // One JSON parameter, since building 12,000 rows of bound values takes seconds and tens of megabytes.
  await executor.execute(sql`
    insert into ${instruments} (
      symbol, name, type, exchange, cik, is_depositary_receipt, is_preferred, dollar_volume,
      is_active, is_in_upstream_list
    )
    select
      symbol, name, type, exchange, cik, is_depositary_receipt, is_preferred, dollar_volume,
      true, true
    from json_populate_recordset(null::${instruments}, ${JSON.stringify(rows)})
    order by symbol
    on conflict (symbol) do update set
      name = excluded.name,
      type = excluded.type,
      exchange = excluded.exchange,
      cik = coalesce(excluded.cik, ${instruments.cik}),
      is_depositary_receipt = excluded.is_depositary_receipt,
      is_preferred = excluded.is_preferred,
      dollar_volume = coalesce(excluded.dollar_volume, ${instruments.dollar_volume}),
      is_active = true,
      is_in_upstream_list = true`);

  const symbols = sql.param(rows.map(({ symbol }) => symbol));
  await executor
    .update(instruments)
    .set({ is_active: false, is_in_upstream_list: false })
    .where(
      and(eq(instruments.is_in_upstream_list, true), sql`${instruments.symbol} <> all(${symbols})`),
    );
}

/** `fetched_at` is null for a row that only the list has filled. */
export function findProfiles(
  executor: Executor,
  symbols: string[],
): Promise<(InstrumentProfile & { fetched_at: Date | null })[]> {
  return executor
    .select(omit(getTableColumns(instruments), LIST_ONLY_FIELDS))
    .from(instruments)
    .where(inArray(instruments.symbol, symbols));
}

export async function upsertProfile(
  executor: Executor,
  profile: InstrumentProfile,
  fetched_at: Date,
): Promise<void> {
  await executor
    .insert(instruments)
    .values({ ...profile, fetched_at })
    .onConflictDoUpdate({
      target: instruments.symbol,
      set: omit(getExcludedValues(instruments), LIST_ONLY_FIELDS),
    });
}

export async function isInUpstreamList(executor: Executor, symbol: string): Promise<boolean> {
  const condition = and(eq(instruments.symbol, symbol), eq(instruments.is_in_upstream_list, true));
  return (await executor.$count(instruments, condition)) > 0;
}
