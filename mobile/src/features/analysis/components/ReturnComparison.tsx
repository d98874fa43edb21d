import type { ReturnsChart } from '@keelson/core/api/analysis';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import { type ReactElement, useState } from 'react';

import { Legend } from '@/components/charts/Legend';
import { LineChart } from '@/components/charts/LineChart';
import { Column } from '@/components/Flex';
import { Text } from '@/components/Text';
import { colors } from '@/theme/tokens';

type ReturnComparisonProps = { chart: ReturnsChart };

export function ReturnComparison({
  chart: { points },
}: ReturnComparisonProps): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [firstPoint] = points;
  const point = points.at(selectedIndex ?? -1);
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || !point) return null;
  const portfolioLabel = `Your portfolio ${formatSignedPct(point.return_pct)}`;
  const benchmarkLabel = `S&P 500 ${formatSignedPct(point.benchmark_return_pct)}`;

  return (
    <Column>
      <Column gap="xs">
        <Text variant="label">{`Return by ${formatCalendarDate(point.date, 'monthDayYear')}`}</Text>
        <Legend
          items={[
            { label: portfolioLabel, color: colors.primary },
            { label: benchmarkLabel, color: colors.textSecondary },
          ]}
        />
      </Column>
      <LineChart
        summary={`${portfolioLabel}, ${benchmarkLabel}`}
        height={140}
        series={[
          {
            values: points.map(({ return_pct }) => return_pct),
            color: colors.primary,
            variant: 'area',
          },
          {
            values: points.map(({ benchmark_return_pct }) => benchmark_return_pct),
            color: colors.textSecondary,
            variant: 'line',
          },
        ]}
        referenceLine={{ value: 0 }}
        xLabels={[firstPoint, lastPoint].map(({ date }) =>
          formatCalendarDate(date, 'monthDayYear'),
        )}
        onScrub={setSelectedIndex}
      />
    </Column>
  );
}
