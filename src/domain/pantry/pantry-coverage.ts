import type { Recipe, RecipeIngredient } from '../catalog/recipe';
import { listIngredientUsages } from './ingredient-usage';
import type { IngredientMatch, PantryIndex } from './pantry-index';

export type PantryCoverage = { haveCount: number; requiredCount: number; hasNonStapleHit: boolean };

export type LineMatcher = (line: RecipeIngredient) => IngredientMatch | null;

/** True for a staple, whatever the pantry contains. */
export function hasIngredient(pantryIndex: PantryIndex, ingredientId: string): boolean {
  return pantryIndex.matchesById.has(ingredientId);
}

function createEmptyCoverage(): PantryCoverage {
  return { haveCount: 0, requiredCount: 0, hasNonStapleHit: false };
}

/** Computes the coverage of all `recipes` in one pass. Returns a lookup by recipe index. */
export function computeCoverages(recipes: readonly Recipe[], matchLine: LineMatcher) {
  const coverages = recipes.map(createEmptyCoverage);
  for (const { line, recipeIndexes } of listIngredientUsages(recipes)) {
    const match = matchLine(line);
    const isNonStapleHit = match !== null && !match.source.isStaple;
    for (const recipeIndex of recipeIndexes) {
      const coverage = coverages[recipeIndex];
      if (!coverage) continue;
      coverage.requiredCount += 1;
      if (match) coverage.haveCount += 1;
      if (isNonStapleHit) coverage.hasNonStapleHit = true;
    }
  }
  return (recipeIndex: number) => coverages[recipeIndex] ?? createEmptyCoverage();
}

/** `computeCoverages` without synonyms or substitutes. */
export function computeBasicCoverages(recipes: readonly Recipe[], { matchesById }: PantryIndex) {
  return computeCoverages(recipes, (line) => matchesById.get(line.ingredientId) ?? null);
}

export function getPantryCoverage(recipe: Recipe, pantryIndex: PantryIndex): PantryCoverage {
  const getCoverage = computeBasicCoverages([recipe], pantryIndex);
  return getCoverage(0);
}
