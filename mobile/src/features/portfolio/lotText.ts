import { formatDecimal, formatUsd, MISSING_VALUE } from '@keelson/core/formatting/numbers';
import { formatShareCount } from '@keelson/core/formatting/text';
import type { DecimalValue } from '@keelson/core/math/decimal';
import { hasKnownCost, type Lot } from '@keelson/core/portfolio/lots';

/** `$160.00` or `160.00 EUR` */
export function formatCost(amount: DecimalValue, currency: string): string {
  return currency === 'USD' ? formatUsd(amount) : `${formatDecimal(amount, 2)} ${currency}`;
}

export function formatShareCost(lot: Lot): string {
  return hasKnownCost(lot) ? formatCost(lot.avg_cost, lot.currency) : MISSING_VALUE;
}

/** `10 shares at $110.00` */
export function describeLot(lot: Lot): string {
  const shares = formatShareCount(lot.quantity);
  return hasKnownCost(lot) ? `${shares} at ${formatShareCost(lot)}` : `${shares}, cost unknown`;
}
