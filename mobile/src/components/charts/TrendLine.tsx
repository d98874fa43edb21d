import { useId, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Defs, G, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { colors } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

import { useLayoutSize } from '../useLayoutSize';
import { createPlotScale, getValueDomain, projectPoints } from './plotGeometry';

type TrendLineProps = {
  values: readonly number[];
  width?: DimensionValue;
  height?: number;
  hasArea?: boolean;
};

const STROKE_WIDTH = 1.5;

/** A tiny decorative line beside a figure, in plain SVG since a list draws many. */
export function TrendLine({
  values,
  width = 56,
  height = 22,
  hasArea = false,
}: TrendLineProps): ReactElement {
  const gradientId = useId();
  const { width: measuredWidth, onLayout } = useLayoutSize();
  const plotWidth = typeof width === 'number' ? width : measuredWidth;
  const stroke = colors[getChangeColor((values.at(-1) ?? 0) - (values[0] ?? 0))];
  const lineHeight = (hasArea ? height * 0.75 : height) - STROKE_WIDTH * 2;
  const scale = createPlotScale(values.length, getValueDomain(values), plotWidth, lineHeight);
  const points = projectPoints(values, scale).join(' ');

  return (
    <View aria-hidden style={{ width, height }} onLayout={onLayout}>
      {plotWidth > 0 && values.length > 1 && (
        <Svg width={plotWidth} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={stroke} stopOpacity={0.3} />
              <Stop offset="1" stopColor={stroke} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <G transform={`translate(0 ${STROKE_WIDTH})`}>
            {hasArea && (
              <Polygon
                points={`0,${height} ${points} ${plotWidth},${height}`}
                fill={`url(#${gradientId})`}
              />
            )}
            <Polyline
              points={points}
              fill="none"
              stroke={stroke}
              strokeWidth={STROKE_WIDTH}
              strokeLinejoin="round"
            />
          </G>
        </Svg>
      )}
    </View>
  );
}
