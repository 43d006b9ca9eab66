import type { Locator } from '@playwright/test';

import { expect, test } from '../fixtures';

const LISTS = [
  { name: 'plans', button: 'Plans' },
  { name: 'resources', button: 'Resources' },
];

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('plans', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Plans');
  await expect(phone.getText('Lockdown plan')).toBeVisible();
  await captureScreen('plans-list');

  await page.getByRole('searchbox').fill('ambulance');
  await captureScreen('plans-search');
  await page.getByRole('searchbox').fill('volcano');
  await captureScreen('plans-search-empty');

  await phone.pressButton('Show all plans');
  await phone.pressButton(/Fire evacuation plan/);
  await captureScreen('plans-detail');
  await scrollToTop(phone.getText('Where to go'));
  await captureScreen('plans-detail-table');
  await scrollToTop(phone.getButton('Zoom in'));
  await captureScreen('plans-detail-callout');
  await phone.pressButton('Zoom in');
  await scrollToTop(page.getByAltText(/^Site map/));
  await captureScreen('plans-detail-zoomed');

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.pressButton('Plans');
  await expect(phone.getText('Couldn’t check for updates')).toBeVisible();
  await captureScreen('plans-offline');
});

test('plans on a full disk', async ({ phone, page, stack, captureScreen }) => {
  await page.route(`${stack.apiUrl}/plans`, (route) => route.abort());
  await phone.launchSignedIn();
  await phone.pressButton('Plans');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen('plans-error');

  await page.evaluate(() => device.files.setWritesFailing(true));
  await page.unrouteAll();
  await phone.pressButton(/Fire evacuation plan/);
  await captureScreen('plans-not-saved');
  await scrollToTop(phone.getText('Energy Centre'));
  await captureScreen('plans-missing-image');
});

test('plans before the first sign-in', async ({ phone, page, captureScreen }) => {
  await page.goto('/');
  await phone.pressButton('Plans');
  await expect(phone.getText('Nothing saved yet')).toBeVisible();
  await captureScreen('plans-signed-out');
});

test('resources', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Resources');
  await expect(phone.getText('Safety data sheets')).toBeVisible();
  await captureScreen('resources-list');

  await page.evaluate(() => device.links.setFailing(true));
  await page.getByRole('link', { name: /Safety data sheets/ }).click();
  await captureScreen('resources-link-failed');

  await phone.pressButton(/looks suspicious/);
  await captureScreen('resources-article');
});

for (const { name, button } of LISTS) {
  test(`${name} while loading and when empty`, async ({
    phone,
    page,
    stack,
    dispatch,
    captureScreen,
  }) => {
    const { items } = await dispatch.get<{ items: { id: string }[] }>(`/console/${name}`);
    for (const { id } of items) await dispatch.delete(`/console/${name}/${id}`);
    await page.route(`${stack.apiUrl}/${name}`, () => undefined);
    await phone.launchSignedIn();
    await phone.pressButton(button);
    await captureScreen(`${name}-loading`);

    await page.unrouteAll();
    await phone.restartApp();
    await phone.pressButton(button);
    await expect(phone.getText(`No ${name} yet`)).toBeVisible();
    await captureScreen(`${name}-empty`);
  });
}
