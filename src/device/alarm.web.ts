import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';

import type { AlarmPort } from '../ports/alerts';
import { VIBRATION_PATTERN_MS } from './vibration-pattern';

/** Safari requires range responses for a media URL, which the precache does not give. */
async function loadAudio(): Promise<HTMLAudioElement> {
  const response = await fetch(Asset.fromModule(require('../../assets/timer_alarm.wav')).uri);
  return new Audio(URL.createObjectURL(await response.blob()));
}

export function createAlarm(): AlarmPort {
  let audio: HTMLAudioElement | undefined;
  let isRinging = false;

  async function playSound() {
    audio ??= await loadAudio();
    audio.currentTime = 0;
    if (isRinging) await audio.play();
  }

  return {
    play() {
      isRinging = true;
      // A browser's pattern starts with a vibration instead of a pause.
      Vibration.vibrate(VIBRATION_PATTERN_MS.slice(1));
      // Autoplay policy rejects until the user has interacted with a reloaded page.
      playSound().catch(() => {});
    },
    stop() {
      isRinging = false;
      Vibration.cancel();
      audio?.pause();
    },
  };
}
