import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';

import type { AlarmPort } from '../ports/alerts';
import { VIBRATION_PATTERN_MS } from './vibration-pattern';

export function createAlarm(): AlarmPort {
  let audio: HTMLAudioElement | undefined;

  return {
    play() {
      // A browser's pattern starts with a vibration instead of a pause.
      Vibration.vibrate(VIBRATION_PATTERN_MS.slice(1));
      audio ??= new Audio(Asset.fromModule(require('../../assets/timer_alarm.wav')).uri);
      audio.currentTime = 0;
      // Autoplay policy rejects until the user has interacted with a reloaded page.
      audio.play().catch(() => {});
    },
    stop() {
      Vibration.cancel();
      audio?.pause();
    },
  };
}
