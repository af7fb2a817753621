import * as Speech from 'expo-speech';

import type { SpeechPort } from '../ports/hands-free';

export function createSpeech(): SpeechPort {
  let stopCount = 0;

  return {
    async speak(text) {
      const initialStopCount = stopCount;
      // Utterances queue, so the current one is stopped first.
      await Speech.stop();
      if (stopCount !== initialStopCount) return 'ended';

      return new Promise((resolve) => {
        Speech.speak(text, {
          language: 'en',
          onDone: () => resolve('ended'),
          onStopped: () => resolve('ended'),
          onError: () => resolve('unavailable'),
        });
      });
    },
    stop() {
      stopCount += 1;
      void Speech.stop();
    },
  };
}
