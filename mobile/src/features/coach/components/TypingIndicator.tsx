import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Row } from '@/components/Flex';
import { colors, radii } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';

const DOT_DELAYS_MS = [0, 160, 320];

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: 480,
  animationDirection: 'alternate',
  animationFillMode: 'backwards',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function TypingIndicator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Row accessible role="progressbar" aria-label="Coach is typing" gap="xs" style={styles.row}>
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...PULSE_ANIMATION, animationDelay }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: textVariants.body.lineHeight },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.coach },
});
