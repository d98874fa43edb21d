import type { CalculatorId } from '@keelson/core/api/calculators';
import {
  CALCULATOR_CATALOG,
  resolveCalculatorInputs,
} from '@keelson/core/calculators/calculatorCatalog';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { CALCULATOR_VIEWS } from './calculatorViews';

type CalculatorTileProps = { calculator: CalculatorId };

const PREVIEW_HEIGHT = 40;

export function CalculatorTile({ calculator }: CalculatorTileProps): ReactElement {
  const { title } = CALCULATOR_CATALOG[calculator];
  return (
    <Card
      accessibilityLabel={`${title} calculator`}
      style={styles.tile}
      onPress={() => router.push(`/calculators/${calculator}`)}
    >
      <ChartPreview calculator={calculator} />
      <Text variant="bodySmall" weight="semibold" color="text">
        {title}
      </Text>
    </Card>
  );
}

/** The calculator's chart at its default inputs, without labels or gestures. */
function ChartPreview({ calculator }: CalculatorTileProps): ReactElement {
  const { bars, series } = CALCULATOR_VIEWS[calculator].presentOutput(
    resolveCalculatorInputs(calculator),
  );
  const maxTotal = Math.max(
    ...bars.map(({ amounts }) => amounts.reduce((sum, amount) => sum + amount)),
  );
  return (
    <View style={styles.preview}>
      {bars.map(({ label, amounts }) => (
        <View key={label} style={styles.bar}>
          {series.map(({ color }, index) => (
            <View
              key={color}
              style={{
                height: ((amounts[index] ?? 0) / maxTotal) * PREVIEW_HEIGHT,
                backgroundColor: color,
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 148, padding: spacing.md },
  preview: { height: PREVIEW_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, flexDirection: 'column-reverse', borderRadius: 3, overflow: 'hidden' },
});
