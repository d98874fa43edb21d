import type { PortfolioSummary, SharedPortfolio } from '../api/community';
import { calculateSectorSlices } from '../portfolio/sectorSlices';

const TOP_HOLDING_COUNT = 3;
const ALLOCATION_SLICE_COUNT = 4;

/** Reduces a portfolio to what its card shows. */
export function summarizePortfolio({ holdings, ...portfolio }: SharedPortfolio): PortfolioSummary {
  const slices = calculateSectorSlices(holdings ?? [], ALLOCATION_SLICE_COUNT);
  return {
    ...portfolio,
    holding_count: holdings?.length ?? null,
    top_holdings: holdings?.slice(0, TOP_HOLDING_COUNT) ?? [],
    allocation: slices.map(({ label, weight_pct }) => ({
      label,
      weight_pct: Number(weight_pct.toFixed(1)),
    })),
  };
}
