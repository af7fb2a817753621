import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import type { AlarmPort } from '../ports/alerts';
import { VIBRATION_PATTERN_MS } from './vibration-pattern';

export function createAlarm(): AlarmPort {
  let player: AudioPlayer | undefined;
  let isRinging = false;

  async function playSound() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(require('../../assets/timer_alarm.wav'));
    await player.seekTo(0);
    if (isRinging) player.play();
  }

  return {
    play() {
      isRinging = true;
      Vibration.vibrate(VIBRATION_PATTERN_MS);
      // Audio is unavailable during a phone call. The vibration and the notification remain.
      playSound().catch(() => {});
    },
    stop() {
      isRinging = false;
      Vibration.cancel();
      player?.pause();
    },
  };
}
