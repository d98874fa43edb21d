import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme/tokens';
import { getToneTint } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** What a notice, section title, toast or empty view offers to do. */
export type Action = { label: string; onPress: () => void; icon?: IconName };

type ButtonVariant = 'primary' | 'secondary' | 'coach' | 'coachSecondary' | 'destructive' | 'text';

type ButtonProps = Action & {
  variant?: ButtonVariant;
  /** `small` fits inside a row. */
  size?: 'regular' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const SMALL_HEIGHT = 36;

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'background',
  secondary: 'primary',
  coach: 'text',
  coachSecondary: 'coach',
  destructive: 'loss',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const isMuted = isDisabled && variant === 'primary';
  const color = isMuted ? 'textSecondary' : CONTENT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? (sizes.touchTarget - SMALL_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        isMuted && styles.muted,
        style,
      ]}
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isSmall ? 16 : 20} />}
      <Text
        variant={isSmall ? 'bodySmall' : 'bodyStrong'}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const outline = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.control };

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  muted: { opacity: 1, backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: outline,
  coach: { backgroundColor: colors.coachFill },
  coachSecondary: outline,
  destructive: { backgroundColor: getToneTint('loss') },
  text: {},
});
