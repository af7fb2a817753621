import * as v from 'valibot';

import { recipeSchema } from '../../domain/catalog/recipe';
import { cookSessionSchema } from '../../domain/cooking/cook-session';
import { recipePreferencesSchema } from '../../domain/cooking/recipe-preferences';
import { deckHistoryEntrySchema } from '../../domain/discovery/deck-history';
import { favoriteSchema } from '../../domain/discovery/favorite';
import { entitlementSchema, FREE_ENTITLEMENT } from '../../domain/entitlement/entitlement';
import { pantryItemSchema } from '../../domain/pantry/pantry-item';
import { EMPTY_PLAN, planSchema } from '../../domain/plan/plan';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings';
import { EMPTY_SHOPPING_LIST, shoppingListSchema } from '../../domain/shopping/shopping-item';
import { timerSchema } from '../../domain/timers/timer';
import { EMPTY_TOGETHER_DRAFT, togetherDraftSchema } from '../../domain/together/together-draft';

export type StoreDefinition<State> = {
  /** The storage key. */
  key: string;
  /** What the user calls this data. */
  label: string;
  /** A schema change that rejects earlier data needs a new version and a migration. */
  version: number;
  schema: v.GenericSchema<unknown, State>;
  initialState: NoInfer<State>;
  /** The schema under N validates a state of version N and transforms it to version N + 1. */
  migrationsByVersion?: Record<number, v.GenericSchema>;
};

function defineStore<State>(definition: StoreDefinition<State>): StoreDefinition<State> {
  return definition;
}

export const STORE_DEFINITIONS = {
  settings: defineStore({
    key: 'settings',
    label: 'settings',
    version: 1,
    schema: settingsSchema,
    initialState: DEFAULT_SETTINGS,
  }),
  favorites: defineStore({
    key: 'favorites',
    label: 'favorites',
    version: 1,
    schema: v.object({ items: v.array(favoriteSchema) }),
    initialState: { items: [] },
  }),
  deckHistory: defineStore({
    key: 'deckHistory',
    label: '“For You” history',
    version: 1,
    schema: v.object({ items: v.array(deckHistoryEntrySchema) }),
    initialState: { items: [] },
  }),
  recipePreferences: defineStore({
    key: 'recipePreferences',
    label: 'recipe notes',
    version: 1,
    schema: v.object({ items: v.array(recipePreferencesSchema) }),
    initialState: { items: [] },
  }),
  /** Recipes that left the catalog while another store still referred to them. */
  retainedRecipes: defineStore({
    key: 'retainedRecipes',
    label: 'saved recipes',
    version: 1,
    schema: v.object({ items: v.array(recipeSchema) }),
    initialState: { items: [] },
  }),
  pantry: defineStore({
    key: 'pantry',
    label: 'pantry',
    version: 1,
    schema: v.object({ items: v.array(pantryItemSchema) }),
    initialState: { items: [] },
  }),
  shoppingList: defineStore({
    key: 'shoppingList',
    label: 'shopping list',
    version: 1,
    schema: shoppingListSchema,
    initialState: EMPTY_SHOPPING_LIST,
  }),
  plan: defineStore({
    key: 'plan',
    label: 'meal plan',
    version: 1,
    schema: planSchema,
    initialState: EMPTY_PLAN,
  }),
  timers: defineStore({
    key: 'timers',
    label: 'timers',
    version: 1,
    schema: v.object({ items: v.array(timerSchema) }),
    initialState: { items: [] },
  }),
  cookSessions: defineStore({
    key: 'cookSessions',
    label: 'Cook Mode progress',
    version: 1,
    schema: v.object({ items: v.array(cookSessionSchema) }),
    initialState: { items: [] },
  }),
  together: defineStore({
    key: 'together',
    label: 'Cook together dishes',
    version: 1,
    schema: togetherDraftSchema,
    initialState: EMPTY_TOGETHER_DRAFT,
  }),
  entitlement: defineStore({
    key: 'entitlement',
    label: 'purchase record',
    version: 1,
    schema: entitlementSchema,
    initialState: FREE_ENTITLEMENT,
  }),
};
