// SCAFFOLD(portfolio)
import type { Portfolio } from '@keelson/core/api/portfolio';

export type PortfolioService = {
  /** The user's portfolio at current prices. The first call of a day writes its snapshot. */
  getPortfolio: (userId: string) => Promise<Portfolio>;
  /** Brings the stored holdings of `ownerId` up to date with splits. It returns none of them. */
  applyDueSplits: (ownerId: string) => Promise<void>;
};

export function createPortfolioService(_dependencies: object): PortfolioService {
  return {} as PortfolioService;
}
