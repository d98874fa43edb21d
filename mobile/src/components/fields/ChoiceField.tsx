import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { ChoiceSheet, type Choice } from '../sheets/ChoiceSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldLabel } from './FieldLabel';

type ChoiceFieldProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Looks like a text field and opens a sheet of choices. */
export function ChoiceField<Value>({
  label,
  ...choiceProps
}: ChoiceFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choiceProps.choices.find(({ value }) => value === choiceProps.value);
  const selectedLabel = selected?.label ?? 'Choose';
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        style={styles.box}
        onPress={() => setIsOpen(true)}
      >
        <Text color={selected ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.value}>
          {selectedLabel}
        </Text>
        <Icon name="chevronDown" size={18} />
      </Touchable>
      <ChoiceSheet
        {...choiceProps}
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    // As tall as a text field, whose border lies outside its touch target.
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  value: { flexShrink: 1 },
});
