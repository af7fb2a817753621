import type { Unsubscribe } from './system';

/** Synchronous key-value storage for the user's data. */
export type StoragePort = {
  read(key: string): string | undefined;
  write(key: string, value: string): 'written' | 'failed';
  remove(key: string): void;
  listKeys(): string[];
  /** Calls `listener` when another instance of the app, such as a second tab, writes a key. */
  subscribeToExternalWrites(listener: (key: string) => void): Unsubscribe;
};
