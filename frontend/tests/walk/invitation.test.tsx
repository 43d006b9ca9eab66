import { screen } from '@testing-library/react-native';

import { mountScreen, selectChip, typeText } from './walkFlows';
import {
  advanceSeconds,
  api,
  device,
  launchSignedIn,
  pressButton,
  setOnline,
} from '../support/testApp';

async function sendInvitation(number = '07700 900123') {
  await typeText('Mobile number', number);
  await pressButton('Send invitation');
}

beforeEach(async () => {
  await launchSignedIn({ isHeadless: true });
  await mountScreen('FriendWalk');
});

test('an SMS invitation opens the composer with the E.164 number and the link', async () => {
  await sendInvitation();

  expect(device.links.getOpenedLinks()).toEqual([
    { kind: 'sms', phone: '+447700900123', body: expect.stringContaining(api.walks.walks[0].url) },
  ]);
  expect(screen.getByText('Waiting for your friend')).toBeOnTheScreen();
});

test('an e-mail invitation opens the mail composer', async () => {
  await selectChip('E-mail');
  await typeText('E-mail address', 'alex@example.com');
  await pressButton('Send invitation');

  expect(device.links.getOpenedLinks()).toMatchObject([
    { kind: 'mail', address: 'alex@example.com' },
  ]);
});

test('an invalid number gets a message and sends no request', async () => {
  await sendInvitation('0770');

  expect(screen.getByText(/Enter a full mobile number/)).toBeOnTheScreen();
  expect(api.listRequests('POST /walks')).toEqual([]);
});

test('a number that the server refuses gets a message beside its field', async () => {
  api.setFault('POST /walks', { kind: 'error', status: 422, code: 'invalid_input' });
  await sendInvitation();

  expect(screen.getByText(/Check it for mistakes/)).toBeOnTheScreen();
});

test('an invitation that fails offline says so and keeps the number', async () => {
  await setOnline(false);
  await sendInvitation();

  expect(screen.getByText('Invitation not sent.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('07700 900123')).toBeOnTheScreen();
});

test('the typed number survives leaving the screen', async () => {
  await typeText('Mobile number', '07700 9');
  await pressButton('Back');
  await advanceSeconds(1);
  await pressButton('Friend Walk');

  expect(screen.getByDisplayValue('07700 9')).toBeOnTheScreen();
});

test('a contact with several numbers offers a choice', async () => {
  device.contactPicker.setResult({
    name: 'Alex',
    phones: ['01632 960456', '07700 900123'],
    emails: [],
  });
  await pressButton('Choose from contacts');
  await pressButton(/07700 900123/);
  await pressButton('Send invitation');

  expect(api.walks.walks).toMatchObject([{ friendContact: '+447700900123' }]);
  expect(screen.getByText(/your message to Alex was sent/)).toBeOnTheScreen();
});

test('a contact without a number switches to e-mail', async () => {
  device.contactPicker.setResult({ name: 'Alex', phones: [], emails: ['alex@example.com'] });
  await pressButton('Choose from contacts');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('alex@example.com');
});

test('denied access to contacts is explained', async () => {
  device.contactPicker.setResult('denied');
  await pressButton('Choose from contacts');

  expect(screen.getByText(/can’t read your contacts/)).toBeOnTheScreen();
});

test('a device without a messaging app says that the link was not sent', async () => {
  device.links.setFailing(true);
  await sendInvitation();

  expect(screen.getByText('The link wasn’t sent.')).toBeOnTheScreen();
});

test('a slow response opens no composer over a panic', async () => {
  api.setFault('POST /walks', { kind: 'delay', delayMs: 1000 });
  await sendInvitation();
  await pressButton('Panic');
  await advanceSeconds(1);

  expect(api.walks.walks).toHaveLength(1);
  expect(device.links.getOpenedLinks()).toEqual([]);
});
