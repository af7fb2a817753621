import { createHash } from 'node:crypto';
import { stringify } from 'yaml';

/** Increment it after a renderer change that should redraw every picture. */
const ENGINE_VERSION = 1;
const KEY_LENGTH = 16;

/** `picture` is the front matter's raw value. Field order and YAML style do not affect the key. */
export function computeCacheKey(picture: unknown): string {
  const canonicalText = stringify(
    { engineVersion: ENGINE_VERSION, picture },
    { sortMapEntries: true },
  );
  return createHash('sha256').update(canonicalText).digest('hex').slice(0, KEY_LENGTH);
}
