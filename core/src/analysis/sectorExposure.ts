import { findCatalogEtf } from '../market/etfCatalog';
import { type Sector, SECTORS } from '../market/sectors';
import { sumWeights, type WeightedHolding } from './analysisInput';

/** S&P 500 weights from IVV's stock holdings in December 2026. Rounded, they sum to 99. */
const MARKET_WEIGHT_PCT: Record<Sector, number> = {
  technology: 36,
  financials: 12,
  health_care: 10,
  consumer_discretionary: 10,
  communication_services: 9,
  industrials: 8,
  consumer_staples: 5,
  energy: 3,
  utilities: 2,
  materials: 2,
  real_estate: 2,
};

/** A sector is flagged this many percentage points above its market weight. */
const OVERWEIGHT_THRESHOLD_PCT = 10;

export type SectorExposure = {
  sector: Sector;
  /** The sector's stocks and sector funds, largest first. */
  symbols: string[];
  /** The weight of `symbols`, as in the portfolio's donut. */
  directPct: number;
  /** Adds broad US funds, taken to hold each sector at its market weight. */
  estimatedPct: number;
  marketPct: number;
  isOverweight: boolean;
};

/** Every sector, largest direct weight first. */
export function calculateSectorExposures(holdings: readonly WeightedHolding[]): SectorExposure[] {
  const broadUsFundPct = holdings.reduce((total, { symbol, group, weight_pct }) => {
    const usShare =
      group === 'broad_funds' ? findCatalogEtf(symbol)?.assetClassWeights.us_stocks : 0;
    return total + weight_pct * (usShare ?? 0);
  }, 0);
  return SECTORS.map((sector) => {
    const sectorHoldings = holdings.filter(({ group }) => group === sector);
    const directPct = sumWeights(sectorHoldings);
    const marketPct = MARKET_WEIGHT_PCT[sector];
    const estimatedPct = directPct + (broadUsFundPct * marketPct) / 100;
    return {
      sector,
      symbols: sectorHoldings.map(({ symbol }) => symbol),
      directPct,
      estimatedPct,
      marketPct,
      isOverweight: estimatedPct > marketPct + OVERWEIGHT_THRESHOLD_PCT,
    };
  }).sort((first, second) => second.directPct - first.directPct);
}
