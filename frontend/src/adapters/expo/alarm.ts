import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AlarmAdapter } from '../alarm';

export function createAlarmAdapter(): AlarmAdapter {
  let activePlayer: AudioPlayer | null = null;

  return {
    async startAlarm() {
      const player = (activePlayer ??= createAudioPlayer(require('../../../assets/alarm.wav')));
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      // stopAlarm can run while the audio mode is being set.
      if (player !== activePlayer) return;
      player.loop = true;
      // Without lock screen controls, Android ends background playback after about three minutes.
      player.setActiveForLockScreen(true, { title: 'Alarm', artist: 'Safety Alert' });
      player.play();
    },
    async stopAlarm() {
      const player = activePlayer;
      if (!player) return;
      activePlayer = null;
      player.pause();
      player.clearLockScreenControls();
      player.release();
    },
  };
}
