import type { MissingFact } from '../api/coach-cards/planningCards';
import type { Situation } from '../api/situation';
import { formatExactUsd } from '../formatting/numbers';
import { GOAL_PHRASES } from '../profile/labels';
import { getEmergencyFund, listOpenDebts } from './fundingNeeds';
import { type DatedGoal, listDatedGoals, listUndatedGoals } from './goals';
import type { Investor } from './investor';
import { DEBT_TYPE_LABELS, describeDebtTerms } from './labels';
import { RETURN_ASSUMPTIONS } from './returnAssumptions';
import { isFactKnown } from './situation';
import { HIGH_INTEREST_APR_PCT } from './thresholds';

/** What the planner assumes in place of unknown facts. Each completes "I assumed …". */
export function listFundingAssumptions(situation: Situation): string[] {
  const fund = getEmergencyFund(situation);
  const assumptions: string[] = [];
  if (situation.debts === null) assumptions.push('you have no high-interest debt');
  if (!fund) assumptions.push('your emergency savings are in place');
  if (fund && situation.monthly_expenses === null) {
    assumptions.push(`you spend about ${formatExactUsd(fund.monthlyExpenses)} a month`);
  }
  return assumptions;
}

/** The situation facts that a money plan uses, and what it assumes for the others. */
export function listPlanBasis(investor: Investor): string[] {
  const { situation } = investor;
  const { emergency_savings, monthly_expenses, has_unclaimed_employer_match } = situation;
  const sentences = [
    emergency_savings !== null && `Emergency savings: ${formatExactUsd(emergency_savings)}.`,
    monthly_expenses !== null && `Spending: ${formatExactUsd(monthly_expenses)} a month.`,
    situation.has_variable_income && 'Your income varies, so savings should cover six months.',
    situation.debts?.length === 0 && 'You have no debts.',
    ...listOpenDebts(situation).map(
      (debt) =>
        `${DEBT_TYPE_LABELS[debt.type]}: ${describeDebtTerms(debt)}` +
        (debt.apr_pct < HIGH_INTEREST_APR_PCT ? ', low enough to pay on schedule.' : '.'),
    ),
    ...listFundingAssumptions(situation).map((assumption) => `Assumes ${assumption}.`),
    has_unclaimed_employer_match === null && 'Assumes you already get any employer match.',
    ...listGoalAssumptions(investor),
  ];
  return sentences.filter((sentence) => typeof sentence === 'string');
}

export function listProjectionAssumptions(investor: Investor): string[] {
  const { classes, inflationPct } = RETURN_ASSUMPTIONS;
  return [
    `Stocks earn about ${classes.us_stocks.compoundReturnPct}% a year, bonds ${classes.bonds.compoundReturnPct}% and cash ${classes.cash.compoundReturnPct}%, with ups and downs. None of this is promised.`,
    `Prices rise ${inflationPct}% a year, and your monthly amount rises with them. Taxes and fees are left out.`,
    'Your monthly amount goes to your foundations first, then to your goals, nearest first.',
    'You hold your target mix, which gets safer as each goal nears.',
    ...listFundingAssumptions(investor.situation).map((assumption) => `We assume ${assumption}.`),
    ...listGoalAssumptions(investor),
  ];
}

/** The unknown fact that is most likely to change a money plan. */
export function findMissingFact(investor: Investor): MissingFact | null {
  const candidates: MissingFact[] = [
    ...listUndatedGoals(investor).map((goal) => ({ kind: 'goal_target' as const, goal })),
    { kind: 'debts' },
    { kind: 'savings' },
    ...listGoalsSharedEqually(investor).map(({ goal }) => ({ kind: 'goal_target' as const, goal })),
    { kind: 'employer_match' },
  ];
  return candidates.find((fact) => !isFactKnown(fact, investor.situation)) ?? null;
}

function listGoalAssumptions(investor: Investor): string[] {
  return [
    ...listUndatedGoals(investor).map(
      (goal) => `No money is set aside for ${GOAL_PHRASES[goal]} until it has a year.`,
    ),
    ...listGoalsSharedEqually(investor).map(
      ({ goal }) => `With no amount set for ${GOAL_PHRASES[goal]}, it gets an equal share.`,
    ),
    ...(investor.portfolio.is_partial ? ['Holdings with no price are left out.'] : []),
  ];
}

/** The last goal takes what is left, so it needs no target amount. */
function listGoalsSharedEqually(investor: Investor): DatedGoal[] {
  return listDatedGoals(investor)
    .slice(0, -1)
    .filter((goal) => goal.targetAmount === null);
}
