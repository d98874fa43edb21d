import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

import { FittedText } from '../FittedText';
import { Column, Row } from '../Flex';

const LABEL_CHARACTER_WIDTH = 7;
const VALUE_CHARACTER_WIDTH = 9;
const TEXT_PADDING = 22;
const MAX_TEXT_WIDTH = 104;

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
};

/** Labelled horizontal bars on one scale. Negative values extend left of the zero line. */
export function BarList({ bars, color }: BarListProps): ReactElement {
  const values = bars.flatMap(({ value, marker = 0 }) => [value, marker]);
  const minValue = Math.min(0, ...values);
  const valueSpan = Math.max(0, ...values) - minValue || 1;
  const getWidth = (value: number): `${number}%` => `${(100 * value) / valueSpan}%`;
  const labelWidth = estimateColumnWidth(
    bars.map(({ label }) => label),
    LABEL_CHARACTER_WIDTH,
  );
  const valueWidth = estimateColumnWidth(
    bars.map(({ valueText }) => valueText),
    VALUE_CHARACTER_WIDTH,
  );

  return (
    <Column gap="sm">
      {bars.map(({ label, value, valueText, marker, color: barColor }) => (
        <Row key={label} accessible>
          <View style={{ width: labelWidth }}>
            <FittedText variant="bodySmall" color="textBody">
              {label}
            </FittedText>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  left: getWidth(Math.min(value, 0) - minValue),
                  width: getWidth(Math.abs(value)),
                  backgroundColor: colors[barColor ?? color ?? getChangeColor(value)],
                },
              ]}
            />
            {marker !== undefined && (
              <View style={[styles.marker, { left: getWidth(marker - minValue) }]} />
            )}
          </View>
          <View style={{ width: valueWidth }}>
            <FittedText
              variant="bodyStrong"
              color={barColor ?? (color ? 'text' : getChangeColor(value))}
              align="right"
              isTabular
            >
              {valueText}
            </FittedText>
          </View>
        </Row>
      ))}
    </Column>
  );
}

function estimateColumnWidth(texts: string[], characterWidth: number): number {
  return Math.min(
    Math.max(0, ...texts.map((text) => text.length)) * characterWidth + TEXT_PADDING,
    MAX_TEXT_WIDTH,
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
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
