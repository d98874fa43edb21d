import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

type CardRowsProps = { children: ReactNode };

/** ListRows inside a Card. Their own padding replaces most of the card's gap. */
export function CardRows({ children }: CardRowsProps): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });
