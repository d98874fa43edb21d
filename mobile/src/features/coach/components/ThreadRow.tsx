import type { ChatThread } from '@keelson/core/api/coach';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import { spacing } from '@/theme/tokens';

import { formatRecentTime } from '../formatRecentTime';
import { getIntentIcon } from '../intentIcons';

type ThreadRowProps = { thread: ChatThread; onOpen: () => void; onShowOptions: () => void };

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
});
