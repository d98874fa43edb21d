import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

/** How the navigator shows the current screen. The navigators provide it. */
export const PresentationContext = createContext<'stack' | 'tab' | 'modal'>('stack');

/** The safe-area insets that the screen itself must keep clear. */
export function useScreenInsets(): { top: number; bottom: number } {
  const presentation = use(PresentationContext);
  const insets = useSafeAreaInsets();
  // An iOS modal starts below the status bar, and the tab bar covers the bottom inset.
  const isPageSheet = presentation === 'modal' && Platform.OS === 'ios';
  return {
    top: isPageSheet ? spacing.sm : insets.top,
    bottom: presentation === 'tab' ? 0 : insets.bottom,
  };
}
