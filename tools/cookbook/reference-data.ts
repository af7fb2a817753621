import type { Ingredient, IngredientsById } from '../../src/domain/catalog/ingredient';
import type { NutrientTable } from '../../src/domain/catalog/nutrition';
import { normalizeText } from '../../src/domain/text/normalize-text';

export type ReferenceData = {
  ingredientsById: IngredientsById;
  nutrientTable: NutrientTable;
  /** Matches a whole name, plural or synonym, ignoring case, accents and punctuation. */
  findIngredient: (name: string) => Ingredient | undefined;
};

export function createReferenceData(
  ingredients: Ingredient[],
  nutrientTable: NutrientTable,
): ReferenceData {
  const ingredientsByName = new Map<string, Ingredient>();
  for (const ingredient of ingredients) {
    for (const name of [ingredient.name, ingredient.plural, ...ingredient.synonyms]) {
      ingredientsByName.set(normalizeText(name), ingredient);
    }
  }
  return {
    ingredientsById: new Map(ingredients.map((ingredient) => [ingredient.id, ingredient])),
    nutrientTable,
    findIngredient: (name) => ingredientsByName.get(normalizeText(name)),
  };
}
