import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { colors } from '@/theme/tokens';

import { openTerm } from './termStore';
import { Text, type TextProps } from './Text';

type TermProps = TextProps & {
  /** The glossary name, which is also the text unless there are children. */
  name: string;
};

export const TERM_HINT = 'Shows the definition';

export const termUnderline: TextStyle = {
  textDecorationLine: 'underline',
  textDecorationStyle: 'dotted',
  textDecorationColor: colors.textSecondary,
};

/** A finance term that opens its definition. Use it alone or inside a Text. */
export function Term({ name, children, style, ...textProps }: TermProps): ReactElement {
  return (
    <Text
      {...textProps}
      role="link"
      accessibilityHint={TERM_HINT}
      style={[termUnderline, style]}
      onPress={() => openTerm(name)}
    >
      {children ?? name}
    </Text>
  );
}
