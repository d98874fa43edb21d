import type { Dividend } from '@keelson/core/market/dividends';
import { calculateSplitFactor, type Split } from '@keelson/core/market/splits';
import { addMonths } from '@keelson/core/math/calendarDate';
import { Decimal } from '@keelson/core/math/decimal';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { sortBy, uniqBy } from 'es-toolkit';

import { getNewYorkDate } from '../../../calendar/newYorkTime';
import type { ProviderDividend } from '../../../providers/market-data/marketDataProvider';
import { ALL_SYMBOLS_ENTRY_COUNT, createSymbolRowCache } from '../cache/documentCache';
import type { CacheContext } from '../cache/upstreamCache';
import { mapDefinedValues } from '../mapDefinedValues';
import type { MarketClock } from '../marketClock';

const SPLITS_TTL_MS = 15 * MINUTE_MS;
const SPLIT_LOOKBACK_MONTHS = 120;

/** One month more than five years, so that a five-year return has its base close. */
export const HISTORY_LOOKBACK_MONTHS = 61;

/** The largest portfolio, and the funds behind the market overview. */
export const HISTORY_ENTRY_COUNT = 2200;

type StoredDividend = Omit<ProviderDividend, 'symbol'>;
type UsdDividend = Dividend & { unadjusted_amount: number };

export type CorporateActions = {
  getSplits: (
    symbols: readonly string[],
    missTimeoutMs?: number,
  ) => Promise<Map<string, readonly Split[]>>;
  getDividends: (
    symbols: readonly string[],
    missTimeoutMs?: number,
  ) => Promise<Map<string, readonly Dividend[]>>;
};

export function createCorporateActions(
  context: CacheContext,
  marketClock: MarketClock,
): CorporateActions {
  const { clock, marketData } = context;
  const getStartDate = (monthCount: number): string =>
    addMonths(getNewYorkDate(clock.now()), -monthCount);

  const splitCache = createSymbolRowCache(context, {
    name: 'splits',
    maxEntryCount: ALL_SYMBOLS_ENTRY_COUNT,
    async fetchRows(symbols) {
      const splits = await marketData.fetchSplits(symbols, getStartDate(SPLIT_LOOKBACK_MONTHS));
      // A repeated row would multiply a holding twice.
      return sortBy(
        uniqBy(
          splits,
          (split) => `${split.symbol} ${split.execution_date} ${split.split_to / split.split_from}`,
        ),
        ['execution_date'],
      );
    },
  });
  const dividendCache = createSymbolRowCache(context, {
    name: 'dividends',
    maxEntryCount: HISTORY_ENTRY_COUNT,
    async fetchRows(symbols) {
      const startDate = getStartDate(HISTORY_LOOKBACK_MONTHS);
      const dividends = await marketData.fetchDividends(symbols, startDate);
      return dividends && sortBy(dividends, ['ex_dividend_date']);
    },
  });
  const alignedDividends = new WeakMap<
    UsdDividend[],
    { splitCount: number; dividends: Dividend[] }
  >();

  const getSplits: CorporateActions['getSplits'] = async (symbols, missTimeoutMs) => {
    const { status, dayStartMs } = await marketClock.getMarketTime();
    const freshSinceMs = Math.max(clock.now().getTime() - SPLITS_TTL_MS, dayStartMs);
    const hits = await splitCache.readEntries(symbols, { freshSinceMs, missTimeoutMs });
    return mapDefinedValues(hits, ({ value }) =>
      value?.filter(({ execution_date }) => execution_date <= status.current_date),
    );
  };

  function alignDividends(stored: UsdDividend[], splits: readonly Split[]): Dividend[] {
    const aligned = alignedDividends.get(stored);
    if (aligned?.splitCount === splits.length) return aligned.dividends;
    const dividends = stored.map((dividend) => alignDividend(dividend, splits));
    alignedDividends.set(stored, { splitCount: splits.length, dividends });
    return dividends;
  }

  return {
    getSplits,

    async getDividends(symbols, missTimeoutMs) {
      const { dayStartMs } = await marketClock.getMarketTime();
      const [hits, splits] = await Promise.all([
        dividendCache.readEntries(symbols, { freshSinceMs: dayStartMs, missTimeoutMs }),
        getSplits(symbols, missTimeoutMs),
      ]);
      // One unconverted payment makes the symbol's dividends unknown: the rest would understate them.
      return mapDefinedValues(hits, ({ value }, symbol) =>
        value?.every(hasUsdAmount) ? alignDividends(value, splits.get(symbol) ?? []) : undefined,
      );
    },
  };
}

function hasUsdAmount(dividend: StoredDividend): dividend is UsdDividend {
  return dividend.amount !== null;
}

/** The upstream's own adjustment dates from the fetch, so a known split overrules it. */
function alignDividend(dividend: UsdDividend, splits: readonly Split[]): Dividend {
  if (!splits.some(({ execution_date }) => execution_date > dividend.ex_dividend_date))
    return dividend;
  const factor = calculateSplitFactor(splits, dividend.ex_dividend_date);
  return { ...dividend, amount: new Decimal(dividend.unadjusted_amount).div(factor).toNumber() };
}
