import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { hasErrorStatus } from '@/api/apiError';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useScreenInsets } from '@/components/screenPresentation';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { colors, spacing } from '@/theme/tokens';

import { Composer } from '../components/Composer';
import { ConsentSheet } from '../components/ConsentSheet';
import { Conversation } from '../components/Conversation';
import { useChat } from '../hooks/useChat';
import { ChatActionsContext } from '../state/chatActions';

export function ChatScreen(): ReactElement {
  const chat = useChat();
  const { messagesQuery, consent } = chat;
  const [isComposerFocused, setIsComposerFocused] = useState(false);
  const bottomInset = Math.max(useScreenInsets().bottom, spacing.md);

  if (hasErrorStatus(messagesQuery?.error, 400, 404)) return <MissingChat />;

  const header = (
    <StackHeader
      title={messagesQuery ? (messagesQuery.data?.pages[0]?.thread.title ?? 'Chat') : 'New chat'}
      actions={
        chat.turns.length > 0 && (
          <IconButton icon="compose" label="New chat" onPress={startNewChat} />
        )
      }
    />
  );
  return (
    // The keyboard covers the home bar, so the offset takes that inset back while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={spacing.sm - bottomInset}
      style={styles.screen}
    >
      <Screen variant="fixed" header={header}>
        <ChatActionsContext value={chat.actions}>
          <Conversation chat={chat} isComposerFocused={isComposerFocused} />
        </ChatActionsContext>
        <View style={{ paddingBottom: bottomInset }}>
          <Composer
            chatId={chat.chatId}
            isAnswering={chat.isAnswering}
            onSend={chat.actions.askQuestion}
            onStop={chat.stopAnswer}
            onFocusChange={setIsComposerFocused}
          />
        </View>
        <ConsentSheet
          isVisible={consent.isAsking}
          onAnswered={consent.onAnswered}
          onDismiss={consent.onDismiss}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function MissingChat(): ReactElement {
  return (
    <Screen header={<StackHeader />}>
      <EmptyView
        illustration="chat"
        title="This chat no longer exists"
        message="It may have been deleted on another device."
        action={{ label: 'Start a new chat', variant: 'coach', onPress: startNewChat }}
      />
    </Screen>
  );
}

function startNewChat(): void {
  router.replace('/chat/new');
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
