import type { Situation } from '@keelson/core/api/situation';
import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import type { Decimal } from '@keelson/core/math/decimal';
import {
  countFundingMonths,
  type FundingNeed,
  listFundingNeeds,
} from '@keelson/core/planning/fundingNeeds';
import { DEBT_PHRASES, describeDebtTerms } from '@keelson/core/planning/labels';
import { listFundingAssumptions } from '@keelson/core/planning/planBasis';
import { uniq } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { hasEarlierSuggestion, type PlanningContext } from '../planningContext';

// The situation is cited with a thread's first suggestion. Later plan cards still list it.

export function describeAssumptions(
  { topic }: RoutedQuestion,
  context: PlanningContext,
): OptionalSentence {
  // That answer sizes the fund, so it cannot assume that the fund is complete.
  if (topic === 'emergency_fund') return null;
  const { situation } = context.investor;
  // A question about a debt is answered for that debt, not on the assumption that there is none.
  const assumptions = listFundingAssumptions(
    topic === 'debt_or_invest' ? { ...situation, debts: [] } : situation,
  );
  return (
    assumptions.length > 0 &&
    !hasEarlierSuggestion(context) &&
    `I assumed ${joinList(assumptions)}.`
  );
}

/** Cites the situation facts that decide whether investing can start. */
export function describePrerequisite(context: PlanningContext): OptionalSentence {
  if (hasEarlierSuggestion(context)) return null;
  const { situation } = context.investor;
  const [need] = listCashNeeds(situation);
  if (need)
    return `Your ${describeNeedSubject(need)} (${describeNeedSize(need)}) comes before any new investing.`;
  return (
    listFundingAssumptions(situation).length === 0 &&
    'Your savings are in place and you have no costly debt.'
  );
}

/** The funding needs without the employer match, which takes no cash. */
export function listCashNeeds(situation: Situation): FundingNeed[] {
  return listFundingNeeds(situation).filter(({ amount }) => amount.gt(0));
}

/** Completes "your …". */
export function describeNeedSubject(need: FundingNeed): string {
  return need.kind === 'high_interest_debt' ? DEBT_PHRASES[need.debt.type] : 'emergency fund';
}

/** `$1,200 at 22% APR` or `$800 short` */
export function describeNeedSize(need: FundingNeed): string {
  if (need.kind === 'high_interest_debt') return describeDebtTerms(need.debt);
  return `${formatExactUsd(need.amount)} short${need.kind === 'starter_fund' ? ' of one month' : ''}`;
}

/** Completes "your …". Several debts are named together. */
export function describeNeeds(needs: readonly FundingNeed[]): string {
  const hasSeveralDebts = needs.filter((need) => 'debt' in need).length > 1;
  return joinList(
    uniq(
      needs.map((need) =>
        hasSeveralDebts && 'debt' in need ? 'costly debts' : describeNeedSubject(need),
      ),
    ),
  );
}

/** How long `monthlyAmount` takes to meet every funding need; null when there is none. */
export function describeFundingTime(situation: Situation, monthlyAmount: Decimal): string | null {
  const needs = listCashNeeds(situation);
  if (needs.length === 0) return null;
  const monthCount = countFundingMonths(needs, monthlyAmount);
  if (monthCount === null) return 'At this pace it would take decades, so add more when you can.';
  if (monthCount <= 1) return `You finish your ${describeNeeds(needs)} within a month.`;
  return `At ${formatExactUsd(monthlyAmount)} a month, you finish your ${describeNeeds(needs)} in about ${formatMonthCount(monthCount)}.`;
}
