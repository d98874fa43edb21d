import { MAX_HOLDING_COUNT } from '@keelson/core/api/holdings';
import type { UsdRates } from '@keelson/core/portfolio/currencies';
import {
  adjustForSplits,
  findDueSplit,
  type SplitsBySymbol,
} from '@keelson/core/portfolio/splitAdjustment';
import type { StoredHolding } from '@keelson/core/portfolio/storedHolding';
import { uniq } from 'es-toolkit';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import type { Executor } from '../../database/database';
import type { Runtime } from '../../dependencies';
import type { MarketReader, Prices } from '../market/marketReader';
import { ProfileNotFoundError } from '../profile/service';
import { HoldingLimitError } from './errors';
import {
  deleteHoldings,
  findPortfolio,
  listHoldings,
  lockPortfolio,
  type PortfolioState,
  type StoredPortfolio,
  upsertHoldings,
} from './queries';
import { loadSnapshotMarketData, saveSnapshot } from './snapshotWriter';

export type PortfolioDependencies = Runtime & { market: MarketReader };

export type EditContext = {
  executor: Executor;
  portfolioId: string;
  /** By symbol. What the edit sets or deletes here is what gets saved. */
  holdings: Map<string, StoredHolding>;
  usdRates: UsdRates;
  now: Date;
  currentDate: string;
};

type Edit<Result> = (context: EditContext) => Result | Promise<Result>;

/** Every change to holdings passes through here, so splits and snapshots cannot fall behind. */
export type PortfolioStore = {
  /** Writes only if a split or the day's snapshot is due. */
  readPortfolio: (userId: string) => Promise<StoredPortfolio & Prices>;
  /** For the holdings, and for deleted ones whose shares are still pending. */
  loadPrices: (portfolio: PortfolioState) => Promise<Prices>;
  /** Whether `portfolio` reflects every split and has today's snapshot, with every flow that can be priced. */
  isUpToDate: (portfolio: PortfolioState & Prices) => boolean;
  /** Runs `edit` in one transaction. Prices and rates are loaded first, also for `additions`. */
  editHoldings: <Result>(
    userId: string,
    additions: Pick<StoredHolding, 'symbol' | 'currency'>[],
    edit: Edit<Result>,
  ) => Promise<Result>;
};

export function createPortfolioStore({
  database,
  clock,
  market,
}: PortfolioDependencies): PortfolioStore {
  async function loadPortfolio(userId: string): Promise<StoredPortfolio> {
    const portfolio = await database.runAsUser(userId, (executor) =>
      findPortfolio(executor, userId),
    );
    if (!portfolio) throw new ProfileNotFoundError();
    return portfolio;
  }

  function loadPrices(
    { holdings, latest_snapshot }: PortfolioState,
    addedSymbols: string[] = [],
  ): Promise<Prices> {
    const pendingSymbols = latest_snapshot?.pending_symbols ?? [];
    return market.getPrices([...listSymbols(holdings), ...pendingSymbols, ...addedSymbols]);
  }

  async function loadPortfolioWithPrices(userId: string): Promise<StoredPortfolio & Prices> {
    const portfolio = await loadPortfolio(userId);
    return { ...portfolio, ...(await loadPrices(portfolio)) };
  }

  function isUpToDate(portfolio: PortfolioState & Prices): boolean {
    const { holdings, latest_snapshot, quotes, splits } = portfolio;
    if (holdings.some((holding) => findDueSplit(holding, splits))) return false;
    if (!latest_snapshot) return quotes.size === 0;
    const { date, position_count, pending_symbols } = latest_snapshot;
    const hasNewlyPricedFlow =
      quotes.size > position_count ||
      pending_symbols.some((symbol) => quotes.get(symbol)?.is_stale === false);
    return date >= getNewYorkDate(clock.now()) && !hasNewlyPricedFlow;
  }

  const editHoldings: PortfolioStore['editHoldings'] = async (userId, additions, edit) => {
    const portfolio = await loadPortfolio(userId);
    const [prices, usdRates] = await Promise.all([
      loadPrices(portfolio, listSymbols(additions)),
      market.getUsdRates(listCurrencies([...portfolio.holdings, ...additions])),
    ]);
    const snapshotMarketData = await loadSnapshotMarketData(
      market,
      { ...portfolio, ...prices },
      getNewYorkDate(clock.now()),
    );

    return database.runAsUser(userId, async (executor) => {
      if (!(await lockPortfolio(executor, portfolio.id))) throw new ProfileNotFoundError();
      const storedHoldings = await listHoldings(executor, portfolio.id);
      const now = clock.now();
      const context: EditContext = {
        executor,
        portfolioId: portfolio.id,
        holdings: new Map(storedHoldings.map((holding) => [holding.symbol, holding])),
        usdRates,
        now,
        currentDate: getNewYorkDate(now),
      };
      applySplits(context, prices.splits);
      const result = await edit(context);
      // An undo can restore a holding from before a split.
      applySplits(context, prices.splits);
      const changedRowCount = await saveHoldings(context, storedHoldings);
      await saveSnapshot(context, snapshotMarketData, changedRowCount > 0);
      return result;
    });
  };

  return {
    loadPrices,
    isUpToDate,
    editHoldings,

    async readPortfolio(userId) {
      const portfolio = await loadPortfolioWithPrices(userId);
      if (isUpToDate(portfolio)) return portfolio;
      await editHoldings(userId, [], () => {});
      return loadPortfolioWithPrices(userId);
    },
  };
}

export function listSymbols(rows: readonly { symbol: string }[]): string[] {
  return rows.map(({ symbol }) => symbol);
}

export function listCurrencies(rows: readonly { currency: string }[]): string[] {
  return uniq(rows.map(({ currency }) => currency));
}

function applySplits({ holdings }: EditContext, splits: SplitsBySymbol): void {
  for (const holding of holdings.values()) {
    const split = findDueSplit(holding, splits);
    if (!split) continue;
    holdings.set(holding.symbol, {
      ...adjustForSplits(holding, splits),
      split_notice: split,
      version: holding.version + 1,
    });
  }
}

/** Resolves to the number of rows that it wrote or deleted. */
async function saveHoldings(
  { executor, portfolioId, holdings, now }: EditContext,
  storedHoldings: StoredHolding[],
): Promise<number> {
  if (holdings.size > MAX_HOLDING_COUNT) throw new HoldingLimitError();
  const unchanged = new Set(storedHoldings);
  const changed = [...holdings.values()].filter((holding) => !unchanged.has(holding));
  const deletedIds = storedHoldings.flatMap(({ id, symbol }) => (holdings.has(symbol) ? [] : id));
  await deleteHoldings(executor, deletedIds);
  await upsertHoldings(executor, portfolioId, changed, now);
  return deletedIds.length + changed.length;
}
