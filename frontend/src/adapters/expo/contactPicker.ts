import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPickerAdapter } from '../contactPicker';

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

export const contactPickerAdapter: ContactPickerAdapter = {
  async pickContact() {
    // The picker returns only an identifier; reading its details needs the permission.
    const { granted } = await requestPermissionsAsync();
    if (!granted) throw new Error('The contacts permission is not granted.');
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const { fullName, phones, emails } = await contact.getDetails(FIELDS);
    return {
      name: fullName || null,
      phones: phones.flatMap((phone) => phone.number || []),
      emails: emails.flatMap((email) => email.address || []),
    };
  },
};
