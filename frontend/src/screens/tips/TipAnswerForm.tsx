import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { MessageInput } from '../../components/chat/MessageInput';
import { useUserServices } from '../../hooks/useServices';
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
    <MessageInput
      label="Your reply"
      placeholder={tip.anonymous ? 'Reply anonymously' : 'Reply to security'}
      shortPlaceholder="Reply"
      value={field.value}
      error={fieldState.error?.message}
      sendLabel="Send reply"
      canSend={!formState.isSubmitting}
      onChangeText={changeText}
      onSend={submitAnswer}
    />
  );
}
