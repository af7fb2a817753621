import type { Recipe } from '../catalog/recipe';
import type { SwipeAction } from './deck-history';

export type SwipedRecipe = { recipe: Recipe; action: SwipeAction };

type Feature = 'category' | 'cuisine' | 'mainIngredientId';

/** A skip often means only "not tonight", so it weighs less than a like. */
const ACTION_WEIGHTS = { liked: 1, skipped: -0.5 };

/** Additive smoothing: each mean includes this many neutral swipes, so one swipe moves it little. */
const PRIOR_SWIPE_COUNT = 2;

/** The smoothed mean action weight of each value of `feature`. */
function computeAffinities(swipes: readonly SwipedRecipe[], feature: Feature) {
  const totalsByValue = new Map<string | null, { sum: number; count: number }>();
  for (const { recipe, action } of swipes) {
    const value = recipe[feature];
    if (value === null) continue;
    const { sum, count } = totalsByValue.get(value) ?? { sum: 0, count: PRIOR_SWIPE_COUNT };
    totalsByValue.set(value, { sum: sum + ACTION_WEIGHTS[action], count: count + 1 });
  }
  return new Map([...totalsByValue].map(([value, { sum, count }]) => [value, sum / count]));
}

/** Returns a scorer that is positive for recipes like the liked ones, and 0 without evidence. */
export function createPreferenceScorer(swipes: readonly SwipedRecipe[]) {
  const categoryAffinities = computeAffinities(swipes, 'category');
  const cuisineAffinities = computeAffinities(swipes, 'cuisine');
  const ingredientAffinities = computeAffinities(swipes, 'mainIngredientId');

  return (recipe: Recipe): number =>
    (categoryAffinities.get(recipe.category) ?? 0) +
    (cuisineAffinities.get(recipe.cuisine) ?? 0) +
    (ingredientAffinities.get(recipe.mainIngredientId) ?? 0);
}
