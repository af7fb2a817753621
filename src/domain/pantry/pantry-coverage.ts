import type { Ingredient } from '../catalog/ingredient';
import type { Recipe, RecipeIngredient } from '../catalog/recipe';
import type { PantryIndex } from './pantry-index';

export type PantryCoverage = { haveCount: number; requiredCount: number; hasNonStapleHit: boolean };

const requiredLinesByRecipe = new WeakMap<Recipe, RecipeIngredient[]>();

/** One line per distinct non-optional ingredient. Cached, because matching visits every recipe. */
export function getRequiredLines(recipe: Recipe): RecipeIngredient[] {
  const cachedLines = requiredLinesByRecipe.get(recipe);
  if (cachedLines) return cachedLines;

  const linesById = new Map<string, RecipeIngredient>();
  for (const line of recipe.ingredients) {
    if (!line.optional) linesById.set(line.ingredientId, line);
  }
  const lines = [...linesById.values()];
  requiredLinesByRecipe.set(recipe, lines);
  return lines;
}

/** The staple or pantry ingredient that satisfies `ingredientId`. */
export function findSource(pantryIndex: PantryIndex, ingredientId: string): Ingredient | undefined {
  const ingredient = pantryIndex.ingredientsById.get(ingredientId);
  if (ingredient?.isStaple) return ingredient;
  return pantryIndex.stockedById.get(ingredientId) ?? pantryIndex.assumedById.get(ingredientId);
}

/** True for a staple, whatever the pantry contains. */
export function hasIngredient(pantryIndex: PantryIndex, ingredientId: string): boolean {
  return findSource(pantryIndex, ingredientId) !== undefined;
}

export function computeCoverage(
  requiredLines: readonly RecipeIngredient[],
  getSource: (line: RecipeIngredient) => Ingredient | undefined,
): PantryCoverage {
  let haveCount = 0;
  let hasNonStapleHit = false;
  for (const line of requiredLines) {
    const source = getSource(line);
    if (!source) continue;
    haveCount += 1;
    if (!source.isStaple) hasNonStapleHit = true;
  }
  return { haveCount, requiredCount: requiredLines.length, hasNonStapleHit };
}

export function getPantryCoverage(recipe: Recipe, pantryIndex: PantryIndex): PantryCoverage {
  return computeCoverage(getRequiredLines(recipe), (line) =>
    findSource(pantryIndex, line.ingredientId),
  );
}
