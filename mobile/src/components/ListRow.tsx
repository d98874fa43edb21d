import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colors, spacing, type ColorName } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { useIsNarrow } from './useIsNarrow';

type ListRowProps = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  /** Muted text after the title, such as a weight. */
  titleDetail?: string;
  /** Shrinks a one-word title, such as a handle, instead of breaking it. */
  isTitleFitted?: boolean;
  subtitle?: ReactNode;
  /** `bodySmall` suits whole sentences. */
  subtitleVariant?: 'caption' | 'bodySmall';
  /** How many lines the title and the subtitle may each take. */
  maxLineCount?: number;
  /** An InstrumentLogo, Avatar or IconTile. */
  leading?: ReactNode;
  /** Sits between the text and the value, such as a TrendLine. Narrow screens omit it. */
  middle?: ReactNode;
  value?: string;
  /** Sits under the value, or alone: a ChangeText or a Badge. */
  valueDetail?: ReactNode;
  /** Controls at the end of the row, outside its own touch target. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Draws a line above the row; pass `index > 0`. */
  hasDivider?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
};

export function ListRow({
  title,
  titleColor,
  titleDetail,
  isTitleFitted = false,
  subtitle,
  subtitleVariant = 'caption',
  maxLineCount = 1,
  leading,
  middle,
  value,
  valueDetail,
  trailing,
  hasChevron = false,
  hasDivider = false,
  onPress,
  onLongPress,
  ...bodyProps
}: ListRowProps): ReactElement {
  const hasMiddle = !useIsNarrow() && middle !== undefined;
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 * maxLineCount : maxLineCount;
  const figures = (value !== undefined || valueDetail !== undefined) && (
    <View
      style={[hasLargeText ? styles.stackedValue : styles.value, hasMiddle && styles.alignedValue]}
    >
      {value !== undefined && (
        <Text variant="bodyStrong" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      {valueDetail}
    </View>
  );
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {isTitleFitted ? (
          <FittedText variant="bodyStrong" maxFontScale={maxFontScales.regular} color={titleColor}>
            {title}
          </FittedText>
        ) : (
          <Text variant="bodyStrong" color={titleColor} numberOfLines={lineCount}>
            {title}
            {titleDetail !== undefined && <Text variant="caption">{` · ${titleDetail}`}</Text>}
          </Text>
        )}
        {subtitle ? (
          <Text variant={subtitleVariant} numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && figures}
      </View>
      {hasMiddle && middle}
      {!hasLargeText && figures}
      {hasChevron && <Icon name="chevronRight" size={18} />}
    </>
  );
  const bodyStyle = [styles.body, hasLargeText && styles.wideBody];

  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow, hasDivider && styles.divider]}>
      {onPress ? (
        <Touchable
          {...bodyProps}
          style={bodyStyle}
          onPress={() => onPress()}
          onLongPress={onLongPress}
        >
          {content}
        </Touchable>
      ) : (
        <View {...bodyProps} style={bodyStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  body: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 11,
  },
  // With large text, `trailing` moves to its own line unless it is a single icon.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  wideBody: { minWidth: '75%' },
  text: { flex: 1, gap: 1 },
  stackedValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  alignedValue: { minWidth: 88 },
  value: { maxWidth: '55%', alignItems: 'flex-end', gap: 1 },
});
