import type { Recipe, RecipeIngredient } from '../catalog/recipe';
import type { IngredientMatch, PantryIndex } from './pantry-index';

export type PantryCoverage = { haveCount: number; requiredCount: number; hasNonStapleHit: boolean };

export type LineMatcher = (line: RecipeIngredient) => IngredientMatch | null;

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

/** True for a staple, whatever the pantry contains. */
export function hasIngredient(pantryIndex: PantryIndex, ingredientId: string): boolean {
  return pantryIndex.matchesById.has(ingredientId);
}

export function computeCoverage(recipe: Recipe, matchLine: LineMatcher): PantryCoverage {
  const requiredLines = getRequiredLines(recipe);
  let haveCount = 0;
  let hasNonStapleHit = false;
  for (const line of requiredLines) {
    const match = matchLine(line);
    if (!match) continue;
    haveCount += 1;
    if (!match.source.isStaple) hasNonStapleHit = true;
  }
  return { haveCount, requiredCount: requiredLines.length, hasNonStapleHit };
}

export function getPantryCoverage(recipe: Recipe, { matchesById }: PantryIndex): PantryCoverage {
  return computeCoverage(recipe, (line) => matchesById.get(line.ingredientId) ?? null);
}
