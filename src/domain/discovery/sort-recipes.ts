import type { Recipe } from '../catalog/recipe';

export const SORT_ORDERS = ['relevance', 'time', 'calories', 'protein'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Sorts an unknown nutrient after every known one. */
const UNKNOWN_SORT_KEY = Number.MAX_SAFE_INTEGER;

const SORT_KEY_GETTERS = {
  time: ({ totalMin }: Recipe) => totalMin,
  calories: ({ nutrition }: Recipe) => nutrition.kcal ?? UNKNOWN_SORT_KEY,
  protein: ({ nutrition }: Recipe) =>
    nutrition.proteinG === null ? UNKNOWN_SORT_KEY : -nutrition.proteinG,
};

/** `recipes` arrive by relevance, which breaks ties. Protein descends; the other keys ascend. */
export function sortRecipes(recipes: Recipe[], order: SortOrder): Recipe[] {
  if (order === 'relevance') return recipes;
  const getSortKey = SORT_KEY_GETTERS[order];
  return recipes
    .map((recipe) => ({ recipe, sortKey: getSortKey(recipe) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ recipe }) => recipe);
}
