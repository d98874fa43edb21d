import { QUANTITY_DECIMAL_PLACES } from '../api/holdings';
import type { Holding } from '../api/portfolio';
import { Decimal, sumDecimals } from '../math/decimal';
import { findUsdRate, type UsdRates } from './currencies';

export const UNKNOWN_COST = '0';

const SMALLEST_AMOUNT = new Decimal(10).pow(-QUANTITY_DECIMAL_PLACES);

/** Shares with their average cost. */
export type Lot = Pick<Holding, 'quantity' | 'avg_cost' | 'currency'>;

export function hasKnownCost(lot: Pick<Lot, 'avg_cost'>): boolean {
  return Number(lot.avg_cost) > 0;
}

/** In the lot's own currency. */
export function calculateTotalCost(lot: Lot): Decimal {
  return new Decimal(lot.quantity).times(lot.avg_cost);
}

/** Rounds a quotient for storage. A positive amount never becomes 0, which means none or unknown. */
export function roundAmount(amount: Decimal): string {
  const rounded = amount.toDecimalPlaces(QUANTITY_DECIMAL_PLACES);
  return (amount.gt(0) ? Decimal.max(rounded, SMALLEST_AMOUNT) : rounded).toFixed();
}

/**
 * Combines lots of one symbol at their quantity-weighted cost, which is unknown if any lot's is.
 * Costs in different currencies are converted to USD; the result is null if a rate is missing.
 */
export function mergeLots(lots: readonly [Lot, ...Lot[]], usdRates: UsdRates): Lot | null {
  const [{ avg_cost, currency }] = lots;
  const quantity = sumDecimals(lots.map((lot) => lot.quantity)).toFixed();
  if (lots.length === 1) return { quantity, avg_cost, currency };
  if (!lots.every(hasKnownCost)) return { quantity, avg_cost: UNKNOWN_COST, currency };

  const hasOneCurrency = lots.every((lot) => lot.currency === currency);
  let totalCost = new Decimal(0);
  for (const lot of lots) {
    const rate = hasOneCurrency ? 1 : findUsdRate(lot.currency, usdRates);
    if (rate === undefined) return null;
    totalCost = totalCost.plus(calculateTotalCost(lot).times(rate));
  }
  return {
    quantity,
    avg_cost: roundAmount(totalCost.div(quantity)),
    currency: hasOneCurrency ? currency : 'USD',
  };
}

/** A sale leaves the average cost of the remaining shares unchanged. */
export function subtractShares({ quantity, avg_cost, currency }: Lot, soldQuantity: string): Lot {
  return { quantity: new Decimal(quantity).minus(soldQuantity).toFixed(), avg_cost, currency };
}
