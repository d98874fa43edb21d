import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Row } from '../Flex';
import { AxisLabel } from './AxisLabel';

type AllocationBarProps = {
  /** What the bar shows, in a sentence, for screen readers. */
  summary: string;
  /** Widths are proportional to `value`. */
  segments: readonly { value: number; color: string }[];
  /** A short word before the bar, such as "Now". Bars with labels line up. */
  label?: string;
};

export function AllocationBar({ summary, segments, label }: AllocationBarProps): ReactElement {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = visibleSegments.reduce((sum, { value }) => sum + value, 0);
  return (
    <Row accessible role="img" aria-label={summary} gap="xs">
      {label !== undefined && (
        <AxisLabel weight="medium" style={styles.label}>
          {label}
        </AxisLabel>
      )}
      <View style={[styles.bar, total === 0 && styles.emptyBar]}>
        {visibleSegments.map(({ value, color }, index) => (
          <View
            key={index}
            style={[styles.segment, { flex: (value / total) * 100, backgroundColor: color }]}
          />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: 50 },
  bar: { flex: 1, height: 10, flexDirection: 'row', gap: 2, borderRadius: 3 },
  emptyBar: { backgroundColor: colors.track },
  segment: { minWidth: 3, borderRadius: 3 },
});
