import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type FootnoteProps = { children: ReactNode; icon?: IconName };

/** A quiet line of small print with an icon. */
export function Footnote({ children, icon = 'info' }: FootnoteProps): ReactElement {
  return (
    <Row align="flex-start" style={styles.footnote}>
      <Icon name={icon} size={16} />
      <Text variant="caption" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ footnote: { gap: 6 }, text: { flexShrink: 1 } });
