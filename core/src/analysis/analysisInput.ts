import type { Dividend } from '../market/dividends';
import type { PriceHistory } from '../market/priceHistory';
import {
  type Allocation,
  calculateCurrentAllocation,
  type CurrentAllocation,
} from '../planning/allocation';
import type { Investor, InvestorHolding } from '../planning/investor';
import { calculateTargetAllocation } from '../planning/targetAllocation';
import { findReturnWindow, type ReturnWindow } from './returnWindow';

export type WeightedHolding = InvestorHolding & { value: string; weight_pct: number };

type AnalysisMarketData = {
  /** For each holding and the benchmark. */
  histories: ReadonlyMap<string, PriceHistory>;
  /** Omits a symbol whose dividends could not be loaded. */
  dividends: ReadonlyMap<string, readonly Dividend[]>;
  currentDate: string;
};

/** What the rules share, computed once. */
export type AnalysisInput = Omit<AnalysisMarketData, 'histories'> & {
  investor: Investor;
  /** Largest first. */
  holdings: [WeightedHolding, ...WeightedHolding[]];
  currentAllocation: CurrentAllocation;
  targetAllocation: Allocation;
  returnWindow: ReturnWindow | null;
};

/** Null when no holding has a price. */
export function createAnalysisInput(
  investor: Investor,
  { histories, ...marketData }: AnalysisMarketData,
): AnalysisInput | null {
  const [largestHolding, ...otherHoldings] = investor.portfolio.holdings.filter(isWeighted);
  if (!largestHolding) return null;
  const holdings: AnalysisInput['holdings'] = [largestHolding, ...otherHoldings];
  return {
    ...marketData,
    investor,
    holdings,
    currentAllocation: calculateCurrentAllocation(holdings),
    targetAllocation: calculateTargetAllocation(investor),
    returnWindow: findReturnWindow(holdings, histories),
  };
}

export function listUnpricedSymbols({ portfolio }: Investor): string[] {
  return portfolio.holdings.filter((holding) => !isWeighted(holding)).map(({ symbol }) => symbol);
}

export function sumWeights(holdings: readonly { weight_pct: number }[]): number {
  return holdings.reduce((total, { weight_pct }) => total + weight_pct, 0);
}

function isWeighted(holding: InvestorHolding): holding is WeightedHolding {
  return holding.value !== null && holding.weight_pct !== null;
}
