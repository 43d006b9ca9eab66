import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  restartApp,
  runAction,
} from '../support/testApp';

const BASE_ROUTES = ['GET /me/summary', 'GET /notifications', 'GET /panics/current'];

async function recordRoutes(action: () => Promise<unknown>) {
  const initialCount = api.listRoutes().length;
  await action();
  return api.listRoutes().slice(initialCount).sort();
}

function requireSync() {
  return runAction(() => api.emitEvent('sync:required', {}));
}

function addTimer() {
  api.timers.addTimer({ id: 'timer', durationMinutes: 30, note: '' });
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test('a launch requests one summary', () => {
  expect(api.listRequests('GET /me/summary')).toHaveLength(1);
});

test('a phone that has missed nothing makes three requests', async () => {
  expect(await recordRoutes(requireSync)).toEqual(BASE_ROUTES);
});

test('returning to the foreground refetches', async () => {
  await runAction(() => device.lifecycle.setForeground(false));

  const routes = await recordRoutes(() => runAction(() => device.lifecycle.setForeground(true)));

  expect(routes).toEqual(BASE_ROUTES);
});

test('a launch downloads no unchanged content', async () => {
  const routes = await recordRoutes(() => restartApp({ isHeadless: true }));

  expect([...new Set(routes)]).toEqual([...BASE_ROUTES, 'PUT /me/devices']);
});

test.each([
  ['GET /safety-timers/current', addTimer],
  ['GET /chat/messages', () => api.chat.addMessage('dispatcher', 'Are you all right?')],
  ['GET /site', () => Object.assign(api.content.site, { securityPhone: '+441632960199' })],
  [
    'GET /map-points',
    () =>
      api.content.mapPoints.push({ id: 'gate', name: 'Gate', category: 'gate', lat: 1, lng: 1 }),
  ],
])('a missed change adds only %s', async (route, applyChange) => {
  applyChange();

  expect(await recordRoutes(requireSync)).toEqual([...BASE_ROUTES, route].sort());
});

test('a failed summary is retried once within 20 s', async () => {
  api.setFault('GET /me/summary', { kind: 'error', status: 500 });
  await requireSync();
  api.clearFault('GET /me/summary');
  // Clears the offline state, whose probe would request another summary.
  await runAction(() => getUserServices().scope.httpClient({ url: '/notifications' }));

  expect(await recordRoutes(() => advanceSeconds(21))).toEqual(['GET /me/summary']);
});

test('a caller does not join a summary request that has started', async () => {
  const { scope } = getUserServices();
  api.setFault('GET /me/summary', { kind: 'delay', delayMs: 1000 });
  await runAction(() => scope.loadSummary());
  await runAction(() => scope.loadSummary());

  expect(await recordRoutes(() => advanceSeconds(2))).toEqual(['GET /me/summary']);
});

test('a stalled sync leaves one of Android’s five connections free for a panic', async () => {
  addTimer();
  api.chat.addMessage('dispatcher', 'Are you all right?');
  await requireSync();
  api.setFault('*', { kind: 'stall' });

  expect(await recordRoutes(requireSync)).toHaveLength(4);
});
