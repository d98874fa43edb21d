// SCAFFOLD(filings)
import type {
  FundHolders,
  FundPosition,
  FundSummary,
  FundTrends,
  SymbolActivity,
  TrackedFund,
} from '@keelson/core/api/funds';

/** A fund's latest quarter, with its five largest positions, purchases and sales. */
export type FundOverview = FundSummary & { purchases: FundPosition[]; sales: FundPosition[] };

/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type FundReader = {
  /** The active funds, from memory for up to a minute. */
  listTrackedFunds: () => Promise<TrackedFund[]>;
  /** Null for an unknown or deactivated fund. */
  getFundOverview: (fundId: string) => Promise<FundOverview | null>;
  /** Each fund that holds `symbol`, or sold it, in its latest filing. */
  getFundHolders: (symbol: string) => Promise<FundHolders>;
  /** Holder, buyer and seller counts of every symbol in the latest filings. */
  getActivityBySymbol: () => Promise<ReadonlyMap<string, SymbolActivity>>;
  /** The ten most held, most bought and most sold symbols. */
  getFundTrends: () => Promise<FundTrends>;
};

export type FundsService = FundReader;

export function createFundsService(_dependencies: object): FundsService {
  const coverage = { period: null, fund_count: 0, is_sample: false };
  return {
    listTrackedFunds: async () => [],
    getFundOverview: async () => null,
    getFundHolders: async () => ({ ...coverage, holders: [] }),
    getActivityBySymbol: async () => new Map(),
    getFundTrends: async () => ({ ...coverage, most_held: [], most_bought: [], most_sold: [] }),
  };
}
