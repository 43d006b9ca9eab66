import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  api,
  device,
  launchSignedIn,
  pressButton,
  restartApp,
  runAction,
  services,
  setOnline,
} from '../support/testApp';
import { mountScreen, selectChip, skipMinutes, typeText } from '../walk/walkFlows';

async function sendLink(durationLabel: string) {
  await typeText('Mobile number', '07700 900123');
  await selectChip(durationLabel);
  await pressButton('Send link');
}

beforeEach(async () => {
  await launchSignedIn({ isHeadless: true });
  await mountScreen('ShareLocation');
});

test('the map card’s position is not sent', async () => {
  await advanceSeconds(2);

  expect(screen.getByText('Within 8 m')).toBeOnTheScreen();
  expect(api.listRequests('POST /pings')).toEqual([]);
});

test('an open share is listed with its time left', async () => {
  await sendLink('1 hour');
  await skipMinutes(20);

  expect(screen.getByText('Live · 39 min left')).toBeOnTheScreen();
});

test('Send link and Send again compose the same message', async () => {
  await sendLink('15 min');
  await pressButton(/Send again/);

  const body = expect.stringContaining(api.shares.shares[0].url);
  const message = { kind: 'sms', phone: '+447700900123', body };
  expect(device.links.getOpenedLinks()).toEqual([message, message]);
});

test('a share that cannot start offline says so and keeps the form', async () => {
  await setOnline(false);
  await sendLink('4 hours');

  expect(screen.getByText('Link not sent.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('07700 900123')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '4 hours' })).toBeChecked();
});

test('Stop pressed offline says that the friend has not been told', async () => {
  await sendLink('15 min');
  await setOnline(false);
  await pressButton(/Stop sharing/);

  expect(screen.getByText('Your friend hasn’t been told yet.')).toBeOnTheScreen();
});

test('after a restart, a 240 min share is listed and can be stopped', async () => {
  await sendLink('4 hours');
  await skipMinutes(120);
  await restartApp();
  await pressButton(/Sharing your location/);
  await pressButton('Stop sharing with +44 7700 900123');

  expect(api.shares.shares).toMatchObject([{ revoked: true }]);
  expect(device.location.isTracking()).toBe(false);
});

test('a share cannot start while location is switched off', async () => {
  device.location.setServicesEnabled(false);
  await runAction(() => services.permissions.refreshPermissions());

  expect(screen.getByText('Location is switched off.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send link' })).toBeDisabled();
});
