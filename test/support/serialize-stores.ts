import { createEnvelope } from '../../src/state/persistence/envelope';
import { STORE_DEFINITIONS } from '../../src/state/persistence/store-definitions';

/** Store states of a user who owns the lifetime unlock. */
export const PRO_STORES = { entitlement: { tier: 'pro', lifetime: true } };

/** Merges each partial state over its store's initial state. Returns [key, stored text] pairs. */
export function serializeStores(partialStatesByName) {
  return Object.entries(partialStatesByName).map(([name, partialState]) => {
    const definition = STORE_DEFINITIONS[name];
    const envelope = createEnvelope(definition, { ...definition.initialState, ...partialState });
    return [definition.key, JSON.stringify(envelope)];
  });
}
