import type { ValueHistory } from '@keelson/core/api/portfolio';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeText } from '@/components/ChangeText';
import { Legend } from '@/components/charts/Legend';
import { LineChart } from '@/components/charts/LineChart';
import { Column, Row } from '@/components/Flex';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';
import { colors, spacing } from '@/theme/tokens';

import {
  buildChartSeries,
  describeReturnPeriod,
  hasReturn,
  listChartPoints,
  summarizeChart,
  type ChartPoint,
} from '../../valueChart';

type ReturnComparisonProps = { history: ValueHistory; selectedPoint: ChartPoint | undefined };

type ValueChartProps = ReturnComparisonProps & {
  onSelect: (point: ChartPoint | undefined) => void;
};

export const CHART_HEIGHT = 140;
const ESTIMATE_LEGEND = [
  { label: 'Today’s holdings at past prices', color: colors.textSecondary, isDashed: true },
];

export function ValueChart({ history, selectedPoint, onSelect }: ValueChartProps): ReactElement {
  const points = listChartPoints(history);
  const hasEstimate = history.estimated_points.length > 0;
  const [firstPoint, secondPoint] = points;
  if (!firstPoint || !secondPoint) {
    return <Notice icon="lineChart" message="Your chart starts today and grows with each day." />;
  }

  return (
    <Column gap="sm">
      <LineChart
        summary={summarizeChart(history)}
        series={buildChartSeries(history)}
        referenceLine={hasEstimate ? undefined : { value: firstPoint.value }}
        height={CHART_HEIGHT}
        onScrub={(index) => onSelect(index === null ? undefined : points[index])}
      />
      {hasEstimate && <Legend items={ESTIMATE_LEGEND} />}
      <ReturnComparison history={history} selectedPoint={selectedPoint} />
    </Column>
  );
}

export function ValueChartSkeleton(): ReactElement {
  return (
    <Column gap="sm">
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton height={17} />
    </Column>
  );
}

function ReturnComparison({ history, selectedPoint }: ReturnComparisonProps): ReactElement {
  if (history.points.length === 1) {
    return <Text variant="caption">Your return, next to the S&P 500’s, counts from today.</Text>;
  }
  const shownPoint = selectedPoint ?? history.points.at(-1);
  const returns = shownPoint && hasReturn(shownPoint) ? shownPoint : undefined;
  return (
    <Row justify="space-between" isWrapping style={styles.comparison}>
      <Text variant="caption">{describeReturnPeriod(history)}</Text>
      <Row gap="md" isWrapping style={styles.returns}>
        <Text variant="caption">
          {history.includes_dividends ? <Term name="Total return">Return</Term> : 'Price change'}{' '}
          <ChangeText variant="caption" weight="bold" pct={returns?.return_pct} />
        </Text>
        <Text variant="caption">
          <Term name="S&P 500" />{' '}
          <ChangeText variant="caption" weight="bold" pct={returns?.benchmark_return_pct} />
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  comparison: { rowGap: spacing.xs },
  returns: { flexShrink: 1, rowGap: spacing.xs },
});
