import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { getToneColor, getToneTint, type Tone } from '@/theme/tones';
import { maxFontScales } from '@/theme/typography';

import { Text } from './Text';

type StepNumberProps = { number: number; tone?: Tone };

export function StepNumber({ number, tone = 'coach' }: StepNumberProps): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: getToneTint(tone) }]}>
      <Text
        variant="caption"
        weight="bold"
        color={getToneColor(tone)}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
