import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { colors, sizes, spacing } from '@/theme/tokens';
import { maxFontScales, textVariants } from '@/theme/typography';

import { useComposerPlaceholder } from '../hooks/useComposerPlaceholder';

type ComposerInputProps = {
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
};

const VERTICAL_PADDING = 11;

/** A one-line input that grows with its text, and then scrolls. */
export function ComposerInput({
  value,
  onChangeText,
  onFocusChange,
}: ComposerInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const placeholder = useComposerPlaceholder();
  // More lines of large text would leave no room for the chat above the keyboard.
  const maxLineCount = useHasLargeText() ? 2 : 4;

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      {/* An invisible copy sets the height: a multiline TextInput does not shrink when code clears it. */}
      <Text aria-hidden numberOfLines={maxLineCount} style={styles.sizer}>
        {`${value} `}
      </Text>
      <TextInput
        aria-label="Message"
        multiline
        value={value}
        placeholder={placeholder}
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
