import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createCatalog } from '../../src/domain/catalog/catalog';
import { buildRecipe } from './builders';

/** A Monday. */
export const START_DATE = '2027-02-08';

export function buildEntry(id, overrides = {}) {
  return {
    id,
    date: START_DATE,
    slot: 'dinner',
    recipeId: 'r-101',
    servings: 2,
    order: 0,
    ...overrides,
  };
}

export function buildMeal(id, kcal = 400, proteinG = 30, overrides = {}) {
  const nutrition = { ...buildRecipe().nutrition, kcal, proteinG };
  return buildRecipe({ id, title: id, nutrition, ...overrides });
}

export function buildMeals(idPrefix, count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildMeal(`${idPrefix}-${index}`, 400, 30, overrides),
  );
}

export function buildPlannerInput({ recipes, ingredients = [], seed = 1, ...overrides }) {
  const generator = mersenne(seed);
  return {
    ...createCatalog({ recipes, ingredients }),
    startDate: START_DATE,
    weekEntries: [],
    restrictions: { dietPrefs: [], avoidedAllergens: [] },
    favoriteIds: new Set(),
    targets: { kcal: null, proteinG: null },
    householdSize: 2,
    getRandom: () => uniformFloat64(generator),
    ...overrides,
  };
}
