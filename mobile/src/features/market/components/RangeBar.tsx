import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GaugeMarker } from '@/components/charts/GaugeMarker';
import { Column, Row } from '@/components/Flex';
import { CompactTextScale, Text } from '@/components/Text';
import { colors, spacing } from '@/theme/tokens';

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
      <View accessible role="img" aria-label={summary} style={styles.track}>
        <View
          style={[
            styles.band,
            { left: `${getOffsetPct(band[0])}%`, right: `${100 - getOffsetPct(band[1])}%` },
          ]}
        />
        <GaugeMarker position={getOffsetPct(markerValue) / 100} />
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
  track: { height: 10, marginVertical: spacing.xs, borderRadius: 3, backgroundColor: colors.track },
  band: { position: 'absolute', height: '100%', borderRadius: 3, backgroundColor: colors.primary },
});
