import { screen } from '@testing-library/react-native';

import {
  advanceMinutes,
  buildPush,
  buildTimestamp,
  emitUpdate,
  publishAlert,
  storeAllClear,
} from './alertActions';
import {
  advanceSeconds,
  api,
  device,
  killApp,
  launchSignedIn,
  pressButton,
  raisePanic,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

test('one tap stops the alarm and keeps the instructions', async () => {
  await launchSignedIn();
  await publishAlert({ instructions: 'Leave by the nearest exit.' });

  await pressButton('Stop alarm');

  expect(device.alarm.isPlaying()).toBe(false);
  expect(screen.getByText('Leave by the nearest exit.')).toBeOnTheScreen();
});

test.each(['Close', 'Panic'])('leaving the screen with %s stops the alarm', async (name) => {
  await launchSignedIn();
  await publishAlert();

  await pressButton(name);

  expect(device.alarm.isPlaying()).toBe(false);
});

test('a second emergency replaces the first and keeps sounding', async () => {
  await launchSignedIn();
  await publishAlert();

  await publishAlert({ title: 'Gas leak' });

  expect(screen.getByRole('heading', { name: 'Gas leak' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop alarm' })).toBeOnTheScreen();
});

test('the screen turns into the all-clear', async () => {
  await launchSignedIn();
  const alert = await publishAlert({ instructions: 'Leave now.' });

  await emitUpdate(storeAllClear(alert, 'You can go back inside.'));

  expect(screen.getByText('You can go back inside.')).toBeOnTheScreen();
  expect(screen.queryByText('What to do')).toBeNull();
});

test('expiry is not shown as an all-clear', async () => {
  await launchSignedIn();
  await publishAlert({ expiresAt: buildTimestamp(10) });

  await advanceMinutes(10);

  expect(screen.getByText('EXPIRED')).toBeOnTheScreen();
  expect(screen.queryByText(/all clear/i)).toBeNull();
});

test('during the countdown, an emergency is a silent banner', async () => {
  await launchSignedIn();
  await pressButton('Panic');

  const { title } = await publishAlert();

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(device.alarm.getStartCount()).toBe(0);
});

test('an emergency that arrived during a panic opens silently after it', async () => {
  await launchSignedIn();
  await raisePanic();
  await publishAlert();

  await pressButton('I’m safe');
  await advanceSeconds(1);

  expect(screen.getByText('EMERGENCY')).toBeOnTheScreen();
  expect(device.alarm.getStartCount()).toBe(0);
});

test('an emergency read during a panic does not open after it', async () => {
  await launchSignedIn();
  await raisePanic();
  await publishAlert();
  await pressButton(/Fire in the Warehouse/);
  await pressButton('Back');
  await advanceSeconds(1);

  await pressButton('I’m safe');
  await advanceSeconds(1);

  expect(screen.getByText('Glad you’re safe')).toBeOnTheScreen();
});

test('a tapped push does not cover an active panic', async () => {
  await launchSignedIn();
  await raisePanic();

  await runAction(() =>
    device.push.tapNotification(buildPush(api.notifications.addNotification())),
  );

  expect(screen.getByText('Security notified')).toBeOnTheScreen();
});

test.each(['warning', 'emergency'] as const)(
  'a cold start from a push with severity %s opens the alert',
  async (severity) => {
    await launchSignedIn({ isHeadless: true });
    await killApp();
    const alert = api.notifications.addNotification({ severity, instructions: 'Stay indoors.' });
    device.push.tapNotification(buildPush(alert));

    await restartApp();

    expect(screen.getByRole('heading', { name: alert.title })).toBeOnTheScreen();
    expect(screen.getByText('Stay indoors.')).toBeOnTheScreen();
    expect(device.alarm.getStartCount()).toBe(0);
  },
);

test('a push tapped offline shows its text and says that it is incomplete', async () => {
  await launchSignedIn();
  await setOnline(false);
  const alert = api.notifications.addNotification();

  await runAction(() => device.push.tapNotification(buildPush(alert)));

  expect(screen.getByText(alert.body)).toBeOnTheScreen();
  expect(screen.getByText(/The full alert hasn’t downloaded yet/)).toBeOnTheScreen();
});
