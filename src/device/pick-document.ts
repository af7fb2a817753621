import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import type { FilesPort } from '../ports/files';

export async function pickDocument(
  readAssetText: (asset: DocumentPickerAsset) => Promise<string | null>,
): ReturnType<FilesPort['pickFile']> {
  try {
    // Every type is offered, because mail and messaging apps change the MIME type of a JSON file.
    // A copy to the cache would read the whole file before its size is known.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: false,
      base64: false,
    });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return {
      status: 'picked',
      file: {
        name: asset.name,
        sizeBytes: asset.size ?? null,
        readText: () => readAssetText(asset).catch(() => null),
      },
    };
  } catch {
    return { status: 'failed' };
  }
}
