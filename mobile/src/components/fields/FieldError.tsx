import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

type FieldErrorProps = { message: string | undefined };

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="error" color="loss" size={16} />
      <Text role="alert" variant="caption" color="loss" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
