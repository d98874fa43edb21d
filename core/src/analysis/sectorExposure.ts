import { findCatalogEtf } from '../market/etfCatalog';
import { type Sector, SECTORS } from '../market/sectors';
import { sumWeights, type WeightedHolding } from './analysisInput';

/** Rounded S&P 500 weights for the end of 2025. They are unconfirmed, so the app says "about". */
const MARKET_WEIGHT_PCT: Record<Sector, number> = {
  technology: 34,
  financials: 13,
  communication_services: 11,
  consumer_discretionary: 10,
  health_care: 10,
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
