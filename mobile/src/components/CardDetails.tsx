import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Disclosure } from './Disclosure';

type CardDetailsProps = Omit<ComponentProps<typeof Disclosure>, 'variant'>;

/** The collapsed small print of a Card. */
export function CardDetails(props: CardDetailsProps): ReactElement {
  return (
    <View style={styles.details}>
      <Disclosure {...props} variant="caption" />
    </View>
  );
}

// The disclosure's touch target already provides the card's gap.
const styles = StyleSheet.create({ details: { marginVertical: -spacing.md } });
