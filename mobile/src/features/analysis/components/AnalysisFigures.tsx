import { formatMetric } from '@keelson/core/analysis/formatMetric';
import type { AnalysisChart, BarsChart, Finding, MetricFormat } from '@keelson/core/api/analysis';
import { formatAbbreviatedUsd, formatUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarList } from '@/components/charts/BarList';
import { Column, Row } from '@/components/Flex';
import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { AllocationBars } from '@/features/planning/components/AllocationBars';
import { colors } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

import { CorrelationGrid } from './CorrelationGrid';
import { ReturnComparison } from './ReturnComparison';

type AnalysisFiguresProps = Pick<Finding, 'metrics' | 'chart'>;

const MIN_WHOLE_DOLLAR_AMOUNT = 100;
const MIN_ABBREVIATED_AMOUNT = 1_000_000;

/** The chart and tiles of a finding, shared by the check-up and the chat. */
export function AnalysisFigures({ metrics, chart }: AnalysisFiguresProps): ReactElement {
  return (
    <>
      {chart && renderChart(chart)}
      {metrics.length > 0 && (
        <TileGrid>
          {metrics.map(({ label, value, format, term }) => (
            <LabeledValue
              key={label}
              label={label}
              term={term}
              value={formatMetric(value, format)}
              valueColor={isSignedFormat(format) ? getChangeColor(value) : 'text'}
            />
          ))}
        </TileGrid>
      )}
    </>
  );
}

function renderChart(chart: AnalysisChart): ReactElement {
  switch (chart.kind) {
    case 'bars':
      return <MarkedBars chart={chart} />;
    case 'returns':
      return <ReturnComparison chart={chart} />;
    case 'correlations':
      return <CorrelationGrid chart={chart} />;
    case 'allocation': {
      const currentRows = chart.current ? [{ label: 'Now', allocation: chart.current }] : [];
      return (
        <AllocationBars rows={[...currentRows, { label: 'Target', allocation: chart.target }]} />
      );
    }
  }
}

function MarkedBars({ chart: { rows, format, marker_label } }: { chart: BarsChart }): ReactElement {
  const maxMagnitude = Math.max(...rows.map(({ value }) => Math.abs(value)));
  return (
    <Column>
      <BarList
        color={isSignedFormat(format) ? undefined : 'primary'}
        bars={rows.map(({ label, value, marker, is_flagged }) => ({
          label,
          value,
          marker,
          valueText: formatBarValue(value, format, maxMagnitude),
          color: is_flagged ? 'warning' : undefined,
        }))}
      />
      {rows.some(({ marker }) => marker !== undefined) && (
        <Row>
          <View style={styles.marker} />
          <Text variant="caption" style={styles.markerLabel}>
            {marker_label}
          </Text>
        </Row>
      )}
    </Column>
  );
}

/** Dollar figures in one chart share a precision, and shorten so that the bars keep their width. */
function formatBarValue(value: number, format: MetricFormat, maxMagnitude: number): string {
  const isUsd = format === 'usd' || format === 'signed_usd';
  if (!isUsd || maxMagnitude < MIN_WHOLE_DOLLAR_AMOUNT) return formatMetric(value, format);
  const sign = format === 'signed_usd' && value > 0 ? '+' : '';
  return (
    sign +
    (maxMagnitude < MIN_ABBREVIATED_AMOUNT ? formatUsd(value, 0) : formatAbbreviatedUsd(value))
  );
}

function isSignedFormat(format: MetricFormat): boolean {
  return format === 'signed_pct' || format === 'signed_usd';
}

const styles = StyleSheet.create({
  marker: { width: 2, height: 12, borderRadius: 1, backgroundColor: colors.text },
  markerLabel: { flex: 1 },
});
