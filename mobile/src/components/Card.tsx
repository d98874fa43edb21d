import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

type CardProps = {
  children?: ReactNode;
  title?: ReactNode;
  /** Sits at the end of the title line, such as a Badge. */
  trailing?: ReactNode;
  /** The purple top edge, which marks the coach's cards only. */
  hasCoachEdge?: boolean;
  /** Makes the whole card one button; it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  title,
  trailing,
  hasCoachEdge = false,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: CardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {hasCoachEdge && <View style={styles.coachEdge} />}
      {title !== undefined && (
        <Row justify="space-between" isWrapping={hasLargeText}>
          <Text role="heading" variant="subheading" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </Row>
      )}
      {children}
    </>
  );
  const containerProps = { 'aria-label': accessibilityLabel, style: [styles.card, style], testID };

  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  coachEdge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.coachEdge,
  },
  title: { flexShrink: 1 },
});
