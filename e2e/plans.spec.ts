import { expect, test } from './fixtures';
import type { PlanDocumentList } from '../frontend/src/types/generated';

test('acceptance check 9: plans offline', async ({ phone, page, dispatch }) => {
  const { items: plans } = await dispatch.get<PlanDocumentList>('/console/plans');
  const firePlan = plans.find(({ title }) => title === 'Fire evacuation plan')!;
  const [, month, day, year] = await page.evaluate(
    (timestamp) => new Date(timestamp).toDateString().split(' '),
    firePlan.updatedAt,
  );
  await phone.launchSignedIn();
  await expect
    .poll(() => page.evaluate(() => device.files.listPaths()))
    .toContain('plans/plans.json');

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.pressButton('Plans');
  await expect(phone.getText(/^Updated /)).toHaveCount(plans.length);
  await phone.pressButton(/Fire evacuation plan/);

  await expect(phone.getText('Press the nearest red call point.')).toBeVisible();
  await expect(phone.getText(`Updated ${Number(day)} ${month} ${year}`)).toBeVisible();
  await expect(page.getByAltText(/^Site map\. Point A/)).toHaveJSProperty(
    'naturalWidth',
    firePlan.images[0]!.width,
  );
});
