import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, sizes, spacing, type ColorName } from '@/theme/tokens';
import { applyOpacity } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Set it, true or false, on a filter. Leave it out on a shortcut. */
  isSelected?: boolean;
  /** `coach` is a suggested question. */
  variant?: 'neutral' | 'coach';
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

type ChipScrollerProps = { children: ReactNode };

const CHIP_HEIGHT = 38;
const HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export function Chip({
  label,
  onPress,
  isSelected,
  variant = 'neutral',
  icon,
  isDisabled = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = variant === 'coach' ? 'coach' : getNeutralColor(isSelected);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      style={[styles.chip, styles[variant], isSelected && styles.selected]}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text variant="bodySmall" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipScroller({ children }: ChipScrollerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

function getNeutralColor(isSelected: boolean | undefined): ColorName {
  if (isSelected === undefined) return 'text';
  return isSelected ? 'primary' : 'textSecondary';
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: CHIP_HEIGHT / 2,
  },
  neutral: { borderColor: colors.border, backgroundColor: colors.control },
  coach: {
    borderColor: applyOpacity(colors.coachEdge, 0.45),
    backgroundColor: applyOpacity(colors.coachEdge, 0.1),
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1, letterSpacing: -0.2 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: HIT_SLOP,
    paddingHorizontal: spacing.gutter,
  },
});
