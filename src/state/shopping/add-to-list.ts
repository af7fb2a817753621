import type { Recipe } from '../../domain/catalog/recipe';
import type { PlanEntry } from '../../domain/plan/plan';
import {
  addLines,
  getAddedItems,
  revertAddedItems,
  topUpLines,
} from '../../domain/shopping/add-lines';
import { getRecipeLines } from '../../domain/shopping/recipe-lines';
import type { ShoppingItem } from '../../domain/shopping/shopping-item';
import { topUpMeals } from '../../domain/shopping/top-up-meals';
import { formatItemCount } from '../../domain/text/format-text';
import type { AppContext } from '../app-context';
import { getRecipesById } from '../catalog/selectors';
import { getRecipeServings } from '../cooking/recipe-preferences';
import { showToast, showUndoToast } from '../toast';
import { createItemMetadata } from './create-item-metadata';

/** Saves `nextItems` and reports what they add in a toast with Undo. */
function commitAddition(app: AppContext, nextItems: ShoppingItem[], unchangedMessage: string) {
  const store = app.stores.shoppingList;
  const previousItems = store.getState().items;
  const addedItems = getAddedItems(previousItems, nextItems);
  store.setState({ items: nextItems });

  if (addedItems.length === 0) {
    showToast(app, unchangedMessage);
    return;
  }
  showUndoToast(app, `Added ${formatItemCount(addedItems.length, 'item')} to your list`, () =>
    store.setState(({ items }) => ({ items: revertAddedItems(items, addedItems, previousItems) })),
  );
}

/** Adds the scaled ingredients in full, so a second call doubles them. */
export function addRecipeToList(app: AppContext, recipe: Recipe, servings: number): void {
  const { items } = app.stores.shoppingList.getState();
  const lines = getRecipeLines(recipe, servings);
  const nextItems = addLines(items, lines, () => createItemMetadata(app));
  commitAddition(app, nextItems, 'Already on your list');
}

/** Tops up `ingredientIds` to what `recipe` needs at the servings last used for it. */
export function addMissingToList(app: AppContext, recipe: Recipe, ingredientIds: string[]): void {
  const { items } = app.stores.shoppingList.getState();
  const lines = getRecipeLines(recipe, getRecipeServings(app, recipe)).filter((line) =>
    ingredientIds.includes(line.ingredientId),
  );
  const nextItems = topUpLines(items, lines, () => createItemMetadata(app));
  commitAddition(app, nextItems, 'Already on your list');
}

/** Tops the list up to what `entries` need, less what was bought for them and cleared. */
export function addPlanEntriesToList(app: AppContext, entries: readonly PlanEntry[]): void {
  const recipesById = getRecipesById(app);
  const meals = entries.flatMap(({ id, recipeId, servings }) => {
    const recipe = recipesById.get(recipeId);
    return recipe ? { entryId: id, recipe, servings } : [];
  });
  if (meals.length === 0) {
    showToast(app, 'No meals are planned for this week');
    return;
  }
  const planEntryIds = new Set(app.stores.plan.getState().entries.map((entry) => entry.id));
  const list = app.stores.shoppingList.getState();
  const nextItems = topUpMeals(list, meals, planEntryIds, () => createItemMetadata(app));
  commitAddition(app, nextItems, 'Everything for this week is already on your list or bought');
}
