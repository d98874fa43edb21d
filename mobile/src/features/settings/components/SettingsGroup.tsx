import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

type SettingsGroupProps = { title: string; children: ReactNode };

type SettingsRowProps = {
  icon: IconName;
  /** `loss` marks a destructive action. */
  tone?: Tone;
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** False for a row that acts instead of opening a screen. */
  hasChevron?: boolean;
  isFirst?: boolean;
  onPress?: () => void;
};

export const SETTINGS_ICON_SIZE = 34;

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <Column gap="sm" style={styles.group}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

export function SettingsRow({
  icon,
  tone = 'primary',
  badge,
  hasChevron = true,
  isFirst = false,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleColor={tone === 'loss' ? 'loss' : undefined}
      maxLineCount={3}
      leading={<IconTile icon={icon} tone={tone} size={SETTINGS_ICON_SIZE} />}
      valueDetail={badge}
      hasChevron={hasChevron}
      hasDivider={!isFirst}
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.md },
});
