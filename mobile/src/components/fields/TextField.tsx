import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Term } from '../Term';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = Omit<InputBoxProps, 'isInvalid'> & {
  label: string;
  /** A glossary name; the label then opens its definition. */
  term?: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** A unit before the text, such as `$`. */
  prefix?: string;
  /** A unit after the text, such as `%`. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  term,
  error,
  hint,
  prefix,
  suffix,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <FieldLabel>{term === undefined ? label : <Term name={term}>{label}</Term>}</FieldLabel>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        leading={prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        trailing={suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
