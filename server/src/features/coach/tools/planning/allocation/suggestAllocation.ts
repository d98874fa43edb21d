import type { AllocationOptionsCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatApproximateUsd, formatExactUsd, formatPct } from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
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
import {
  describeAllocation,
  describeDebtTerms,
  FUND_ROLE_PHRASES,
} from '@keelson/core/planning/labels';
import { listTargetFunds } from '@keelson/core/planning/purchases';
import {
  calculateStressLoss,
  calculateWorstStressLoss,
  STRESS_YEAR_SOURCE,
} from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion, SuggestedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import {
  citeProfile,
  describeAssumptions,
  describeStressLoss,
  joinParagraphs,
  type PlanningContext,
} from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import { findNamedAssetClass } from '../mentions/assetClassMentions';
import { describeNeedSubject } from '../money/planSentences';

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
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor } = context;
  const comparison = compareAllocations(investor);
  const { current, target } = comparison;
  const worstYear = calculateWorstStressLoss(
    applyAllocation(target, comparison.stressedValue),
  ).year;
  const assetClass = findNamedAssetClass(question.text);
  const headline =
    assetClass && current
      ? `Aim for ${formatPct(target[assetClass], 0)} in ${FUND_ROLE_PHRASES[assetClass]}; you hold ${formatPct(current[assetClass], 0)}.`
      : `Aim for ${describeAllocation(target)}.`;
  const text = joinParagraphs(
    [
      `**${headline}**`,
      `That fits ${citeProfile(investor)}.`,
      describeCurrentAllocation(comparison),
      target.cash === 100 &&
        'Money you need within three years has no time to recover from a fall.',
    ],
    [
      describeAllocationRisk('the target mix', target, comparison),
      worstYear === 2022 && describeStockCrash(comparison),
      describePrerequisite(investor),
    ],
  );
  return buildAllocationResult({ text, showsFunds: true }, context);
}

/** A bond-heavy target loses most in 2022, which hides how much it protects in a stock crash. */
function describeStockCrash({ current, target, stressedValue }: AllocationComparison): string {
  const [targetLoss, currentLoss] = [target, current ?? target].map((allocation) => {
    const { loss } = calculateStressLoss(applyAllocation(allocation, stressedValue), 2008);
    return formatApproximateUsd(Decimal.max(loss, 0));
  });
  const contrast = current ? `, against ${currentLoss} for today’s mix` : '';
  return `Bonds fell too that year, which is rare. In a stock crash like 2008 it would lose ${targetLoss}${contrast}.`;
}

function describeCurrentAllocation({
  current,
  stockDriftPct,
}: AllocationComparison): OptionalSentence {
  const direction =
    stockDriftPct > 0 ? 'more exposed to a stock crash' : 'likely to grow more slowly';
  const verdict =
    Math.abs(stockDriftPct) < DRIFT_THRESHOLD_PCT ? 'about the right risk' : direction;
  return current && `Today you hold ${describeAllocation(current)}, which is ${verdict}.`;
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

/** The loss of the holdings, or of an example amount at the target when nothing is held. */
export function describePortfolioRisk(comparison: AllocationComparison): string {
  return describeAllocationRisk(
    'your target mix',
    comparison.current ?? comparison.target,
    comparison,
  );
}

/** Cites the situation facts that decide whether investing can start, or what was assumed for them. */
export function describePrerequisite(investor: Investor): string {
  const need = listFundingNeeds(investor.situation).find(({ amount }) => amount.gt(0));
  if (!need) return describeReadiness(investor);
  const detail =
    'debt' in need
      ? describeDebtTerms(need.debt)
      : `${formatExactUsd(need.amount)} short${need.kind === 'starter_fund' ? ' of one month' : ''}`;
  return `Your ${describeNeedSubject(need)} (${detail}) comes before any new investing.`;
}

function describeReadiness(investor: Investor): string {
  const savings = formatExactUsd(investor.situation.emergency_savings ?? 0);
  return (
    describeAssumptions(investor) || `I counted your ${savings} in savings and no costly debt.`
  );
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
