import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { contactPickerAdapter } from '../../src/adapters/expo/contactPicker';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

const presentPicker = Contact.presentPicker as jest.Mock;
const requestPermission = requestPermissionsAsync as jest.Mock;

beforeEach(() => requestPermission.mockResolvedValue({ granted: true }));

test('returns the details of the picked contact without empty entries', async () => {
  const details = {
    fullName: 'Alex',
    phones: [{ number: '07700 900123' }, {}],
    emails: [{ address: 'alex@example.com' }],
  };
  presentPicker.mockResolvedValue({ getDetails: async () => details });

  expect(await contactPickerAdapter.pickContact()).toEqual({
    name: 'Alex',
    phones: ['07700 900123'],
    emails: ['alex@example.com'],
  });
});

test('returns null when the picker is closed', async () => {
  presentPicker.mockResolvedValue(null);

  expect(await contactPickerAdapter.pickContact()).toBeNull();
});

test('rejects when access is denied', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  await expect(contactPickerAdapter.pickContact()).rejects.toThrow('contacts permission');
});
