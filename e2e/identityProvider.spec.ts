import { expect, type Page } from '@playwright/test';

import { createAuthorizationRequest, requestGrant } from './support/signIn';
import type { Stack } from './support/Stack';
import { test } from './support/stackFixtures';
import type { SessionResponse } from '../frontend/src/types/generated';

interface LoginSteps {
  /** The button to press. Omit it when the provider should show no page. */
  button?: string;
  forceLogin?: boolean;
}

async function authorizeInBrowser(page: Page, stack: Stack, { button, forceLogin }: LoginSteps) {
  const redirectUri = `${stack.webUrl}/auth/callback`;
  const { url, ...grant } = createAuthorizationRequest(stack.issuer, redirectUri);
  await page.goto(forceLogin ? `${url}&prompt=login` : url);
  if (button) await page.getByRole('button', { name: button }).click();
  await page.waitForURL(({ href }) => href.startsWith(redirectUri));
  const { code, error } = Object.fromEntries(new URL(page.url()).searchParams);
  return { grant: { ...grant, code }, error };
}

async function signInInBrowser(page: Page, stack: Stack, steps: LoginSteps) {
  const { grant } = await authorizeInBrowser(page, stack, steps);
  return (await stack.anonymousClient.post<SessionResponse>('/auth/sso', grant)).user;
}

test('a test login gets a session from the server', async ({ signInOverHttp }) => {
  const { api } = await signInOverHttp('sam');

  expect(await api.get('/me')).toMatchObject({
    displayName: 'Sam Carter',
    email: 'sam.carter@example.com',
    roles: ['employee'],
  });
});

test('the group claim gives a dispatcher their role', async ({ signInOverHttp }) => {
  const { user } = await signInOverHttp('dana');

  expect(user.roles).toEqual(['dispatcher', 'employee']);
});

test('a code is refused with another PKCE verifier', async ({ stack }) => {
  const grant = await requestGrant(stack.issuer, 'sam');

  const signIn = stack.anonymousClient.post('/auth/sso', {
    ...grant,
    codeVerifier: 'x'.repeat(43),
  });

  await expect(signIn).rejects.toThrow('sso_failed');
});

test('a code is refused the second time', async ({ stack }) => {
  const grant = await requestGrant(stack.issuer, 'sam');
  await stack.anonymousClient.post('/auth/sso', grant);

  await expect(stack.anonymousClient.post('/auth/sso', grant)).rejects.toThrow('sso_failed');
});

test('Cancel on the login page returns access_denied', async ({ page, stack }) => {
  const { error } = await authorizeInBrowser(page, stack, { button: 'Cancel' });

  expect(error).toBe('access_denied');
});

test('the provider remembers the account of a browser', async ({ page, stack }) => {
  await signInInBrowser(page, stack, { button: 'Sam Carter' });

  const user = await signInInBrowser(page, stack, {});

  expect(user.displayName).toBe('Sam Carter');
});

test('prompt=login lets another person sign in', async ({ page, stack }) => {
  await signInInBrowser(page, stack, { button: 'Sam Carter' });

  const user = await signInInBrowser(page, stack, { button: 'Priya Nair', forceLogin: true });

  expect(user.displayName).toBe('Priya Nair');
});
