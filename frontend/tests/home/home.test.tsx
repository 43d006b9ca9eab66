import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  api,
  device,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

test('Home follows whether dispatch is online', async () => {
  await launchSignedIn();
  expect(screen.getByText('Dispatch is online')).toBeOnTheScreen();

  await runAction(() => api.dispatch.setOnline(false));

  expect(screen.getByText('No dispatcher online')).toBeOnTheScreen();
});

test('offline, Home shows the badge instead of the dispatch status', async () => {
  await launchSignedIn();

  await setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByText('Dispatch is online')).toBeNull();
});

test('the offline badge clears when the server answers despite the phone’s report', async () => {
  await launchSignedIn();
  await runAction(() => device.network.setConnected(false));

  await advanceSeconds(10);

  expect(screen.queryByText('Offline')).toBeNull();
});

test('Home says that Panic has no location until the user allows it', async () => {
  await launchSignedIn({ permissions: { location: 'requestable' } });
  expect(screen.getByText('Alerts site security, without your location')).toBeOnTheScreen();

  await pressButton('Turn on location');

  expect(screen.getByText('Sends your location to site security')).toBeOnTheScreen();
});

test('Settings says when the phone cannot receive pushes', async () => {
  await launchSignedIn({ isHeadless: true });
  device.push.setRegistrationFailing(true);
  await restartApp();

  await openTab('Settings');

  expect(screen.getByText(/Alerts arrive only while the app is open/)).toBeOnTheScreen();
});
