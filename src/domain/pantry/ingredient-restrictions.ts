import { isCompatibleWithDiet, mayContainAllergen } from '../catalog/derive-diet';
import type { Ingredient } from '../catalog/ingredient';
import type { Restrictions } from '../catalog/restrictions';

export function isIngredientAllowed(
  ingredient: Ingredient,
  { dietPrefs, avoidedAllergens }: Restrictions,
): boolean {
  return (
    dietPrefs.every((tag) => isCompatibleWithDiet(ingredient, tag)) &&
    !avoidedAllergens.some((allergen) => mayContainAllergen(ingredient, allergen))
  );
}
