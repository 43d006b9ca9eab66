import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  killApp,
  launchSignedIn,
  raisePanic,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

function listPingGapsInSeconds() {
  const times = api.pings.listPings('panic').map(({ at }) => Date.parse(at) / 1000);
  return times.slice(1).map((time, index) => time - times[index]);
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test.each([
  { level: 0.15, expectedGap: 5 },
  { level: null, expectedGap: 5 },
  { level: 0.14, expectedGap: 15 },
])('pings are $expectedGap s apart at battery level $level', async ({ level, expectedGap }) => {
  device.battery.setLevel(level);
  await raisePanic();

  await advanceSeconds(32);

  expect(new Set(listPingGapsInSeconds())).toEqual(new Set([expectedGap]));
});

test('a panic is sent on time while the position never settles, and coordinates follow', async () => {
  device.location.setSignal(false);
  await raisePanic();
  expect(api.panics.events).toMatchObject([{ lastLat: null }]);

  device.location.setSignal(true);
  await advanceSeconds(1);

  expect(api.pings.listPings('panic')).toMatchObject([{ lat: 52.2053 }]);
});

test('without a new fix the last ping is repeated with its own time', async () => {
  await raisePanic();
  device.location.setSignal(false);

  await advanceSeconds(12);

  expect(listPingGapsInSeconds()).toEqual([0, 0]);
});

test('pings are buffered offline and sent after the panic', async () => {
  await setOnline(false);
  await raisePanic();
  await advanceSeconds(17);

  await setOnline(true);
  await advanceSeconds(1);

  expect(listPingGapsInSeconds()).toEqual([5, 5, 5]);
});

test('36 fixes that arrive during a request are sent once, ending with the newest', async () => {
  api.setFault('POST /pings', { kind: 'delay', delayMs: 3000 });
  await raisePanic();
  await advanceSeconds(1);
  device.location.setSignal(false);
  api.clearFault('POST /pings');
  const fixes = Array.from({ length: 36 }, (_, index) => ({
    lat: 52 + index / 100,
    lng: 0,
    accuracyM: 5,
    at: new Date(Date.now() + (index + 1) * 5000).toISOString(),
  }));
  jest.setSystemTime(Date.parse(fixes[35].at));

  await runAction(() => device.location.deliverFixes([...fixes].reverse().concat(fixes[3])));
  await advanceSeconds(3);

  expect(api.pings.listPings('panic').filter(({ lng }) => lng === 0)).toMatchObject(fixes);
});

test('pings continue when the access token expires on a locked phone', async () => {
  await raisePanic();
  await runAction(() => device.lifecycle.setForeground(false));
  device.secureStorage.setReadsFailing(true);
  api.accounts.expireAccessTokens();

  await advanceSeconds(12);

  expect(listPingGapsInSeconds()).toEqual([5, 5]);
});

test('pings continue after the phone’s clock is set back', async () => {
  await raisePanic();
  jest.setSystemTime(Date.now() - 3_600_000);
  device.location.setPosition({ lat: 52.3, lng: 0.2 });

  await advanceSeconds(6);

  expect(api.pings.listPings('panic').at(-1)).toMatchObject({ lat: 52.3 });
});

test('tracking stops at “I’m safe”, also offline', async () => {
  await raisePanic();
  await setOnline(false);

  await runAction(() => getUserServices().panic.markSafe());

  expect(device.location.isTracking()).toBe(false);
});

test('pings resume after a restart', async () => {
  await raisePanic();
  await restartApp({ isHeadless: true });
  device.location.setPosition({ lat: 52.3, lng: 0.2 });

  await advanceSeconds(1);

  expect(api.pings.listPings('panic').at(-1)).toMatchObject({ lat: 52.3 });
});

test('a task that outlived its session stops at the next callback', async () => {
  await raisePanic();
  await killApp();
  device.storage.clear();
  await restartApp({ isHeadless: true });

  await advanceSeconds(1);

  expect(device.location.isTracking()).toBe(false);
});

test('a panic shows no permission dialog', async () => {
  device.permissions.setState('location', 'requestable');

  await raisePanic();

  expect(device.permissions.getShownDialogs()).toEqual([]);
});
