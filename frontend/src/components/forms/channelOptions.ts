import type { ContactChannel } from '../../types/generated';
import type { ChoiceOption, IconName, TextFieldProps } from '../common';

export const CHANNEL_ICONS: Record<ContactChannel, IconName> = { sms: 'sms', email: 'mail' };

export const CHANNEL_OPTIONS: ChoiceOption<ContactChannel>[] = [
  { value: 'sms', label: 'SMS', icon: CHANNEL_ICONS.sms },
  { value: 'email', label: 'E-mail', icon: CHANNEL_ICONS.email },
];

export const CHANNEL_FIELDS: Record<ContactChannel, TextFieldProps> = {
  sms: { label: 'Mobile number', placeholder: 'Type or pick a contact', inputMode: 'tel' },
  email: { label: 'E-mail address', placeholder: 'name@example.com', inputMode: 'email' },
};
