import type { SpeechPort } from '../ports/hands-free';

const VOICE_LIST_TIMEOUT_MS = 1000;

/** A remote voice would send the text to its vendor, so only a local one qualifies. */
async function findLocalVoice(): Promise<SpeechSynthesisVoice | undefined> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
    });
  }
  return speechSynthesis
    .getVoices()
    .find((voice) => voice.localService && voice.lang.startsWith('en'));
}

export function createSpeech(): SpeechPort {
  let stopCount = 0;

  return {
    async speak(text) {
      const initialStopCount = stopCount;
      const voice = await findLocalVoice();
      if (stopCount !== initialStopCount) return 'ended';
      if (!voice) return 'unavailable';

      speechSynthesis.cancel();
      return new Promise((resolve) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.voice = voice;
        utterance.onend = () => resolve('ended');
        utterance.onerror = ({ error }) =>
          resolve(error === 'interrupted' || error === 'canceled' ? 'ended' : 'unavailable');
        speechSynthesis.speak(utterance);
      });
    },
    stop() {
      stopCount += 1;
      speechSynthesis.cancel();
    },
  };
}
