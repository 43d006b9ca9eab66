import { expect, test } from './fixtures';
import type { Phone } from './support/Phone';

async function answerLoginPage(phone: Phone, buttonName: RegExp): Promise<void> {
  await phone.page.goto('/');
  const popup = phone.page.waitForEvent('popup');
  await phone.pressButton('Sign in with your work account');
  await (await popup).getByRole('button', { name: buttonName }).click();
}

test('an employee signs in, allows location and reaches Home', async ({ phone }) => {
  await answerLoginPage(phone, /Sam Carter/);
  await phone.pressButton('Allow: Location while using');
  await phone.pressButton('Continue');

  await expect(phone.getText('Sends your location to site security')).toBeVisible();
});

test('a login that the provider denies stays on Sign-in with an error', async ({ phone }) => {
  await answerLoginPage(phone, /Cancel/);

  await expect(phone.getText('We couldn’t sign you in')).toBeVisible();
});

test('sign-out ends the session on the server', async ({ phone, stack }) => {
  await phone.launchSignedIn();
  await phone.openTab('Settings');

  await phone.pressButton('Sign out');
  await phone.pressButton('Yes, sign out');

  await expect.poll(() => stack.queryDatabase('SELECT id FROM user_sessions')).toEqual([]);
});

test('a deactivated user returns to Sign-in', async ({ phone, dispatch }) => {
  const { user } = await phone.launchSignedIn();

  await dispatch.post(`/console/users/${user.id}/deactivate`);

  await expect(phone.getText('You were signed out')).toBeVisible();
});
