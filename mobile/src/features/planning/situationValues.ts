import { GOALS, type Goal } from '@keelson/core/api/profile';
import {
  situationUpdateSchema,
  type DebtType,
  type Situation,
  type SituationUpdate,
} from '@keelson/core/api/situation';

import { formatNumberText, parseNumberText } from '@/components/fields/numberText';

const AMOUNT_FIELDS = [
  'monthly_income',
  'monthly_expenses',
  'monthly_contribution',
  'emergency_savings',
  'external_investment_value',
] as const;

type NumberFieldName = (typeof AMOUNT_FIELDS)[number] | 'birth_year';
type GoalTargetValues = { target_amount: string; target_year: string };
export type DebtValues = { type: DebtType; balance: string; apr_pct: string };

/** A `Situation` as the form holds it: each number is its field's text, and empty when unknown. */
export type SituationValues = Omit<Situation, NumberFieldName | 'debts' | 'goal_targets'> &
  Record<NumberFieldName, string> & {
    debts: DebtValues[] | null;
    goal_targets: Record<Goal, GoalTargetValues>;
  };

/** `errors` are by field path, such as `debts.0.balance`; `update` is null when there are any. */
type ParsedChanges = { update: SituationUpdate | null; errors: Record<string, string> };

export function createSituationValues(situation: Situation): SituationValues {
  return {
    ...situation,
    ...mapKeys(AMOUNT_FIELDS, (name) => formatAmountText(situation[name])),
    birth_year: formatNumberText(situation.birth_year),
    debts:
      situation.debts?.map(({ type, balance, apr_pct }) => ({
        type,
        balance: formatAmountText(balance),
        apr_pct: formatNumberText(apr_pct),
      })) ?? null,
    goal_targets: mapKeys(GOALS, (goal) => ({
      target_amount: formatAmountText(situation.goal_targets[goal]?.target_amount),
      target_year: formatNumberText(situation.goal_targets[goal]?.target_year),
    })),
  };
}

/** Only what differs from `initialValues` is sent, so an edit made elsewhere is not overwritten. */
export function parseChanges(
  values: SituationValues,
  initialValues: SituationValues,
): ParsedChanges {
  const { goal_targets: targets, ...facts } = convertToInput(values);
  const { goal_targets: initialTargets, ...initialFacts } = convertToInput(initialValues);
  const { data, error } = situationUpdateSchema.safeParse({
    ...selectChanged(facts, initialFacts),
    goal_targets: selectChanged(targets, initialTargets),
  });
  const errors = error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [];
  return { update: data ?? null, errors: Object.fromEntries(errors) };
}

function convertToInput(
  values: SituationValues,
): Record<string, unknown> & { goal_targets: Record<Goal, unknown> } {
  return {
    ...values,
    ...mapKeys(AMOUNT_FIELDS, (name) => parseAmount(values[name])),
    birth_year: parseYear(values.birth_year),
    debts:
      values.debts?.map(({ type, balance, apr_pct }) => ({
        type,
        balance: parseAmount(balance),
        apr_pct: parseAmount(apr_pct),
      })) ?? null,
    goal_targets: mapKeys(GOALS, (goal) => ({
      target_amount: parseAmount(values.goal_targets[goal].target_amount),
      target_year: parseYear(values.goal_targets[goal].target_year),
    })),
  };
}

/** Groups the thousands with whichever mark the phone's locale does not use for decimals. */
function formatAmountText(amount: string | null | undefined): string {
  const groupSeparator = formatNumberText(0.5).includes(',') ? '.' : ',';
  return formatNumberText(amount).replace(/\B(?=(\d{3})+\b)/g, groupSeparator);
}

/** Text that is not a number is passed on, so that the schema reports it. */
function parseAmount(text: string): string | null {
  return text.trim() === '' ? null : (parseNumberText(text) ?? text);
}

function parseYear(text: string): number | string | null {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : text.trim() || null;
}

function selectChanged(
  current: Record<string, unknown>,
  initial: Record<string, unknown>,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(current).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key]),
    ),
  );
}

function mapKeys<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}
