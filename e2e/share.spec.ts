import { expect, test } from './support/friendFixtures';
import { shareLocation } from './support/friendFlows';

test.beforeEach(async ({ phone, friendPage }) => {
  await phone.launchSignedIn();
  await friendPage.goto(await shareLocation(phone));
  await expect(friendPage.getByText(/accurate to 8 m/)).toBeVisible();
});

test('acceptance check 11: expired share link', async ({ friendPage, stack }) => {
  await stack.advanceClock(16 * 60);
  await friendPage.reload();

  await expect(friendPage.getByRole('heading', { name: 'Link expired' })).toBeVisible();
});

test('a new ping shows on the open page', async ({ phone, friendPage }) => {
  await phone.setPosition({ lat: 52.25, lng: 0.1218 });

  await expect(friendPage.getByText('52.25000, 0.12180')).toBeVisible();
});

test('a share stopped after a restart expires its link', async ({ phone, friendPage }) => {
  await phone.restartApp();
  await phone.pressButton(/Sharing your location/);
  await phone.pressButton(/Stop sharing/);

  await expect(friendPage.getByRole('heading', { name: 'Link expired' })).toBeVisible();
});
