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
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null;
  if (!Recognizer.supportsOnDeviceRecognition()) return null;
  const { installedLocales } = await Recognizer.getSupportedLocales({});
  const englishLocales = installedLocales.filter((locale) => locale.startsWith('en'));
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  if (englishLocales.includes(deviceLocale)) return deviceLocale;
  // iOS lists server-only locales too, and reports on-device support only for the device's own.
  return Platform.OS === 'android' ? (englishLocales[0] ?? null) : null;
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
      // The library's default mode, "measurement", lowers the volume of speech and alarms.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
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
    // Not the speech recognition permission: without it, iOS cannot fall back to its servers.
    const { granted } = await Recognizer.requestMicrophonePermissionsAsync();
    if (!granted) return reportFailure('denied');
    locale = await findOnDeviceLocale();
    if (locale === null) reportFailure('unavailable');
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
