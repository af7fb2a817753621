import type { Ingredient, IngredientsById } from '../catalog/ingredient';
import type { Restrictions } from '../catalog/restrictions';
import { isIngredientAllowed } from './ingredient-restrictions';

const COMMON_INGREDIENT_IDS = `egg butter milk garlic onion potato chicken ground-beef salmon bacon
  tofu broccoli carrot bell-pepper tomato lemon cheddar parmesan bread all-purpose-flour sugar
  honey soy-sauce paprika garlic-powder`.split(/\s+/);

export function getCommonIngredients(
  ingredientsById: IngredientsById,
  restrictions: Restrictions,
): Ingredient[] {
  return COMMON_INGREDIENT_IDS.flatMap((id) => ingredientsById.get(id) ?? []).filter((ingredient) =>
    isIngredientAllowed(ingredient, restrictions),
  );
}
