import type { FilesPort } from '../ports/files';
import { pickDocument } from './pick-document';

/** A browser can ask for confirmation before it reads the object URL. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createFiles(): FilesPort {
  return {
    async exportJsonFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
      return 'downloaded';
    },
    pickFile: () => pickDocument(async ({ file }) => file?.text() ?? null),
  };
}
