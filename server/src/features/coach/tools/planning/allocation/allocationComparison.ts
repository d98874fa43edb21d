import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { Decimal } from '@keelson/core/math/decimal';
import {
  type Allocation,
  applyAllocation,
  calculateCurrentAllocation,
  getStockPct,
} from '@keelson/core/planning/allocation';
import type { Investor } from '@keelson/core/planning/investor';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';

import { describeRiskChange, describeStressLoss } from '../wording/riskSentences';

/** Losses are shown on this amount when nothing is held. */
const EXAMPLE_VALUE = 10_000;

export type AllocationComparison = {
  current: Allocation | null;
  target: Allocation;
  /** Current minus target stock share, in percentage points; 0 when nothing is held. */
  stockDriftPct: number;
  stressedValue: Decimal;
};

export function compareAllocations(investor: Investor): AllocationComparison {
  const { allocation: current, classifiedValue } = calculateCurrentAllocation(
    investor.portfolio.holdings,
  );
  const target = calculateTargetAllocation(investor);
  return {
    current,
    target,
    stockDriftPct: getStockPct(current ?? target) - getStockPct(target),
    stressedValue: current ? classifiedValue : new Decimal(EXAMPLE_VALUE),
  };
}

/** The loss in a bad year after moving to `allocation`, beside today's loss if anything is held. */
export function describeAllocationRisk(
  allocation: Allocation,
  { current, stressedValue }: AllocationComparison,
): string {
  const classValues = applyAllocation(allocation, stressedValue);
  return current
    ? describeRiskChange(applyAllocation(current, stressedValue), classValues)
    : describeStressLoss(`${formatApproximateUsd(stressedValue)} in that mix`, classValues);
}

/** The loss of today's holdings, or of an example amount at the target when nothing is held. */
export function describePortfolioRisk(investor: Investor): string {
  const { current, target, stressedValue } = compareAllocations(investor);
  return describeStressLoss(
    current ? 'what you hold today' : `${formatApproximateUsd(stressedValue)} invested`,
    applyAllocation(current ?? target, stressedValue),
  );
}

/** The loss of an example amount. `placement` names `allocation`, such as "in stocks alone". */
export function describeExampleRisk(allocation: Allocation, placement = 'invested'): string {
  return describeStressLoss(
    `each ${formatExactUsd(EXAMPLE_VALUE)} ${placement}`,
    applyAllocation(allocation, new Decimal(EXAMPLE_VALUE)),
  );
}
