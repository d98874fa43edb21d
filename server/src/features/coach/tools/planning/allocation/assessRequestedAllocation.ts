import { formatPct } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { type Allocation, getStockPct } from '@keelson/core/planning/allocation';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation } from '@keelson/core/planning/labels';
import { planMoney } from '@keelson/core/planning/moneyPlan';
import { listTargetFunds } from '@keelson/core/planning/purchases';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';
import { lowerFirst, minBy } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import {
  citeProfile,
  describeAssumptions,
  joinParagraphs,
  type PlanningContext,
} from '../answerParts';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { listRequestedAllocations } from '../mentions/requestedAllocation';
import { buildPlanResult, formatRequestAmount } from '../money/planResult';
import { describePlanHeadline, describePlanRisk } from '../money/planSentences';
import {
  buildAllocationResult,
  compareAllocations,
  describeAllocationRisk,
  describePrerequisite,
} from './suggestAllocation';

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
  const verdict = [
    `**${headline}**`,
    `For ${citeProfile(investor)}, I aim for ${describeAllocation(target)}.`,
    tradeOff,
  ];

  if (hasAmount && target.cash < 100) {
    const plan = planMoney(investor, { ...request, allocation });
    const steps = describePlanHeadline(plan, `the ${formatRequestAmount(request)}`);
    const text = joinParagraphs(
      [
        ...verdict,
        `${plan.purchases.length > 0 ? 'With your split' : 'For now'}, ${lowerFirst(steps)}`,
      ],
      [describePlanRisk(plan), describeAssumptions(investor)],
    );
    return buildPlanResult({ plan, text, showsLaterFunds: true }, question, context);
  }
  const text = joinParagraphs(
    [...verdict, target.cash < 100 && describeFunds(allocation, investor)],
    [describeAllocationRisk('your split', allocation, comparison), describePrerequisite(investor)],
  );
  return buildAllocationResult({ text, alternative: { label: 'Asked', allocation } }, context);
}

function describeFit(
  allocation: Allocation,
  target: Allocation,
): [headline: string, tradeOff: string] {
  const subject = `A mix of ${describeAllocation(allocation)}`;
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

function describeFunds(allocation: Allocation, { portfolio, profile }: Investor): string {
  const funds = listTargetFunds(allocation, portfolio.holdings, profile.goals.includes('income'));
  return `You could build yours with ${joinList(funds.map(({ symbol, weight_pct }) => `${formatPct(weight_pct, 0)} ${symbol}`))}.`;
}
