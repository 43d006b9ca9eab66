import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  pressButton,
  restartApp,
  runAction,
  services,
} from '../support/testApp';

describe('the panic countdown', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressButton('Panic');
  });

  test('sends the panic after 3 s', async () => {
    await advanceSeconds(2.9);
    expect(api.panics.events).toHaveLength(0);

    await advanceSeconds(0.1);
    expect(api.panics.events).toMatchObject([{ state: 'sent', lastLat: 52.2053 }]);
    expect(screen.getByText('Security notified')).toBeOnTheScreen();
  });

  test('sends nothing after Cancel', async () => {
    await advanceSeconds(2);
    await pressButton('Cancel');
    await advanceSeconds(10);

    expect([...api.listRequests('POST /panics'), ...api.listRequests('POST /pings')]).toEqual([]);
  });

  test('stops tracking after Cancel', async () => {
    expect(device.location.isTracking()).toBe(true);

    await pressButton('Cancel');

    expect(device.location.isTracking()).toBe(false);
  });

  test('stays cancelled after a restart', async () => {
    await pressButton('Cancel');

    await restartApp({ isHeadless: true });

    expect(api.panics.events).toEqual([]);
  });

  test('sends one event and then pings when the app is backgrounded and timers freeze', async () => {
    await advanceSeconds(1);
    await runAction(() => device.lifecycle.setForeground(false));
    expect(api.panics.events).toHaveLength(1);

    for (const lat of [52.21, 52.22]) {
      jest.setSystemTime(Date.now() + 5000);
      const fix = { lat, lng: 0.12, accuracyM: 5, at: new Date().toISOString() };
      await runAction(() => device.location.deliverFixes([fix]));
    }

    expect(api.listRequests('POST /panics')).toHaveLength(1);
    expect(api.pings.listPings('panic').slice(-2)).toMatchObject([{ lat: 52.21 }, { lat: 52.22 }]);
  });

  test('sends the panic at the next launch when the app is killed', async () => {
    await advanceSeconds(1);

    await restartApp({ isHeadless: true });

    expect(api.panics.events).toHaveLength(1);
  });
});

test('pressing Panic stops a sounding alarm', async () => {
  await launchSignedIn({ isHeadless: true });
  await services.alarm.startAlarm('alert');

  await runAction(() => getUserServices().panic.pressPanic());

  expect(device.alarm.isPlaying()).toBe(false);
});

test('Panic can be pressed on a cold start before any network reply', async () => {
  await launchSignedIn({ isHeadless: true });
  api.setFault('*', { kind: 'stall' });
  await restartApp();

  await pressButton('Panic');

  expect(screen.getByText('Alerting security')).toBeOnTheScreen();
});
