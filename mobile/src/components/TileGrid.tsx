import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

type TileGridProps = { children: ReactNode; columnCount?: number };

const TILE_GAP = 6;

/** Equal columns; by default, all children on one line. A short last line stretches. */
export function TileGrid({ children, columnCount }: TileGridProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const tiles = Children.toArray(children);
  const width = `${Math.floor(100 / (columnCount ?? tiles.length))}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(tiles, (tile) => (
        <View style={[styles.cell, { width }, hasLargeText && styles.wideCell]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { flexGrow: 1, padding: TILE_GAP / 2 },
  // With large text, a narrower tile would break its label in the middle of a word.
  wideCell: { minWidth: 104 },
});
