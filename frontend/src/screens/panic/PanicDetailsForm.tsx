import { type ReactElement, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  ActionButton,
  AppText,
  ScreenLayout,
  SurfaceCard,
  TextField,
  ToggleRow,
} from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePanicDetails } from '../../hooks/usePanic';
import { useUserServices } from '../../hooks/useServices';
import type { PanicDetails, PanicEvent } from '../../types/generated';
import { AppHeader } from '../shared/AppHeader';

const MAX_FIELD_LENGTH = 200;

const TEXT_FIELDS = [
  { name: 'building', label: 'Building', nextName: 'floor' },
  { name: 'floor', label: 'Floor', nextName: 'room' },
  { name: 'room', label: 'Room', nextName: null },
] as const;

export function PanicDetailsForm({ event }: { event: PanicEvent }): ReactElement {
  const navigation = useAppNavigation();
  const { panic } = useUserServices();
  const { details: sentDetails } = usePanicDetails(event);
  const { control, getValues, handleSubmit, setFocus } = useForm<PanicDetails>({
    defaultValues: panic.detailDrafts.get(event.id) ?? sentDetails,
  });
  useEffect(
    () => () => void panic.detailDrafts.set(event.id, getValues()),
    [event.id, getValues, panic],
  );
  const sendDetails = handleSubmit((details) => {
    panic.sendDetails(event.id, details);
    navigation.goBack();
  });

  return (
    <ScreenLayout
      header={<AppHeader title="Where are you?" />}
      footer={<ActionButton icon="send" label="Send to security" onPress={sendDetails} />}
    >
      <AppText tone="secondary">
        Your alert is still active. Anything you add helps security find you.
      </AppText>
      <SurfaceCard>
        <Controller
          control={control}
          name="cannotTalk"
          render={({ field }) => (
            <ToggleRow
              icon="voice-over-off"
              title="I can’t talk"
              detail="Asks security not to call you"
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </SurfaceCard>
      {TEXT_FIELDS.map(({ name, label, nextName }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <TextField
              ref={field.ref}
              label={label}
              enterKeyHint={nextName ? 'next' : 'send'}
              submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
              maxLength={MAX_FIELD_LENGTH}
              value={field.value ?? ''}
              onChangeText={field.onChange}
              onSubmitEditing={() => (nextName ? setFocus(nextName) : sendDetails())}
            />
          )}
        />
      ))}
    </ScreenLayout>
  );
}
