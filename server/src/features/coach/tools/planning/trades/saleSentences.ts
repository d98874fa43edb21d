import { formatApproximateUsd } from '@keelson/core/formatting/numbers';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import { describeSaleGain } from '@keelson/core/planning/planSteps';
import { type Sale, sumEstimatedGains } from '@keelson/core/planning/sales';

import type { Detail } from '../wording/askedDetails';

const MAX_NAMED_SALE_COUNT = 3;

export const SHELTERED_SALE_DETAIL: Detail = [
  /\b(?:in|inside) (?:my|an?|our|the) (?:roth|ira|40[13])/i,
  'Inside a retirement account, that sale isn’t taxed.',
  'So make your changes there first: only your overall mix matters.',
];

/** `about $10,000 of NVDA and AAPL` */
export function describeSales(sales: readonly Sale[]): string {
  const symbols = sales.map(({ holding }) => holding.symbol);
  const subject = symbols.length > MAX_NAMED_SALE_COUNT ? 'the holdings below' : joinList(symbols);
  return `about ${formatApproximateUsd(sumAmounts(sales))} of ${subject}`;
}

export function describeTaxableGain(sales: readonly Sale[]): OptionalSentence {
  if (sales.length === 0) return null;
  const gain = sumEstimatedGains(sales);
  return gain
    ? `Selling means ${describeSaleGain(gain)}.`
    : 'I can’t total the taxable gain, since a cost is missing.';
}
