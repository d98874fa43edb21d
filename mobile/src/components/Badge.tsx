import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';
import { getToneColor, getToneTint, type Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; hasDot?: boolean; icon?: IconName };

/** A small status pill. In a column, wrap it in a Row so that it does not stretch. */
export function Badge({ label, tone = 'neutral', hasDot = false, icon }: BadgeProps): ReactElement {
  const color = getToneColor(tone);
  return (
    <View style={[styles.badge, { backgroundColor: getToneTint(tone) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm + 1,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1, textTransform: 'none', letterSpacing: 0 },
});
