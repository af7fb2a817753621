import { convertToGrams } from '../amounts/convert-to-grams';
import type { IngredientsById } from './ingredient';
import type { NutrientTable, Nutrition } from './nutrition';
import type { RecipeIngredient } from './recipe';

type Portion = { grams: number; nutritionPer100G: Nutrition };

function findPortion(
  recipeIngredient: RecipeIngredient,
  ingredientsById: IngredientsById,
  nutrientTable: NutrientTable,
): Portion | null {
  const ingredient = ingredientsById.get(recipeIngredient.ingredientId);
  if (!ingredient?.nutrientRef) return null;
  const grams = convertToGrams(recipeIngredient, ingredient);
  const nutritionPer100G = nutrientTable[ingredient.nutrientRef];
  return grams === null || !nutritionPer100G ? null : { grams, nutritionPer100G };
}

/**
 * Returns nutrition per serving, from the required ingredients that have a stated amount.
 * A nutrient is null if it is unknown for any of them, because a partial sum would understate it.
 */
export function computeNutrition(
  recipeIngredients: readonly RecipeIngredient[],
  servings: number,
  ingredientsById: IngredientsById,
  nutrientTable: NutrientTable,
): Nutrition {
  const portions = recipeIngredients
    .filter(({ optional, qty }) => !optional && qty > 0)
    .map((recipeIngredient) => findPortion(recipeIngredient, ingredientsById, nutrientTable));

  function computeNutrient(nutrient: keyof Nutrition, fractionDigits: number): number | null {
    if (portions.length === 0) return null;
    let total = 0;
    for (const portion of portions) {
      const valuePer100G = portion?.nutritionPer100G[nutrient] ?? null;
      if (portion === null || valuePer100G === null) return null;
      total += (portion.grams * valuePer100G) / 100;
    }
    return Number((total / servings).toFixed(fractionDigits));
  }

  return {
    kcal: computeNutrient('kcal', 0),
    proteinG: computeNutrient('proteinG', 1),
    carbsG: computeNutrient('carbsG', 1),
    fatG: computeNutrient('fatG', 1),
    saturatedFatG: computeNutrient('saturatedFatG', 1),
    fiberG: computeNutrient('fiberG', 1),
    sugarG: computeNutrient('sugarG', 1),
    sodiumMg: computeNutrient('sodiumMg', 0),
  };
}
