import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Legend } from '@/components/charts/Legend';
import { FittedText } from '@/components/FittedText';
import { Text } from '@/components/Text';

import type { CalculatorOutput } from './calculatorOutput';

type CalculatorChartProps = { label: string; output: CalculatorOutput; height: number };

export function CalculatorChart({ label, output, height }: CalculatorChartProps): ReactElement {
  const { result, series, bars, isWarning } = output;
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const reading = (scrubIndex === null ? undefined : bars[scrubIndex]) ?? result;
  const summary = bars.map(({ headline, caption }) => `${headline} ${caption}`).join('; ');

  return (
    <>
      <View accessible aria-live="polite">
        <Text variant="label">{label}</Text>
        <FittedText variant="hero" color={isWarning ? 'warning' : 'text'} isTabular>
          {reading.headline}
        </FittedText>
        <Text variant="bodySmall">{reading.caption}</Text>
      </View>
      <BarChart
        mode="stacked"
        height={height}
        summary={summary}
        labels={bars.map((bar) => bar.label)}
        series={series.map(({ color }, index) => ({
          color,
          values: bars.map(({ amounts }) => amounts[index] ?? 0),
        }))}
        onScrub={setScrubIndex}
      />
      <Legend
        items={series.map((item, index) => ({
          color: item.color,
          label: `${item.label} ${formatAmount(reading.amounts[index] ?? 0)}`,
        }))}
      />
    </>
  );
}
