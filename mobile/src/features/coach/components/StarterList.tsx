import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/theme/tokens';

import { useStarterQuestions } from '../hooks/useStarterQuestions';
import { getIntentIcon } from '../intentIcons';

type StarterListProps = { onAsk: (question: string) => void };

const ROW_HEIGHT = 50;
const SKELETON_ROW_COUNT = 4;

/** Questions that suit this user, to start a chat with one tap. */
export function StarterList({ onAsk }: StarterListProps): ReactElement | null {
  const startersQuery = useStarterQuestions();
  // Its screens already say that the coach needs a connection.
  if (startersQuery.isPending && startersQuery.isPaused) return null;

  const skeleton = (
    <Column gap="sm">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={ROW_HEIGHT} radius={radii.card} />
      ))}
    </Column>
  );
  return (
    <QueryView query={startersQuery} skeleton={skeleton} isCompact>
      {(starters) => (
        <Column gap="sm" role="group" aria-label="Starter questions">
          {starters.map(({ text, intent }) => (
            <Touchable key={text} style={styles.row} onPress={() => onAsk(text)}>
              <Icon name={getIntentIcon(intent)} color="coach" size={20} />
              <Text color="text" weight="medium" style={styles.text}>
                {text}
              </Text>
              <Icon name="arrowRight" size={16} />
            </Touchable>
          ))}
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
