import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { CHANNEL_OPTIONS, CHANNEL_FIELDS } from './channelOptions';
import { ContactPickerButton } from './ContactPickerButton';
import type { ContactPickerAdapter } from '../../adapters/contactPicker';
import type { Recipient, RecipientDraft } from '../../types/recipient';
import { ChoiceChips, TextField } from '../common';

interface RecipientFieldsProps {
  form: UseFormReturn<RecipientDraft, unknown, Recipient>;
  contactPicker: ContactPickerAdapter;
}

/** The channel chips and the address field, with its contact picker. */
export function RecipientFields({ form, contactPicker }: RecipientFieldsProps): ReactElement {
  const { control, setValue, setError } = form;
  const channel = useWatch({ control, name: 'channel' });
  const contactName = useWatch({ control, name: `${channel}.name` });

  function fillRecipient({ channel: pickedChannel, address, name }: Recipient): void {
    setValue('channel', pickedChannel);
    setValue(`${pickedChannel}.name`, name);
    setValue(`${pickedChannel}.address`, address, { shouldValidate: true });
  }

  return (
    <>
      <ChoiceChips
        label="Send by"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={(value) => setValue('channel', value)}
      />
      <Controller
        key={channel}
        control={control}
        name={`${channel}.address`}
        render={({ field, fieldState }) => (
          <TextField
            {...CHANNEL_FIELDS[channel]}
            ref={field.ref}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            value={field.value}
            hint={contactName ?? undefined}
            error={fieldState.error?.message}
            onChangeText={(text) => {
              setValue(`${channel}.name`, null);
              field.onChange(text);
            }}
            trailing={
              <ContactPickerButton
                contactPicker={contactPicker}
                preferredChannel={channel}
                onPick={fillRecipient}
                onError={(message) => setError(field.name, { message })}
              />
            }
          />
        )}
      />
    </>
  );
}
