import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxFontScales, textVariants, type TextVariant } from '@/theme/typography';

import { Text, type TextProps } from './Text';
import { useLayoutSize } from './useLayoutSize';

type FittedTextProps = Pick<TextProps, 'color' | 'align' | 'role' | 'isTabular'> & {
  variant: TextVariant;
  children: string;
  /** Follows the text, smaller and muted. */
  suffix?: string;
  maxFontScale?: number;
  /** Wraps between words, and shrinks only until the longest word fits. */
  isWrapping?: boolean;
};

const SUFFIX_SCALE = 0.6;
const MIN_FONT_SIZE = 10;

/**
 * One line that shrinks to its parent's width; in a row, give the parent `flex: 1`.
 * `adjustsFontSizeToFit` is unreliable with a fixed line height and with spans of two sizes.
 */
export function FittedText({
  variant,
  children,
  suffix = '',
  maxFontScale = maxFontScales.compact,
  isWrapping = false,
  ...textProps
}: FittedTextProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const unbrokenSegments = isWrapping ? children.split(/[\s-]/) : [children];
  const widthInEms =
    Math.max(...unbrokenSegments.map(estimateWidthInEms)) +
    estimateWidthInEms(suffix) * SUFFIX_SCALE;
  const fittingSize = width > 0 ? Math.floor(width / (widthInEms * fontScale)) : Infinity;
  const {
    fontSize: fullSize,
    letterSpacing,
    lineHeight,
  } = { letterSpacing: 0, ...textVariants[variant] };
  const fontSize = Math.min(fullSize, Math.max(fittingSize, MIN_FONT_SIZE / fontScale));
  const sizeRatio = fontSize / fullSize;

  return (
    <View style={styles.container} onLayout={onLayout}>
      <Text
        {...textProps}
        variant={variant}
        numberOfLines={isWrapping ? undefined : 1}
        maxFontSizeMultiplier={maxFontScale}
        style={[
          { fontSize, letterSpacing: letterSpacing * sizeRatio },
          isWrapping && { lineHeight: lineHeight * sizeRatio },
        ]}
      >
        {children}
        {suffix !== '' && (
          <Text color="textSecondary" style={{ fontSize: fontSize * SUFFIX_SCALE }}>
            {suffix}
          </Text>
        )}
      </Text>
    </View>
  );
}

function estimateWidthInEms(text: string): number {
  return Array.from(text).reduce((total, character) => total + getAdvanceWidth(character), 0);
}

/** Approximate advance widths of Inter Bold, in ems. */
function getAdvanceWidth(character: string): number {
  if (/[.,:' ilj]/.test(character)) return 0.28;
  if (/[frt()]/.test(character)) return 0.4;
  if (/[%MWmw—]/.test(character)) return 1;
  return /[a-z]/.test(character) ? 0.58 : 0.67;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
