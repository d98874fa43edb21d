import type { ImportResolution, PreviewRow } from '../api/holdingImport';
import { Decimal } from '../math/decimal';
import type { UsdRates } from './currencies';
import { hasKnownCost, type Lot, mergeLots } from './lots';
import type { StoredHolding } from './storedHolding';

export function getImportStatus(
  imported: Lot,
  held: Pick<StoredHolding, 'quantity' | 'imported_quantity'> | undefined,
): PreviewRow['status'] {
  if (!held) return 'new';
  const quantity = new Decimal(imported.quantity);
  const isAlreadyAdded = held.imported_quantity !== null && quantity.eq(held.imported_quantity);
  return quantity.eq(held.quantity) || isAlreadyAdded ? 'unchanged' : 'conflict';
}

/**
 * The lot after importing a symbol that is held in another quantity. Shares imported without a
 * cost take the held cost, so a file never erases one. Null if an exchange rate is missing.
 */
export function resolveImportConflict(
  imported: Lot,
  held: Lot,
  resolution: ImportResolution,
  usdRates: UsdRates,
): Lot | null {
  const { avg_cost, currency } = hasKnownCost(imported) ? imported : held;
  const lot = { quantity: imported.quantity, avg_cost, currency };
  return resolution === 'replace' ? lot : mergeLots([held, lot], usdRates);
}
