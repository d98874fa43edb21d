import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, spacing } from '@/theme/tokens';

import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SheetWindow } from './SheetWindow';
import { useSheetMotion } from './useSheetMotion';

type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  /** Called for the close button, a tap outside, a drag down and Android back. */
  onClose: () => void;
  /** Scrolls when it is taller than the screen. */
  children?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
};

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isVisible } = props;
  const isMotionReduced = useReducedMotion();
  // The last visible props stay on screen during the exit, so callers can clear their state at once.
  const [visibleProps, setVisibleProps] = useState<BottomSheetProps | null>(null);
  if (isVisible && visibleProps !== props) setVisibleProps(props);

  const isExiting = !isVisible && visibleProps !== null;
  if (isExiting && isMotionReduced) setVisibleProps(null);
  useEffect(() => {
    if (!isExiting) return undefined;
    const timer = setTimeout(() => setVisibleProps(null), durationsMs.normal);
    return () => clearTimeout(timer);
  }, [isExiting]);

  return visibleProps && <SheetPanel {...visibleProps} isVisible={isVisible} />;
}

function SheetPanel({
  isVisible,
  title,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { scrimStyle, panelStyle, dragGesture } = useSheetMotion(isVisible, onClose);
  const panelInsets = {
    marginTop: insets.top + spacing.lg,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  // A keyboard left open by the screen underneath would cover the sheet. A passive effect could
  // run after a field in the sheet has taken the focus, and dismiss that keyboard instead.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetWindow label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so this takes that inset back while it is open.
        keyboardVerticalOffset={spacing.lg - panelInsets.paddingBottom}
        style={[styles.container, !isVisible && styles.inert]}
      >
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable tabIndex={-1} style={styles.scrim} onPress={() => onClose()} />
        </Animated.View>
        <Animated.View
          style={[styles.panel, panelInsets, panelStyle]}
          onAccessibilityEscape={onClose}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  variant="bare"
                  icon="close"
                  color="textSecondary"
                  label="Dismiss"
                  onPress={onClose}
                />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  inert: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: { paddingVertical: spacing.xs, paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
