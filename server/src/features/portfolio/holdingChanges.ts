import { randomUUID } from 'node:crypto';

import { quantityInputSchema } from '@keelson/core/api/holdings';
import type { InstrumentSummary } from '@keelson/core/api/market';
import type { Lot } from '@keelson/core/portfolio/lots';
import { isManualSplit } from '@keelson/core/portfolio/splitAdjustment';
import type { StoredHolding } from '@keelson/core/portfolio/storedHolding';

import { ValidationError } from '../../http/httpError';
import type { EditContext } from './portfolioStore';

type HoldingFields = Lot & Pick<StoredHolding, 'note'>;

export function createHolding(
  { holdings, currentDate }: EditContext,
  { symbol, type }: Pick<InstrumentSummary, 'symbol' | 'type'>,
  { quantity, avg_cost, currency, note }: HoldingFields,
): StoredHolding {
  const holding: StoredHolding = {
    id: randomUUID(),
    symbol,
    asset_type: type,
    quantity,
    avg_cost,
    currency,
    note,
    version: 1,
    split_adjusted_through: currentDate,
    split_notice: null,
    imported_quantity: null,
  };
  holdings.set(symbol, holding);
  return holding;
}

export function changeHolding(
  { holdings, currentDate }: EditContext,
  held: StoredHolding,
  fields: Partial<HoldingFields & Pick<StoredHolding, 'imported_quantity'>>,
): StoredHolding {
  const holding = { ...held, ...fields, version: held.version + 1 };
  if (holding.quantity !== held.quantity) {
    // Two valid quantities can add up to one that is past the limit.
    const [issue] = quantityInputSchema.safeParse(holding.quantity).error?.issues ?? [];
    if (issue) throw new ValidationError({ quantity: issue.message });
    holding.imported_quantity = fields.imported_quantity ?? null;
    holding.split_notice = null;
    if (isManualSplit(held, holding)) holding.split_adjusted_through = currentDate;
  }
  holdings.set(holding.symbol, holding);
  return holding;
}
