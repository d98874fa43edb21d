import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/Flex';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { spacing } from '@/theme/tokens';

import { StarterList } from './StarterList';

type ChatWelcomeProps = { onAsk: (question: string) => void };

/** What a chat shows before its first message. */
export function ChatWelcome({ onAsk }: ChatWelcomeProps): ReactElement {
  const isNarrow = useIsNarrow();
  const firstName = useProfile().data?.display_name.split(' ')[0];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <Column align="center" justify="center" gap="lg" style={styles.greeting}>
        {!isNarrow && <IconTile icon="coach" tone="coach" size={64} />}
        <Column gap="xs">
          <Text role="heading" variant="title" align="center" numberOfLines={2}>
            {firstName ? `Hi ${firstName}` : 'Hi there'}
          </Text>
          <Text color="textSecondary" align="center">
            {'What’s on your mind?\nNo question is too basic.'}
          </Text>
        </Column>
      </Column>
      <StarterList onAsk={onAsk} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  greeting: { flexGrow: 1 },
});
