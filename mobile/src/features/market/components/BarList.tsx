import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';
import { type ColorName, colors, radii } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

type BarListProps = {
  bars: readonly { label: string; value: number; valueText: string }[];
  /** Defaults to gain or loss, by each value's sign. */
  color?: ColorName;
};

/** Labelled horizontal bars on one scale. Negative values extend left of the zero line. */
export function BarList({ bars, color }: BarListProps): ReactElement {
  const minValue = Math.min(0, ...bars.map(({ value }) => value));
  const valueSpan = Math.max(0, ...bars.map(({ value }) => value)) - minValue || 1;
  const getWidth = (value: number): `${number}%` => `${(100 * value) / valueSpan}%`;

  return (
    <Column gap="sm">
      {bars.map(({ label, value, valueText }) => (
        <Row key={label} accessible>
          <Text variant="bodySmall" color="textBody" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  left: getWidth(Math.min(value, 0) - minValue),
                  width: getWidth(Math.abs(value)),
                  backgroundColor: colors[color ?? getChangeColor(value)],
                },
              ]}
            />
          </View>
          <View style={styles.value}>
            <FittedText
              variant="bodyStrong"
              color={color ? 'text' : getChangeColor(value)}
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

const styles = StyleSheet.create({
  label: { width: 92 },
  track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  bar: { position: 'absolute', height: '100%', minWidth: 3, borderRadius: radii.pill },
  value: { width: 68 },
});
