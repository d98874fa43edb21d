import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { capitalizeFirst } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import { applyAllocation, type ClassValues } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import { type MoneyPlan, sumPurchasesByClass } from '@keelson/core/planning/moneyPlan';
import { calculateStressLoss, calculateWorstStressLoss } from '@keelson/core/planning/stressYears';

/** `subject` names `classValues`, such as "your portfolio". */
export function describeStressLoss(subject: string, classValues: ClassValues): string {
  const { loss } = calculateWorstStressLoss(classValues);
  return loss.gt(0)
    ? `${capitalizeFirst(subject)} could lose about ${formatApproximateUsd(loss)} in a bad year.`
    : `${capitalizeFirst(subject)} should lose $0 even in a bad year.`;
}

/** What `amount` avoids by going to cash or debt. */
export function describeAvoidedLoss(amount: Decimal): string {
  return describeStressLoss(
    `${formatApproximateUsd(amount)} in stocks, by comparison,`,
    applyAllocation(ALL_STOCKS, amount),
  );
}

export function describeRiskChange(currentValues: ClassValues, newValues: ClassValues): string {
  const current = calculateWorstStressLoss(currentValues);
  const changed = calculateWorstStressLoss(newValues);
  const [before, after] = [current, changed].map(({ loss }) =>
    formatApproximateUsd(Decimal.max(loss, 0)),
  );
  if (before === after) return `A bad year could cost about ${after} either way.`;
  if (changed.loss.lt(current.loss))
    return `The loss in a bad year would drop from about ${before} to ${after}.`;
  // A bond-heavy mix loses most in 2022, which hides how much it protects in a stock crash.
  const softensStockCrash = calculateStressLoss(newValues, 2008).loss.lt(
    calculateStressLoss(currentValues, 2008).loss,
  );
  return softensStockCrash
    ? `That change softens a stock crash, but a rare bad year when bonds fall too could still cost about ${after}, against ${before} today.`
    : `The loss in a bad year would rise from about ${before} to ${after}.`;
}

/** The loss in a bad year of the money in `plan`, or of what it would have risked in stocks. */
export function describePlanRisk(plan: MoneyPlan): string {
  const { request, target, sales, purchases, currentValues, resultingValues } = plan;
  if (sales.length > 0) return describeRiskChange(currentValues, resultingValues);
  if (request.amount.isZero()) return describeStressLoss('your portfolio', currentValues);
  if (target.cash === 100 || purchases.length === 0) return describeAvoidedLoss(request.amount);
  const determiner = request.cadence === 'monthly' ? 'each' : 'the';
  return describeStressLoss(
    `${determiner} ${formatExactUsd(sumAmounts(purchases))} you invest`,
    sumPurchasesByClass(purchases),
  );
}
