import { useStore } from 'zustand';

import { MAX_SERVINGS } from '../../domain/amounts/scale-amount';
import type { Recipe } from '../../domain/catalog/recipe';
import {
  DEFAULT_RECIPE_PREFERENCES,
  type RecipePreferences,
} from '../../domain/cooking/recipe-preferences';
import type { AppContext } from '../app-context';
import { useApp } from '../use-app';

type Preferences = Omit<RecipePreferences, 'recipeId'>;

export function getRecipePreferences(app: AppContext, recipeId: string): Preferences {
  const { items } = app.stores.recipePreferences.getState();
  return items.find((item) => item.recipeId === recipeId) ?? DEFAULT_RECIPE_PREFERENCES;
}

export function useRecipePreferences(recipeId: string): Preferences {
  const app = useApp();
  return useStore(app.stores.recipePreferences, () => getRecipePreferences(app, recipeId));
}

/** The servings last used for `recipe`, or the recipe's own. */
export function getRecipeServings(app: AppContext, recipe: Recipe): number {
  return (
    getRecipePreferences(app, recipe.id).servings ?? Math.min(recipe.baseServings, MAX_SERVINGS)
  );
}

export function updateRecipePreferences(
  app: AppContext,
  recipeId: string,
  changes: Partial<Preferences>,
): void {
  const updated = { ...getRecipePreferences(app, recipeId), ...changes, recipeId };
  app.stores.recipePreferences.setState(({ items }) => ({
    items: [...items.filter((item) => item.recipeId !== recipeId), updated],
  }));
}
