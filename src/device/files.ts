import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilesPort } from '../ports/files';
import { pickDocument } from './pick-document';

export function createFiles(): FilesPort {
  return {
    async exportJsonFile(fileName, text) {
      try {
        // The file is not deleted, because the receiving app can read it after the sheet closes.
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
        return 'shared';
      } catch {
        return 'failed';
      }
    },
    pickFile: () => pickDocument(async ({ uri }) => new File(uri).text()),
  };
}
