import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import type { Action } from './Button';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

type SectionHeadingProps = { title: ReactNode; action?: Action; trailing?: ReactNode };

export function SectionHeading({ title, action, trailing }: SectionHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row isWrapping={hasLargeText} style={styles.row}>
      <Text
        role="heading"
        variant="heading"
        style={hasLargeText ? styles.unshrinkableTitle : styles.title}
      >
        {title}
      </Text>
      {trailing}
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <Text variant="bodySmall" weight="semibold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as its action's touch target, and gives part of that height back.
  row: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  title: { flex: 1 },
  unshrinkableTitle: { flexGrow: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
