import { deriveAllergens, isCompatibleWithDiet } from './derive-diet';
import { ALLERGENS } from './enums';
import type { IngredientsById } from './ingredient';
import type { Recipe } from './recipe';
import type { RecipeRecord } from './record-schemas';

/** Checks a downloaded record's claims against the dictionary. The stricter source wins. */
export function reconcileDiet(
  record: RecipeRecord,
  ingredientsById: IngredientsById,
): Pick<Recipe, 'allergens' | 'dietTags'> {
  const knownIngredients = record.ingredients.flatMap(
    ({ ingredientId }) => ingredientsById.get(ingredientId) ?? [],
  );
  const dietTags = record.dietTags.filter((tag) =>
    knownIngredients.every((ingredient) => isCompatibleWithDiet(ingredient, tag)),
  );

  const { allergens = deriveAllergens(record.ingredients, ingredientsById) } = record;
  if (allergens === null) return { allergens, dietTags };
  const presentAllergens = new Set([
    ...allergens,
    ...knownIngredients.flatMap((ingredient) => ingredient.allergens ?? []),
  ]);
  return { allergens: ALLERGENS.filter((allergen) => presentAllergens.has(allergen)), dietTags };
}
