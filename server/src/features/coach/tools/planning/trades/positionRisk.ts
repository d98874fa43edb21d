import { formatApproximateUsd, formatPct } from '@keelson/core/formatting/numbers';
import { Decimal } from '@keelson/core/math/decimal';
import { applyAllocation, calculateCurrentAllocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import type { Sale } from '@keelson/core/planning/sales';
import type { SecurityEvidence } from '@keelson/core/planning/securityPoints';
import { calculateWorstStressLoss } from '@keelson/core/planning/stressYears';

import type { PlanningContext } from '../planningContext';
import { describeStressLoss } from '../wording/riskSentences';
import { loadSecurityEvidence } from './securityEvidence';

const EXAMPLE_POSITION_VALUE = 1000;

/** The larger of the security's own maximum drawdown and its asset class's stress-year loss. */
export function describePositionRisk(
  { instrument, maxDrawdownPct }: SecurityEvidence,
  { portfolio }: Investor,
  tradedAmount?: Decimal,
): string {
  const { symbol, type } = instrument;
  const heldValue = portfolio.holdings.find((holding) => holding.symbol === symbol)?.value;
  const value = new Decimal(tradedAmount ?? heldValue ?? EXAMPLE_POSITION_VALUE);
  const subject = `${!tradedAmount && heldValue ? 'your ' : ''}${formatApproximateUsd(value)} of ${symbol}`;
  const position = calculateCurrentAllocation([
    { symbol, asset_type: type, value: value.toFixed() },
  ]);
  const classValues = position.allocation
    ? position.classValues
    : applyAllocation(ALL_STOCKS, value);
  const stressLossPct = position.allocation ? calculateWorstStressLoss(classValues).lossPct : 0;
  if (maxDrawdownPct === null || maxDrawdownPct <= Math.max(stressLossPct, 1)) {
    return describeStressLoss(subject, classValues);
  }
  const loss = formatApproximateUsd(value.times(maxDrawdownPct).div(100));
  return `A bad year like its past ${formatPct(maxDrawdownPct, 0)} fall would take about ${loss} off ${subject}.`;
}

/** The loss in a bad year of the shares in `sales`, if they are kept. */
export async function describeUnsoldRisk(
  sales: readonly Sale[],
  context: PlanningContext,
): Promise<string> {
  if (sales.length === 1) {
    const symbols = sales.map(({ holding }) => holding.symbol);
    const instruments = await context.market.getInstruments(symbols);
    const [evidence] = (await loadSecurityEvidence([...instruments.values()], context)).evidence;
    if (evidence) return describePositionRisk(evidence, context.investor, sumAmounts(sales));
  }
  const { allocation, classValues } = calculateCurrentAllocation(
    sales.map(({ holding, amount }) => ({ ...holding, value: amount.toFixed() })),
  );
  return describeStressLoss(
    'those shares, if kept,',
    allocation ? classValues : applyAllocation(ALL_STOCKS, sumAmounts(sales)),
  );
}
