import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, sizes, spacing } from '@/theme/tokens';
import { maxFontScales, textVariants } from '@/theme/typography';

type ComposerInputProps = {
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
};

export const COMPOSER_PLACEHOLDER = 'Ask about money or markets';
const MAX_VISIBLE_LINE_COUNT = 4;
const VERTICAL_PADDING = 11;

/** A one-line input that grows with its text, and then scrolls. */
export function ComposerInput({
  value,
  onChangeText,
  onFocusChange,
}: ComposerInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      {/* An invisible copy sets the height: a multiline TextInput does not shrink when code clears it. */}
      <Text aria-hidden numberOfLines={MAX_VISIBLE_LINE_COUNT} style={styles.sizer}>
        {`${value} `}
      </Text>
      <TextInput
        aria-label="Message"
        multiline
        value={value}
        placeholder={COMPOSER_PLACEHOLDER}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.coach}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.regular}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={onChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.coachEdge },
  sizer: { marginVertical: VERTICAL_PADDING, marginHorizontal: spacing.md, opacity: 0 },
  input: {
    ...textVariants.body,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingHorizontal: spacing.md,
    color: colors.text,
    textAlignVertical: 'top',
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
