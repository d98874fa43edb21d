import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as KitLineChart, type LineChartSeries } from 'react-native-chart-kit/v2';

import {
  CHART_THEME,
  createChartRows,
  formatEmptyLabel,
  getSeriesKey,
  type ChartRow,
} from './chartKit';
import type { ChartValues, ValueDomain } from './plotGeometry';

export type LineSeries = {
  /** One value per x position; null leaves a gap. All series have the same length. */
  values: ChartValues;
  color: string;
  /** `line` has no gradient under it. `dashed` is for a muted, hypothetical series. */
  variant?: 'area' | 'line' | 'dashed';
};

type LinePlotProps = {
  series: readonly LineSeries[];
  domain: ValueDomain;
  width: number;
  height: number;
};

// chart-kit has no padding option and keeps this much around a plot without labels.
const KIT_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };

/** Draws `series` over exactly `width` by `height` points. */
export function LinePlot({ series, domain, width, height }: LinePlotProps): ReactElement {
  return (
    <View style={styles.plot}>
      <KitLineChart
        data={createChartRows(series)}
        xKey="index"
        series={series.map(createKitSeries)}
        width={width + KIT_PADDING.left + KIT_PADDING.right}
        height={height + KIT_PADDING.top + KIT_PADDING.bottom}
        theme={CHART_THEME}
        yDomain={domain}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={formatEmptyLabel}
        formatYLabel={formatEmptyLabel}
      />
    </View>
  );
}

function createKitSeries(
  { color, variant = 'area' }: LineSeries,
  seriesIndex: number,
): LineChartSeries<ChartRow> {
  const isDashed = variant === 'dashed';
  return {
    yKey: getSeriesKey(seriesIndex),
    color,
    strokeWidth: isDashed ? 1.5 : 2,
    strokeDasharray: isDashed ? [5, 2.5] : undefined,
    area: variant !== 'line',
    areaFill: { fromColor: color, toColor: color, fromOpacity: 0.28, toOpacity: 0 },
  };
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: -KIT_PADDING.top, left: -KIT_PADDING.left },
});
