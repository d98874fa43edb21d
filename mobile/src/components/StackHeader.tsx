import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/navigation/goBack';
import { sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { PresentationContext } from './screenPresentation';
import { Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

type StackHeaderProps = {
  title?: string;
  /** IconButtons. */
  actions?: ReactNode;
};

/** The header of a pushed screen, with Back, or of a modal, with Close. */
export function StackHeader({ title, actions }: StackHeaderProps): ReactElement {
  const isModal = use(PresentationContext) === 'modal';
  const { width: actionsWidth, onLayout } = useLayoutSize();

  return (
    <Row justify="space-between" style={styles.header}>
      <View style={{ minWidth: title ? actionsWidth : 0 }}>
        <IconButton
          icon={isModal ? 'close' : 'chevronLeft'}
          label={isModal ? 'Close' : 'Back'}
          onPress={goBack}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Row justify="flex-end" style={styles.actions} onLayout={onLayout}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget },
});
