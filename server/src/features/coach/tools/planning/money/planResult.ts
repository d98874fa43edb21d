import type { MissingFact, PlanCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
import { describeAccountType } from '@keelson/core/planning/accountTypes';
import { convertToAllocation } from '@keelson/core/planning/allocation';
import { ALLOCATION_SOURCE } from '@keelson/core/planning/allocationTables';
import { listUndatedGoals } from '@keelson/core/planning/goals';
import type { MoneyPlan, MoneyRequest } from '@keelson/core/planning/moneyPlan';
import { findMissingFact, listPlanBasis } from '@keelson/core/planning/planBasis';
import { listPlanSteps } from '@keelson/core/planning/planSteps';
import { listTargetFunds } from '@keelson/core/planning/purchases';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { FUNDING_ORDER_SOURCE } from '@keelson/core/planning/thresholds';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import { isEqual } from 'es-toolkit';

import type { RoutedQuestion, SuggestedQuestion } from '../../../understanding/question';
import { FUND_FEE_SOURCE } from '../../sources';
import type { Figure, ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import { findUndatedNamedGoal } from '../mentions/goalMentions';
import { isExampleRequest } from '../mentions/moneyRequest';
import { createPromptCards, hasEarlierSuggestion, type PlanningContext } from '../planningContext';
import { listPriceSources } from '../planningSources';
import { composeSuggestion, type SuggestionParts } from '../wording/composeSuggestion';
import { describePlanRisk } from '../wording/riskSentences';

/** The risk defaults to that of the plan's own money. */
export type PlanWording = Omit<SuggestionParts, 'risk'> & { risk?: string };

type PlanAnswer = {
  plan: MoneyPlan;
  wording: PlanWording;
  title?: string;
  /** Whether to list the target's funds when the plan leaves nothing to invest. */
  showsLaterFunds?: boolean;
  followUps?: SuggestedQuestion[];
};

export async function buildPlanResult(
  { plan, wording, title, showsLaterFunds, followUps }: PlanAnswer,
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const hasPurchases = plan.purchases.length > 0;
  const hasTrades = hasPurchases || plan.sales.length > 0;
  const quotes = await context.market.getQuotes(plan.purchases.map(({ fund }) => fund.symbol));
  const currentAllocation = convertToAllocation(plan.currentValues);
  const card: PlanCard = {
    type: 'plan',
    title: title ?? `Your plan for ${formatRequestAmount(plan.request)}`,
    risk_band: investor.profile.risk_band,
    amount: plan.request.amount.toFixed(),
    steps: listPlanSteps(plan, investor.situation, quotes),
    target_allocation: plan.target,
    current_allocation: currentAllocation,
    resulting_allocation:
      currentAllocation && hasTrades ? convertToAllocation(plan.resultingValues) : null,
    later_funds:
      hasPurchases || !showsLaterFunds
        ? []
        : listTargetFunds(plan.target, investor.portfolio.holdings, plan.goals.includes('income')),
    account_note: hasPurchases ? describeAccountType(investor, plan.goals) : null,
    basis: listPlanBasis(investor),
  };
  const notes = [...(wording.notes ?? []), ...listCaveats(plan, question, context)];
  return {
    text: composeSuggestion({ risk: describePlanRisk(plan), ...wording, notes }, question, context),
    figures: listPlanFigures(card),
    cards: [card, ...createPromptCards(findFactToAsk(question, context), question)],
    sources: [
      ...(await listPriceSources(context, quotes.values())),
      ...(plan.payments.length > 0 ? [FUNDING_ORDER_SOURCE] : []),
      ...(hasPurchases ? [ALLOCATION_SOURCE, FUND_FEE_SOURCE] : []),
      STRESS_YEAR_SOURCE,
    ],
    followUps: followUps ?? listPlanFollowUps(plan),
  };
}

/** `$5,000` or `$300 a month` */
export function formatRequestAmount({ amount, cadence }: MoneyRequest): string {
  return `${formatExactUsd(amount)}${cadence === 'monthly' ? ' a month' : ''}`;
}

function listCaveats(
  { request }: MoneyPlan,
  question: RoutedQuestion,
  context: PlanningContext,
): OptionalSentence[] {
  const { investor } = context;
  const undatedGoal =
    findUndatedNamedGoal(question, investor) ??
    (!hasEarlierSuggestion(context) && listUndatedGoals(investor)[0]);
  return [
    isExampleRequest(request) && `The ${formatRequestAmount(request)} is only an example.`,
    request.amount.gt(0) &&
      !request.earmark &&
      undatedGoal &&
      `To include ${GOAL_PHRASES[undatedGoal]}, tell me its year.`,
  ];
}

/** A fact that this thread has already asked for is not asked for again. */
function findFactToAsk(question: RoutedQuestion, context: PlanningContext): MissingFact | null {
  const goal = findUndatedNamedGoal(question, context.investor);
  if (goal) return { kind: 'goal_target', goal };
  const fact = findMissingFact(context.investor);
  const wasAsked = context.history.some(({ cards }) =>
    cards.some((card) => card.type === 'situation_prompt' && isEqual(card.fact, fact)),
  );
  return wasAsked ? null : fact;
}

function listPlanFigures({ steps, target_allocation }: PlanCard): Figure[] {
  const stepFigures = steps.flatMap(({ symbol: subject = 'user', ...step }) =>
    (
      [
        [step.title, 'usd', step.amount],
        ['price', 'usd', step.price],
        ['shares', 'number', step.share_count],
        ['expense ratio', 'pct', step.expense_ratio_pct],
        ['estimated taxable gain', 'usd', step.estimated_gain],
      ] as const
    ).flatMap(([label, unit, value]) =>
      value ? { subject, label, unit, value: Number(value) } : [],
    ),
  );
  const targetFigures = Object.entries(target_allocation).map(([assetClass, value]): Figure => ({
    subject: 'user',
    label: `target ${assetClass}`,
    unit: 'pct',
    value,
  }));
  return [...stepFigures, ...targetFigures];
}

function listPlanFollowUps(plan: MoneyPlan): SuggestedQuestion[] {
  const lastFollowUp =
    plan.purchases.length > 0 ? FOLLOW_UPS.accountType : FOLLOW_UPS.targetAllocation;
  return [selectRationaleFollowUp(plan), FOLLOW_UPS.onTrack, lastFollowUp];
}

function selectRationaleFollowUp({ purchases, payments, target }: MoneyPlan): SuggestedQuestion {
  const roles = purchases.map((purchase) => purchase.role);
  if (roles.includes('bonds')) return FOLLOW_UPS.bondRationale;
  if (roles.includes('international_stocks')) return FOLLOW_UPS.internationalRationale;
  if (roles.length > 0)
    return target.cash === 100 ? FOLLOW_UPS.cashRationale : FOLLOW_UPS.indexFundLesson;
  const paysDebt = payments.some(({ need }) => need.kind === 'high_interest_debt');
  return paysDebt ? FOLLOW_UPS.debtRationale : FOLLOW_UPS.savingsRationale;
}
