import type { InflationReading } from '@keelson/core/api/market';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct } from '@keelson/core/formatting/numbers';
import { FED_INFLATION_TARGET_PCT } from '@keelson/core/market/marketSummary';
import { downsampleSeries } from '@keelson/core/market/performance';
import { type ReactElement, useState } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';
import { colors } from '@/theme/tokens';

type InflationChartProps = { readings: readonly InflationReading[] };

export function InflationChart({ readings }: InflationChartProps): ReactElement | null {
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const reading = readings.at(scrubIndex ?? -1);
  if (!reading) return null;
  const values = readings.map(({ annual_pct }) => annual_pct);

  return (
    <Column gap="sm">
      <Row align="baseline" isWrapping>
        <Text variant="title" isTabular>
          {formatPct(reading.annual_pct)}
        </Text>
        <Text variant="bodySmall">{`in the year to ${formatCalendarDate(reading.date, 'monthYear')}`}</Text>
      </Row>
      {readings.length > 1 && (
        <LineChart
          summary={`Yearly inflation went from ${formatPct(values[0] ?? null)} to ${formatPct(values.at(-1) ?? null)}.`}
          series={[{ values, color: colors.primary, variant: 'area' }]}
          referenceLine={{
            value: FED_INFLATION_TARGET_PCT,
            label: `Fed’s goal ${FED_INFLATION_TARGET_PCT}%`,
          }}
          xLabels={downsampleSeries(readings, 3).map(({ date }) =>
            formatCalendarDate(date, 'monthYear'),
          )}
          height={100}
          onScrub={setScrubIndex}
        />
      )}
    </Column>
  );
}
