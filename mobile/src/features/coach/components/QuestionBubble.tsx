import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, spacing } from '@/theme/tokens';

type QuestionBubbleProps = { question: string };

export function QuestionBubble({ question }: QuestionBubbleProps): ReactElement {
  return (
    <View style={styles.bubble}>
      <Text selectable color="text">
        {question}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '90%',
    alignSelf: 'flex-end',
    paddingVertical: 9,
    paddingHorizontal: 14,
    borderRadius: 20,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
});
