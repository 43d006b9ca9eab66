import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSite } from './useContent';
import { isRefusal, RefusalError } from '../services/api/errors';
import type { Recipient, RecipientDraft } from '../types/recipient';
import { EMPTY_RECIPIENT_DRAFT } from '../utils/recipients';
import { buildRecipientSchema } from '../validation/recipientSchema';

interface DraftStore {
  getState(): { recipient: RecipientDraft };
  setState(changes: { recipient: RecipientDraft }): void;
}

interface RecipientForm {
  form: UseFormReturn<RecipientDraft, unknown, Recipient>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the latest request failed, unless the field shows the reason. */
  failureReason: string | null;
}

function describeFailure(error: Error | null): string | null {
  if (!error || isRefusal(error, 'invalid_input')) return null;
  if (isRefusal(error, 'too_many_shares')) return 'You have too many open shares. Stop one first.';
  if (error instanceof RefusalError) return 'Something went wrong. Try again.';
  return 'Check your connection and try again.';
}

/** The recipient form of a walk or share. Its values stay in `draftStore` until they are sent. */
export function useRecipientForm(
  draftStore: DraftStore,
  submitRecipient: (recipient: Recipient) => Promise<void>,
): RecipientForm {
  const phoneRegion = useSite()?.phoneRegion ?? null;
  const form = useForm<RecipientDraft, unknown, Recipient>({
    defaultValues: draftStore.getState().recipient,
    resolver: zodResolver(buildRecipientSchema(phoneRegion)),
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: submitRecipient,
    onSuccess() {
      draftStore.setState({ recipient: EMPTY_RECIPIENT_DRAFT });
      form.reset(EMPTY_RECIPIENT_DRAFT);
    },
    onError(cause, { channel }) {
      if (isRefusal(cause, 'invalid_input'))
        form.setError(`${channel}.address`, {
          message: 'That doesn’t look right. Check it for mistakes.',
        });
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draftStore.setState({ recipient: values }),
      }),
    [draftStore, subscribe],
  );

  return {
    form,
    submitForm: form.handleSubmit((recipient) => mutate(recipient)),
    isSubmitting: isPending,
    failureReason: describeFailure(error),
  };
}
