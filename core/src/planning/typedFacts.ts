import { type Goal, GOALS } from '../api/profile';
import type { Debt, DebtType, Situation, SituationUpdate } from '../api/situation';
import { COUNTRY_NAMES } from './countries';
import { formatExactUsd } from '../formatting/numbers';
import { DEBT_TYPE_LABELS, describeDebtTerms, GOAL_TITLES } from './labels';
import { mergeSituation } from './situation';

const AMOUNT_FACT_LABELS = {
  monthly_income: 'Monthly income',
  monthly_expenses: 'Monthly spending',
  emergency_savings: 'Emergency savings',
  monthly_contribution: 'Set aside each month',
  external_investment_value: 'Other investments',
};

type FactDescription = { label: string; value: string };

/** A typed debt of type `other` has no stated kind, so it matches by rate instead. */
export function findMatchingDebt(
  debts: readonly Debt[],
  typedDebt: { type: DebtType; apr_pct?: number },
): Debt | undefined {
  const candidates = debts.filter(
    (debt) =>
      debt.type === typedDebt.type ||
      (typedDebt.type === 'other' && debt.apr_pct === typedDebt.apr_pct),
  );
  return candidates.length === 1
    ? candidates[0]
    : candidates.find((debt) => debt.apr_pct === (typedDebt.apr_pct ?? debt.apr_pct));
}

/** A message names only some of the debts, so each replaces its match and the others are kept. */
export function convertFactsToUpdate(
  situation: Situation,
  facts: SituationUpdate,
): SituationUpdate {
  if (!facts.debts?.length) return facts;
  const debts = [...(situation.debts ?? [])];
  let unmatchedDebts = situation.debts ?? [];
  for (const typedDebt of facts.debts) {
    const match = findMatchingDebt(unmatchedDebts, typedDebt);
    unmatchedDebts = unmatchedDebts.filter((debt) => debt !== match);
    if (match) debts[debts.indexOf(match)] = { ...typedDebt, type: match.type };
    else debts.push(typedDebt);
  }
  return { ...facts, debts: debts.filter((debt) => Number(debt.balance) > 0) };
}

export function areFactsSaved(situation: Situation, facts: SituationUpdate): boolean {
  const merged = mergeSituation(situation, convertFactsToUpdate(situation, facts));
  return JSON.stringify(describeFacts(merged)) === JSON.stringify(describeFacts(situation));
}

/** `goals`, followed by any further goal that `facts` gives a target. */
export function addTypedGoals(goals: readonly Goal[], facts: SituationUpdate): Goal[] {
  return [...new Set([...goals, ...listTargetedGoals(facts)])];
}

export function listTargetedGoals({ goal_targets }: SituationUpdate): Goal[] {
  return GOALS.filter(
    (goal) => goal_targets?.[goal]?.target_amount ?? goal_targets?.[goal]?.target_year,
  );
}

export function describeFacts(facts: SituationUpdate): FactDescription[] {
  const descriptions: FactDescription[] = [];
  const addDescription = (label: string, value: string | false | null | undefined): void => {
    if (value) descriptions.push({ label, value });
  };
  addDescription('Born', facts.birth_year ? `Around ${facts.birth_year}` : null);
  addDescription('Country', facts.country && COUNTRY_NAMES[facts.country]);
  for (const [field, label] of Object.entries(AMOUNT_FACT_LABELS)) {
    const amount = facts[field as keyof typeof AMOUNT_FACT_LABELS];
    addDescription(label, amount && formatExactUsd(amount));
  }
  addDescription('Income', facts.has_variable_income && 'Varies');
  addDescription('Employer match', facts.has_unclaimed_employer_match && 'Not fully claimed');
  addDescription('Employer match', facts.has_unclaimed_employer_match === false && 'None missed');
  addDescription('Debts', facts.debts?.length === 0 && 'None');
  for (const debt of facts.debts ?? []) {
    const isPaidOff = Number(debt.balance) === 0;
    addDescription(DEBT_TYPE_LABELS[debt.type], isPaidOff ? 'Paid off' : describeDebtTerms(debt));
  }
  for (const goal of GOALS) {
    const { target_amount, target_year } = facts.goal_targets?.[goal] ?? {};
    const parts = [
      target_amount && formatExactUsd(target_amount),
      target_year && `in ${target_year}`,
    ];
    addDescription(GOAL_TITLES[goal], parts.filter(Boolean).join(' '));
  }
  return descriptions;
}
