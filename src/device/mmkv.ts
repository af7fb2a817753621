import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { StoragePort } from '../ports/storage';

export const USER_DATA_INSTANCE_ID = 'user-data';

/** By default MMKV discards the whole instance when it detects corruption. */
export function openMmkv(id: string): MMKV {
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}

export function createMmkvAccessors(mmkv: MMKV): Pick<StoragePort, 'read' | 'write' | 'remove'> {
  return {
    read: (key) => mmkv.getString(key),
    remove: (key) => void mmkv.remove(key),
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
