import { type Allocation, getStockPct } from '@keelson/core/planning/allocation';
import { describeAllocation } from '@keelson/core/planning/labels';
import { planMoney } from '@keelson/core/planning/moneyPlan';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';
import { lowerFirst, minBy } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { listRequestedAllocations } from '../mentions/requestedAllocation';
import { buildPlanResult, formatRequestAmount } from '../money/planResult';
import { describePlanHeadline, describeTargetAllocation } from '../money/planSentences';
import type { PlanningContext } from '../planningContext';
import { composeSuggestion } from '../wording/composeSuggestion';
import { describePrerequisite } from '../wording/situationSentences';
import { compareAllocations, describeAllocationRisk } from './allocationComparison';
import { buildAllocationResult } from './allocationResult';

/** Compares a split such as "60/40" with the target, and applies it to any amount under discussion. */
export function assessRequestedAllocation(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult | Promise<ToolResult> {
  const { investor } = context;
  const request = parseMoneyRequest(question, investor);
  const comparison = compareAllocations(investor);
  const hasAmount = request.origin === 'question';
  const { target } = hasAmount ? planMoney(investor, request) : comparison;
  // Of "60/40 or 80/20?", the one nearer the target is assessed.
  const allocation =
    minBy(listRequestedAllocations(question.text), (candidate) =>
      Math.abs(getStockPct(candidate) - getStockPct(target)),
    ) ?? target;
  const [headline, tradeOff] = describeFit(allocation, target);
  const reasons = [describeTargetAllocation(target, context)];

  if (hasAmount && target.cash < 100) {
    const plan = planMoney(investor, { ...request, allocation });
    const steps = describePlanHeadline(plan, `the ${formatRequestAmount(request)}`);
    const opening = plan.purchases.length > 0 ? 'With your split' : 'For now';
    const wording = { headline, reasons: [...reasons, `${opening}, ${lowerFirst(steps)}`] };
    return buildPlanResult({ plan, wording, showsLaterFunds: true }, question, context);
  }
  const text = composeSuggestion(
    {
      headline,
      reasons,
      background: [tradeOff],
      risk: describeAllocationRisk(allocation, comparison),
      notes: [describePrerequisite(context)],
    },
    question,
    context,
  );
  return buildAllocationResult({ text, alternative: { label: 'Asked', allocation } }, context);
}

function describeFit(
  allocation: Allocation,
  target: Allocation,
): [headline: string, tradeOff: string] {
  const subject = `Holding ${describeAllocation(allocation)}`;
  const extraStockPct = getStockPct(allocation) - Math.round(getStockPct(target));
  if (target.cash === 100) {
    return [
      `${subject} is too risky for money you need this soon.`,
      'It would have no time to recover from a fall.',
    ];
  }
  if (Math.abs(extraStockPct) <= DRIFT_THRESHOLD_PCT) {
    return [
      `${subject} fits you.`,
      'Sticking with a mix matters more than a few points either way.',
    ];
  }
  return extraStockPct > 0
    ? [
        `${subject} is bolder than I would go.`,
        'It may grow faster, but only if you can hold on through deeper falls.',
      ]
    : [
        `${subject} is more careful than you need to be.`,
        'Expect smaller falls, and probably slower growth.',
      ];
}
