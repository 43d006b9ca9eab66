import { expect, test } from '../fixtures';

test('toolbox', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Toolbox');
  await captureScreen('toolbox');

  await phone.pressButton(/^Loud alarm/);
  await captureScreen('toolbox-confirm');

  await phone.pressButton('Sound alarm');
  await phone.pressButton(/^Torch/);
  await expect(phone.getButton(/^Torch\. On/)).toBeVisible();
  await captureScreen('toolbox-on');

  await phone.pressButton(/^Torch/);
  await page.evaluate(() => device.torch.setAvailable(false));
  await phone.pressButton(/^Torch/);
  await captureScreen('toolbox-no-torch');
});

test('toolbox without camera access', async ({ phone, captureScreen }) => {
  await phone.launchSignedIn({ permissions: { camera: 'blocked' } });
  await phone.pressButton('Toolbox');
  await phone.pressButton(/^Torch/);
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScreen('toolbox-camera-blocked');
});
