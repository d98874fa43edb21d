import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/navigation/goBack';
import { sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { PresentationContext } from './screenPresentation';
import { ScrollPositionContext } from './scrollPosition';
import { CompactTextScale, Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

type StackHeaderProps = {
  title?: string;
  /** Replaces `title` once the screen's own headline has scrolled out of view. */
  scrolledTitle?: string;
  /** IconButtons. */
  actions?: ReactNode;
};

/** The header of a pushed screen, with Back, or of a modal, with Close. */
export function StackHeader({
  title,
  scrolledTitle = title,
  actions,
}: StackHeaderProps): ReactElement {
  const isModal = use(PresentationContext) === 'modal';
  const visibleTitle = use(ScrollPositionContext) === 'pastHeadline' ? scrolledTitle : title;
  const { width: actionsWidth, onLayout } = useLayoutSize();

  return (
    <Row justify="space-between" style={styles.header}>
      <View style={[styles.navigation, { flexBasis: actionsWidth }]}>
        <IconButton
          icon={isModal ? 'close' : 'chevronLeft'}
          label={isModal ? 'Close' : 'Back'}
          onPress={goBack}
        />
      </View>
      {visibleTitle ? (
        <Text
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.title}
        >
          {visibleTitle}
        </Text>
      ) : null}
      <Row justify="flex-end" style={styles.actions} onLayout={onLayout}>
        <CompactTextScale>{actions}</CompactTextScale>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  // As wide as the actions, which centres the title. It shrinks before a long title does.
  navigation: { minWidth: sizes.touchTarget, flexShrink: 10_000 },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { minWidth: sizes.touchTarget },
});
