import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { colors, radii, sizes } from '@/theme/tokens';

import type { Chat } from '../hooks/useChat';
import { ChatWelcome } from './ChatWelcome';
import { TurnList } from './TurnList';

type ConversationProps = { chat: Chat; isComposerFocused: boolean };
type OlderMessagesProps = { query: NonNullable<Chat['messagesQuery']> };

/** The part of a chat between its header and its composer, in every state. */
export function Conversation({ chat, isComposerFocused }: ConversationProps): ReactElement {
  const { messagesQuery, turns, textStore, actions } = chat;
  const welcome = <ChatWelcome onAsk={actions.askQuestion} />;

  function loadOlderMessages(): void {
    if (messagesQuery?.hasNextPage) void messagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  if (turns.length > 0) {
    return (
      <TurnList
        turns={turns}
        textStore={textStore}
        isComposerFocused={isComposerFocused}
        header={messagesQuery?.hasNextPage ? <OlderMessages query={messagesQuery} /> : null}
        onStartReached={loadOlderMessages}
      />
    );
  }
  if (!messagesQuery) return welcome;
  return (
    <View style={styles.fill}>
      <QueryView query={messagesQuery} skeleton={<TurnSkeleton />} hasGutter>
        {() => welcome}
      </QueryView>
    </View>
  );
}

function OlderMessages({ query }: OlderMessagesProps): ReactElement {
  const { isPaused, isFetchingNextPage, fetchNextPage } = query;
  return (
    <Row justify="center" style={styles.olderMessages}>
      {isPaused && <Text variant="caption">Earlier messages need a connection</Text>}
      {isFetchingNextPage && (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.textSecondary} />
      )}
      {!isPaused && !isFetchingNextPage && (
        <Button variant="text" size="small" label="Load earlier messages" onPress={fetchNextPage} />
      )}
    </Row>
  );
}

function TurnSkeleton(): ReactElement {
  return (
    <>
      <Row justify="flex-end">
        <Skeleton width="64%" height={40} radius={20} />
      </Row>
      <Skeleton width={68} height={16} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="58%" height={14} />
      <Skeleton height={220} radius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  olderMessages: { height: sizes.control },
});
