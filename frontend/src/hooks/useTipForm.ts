import { zodResolver } from '@hookform/resolvers/zod';
import { type MutationStatus, useMutation } from '@tanstack/react-query';
import { type FieldErrors, useForm } from 'react-hook-form';

import { useForegroundFix } from './useForegroundFix';
import { useUserServices } from './useServices';
import { useTipDraft } from './useTips';
import type { LocationFix } from '../types/geo';
import type { TipDraft } from '../types/tips';
import { buildTipSchema, type TipFormInput, type TipFormOutput } from '../validation/tipSchema';

export type TipFormErrors = FieldErrors<TipFormInput>;

interface TipFormState {
  draftKey: string;
  draft: TipDraft;
  /** Measured only while `draft.attachLocation` is on. */
  fix: LocationFix | null;
  errors: TipFormErrors;
  submissionStatus: MutationStatus;
  changeField: <Name extends keyof TipFormInput>(name: Name, value: TipFormInput[Name]) => void;
  submitForm: (onInvalid: (errors: TipFormErrors) => void) => void;
}

/** Validates and submits a tip, and writes each change to the stored draft. */
export function useTipForm(refusedTipId: string | undefined): TipFormState {
  const { tips } = useUserServices();
  const { draftKey, draft } = useTipDraft(refusedTipId);
  const { photoPaths: _photoPaths, originalPosition, ...defaultValues } = draft;
  const fix = useForegroundFix(draft.attachLocation && originalPosition === null);
  const position = originalPosition ?? (fix && { lat: fix.lat, lng: fix.lng });
  const { setValue, handleSubmit, formState } = useForm<TipFormInput, unknown, TipFormOutput>({
    defaultValues,
    resolver: zodResolver(buildTipSchema(position !== null)),
  });
  const { errors, isSubmitted } = formState;
  const submission = useMutation({
    mutationFn: ({ attachLocation, ...fields }: TipFormOutput) =>
      tips.submitTip(draftKey, { ...fields, position: attachLocation ? position : null }),
  });

  return {
    draftKey,
    draft,
    fix,
    // A position that arrives changes no field, so it triggers no validation.
    errors: position ? { ...errors, attachLocation: undefined } : errors,
    submissionStatus: submission.status,
    changeField(name, value) {
      setValue<keyof TipFormInput>(name, value, { shouldValidate: isSubmitted });
      tips.drafts.updateDraft(draftKey, {
        [name]: value,
        originalPosition: name === 'attachLocation' ? null : originalPosition,
      });
    },
    submitForm: (onInvalid) =>
      void handleSubmit((values) => submission.mutate(values), onInvalid)(),
  };
}
