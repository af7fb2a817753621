import type { RawProtein } from '../catalog/enums';
import type { Recipe } from '../catalog/recipe';

/** An indivisible recipe without one of these is a loaf or a pan, which is mixed to any size. */
const WHOLE_CUT_PROTEINS: (RawProtein | null)[] = ['poultry', 'whole-meat', 'seafood'];

/**
 * Rounds `servings` up to whole birds, fish or roasts. The entire recipe scales to the result, so
 * that each one gets its full seasoning. A single roast that is sold by weight can be smaller.
 */
export function getCookedServings(recipe: Recipe, servings: number): number {
  const { isIndivisible, rawProtein, baseServings, ingredients, mainIngredientId } = recipe;
  if (!isIndivisible || !WHOLE_CUT_PROTEINS.includes(rawProtein)) return servings;

  const isCounted = ingredients.some(
    ({ ingredientId, unit }) => ingredientId === mainIngredientId && unit === '',
  );
  if (!isCounted && servings < baseServings) return servings;
  return Math.ceil(servings / baseServings) * baseServings;
}
