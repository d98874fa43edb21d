import type { LessonChart } from '@keelson/core/api/lessonChart';
import { formatChartValue } from '@keelson/core/lessons/chartValues';
import type { ReactElement } from 'react';

import { BarList } from '@/components/charts/BarList';
import { Column } from '@/components/Flex';
import { HeadlineFigure } from '@/components/HeadlineFigure';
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
        <HeadlineFigure label={title} value={headline} />
      )}
      <BarList
        isStacked
        color="primary"
        bars={bars.map((bar) => ({ ...bar, valueText: formatChartValue(bar.value, format) }))}
      />
    </Column>
  );
}
