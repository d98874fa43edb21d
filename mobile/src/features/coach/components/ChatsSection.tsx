import type { ChatThread } from '@keelson/core/api/coach';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeading } from '@/components/SectionHeading';
import { EmptyView, ErrorView } from '@/components/StatusViews';
import { askCoach } from '@/navigation/askCoach';
import { spacing } from '@/theme/tokens';

import { useSendBlocker } from '../hooks/useSendBlocker';
import { useThreads } from '../hooks/useThreads';
import { AskPrompt } from './AskPrompt';
import { SendBlockerNotice } from './SendBlockerNotice';
import { StarterChips } from './StarterChips';
import { StarterList } from './StarterList';
import { ThreadOptionsSheet } from './ThreadOptionsSheet';
import { ThreadRow, ThreadRowsSkeleton } from './ThreadRow';

export function ChatsSection(): ReactElement {
  const threadsQuery = useThreads();
  const {
    data: threads = [],
    hasNextPage,
    isFetchNextPageError,
    isFetchingNextPage,
  } = threadsQuery;
  const isEmpty = threadsQuery.data?.length === 0;
  const blocker = useSendBlocker();
  const [selectedThread, setSelectedThread] = useState<ChatThread | null>(null);

  function loadMoreThreads(): void {
    if (hasNextPage) void threadsQuery.fetchNextPage({ cancelRefetch: false });
  }

  const header = (
    <Column>
      {blocker && <SendBlockerNotice blocker={blocker} />}
      <AskPrompt />
      {!isEmpty && !blocker && <StarterChips />}
      {!isEmpty && <SectionHeading title="Recent chats" />}
    </Column>
  );
  const footer = (
    <>
      {isFetchingNextPage && <ThreadRowsSkeleton rowCount={2} />}
      {isFetchNextPageError && (
        <ErrorView error={threadsQuery.error} isCompact onRetry={loadMoreThreads} />
      )}
    </>
  );

  return (
    <>
      <ScreenList
        data={threads}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item: thread }) => (
          <ThreadRow
            thread={thread}
            onOpen={() => router.push(`/chat/${thread.id}`)}
            onShowOptions={() => setSelectedThread(thread)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <QueryView
              query={threadsQuery}
              isCompact
              skeleton={<ThreadRowsSkeleton rowCount={4} />}
            >
              {() => <NoChats />}
            </QueryView>
          </View>
        }
        ListFooterComponent={footer}
        onEndReached={loadMoreThreads}
        onRefresh={threadsQuery.refetch}
      />
      <ThreadOptionsSheet thread={selectedThread} onClose={() => setSelectedThread(null)} />
    </>
  );
}

function NoChats(): ReactElement {
  return (
    <Column style={styles.empty}>
      <EmptyView
        isCompact
        illustration="chat"
        title="No chats yet"
        message="Ask anything, or try one of these."
      />
      <StarterList onAsk={askCoach} />
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingTop: spacing.sm },
  empty: { paddingTop: spacing.lg },
});
