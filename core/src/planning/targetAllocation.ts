import { partition } from 'es-toolkit';

import type { RiskBand } from '../api/profile';
import { Decimal, type DecimalValue, sumDecimals } from '../math/decimal';
import { type Allocation, mapClasses } from './allocation';
import { getGoalAllocation } from './allocationTables';
import { assignToGoals, type DatedGoal, listDatedGoals } from './goals';
import type { Investor } from './investor';

type AssignedGoal = DatedGoal & { assignedAmount: Decimal };

/**
 * Assigns `assets` to the investor's goals, nearest first, each up to its target amount. Growth
 * and income without an amount owe nothing at their date, so they come last.
 */
export function assignAssets(investor: Investor, assets: Decimal): AssignedGoal[] {
  const [openEndedGoals, otherGoals] = partition(
    listDatedGoals(investor),
    ({ goal, targetAmount }) => targetAmount === null && (goal === 'growth' || goal === 'income'),
  );
  return assignToGoals([...otherGoals, ...openEndedGoals], assets, (goal) => goal.targetAmount);
}

/** Weights each goal's allocation by its `assignedAmount`; their sum must be positive. */
export function blendGoalAllocations(
  goals: readonly AssignedGoal[],
  riskBand: RiskBand,
): Allocation {
  const total = sumDecimals(goals.map((goal) => goal.assignedAmount));
  return mapClasses((assetClass) =>
    sumDecimals(
      goals.map(({ goal, horizonYears, assignedAmount }) =>
        assignedAmount.times(getGoalAllocation(goal, horizonYears, riskBand)[assetClass]),
      ),
    )
      .div(total)
      .toNumber(),
  );
}

/**
 * The target for the recorded holdings plus `newMoney`. With neither, it is the target for the
 * first dollar. Outside investments are assigned after these, so they do not change it.
 */
export function calculateTargetAllocation(
  investor: Investor,
  newMoney: DecimalValue = 0,
): Allocation {
  const assets = Decimal.max(new Decimal(investor.portfolio.total_value).plus(newMoney), 1);
  return blendGoalAllocations(assignAssets(investor, assets), investor.profile.risk_band);
}
