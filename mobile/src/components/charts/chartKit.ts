import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { colors } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import type { ChartValues } from './plotGeometry';

export type ChartRow = Record<string, number | null>;

export const CHART_THEME: CartesianChartTheme = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textSecondary,
  typography: { fontFamily: fontFamilies.medium },
};

/** The charts draw their own labels, as text that follows the system text size. */
export function formatEmptyLabel(): string {
  return '';
}

export function getSeriesKey(seriesIndex: number): string {
  return `series${seriesIndex}`;
}

/** Transposes `series` into chart-kit's rows, which hold `index` and one value per series. */
export function createChartRows(series: readonly { values: ChartValues }[]): ChartRow[] {
  return (series[0]?.values ?? []).map((_, index) => ({
    index,
    ...Object.fromEntries(
      series.map(({ values }, seriesIndex) => [getSeriesKey(seriesIndex), values[index] ?? null]),
    ),
  }));
}
