import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';

export type Fact = { label: string; value: string };
type FactListProps = { facts: readonly Fact[] };

/** One line per fact, with the label at the start and the value at the end. */
export function FactList({ facts }: FactListProps): ReactElement {
  return (
    <Column gap="sm">
      {facts.map(({ label, value }, index) => (
        <Row key={index} accessible align="flex-start" gap="lg">
          <Text variant="bodySmall" style={styles.label}>
            {label}
          </Text>
          <Text
            variant="bodySmall"
            color="text"
            weight="semibold"
            align="right"
            style={styles.value}
          >
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '60%' }, value: { flex: 1 } });
