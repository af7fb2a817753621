import { ALLERGENS, DIET_TAGS, type Allergen, type DietTag } from './enums';
import type { Ingredient, IngredientsById } from './ingredient';
import type { Nutrition } from './nutrition';
import type { RecipeIngredient } from './recipe';

/** Per serving, inclusive. */
const LOW_CARB_MAX_CARBS_G = 15;
const HIGH_PROTEIN_MIN_PROTEIN_G = 30;

export type IngredientDietFacts = Pick<Ingredient, 'allergens' | 'strictestDiet'>;

export const UNKNOWN_INGREDIENT: IngredientDietFacts = {
  allergens: null,
  strictestDiet: 'omnivore',
};

/** Unknown allergens count as present. */
export function mayContainAllergen(
  { allergens }: Pick<IngredientDietFacts, 'allergens'>,
  allergen: Allergen,
): boolean {
  return allergens === null || allergens.includes(allergen);
}

export function isCompatibleWithDiet(ingredient: IngredientDietFacts, tag: DietTag): boolean {
  const { strictestDiet } = ingredient;
  switch (tag) {
    case 'vegan':
      return strictestDiet === 'vegan';
    case 'vegetarian':
      return strictestDiet === 'vegan' || strictestDiet === 'vegetarian';
    case 'pescatarian':
      return strictestDiet !== 'omnivore';
    case 'gluten-free':
      return !mayContainAllergen(ingredient, 'gluten');
    case 'dairy-free':
      return !mayContainAllergen(ingredient, 'milk');
    // These describe a whole serving, so they rule out no single ingredient.
    case 'low-carb':
    case 'high-protein':
      return true;
  }
}

function isMetByNutrition({ carbsG, proteinG }: Nutrition, tag: DietTag): boolean {
  if (tag === 'low-carb') return carbsG !== null && carbsG <= LOW_CARB_MAX_CARBS_G;
  if (tag === 'high-protein') return proteinG !== null && proteinG >= HIGH_PROTEIN_MIN_PROTEIN_G;
  return true;
}

/** A recipe that lists no ingredients has unknown ones. */
function listDietFacts(
  recipeIngredients: readonly RecipeIngredient[],
  ingredientsById: IngredientsById,
): IngredientDietFacts[] {
  if (recipeIngredients.length === 0) return [UNKNOWN_INGREDIENT];
  return recipeIngredients.map(
    ({ ingredientId }) => ingredientsById.get(ingredientId) ?? UNKNOWN_INGREDIENT,
  );
}

/** Returns null if any ingredient's allergens are unknown. */
export function combineAllergens(ingredients: readonly IngredientDietFacts[]): Allergen[] | null {
  const allergenLists = ingredients.map(({ allergens }) => allergens);
  if (allergenLists.includes(null)) return null;
  const presentAllergens = new Set(allergenLists.flat());
  return ALLERGENS.filter((allergen) => presentAllergens.has(allergen));
}

/** Includes optional ingredients. */
export function deriveAllergens(
  recipeIngredients: readonly RecipeIngredient[],
  ingredientsById: IngredientsById,
): Allergen[] | null {
  return combineAllergens(listDietFacts(recipeIngredients, ingredientsById));
}

/** Includes optional ingredients. A tag that depends on an unknown value is omitted. */
export function deriveDietTags(
  recipeIngredients: readonly RecipeIngredient[],
  ingredientsById: IngredientsById,
  nutrition: Nutrition,
): DietTag[] {
  const ingredients = listDietFacts(recipeIngredients, ingredientsById);
  return DIET_TAGS.filter(
    (tag) =>
      isMetByNutrition(nutrition, tag) &&
      ingredients.every((ingredient) => isCompatibleWithDiet(ingredient, tag)),
  );
}
