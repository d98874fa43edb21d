import { type AssetClass, ETF_CATEGORIES, type EtfCategory } from './etfCategories';
import { type AssetClassWeights, ETF_ROWS } from './etfRows';
import type { Sector } from './sectors';

/** What the market-data upstream does not say about a fund. */
export type CatalogEtf = {
  symbol: string;
  /** Includes the issuer: "Vanguard Total Stock Market ETF". */
  name: string;
  shortName: string;
  issuer: string;
  expenseRatioPct: number;
  category: EtfCategory;
  /** The main class. An allocation uses `assetClassWeights`. */
  assetClass: AssetClass;
  /** Fractions that sum to 1. Only world and balanced funds have more than one. */
  assetClassWeights: AssetClassWeights;
  sector: Sector | null;
  /** A broad fund is never flagged as concentration. */
  isBroad: boolean;
  /** Funds of one group are near-identical, so each can stand in for another. */
  overlapGroup: string | null;
};

export const ETF_CATALOG: readonly CatalogEtf[] = (Object.keys(ETF_ROWS) as EtfCategory[]).flatMap(
  (category) => {
    const { assetClass, isBroad } = ETF_CATEGORIES[category];
    return ETF_ROWS[category].map(([symbol, issuer, shortName, expenseRatioPct, details]) => ({
      symbol,
      name: `${issuer} ${shortName}`,
      shortName,
      issuer,
      expenseRatioPct,
      category,
      assetClass,
      assetClassWeights: details?.weights ?? { [assetClass]: 1 },
      sector: details?.sector ?? null,
      isBroad,
      overlapGroup: details?.group ?? null,
    }));
  },
);

const ETFS_BY_SYMBOL = new Map(ETF_CATALOG.map((etf) => [etf.symbol, etf]));

/** An ETF that is not in the catalog is unclassified. */
export function findCatalogEtf(symbol: string): CatalogEtf | undefined {
  return ETFS_BY_SYMBOL.get(symbol);
}
