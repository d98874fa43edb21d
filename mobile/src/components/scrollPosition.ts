import { createContext, use, useEffect } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { spacing } from '@/theme/tokens';

/** `pastHeadline` means that the large title or figure that opens the screen is out of view. */
export type ScrollPosition = 'top' | 'scrolled' | 'pastHeadline';

const HEADLINE_HEIGHT = 90;

/** Screen provides both, so that its header can follow whichever view scrolls its content. */
export const ScrollPositionContext = createContext<ScrollPosition>('top');
export const SetScrollPositionContext = createContext<(position: ScrollPosition) => void>(
  () => undefined,
);

/** Returns the `onScroll` handler for the view that scrolls a Screen's content. */
export function useReportScroll(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const setScrollPosition = use(SetScrollPositionContext);

  useEffect(() => () => setScrollPosition('top'), [setScrollPosition]);

  return ({ nativeEvent }) => setScrollPosition(getScrollPosition(nativeEvent.contentOffset.y));
}

function getScrollPosition(offset: number): ScrollPosition {
  if (offset > HEADLINE_HEIGHT) return 'pastHeadline';
  return offset > spacing.xs ? 'scrolled' : 'top';
}
