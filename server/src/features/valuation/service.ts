// SCAFFOLD(filings)
import type { FinancialYear, Valuation } from '@keelson/core/api/valuation';

export type ValuationService = {
  /** Null for an unknown symbol. Rejects with a 503 during an outage if nothing is stored. */
  getValuation: (symbol: string) => Promise<Valuation | null>;
  /** By symbol. Unknown symbols, and those that an outage leaves without data, are omitted. */
  getValuations: (symbols: readonly string[]) => Promise<Map<string, Valuation>>;
  /** Oldest first. Empty for an ETF, and while the filings provider is slow or down. */
  getFinancials: (symbol: string) => Promise<FinancialYear[]>;
};

export function createValuationService(_dependencies: object): ValuationService {
  return {
    getValuation: async () => null,
    getValuations: async () => new Map(),
    getFinancials: async () => [],
  };
}
