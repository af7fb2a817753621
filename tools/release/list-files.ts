import fs from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of every file under `directory`, at any depth. */
export function listFiles(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
