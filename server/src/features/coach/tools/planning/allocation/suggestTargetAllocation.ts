import { formatPct } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, type OptionalSentence } from '@keelson/core/formatting/text';
import { getStockPct } from '@keelson/core/planning/allocation';
import { getGoalAllocation } from '@keelson/core/planning/allocationTables';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation, FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { findDiscussedAssetClass } from '../mentions/assetClassMentions';
import { findUndatedNamedGoal } from '../mentions/goalMentions';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { SHORT_HORIZON_REASON } from '../money/planSentences';
import type { PlanningContext } from '../planningContext';
import { citeProfile, composeSuggestion } from '../wording/composeSuggestion';
import { describePrerequisite } from '../wording/situationSentences';
import {
  type AllocationComparison,
  compareAllocations,
  describeAllocationRisk,
  describeExampleRisk,
} from './allocationComparison';
import { buildAllocationResult } from './allocationResult';

export function suggestTargetAllocation(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor } = context;
  const { earmark } = parseMoneyRequest(question, investor);
  if (earmark) return suggestGoalAllocation(earmark, question, context);

  const comparison = compareAllocations(investor);
  const { current, target } = comparison;
  const undatedGoal = findUndatedNamedGoal(question, investor);
  const assetClass = findDiscussedAssetClass(question);
  const text = composeSuggestion(
    {
      headline: assetClass
        ? `Aim for ${formatPct(target[assetClass], 0)} in ${FUND_ROLE_PHRASES[assetClass]}${current ? `; you hold ${formatPct(current[assetClass], 0)}` : ''}.`
        : `Aim for ${describeAllocation(target)}.`,
      reasons: [`That fits ${citeProfile(context)}.`],
      background: [
        !assetClass && describeCurrentAllocation(comparison),
        target.cash === 100 && SHORT_HORIZON_REASON,
      ],
      details: [
        [
          /\b(?:change|evolve|shift\w*|older|as i age|over time|revisit|by then|dial\w* down|get safer|on the day)\b/i,
          ...describeGlidePath(investor),
        ],
      ],
      risk: describeAllocationRisk(target, comparison),
      notes: [
        undatedGoal
          ? `Money for ${GOAL_PHRASES[undatedGoal]} needs its own mix, so tell me its year.`
          : describePrerequisite(context),
      ],
    },
    question,
    context,
  );
  return buildAllocationResult({ text, showsFunds: true }, context);
}

/** The allocation for money that the question ties to one goal or date. */
function suggestGoalAllocation(
  { goal, horizonYears }: NonNullable<MoneyRequest['earmark']>,
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const allocation = getGoalAllocation(goal, horizonYears, context.investor.profile.risk_band);
  const horizon = formatCountWithNoun(horizonYears, 'year');
  const text = composeSuggestion(
    {
      headline: `For money you need in ${horizon}, aim for ${describeAllocation(allocation)}.`,
      background: ['The nearer the date, the less time there is to recover from a fall.'],
      risk: describeExampleRisk(allocation, 'in that mix'),
    },
    question,
    context,
  );
  return buildAllocationResult({ text, alternative: { label: 'Goal', allocation } }, context);
}

function describeGlidePath(investor: Investor): [headline: OptionalSentence, reason: string] {
  const goal = listDatedGoals(investor).at(-1);
  const finalAllocation = goal && getGoalAllocation(goal.goal, 0, investor.profile.risk_band);
  return [
    finalAllocation &&
      `Your mix should get safer as the date nears, reaching ${describeAllocation(finalAllocation)} by ${investor.currentYear + goal.horizonYears}.`,
    'I adjust the target each year, so a yearly look is enough.',
  ];
}

function describeCurrentAllocation({
  current,
  stockDriftPct,
}: AllocationComparison): OptionalSentence {
  const direction = stockDriftPct > 0 ? 'more than you need' : 'which may grow too slowly';
  const verdict =
    Math.abs(stockDriftPct) < DRIFT_THRESHOLD_PCT ? 'which is about right' : direction;
  return current && `Today you hold ${formatPct(getStockPct(current), 0)} stocks, ${verdict}.`;
}
