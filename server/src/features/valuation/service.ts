import type { Instrument, Quote } from '@keelson/core/api/market';
import type { FinancialYear, Valuation } from '@keelson/core/api/valuation';
import type { Split } from '@keelson/core/market/splits';
import { adjustShareCount, estimateIntrinsicValue } from '@keelson/core/valuation/intrinsicValue';
import { NOT_COMPUTABLE_MESSAGES } from '@keelson/core/valuation/labels';
import { compareWithPrice } from '@keelson/core/valuation/marginOfSafety';
import { computeMultiples } from '@keelson/core/valuation/multiples';
import { compact, TimeoutError, withTimeout } from 'es-toolkit';

import { HttpError } from '../../http/httpError';
import type { StoredValuation } from './queries';
import {
  createValuationCache,
  REFRESH_TIMEOUT_MS,
  type ValuationDependencies,
} from './valuationCache';

export type ValuationService = {
  /** Null for an unknown symbol. Rejects with a 503 during an outage if nothing is stored. */
  getValuation: (symbol: string) => Promise<Valuation | null>;
  /** By symbol. Unknown symbols, and those that an outage leaves without data, are omitted. */
  getValuations: (symbols: readonly string[]) => Promise<Map<string, Valuation>>;
  /** Oldest first. Empty for an ETF, and while the filings provider is slow or down. */
  getFinancials: (symbol: string) => Promise<FinancialYear[]>;
};

export function createValuationService(dependencies: ValuationDependencies): ValuationService {
  const { market } = dependencies;
  const { loadValuation } = createValuationCache(dependencies);

  async function findInstrument(typedSymbol: string): Promise<Instrument | undefined> {
    const [exactMatch] = (await market.getInstruments([typedSymbol.toUpperCase()])).values();
    if (exactMatch) return exactMatch;
    const resolved = (await market.resolveSymbols([typedSymbol])).get(typedSymbol);
    return resolved && (await market.getInstruments([resolved.symbol])).get(resolved.symbol);
  }

  async function loadAvailableValuation(instrument: Instrument): Promise<StoredValuation | null> {
    try {
      return await withTimeout(() => loadValuation(instrument), REFRESH_TIMEOUT_MS);
    } catch (error) {
      if (error instanceof HttpError || error instanceof TimeoutError) return null;
      throw error;
    }
  }

  return {
    async getValuation(typedSymbol) {
      const instrument = await findInstrument(typedSymbol);
      if (!instrument) return null;
      const { symbol } = instrument;
      const [stored, quotes, splits] = await Promise.all([
        loadValuation(instrument),
        market.getQuotes([symbol]),
        market.getSplits([symbol]),
      ]);
      const adjusted = applyLaterSplits(instrument, stored, splits.get(symbol));
      return applyQuote(instrument, adjusted, quotes.get(symbol));
    },

    async getValuations(symbols) {
      const [instruments, quotes, splits] = await Promise.all([
        market.getInstruments(symbols),
        market.getQuotes(symbols),
        market.getSplits(symbols),
      ]);
      const valuations = await Promise.all(
        [...instruments].map(async ([symbol, instrument]) => {
          const stored = await loadAvailableValuation(instrument);
          if (!stored) return null;
          const adjusted = applyLaterSplits(instrument, stored, splits.get(symbol));
          return applyQuote(instrument, adjusted, quotes.get(symbol));
        }),
      );
      return new Map(compact(valuations).map((valuation) => [valuation.symbol, valuation]));
    },

    async getFinancials(symbol) {
      const instrument = (await market.getInstruments([symbol])).get(symbol);
      if (instrument?.type !== 'stock') return [];
      return (await loadAvailableValuation(instrument))?.financials ?? [];
    },
  };
}

/** The price follows a split at once, so the value per share cannot wait for the next refresh. */
function applyLaterSplits(
  instrument: Instrument,
  stored: StoredValuation,
  splits: readonly Split[] | undefined,
): StoredValuation {
  if (!splits || adjustShareCount(stored, splits) === stored.shares_out) return stored;
  return { ...stored, ...estimateIntrinsicValue(instrument, stored, splits) };
}

function applyQuote(
  instrument: Instrument,
  stored: StoredValuation,
  quote: Quote | undefined,
): Valuation {
  const { shares_out, share_count, reason, computed_at, ...figures } = stored;
  const latestYear = stored.financials.at(-1);
  const comparison =
    quote && stored.intrinsic_value ? compareWithPrice(stored.intrinsic_value, quote.price) : null;
  return {
    ...figures,
    name: instrument.short_name,
    type: instrument.type,
    sector: instrument.sector,
    price: quote?.price ?? null,
    price_as_of: quote?.as_of ?? null,
    margin_of_safety: comparison?.margin_of_safety ?? null,
    label: comparison?.label ?? 'not_computable',
    reason: comparison ? null : NOT_COMPUTABLE_MESSAGES[reason ?? 'price_missing'],
    multiples:
      quote && latestYear && shares_out
        ? computeMultiples(latestYear, shares_out, quote.price)
        : null,
    computed_at: computed_at.toISOString(),
  };
}
