import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Turn } from '../state/turns';

/** Within this distance of the end, the list counts as being at the end. */
const END_THRESHOLD = 32;

type ChatScrollOptions = { isStreaming: boolean; isComposerFocused: boolean };

export type ChatScroll = {
  viewportHeight: number;
  isEndHidden: boolean;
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
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });

  function isAtEnd(): boolean {
    const metrics = metricsRef.current;
    return metrics.contentHeight - metrics.offset - metrics.viewportHeight <= END_THRESHOLD;
  }

  function handleResize(shouldFollow: boolean, isAnimated: boolean): void {
    if (shouldFollow && !isEndHidden) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: isAnimated });
    } else {
      setIsEndHidden(!isAtEnd());
    }
  }

  return {
    viewportHeight,
    isEndHidden,

    scrollToEnd() {
      setIsEndHidden(false);
      listRef.current?.scrollToEnd({ animated: true });
    },

    onLayout({ nativeEvent: { layout } }) {
      const hasGrown = viewportHeight > 0 && layout.height > viewportHeight;
      metricsRef.current.viewportHeight = layout.height;
      setViewportHeight(layout.height);
      handleResize(isComposerFocused || isStreaming || hasGrown, false);
    },

    onContentSizeChange(_width, height) {
      metricsRef.current.contentHeight = height;
      // A short last turn is padded to the viewport's height, so following it hides nothing.
      const list = listRef.current;
      const lastTurnHeight = list?.getLayout((list.props.data?.length ?? 0) - 1)?.height ?? 0;
      handleResize(isStreaming || Math.floor(lastTurnHeight) <= viewportHeight, isStreaming);
    },

    onScroll({ nativeEvent: { contentOffset, contentSize } }) {
      const metrics = metricsRef.current;
      const isScrollingUp =
        contentOffset.y < metrics.offset &&
        Math.abs(contentSize.height - metrics.contentHeight) < 1;
      metrics.offset = contentOffset.y;
      if (isAtEnd()) setIsEndHidden(false);
      else if (isScrollingUp) setIsEndHidden(true);
    },
  };
}
