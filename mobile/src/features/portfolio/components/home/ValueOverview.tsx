import { VALUE_RANGES, type Portfolio, type ValueRange } from '@keelson/core/api/portfolio';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SegmentedPills } from '@/components/SegmentedPills';

import { useValueHistory } from '../../hooks/usePortfolio';
import type { ChartPoint } from '../../valueChart';
import { CHART_HEIGHT, ValueChart, ValueChartSkeleton } from './ValueChart';
import { ValueHeadline } from './ValueHeadline';

type ValueOverviewProps = { portfolio: Portfolio };

const RANGE_OPTIONS = VALUE_RANGES.map((range) => ({ value: range, label: range }));

export function ValueOverview({ portfolio }: ValueOverviewProps): ReactElement {
  const [range, setRange] = useState<ValueRange>('1Y');
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();
  const historyQuery = useValueHistory(portfolio.id, range);

  return (
    <Column gap="sm">
      <ValueHeadline portfolio={portfolio} selectedPoint={selectedPoint} />
      <Column justify="center" style={styles.chartArea}>
        <QueryView query={historyQuery} skeleton={<ValueChartSkeleton />} isCompact>
          {(history) => (
            <ValueChart
              history={history}
              selectedPoint={selectedPoint}
              onSelect={setSelectedPoint}
            />
          )}
        </QueryView>
      </Column>
      <SegmentedPills
        label="Chart range"
        variant="bare"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chartArea: { minHeight: CHART_HEIGHT },
});
