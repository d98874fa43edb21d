import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, spacing } from '@/theme/tokens';

import { useScreenInsets } from './screenPresentation';
import {
  ScrollPositionContext,
  SetScrollPositionContext,
  useReportScroll,
  type ScrollPosition,
} from './scrollPosition';
import { useLayoutSize } from './useLayoutSize';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type ScreenProps = {
  /**
   * `scroll` and `form` pad their children and space them 12 points apart; `form` also keeps the
   * focused field above the keyboard. `fixed` adds nothing, and hosts a ScreenList or a chat.
   */
  variant?: 'scroll' | 'form' | 'fixed';
  /** Pinned above the content: a PageHeader or a StackHeader. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh in the `scroll` variant. */
  onRefresh?: RefreshHandler;
  /** Receives the scroll view of the `scroll` variant. */
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
};

type ScrollContentProps = Pick<ScreenProps, 'onRefresh' | 'scrollRef' | 'children'> & {
  paddingBottom: number;
};

type FormContentProps = { footerHeight: number; paddingBottom: number; children: ReactNode };

// Leaves room for the error line under a focused field.
const FOCUSED_FIELD_MARGIN = 40;
const SCROLL_EVENT_INTERVAL_MS = 16;

export function Screen({
  variant = 'scroll',
  header,
  footer,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useScreenInsets();
  const [scrollPosition, setScrollPosition] = useState<ScrollPosition>('top');
  const { height: footerHeight, onLayout: onFooterLayout } = useLayoutSize();
  const footerInset = Math.max(insets.bottom, spacing.md);
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View>
        <ScrollPositionContext value={scrollPosition}>{header}</ScrollPositionContext>
        {scrollPosition !== 'top' && <View style={styles.headerBorder} />}
      </View>
      <SetScrollPositionContext value={setScrollPosition}>
        {variant === 'fixed' && <View style={styles.fill}>{children}</View>}
        {variant === 'scroll' && (
          <ScrollContent onRefresh={onRefresh} scrollRef={scrollRef} paddingBottom={paddingBottom}>
            {children}
          </ScrollContent>
        )}
        {variant === 'form' && (
          <FormContent footerHeight={footerHeight} paddingBottom={paddingBottom}>
            {children}
          </FormContent>
        )}
      </SetScrollPositionContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerInset - spacing.md }}>
          <View style={[styles.footer, { paddingBottom: footerInset }]} onLayout={onFooterLayout}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

function ScrollContent({
  onRefresh,
  scrollRef,
  paddingBottom,
  children,
}: ScrollContentProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const refreshControl = useRefreshControl(onRefresh);
  const reportScroll = useReportScroll();
  useScrollToTop(ref);

  return (
    <ScrollView
      ref={ref}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={reportScroll}
    >
      {children}
    </ScrollView>
  );
}

function FormContent({ footerHeight, paddingBottom, children }: FormContentProps): ReactElement {
  const reportScroll = useReportScroll();

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.fill}
      contentContainerStyle={styles.grow}
      onScroll={reportScroll}
    >
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  headerBorder: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
