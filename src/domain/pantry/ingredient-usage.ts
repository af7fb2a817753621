import type { Recipe, RecipeIngredient } from '../catalog/recipe';

/** An ingredient and the recipes that require it. */
export type IngredientUsage = {
  /** The first line that names the ingredient. */
  line: RecipeIngredient;
  /** Distinct and ascending. */
  recipeIndexes: number[];
};

const usagesByRecipeList = new WeakMap<readonly Recipe[], IngredientUsage[]>();

/** An inverted index of the non-optional lines, so that each ingredient is matched only once. */
export function listIngredientUsages(recipes: readonly Recipe[]): IngredientUsage[] {
  const cachedUsages = usagesByRecipeList.get(recipes);
  if (cachedUsages) return cachedUsages;

  const usagesById = new Map<string, IngredientUsage>();
  recipes.forEach(({ ingredients }, recipeIndex) => {
    for (const line of ingredients) {
      if (line.optional) continue;
      const indexes = usagesById.get(line.ingredientId)?.recipeIndexes;
      if (!indexes) usagesById.set(line.ingredientId, { line, recipeIndexes: [recipeIndex] });
      else if (indexes[indexes.length - 1] !== recipeIndex) indexes.push(recipeIndex);
    }
  });
  const usages = [...usagesById.values()];
  usagesByRecipeList.set(recipes, usages);
  return usages;
}
