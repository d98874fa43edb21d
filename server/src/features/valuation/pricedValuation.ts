import type { Instrument, Quote } from '@keelson/core/api/market';
import type { Valuation } from '@keelson/core/api/valuation';
import type { Split } from '@keelson/core/market/splits';
import { adjustShareCount, estimateIntrinsicValue } from '@keelson/core/valuation/intrinsicValue';
import { NOT_COMPUTABLE_MESSAGES } from '@keelson/core/valuation/labels';
import { compareWithPrice } from '@keelson/core/valuation/marginOfSafety';
import { calculateMultiples } from '@keelson/core/valuation/multiples';

import type { Prices } from '../market/marketReader';
import type { StoredValuation } from './queries';

/** Completes a stored valuation with the figures that follow the current price. */
export function applyPrices(
  instrument: Instrument,
  stored: StoredValuation,
  { quotes, splits }: Prices,
): Valuation {
  const adjusted = applyLaterSplits(instrument, stored, splits.get(instrument.symbol));
  return applyQuote(instrument, adjusted, quotes.get(instrument.symbol));
}

/** The price follows a split at once, so the value per share cannot wait for the next refresh. */
function applyLaterSplits(
  instrument: Instrument,
  stored: StoredValuation,
  splits: readonly Split[] | undefined,
): StoredValuation {
  if (!splits || adjustShareCount(stored, splits) === stored.shares_out) return stored;
  return { ...stored, ...estimateIntrinsicValue(instrument, stored, splits) };
}

function applyQuote(
  instrument: Instrument,
  stored: StoredValuation,
  quote: Quote | undefined,
): Valuation {
  const { shares_out, share_count, reason, computed_at, ...figures } = stored;
  const latestYear = stored.financials.at(-1);
  const comparison =
    quote && stored.intrinsic_value ? compareWithPrice(stored.intrinsic_value, quote.price) : null;
  return {
    ...figures,
    name: instrument.short_name,
    type: instrument.type,
    sector: instrument.sector,
    price: quote?.price ?? null,
    price_as_of: quote?.as_of ?? null,
    margin_of_safety: comparison?.margin_of_safety ?? null,
    label: comparison?.label ?? 'not_computable',
    reason: comparison ? null : NOT_COMPUTABLE_MESSAGES[reason ?? 'price_missing'],
    multiples:
      quote && latestYear && shares_out
        ? calculateMultiples(latestYear, shares_out, quote.price)
        : null,
    computed_at: computed_at.toISOString(),
  };
}
