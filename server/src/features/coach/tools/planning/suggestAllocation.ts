import type { AllocationOptionsCard } from '@keelson/core/api/coach-cards/planningCards';
import { Decimal } from '@keelson/core/math/decimal';
import {
  type Allocation,
  applyAllocation,
  calculateCurrentAllocation,
  getStockPct,
} from '@keelson/core/planning/allocation';
import { ALLOCATION_SOURCE } from '@keelson/core/planning/allocationTables';
import { listFundingNeeds } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation, formatApproximateUsd } from '@keelson/core/planning/labels';
import { listTargetFunds } from '@keelson/core/planning/purchases';
import { calculateWorstStressLoss, STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';

import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import type { ToolResult } from '../tool';
import {
  citeProfile,
  describeStressLoss,
  joinParagraphs,
  type OptionalSentence,
  type PlanningContext,
} from './answerParts';
import { FOLLOW_UPS } from './followUps';
import { describeNeedSubject } from './planSentences';

/** Losses are shown on this amount when nothing is held. */
const EXAMPLE_VALUE = 10_000;

export type AllocationComparison = {
  current: Allocation | null;
  target: Allocation;
  /** Current minus target stock share, in percentage points; 0 when nothing is held. */
  stockDriftPct: number;
  stressedValue: Decimal;
};

type AllocationAnswer = {
  text: string;
  /** A further row under the current and the target allocation. */
  alternative?: { label: string; allocation: Allocation };
  showsFunds?: boolean;
  followUps?: SuggestedQuestion[];
};

export function suggestTargetAllocation(
  _question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor } = context;
  const comparison = compareAllocations(investor);
  const { current, target } = comparison;
  const text = joinParagraphs(
    [
      `**Aim for ${describeAllocation(target)}.**`,
      `That fits ${citeProfile(investor)}.`,
      target.cash === 100
        ? 'Money you need within three years has no time to recover from a fall.'
        : 'Stocks do the growing and the rest softens the falls; the mix gets safer as your date nears.',
      current && `Today you hold ${describeAllocation(current)}.`,
    ],
    [describeAllocationRisk('this mix', target, comparison), describePrerequisite(investor)],
  );
  return buildAllocationResult({ text, showsFunds: true }, context);
}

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

/** `name` names `allocation`, such as "this mix". */
export function describeAllocationRisk(
  name: string,
  allocation: Allocation,
  { current, stressedValue }: AllocationComparison,
): string {
  const subject =
    allocation === current
      ? 'your portfolio'
      : `${formatApproximateUsd(stressedValue)} held in ${name}`;
  return describeStressLoss(subject, applyAllocation(allocation, stressedValue));
}

export function describePrerequisite({ situation }: Investor): OptionalSentence {
  const need = listFundingNeeds(situation).find(({ amount }) => amount.gt(0));
  return need && `Your ${describeNeedSubject(need)} comes before any new investing.`;
}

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
