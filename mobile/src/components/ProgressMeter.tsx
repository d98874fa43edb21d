import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '@/theme/tokens';

type ProgressMeterProps = {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1; values outside are clamped. */
  fraction: number;
  color?: ColorName;
  height?: number;
};

export function ProgressMeter({
  label,
  fraction,
  color = 'primary',
  height = 6,
}: ProgressMeterProps): ReactElement {
  const filledPct = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filledPct}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${filledPct}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
