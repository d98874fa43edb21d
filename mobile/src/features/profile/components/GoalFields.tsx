import { GOALS, MAX_HORIZON_YEARS, profileInputSchema, type Goal } from '@keelson/core/api/profile';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { GOAL_LABELS } from '@keelson/core/profile/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { FieldError } from '@/components/fields/FieldError';
import { getFieldError } from '@/components/fields/getFieldError';
import { OptionCard } from '@/components/fields/OptionCard';
import { SliderField } from '@/components/fields/SliderField';
import { Column } from '@/components/Flex';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import { spacing } from '@/theme/tokens';

import { GOAL_ICONS } from '../goalIcons';
import type { ProfileForm } from '../hooks/useProfileForm';

type GoalFieldsProps = { form: ProfileForm };

export function GoalFields({ form: { api } }: GoalFieldsProps): ReactElement {
  // Compact options keep the horizon slider on the first screenful of a small phone.
  const layout = useIsNarrow() ? 'row' : 'tile';
  const hasLargeText = useHasLargeText();
  return (
    <Column>
      <api.Field name="goals" validators={{ onSubmit: profileInputSchema.shape.goals }}>
        {({ state, handleChange }) => (
          <>
            <FieldError message={getFieldError(state.meta)} />
            <View style={styles.grid}>
              {GOALS.map((goal) => (
                <OptionCard
                  key={goal}
                  role="checkbox"
                  layout={layout}
                  label={GOAL_LABELS[goal]}
                  icon={layout === 'tile' ? GOAL_ICONS[goal] : undefined}
                  isSelected={state.value.includes(goal)}
                  style={[styles[layout], hasLargeText && styles.fullWidth]}
                  onPress={() => handleChange((goals) => toggleGoal(goals, goal))}
                />
              ))}
            </View>
          </>
        )}
      </api.Field>
      <Card>
        <api.Field name="horizon_years">
          {({ state, handleChange }) => (
            <SliderField
              label="When will you need the money?"
              value={state.value}
              valueText={formatCountWithNoun(state.value, 'year')}
              min={1}
              max={MAX_HORIZON_YEARS}
              onChange={handleChange}
            />
          )}
        </api.Field>
      </Card>
    </Column>
  );
}

function toggleGoal(goals: Goal[], goal: Goal): Goal[] {
  return goals.includes(goal) ? goals.filter((other) => other !== goal) : [...goals, goal];
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  row: { flexBasis: '45%', flexGrow: 1, paddingRight: spacing.sm, paddingLeft: spacing.md },
  tile: { flexBasis: '45%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
});
