import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { createPlotScale, projectPoints } from '@/components/charts/plotGeometry';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLayoutSize } from '@/components/useLayoutSize';
import { colors, spacing } from '@/theme/tokens';
import { applyOpacity } from '@/theme/tones';

/** Heights of the line, in percent of the artwork's. */
const LINE_HEIGHTS = [
  14, 19, 16, 25, 22, 31, 35, 28, 33, 44, 40, 50, 47, 59, 64, 57, 68, 80, 76, 86, 92,
];
const MARKED_INDEX = 17;
const MIN_HEIGHT_FOR_BUBBLES = 150;

/** A rising line behind a question and its answer. It takes whatever height the screen has left. */
export function WelcomeArtwork(): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const scale = createPlotScale(LINE_HEIGHTS.length, [0, 100], width, height);
  const points = projectPoints(LINE_HEIGHTS, scale);

  return (
    <View aria-hidden style={styles.artwork} onLayout={onLayout}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="welcomeArea" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.34} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={`0,${height} ${points.join(' ')} ${width},${height}`}
          fill="url(#welcomeArea)"
        />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <G transform={`translate(${points[MARKED_INDEX]})`}>
          <Circle r={13} fill={colors.primary} opacity={0.22} />
          <Circle r={5} fill={colors.text} />
        </G>
      </Svg>
      {height >= MIN_HEIGHT_FOR_BUBBLES && (
        <>
          <View style={[styles.bubble, styles.question]}>
            <Text color="text" allowFontScaling={false}>
              Where do I start?
            </Text>
          </View>
          <Row style={[styles.bubble, styles.answer]}>
            <Icon name="coach" color="coach" size={18} />
            <Text variant="bodyStrong" allowFontScaling={false}>
              With your goals.
            </Text>
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 72, marginHorizontal: -spacing.gutter },
  bubble: { position: 'absolute', paddingVertical: 10, paddingHorizontal: 14, borderRadius: 20 },
  question: {
    top: '16%',
    left: spacing.gutter,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.primaryContainer,
  },
  answer: {
    right: spacing.gutter,
    bottom: '14%',
    borderWidth: 1,
    borderColor: applyOpacity(colors.coachEdge, 0.6),
    borderTopRightRadius: 4,
    backgroundColor: colors.surface,
  },
});
