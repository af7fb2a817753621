import * as Speech from 'expo-speech';

import type { SpeechPort } from '../ports/hands-free';

export function createSpeech(): SpeechPort {
  return {
    async speak(text) {
      // Utterances queue, so the current one is stopped first.
      await Speech.stop();
      return new Promise((resolve) => {
        Speech.speak(text, {
          language: 'en',
          onDone: () => resolve('ended'),
          onStopped: () => resolve('ended'),
          onError: () => resolve('unavailable'),
        });
      });
    },
    stop: () => void Speech.stop(),
  };
}
