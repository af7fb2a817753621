import type { ParseResult } from '../text/parse-result';

const MAX_NAME_LENGTH = 60;

/** Trims `text` and flattens its line breaks. The length is counted in code points. */
export function parseItemName(text: string): ParseResult<string> {
  const name = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
  const { length } = [...name];
  if (length === 0) return { status: 'invalid', message: 'Type a name for the item.' };
  if (length > MAX_NAME_LENGTH) {
    const message = `A name can have up to ${MAX_NAME_LENGTH} characters. This one has ${length}.`;
    return { status: 'invalid', message };
  }
  return { status: 'valid', value: name };
}
