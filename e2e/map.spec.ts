import { expect, test } from './fixtures';

test('a search result opens on the map with its distance and direction', async ({
  phone,
  page,
}) => {
  await phone.launchSignedIn();
  await phone.openTab('Map');

  await page.getByRole('searchbox').fill('lab aed');
  await phone.pressButton(/Laboratory AED/);

  await expect(phone.getButton(/^Laboratory AED, Defibrillator/)).toBeInViewport();
  await expect(phone.getText('Ground floor · Beside the reception desk')).toBeVisible();
  await expect(phone.getText('85 m')).toBeVisible();
  await expect(phone.getText('north-east')).toBeVisible();
});

test('Recentre brings the position back after a drag', async ({ phone, page }) => {
  await phone.launchSignedIn();
  await phone.openTab('Map');
  const position = page.getByRole('img', { name: 'Your position' });
  await expect(position).toBeInViewport();

  await page.mouse.move(380, 250);
  await page.mouse.down();
  await page.mouse.move(10, 250, { steps: 10 });
  await page.mouse.up();
  await expect(position).not.toBeInViewport();
  await phone.pressButton('Recentre the map');

  await expect(position).toBeInViewport();
});

test('the map opens after a restart in airplane mode', async ({ phone }) => {
  await phone.launchSignedIn();
  await phone.openTab('Map');
  await expect(phone.getText('Nearest')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.openTab('Map');

  await expect(phone.getText('Showing the saved map')).toBeVisible();
  await expect(phone.getButton(/^Warehouse first aid room/)).toBeInViewport();
});

test('the position on the map never leaves the phone', async ({ phone, page }) => {
  const sentTexts: string[] = [];
  page.on('request', (request) => sentTexts.push(`${request.url()} ${request.postData()}`));
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sentTexts.push(String(payload))),
  );
  await phone.launchSignedIn();

  await phone.setPosition({ lat: 52.205385, lng: 0.1226 });
  await phone.openTab('Map');
  await expect(phone.getText('Assembly Point B')).toBeVisible();

  expect(sentTexts.filter((text) => text.includes('52.205'))).toEqual([]);
});
