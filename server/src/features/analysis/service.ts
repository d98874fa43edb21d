import {
  type AnalysisInput,
  createAnalysisInput,
  listUnpricedSymbols,
} from '@keelson/core/analysis/analysisInput';
import { listFindings } from '@keelson/core/analysis/findings';
import type { PortfolioAnalysis } from '@keelson/core/api/analysis';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import type { Investor } from '@keelson/core/planning/investor';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import type { Runtime } from '../../dependencies';
import type { Services } from '../../services';

/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type InvestorAnalyzer = {
  /** Null when no holding has a price. */
  loadAnalysisInput: (investor: Investor) => Promise<AnalysisInput | null>;
};

export type AnalysisService = InvestorAnalyzer & {
  getPortfolioAnalysis: (userId: string) => Promise<PortfolioAnalysis>;
};

export function createAnalysisService({
  clock,
  market,
  planning,
  portfolio,
}: Runtime & Pick<Services, 'market' | 'planning' | 'portfolio'>): AnalysisService {
  async function loadAnalysisInput(investor: Investor): Promise<AnalysisInput | null> {
    const symbols = investor.portfolio.holdings.map(({ symbol }) => symbol);
    const [histories, dividends] = await Promise.all([
      market.getHistories([...new Set([MARKET_SYMBOL, ...symbols])]),
      market.getDividends(symbols),
    ]);
    return createAnalysisInput(investor, {
      histories,
      dividends,
      currentDate: getNewYorkDate(clock.now()),
    });
  }

  return {
    loadAnalysisInput,

    async getPortfolioAnalysis(userId) {
      const [investor, recordedHistory] = await Promise.all([
        planning.loadInvestor(userId),
        portfolio.getValueHistory(userId, '1Y'),
      ]);
      const input = await loadAnalysisInput(investor);
      return {
        risk_band: investor.profile.risk_band,
        findings: input ? listFindings(input, recordedHistory) : [],
        unpriced_symbols: listUnpricedSymbols(investor),
        freshness: investor.portfolio.freshness,
      };
    },
  };
}
