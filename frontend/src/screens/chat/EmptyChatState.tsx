import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { StateMessage } from '../../components/common';
import { useChatState } from '../../hooks/useChat';
import { useUserServices } from '../../hooks/useServices';
import { useAppTheme } from '../../theme';

export function EmptyChatState(): ReactElement {
  const { chat } = useUserServices();
  const { colors } = useAppTheme();
  switch (useChatState().latestPageStatus) {
    case 'loading':
      return (
        <ActivityIndicator
          aria-label="Loading messages"
          size="large"
          color={colors.tones.primary.foreground}
          style={styles.spinner}
        />
      );
    case 'failed':
      return (
        <StateMessage
          kind="offline"
          title="Couldn’t load your messages"
          message="You can still write. Messages are sent when the app reconnects."
          action={{ label: 'Try again', onPress: () => chat.refreshHistory() }}
        />
      );
    case 'loaded':
      return (
        <StateMessage
          icon="forum"
          title="Message site security"
          message="Say what’s happening and where you are. In an emergency, press Panic."
        />
      );
  }
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
