import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognizer,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { VOICE_COMMANDS } from '../domain/cooking/voice-command';
import type { RecognitionListener, SpeechRecognitionPort } from '../ports/hands-free';

/** Before Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;
const RESTART_DELAY_MS = 250;
/** These end one utterance. Recognition restarts after them. */
const TRANSIENT_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
  'no-speech',
  'speech-timeout',
  'aborted',
];

/** Returns an English locale that is recognized on the device, or null. */
async function findOnDeviceLocale(): Promise<string | null> {
  if (!Recognizer.supportsOnDeviceRecognition()) return null;
  if (Platform.OS === 'android') {
    if (Platform.Version < MIN_ANDROID_API_LEVEL) return null;
    const { installedLocales } = await Recognizer.getSupportedLocales({});
    return installedLocales.find((locale) => locale.startsWith('en')) ?? null;
  }
  // On iOS, supportsOnDeviceRecognition describes only the device's own locale.
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('en') ? locale : null;
}

function startListening({ onTranscript, onFailure }: RecognitionListener) {
  let isActive = true;
  let locale: string | null = null;
  let restartTimeout: ReturnType<typeof setTimeout> | undefined;

  function startRecognizer() {
    if (!isActive || locale === null) return;
    Recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      // iOS delivers a final result only when a session ends. Android beeps at each start.
      continuous: Platform.OS === 'android',
      contextualStrings: [...VOICE_COMMANDS],
    });
  }

  const subscriptions = [
    Recognizer.addListener('result', ({ isFinal, results: [bestResult] }) => {
      if (isFinal && bestResult) onTranscript(bestResult.transcript);
    }),
    Recognizer.addListener('error', ({ error }) => {
      if (TRANSIENT_ERRORS.includes(error)) return;
      reportFailure(error === 'not-allowed' ? 'denied' : 'unavailable');
    }),
    Recognizer.addListener('end', () => {
      clearTimeout(restartTimeout);
      restartTimeout = setTimeout(startRecognizer, RESTART_DELAY_MS);
    }),
  ];

  function stopListening() {
    if (!isActive) return;
    isActive = false;
    clearTimeout(restartTimeout);
    subscriptions.forEach((subscription) => subscription.remove());
    Recognizer.abort();
  }

  function reportFailure(reason: 'denied' | 'unavailable') {
    if (!isActive) return;
    stopListening();
    onFailure(reason);
  }

  async function initializeRecognizer() {
    const { granted } = await Recognizer.requestMicrophonePermissionsAsync();
    locale = await findOnDeviceLocale();
    if (!granted) reportFailure('denied');
    else if (locale === null) reportFailure('unavailable');
    else startRecognizer();
  }

  initializeRecognizer().catch(() => reportFailure('unavailable'));
  return stopListening;
}

export function createSpeechRecognition(): SpeechRecognitionPort | null {
  return {
    isAvailable: () =>
      findOnDeviceLocale().then(
        (locale) => locale !== null,
        () => false,
      ),
    startListening,
  };
}
