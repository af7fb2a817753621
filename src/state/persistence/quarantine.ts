import type { StoragePort } from '../../ports/storage';

export function getQuarantineKey(storeKey: string, id: string): string {
  return `quarantine.${storeKey}.${id}`;
}

export function listQuarantinedTexts(storage: StoragePort, storeKey: string): string[] {
  const keyPrefix = getQuarantineKey(storeKey, '');
  return storage
    .listKeys()
    .filter((key) => key.startsWith(keyPrefix))
    .flatMap((key) => storage.read(key) ?? []);
}
