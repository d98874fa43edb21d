import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { askCoach } from '@/navigation/askCoach';
import { colors, radii, spacing } from '@/theme/tokens';
import { applyOpacity } from '@/theme/tones';

import { useComposerPlaceholder } from '../hooks/useComposerPlaceholder';

/** Looks like the composer, and opens a new chat. */
export function AskPrompt(): ReactElement {
  const isNarrow = useIsNarrow();
  const placeholder = useComposerPlaceholder();
  return (
    <Touchable style={styles.prompt} onPress={() => askCoach()}>
      {!isNarrow && <Icon name="coach" color="coach" size={20} />}
      <Text numberOfLines={1} style={styles.text}>
        {placeholder}
      </Text>
      <View style={styles.arrow}>
        <Icon name="arrowRight" color="text" size={20} />
      </View>
    </Touchable>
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
});
