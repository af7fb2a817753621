import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseJson } from '../../domain/text/parse-json';
import type { Ports } from '../../ports/ports';
import { createEnvelope, decodeEnvelope, type Envelope, envelopeSchema } from './envelope';
import { getQuarantineKey, listQuarantinedTexts } from './quarantine';
import { setProblem, type StorageProblems } from './storage-problems';
import type { StoreDefinition } from './store-definitions';
import { createTransactionalStorage } from './transactional-storage';

/** Stored text that could not be loaded. It is the only copy, so it must not be overwritten. */
type RejectedValue = { status: 'newer' | 'unreadable'; text: string };

/** Creates stores that load from a versioned, validated key and save on every change. */
export function createPersistence(ports: Pick<Ports, 'storage' | 'system'>) {
  const storage = createTransactionalStorage(ports.storage);
  const problems = createStore<StorageProblems>(() => ({ items: [] }));
  const rejectedValuesByKey = new Map<string, RejectedValue>();
  const failedSavesByKey = new Map<string, () => void>();
  const reloadFunctionsByKey = new Map<string, () => void>();

  /** Data from a newer app version stays under its key, so that version still finds it. */
  function quarantineUnreadableValue(key: string) {
    const rejectedValue = rejectedValuesByKey.get(key);
    if (rejectedValue?.status !== 'unreadable') return;
    const quarantineKey = getQuarantineKey(key, ports.system.createId());
    if (storage.write(quarantineKey, rejectedValue.text) === 'failed') return;
    storage.remove(key);
    rejectedValuesByKey.delete(key);
  }

  function loadState<State>(definition: StoreDefinition<State>): State {
    const { key, label, initialState } = definition;
    rejectedValuesByKey.delete(key);
    const text = storage.read(key);
    if (text === undefined) return initialState;

    const result = decodeEnvelope(definition, parseJson(envelopeSchema, text));
    if (result.status === 'valid') {
      setProblem(problems, { label, kind: 'newer' }, false);
      setProblem(problems, { label, kind: 'unreadable' }, false);
      return result.state;
    }
    rejectedValuesByKey.set(key, { status: result.status, text });
    setProblem(problems, { label, kind: result.status }, true);
    quarantineUnreadableValue(key);
    return initialState;
  }

  function saveState<State>(definition: StoreDefinition<State>, store: StoreApi<State>) {
    const { key, label } = definition;
    if (rejectedValuesByKey.get(key)?.status === 'newer') {
      setProblem(problems, { label, kind: 'newer' }, true);
      return;
    }
    quarantineUnreadableValue(key);
    const text = JSON.stringify(createEnvelope(definition, store.getState()));
    const isSaved = !rejectedValuesByKey.has(key) && storage.write(key, text) === 'written';
    if (isSaved) failedSavesByKey.delete(key);
    else failedSavesByKey.set(key, () => saveState(definition, store));
    setProblem(problems, { label, kind: 'unsaved' }, !isSaved);
  }

  function hasFailedSave(key: string): boolean {
    return failedSavesByKey.has(key);
  }

  function retryFailedSaves() {
    for (const retrySave of [...failedSavesByKey.values()]) retrySave();
  }

  function createPersistentStore<State>(definition: StoreDefinition<State>): StoreApi<State> {
    const store = createStore<State>(() => loadState(definition));
    // Saving what was just loaded would notify the other instance again, without end.
    let isReloading = false;
    store.subscribe(() => {
      if (isReloading) isReloading = false;
      else saveState(definition, store);
    });
    reloadFunctionsByKey.set(definition.key, () => {
      isReloading = true;
      store.setState(loadState(definition), true);
      isReloading = false;
    });
    return store;
  }

  function reloadStore(key: string) {
    reloadFunctionsByKey.get(key)?.();
  }

  /** Replaces all of the given stores or none. A rejected value is moved to quarantine. */
  function replaceStores(envelopesByKey: Record<string, Envelope>): 'written' | 'failed' {
    const textsByKey: Record<string, string> = {};
    for (const [key, envelope] of Object.entries(envelopesByKey)) {
      textsByKey[key] = JSON.stringify(envelope);
      const rejectedValue = rejectedValuesByKey.get(key);
      if (rejectedValue) {
        textsByKey[getQuarantineKey(key, ports.system.createId())] = rejectedValue.text;
      }
    }
    if (storage.writeAll(textsByKey) === 'failed') return 'failed';
    Object.keys(envelopesByKey).forEach(reloadStore);
    retryFailedSaves();
    return 'written';
  }

  /** Every text of the store at `key` that could not be loaded, whether quarantined or not. */
  function listRejectedTexts(key: string): string[] {
    return listQuarantinedTexts(storage, key).concat(rejectedValuesByKey.get(key)?.text ?? []);
  }

  storage.subscribeToExternalWrites(reloadStore);
  return {
    problems,
    createPersistentStore,
    hasFailedSave,
    retryFailedSaves,
    replaceStores,
    listRejectedTexts,
  };
}
