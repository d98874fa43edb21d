import { RISK_BANDS } from '@keelson/core/api/profile';
import { formatPct } from '@keelson/core/formatting/numbers';
import { getStockPct } from '@keelson/core/planning/allocation';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation } from '@keelson/core/planning/labels';
import { planMoney } from '@keelson/core/planning/moneyPlan';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { buildPlanResult, formatRequestAmount, type PlanWording } from '../money/planResult';
import { describeBreakdown, describeTargetAllocation } from '../money/planSentences';
import type { PlanningContext } from '../planningContext';
import { citeProfile, composeSuggestion } from '../wording/composeSuggestion';
import {
  compareAllocations,
  describeAllocationRisk,
  describeExampleRisk,
} from './allocationComparison';
import { buildAllocationResult } from './allocationResult';
import { suggestRebalancing } from './suggestRebalancing';

const DIRECTIONS = {
  less: {
    bandOffset: -1,
    label: 'Safer',
    action: 'One step safer is',
    tradeOff: 'Fewer stocks mean smaller falls, and probably slower growth.',
    refusal: 'Your target is already as careful as I would go.',
    refusalReason:
      'Keep what you need within three years in cash; beyond that, rising prices would eat into it.',
  },
  more: {
    bandOffset: 1,
    label: 'Bolder',
    action: 'The most I would suggest is',
    tradeOff: 'More stocks may grow faster, but only if you can hold on through deeper falls.',
    refusal: 'I wouldn’t add risk.',
    refusalReason:
      'Saving more is a surer way to get there than bigger bets, borrowing or options.',
  },
};

type Direction = (typeof DIRECTIONS)[keyof typeof DIRECTIONS];

const SETTINGS_HINT = 'To keep it, update your risk answers in [Settings](/settings).';

/** Shows the neighbouring risk band, for the amount under discussion or else for the portfolio. */
export function suggestRiskChange(
  risk: keyof typeof DIRECTIONS,
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult | Promise<ToolResult> {
  const { investor } = context;
  const direction = DIRECTIONS[risk];
  const comparison = compareAllocations(investor);
  const hasAmount = parseMoneyRequest(question, investor).origin === 'question';
  // Returning to the target already changes the risk in the requested direction.
  if (!hasAmount && -direction.bandOffset * comparison.stockDriftPct >= DRIFT_THRESHOLD_PCT) {
    return suggestRebalancing(question, context);
  }

  const allocation = calculateTargetAllocation(shiftRiskBand(investor, direction));
  const currentTarget = describeTargetAllocation(comparison.target, context);
  if (getStockPct(allocation) === getStockPct(comparison.target)) {
    const text = composeSuggestion(
      {
        headline: direction.refusal,
        reasons: [currentTarget, direction.refusalReason],
        risk: describeExampleRisk(comparison.target, 'in that mix'),
      },
      question,
      context,
    );
    return buildAllocationResult({ text }, context);
  }
  if (hasAmount) return suggestShiftedPlan(direction, question, context);
  const heldStockPct = getStockPct(comparison.current ?? comparison.target);
  const isAlreadyThere = direction.bandOffset * (heldStockPct - getStockPct(allocation)) >= 0;

  const text = composeSuggestion(
    {
      headline: `${direction.action} ${formatPct(getStockPct(allocation), 0)} stocks, ${isAlreadyThere ? `and you already hold ${formatPct(heldStockPct, 0)}` : 'in broad funds'}.`,
      reasons: [
        direction.tradeOff,
        `The usual share for ${citeProfile(context)} is ${formatPct(getStockPct(comparison.target), 0)}.`,
      ],
      risk: describeAllocationRisk(allocation, comparison),
      notes: [SETTINGS_HINT],
    },
    question,
    context,
  );
  return buildAllocationResult(
    { text, alternative: { label: direction.label, allocation } },
    context,
  );
}

function suggestShiftedPlan(
  direction: Direction,
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const shiftedInvestor = shiftRiskBand(investor, direction);
  const plan = planMoney(shiftedInvestor, parseMoneyRequest(question, investor));
  const wording: PlanWording = {
    headline: `${direction.label}: aim for ${describeAllocation(plan.target)}.`,
    reasons: [
      describeBreakdown(plan),
      `That is one step from the usual mix for ${citeProfile(context)}.`,
    ],
    notes: [SETTINGS_HINT],
  };
  const title = `${direction.label} plan for ${formatRequestAmount(plan.request)}`;
  return buildPlanResult({ plan, wording, title }, question, context);
}

function shiftRiskBand(investor: Investor, { bandOffset }: Direction): Investor {
  const { profile } = investor;
  const risk_band =
    RISK_BANDS[RISK_BANDS.indexOf(profile.risk_band) + bandOffset] ?? profile.risk_band;
  return { ...investor, profile: { ...profile, risk_band } };
}
