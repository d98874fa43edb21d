import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/theme/tokens';
import {
  fontFamilies,
  maxFontScales,
  textVariants,
  type FontWeightName,
  type TextVariant,
} from '@/theme/typography';

export type TextProps = NativeTextProps & {
  /** Defaults to `body`. Inside another Text, whatever is not set is inherited. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for figures in columns and figures that change. */
  isTabular?: boolean;
};

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  hero: 'text',
  title: 'text',
  heading: 'text',
  subheading: 'text',
  body: 'textBody',
  bodyStrong: 'text',
  bodySmall: 'textSecondary',
  caption: 'textSecondary',
  label: 'textSecondary',
};

const IsNestedContext = createContext(false);

export function Text({
  variant,
  color,
  weight,
  align,
  isTabular = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const isNested = use(IsNestedContext);
  const ownVariant = variant ?? (isNested ? undefined : 'body');
  const ownColor = color ?? (ownVariant && DEFAULT_COLORS[ownVariant]);
  const isCompact = ownVariant === 'hero' || ownVariant === 'title' || ownVariant === 'label';

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={ownVariant && maxFontScales[isCompact ? 'compact' : 'regular']}
        {...nativeProps}
        style={[
          ownVariant && variantStyles[ownVariant],
          ownColor && { color: colors[ownColor] },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          isTabular && styles.tabular,
          style,
        ]}
      />
    </IsNestedContext>
  );
}

const variantStyles = StyleSheet.create(textVariants);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
