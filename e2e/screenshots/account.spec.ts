import { expect, test } from '../fixtures';

test('sign-in and permissions', async ({ phone, page, captureScreen }) => {
  await page.goto('/');
  await expect(phone.getButton('Call security')).toBeVisible();
  await captureScreen('sign-in');

  await phone.pressButton('Contacts');
  await captureScreen('contacts-signed-out');
  await phone.pressButton('Back');

  await phone.setAirplaneMode(true);
  await phone.pressButton('Sign in with your work account');
  await expect(phone.getText('Check your connection')).toBeVisible();
  await captureScreen('sign-in-error');

  await phone.setAirplaneMode(false);
  const popup = page.waitForEvent('popup');
  await phone.pressButton('Sign in with your work account');
  await (await popup).getByRole('button', { name: /Sam Carter/ }).click();
  await expect(phone.getButton('Continue')).toBeVisible();
  await captureScreen('permissions');

  await phone.pressButton('Allow: Notifications');
  await phone.pressButton('Skip: Location while using');
  await captureScreen('permissions-answered');

  await phone.pressButton('Continue');
  await captureScreen('home-no-location');
});

test('contacts and settings', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Contacts');
  await captureScreen('contacts');
  await page.evaluate(() => device.links.setFailing(true));
  await phone
    .getButton(/^Call /)
    .first()
    .click();
  await captureScreen('contacts-no-dialer');
  await phone.pressButton('Close');
  await phone.pressButton('Back');

  await phone.openTab('Settings');
  await captureScreen('settings');
  await phone.pressButton('Sign out');
  await captureScreen('settings-sign-out');
});
