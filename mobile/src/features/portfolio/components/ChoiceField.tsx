import { CURRENCY_NAMES } from '@keelson/core/portfolio/currencies';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ChoiceSheet, type Choice } from '@/components/sheets/ChoiceSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

type ChoiceFieldProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type CurrencyFieldProps = Pick<ChoiceFieldProps<string>, 'value' | 'onChange'>;

const CURRENCY_CHOICES = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: code,
  description: name,
}));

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
      <Text variant="bodySmall" weight="semibold" color="textBody">
        {label}
      </Text>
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

export function CurrencyField(props: CurrencyFieldProps): ReactElement {
  return <ChoiceField {...props} label="Currency" choices={CURRENCY_CHOICES} />;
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
    backgroundColor: colors.surface,
  },
  value: { flexShrink: 1 },
});
