import { screen } from '@testing-library/react-native';

import {
  api,
  device,
  launchApp,
  launchSignedIn,
  pressButton,
  restartApp,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

const THIRTY_DAYS_MS = 30 * 24 * 3_600_000;

beforeEach(() => {
  api.content.contacts = [
    {
      id: 'first-aid',
      name: 'First aid',
      description: 'On site',
      phone: '+441632960111',
      extension: '12',
      kind: 'emergency',
      order: 1,
    },
  ];
});

test('tapping a contact opens the dialer with its extension', async () => {
  await launchSignedIn();
  await pressButton('Contacts');

  await pressButton(/Call First aid/);

  expect(device.links.getOpenedLinks()).toEqual([
    { kind: 'dialer', phone: '+441632960111', extension: '12' },
  ]);
});

test('contacts open offline after 30 days and a failed refresh', async () => {
  await launchSignedIn({ isHeadless: true });
  await setOnline(false);
  jest.setSystemTime(Date.now() + THIRTY_DAYS_MS);
  await restartApp({ isHeadless: true });
  await restartApp();

  await pressButton('Contacts');

  expect(screen.getByText('First aid')).toBeOnTheScreen();
});

test('contacts open after sign-out', async () => {
  await launchSignedIn();
  await runAction(() => services.session.signOut());

  await pressButton('Contacts');

  expect(screen.getByText('First aid')).toBeOnTheScreen();
});

test.each([
  ['Site security', '+441632960100'],
  ['Emergency services', '999'],
])('%s can be called before the first sign-in', async (name, phone) => {
  await launchApp();
  await pressButton('Contacts');

  await pressButton(new RegExp(`Call ${name}`));

  expect(device.links.getOpenedLinks()).toMatchObject([{ kind: 'dialer', phone }]);
});

test('a failed first download can be retried', async () => {
  api.setFault('GET /contacts', { kind: 'error', status: 500 });
  await launchSignedIn();
  await pressButton('Contacts');
  api.clearFault('GET /contacts');

  await pressButton('Try again');

  expect(screen.getByText('First aid')).toBeOnTheScreen();
});
