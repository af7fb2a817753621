import { normalizeText } from '../text/normalize-text';

export const VOICE_COMMANDS = ['next', 'back', 'repeat', 'pause', 'resume'] as const;
export type VoiceCommand = (typeof VOICE_COMMANDS)[number];

const FILLER_WORDS = new Set(['go', 'ok', 'okay', 'please', 'step', 'that', 'the', 'timer']);

/** Accepts "Next step, please" and rejects conversation such as "I'll be right back". */
export function parseVoiceCommand(transcript: string): VoiceCommand | null {
  const phrase = normalizeText(transcript)
    .split(' ')
    .filter((word) => !FILLER_WORDS.has(word))
    .join(' ');
  return VOICE_COMMANDS.find((command) => command === phrase) ?? null;
}
