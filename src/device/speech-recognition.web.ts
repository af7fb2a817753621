import type { SpeechRecognitionPort } from '../ports/hands-free';

/** Browsers send the audio to a server, so the web app has no voice control. */
export function createSpeechRecognition(): SpeechRecognitionPort | null {
  return null;
}
