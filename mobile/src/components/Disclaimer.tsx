import { DISCLAIMER } from '@keelson/core/coach/disclaimer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { textVariants } from '@/theme/typography';

import { Text } from './Text';

export function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" weight="regular" style={styles.text}>
      {DISCLAIMER}
    </Text>
  );
}

// At this size it fits one line of a 320-point screen.
const styles = StyleSheet.create({
  text: { fontSize: textVariants.label.fontSize, letterSpacing: -0.1 },
});
