import { EventEmitter } from 'node:events';
import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createSpeechRecognition } from './speech-recognition';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

let emitter;

function setDeviceLocale(locale) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
}

async function startListening() {
  const listener = { onTranscript: jest.fn(), onFailure: jest.fn() };
  const stopListening = createSpeechRecognition().startListening(listener);
  await jest.runAllTimersAsync();
  return { ...listener, stopListening };
}

function endSession(error) {
  emitter.emit('error', { error });
  emitter.emit('end');
  jest.runAllTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  emitter = new EventEmitter();
  setDeviceLocale('en-US');
  Object.assign(Platform, { OS: 'android', Version: 33 });
  Object.assign(Recognizer, {
    start: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: ['de-DE', 'en-GB', 'en-US'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  });
});

test.each([
  ['android', 33, 'en-US', true],
  ['android', 33, 'de-DE', true],
  ['android', 32, 'en-US', false],
  ['ios', 18, 'en-US', true],
  ['ios', 18, 'de-DE', false],
  ['ios', 18, 'en-DE', false],
])('on %s %i in %s, isAvailable is %s', async (OS, Version, locale, expected) => {
  Object.assign(Platform, { OS, Version });
  setDeviceLocale(locale);

  expect(await createSpeechRecognition().isAvailable()).toBe(expected);
});

test('is unavailable when no English model is installed', async () => {
  Recognizer.getSupportedLocales = async () => ({ installedLocales: ['de-DE'] });

  expect(await createSpeechRecognition().isAvailable()).toBe(false);
});

test('is unavailable when the locale query rejects', async () => {
  Recognizer.getSupportedLocales = () => Promise.reject(new Error('error_14'));

  expect(await createSpeechRecognition().isAvailable()).toBe(false);
});

test('starts on-device recognition in the device locale', async () => {
  await startListening();

  expect(Recognizer.start.mock.calls).toMatchObject([
    [{ lang: 'en-US', requiresOnDeviceRecognition: true }],
  ]);
});

test('does not start without on-device support', async () => {
  Recognizer.supportsOnDeviceRecognition = () => false;

  const { onFailure } = await startListening();

  expect(Recognizer.start).not.toHaveBeenCalled();
  expect(onFailure.mock.calls).toEqual([['unavailable']]);
});

test('reports a denied microphone permission', async () => {
  Recognizer.requestMicrophonePermissionsAsync = async () => ({ granted: false });

  const { onFailure } = await startListening();

  expect(onFailure.mock.calls).toEqual([['denied']]);
});

test('does not start when stopped during the permission prompt', async () => {
  const stopListening = createSpeechRecognition().startListening({});

  stopListening();
  await jest.runAllTimersAsync();

  expect(Recognizer.start).not.toHaveBeenCalled();
});

test('delivers only final transcripts', async () => {
  const { onTranscript } = await startListening();

  emitter.emit('result', { isFinal: false, results: [{ transcript: 'neck' }] });
  emitter.emit('result', { isFinal: true, results: [] });
  emitter.emit('result', { isFinal: true, results: [{ transcript: 'next' }] });

  expect(onTranscript.mock.calls).toEqual([['next']]);
});

test('restarts after a session without speech', async () => {
  await startListening();

  endSession('no-speech');

  expect(Recognizer.start).toHaveBeenCalledTimes(2);
});

test('reports a permanent error instead of restarting', async () => {
  const { onFailure } = await startListening();

  endSession('audio-capture');

  expect(onFailure.mock.calls).toEqual([['unavailable']]);
  expect(Recognizer.start).toHaveBeenCalledTimes(1);
});

test('stopping releases the microphone and every listener', async () => {
  const { stopListening } = await startListening();

  stopListening();

  expect(Recognizer.abort).toHaveBeenCalledTimes(1);
  expect(emitter.eventNames()).toEqual([]);
});
