import { scaleAmount } from '../amounts/scale-amount';
import type { Amount } from '../amounts/units';
import type { Recipe } from '../catalog/recipe';
import { getCookedServings } from '../cooking/cooked-servings';
import type { ShoppingItem } from './shopping-item';

/** What one recipe needs of one ingredient in one unit. A `qty` of 0 means "no stated amount". */
export type RecipeLine = Amount & { recipeId: string; ingredientId: string; name: string };

const TAP_WATER_ID = 'water';

/** Lines and items with equal keys are summed. */
export function getLineKey(line: Pick<ShoppingItem, 'recipeId' | 'ingredientId' | 'unit'>): string {
  return `${line.recipeId}\n${line.ingredientId}\n${line.unit ?? ''}`;
}

/** The ingredients of `recipe` other than water, as cooked for `servings`, with distinct keys. */
export function getRecipeLines(recipe: Recipe, servings: number): RecipeLine[] {
  const linesByKey = new Map<string, RecipeLine>();
  for (const { ingredientId, name, qty, unit } of recipe.ingredients) {
    if (ingredientId === TAP_WATER_ID) continue;
    const line = { recipeId: recipe.id, ingredientId, name, unit };
    const key = getLineKey(line);
    linesByKey.set(key, { ...line, qty: qty + (linesByKey.get(key)?.qty ?? 0) });
  }
  const cookedServings = getCookedServings(recipe, servings);
  return [...linesByKey.values()].map((line) =>
    scaleAmount(line, cookedServings, recipe.baseServings),
  );
}
