import type { Instrument } from '@keelson/core/api/market';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { EMPTY_FUNDAMENTALS, type Fundamentals } from '@keelson/core/valuation/fundamentals';
import { estimateIntrinsicValue } from '@keelson/core/valuation/intrinsicValue';
import { withTimeout } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import type { Providers, Runtime } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { type MarketReader, MarketUnavailableError } from '../market/marketReader';
import { findValuation, saveValuation, type StoredValuation } from './queries';

/** How long a caller that can do without fresh filings waits for them. The fetch continues. */
export const REFRESH_TIMEOUT_MS = 2500;
/** Below `REFRESH_TIMEOUT_MS`, so that such a caller still receives the stored valuation. */
const STORED_FALLBACK_TIMEOUT_MS = 1500;
const RETRY_INTERVAL_MS = MINUTE_MS;
const MAX_CACHED_VALUATION_COUNT = 3000;

export type ValuationDependencies = Runtime & Pick<Providers, 'filings'> & { market: MarketReader };

type ValuationCache = {
  /** Computes once per New York day. During an outage it returns the last stored valuation. */
  loadValuation: (instrument: Instrument) => Promise<StoredValuation>;
};

export function createValuationCache(dependencies: ValuationDependencies): ValuationCache {
  const { database, clock, logger, filings, market } = dependencies;

  async function fetchFundamentals({ type, cik, has_profile }: Instrument): Promise<Fundamentals> {
    if (type === 'etf') return EMPTY_FUNDAMENTALS;
    if (cik === null && !has_profile) throw new MarketUnavailableError();
    if (cik === null) return EMPTY_FUNDAMENTALS;
    try {
      return (await filings.fetchFundamentals(cik)) ?? EMPTY_FUNDAMENTALS;
    } catch (error) {
      logger.warn({ err: error, cik }, 'fetching fundamentals failed');
      const message = "Company reports aren't available right now. Try again soon.";
      throw new HttpError(503, 'filings_unavailable', message);
    }
  }

  async function computeValuation(instrument: Instrument): Promise<StoredValuation> {
    const { symbol } = instrument;
    const splits = (await market.getSplits([symbol])).get(symbol);
    if (!splits) throw new MarketUnavailableError();
    const fundamentals = await fetchFundamentals(instrument);
    const valuation = {
      ...fundamentals,
      ...estimateIntrinsicValue(instrument, fundamentals, splits),
      symbol,
      is_sample: filings.isSampleData,
      computed_at: clock.now(),
    };
    await database.runAsSystem((executor) => saveValuation(executor, valuation));
    return valuation;
  }

  const cache = new LRUCache<string, StoredValuation, Instrument>({
    max: MAX_CACHED_VALUATION_COUNT,
    perf: { now: () => clock.now().getTime() },
    ttlResolution: 0,
    async fetchMethod(_key, _staleValue, { context: instrument, options }) {
      const stored = await findValuation(database.system, instrument.symbol);
      if (!stored || stored.is_sample !== filings.isSampleData) return computeValuation(instrument);
      if (getNewYorkDate(stored.computed_at) === getNewYorkDate(clock.now())) return stored;
      try {
        return await withTimeout(() => computeValuation(instrument), STORED_FALLBACK_TIMEOUT_MS);
      } catch (error) {
        logger.warn({ err: error, symbol: stored.symbol }, 'serving the last stored valuation');
        options.ttl = RETRY_INTERVAL_MS;
        return stored;
      }
    },
  });

  return {
    loadValuation: (instrument) =>
      cache.forceFetch(`${instrument.symbol} ${getNewYorkDate(clock.now())}`, {
        context: instrument,
      }),
  };
}
