import type { AllocationOptionsCard } from '@keelson/core/api/coach-cards/planningCards';
import { Decimal } from '@keelson/core/math/decimal';
import { type Allocation, applyAllocation, getStockPct } from '@keelson/core/planning/allocation';
import { ALLOCATION_SOURCE } from '@keelson/core/planning/allocationTables';
import { listTargetFunds } from '@keelson/core/planning/purchases';
import { calculateWorstStressLoss, STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';

import type { SuggestedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import type { PlanningContext } from '../planningContext';
import { compareAllocations } from './allocationComparison';

type AllocationAnswer = {
  text: string;
  /** A further row under the current and the target allocation. */
  alternative?: { label: string; allocation: Allocation };
  showsFunds?: boolean;
  followUps?: SuggestedQuestion[];
};

export function buildAllocationResult(
  { text, alternative, showsFunds, followUps }: AllocationAnswer,
  context: PlanningContext,
): ToolResult {
  const { profile, portfolio } = context.investor;
  const { current, target, stressedValue } = compareAllocations(context.investor);
  const options = [
    ...(current ? [{ label: 'Now', allocation: current }] : []),
    { label: 'Target', allocation: target },
    ...(alternative ? [alternative] : []),
  ].map((option) => {
    const { loss } = calculateWorstStressLoss(applyAllocation(option.allocation, stressedValue));
    return { ...option, stress_loss: Decimal.max(loss, 0).toFixed(2) };
  });
  const card: AllocationOptionsCard = {
    type: 'allocation_options',
    title: 'Your mix',
    risk_band: profile.risk_band,
    options,
    stressed_value: stressedValue.toFixed(2),
    funds: showsFunds
      ? listTargetFunds(target, portfolio.holdings, profile.goals.includes('income'))
      : [],
  };
  return {
    text,
    figures: options.flatMap(({ label, allocation, stress_loss }) => [
      { subject: 'user', label: `${label}: stocks`, unit: 'pct', value: getStockPct(allocation) },
      {
        subject: 'user',
        label: `${label}: bad-year loss`,
        unit: 'usd',
        value: Number(stress_loss),
      },
    ]),
    cards: [card],
    sources: [ALLOCATION_SOURCE, STRESS_YEAR_SOURCE],
    followUps: followUps ?? [
      current ? FOLLOW_UPS.rebalance : FOLLOW_UPS.starterPortfolio,
      FOLLOW_UPS.onTrack,
    ],
  };
}
