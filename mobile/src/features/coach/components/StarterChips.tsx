import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '@/components/Chip';
import { askCoach } from '@/navigation/askCoach';
import { sizes } from '@/theme/tokens';

import { useStarterQuestions } from '../hooks/useStarterQuestions';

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

const styles = StyleSheet.create({ chips: { minHeight: sizes.touchTarget } });
