import type { Fake } from './FakeProcess';
import type {
  ContactPickerAdapter,
  PickedContact,
} from '../../frontend/src/adapters/contactPicker';

type ContactPickerResult = PickedContact | 'cancelled' | 'denied';

export interface ContactPickerControls {
  setResult(result: ContactPickerResult): void;
}

export function createFakeContactPicker(): Fake<ContactPickerAdapter, ContactPickerControls> {
  let result: ContactPickerResult = {
    name: 'Alex Morgan',
    // Address books keep numbers as typed, not in E.164.
    phones: ['+1 (202) 555-0143'],
    emails: ['alex.morgan@example.com'],
  };
  return {
    adapter: {
      async pickContact() {
        if (result === 'denied') throw new Error('The contacts permission is not granted.');
        return result === 'cancelled' ? null : result;
      },
    },
    controls: {
      setResult(nextResult) {
        result = nextResult;
      },
    },
  };
}
