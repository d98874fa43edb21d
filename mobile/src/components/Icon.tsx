import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, type ColorName } from '@/theme/tokens';

import { ICON_SYMBOLS, type IconSymbol } from './iconSymbols';

export type IconName = keyof typeof ICON_SYMBOLS;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  const { ios, material, path }: IconSymbol = ICON_SYMBOLS[name];
  const { fontScale } = useWindowDimensions();
  // A Material Symbol is text, which would grow past its box with the system text size.
  const symbolSize = Platform.OS === 'ios' ? size : size / fontScale;
  const box = { width: size, height: size };

  return (
    <View aria-hidden style={box}>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={symbolSize}
        weight="medium"
        tintColor={colors[color]}
        style={[styles.symbol, box]}
        fallback={
          <Svg {...box} viewBox="0 0 24 24">
            <Path d={path} fill={colors[color]} fillRule="evenodd" />
          </Svg>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    // An SF Symbol fills its box, while a Material Symbol has padding built in.
    ...Platform.select({ ios: { transform: [{ scale: 0.84 }] } }),
  },
});
