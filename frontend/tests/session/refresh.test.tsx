import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  api,
  getUserServices,
  launchSignedIn,
  mountApp,
  raisePanic,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

function requestStatus() {
  return getUserServices().scope.httpClient({ url: '/dispatch/status' });
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test('five requests that get 401 together share one refresh', async () => {
  api.accounts.expireAccessTokens();

  const responses = await Promise.all(Array.from({ length: 5 }, requestStatus));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  { kind: 'error', status: 500 },
  { kind: 'error', status: 429, code: 'rate_limited' },
  { kind: 'captivePortal' },
  { kind: 'captivePortal', body: { captive: true } },
  { kind: 'disconnect' },
] as const)('the session survives a refresh that meets %j', async (fault) => {
  api.accounts.expireAccessTokens();
  api.setFault('POST /auth/refresh', fault);
  await expect(requestStatus()).rejects.toThrow();

  api.clearFault('POST /auth/refresh');

  await expect(requestStatus()).resolves.toMatchObject({ status: 200 });
});

test('a panic with an expired token does not wait for a stalled refresh', async () => {
  api.accounts.expireAccessTokens();
  api.setFault('POST /auth/refresh', { kind: 'stall' });
  await runAction(() => api.emitEvent('sync:required', {}));
  api.clearFault('POST /auth/refresh');

  await raisePanic();

  expect(api.panics.events).toHaveLength(1);
});

test('the socket reconnects after its token expired', async () => {
  await setOnline(false);
  api.accounts.expireAccessTokens();
  await setOnline(true);

  await advanceSeconds(3);

  expect(getUserServices().scope.realtime.store.getState().isConnected).toBe(true);
});

describe('when the session expires with a panic queued', () => {
  beforeEach(async () => {
    api.accounts.revokeSessions();
    await raisePanic();
  });

  test('Sign-in says that security may not have the panic', async () => {
    await mountApp();

    expect(screen.getByText(/Security may not have your panic alert/)).toBeOnTheScreen();
  });

  test('the panic is sent after the same user signs in', async () => {
    await runAction(() => services.session.signIn());

    expect(api.panics.events).toHaveLength(1);
  });

  test('the panic is not sent as another user', async () => {
    api.accounts.selectUser('Priya Nair');

    await runAction(() => services.session.signIn());

    expect(api.panics.events).toEqual([]);
  });
});
