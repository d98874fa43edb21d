import type { PortfolioSummary, SharedPortfolio } from '../api/community';
import { calculateSectorSlices } from '../portfolio/sectorSlices';

/** The label of the slice that the smallest sectors share. */
export const REMAINDER_LABEL = 'The rest';

const TOP_HOLDING_COUNT = 3;
const ALLOCATION_SLICE_COUNT = 4;

/** Reduces a portfolio to what its card shows. */
export function summarizePortfolio({ holdings, ...portfolio }: SharedPortfolio): PortfolioSummary {
  const slices = calculateSectorSlices(holdings ?? [], ALLOCATION_SLICE_COUNT);
  return {
    ...portfolio,
    holding_count: holdings?.length ?? null,
    top_holdings: holdings?.slice(0, TOP_HOLDING_COUNT) ?? [],
    allocation: slices.map(({ label, groups, weight_pct }) => ({
      label: groups.length > 1 ? REMAINDER_LABEL : label,
      weight_pct: Number(weight_pct.toFixed(1)),
    })),
  };
}
