import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';

import { Text } from '../Text';

type LegendMarkerProps = { color: string; isDashed?: boolean };
type LegendProps = { items: readonly (LegendMarkerProps & { label: string })[] };

export function Legend({ items }: LegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, isDashed }) => (
        <View key={label} style={styles.item}>
          <LegendMarker color={color} isDashed={isDashed} />
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LegendMarker({ color, isDashed = false }: LegendMarkerProps): ReactElement {
  const fill = { backgroundColor: color };
  if (!isDashed) return <View style={[styles.dot, fill]} />;
  return (
    <View style={styles.dashes}>
      <View style={[styles.dash, fill]} />
      <View style={[styles.dash, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 5, height: 2 },
});
