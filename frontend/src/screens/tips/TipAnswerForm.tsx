import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextField } from '../../components/common';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { TipView } from '../../types/tips';
import { tipAnswerSchema } from '../../validation/tipSchema';

export function TipAnswerForm({ tip }: { tip: TipView }): ReactElement {
  const { tips } = useUserServices();
  const { control, handleSubmit, reset, setError, formState } = useForm({
    defaultValues: { text: tips.drafts.getAnswer(tip.id) },
    resolver: zodResolver(tipAnswerSchema),
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  function changeText(text: string): void {
    field.onChange(text);
    tips.drafts.updateAnswer(tip.id, text);
  }

  const submitAnswer = handleSubmit(async ({ text }) => {
    try {
      await tips.submitAnswer(tip.id, text);
      reset({ text: '' });
    } catch {
      setError('text', { message: 'Not sent. This phone couldn’t save your reply. Try again.' });
    }
  });

  return (
    <View style={styles.row}>
      <TextField
        label="Your reply"
        hideLabel
        multiline
        minLines={1}
        placeholder={tip.anonymous ? 'Reply anonymously' : 'Reply to security'}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={changeText}
        style={styles.field}
      />
      <IconButton
        icon="send"
        label="Send reply"
        variant="filled"
        disabled={formState.isSubmitting}
        onPress={submitAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
