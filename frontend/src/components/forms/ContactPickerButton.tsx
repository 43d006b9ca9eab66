import { type ReactElement, useState } from 'react';

import { CHANNEL_ICONS } from './channelOptions';
import type { ContactPickerAdapter, PickedContact } from '../../adapters/contactPicker';
import type { ContactChannel } from '../../types/generated';
import type { Recipient } from '../../types/recipient';
import { ActionSheet, IconButton } from '../common';

interface ContactPickerButtonProps {
  contactPicker: ContactPickerAdapter;
  /** The other channel is used when the contact has no address for this one. */
  preferredChannel: ContactChannel;
  onPick: (recipient: Recipient) => void;
  onError: (message: string) => void;
}

function listRecipients(
  { name, phones, emails }: PickedContact,
  preferredChannel: ContactChannel,
): Recipient[] {
  const recipients = [
    ...[...new Set(phones)].map((address): Recipient => ({ channel: 'sms', address, name })),
    ...[...new Set(emails)].map((address): Recipient => ({ channel: 'email', address, name })),
  ];
  const preferredRecipients = recipients.filter(({ channel }) => channel === preferredChannel);
  return preferredRecipients.length > 0 ? preferredRecipients : recipients;
}

/** Opens the device's contacts, and asks which address to use when the contact has several. */
export function ContactPickerButton({
  contactPicker,
  preferredChannel,
  onPick,
  onError,
}: ContactPickerButtonProps): ReactElement {
  const [choices, setChoices] = useState<Recipient[]>([]);
  const [isChoosing, setIsChoosing] = useState(false);

  function handleContact(contact: PickedContact | null): void {
    if (!contact) return;
    const recipients = listRecipients(contact, preferredChannel);
    if (recipients.length > 1) {
      setChoices(recipients);
      setIsChoosing(true);
    } else if (recipients[0]) {
      onPick(recipients[0]);
    } else {
      onError('That contact has no number or e-mail address.');
    }
  }

  function handleDenial(): void {
    onError(
      'The app can’t read your contacts. Type it in, or allow access in your phone’s settings.',
    );
  }

  return (
    <>
      <IconButton
        icon="contacts"
        tone="primary"
        label="Choose from contacts"
        onPress={() => contactPicker.pickContact().then(handleContact, handleDenial)}
      />
      <ActionSheet
        visible={isChoosing}
        title="Where should the link go?"
        actions={choices.map((recipient) => ({
          label: recipient.address,
          detail: recipient.name ?? undefined,
          icon: CHANNEL_ICONS[recipient.channel],
          onPress: () => onPick(recipient),
        }))}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}
