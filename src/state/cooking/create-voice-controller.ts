import { formatForSpeech } from '../../domain/cooking/format-speech';
import { parseVoiceCommand, type VoiceCommand } from '../../domain/cooking/voice-command';
import type { Unsubscribe } from '../../ports/system';
import type { AppContext } from '../app-context';
import { updateSettings } from '../settings';
import { showToast } from '../toast';

/** A recognizer delivers its transcript up to this long after the audio ends. */
const RECOGNITION_LATENCY_MS = 1000;

const MESSAGES_BY_FAILURE = {
  denied: 'Voice control needs the microphone. Allow it in your phone’s settings.',
  unavailable: 'Voice control stopped. Tap the microphone to try again.',
};

/** Couples speech with recognition, to ignore transcripts of the app's own speech output. */
export function createVoiceController(app: AppContext) {
  const { speech, speechRecognition, system } = app.ports;
  let utteranceCount = 0;
  let lastSpeechEndMs = -Infinity;

  function isOwnSpeech(): boolean {
    return utteranceCount > 0 || system.getNowMs() - lastSpeechEndMs < RECOGNITION_LATENCY_MS;
  }

  async function speakText(text: string): Promise<void> {
    utteranceCount += 1;
    const result = await speech.speak(formatForSpeech(text));
    utteranceCount -= 1;
    lastSpeechEndMs = system.getNowMs();
    if (result === 'unavailable') {
      updateSettings(app, { readsStepsAloud: false });
      showToast(app, 'This device has no voice installed for reading aloud.');
    }
  }

  function listenForCommands(
    onCommand: (command: VoiceCommand) => void,
    onStop: () => void,
  ): Unsubscribe | undefined {
    return speechRecognition?.startListening({
      onTranscript(transcript) {
        const command = parseVoiceCommand(transcript);
        if (command && !isOwnSpeech()) onCommand(command);
      },
      onFailure(reason) {
        showToast(app, MESSAGES_BY_FAILURE[reason]);
        onStop();
      },
    });
  }

  return { speakText, listenForCommands };
}
