import * as v from 'valibot';

import { parseJson } from '../../domain/text/parse-json';
import type { StoragePort } from '../../ports/storage';

const JOURNAL_KEY = 'rollbackJournal';

/** The value of each key before the transaction, in write order. null means that it was absent. */
const journalSchema = v.array(v.object({ key: v.string(), text: v.nullable(v.string()) }));

export type TransactionalStorage = StoragePort & {
  /** Writes every key or none, even if storage fills or the process ends between two writes. */
  writeAll(textsByKey: Record<string, string>): 'written' | 'failed';
};

/** Rolls back a transaction that an earlier process left incomplete. */
export function createTransactionalStorage(storage: StoragePort): TransactionalStorage {
  /** Non-null while a rollback is pending. Reads then use it, and writes fail. */
  let journal = parseJson(journalSchema, storage.read(JOURNAL_KEY) ?? 'null');

  function restoreKey(key: string, text: string | null): boolean {
    if (text !== null) return storage.read(key) === text || storage.write(key, text) === 'written';
    storage.remove(key);
    return true;
  }

  function deleteJournal() {
    storage.remove(JOURNAL_KEY);
    journal = null;
  }

  /** Returns false if the rollback is still pending. */
  function completeRollback(): boolean {
    if (journal === null) return true;
    // In reverse order, each intermediate state is one that has already fit the quota.
    const isRestored = [...journal].reverse().every(({ key, text }) => restoreKey(key, text));
    if (isRestored) deleteJournal();
    return isRestored;
  }

  function readKey(key: string) {
    const entry = journal?.find((candidate) => candidate.key === key);
    return entry ? (entry.text ?? undefined) : storage.read(key);
  }

  function writeKey(key: string, text: string) {
    return completeRollback() ? storage.write(key, text) : 'failed';
  }

  function writeAll(textsByKey: Record<string, string>) {
    const entries = Object.entries(textsByKey);
    const previousEntries = entries.map(([key]) => ({ key, text: readKey(key) ?? null }));
    if (writeKey(JOURNAL_KEY, JSON.stringify(previousEntries)) === 'failed') return 'failed';

    if (entries.every(([key, text]) => storage.write(key, text) === 'written')) {
      deleteJournal();
      return 'written';
    }
    journal = previousEntries;
    completeRollback();
    return 'failed';
  }

  completeRollback();
  return { ...storage, read: readKey, write: writeKey, writeAll };
}
