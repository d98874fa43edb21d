import type {
  FollowPageQuery,
  Investor,
  Page,
  PortfolioSummary,
  SharedPortfolio,
} from '@keelson/core/api/community';
import { summarizePortfolio } from '@keelson/core/community/portfolioSummary';

import type { PortfolioDependencies } from '../portfolio/portfolioStore';
import * as queries from './directoryQueries';
import { createDiscovery } from './discovery';
import { InvestorNotFoundError } from './errors';
import { listPortfoliosByHandle, listPortfoliosByOwners } from './portfolioQueries';
import { readSharedPortfolios } from './portfolioReader';

export const FOLLOWEE_PAGE_SIZE = 10;
const FOLLOWER_PAGE_SIZE = 50;

/** Everything that one user reads of others. */
export type DirectoryService = {
  searchInvestors: (viewerId: string, handlePrefix: string) => Promise<Investor[]>;
  getSharedPortfolio: (viewerId: string, handle: string) => Promise<SharedPortfolio>;
  discoverPortfolios: (viewerId: string) => Promise<PortfolioSummary[]>;
  listFollowees: (userId: string, query: FollowPageQuery) => Promise<Page<PortfolioSummary>>;
  listFollowers: (userId: string, query: FollowPageQuery) => Promise<Page<Investor>>;
};

export function createDirectoryService(dependencies: PortfolioDependencies): DirectoryService {
  const { database } = dependencies;
  const { discoverInvestors } = createDiscovery(dependencies);

  async function readSummaries(viewerId: string, owners: Investor[]): Promise<PortfolioSummary[]> {
    if (owners.length === 0) return [];
    const portfolios = await readSharedPortfolios(dependencies, viewerId, (executor) =>
      listPortfoliosByOwners(executor, owners),
    );
    return portfolios.map(summarizePortfolio);
  }

  return {
    searchInvestors: (viewerId, handlePrefix) =>
      database.runAsUser(viewerId, (executor) =>
        queries.listInvestorsByPrefix(executor, handlePrefix),
      ),

    async getSharedPortfolio(viewerId, handle) {
      const [portfolio] = await readSharedPortfolios(dependencies, viewerId, (executor) =>
        listPortfoliosByHandle(executor, handle),
      );
      if (!portfolio) throw new InvestorNotFoundError();
      return portfolio;
    },

    async discoverPortfolios(viewerId) {
      return readSummaries(viewerId, await discoverInvestors(viewerId));
    },

    async listFollowees(userId, query) {
      const page = await database.runAsUser(userId, (executor) =>
        queries.getFollowPage(executor, {
          ...query,
          userId,
          list: 'followees',
          pageSize: FOLLOWEE_PAGE_SIZE,
        }),
      );
      return { ...page, items: await readSummaries(userId, page.items) };
    },

    listFollowers: (userId, query) =>
      database.runAsUser(userId, (executor) =>
        queries.getFollowPage(executor, {
          ...query,
          userId,
          list: 'followers',
          pageSize: FOLLOWER_PAGE_SIZE,
        }),
      ),
  };
}
