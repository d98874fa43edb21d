import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { askCoach } from '@/navigation/askCoach';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { applyOpacity } from '@/theme/tones';

import { useStarterQuestions } from '../hooks/useStarterQuestions';
import { COMPOSER_PLACEHOLDER } from './ComposerInput';

/** Looks like the composer, and opens a new chat. */
export function AskPrompt(): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Touchable style={styles.prompt} onPress={() => askCoach()}>
      {!isNarrow && <Icon name="coach" color="coach" size={20} />}
      <Text numberOfLines={1} style={styles.text}>
        {COMPOSER_PLACEHOLDER}
      </Text>
      <View style={styles.arrow}>
        <Icon name="arrowRight" color="text" size={20} />
      </View>
    </Touchable>
  );
}

/** The starter questions on one line. They are optional here, so they have no error state. */
export function StarterChips(): ReactElement {
  const starters = useStarterQuestions().data ?? [];
  return (
    <View style={styles.chips}>
      <ChipScroller>
        {starters.map(({ text }) => (
          <Chip key={text} variant="coach" label={text} onPress={() => askCoach(text)} />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 7,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: applyOpacity(colors.coachEdge, 0.45),
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  arrow: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.coachFill },
  chips: { minHeight: sizes.touchTarget },
});
