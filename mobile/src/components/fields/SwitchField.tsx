import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii, sizes, spacing } from '@/theme/tokens';

import { playSelectionHaptic } from '../haptics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type SwitchFieldProps = {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** `row` spans a settings list. `coach` is the small purple switch above the composer. */
  variant?: 'row' | 'coach';
  isDisabled?: boolean;
};

const TRACK_PADDING = 2;

const VARIANTS = {
  row: { thumbSize: 24, travel: 18, onColor: colors.primary, labelVariant: 'bodyStrong' },
  coach: { thumbSize: 15, travel: 13, onColor: colors.coachFill, labelVariant: 'caption' },
} as const;

/** The label and the switch are one touch target. */
export function SwitchField({
  label,
  description,
  isOn,
  onChange,
  variant = 'row',
  isDisabled = false,
}: SwitchFieldProps): ReactElement {
  const { thumbSize, travel, onColor, labelVariant } = VARIANTS[variant];
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: durationsMs.fast }) }],
  }));
  const trackStyle = {
    width: thumbSize + travel + TRACK_PADDING * 2,
    backgroundColor: isOn ? onColor : colors.track,
  };

  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      style={[styles.field, styles[variant]]}
      onPress={toggleSwitch}
    >
      <View style={styles.text}>
        <Text variant={labelVariant} weight="semibold" color="text">
          {label}
        </Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      <View style={[styles.track, trackStyle]}>
        <Animated.View
          style={[styles.thumb, { width: thumbSize, height: thumbSize }, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: sizes.touchTarget, alignItems: 'center' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  coach: {
    flexShrink: 1,
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
  track: { padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { borderRadius: radii.pill, backgroundColor: colors.text },
});
