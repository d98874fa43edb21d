import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastHost } from '../ToastHost';

type SheetWindowProps = { label: string; onClose: () => void; children: ReactNode };

/** Shows `children` above every screen. */
export function SheetWindow({ label, onClose, children }: SheetWindowProps): ReactElement {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {children}
      <ToastHost />
    </GestureHandlerRootView>
  );
  // iOS refuses to present a Modal from a view controller that already presents a modal screen.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
