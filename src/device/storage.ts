import type { StoragePort } from '../ports/storage';
import { createMmkvAccessors, openMmkv, USER_DATA_INSTANCE_ID } from './mmkv';

export function createStorage(): StoragePort {
  return {
    ...createMmkvAccessors(openMmkv(USER_DATA_INSTANCE_ID)),
    // A phone runs one instance of the app, so there are no external writes.
    subscribeToExternalWrites: () => () => {},
  };
}
