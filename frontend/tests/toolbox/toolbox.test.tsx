import { screen } from '@testing-library/react-native';

import { device, launchSignedIn, pressButton, runAction, services } from '../support/testApp';

async function soundAlarm() {
  await pressButton(/^Loud alarm/);
  await pressButton('Sound alarm');
}

beforeEach(async () => {
  await launchSignedIn();
  await pressButton('Toolbox');
});

describe('torch', () => {
  test('turns on once camera access is granted', async () => {
    await pressButton(/^Torch/);

    expect(device.permissions.getShownDialogs()).toEqual(['camera']);
    expect(device.torch.isOn()).toBe(true);
  });

  test.each([
    ['a second tap', () => pressButton(/^Torch\. On/)],
    ['opening another screen', () => pressButton(/^Contacts/)],
    ['leaving the app', () => runAction(() => device.lifecycle.setForeground(false))],
  ])('turns off on %s', async (_name, performAction) => {
    await pressButton(/^Torch/);

    await performAction();

    expect(device.torch.isOn()).toBe(false);
  });

  test('can be allowed from the screen light after a denial', async () => {
    device.permissions.setNextAnswer('camera', 'requestable');
    await pressButton(/^Torch/);

    await pressButton('Allow camera');

    expect(device.torch.isOn()).toBe(true);
  });

  test('offers the system settings when camera access is blocked', async () => {
    device.permissions.setState('camera', 'blocked');
    await runAction(() => services.permissions.refreshPermissions());
    await pressButton(/^Torch/);

    await pressButton('Open settings');

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('falls back to a screen light that keeps Panic and Stop alarm visible', async () => {
    device.torch.setAvailable(false);
    await soundAlarm();

    await pressButton(/^Torch/);

    expect(screen.getByText(/torch isn’t available/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Panic' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop alarm' })).toBeOnTheScreen();
  });
});

describe('alarm', () => {
  test('stays silent on a double tap of its tile', async () => {
    await pressButton(/^Loud alarm/);
    await pressButton(/^Loud alarm/);

    expect(device.alarm.getStartCount()).toBe(0);
  });

  test.each([/^Loud alarm\. On/, 'Stop alarm', /^Contacts/, 'Back', 'Panic'])(
    'sounds after confirmation until one tap on %s',
    async (name) => {
      await soundAlarm();
      expect(device.alarm.isPlaying()).toBe(true);

      await pressButton(name);

      expect(device.alarm.isPlaying()).toBe(false);
    },
  );

  test('of an emergency alert keeps sounding when the toolbox loses focus', async () => {
    await runAction(() => services.alarm.startAlarm('alert'));

    await pressButton(/^Contacts/);

    expect(device.alarm.isPlaying()).toBe(true);
  });

  test('reports that the device could not play it', async () => {
    jest
      .spyOn(services.adapters.alarm, 'startAlarm')
      .mockRejectedValue(new Error('No audio session.'));

    await soundAlarm();

    expect(screen.getByText('Couldn’t play the alarm.')).toBeOnTheScreen();
  });
});
