import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  use,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { applyNoBreakSpaces } from '@/formatting/noBreakSpaces';
import { applySmartQuotes } from '@/formatting/smartQuotes';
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

const COMPACT_VARIANTS = new Set<TextVariant | undefined>(['hero', 'title', 'label']);

/** Inter's ascent plus descent, in ems. */
const NATURAL_LINE_HEIGHT_RATIO = 1.21;

const IsNestedContext = createContext(false);
const IsCompactContext = createContext(false);

export function Text({
  variant,
  color,
  weight,
  align,
  isTabular = false,
  style,
  children,
  ...nativeProps
}: TextProps): ReactElement {
  const isNested = use(IsNestedContext);
  const ownVariant = variant ?? (isNested ? undefined : 'body');
  const ownColor = color ?? (ownVariant && DEFAULT_COLORS[ownVariant]);
  const isCompact = use(IsCompactContext) || COMPACT_VARIANTS.has(ownVariant);
  const maxFontScale = isCompact ? maxFontScales.compact : maxFontScales.regular;

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
        {...nativeProps}
        style={[
          ownVariant && getVariantStyle(ownVariant, nativeProps.adjustsFontSizeToFit),
          ownColor && { color: colors[ownColor] },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          isTabular && styles.tabular,
          style,
        ]}
      >
        {applyTypography(children)}
      </NativeText>
    </IsNestedContext>
  );
}

/** Limits the system text size for all text inside a table, tile or gauge that cannot reflow. */
export function CompactTextScale({ children }: { children: ReactNode }): ReactElement {
  return <IsCompactContext value>{children}</IsCompactContext>;
}

/**
 * When rounding leaves a frame a fraction shorter than a fixed `lineHeight`, no font size fits and
 * iOS shrinks the text to 4 points. So shrinkable text gets the same height from padding.
 */
function getVariantStyle(variant: TextVariant, isShrinkable = false): TextStyle {
  if (!isShrinkable) return variantStyles[variant];
  const { lineHeight, ...fontStyle } = textVariants[variant];
  const paddingVertical = (lineHeight - fontStyle.fontSize * NATURAL_LINE_HEIGHT_RATIO) / 2;
  return { ...fontStyle, paddingVertical, includeFontPadding: false };
}

function applyTypography(children: ReactNode): ReactNode {
  return Children.map(children, (child) => {
    if (typeof child === 'string') return applyNoBreakSpaces(applySmartQuotes(child));
    const isFragment = isValidElement<{ children: ReactNode }>(child) && child.type === Fragment;
    return isFragment ? applyTypography(child.props.children) : child;
  });
}

const variantStyles = StyleSheet.create(textVariants);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
