import type { MissingFact } from '../api/coach-cards/planningCards';
import { GOALS } from '../api/profile';
import type { Situation, SituationUpdate } from '../api/situation';

export const UNKNOWN_SITUATION: Situation = {
  birth_year: null,
  country: null,
  experience_level: null,
  monthly_income: null,
  has_variable_income: null,
  monthly_expenses: null,
  emergency_savings: null,
  debts: null,
  has_unclaimed_employer_match: null,
  monthly_contribution: null,
  external_investment_value: null,
  goal_targets: {},
};

export function mergeSituation(situation: Situation, update: SituationUpdate): Situation {
  const goalTargets = { ...situation.goal_targets };
  for (const goal of GOALS) {
    const target = update.goal_targets?.[goal];
    if (target) {
      goalTargets[goal] = {
        target_amount: null,
        target_year: null,
        ...goalTargets[goal],
        ...target,
      };
    }
  }
  return { ...situation, ...update, goal_targets: goalTargets };
}

/** The rules that depend on today's date. Returns messages by field path. */
export function findYearErrors(
  update: SituationUpdate,
  currentYear: number,
): Record<string, string> {
  const errors: Record<string, string> = {};
  if ((update.birth_year ?? 0) >= currentYear) errors.birth_year = 'Enter a year in the past';
  for (const goal of GOALS) {
    if ((update.goal_targets?.[goal]?.target_year ?? currentYear) < currentYear) {
      errors[`goal_targets.${goal}.target_year`] = `Enter ${currentYear} or later`;
    }
  }
  return errors;
}

export function isFactKnown(fact: MissingFact, situation: Situation): boolean {
  switch (fact.kind) {
    case 'savings':
      return situation.emergency_savings !== null && situation.monthly_expenses !== null;
    case 'employer_match':
      return situation.has_unclaimed_employer_match !== null;
    case 'goal_target': {
      const target = situation.goal_targets[fact.goal];
      return Boolean(target?.target_amount && target.target_year);
    }
    default:
      return situation[fact.kind] !== null;
  }
}
