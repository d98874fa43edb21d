import { formatExactPct } from '@keelson/core/formatting/numbers';
import { applyChangePct } from '@keelson/core/math/percent';

import type { CalculationRequest } from '../calculation';
import type { InputSlot } from '../reading/inputs';

/** The rate in "what if the market drops 30%?". */
export const INITIAL_LOSS_SLOT: InputSlot = {
  name: 'lossPct',
  unit: 'pct',
  range: [0, 99],
  cue: /\b(?:drop(?:s|ped)?|falls?|fell|crash\w*|tanks?)(?: by| of)? #|# (?:drop|fall|crash)/,
  isCueRequired: true,
};

/** Returns `amount` less the typed loss, which is assumed to precede the first year. */
export function applyInitialLoss(
  amount: number,
  { inputs, assumeValue }: CalculationRequest,
): number {
  const { lossPct } = inputs;
  if (!lossPct) return amount;
  return assumeValue(
    applyChangePct(amount, -lossPct),
    `that the ${formatExactPct(lossPct)} fall comes first`,
  );
}
