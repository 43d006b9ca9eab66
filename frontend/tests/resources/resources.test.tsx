import { fireEvent, screen } from '@testing-library/react-native';

import {
  api,
  device,
  launchSignedIn,
  mountApp,
  pressButton,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

const SHUTTLE_URL = 'https://intranet.example.com/shuttle';

async function pressLink(name: RegExp) {
  await runAction(() => fireEvent.press(screen.getByRole('link', { name })));
}

beforeEach(async () => {
  api.content.resources = [
    {
      id: 'alone',
      title: 'Working alone',
      kind: 'article',
      url: null,
      body: 'Call 01632 960100.',
      order: 1,
    },
    { id: 'shuttle', title: 'Night shuttle', kind: 'link', url: SHUTTLE_URL, body: null, order: 2 },
  ];
  await launchSignedIn({ isHeadless: true });
});

test('a link opens in the in-app browser', async () => {
  await mountApp();
  await pressButton('Resources');

  await pressLink(/Night shuttle/);

  expect(device.links.getOpenedLinks()).toEqual([{ kind: 'browser', url: SHUTTLE_URL }]);
});

test('a link that cannot be opened shows an error', async () => {
  device.links.setFailing(true);
  await mountApp();
  await pressButton('Resources');

  await pressLink(/Night shuttle/);

  expect(screen.getByText(/Couldn’t open intranet.example.com/)).toBeOnTheScreen();
});

test('a phone number in an article can be dialled after a cold start offline', async () => {
  await setOnline(false);
  await restartApp();
  await pressButton('Resources');
  await pressButton(/Working alone/);

  await pressLink(/960100/);

  expect(device.links.getOpenedLinks()).toEqual([
    { kind: 'dialer', phone: '+441632960100', extension: null },
  ]);
});

test('a failed check for updates is reported', async () => {
  api.setFault('GET /me/summary', { kind: 'error', status: 503 });
  await restartApp();

  await pressButton('Resources');

  expect(screen.getByText(/Couldn’t check for updates/)).toBeOnTheScreen();
});

test('a later check that finds no change removes the report', async () => {
  api.setFault('GET /me/summary', { kind: 'error', status: 503 });
  await restartApp();
  await pressButton('Resources');
  api.clearFault('GET /me/summary');

  await runAction(() => api.emitEvent('sync:required', {}));

  expect(screen.queryByText(/Couldn’t check for updates/)).toBeNull();
});

test('a failed write is reported', async () => {
  api.content.resources.pop();
  await restartApp({ beforeStart: ({ files }) => files.setWritesFailing(true) });

  await pressButton('Resources');

  expect(screen.getByText(/Couldn’t save the latest resources/)).toBeOnTheScreen();
});
