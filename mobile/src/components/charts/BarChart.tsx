import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as KitBarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { GestureDetector } from 'react-native-gesture-handler';
import { Rect } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import { Row } from '../Flex';
import { useLayoutSize } from '../useLayoutSize';
import { AxisLabel } from './AxisLabel';
import { CHART_THEME, createChartRows, formatEmptyLabel, getSeriesKey } from './chartKit';
import {
  clampIndex,
  createPlotScale,
  getValueDomain,
  type ChartValues,
  type ValueDomain,
} from './plotGeometry';
import { useScrubGesture, type ScrubListener } from './useScrubGesture';

type BarSeries = { values: ChartValues; color: string };

type BarChartProps = {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  /** One short label per group of bars. */
  labels: readonly string[];
  /** Each has one value per label. Negative values hang below the zero line. */
  series: readonly BarSeries[];
  mode?: 'grouped' | 'stacked';
  height?: number;
  /** Enables scrubbing. Gets the index of the group under the finger, then null when it lifts. */
  onScrub?: ScrubListener;
};

// chart-kit has no padding option and keeps this much around a plot without labels.
const KIT_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

export function BarChart({
  summary,
  labels,
  series,
  mode = 'grouped',
  height = 110,
  onScrub,
}: BarChartProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const domain = getBarDomain(series, mode === 'stacked');
  const zeroY = createPlotScale(labels.length, domain, width, height).getY(0);
  const { gesture, selectedIndex } = useScrubGesture(
    (x) => clampIndex(Math.floor((x / width) * labels.length), labels.length),
    onScrub,
  );

  function renderBar({ bar }: BarChartRenderBarProps): ReactElement {
    const isDimmed = selectedIndex !== null && selectedIndex !== bar.dataIndex;
    return (
      <Rect
        key={bar.key}
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={bar.height}
        rx={3}
        fill={bar.color}
        opacity={isDimmed ? 0.35 : 1}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} style={styles.chart} onLayout={onLayout}>
        <View aria-hidden style={[styles.frame, { height }]}>
          {domain[0] < 0 && <View style={[styles.zeroLine, { top: zeroY }]} />}
          {width > 0 && (
            <View style={styles.plot}>
              <KitBarChart
                data={createChartRows(series)}
                xKey="index"
                series={series.map(({ color }, index) => ({ yKey: getSeriesKey(index), color }))}
                mode={mode}
                width={width + KIT_PADDING.left + KIT_PADDING.right}
                height={height + KIT_PADDING.top + KIT_PADDING.bottom}
                theme={CHART_THEME}
                yDomain={domain}
                barWidthRatio={0.78}
                legend={false}
                formatYLabel={formatEmptyLabel}
                showXAxisLabels={false}
                showYAxisLabels={false}
                showHorizontalGridLines={false}
                renderBar={renderBar}
              />
            </View>
          )}
        </View>
        <Row gap="none">
          {labels.map((label, index) => (
            <AxisLabel
              key={index}
              align="center"
              color={index === selectedIndex ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {label}
            </AxisLabel>
          ))}
        </Row>
      </View>
    </GestureDetector>
  );
}

/** Includes zero. A stack's positive and negative values each add up on their own side. */
function getBarDomain(series: readonly BarSeries[], isStacked: boolean): ValueDomain {
  if (!isStacked) return getValueDomain([0, ...series.flatMap(({ values }) => values)]);
  const stackEnds = (series[0]?.values ?? []).flatMap((_, index) => {
    const stack = series.map(({ values }) => values[index] ?? 0);
    return [
      stack.reduce((total, value) => total + Math.min(value, 0), 0),
      stack.reduce((total, value) => total + Math.max(value, 0), 0),
    ];
  });
  return getValueDomain(stackEnds);
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  plot: { position: 'absolute', top: -KIT_PADDING.top, left: -KIT_PADDING.left },
  zeroLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.track },
  label: { flex: 1 },
});
