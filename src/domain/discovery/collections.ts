import { CATEGORIES, type Category } from '../catalog/enums';
import { CATEGORY_LABELS } from '../catalog/labels';
import type { Recipe } from '../catalog/recipe';

/** A choice in the chip row of Discover. */
export type Collection = 'for-you' | 'favorites' | Category;

export const COLLECTION_LABELS: Record<Collection, string> = {
  'for-you': 'For You',
  favorites: 'Favorites',
  ...CATEGORY_LABELS,
};

/** Omits the categories that have no recipe. */
export function getCollections(recipes: readonly Recipe[]): Collection[] {
  const categories = new Set(recipes.map((recipe) => recipe.category));
  return ['for-you', 'favorites', ...CATEGORIES.filter((category) => categories.has(category))];
}
