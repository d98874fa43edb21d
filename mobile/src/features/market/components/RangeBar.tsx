import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { CompactTextScale, Text } from '@/components/Text';
import { colors, radii } from '@/theme/tokens';

type RangeEnd = { label: string; value: number };

type RangeBarProps = {
  /** What the bar shows, in a sentence, for screen readers. */
  summary: string;
  low: RangeEnd;
  high: RangeEnd;
  /** The coloured part of the bar. */
  band: readonly [number, number];
  markerValue: number;
  /** Sits under the bar, between the two ends. */
  caption?: ReactNode;
  formatValue: (value: number) => string;
};

const MARKER_SIZE = 16;

export function RangeBar({
  summary,
  low,
  high,
  band,
  markerValue,
  caption,
  formatValue,
}: RangeBarProps): ReactElement {
  const getOffsetPct = (value: number): number =>
    100 * Math.min(Math.max((value - low.value) / (high.value - low.value || 1), 0), 1);

  return (
    <Column gap="xs">
      <View accessible role="img" aria-label={summary} style={styles.frame}>
        <View style={styles.track} />
        <View
          style={[
            styles.track,
            styles.band,
            { left: `${getOffsetPct(band[0])}%`, right: `${100 - getOffsetPct(band[1])}%` },
          ]}
        />
        <View style={styles.markerTrack}>
          <View style={[styles.marker, { left: `${getOffsetPct(markerValue)}%` }]} />
        </View>
      </View>
      <CompactTextScale>
        <Row justify="space-between">
          <Column accessible gap="none">
            <Text variant="bodyStrong" isTabular>
              {formatValue(low.value)}
            </Text>
            <Text variant="caption">{low.label}</Text>
          </Column>
          <Column flex={1} align="center">
            {caption}
          </Column>
          <Column accessible gap="none" align="flex-end">
            <Text variant="bodyStrong" isTabular>
              {formatValue(high.value)}
            </Text>
            <Text variant="caption">{high.label}</Text>
          </Column>
        </Row>
      </CompactTextScale>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { height: MARKER_SIZE, justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  band: { backgroundColor: colors.primary },
  markerTrack: { marginRight: MARKER_SIZE },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
