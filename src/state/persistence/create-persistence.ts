import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseJson } from '../../domain/text/parse-json';
import type { Ports } from '../../ports/ports';
import { createEnvelope, decodeEnvelope, envelopeSchema } from './envelope';
import type { StoreDefinition } from './store-definitions';

export type StorageProblem = { label: string; kind: 'unreadable' | 'newer' | 'unsaved' };

/** Creates stores that load from a versioned, validated key and save on every change. */
export function createPersistence({ storage, system }: Pick<Ports, 'storage' | 'system'>) {
  const problems = createStore<{ items: StorageProblem[] }>(() => ({ items: [] }));
  const failedSaves = new Set<() => void>();

  function setProblem(problem: StorageProblem, isPresent: boolean) {
    const { items } = problems.getState();
    const others = items.filter(
      ({ label, kind }) => label !== problem.label || kind !== problem.kind,
    );
    const wasPresent = others.length < items.length;
    if (wasPresent !== isPresent) {
      problems.setState({ items: isPresent ? [...others, problem] : others });
    }
  }

  function retryFailedSaves() {
    for (const saveState of [...failedSaves]) saveState();
  }

  function createPersistentStore<State>(definition: StoreDefinition<State>): StoreApi<State> {
    const { key, label, initialState } = definition;
    /** Data from a newer app version stays in place, so that version still finds it. */
    let holdsNewerData = false;
    /** Unreadable data that has no quarantine copy yet and so must not be overwritten. */
    let unreadableText: string | undefined;
    let isReloading = false;

    function quarantineUnreadableText() {
      if (unreadableText === undefined) return;
      const quarantineKey = `quarantine.${key}.${system.createId()}`;
      if (storage.write(quarantineKey, unreadableText) === 'failed') return;
      storage.remove(key);
      unreadableText = undefined;
    }

    function loadState(): State {
      const text = storage.read(key);
      const result =
        text === undefined ? null : decodeEnvelope(definition, parseJson(envelopeSchema, text));
      holdsNewerData = result?.status === 'newer';
      unreadableText = result?.status === 'unreadable' ? text : undefined;
      if (result?.status === 'valid') return result.state;

      if (result) setProblem({ label, kind: result.status }, true);
      quarantineUnreadableText();
      return initialState;
    }

    const store = createStore<State>(loadState);

    function saveState() {
      if (holdsNewerData) {
        setProblem({ label, kind: 'newer' }, true);
        return;
      }
      quarantineUnreadableText();
      const text = JSON.stringify(createEnvelope(definition, store.getState()));
      const isSaved = unreadableText === undefined && storage.write(key, text) === 'written';
      if (isSaved) failedSaves.delete(saveState);
      else failedSaves.add(saveState);
      setProblem({ label, kind: 'unsaved' }, !isSaved);
    }

    store.subscribe(() => {
      if (isReloading) isReloading = false;
      else saveState();
    });
    storage.subscribeToExternalWrites((writtenKey) => {
      if (writtenKey !== key) return;
      // Saving what was just loaded would notify the other instance again, without end.
      isReloading = true;
      store.setState(loadState(), true);
      isReloading = false;
    });
    return store;
  }

  return { problems, createPersistentStore, retryFailedSaves };
}
