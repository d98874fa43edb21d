import type { FinancialPlan } from '../api/planning';
import { formatCountWithNoun, joinList, joinSentences } from '../formatting/text';
import { type Allocation, calculateCurrentAllocation, calculateDrift } from './allocation';
import { listFundingPriorities } from './fundingPriorities';
import { fundGoals, planGoal } from './goalProjection';
import { listUndatedGoals } from './goals';
import type { Investor } from './investor';
import { describeAllocation, FUND_ROLE_PHRASES } from './labels';
import { listProjectionAssumptions } from './planBasis';
import { listRecommendations } from './recommendations';
import { calculateTargetAllocation } from './targetAllocation';
import { DRIFT_THRESHOLD_PCT } from './thresholds';

const MAX_NAMED_SYMBOL_COUNT = 3;

export function buildFinancialPlan(investor: Investor): FinancialPlan {
  const { allocation, unclassifiedSymbols } = calculateCurrentAllocation(
    investor.portfolio.holdings,
  );
  const target = calculateTargetAllocation(investor);
  return {
    risk_band: investor.profile.risk_band,
    goals: fundGoals(investor).map((goal) => planGoal(goal, investor)),
    undated_goals: listUndatedGoals(investor),
    funding_priorities: listFundingPriorities(investor.situation),
    current_allocation: allocation,
    target_allocation: target,
    allocation_summary: joinSentences(
      summarizeDrift(allocation, target),
      describeExclusions(unclassifiedSymbols),
    ),
    recommendations: listRecommendations(investor),
    assumptions: listProjectionAssumptions(investor),
  };
}

/** Names the holdings that an allocation leaves out; null when there are none. */
export function describeExclusions(symbols: readonly string[]): string | null {
  if (symbols.length === 0) return null;
  const names =
    symbols.length > MAX_NAMED_SYMBOL_COUNT
      ? formatCountWithNoun(symbols.length, 'fund')
      : joinList(symbols);
  return `This leaves out ${names}, which we can’t class as stocks, bonds or cash.`;
}

function summarizeDrift(current: Allocation | null, target: Allocation): string {
  if (!current) return `When you invest, aim for ${describeAllocation(target)}.`;
  const { needsRebalancing, overweightClass, underweightClass } = calculateDrift(current, target);
  if (!needsRebalancing) return `Every part is within ${DRIFT_THRESHOLD_PCT} points of its target.`;
  return `You are heavy on ${FUND_ROLE_PHRASES[overweightClass]} and light on ${FUND_ROLE_PHRASES[underweightClass]}.`;
}
