import {
  combineAllergens,
  isCompatibleWithDiet,
  type IngredientDietFacts,
  UNKNOWN_INGREDIENT,
} from '../../src/domain/catalog/derive-diet';
import { DIET_TAGS } from '../../src/domain/catalog/enums';
import type { ChartFood } from '../../src/domain/fryer/chart-food';
import type { ReportError } from './recipe-source';
import type { ReferenceData } from './reference-data';

/** In the `ingredients` column, represents the contents that vary by brand or by cook. */
export const UNKNOWN_NAME = 'unknown';

function combineDietFacts(ingredients: IngredientDietFacts[]): ChartFood['knownFacts'] {
  return {
    allergens: combineAllergens(ingredients),
    dietTags: DIET_TAGS.filter((tag) =>
      ingredients.every((ingredient) => isCompatibleWithDiet(ingredient, tag)),
    ),
  };
}

export function deriveChartDiet(
  ingredientNames: string[],
  { findIngredient }: ReferenceData,
  reportError: ReportError,
): Pick<ChartFood, 'allergens' | 'dietTags' | 'knownFacts'> {
  if (ingredientNames.length === 0) {
    reportError(`ingredients needs a dictionary name or "${UNKNOWN_NAME}"`);
  }
  const knownIngredients = ingredientNames
    .filter((name) => name !== UNKNOWN_NAME)
    .flatMap((name) => {
      const ingredient = findIngredient(name);
      if (!ingredient) reportError(`ingredient "${name}" is not in the dictionary`);
      return ingredient ?? [];
    });
  const allIngredients = ingredientNames.includes(UNKNOWN_NAME)
    ? [...knownIngredients, UNKNOWN_INGREDIENT]
    : knownIngredients;
  return { ...combineDietFacts(allIngredients), knownFacts: combineDietFacts(knownIngredients) };
}
