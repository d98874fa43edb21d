import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { monogramColors } from '@/theme/tokens';
import { applyOpacity, TINT_OPACITY } from '@/theme/tones';

import { Text } from './Text';

type MonogramProps = {
  letters: string;
  /** The same seed always gets the same colour. */
  colorSeed: string;
  size: number;
  radius: number;
  /** Drawn over the letters. */
  children?: ReactNode;
};

export function Monogram({
  letters,
  colorSeed,
  size,
  radius,
  children,
}: MonogramProps): ReactElement {
  const color = pickColor(colorSeed);
  const backgroundColor = applyOpacity(color, TINT_OPACITY);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: radius, backgroundColor }]}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color, fontSize: size / 3, lineHeight: size / 2 }}
      >
        {letters.toUpperCase()}
      </Text>
      {children}
    </View>
  );
}

function pickColor(seed: string): string {
  const hash = Array.from(seed).reduce(
    (total, character) => (total * 17 + character.charCodeAt(0)) % 9973,
    0,
  );
  return monogramColors[hash % monogramColors.length] ?? monogramColors[0];
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
