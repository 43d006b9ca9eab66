import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createSsoAdapter } from '../../src/adapters/expo/sso';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: nodeCrypto.randomUUID,
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      nodeCrypto.createHash('sha256').update(text).digest('base64'),
  };
});

const APP_REDIRECT_URI = 'com.corporatesafetyalert.app://auth/callback';
const CONFIGURATION = {
  authorizationEndpoint: 'https://login.example.com/authorize',
  clientId: 'safety-alert',
  scopes: ['openid', 'email'],
  redirectUri: null,
};
const openSession = openAuthSessionAsync as jest.Mock;
const sso = createSsoAdapter(APP_REDIRECT_URI);

function getRequestParameter(name: string) {
  return new URL(openSession.mock.lastCall[0]).searchParams.get(name);
}

function setProviderResponse(parameters: Record<string, string>) {
  openSession.mockImplementation(async () => {
    const query = new URLSearchParams({ state: getRequestParameter('state')!, ...parameters });
    return { type: 'success', url: `${APP_REDIRECT_URI}?${query}` };
  });
}

beforeEach(() => setProviderResponse({ code: 'code-1' }));

test('returns the code with the nonce that was sent', async () => {
  const result = await sso.requestGrant(CONFIGURATION, false);

  expect(result).toMatchObject({
    outcome: 'granted',
    grant: { code: 'code-1', nonce: getRequestParameter('nonce'), redirectUri: APP_REDIRECT_URI },
  });
});

test('returns the verifier of the PKCE challenge', async () => {
  const result = await sso.requestGrant(CONFIGURATION, false);

  const verifier = result.outcome === 'granted' ? result.grant.codeVerifier : '';
  expect(getRequestParameter('code_challenge')).toBe(
    createHash('sha256').update(verifier).digest('base64url'),
  );
});

test.each([
  [true, 'login'],
  [false, null],
])('forceLogin %p sends prompt %p', async (forceLogin, expected) => {
  await sso.requestGrant(CONFIGURATION, forceLogin);

  expect(getRequestParameter('prompt')).toBe(expected);
});

test('sends an HTTPS callback to the provider and waits for the app URI', async () => {
  const redirectUri = 'https://safety.example.com/auth/callback';

  const result = await sso.requestGrant({ ...CONFIGURATION, redirectUri }, false);

  expect(getRequestParameter('redirect_uri')).toBe(redirectUri);
  expect(openSession.mock.lastCall[1]).toBe(APP_REDIRECT_URI);
  expect(result).toMatchObject({ grant: { redirectUri } });
});

test.each(['cancel', 'dismiss'])('browser result %s is a cancellation', async (type) => {
  openSession.mockResolvedValue({ type });

  expect(await sso.requestGrant(CONFIGURATION, false)).toEqual({ outcome: 'cancelled' });
});

test.each<Record<string, string>>([
  { error: 'server_error' },
  { code: 'code-1', state: 'another-state' },
  {},
])('response %j is a failure', async (parameters) => {
  setProviderResponse(parameters);

  expect(await sso.requestGrant(CONFIGURATION, false)).toEqual({ outcome: 'failed' });
});

test('a browser that cannot open is a failure', async () => {
  openSession.mockRejectedValue(new Error('No browser'));

  expect(await sso.requestGrant(CONFIGURATION, false)).toEqual({ outcome: 'failed' });
});
