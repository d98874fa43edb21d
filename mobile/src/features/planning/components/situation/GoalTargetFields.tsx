import type { Goal } from '@keelson/core/api/profile';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import type { ReactElement } from 'react';

import { NumberField } from '@/components/fields/NumberField';

import type { SituationForm } from '../../hooks/useSituationForm';
import { FieldPair } from './FieldPair';

type GoalTargetFieldsProps = {
  form: SituationForm;
  goal: Goal;
  /** The horizon that applies while the year is empty. */
  defaultHorizonYears?: number;
};

const AMOUNT_TEXT: Record<Goal, { label: string; hint: string }> = {
  retirement: { label: 'Retirement target', hint: 'Try 25× yearly spending' },
  house: { label: 'House target', hint: 'Your down payment' },
  income: { label: 'Income target', hint: 'The total to draw from' },
  growth: { label: 'Growth target', hint: 'In today’s dollars' },
  education: { label: 'Education target', hint: 'In today’s dollars' },
  other: { label: 'Other target', hint: 'In today’s dollars' },
};

export function GoalTargetFields({
  form,
  goal,
  defaultHorizonYears,
}: GoalTargetFieldsProps): ReactElement {
  const { goal_targets } = form.values;
  const target = goal_targets[goal];

  function changeTarget(changes: Partial<typeof target>): void {
    form.changeValues({ goal_targets: { ...goal_targets, [goal]: { ...target, ...changes } } });
  }

  return (
    <FieldPair>
      <NumberField
        {...AMOUNT_TEXT[goal]}
        prefix="$"
        value={target.target_amount}
        error={form.errors[`goal_targets.${goal}.target_amount`]}
        onChangeText={(target_amount) => changeTarget({ target_amount })}
      />
      <NumberField
        isInteger
        label="Year"
        aria-label={`Year for ${GOAL_PHRASES[goal]}`}
        placeholder={defaultHorizonYears ? formatYearAfter(defaultHorizonYears) : undefined}
        maxLength={4}
        value={target.target_year}
        error={form.errors[`goal_targets.${goal}.target_year`]}
        onChangeText={(target_year) => changeTarget({ target_year })}
      />
    </FieldPair>
  );
}

function formatYearAfter(yearCount: number): string {
  return String(new Date().getFullYear() + yearCount);
}
