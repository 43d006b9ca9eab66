import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton, ChipRow, FieldError, IconButton, TextField } from '../../components/common';
import { useChatDraft } from '../../hooks/useChat';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { chatMessageSchema } from '../../validation/chatMessageSchema';

const QUICK_REPLIES = ['I can’t talk', 'Please call me', 'I need an escort', 'Someone is hurt'];
const MAX_VISIBLE_LINES = 3;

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
      <FieldError message={error?.issues[0]?.message} />
      <View style={styles.inputRow}>
        <TextField
          hideLabel
          multiline
          label="Message dispatch"
          placeholder="Message dispatch"
          minLines={1}
          numberOfLines={draft === '' ? 1 : MAX_VISIBLE_LINES}
          value={draft}
          onChangeText={(value) => chat.editDraft(value)}
          style={styles.field}
        />
        <IconButton
          variant="filled"
          icon="send"
          label="Send"
          disabled={!text}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1 },
  // Centres the button on a field of one line.
  sendButton: { marginBottom: 2 },
});
