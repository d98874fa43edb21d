import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Turn } from '../state/turns';

/** Within this distance of the end, the list counts as being at the end. */
const END_THRESHOLD = 32;

type ChatScrollOptions = { isStreaming: boolean; isComposerFocused: boolean };
type ScrollTarget = 'end' | 'latestQuestion';

type ChatScroll = {
  viewportHeight: number;
  /** True from a scroll up until the list is back at its end. */
  hasScrolledUp: boolean;
  scrollToEnd: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onContentSizeChange: (width: number, height: number) => void;
};

/**
 * Follows the end of the list while text streams in or the keyboard opens, unless the user has
 * scrolled up. It does not follow the cards, which would push the unread text off the screen.
 */
export function useChatScroll(
  listRef: RefObject<FlashListRef<Turn> | null>,
  { isStreaming, isComposerFocused }: ChatScrollOptions,
): ChatScroll {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isEndHidden, setIsEndHidden] = useState(false);
  const [hasScrolledUp, setHasScrolledUp] = useState(false);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const isFollowingRef = useRef(true);

  /** Only ever scrolls down, and to a measured offset: the end may move while it animates. */
  function followTarget(target: ScrollTarget, isAnimated: boolean): void {
    const list = listRef.current;
    const metrics = metricsRef.current;
    if (!list || metrics.viewportHeight === 0) return;
    const endOffset = metrics.contentHeight - metrics.viewportHeight;
    const targetOffset =
      target === 'end' ? endOffset : Math.min(endOffset, getLatestTurnFrame(list).top);
    const offset = isFollowingRef.current ? Math.max(metrics.offset, targetOffset) : metrics.offset;
    if (offset > metrics.offset) list.scrollToOffset({ offset, animated: isAnimated });
    setIsEndHidden(endOffset - offset > END_THRESHOLD);
  }

  return {
    viewportHeight,
    hasScrolledUp: hasScrolledUp && isEndHidden,

    scrollToEnd() {
      isFollowingRef.current = true;
      setHasScrolledUp(false);
      followTarget('end', true);
    },

    onLayout({ nativeEvent: { layout } }) {
      // A short turn ends in padding, so showing its end would only scroll its text away.
      const isTurnPadded = getLatestTurnFrame(listRef.current).height <= viewportHeight + 1;
      metricsRef.current.viewportHeight = layout.height;
      setViewportHeight(layout.height);
      const shouldShowEnd = isStreaming || (isComposerFocused && !isEndHidden && !isTurnPadded);
      followTarget(shouldShowEnd ? 'end' : 'latestQuestion', false);
    },

    onContentSizeChange(_width, height) {
      metricsRef.current.contentHeight = height;
      followTarget(isStreaming ? 'end' : 'latestQuestion', isStreaming);
    },

    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const metrics = metricsRef.current;
      const isAtEnd =
        contentSize.height - layoutMeasurement.height - contentOffset.y <= END_THRESHOLD;
      // The list also moves up by itself, to make up for rows whose height has changed.
      const isUserScrollingUp =
        contentOffset.y < metrics.offset &&
        Math.abs(contentSize.height - metrics.contentHeight) <= 1;
      metrics.offset = contentOffset.y;
      if (!isAtEnd && !isUserScrollingUp) return;
      isFollowingRef.current = isAtEnd;
      setHasScrolledUp(!isAtEnd);
      setIsEndHidden(!isAtEnd);
    },
  };
}

function getLatestTurnFrame(list: FlashListRef<Turn> | null): { top: number; height: number } {
  const layout = list?.getLayout((list.props.data?.length ?? 0) - 1);
  if (!list || !layout) return { top: 0, height: 0 };
  return { top: list.getFirstItemOffset() + layout.y, height: layout.height };
}
