import { Decimal, sumDecimals } from '../math/decimal';
import {
  ALLOCATION_CLASSES,
  type AllocationClass,
  type ClassValues,
  getClassWeights,
} from './allocation';
import type { Investor, InvestorHolding } from './investor';
import { calculateSizeLimit, hasSizeLimit, listOversizedHoldings } from './positionLimits';

/** More orders than this are left for a later round. */
const MAX_SALE_COUNT = 8;
const MIN_SALE_AMOUNT = 10;

export type Sale = {
  holding: InvestorHolding;
  amount: Decimal;
  /** At the average cost; negative for a loss, and null when the cost is unknown. */
  estimatedGain: Decimal | null;
};

/** Whole dollars, unless the sale takes the whole position. */
export function createSale(holding: InvestorHolding, requestedAmount: Decimal): Sale {
  const value = new Decimal(holding.value ?? 0);
  const amount = requestedAmount.gte(value)
    ? value.toDecimalPlaces(2, Decimal.ROUND_DOWN)
    : requestedAmount.floor();
  const isGainKnown = holding.gain !== null && value.gt(0);
  const estimatedGain = isGainKnown ? amount.times(holding.gain ?? 0).div(value) : null;
  return { holding, amount, estimatedGain };
}

/** Null when the cost of any holding in `sales` is unknown. */
export function sumEstimatedGains(sales: readonly Sale[]): Decimal | null {
  const gains = sales.flatMap((sale) => sale.estimatedGain ?? []);
  return gains.length === sales.length ? sumDecimals(gains) : null;
}

/** The sales that remove `excessValues` from their classes, largest first. */
export function planSales(investor: Investor, excessValues: ClassValues): Sale[] {
  const amountsByHolding = new Map<InvestorHolding, Decimal>();
  for (const assetClass of ALLOCATION_CLASSES) {
    let remainder = excessValues[assetClass];
    if (remainder.lte(0)) continue;
    for (const { holding, maxAmount } of listSaleCandidates(investor, assetClass)) {
      const amount = Decimal.min(maxAmount, remainder);
      amountsByHolding.set(holding, amount.plus(amountsByHolding.get(holding) ?? 0));
      remainder = remainder.minus(amount);
      if (remainder.isZero()) break;
    }
  }
  return [...amountsByHolding]
    .filter(([, amount]) => amount.gte(MIN_SALE_AMOUNT))
    .sort(([, first], [, second]) => second.comparedTo(first))
    .slice(0, MAX_SALE_COUNT)
    .map(([holding, amount]) => createSale(holding, amount));
}

/** Reduces each sale of a broad fund by what `boughtValues` would put back into its class. */
export function netSales(sales: readonly Sale[], boughtValues: ClassValues): Sale[] {
  const remainingValues = { ...boughtValues };
  return sales.flatMap((sale) => {
    const weights = getClassWeights(sale.holding);
    const assetClass = ALLOCATION_CLASSES.find((candidate) => weights[candidate] === 1);
    if (!assetClass || hasSizeLimit(sale.holding) || remainingValues[assetClass].isZero())
      return sale;
    const offset = Decimal.min(sale.amount, remainingValues[assetClass]);
    remainingValues[assetClass] = remainingValues[assetClass].minus(offset);
    const netAmount = sale.amount.minus(offset);
    return netAmount.gte(MIN_SALE_AMOUNT) ? createSale(sale.holding, netAmount) : [];
  });
}

/**
 * In selling order: what exceeds the size limit, then other stocks and narrow funds, then broad
 * funds. Within the last two groups, the smallest taxable gain comes first.
 */
function listSaleCandidates(
  investor: Investor,
  assetClass: AllocationClass,
): { holding: InvestorHolding; maxAmount: Decimal }[] {
  const sizeLimit = calculateSizeLimit(investor);
  const oversizedHoldings = listOversizedHoldings(investor);
  const excessParts = oversizedHoldings.map((holding) => ({
    holding,
    value: new Decimal(holding.value ?? 0).minus(sizeLimit),
  }));
  const remainingParts = [...investor.portfolio.holdings]
    .sort(
      (first, second) =>
        Number(hasSizeLimit(second)) - Number(hasSizeLimit(first)) ||
        (first.gain_pct ?? 0) - (second.gain_pct ?? 0),
    )
    .map((holding) => ({
      holding,
      value: oversizedHoldings.includes(holding) ? sizeLimit : new Decimal(holding.value ?? 0),
    }));
  return [...excessParts, ...remainingParts].map(({ holding, value }) => ({
    holding,
    maxAmount: value.times(getClassWeights(holding)[assetClass] ?? 0),
  }));
}
