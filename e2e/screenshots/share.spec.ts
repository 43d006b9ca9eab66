import { expect, test } from '../fixtures';

test('a share', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Share Location');
  await expect(phone.getText('Within 8 m')).toBeVisible();
  await captureScreen('share-form');

  await page.getByRole('radio', { name: 'E-mail' }).click();
  await phone.pressButton('Choose from contacts');
  await page.getByRole('radio', { name: '1 hour' }).click();
  await phone.setAirplaneMode(true);
  await phone.pressButton('Send link');
  await expect(phone.getText('Link not sent.')).toBeVisible();
  await captureScreen('share-form-offline');

  await phone.setAirplaneMode(false);
  await phone.pressButton('Send link');
  await expect(phone.getText(/Live ·/)).toBeVisible();
  await captureScreen('share-open');
  await phone.pressButton('Back');
  await captureScreen('share-home-card');

  await phone.pressButton(/Sharing your location/);
  await phone.setAirplaneMode(true);
  await captureScreen('share-open-offline');
  await phone.pressButton(/Stop sharing/);
  await captureScreen('share-stopping');
});

test('a share without location', async ({ phone, captureScreen }) => {
  await phone.launchSignedIn({ permissions: { location: 'requestable' } });
  await phone.pressButton('Share Location');
  await captureScreen('share-no-location');
});
