import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type PillOption<Value extends string> = { value: Value; label: string };

type SegmentedPillsProps<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `bordered` switches sections, `bare` sits under a chart, `inline` in a card's title line. */
  variant?: 'bordered' | 'bare' | 'inline';
  isDisabled?: boolean;
};

export function SegmentedPills<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'bordered',
  isDisabled = false,
}: SegmentedPillsProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="tablist" aria-label={label} style={[styles.group, styles[variant]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={isDisabled}
            style={[styles.target, variant !== 'inline' && styles.stretchedTarget]}
            onPress={() => selectValue(option.value)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="bodySmall"
                weight="semibold"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  bordered: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  bare: {},
  inline: { marginVertical: -6 },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  stretchedTarget: { flexGrow: 1, flexShrink: 1 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
});
