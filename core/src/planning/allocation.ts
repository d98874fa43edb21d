import { findCatalogEtf } from '../market/etfCatalog';
import type { AssetClassWeights } from '../market/etfRows';
import { Decimal, sumDecimals } from '../math/decimal';
import type { InvestorHolding } from './investor';
import { DRIFT_THRESHOLD_PCT } from './thresholds';

/** The asset classes that have a target. Gold, commodities and cryptocurrency have none. */
export const ALLOCATION_CLASSES = ['us_stocks', 'international_stocks', 'bonds', 'cash'] as const;
export type AllocationClass = (typeof ALLOCATION_CLASSES)[number];

/** Percentages that sum to 100. */
export type Allocation = Record<AllocationClass, number>;
export type ClassValues = Record<AllocationClass, Decimal>;

type ValuedHolding = Pick<InvestorHolding, 'symbol' | 'asset_type' | 'value'>;

export type CurrentAllocation = {
  /** Null when no priced holding is in any of the classes. */
  allocation: Allocation | null;
  classValues: ClassValues;
  /** The sum of `classValues`. */
  classifiedValue: Decimal;
  /** Left out: ETFs that are not in the catalog, and those of no class with a target. */
  unclassifiedSymbols: string[];
};

type Drift = {
  /** Current minus target, in percentage points. */
  driftPctByClass: Allocation;
  overweightClass: AllocationClass;
  underweightClass: AllocationClass;
  /** The largest absolute drift of any class. */
  maxDriftPct: number;
  needsRebalancing: boolean;
};

export function mapClasses<Value>(
  getValue: (assetClass: AllocationClass) => Value,
): Record<AllocationClass, Value> {
  return {
    us_stocks: getValue('us_stocks'),
    international_stocks: getValue('international_stocks'),
    bonds: getValue('bonds'),
    cash: getValue('cash'),
  };
}

export function getStockPct(allocation: Allocation): number {
  return allocation.us_stocks + allocation.international_stocks;
}

/** Every stock counts as a US stock, since the market data does not give an issuer's country. */
export function getClassWeights(holding: Omit<ValuedHolding, 'value'>): AssetClassWeights {
  if (holding.asset_type === 'stock') return { us_stocks: 1 };
  return findCatalogEtf(holding.symbol)?.assetClassWeights ?? {};
}

export function convertToAllocation(classValues: ClassValues): Allocation | null {
  const total = sumDecimals(Object.values(classValues));
  if (total.lte(0)) return null;
  return mapClasses((assetClass) => classValues[assetClass].times(100).div(total).toNumber());
}

export function applyAllocation(allocation: Allocation, total: Decimal): ClassValues {
  return mapClasses((assetClass) => total.times(allocation[assetClass]).div(100));
}

export function calculateCurrentAllocation(holdings: readonly ValuedHolding[]): CurrentAllocation {
  const classValues = mapClasses(() => new Decimal(0));
  const unclassifiedSymbols: string[] = [];
  for (const holding of holdings) {
    if (holding.value === null) continue;
    const weights = getClassWeights(holding);
    const assetClasses = ALLOCATION_CLASSES.filter((assetClass) => weights[assetClass]);
    if (assetClasses.length === 0) unclassifiedSymbols.push(holding.symbol);
    for (const assetClass of assetClasses) {
      const value = new Decimal(holding.value).times(weights[assetClass] ?? 0);
      classValues[assetClass] = classValues[assetClass].plus(value);
    }
  }
  return {
    allocation: convertToAllocation(classValues),
    classValues,
    classifiedValue: sumDecimals(Object.values(classValues)),
    unclassifiedSymbols,
  };
}

export function calculateDrift(current: Allocation, target: Allocation): Drift {
  const driftPctByClass = mapClasses((assetClass) =>
    new Decimal(current[assetClass]).minus(target[assetClass]).toNumber(),
  );
  const findExtremeClass = (sign: 1 | -1): AllocationClass =>
    ALLOCATION_CLASSES.reduce((extreme, assetClass) =>
      sign * driftPctByClass[assetClass] > sign * driftPctByClass[extreme] ? assetClass : extreme,
    );
  const maxDriftPct = Math.max(...Object.values(driftPctByClass).map(Math.abs));
  return {
    driftPctByClass,
    overweightClass: findExtremeClass(1),
    underweightClass: findExtremeClass(-1),
    maxDriftPct,
    needsRebalancing: maxDriftPct >= DRIFT_THRESHOLD_PCT,
  };
}
