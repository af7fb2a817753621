import * as v from 'valibot';

import { MAX_SERVINGS, servingsSchema } from '../amounts/scale-amount';
import type { Recipe } from '../catalog/recipe';
import { nonEmptyStringSchema } from '../schema-fields';
import { DEFAULT_SETTINGS } from '../settings';

export const MAX_NOTE_LENGTH = 2000;

const FEEDBACK_STEP_PERCENT = 10;
const MAX_FEEDBACK_PERCENT = 50;
const MIN_FEEDBACK_PERCENT = -30;
const MIN_RAW_PROTEIN_FEEDBACK_PERCENT = -10;

export const recipePreferencesSchema = v.object({
  recipeId: nonEmptyStringSchema,
  /** The servings last used. */
  servings: v.nullable(servingsSchema),
  /** The accumulated "needed more" and "needed less" corrections to the cook time. */
  feedbackPercent: v.pipe(
    v.number(),
    v.minValue(MIN_FEEDBACK_PERCENT),
    v.maxValue(MAX_FEEDBACK_PERCENT),
  ),
  note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
});
export type RecipePreferences = v.InferOutput<typeof recipePreferencesSchema>;

export const DEFAULT_RECIPE_PREFERENCES: Omit<RecipePreferences, 'recipeId'> = {
  servings: null,
  feedbackPercent: 0,
  note: '',
};

/** A meal follows the household size once the user has changed it. Anything else stays as written. */
export function getDefaultServings(recipe: Recipe, householdSize: number): number {
  const isDivisibleMeal = !recipe.isIndivisible && ['main', 'side'].includes(recipe.course);
  const followsHousehold = isDivisibleMeal && householdSize !== DEFAULT_SETTINGS.householdSize;
  return followsHousehold ? householdSize : Math.min(recipe.baseServings, MAX_SERVINGS);
}

export type CookFeedback = 'needed-more' | 'needed-less';

export function applyCookFeedback(
  feedbackPercent: number,
  feedback: CookFeedback,
  hasRawProtein: boolean,
): number {
  if (feedback === 'needed-more') {
    return Math.min(feedbackPercent + FEEDBACK_STEP_PERCENT, MAX_FEEDBACK_PERCENT);
  }
  const minPercent = hasRawProtein ? MIN_RAW_PROTEIN_FEEDBACK_PERCENT : MIN_FEEDBACK_PERCENT;
  return Math.max(feedbackPercent - FEEDBACK_STEP_PERCENT, minPercent);
}
