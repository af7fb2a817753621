import { ALLERGENS, DIET_TAGS, type Allergen, type DietTag } from './enums';
import type { Ingredient, IngredientsById } from './ingredient';
import type { Nutrition } from './nutrition';
import type { RecipeIngredient } from './recipe';

/** Per serving, inclusive. */
const LOW_CARB_MAX_CARBS_G = 15;
const HIGH_PROTEIN_MIN_PROTEIN_G = 30;

/** Includes optional ingredients. Returns null if the list is empty or has an unknown entry. */
export function deriveAllergens(
  recipeIngredients: readonly RecipeIngredient[],
  ingredientsById: IngredientsById,
): Allergen[] | null {
  const allergenLists = recipeIngredients.map(
    ({ ingredientId }) => ingredientsById.get(ingredientId)?.allergens ?? null,
  );
  if (allergenLists.length === 0 || allergenLists.includes(null)) return null;
  const presentAllergens = new Set(allergenLists.flat());
  return ALLERGENS.filter((allergen) => presentAllergens.has(allergen));
}

/** Includes optional ingredients. A tag that depends on an unknown value is omitted. */
export function deriveDietTags(
  recipeIngredients: readonly RecipeIngredient[],
  ingredientsById: IngredientsById,
  { carbsG, proteinG }: Nutrition,
): DietTag[] {
  const allergens = deriveAllergens(recipeIngredients, ingredientsById) ?? ALLERGENS;

  function hasOnlyDiets(...diets: Ingredient['strictestDiet'][]): boolean {
    if (recipeIngredients.length === 0) return false;
    return recipeIngredients.every(({ ingredientId }) => {
      const ingredient = ingredientsById.get(ingredientId);
      return ingredient !== undefined && diets.includes(ingredient.strictestDiet);
    });
  }

  const isSatisfiedByTag: Record<DietTag, boolean> = {
    vegan: hasOnlyDiets('vegan'),
    vegetarian: hasOnlyDiets('vegan', 'vegetarian'),
    pescatarian: hasOnlyDiets('vegan', 'vegetarian', 'pescatarian'),
    'gluten-free': !allergens.includes('gluten'),
    'dairy-free': !allergens.includes('milk'),
    'low-carb': carbsG !== null && carbsG <= LOW_CARB_MAX_CARBS_G,
    'high-protein': proteinG !== null && proteinG >= HIGH_PROTEIN_MIN_PROTEIN_G,
  };
  return DIET_TAGS.filter((tag) => isSatisfiedByTag[tag]);
}
