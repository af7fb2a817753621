import type { Unsubscribe } from './system';

export type WakeLockPort = {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
};

export type SpeechPort = {
  /** Interrupts any current utterance. Resolves when this one ends or is interrupted. */
  speak(text: string): Promise<'ended' | 'unavailable'>;
  stop(): void;
};

export type RecognitionListener = {
  onTranscript(transcript: string): void;
  /** Recognition has stopped and will not restart. */
  onFailure(reason: 'denied' | 'unavailable'): void;
};

export type SpeechRecognitionPort = {
  /** True only where the audio is guaranteed to stay on the device. */
  isAvailable(): Promise<boolean>;
  startListening(listener: RecognitionListener): Unsubscribe;
};
