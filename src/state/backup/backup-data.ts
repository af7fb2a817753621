import type { AppContext } from '../app-context';
import { createEnvelope, type Envelope } from '../persistence/envelope';
import { STORE_DEFINITIONS, type StoreDefinition } from '../persistence/store-definitions';

/**
 * The other stores stay on the device. The entitlement belongs to the store account, and a timer,
 * a Cook Mode session or a Cook together run keeps paid content open without one.
 */
export const BACKUP_STORE_NAMES = [
  'settings',
  'favorites',
  'deckHistory',
  'recipePreferences',
  'retainedRecipes',
  'pantry',
  'shoppingList',
  'plan',
] as const;
export type BackupStoreName = (typeof BACKUP_STORE_NAMES)[number];

export type BackupData = {
  [Name in BackupStoreName]: (typeof STORE_DEFINITIONS)[Name]['initialState'];
};

export function getDefinition(name: BackupStoreName): StoreDefinition<unknown> {
  return STORE_DEFINITIONS[name];
}

export function getBackupData({ stores }: AppContext): BackupData {
  return {
    settings: stores.settings.getState(),
    favorites: stores.favorites.getState(),
    deckHistory: stores.deckHistory.getState(),
    recipePreferences: stores.recipePreferences.getState(),
    retainedRecipes: stores.retainedRecipes.getState(),
    pantry: stores.pantry.getState(),
    shoppingList: stores.shoppingList.getState(),
    plan: stores.plan.getState(),
  };
}

export function createEnvelopesByKey(data: BackupData): Record<string, Envelope> {
  return Object.fromEntries(
    BACKUP_STORE_NAMES.map((name) => {
      const definition = getDefinition(name);
      return [definition.key, createEnvelope(definition, data[name])];
    }),
  );
}

export type UnreadableRecord = { key: string; text: string };

/** The user's own stored texts that could not be loaded. Recipe copies can hold paid content. */
export function listUnreadableRecords(app: AppContext): UnreadableRecord[] {
  return BACKUP_STORE_NAMES.filter((name) => name !== 'retainedRecipes')
    .map(getDefinition)
    .flatMap(({ key }) => app.listRejectedTexts(key).map((text) => ({ key, text })));
}
