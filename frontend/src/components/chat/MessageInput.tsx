import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldError, IconButton, TextField, useIsNarrowWindow } from '../common';

interface MessageInputProps {
  /** The field's accessible name. */
  label: string;
  placeholder: string;
  /** Replaces `placeholder` when large text would clip it. */
  shortPlaceholder: string;
  value: string;
  error: string | undefined;
  /** The send button's accessible name. */
  sendLabel: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

const MAX_VISIBLE_LINES = 3;

/** A growing text field and its send button. */
export function MessageInput({
  label,
  placeholder,
  shortPlaceholder,
  value,
  error,
  sendLabel,
  canSend,
  onChangeText,
  onSend,
}: MessageInputProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <FieldError message={error} />
      <View style={styles.row}>
        <TextField
          hideLabel
          multiline
          label={label}
          placeholder={isNarrow ? shortPlaceholder : placeholder}
          minLines={1}
          numberOfLines={value === '' ? 1 : MAX_VISIBLE_LINES}
          value={value}
          onChangeText={onChangeText}
          style={styles.field}
        />
        <IconButton
          variant="filled"
          icon="send"
          label={sendLabel}
          disabled={!canSend}
          onPress={onSend}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1 },
  // Centres the button on a field of one line.
  sendButton: { marginBottom: 2 },
});
