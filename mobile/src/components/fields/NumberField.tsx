import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps = TextFieldProps & { isInteger?: boolean };

/** Keeps the text as typed or pasted. Convert it with `parseNumberText` and `formatNumberText`. */
export function NumberField({ isInteger = false, ...fieldProps }: NumberFieldProps): ReactElement {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // The iOS number pad has no return key. This adds a Done bar above it.
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      maxLength={24}
      {...fieldProps}
    />
  );
}
