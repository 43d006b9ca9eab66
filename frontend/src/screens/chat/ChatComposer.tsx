import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageInput } from '../../components/chat/MessageInput';
import { ChipButton, ChipRow } from '../../components/common';
import { useChatDraft } from '../../hooks/useChat';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { chatMessageSchema } from '../../validation/chatMessageSchema';

const QUICK_REPLIES = ['I can’t talk', 'Please call me', 'I need an escort', 'Someone is hurt'];

export function ChatComposer(): ReactElement {
  const { chat } = useUserServices();
  const draft = useChatDraft();
  const { data: text, error } = chatMessageSchema.safeParse(draft);

  function sendDraft(): void {
    if (!text) return;
    chat.sendMessage(text);
    chat.editDraft('');
  }

  return (
    <View style={styles.composer}>
      {draft === '' && (
        <ChipRow scrollable role="group" aria-label="Quick replies">
          {QUICK_REPLIES.map((reply) => (
            <ChipButton key={reply} label={reply} onPress={() => chat.sendMessage(reply)} />
          ))}
        </ChipRow>
      )}
      <MessageInput
        label="Message dispatch"
        placeholder="Message dispatch"
        shortPlaceholder="Message"
        value={draft}
        error={error?.issues[0]?.message}
        sendLabel="Send"
        canSend={Boolean(text)}
        onChangeText={(value) => chat.editDraft(value)}
        onSend={sendDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
});
