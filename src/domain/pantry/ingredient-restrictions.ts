import type { Allergen, DietTag } from '../catalog/enums';
import type { Ingredient } from '../catalog/ingredient';
import type { Restrictions } from '../catalog/restrictions';

/** Unknown allergens count as present. */
export function isIngredientAllowed(
  { allergens, strictestDiet }: Ingredient,
  { dietPrefs, avoidedAllergens }: Restrictions,
): boolean {
  const isFreeOf = (allergen: Allergen) => allergens !== null && !allergens.includes(allergen);
  const isAllowedByDiet: Record<DietTag, boolean> = {
    vegan: strictestDiet === 'vegan',
    vegetarian: strictestDiet === 'vegan' || strictestDiet === 'vegetarian',
    pescatarian: strictestDiet !== 'omnivore',
    'gluten-free': isFreeOf('gluten'),
    'dairy-free': isFreeOf('milk'),
    // These describe a whole serving, so they rule out no single ingredient.
    'low-carb': true,
    'high-protein': true,
  };
  return dietPrefs.every((tag) => isAllowedByDiet[tag]) && avoidedAllergens.every(isFreeOf);
}
