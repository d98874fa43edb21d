import {
  type FundHolders,
  type FundPosition,
  type FundPositionsPage,
  type FundPositionsQuery,
  type FundSummary,
  type FundTrends,
  POSITIONS_PAGE_SIZE,
  type SymbolActivity,
  type TrackedFund,
} from '@keelson/core/api/funds';
import { rankActivity } from '@keelson/core/funds/rankings';
import { LRUCache } from 'lru-cache';

import type { Runtime } from '../../dependencies';
import { NotFoundError } from '../../http/httpError';
import { type FundDirectory, loadFundDirectory, TOP_POSITION_COUNT } from './fundDirectory';
import { getFundsChecksum, listActiveFunds } from './fundQueries';
import { IMPORTED_PERIOD_COUNT, type SyncDependencies, syncFunds } from './fundSync';
import {
  listCommonSymbols,
  listLargestTrades,
  listPositionsPage,
  listSymbolPositions,
  type ReportKey,
} from './reportQueries';

const TREND_SYMBOL_COUNT = 10;

/** A fund's latest quarter, with its five largest positions, purchases and sales. */
export type FundOverview = FundSummary & { purchases: FundPosition[]; sales: FundPosition[] };

/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type FundReader = {
  /** The active funds. It is the same array until a fund changes. */
  listTrackedFunds: () => Promise<TrackedFund[]>;
  /** Null for an unknown or deactivated fund. */
  getFundOverview: (fundId: string) => Promise<FundOverview | null>;
  /** A report's positions in `symbols`, sold ones included; at most the 100 largest. */
  findPositions: (key: ReportKey, symbols: string[]) => Promise<FundPosition[]>;
  /** Each fund that holds `symbol`, or sold it, in its latest filing. */
  getFundHolders: (symbol: string) => Promise<FundHolders>;
  /** Holder, buyer and seller counts of every symbol in the latest filings. */
  getActivityBySymbol: () => Promise<ReadonlyMap<string, SymbolActivity>>;
  /** The ten most held, most bought and most sold symbols. */
  getFundTrends: () => Promise<FundTrends>;
};

export type FundsService = FundReader & {
  listFundSummaries: () => Promise<FundSummary[]>;
  getPositionsPage: (
    userId: string,
    fundId: string,
    query: FundPositionsQuery,
  ) => Promise<FundPositionsPage>;
  /** Imports the new filings of every active fund, and logs the outcome of each. */
  syncActiveFunds: () => Promise<void>;
};

type PageContent = Pick<FundPositionsPage, 'positions' | 'common_symbols' | 'next_page'>;

const EMPTY_PAGE: PageContent = { positions: [], common_symbols: [], next_page: null };

export function createFundsService(dependencies: SyncDependencies): FundsService {
  const { database, logger } = dependencies;
  const { system } = database;
  const directories = new LRUCache<string, FundDirectory>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () => loadFundDirectory(system),
  });
  const getDirectory = async (): Promise<FundDirectory> =>
    directories.forceFetch(await getFundsChecksum(system));

  return {
    listTrackedFunds: async () => (await getDirectory()).funds,
    listFundSummaries: async () => (await getDirectory()).summaries,
    getActivityBySymbol: async () => (await getDirectory()).activityBySymbol,

    findPositions: (key, symbols) => listPositionsPage(system, key, { symbols, page: 1 }),

    async getFundOverview(fundId) {
      const summary = (await getDirectory()).summaries.find(({ id }) => id === fundId);
      if (!summary) return null;
      if (!summary.report) return { ...summary, purchases: [], sales: [] };
      const key = { fund_id: fundId, period: summary.report.period };
      const [purchases, sales] = await Promise.all([
        listLargestTrades(system, key, 'purchases', TOP_POSITION_COUNT),
        listLargestTrades(system, key, 'sales', TOP_POSITION_COUNT),
      ]);
      return { ...summary, purchases, sales };
    },

    async getFundHolders(symbol) {
      const { funds, currentReports, coverage } = await getDirectory();
      const rows = await listSymbolPositions(system, currentReports, symbol);
      const holders = rows.flatMap(({ fund_id, period, position }) => {
        const fund = funds.find(({ id }) => id === fund_id);
        return fund ? [{ fund, period, position }] : [];
      });
      return { ...coverage, holders };
    },

    async getFundTrends() {
      const { coverage, activityBySymbol } = await getDirectory();
      const activity = [...activityBySymbol.values()];
      return {
        ...coverage,
        most_held: rankActivity(activity, 'most_held').slice(0, TREND_SYMBOL_COUNT),
        most_bought: rankActivity(activity, 'most_bought').slice(0, TREND_SYMBOL_COUNT),
        most_sold: rankActivity(activity, 'most_sold').slice(0, TREND_SYMBOL_COUNT),
      };
    },

    async getPositionsPage(userId, fundId, query) {
      const { funds, reportsByFundId } = await getDirectory();
      const fund = funds.find(({ id }) => id === fundId);
      if (!fund) throw new NotFoundError("We don't track this fund.");
      const reports = reportsByFundId[fundId] ?? [];
      const report = query.period
        ? reports.find(({ period }) => period === query.period)
        : reports[0];
      if (query.period && !report) throw new NotFoundError('We have no filing for that quarter.');
      return {
        fund,
        period: report?.period ?? null,
        periods: reports.slice(0, IMPORTED_PERIOD_COUNT).map(({ period }) => period),
        report: report ?? null,
        is_sample: report?.is_sample ?? false,
        ...(report ? await loadPageContent(dependencies, userId, report, query) : EMPTY_PAGE),
      };
    },

    async syncActiveFunds() {
      await syncFunds(await listActiveFunds(system), dependencies, ({ fund, status, message }) => {
        logger[status === 'failed' ? 'error' : 'debug']({ cik: fund.cik, status }, message);
      });
    },
  };
}

async function loadPageContent(
  { database }: Runtime,
  userId: string,
  key: ReportKey,
  { filter, page }: FundPositionsQuery,
): Promise<PageContent> {
  const common_symbols = await database.runAsUser(userId, (executor) =>
    listCommonSymbols(executor, userId, key),
  );
  const selection = filter === 'in_common' ? { symbols: common_symbols } : { change: filter };
  const rows = await listPositionsPage(database.system, key, { ...selection, page });
  return {
    positions: rows.slice(0, POSITIONS_PAGE_SIZE),
    common_symbols,
    next_page: rows.length > POSITIONS_PAGE_SIZE ? page + 1 : null,
  };
}
