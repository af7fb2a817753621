import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { StoragePort } from '../ports/storage';

export const USER_DATA_INSTANCE_ID = 'user-data';

/** By default MMKV discards the whole instance when it detects corruption. */
export function openMmkv(id: string): MMKV {
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}

export function createMmkvAccessors(mmkv: MMKV): Omit<StoragePort, 'subscribeToExternalWrites'> {
  return {
    read: (key) => mmkv.getString(key),
    remove: (key) => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
    write(key, value) {
      try {
        mmkv.set(key, value);
        return 'written';
      } catch {
        return 'failed';
      }
    },
  };
}
