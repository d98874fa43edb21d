import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CardLinkProps = { label: string; onPress: () => void };

/** The last line of a Card, which leads to more. */
export function CardLink({ label, onPress }: CardLinkProps): ReactElement {
  return (
    <Touchable style={styles.link} onPress={() => onPress()}>
      <Text variant="bodySmall" weight="semibold" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevronRight" size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
});
