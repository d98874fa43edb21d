import type { LessonChart } from '@keelson/core/api/lessonChart';
import { formatChartValue } from '@keelson/core/lessons/chartValues';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarList } from '@/components/charts/BarList';
import { FittedText } from '@/components/FittedText';
import { Column } from '@/components/Flex';
import { Text } from '@/components/Text';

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
      <BarList
        isStacked
        color="primary"
        bars={bars.map((bar) => ({ ...bar, valueText: formatChartValue(bar.value, format) }))}
      />
    </Column>
  );
}
