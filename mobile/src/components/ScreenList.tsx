import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import { spacing } from '@/theme/tokens';

import { useScreenInsets } from './screenPresentation';
import { useReportScroll } from './scrollPosition';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'onScroll'> & {
  onRefresh?: RefreshHandler;
};

/** A FlashList with the screen's gutter, bottom inset and pull to refresh, for a `fixed` Screen. */
export function ScreenList<Item>({ onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const reportScroll = useReportScroll();
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring to the first visible row would scroll the list when it is sorted or filtered.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.xl + insets.bottom,
      }}
      onScroll={reportScroll}
      {...listProps}
    />
  );
}
