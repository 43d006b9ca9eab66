import { screen } from '@testing-library/react-native';

import { launchActiveWalk, mountScreen, skipMinutes } from './walkFlows';
import {
  advanceSeconds,
  api,
  device,
  pressButton,
  restartApp,
  setOnline,
} from '../support/testApp';

beforeEach(async () => {
  await launchActiveWalk();
  await mountScreen('FriendWalk');
});

test('a confirmed ping shows that the friend can see the walk', () => {
  expect(screen.getByText('Alex can see your walk')).toBeOnTheScreen();
  expect(screen.getByText('Location sent 1 s ago')).toBeOnTheScreen();
});

test.each([
  { name: 'stall', fault: { kind: 'stall' } },
  { name: 'are refused', fault: { kind: 'error', status: 422 } },
] as const)('pings that $name are not reported as sent', async ({ fault }) => {
  api.setFault('POST /pings', fault);
  await skipMinutes(1);

  expect(screen.getByText('Location isn’t getting through')).toBeOnTheScreen();
  expect(screen.getByText('Last sent 1 min ago')).toBeOnTheScreen();
});

test('a repeated old fix is not reported as current', async () => {
  device.location.setSignal(false);
  await skipMinutes(2);

  expect(screen.getByText('Last position found 2 min ago')).toBeOnTheScreen();
});

test('switching location off is shown with a way to the settings', async () => {
  device.location.setServicesEnabled(false);
  await advanceSeconds(1);
  await pressButton('Open settings');

  expect(screen.queryByText('Alex can see your walk')).toBeNull();
  expect(device.permissions.getSettingsOpenCount()).toBe(1);
});

test('Panic raises a panic', async () => {
  await pressButton('Panic');
  await advanceSeconds(3);

  expect(api.panics.events).toHaveLength(1);
});

test('End walk says that there was no arrival', async () => {
  await pressButton('Walk options');
  await pressButton(/End walk/);

  expect(screen.getByText(/ended without an arrival/)).toBeOnTheScreen();
});

test('Arrived pressed offline says that the friend has not been told', async () => {
  await setOnline(false);
  await pressButton('Arrived');

  expect(screen.getByText('Alex hasn’t been told yet')).toBeOnTheScreen();
});

test('a ping response with state alerted opens the panic screen', async () => {
  api.panics.addEvent('friend');
  api.walks.setState('alerted');
  await advanceSeconds(5);

  expect(screen.getByRole('button', { name: 'I’m safe' })).toBeOnTheScreen();
});

test('after an offline restart the Home card leads back to the walk', async () => {
  await setOnline(false);
  await restartApp();
  await pressButton(/Walking to South Gate/);
  await advanceSeconds(1);

  expect(screen.getByText('235 m')).toBeOnTheScreen();
});

test('Done removes the finished walk from Home', async () => {
  await pressButton('Arrived');
  await pressButton('Done');
  await advanceSeconds(1);

  expect(screen.queryByText('You’ve arrived')).toBeNull();
});
