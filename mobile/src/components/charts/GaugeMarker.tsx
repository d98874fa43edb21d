import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

type GaugeMarkerProps = {
  /** From 0 at the parent's left edge to 1 at its right. */
  position: number;
};

const WIDTH = 8;

/** A tick across a horizontal track. Unlike a slider's thumb, it does not look draggable. */
export function GaugeMarker({ position }: GaugeMarkerProps): ReactElement {
  return (
    <View style={styles.range}>
      <View style={[styles.marker, { left: `${100 * position}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { position: 'absolute', top: -6, bottom: -6, left: 0, right: WIDTH },
  marker: {
    flex: 1,
    width: WIDTH,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: WIDTH / 2,
    backgroundColor: colors.text,
  },
});
