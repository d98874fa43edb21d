import type { UsdRatesReply } from '@keelson/core/api/holdings';
import type { Portfolio, Sparklines, Visibility } from '@keelson/core/api/portfolio';
import { DAY_MS } from '@keelson/core/math/timeUnits';
import { CURRENCY_CODES } from '@keelson/core/portfolio/currencies';
import { calculatePortfolioFigures } from '@keelson/core/portfolio/portfolioFigures';

import { deleteEditRecordsBefore } from './editRecordQueries';
import { PortfolioNotFoundError } from './errors';
import { createHistoryService, type HistoryService } from './historyService';
import { createHoldingService, type HoldingService } from './holdingService';
import { createImportService, type ImportService } from './importService';
import {
  createPortfolioStore,
  listCurrencies,
  listSymbols,
  type PortfolioDependencies,
} from './portfolioStore';
import { updateVisibility } from './queries';
import { createResultCache } from './resultCache';

// Each one needs a price history, which costs an upstream call for a symbol that is not cached.
const MAX_SPARKLINE_COUNT = 100;
const EDIT_RECORD_RETENTION_MS = 7 * DAY_MS;
const MAX_CACHED_HOLDING_COUNT = 4000;

export type PortfolioService = HoldingService &
  HistoryService &
  ImportService & {
    /** The user's portfolio at current prices. The first call of a day writes its snapshot. */
    getPortfolio: (userId: string) => Promise<Portfolio>;
    setVisibility: (userId: string, portfolioId: string, visibility: Visibility) => Promise<void>;
    /** For the largest holdings. */
    getSparklines: (userId: string, portfolioId: string) => Promise<Sparklines>;
    getUsdRates: () => Promise<UsdRatesReply>;
    /** Deletes old undo records and idempotency keys. */
    deleteExpiredEditRecords: () => Promise<void>;
  };

export function createPortfolioService(dependencies: PortfolioDependencies): PortfolioService {
  const { database, clock, market } = dependencies;
  const store = createPortfolioStore(dependencies);
  // One screen values the same portfolio in several requests.
  const portfolioCache = createResultCache<Portfolio>(MAX_CACHED_HOLDING_COUNT);

  async function getPortfolio(userId: string): Promise<Portfolio> {
    const { id, name, visibility, base_currency, holdings, quotes } =
      await store.readPortfolio(userId);
    const [instruments, usdRates] = await Promise.all([
      market.getInstruments(listSymbols(holdings)),
      market.getUsdRates(listCurrencies(holdings)),
    ]);
    return portfolioCache.getResult({
      key: id,
      listInputs: () => [
        JSON.stringify([name, visibility, base_currency, holdings, [...usdRates]]),
        ...quotes.values(),
        ...instruments.values(),
      ],
      rowCount: holdings.length,
      calculateResult: () => ({
        id,
        name,
        visibility,
        base_currency,
        ...calculatePortfolioFigures(holdings, { quotes, instruments, usdRates }),
      }),
    });
  }

  return {
    ...createHoldingService(dependencies, store),
    ...createHistoryService(dependencies, store),
    ...createImportService(dependencies, store),
    getPortfolio,

    async setVisibility(userId, portfolioId, visibility) {
      const isFound = await database.runAsUser(userId, (executor) =>
        updateVisibility(executor, portfolioId, visibility),
      );
      if (!isFound) throw new PortfolioNotFoundError();
    },

    async getSparklines(userId, portfolioId) {
      const { id, holdings } = await getPortfolio(userId);
      if (id !== portfolioId) throw new PortfolioNotFoundError();
      const symbols = listSymbols(holdings.slice(0, MAX_SPARKLINE_COUNT));
      return Object.fromEntries(await market.getSparklines(symbols));
    },

    async getUsdRates() {
      return Object.fromEntries(await market.getUsdRates(CURRENCY_CODES));
    },

    deleteExpiredEditRecords() {
      const cutoff = new Date(clock.now().getTime() - EDIT_RECORD_RETENTION_MS);
      return deleteEditRecordsBefore(database.system, cutoff);
    },
  };
}
