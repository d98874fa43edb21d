import type { PricedHolding } from '../api/portfolio';

export type HoldingOrder = 'value' | 'gain' | 'dayChange' | 'name';

const SORTED_FIGURES = {
  value: 'weight_pct',
  gain: 'gain_pct',
  dayChange: 'day_change_pct',
} as const;

/** Figures sort highest first, with unknown ones last. Names sort by the ticker that a row shows. */
export function sortHoldings(holdings: PricedHolding[], order: HoldingOrder): PricedHolding[] {
  if (order === 'name') {
    return [...holdings].sort((first, second) => (first.symbol < second.symbol ? -1 : 1));
  }
  const getFigure = (holding: PricedHolding): number =>
    holding[SORTED_FIGURES[order]] ?? Number.MIN_SAFE_INTEGER;
  return [...holdings].sort((first, second) => getFigure(second) - getFigure(first));
}

/** The holdings that moved the total the most, up or down. */
export function listTopMovers(holdings: PricedHolding[], count: number): PricedHolding[] {
  const getMoveSize = (holding: PricedHolding): number => Math.abs(Number(holding.day_change));
  return holdings
    .filter((holding) => getMoveSize(holding) > 0)
    .sort((first, second) => getMoveSize(second) - getMoveSize(first))
    .slice(0, count);
}
