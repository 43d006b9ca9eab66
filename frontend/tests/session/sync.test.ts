import { advanceSeconds, api, device, launchSignedIn, runAction } from '../support/testApp';

function countSyncs() {
  return api.listRequests('GET /walks/current').length;
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test('a launch refetches a feature once', () => {
  expect(countSyncs()).toBe(1);
});

test('returning to the foreground refetches', async () => {
  await runAction(() => device.lifecycle.setForeground(false));
  await runAction(() => device.lifecycle.setForeground(true));

  expect(countSyncs()).toBe(2);
});

test('a failed refetch is retried within 20 s', async () => {
  api.setFault('GET /walks/current', { kind: 'error', status: 503 });
  await runAction(() => api.emitEvent('sync:required', {}));
  api.clearFault('GET /walks/current');

  await advanceSeconds(21);

  expect(countSyncs()).toBe(3);
});

test('a stalled sync leaves one of Android’s five connections free for a panic', async () => {
  const routes = [
    '/panics/current',
    '/notifications',
    '/safety-timers/current',
    '/walks/current',
    '/shares',
    '/chat/messages',
    '/tips',
  ];
  const countRequests = () => routes.flatMap((route) => api.listRequests(`GET ${route}`)).length;
  const initialCount = countRequests();
  api.setFault('*', { kind: 'stall' });

  await runAction(() => api.emitEvent('sync:required', {}));

  expect(countRequests() - initialCount).toBe(4);
});
