import { VALUE_RANGES, type Portfolio, type ValueRange } from '@keelson/core/api/portfolio';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RangePills } from '@/components/charts/RangePills';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';

import { useValueHistory } from '../../hooks/usePortfolio';
import type { ChartPoint } from '../../valueChart';
import { CHART_HEIGHT, ValueChart, ValueChartSkeleton } from './ValueChart';
import { ValueHeadline } from './ValueHeadline';

type ValueOverviewProps = { portfolio: Portfolio };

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
      <RangePills ranges={VALUE_RANGES} value={range} onChange={setRange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chartArea: { minHeight: CHART_HEIGHT },
});
