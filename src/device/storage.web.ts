import type { StoragePort } from '../ports/storage';
import { createMmkvAccessors, openMmkv, USER_DATA_INSTANCE_ID } from './mmkv';

/** On the web, MMKV stores each key in localStorage under this prefix. */
const KEY_PREFIX = `${USER_DATA_INSTANCE_ID}\\`;

export function createStorage(): StoragePort {
  return {
    ...createMmkvAccessors(openMmkv(USER_DATA_INSTANCE_ID)),
    subscribeToExternalWrites(listener) {
      function handleStorageEvent({ key }: StorageEvent) {
        if (key?.startsWith(KEY_PREFIX)) listener(key.slice(KEY_PREFIX.length));
      }
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
