import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Polygon } from 'react-native-svg';

import { colors, radii, spacing } from '@/theme/tokens';

import { Column, Row } from '../Flex';
import { useHasLargeText } from '../useHasLargeText';
import { useLayoutSize } from '../useLayoutSize';
import { AxisLabel } from './AxisLabel';
import { LinePlot, type LineSeries } from './LinePlot';
import {
  clampIndex,
  createPlotScale,
  findLabelPlacement,
  getValueDomain,
  projectPoints,
  type PlotScale,
} from './plotGeometry';
import { useScrubGesture, type ScrubListener } from './useScrubGesture';

/** A shaded range, such as the 10th to 90th percentile. Overlapping bands darken. */
type Band = { lower: readonly number[]; upper: readonly number[]; color: string };
type ReferenceLine = { value: number; label?: string };

type LineChartProps = {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  series: readonly LineSeries[];
  bands?: readonly Band[];
  /** A dashed horizontal line, such as the opening value or a goal. */
  referenceLine?: ReferenceLine;
  /** A few labels, spread evenly from the first point to the last. */
  xLabels?: readonly string[];
  height?: number;
  /** Enables scrubbing. Gets the index under the finger, then null when it lifts. */
  onScrub?: ScrubListener;
};

type GuidesProps = Pick<LineChartProps, 'series' | 'referenceLine'> & {
  bands: readonly Band[];
  scale: PlotScale;
  width: number;
  height: number;
};
type MarkersProps = Pick<LineChartProps, 'series'> & { scale: PlotScale; index: number };

const DOT_SIZE = 9;
/** Room around the plot for the dot at an extreme value. */
const PLOT_INSET = 6;
const NO_BANDS: readonly Band[] = [];

export function LineChart({
  summary,
  series,
  bands = NO_BANDS,
  referenceLine,
  xLabels,
  height = 140,
  onScrub,
}: LineChartProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const hasLargeText = useHasLargeText();
  const plotWidth = width - PLOT_INSET;
  const plotHeight = height - PLOT_INSET * 2;
  const pointCount = series[0]?.values.length ?? 0;
  const domain = getValueDomain([
    ...series.flatMap(({ values }) => values),
    ...bands.flatMap(({ lower, upper }) => [...lower, ...upper]),
    referenceLine?.value ?? null,
  ]);
  const scale = createPlotScale(pointCount, domain, plotWidth, plotHeight);
  const { gesture, selectedIndex } = useScrubGesture(
    (x) => clampIndex(Math.round((x / plotWidth) * (pointCount - 1)), pointCount),
    onScrub,
  );

  return (
    <Column gap="xs">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          style={[styles.frame, { height }]}
          onLayout={onLayout}
        >
          {width > 0 && (
            <View aria-hidden style={styles.plot}>
              <Guides
                series={series}
                bands={bands}
                referenceLine={referenceLine}
                scale={scale}
                width={width}
                height={height}
              />
              <LinePlot series={series} domain={domain} width={plotWidth} height={plotHeight} />
              {selectedIndex !== null && (
                <View style={[styles.cursor, { left: scale.getX(selectedIndex) }]} />
              )}
              <Markers series={series} scale={scale} index={selectedIndex ?? pointCount - 1} />
            </View>
          )}
        </View>
      </GestureDetector>
      {xLabels && (
        <Row aria-hidden justify="space-between">
          {(hasLargeText ? [xLabels[0], xLabels.at(-1)] : xLabels).map((label, index) => (
            <AxisLabel key={index}>{label}</AxisLabel>
          ))}
        </Row>
      )}
    </Column>
  );
}

function Guides({ series, bands, referenceLine, scale, width, height }: GuidesProps): ReactElement {
  const lineY = scale.getY(referenceLine?.value ?? 0);
  const { edge, side } = findLabelPlacement(series[0]?.values ?? [], scale, lineY, [
    -PLOT_INSET,
    height - PLOT_INSET,
  ]);
  const labelPosition =
    side === 'above'
      ? { [edge]: 0, bottom: height - PLOT_INSET * 2 - lineY + spacing.xs }
      : { [edge]: 0, top: lineY + spacing.xs };
  return (
    <>
      <Svg width={width} height={height} style={styles.guides}>
        <G transform={`translate(0 ${PLOT_INSET})`}>
          {bands.map(({ lower, upper, color }, index) => {
            const outline = [
              ...projectPoints(upper, scale),
              ...projectPoints(lower, scale).reverse(),
            ];
            return <Polygon key={index} points={outline.join(' ')} fill={color} opacity={0.16} />;
          })}
          {referenceLine && (
            <Line
              x1={0}
              x2={width}
              y1={lineY}
              y2={lineY}
              stroke={colors.textSecondary}
              strokeOpacity={referenceLine.label ? 1 : 0.45}
              strokeDasharray="3 4"
            />
          )}
        </G>
      </Svg>
      {referenceLine?.label !== undefined && (
        <AxisLabel color="text" weight="semibold" style={[styles.referenceLabel, labelPosition]}>
          {referenceLine.label}
        </AxisLabel>
      )}
    </>
  );
}

function Markers({ series, scale, index }: MarkersProps): ReactElement {
  return (
    <>
      {series.map(({ values, color }, seriesIndex) => {
        const value = values[index] ?? null;
        if (value === null) return null;
        const position = { left: scale.getX(index), top: scale.getY(value) };
        return (
          <View key={seriesIndex} style={[styles.dot, position, { backgroundColor: color }]} />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  plot: { flex: 1, marginVertical: PLOT_INSET, pointerEvents: 'none' },
  guides: { position: 'absolute', top: -PLOT_INSET },
  referenceLabel: {
    position: 'absolute',
    zIndex: 1,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  cursor: {
    position: 'absolute',
    top: -PLOT_INSET,
    bottom: -PLOT_INSET,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.textSecondary,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.pill,
  },
});
