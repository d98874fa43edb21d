import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';

import { Icon } from '@/components/Icon';
import { useReportScroll } from '@/components/scrollPosition';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { useChatScroll } from '../hooks/useChatScroll';
import { useRevealFocusedField } from '../hooks/useRevealFocusedField';
import type { Turn } from '../state/turns';
import { TurnRow } from './TurnRow';

type TurnListProps = {
  turns: Turn[];
  textStore: StoreApi<string>;
  isComposerFocused: boolean;
  header: ReactElement | null;
  onStartReached: () => void;
};

/** The latest turn is at least one screen tall, so its question scrolls to the top when it is sent. */
export function TurnList({
  turns,
  textStore,
  isComposerFocused,
  header,
  onStartReached,
}: TurnListProps): ReactElement {
  const listRef = useRef<FlashListRef<Turn>>(null);
  const viewportRef = useRef<View>(null);
  const [initialIndex] = useState(turns.length - 1);
  const latestTurn = turns.at(-1);
  const isPending = latestTurn?.answer === null;
  const isStreaming = isPending || latestTurn?.answer?.status === 'streaming';
  const scroll = useChatScroll(listRef, { isStreaming, isComposerFocused });
  const reportScroll = useReportScroll();
  useRevealFocusedField(listRef, viewportRef, !isComposerFocused);

  const showSentQuestion = useEffectEvent(scroll.scrollToEnd);
  useEffect(() => {
    if (isPending) showSentQuestion();
  }, [isPending]);

  return (
    <View ref={viewportRef} style={styles.viewport} onLayout={scroll.onLayout}>
      <FlashList
        ref={listRef}
        testID="turn-list"
        data={turns}
        keyExtractor={(turn) => String(turn.position)}
        renderItem={({ item }) => (
          <TurnRow
            turn={item}
            isLatest={item === latestTurn}
            minHeight={item === latestTurn ? scroll.viewportHeight : 0}
            textStore={textStore}
          />
        )}
        ListHeaderComponent={header}
        initialScrollIndex={initialIndex}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={(event) => {
          scroll.onScroll(event);
          reportScroll(event);
        }}
        onContentSizeChange={scroll.onContentSizeChange}
      />
      {scroll.hasScrolledUp && (
        <Touchable
          aria-label="Scroll to the end"
          style={styles.endButton}
          onPress={scroll.scrollToEnd}
        >
          <Icon name="arrowDown" color="text" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  endButton: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
});
