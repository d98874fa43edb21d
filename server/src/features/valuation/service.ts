import type { Instrument } from '@keelson/core/api/market';
import type { FinancialYear, Valuation } from '@keelson/core/api/valuation';
import { compact, TimeoutError, withTimeout } from 'es-toolkit';

import { HttpError } from '../../http/httpError';
import { applyPrices } from './pricedValuation';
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
      const [stored, prices] = await Promise.all([
        loadValuation(instrument),
        market.getPrices([instrument.symbol]),
      ]);
      return applyPrices(instrument, stored, prices);
    },

    async getValuations(symbols) {
      const [instruments, prices] = await Promise.all([
        market.getInstruments(symbols),
        market.getPrices(symbols),
      ]);
      const valuations = await Promise.all(
        [...instruments.values()].map(async (instrument) => {
          const stored = await loadAvailableValuation(instrument);
          return stored && applyPrices(instrument, stored, prices);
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
