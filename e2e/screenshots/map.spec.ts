import type { MapPointList } from '../../frontend/src/types/generated';
import { expect, test } from '../fixtures';

test('the site map', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn({ permissions: { location: 'requestable' } });
  await phone.openTab('Map');
  await expect(phone.getButton('Zoom in')).toBeVisible();
  await captureScreen('map-no-location');

  await phone.pressButton('Allow');
  await expect(phone.getText('Warehouse first aid room')).toBeVisible();
  await captureScreen('map-nearest');

  await phone.pressButton('Show list');
  await captureScreen('map-list');

  await page.getByRole('searchbox').fill('helipad');
  await captureScreen('map-no-results');

  await page.getByRole('searchbox').fill('lab aed');
  await phone.pressButton(/Laboratory AED/);
  await phone.setAirplaneMode(true);
  await captureScreen('map-offline');
});

test('a map that does not load', async ({ phone, page, stack, captureScreen }) => {
  const pointsUrl = `${stack.apiUrl}/map-points`;
  await page.route(pointsUrl, () => undefined);
  await phone.launchSignedIn();
  await phone.openTab('Map');
  await captureScreen('map-loading');

  await page.route(pointsUrl, (route) => route.abort());
  await phone.restartApp();
  await phone.openTab('Map');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen('map-error');
});

test('a site without a map', async ({ phone, dispatch, captureScreen }) => {
  const { items } = await dispatch.get<MapPointList>('/console/map-points');
  for (const { id } of items) await dispatch.delete(`/console/map-points/${id}`);
  await dispatch.put('/console/site-plan', { type: 'FeatureCollection', features: [] });
  await phone.launchSignedIn();
  await phone.openTab('Map');
  await expect(phone.getText('No map yet')).toBeVisible();
  await captureScreen('map-empty');
});
