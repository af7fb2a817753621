import type { Catalog } from '../catalog/catalog';
import type { Course } from '../catalog/enums';
import type { Recipe } from '../catalog/recipe';
import { meetsRestrictions, type Restrictions } from '../catalog/restrictions';
import type { PlanEntry, Targets } from './plan';

export type PlannerInput = Pick<Catalog, 'recipes' | 'recipesById' | 'ingredientsById'> & {
  startDate: string;
  weekEntries: readonly PlanEntry[];
  restrictions: Restrictions;
  favoriteIds: ReadonlySet<string>;
  targets: Targets;
  householdSize: number;
  getRandom(): number;
};

const MAX_EVERYDAY_TOTAL_MIN = 45;

/** The inside-out Fisher-Yates shuffle. */
function shuffleRecipes(recipes: readonly Recipe[], getRandom: () => number): Recipe[] {
  const shuffled: Recipe[] = [];
  for (const recipe of recipes) {
    const index = Math.floor(getRandom() * (shuffled.length + 1));
    shuffled.push(shuffled[index] ?? recipe);
    shuffled[index] = recipe;
  }
  return shuffled;
}

/** Orders `recipes` round-robin by key. Each planned recipe delays its key by one round. */
function interleaveByKey(
  recipes: readonly Recipe[],
  plannedRecipes: readonly Recipe[],
  getKey: (recipe: Recipe) => string | null,
): Recipe[] {
  const countsByKey = new Map<string | null, number>();
  function takeRoundIndex(recipe: Recipe): number {
    const key = getKey(recipe);
    const count = countsByKey.get(key) ?? 0;
    countsByKey.set(key, count + 1);
    return count;
  }

  plannedRecipes.forEach(takeRoundIndex);
  const rounds: Recipe[][] = [];
  for (const recipe of recipes) (rounds[takeRoundIndex(recipe)] ??= []).push(recipe);
  return rounds.flat();
}

/**
 * The recipes of `course` that meet the restrictions and are not in the week yet, best first:
 * favorites, then everyday recipes, then long ones. Within each group, categories and main
 * ingredients alternate so that the proteins vary.
 */
export function rankCandidates(input: PlannerInput, course: Course): Recipe[] {
  const { recipes, recipesById, ingredientsById, weekEntries, restrictions, favoriteIds } = input;
  const plannedIds = new Set(weekEntries.map((entry) => entry.recipeId));
  const plannedRecipes = [...plannedIds].flatMap((id) => recipesById.get(id) ?? []);
  const eligibleRecipes = recipes.filter(
    (recipe) =>
      recipe.course === course &&
      !plannedIds.has(recipe.id) &&
      meetsRestrictions(recipe, restrictions),
  );

  function getFamilyId({ mainIngredientId }: Recipe): string | null {
    if (mainIngredientId === null) return null;
    return ingredientsById.get(mainIngredientId)?.parent ?? mainIngredientId;
  }

  function sortForVariety(group: Recipe[], precedingRecipes: Recipe[]): Recipe[] {
    const shuffled = shuffleRecipes(group, input.getRandom);
    const byFamily = interleaveByKey(shuffled, precedingRecipes, getFamilyId);
    return interleaveByKey(byFamily, precedingRecipes, (recipe) => recipe.category);
  }

  const favorites = eligibleRecipes.filter(({ id }) => favoriteIds.has(id));
  const otherRecipes = eligibleRecipes.filter(({ id }) => !favoriteIds.has(id));
  const everydayRecipes = otherRecipes.filter(({ totalMin }) => totalMin <= MAX_EVERYDAY_TOTAL_MIN);
  const longRecipes = otherRecipes.filter(({ totalMin }) => totalMin > MAX_EVERYDAY_TOTAL_MIN);
  return [
    ...sortForVariety(favorites, plannedRecipes),
    ...sortForVariety(everydayRecipes, [...plannedRecipes, ...favorites]),
    ...sortForVariety(longRecipes, []),
  ];
}
