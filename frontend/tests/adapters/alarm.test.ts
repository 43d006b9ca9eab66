import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAlarmAdapter } from '../../src/adapters/expo/alarm';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
  })),
}));

function getPlayer() {
  return jest.mocked(createAudioPlayer).mock.results.at(-1)?.value;
}

beforeEach(() => jest.clearAllMocks());

test('plays in silent mode and in the background', async () => {
  await createAlarmAdapter().startAlarm();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(getPlayer().setActiveForLockScreen).toHaveBeenCalledWith(true, expect.anything());
});

test('loops the sound', async () => {
  await createAlarmAdapter().startAlarm();

  expect(getPlayer().loop).toBe(true);
  expect(getPlayer().play).toHaveBeenCalled();
});

test('one stop ends an alarm that was started twice', async () => {
  const alarm = createAlarmAdapter();
  await Promise.all([alarm.startAlarm(), alarm.startAlarm()]);

  await alarm.stopAlarm();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(getPlayer().pause).toHaveBeenCalled();
});

test('stays silent when it is stopped while starting', async () => {
  const alarm = createAlarmAdapter();

  await Promise.all([alarm.startAlarm(), alarm.stopAlarm()]);

  expect(getPlayer().play).not.toHaveBeenCalled();
});
