import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { maxFontScales, textVariants } from '@/theme/typography';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
};

/** The bordered text input that every field shares. */
export function InputBox({
  leading,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={maxFontScales.regular}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
