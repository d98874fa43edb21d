import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { getValueDomain, type ValueDomain } from './plotGeometry';

type Bar = {
  label: string;
  value: number;
  valueText: string;
  /** Replaces the list's colour, for the bar and its figure. */
  color?: ColorName;
  /** A tick on the same scale, such as a limit. */
  marker?: number;
};

type BarListProps = {
  bars: readonly Bar[];
  /** Defaults to gain or loss, by each value's sign. */
  color?: ColorName;
  /** Puts each label and figure above its bar, as happens anyway when they leave it no room. */
  isStacked?: boolean;
};

type BarTrackProps = Pick<Bar, 'value' | 'marker'> & { color: ColorName; domain: ValueDomain };

const LABEL_CHARACTER_WIDTH = 7;
const VALUE_CHARACTER_WIDTH = 9;
const TEXT_PADDING = 22;
const MIN_TRACK_WIDTH = 80;
/** The gutters, the padding of a card and the gaps of a row. */
const HORIZONTAL_SPACING = 2 * (spacing.gutter + spacing.lg + spacing.sm);

/** Labelled horizontal bars on one scale, for a Card. */
export function BarList({ bars, color, isStacked = false }: BarListProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const domain = getValueDomain([0, ...bars.flatMap(({ value, marker = 0 }) => [value, marker])]);
  const labelWidth =
    fontScale *
    estimateColumnWidth(
      bars.map(({ label }) => label),
      LABEL_CHARACTER_WIDTH,
    );
  const valueWidth =
    fontScale *
    estimateColumnWidth(
      bars.map(({ valueText }) => valueText),
      VALUE_CHARACTER_WIDTH,
    );
  const isInline =
    !isStacked && width - HORIZONTAL_SPACING - labelWidth - valueWidth >= MIN_TRACK_WIDTH;

  return (
    <Column gap={isInline ? 'sm' : 'md'}>
      {bars.map((bar, index) => {
        const signColor = getChangeColor(bar.value);
        const track = <BarTrack {...bar} color={bar.color ?? color ?? signColor} domain={domain} />;
        return (
          <Column key={index} accessible gap="xs">
            <Row>
              <Text
                variant="bodySmall"
                color="textBody"
                style={isInline ? { minWidth: labelWidth } : styles.fill}
              >
                {bar.label}
              </Text>
              {isInline && <View style={styles.fill}>{track}</View>}
              <Text
                variant="bodyStrong"
                color={bar.color ?? (color ? 'text' : signColor)}
                align="right"
                isTabular
                style={isInline && { minWidth: valueWidth }}
              >
                {bar.valueText}
              </Text>
            </Row>
            {!isInline && track}
          </Column>
        );
      })}
    </Column>
  );
}

/** Among gains, a loss extends left of zero. Losses alone extend right, like any other bar. */
function BarTrack({ value, marker, color, domain: [min, max] }: BarTrackProps): ReactElement {
  const getOffsetPct = (point: number): number =>
    (100 * (max > 0 ? point - min : -point)) / (max - min);
  const [zeroPct, valuePct] = [getOffsetPct(0), getOffsetPct(value)];

  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          {
            left: `${Math.min(zeroPct, valuePct)}%`,
            width: `${Math.abs(valuePct - zeroPct)}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
      {marker !== undefined && (
        <View style={[styles.marker, { left: `${getOffsetPct(marker)}%` }]} />
      )}
    </View>
  );
}

function estimateColumnWidth(texts: string[], characterWidth: number): number {
  return Math.max(0, ...texts.map((text) => text.length)) * characterWidth + TEXT_PADDING;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { position: 'absolute', height: '100%', minWidth: 3, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
});
