import { normalizeNumericInput } from './normalize-numeric-input';

/** Parses a typed number with a decimal point or comma, such as " 5,5". Returns null otherwise. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeNumericInput(text);
  return /^\d+\.?\d*$/.test(normalizedText) ? Number(normalizedText) : null;
}
