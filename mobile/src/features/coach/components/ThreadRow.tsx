import type { ChatThread } from '@keelson/core/api/coach';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import { formatRecentTime } from '@/formatting/timeText';
import { radii, sizes, spacing } from '@/theme/tokens';

import { getIntentIcon } from '../intentIcons';

type ThreadRowProps = { thread: ChatThread; onOpen: () => void; onShowOptions: () => void };
type ThreadRowsSkeletonProps = { rowCount: number };

export function ThreadRow({ thread, onOpen, onShowOptions }: ThreadRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="none" style={styles.row}>
      <Touchable style={styles.body} onPress={onOpen} onLongPress={onShowOptions}>
        {!isNarrow && <IconTile icon={getIntentIcon(thread.intent)} tone="coach" />}
        <Column flex={1} style={styles.text}>
          <Row>
            <Text variant="bodyStrong" numberOfLines={hasLargeText ? 2 : 1} style={styles.title}>
              {thread.title}
            </Text>
            {!hasLargeText && <Text variant="caption">{formatRecentTime(thread.updated_at)}</Text>}
          </Row>
          <Text variant="bodySmall" numberOfLines={2}>
            {thread.preview}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        variant="bare"
        icon="more"
        color="textSecondary"
        label={`Options for ${thread.title}`}
        onPress={onShowOptions}
      />
    </Row>
  );
}

export function ThreadRowsSkeleton({ rowCount }: ThreadRowsSkeletonProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.skeletonRow}>
          {!isNarrow && <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.control} />}
          <Column flex={1} gap="sm">
            <Skeleton width="45%" height={16} />
            <Skeleton height={12} />
            <Skeleton width="75%" height={12} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Lines the options icon up with the gutter.
  row: { marginRight: -spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { gap: 2 },
  title: { flex: 1 },
  skeletonRow: { paddingVertical: spacing.lg },
});
