import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyChatState } from './EmptyChatState';
import { MessageList } from '../../components/chat/MessageList';
import { ActionButton } from '../../components/common';
import { useChatItems, useChatState } from '../../hooks/useChat';
import { useNow } from '../../hooks/useNow';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

const DAY_LABEL_REFRESH_MS = 60_000;

export function ChatMessages(): ReactElement {
  const { chat } = useUserServices();
  const { history, olderPageStatus } = useChatState();
  const items = useChatItems();
  const now = useNow(DAY_LABEL_REFRESH_MS);

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} keyboardShouldPersistTaps="handled">
        <EmptyChatState />
      </ScrollView>
    );
  }
  const olderPageButton = (
    <ActionButton
      variant="text"
      label={olderPageStatus === 'failed' ? 'Couldn’t load more. Try again' : 'Earlier messages'}
      loading={olderPageStatus === 'loading'}
      onPress={() => chat.loadOlderMessages()}
    />
  );
  return (
    <View style={styles.list}>
      <MessageList
        items={items}
        now={now}
        header={history.olderCursor ? olderPageButton : null}
        onStartReached={() => chat.loadOlderMessages()}
        onRetry={() => chat.retryMessages()}
        onEdit={(item) => chat.restoreToDraft(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  // The rows have the page margin, which keeps the scroll indicator at the edge of the screen.
  list: { flex: 1, marginHorizontal: -spacing.page },
});
