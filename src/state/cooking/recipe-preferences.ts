import { useStore } from 'zustand';

import type { Recipe } from '../../domain/catalog/recipe';
import {
  DEFAULT_RECIPE_PREFERENCES,
  getDefaultServings,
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

/** The servings last used for `recipe`, or its default for the user's household. */
export function getRecipeServings(app: AppContext, recipe: Recipe): number {
  const { householdSize } = app.stores.settings.getState();
  return getRecipePreferences(app, recipe.id).servings ?? getDefaultServings(recipe, householdSize);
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
