const NORMALIZED_ASCII_PATTERN = /^[a-z]+(?: [a-z]+)*$/;

/** Folds case, accents, punctuation and whitespace, so that " Jalapeño," equals "jalapeno". */
export function normalizeText(text: string): string {
  // Most dictionary names need no change, and Unicode classes are slow without a JIT.
  if (NORMALIZED_ASCII_PATTERN.test(text)) return text;
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
