import type { LessonChart } from '@keelson/core/api/lessonChart';
import { formatChartValue } from '@keelson/core/lessons/chartValues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/theme/tokens';

type LessonChartViewProps = {
  chart: LessonChart;
  /** Sits above the title. */
  label?: string;
  /** A large figure, for which the title becomes the label. */
  headline?: string;
};

export function LessonChartView({
  chart: { title, format, bars },
  label,
  headline,
}: LessonChartViewProps): ReactElement {
  const maxValue = Math.max(...bars.map(({ value }) => value)) || 1;
  return (
    <Column>
      {headline === undefined ? (
        <Column gap="xs">
          {label !== undefined && <Text variant="label">{label}</Text>}
          <Text variant="subheading">{title}</Text>
        </Column>
      ) : (
        <View>
          <Text variant="label">{title}</Text>
          <FittedText variant="title">{headline}</FittedText>
        </View>
      )}
      {bars.map(({ label: barLabel, value }) => (
        <Column key={barLabel} accessible gap="xs">
          <Row>
            <Text variant="bodySmall" color="textBody" style={styles.label}>
              {barLabel}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {formatChartValue(value, format)}
            </Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(Math.max(value, 0) / maxValue) * 100}%` }]} />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  bar: {
    minWidth: spacing.xs,
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
