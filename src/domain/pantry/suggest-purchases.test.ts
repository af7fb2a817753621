import {
  ADVANCED_OPTIONS,
  BASIC_OPTIONS,
  buildPantryIndex,
  buildRecipeWith,
  CATALOG,
} from '../../../test/support/match-fixtures';
import { findMatches } from './find-matches';
import { suggestPurchases } from './suggest-purchases';

/** Returns [ingredient id, new match count] pairs. */
function getSuggestions(recipes, pantryIds, options = BASIC_OPTIONS) {
  return suggestPurchases(recipes, buildPantryIndex(pantryIds), options).map(
    ({ ingredient, newMatchCount }) => [ingredient.id, newMatchCount],
  );
}

test('the purchase that adds the most matches is first', () => {
  const recipes = [
    buildRecipeWith(['egg', 'ham', 'garlic']),
    buildRecipeWith(['egg', 'milk', 'garlic']),
  ];
  expect(getSuggestions(recipes, ['egg'])).toEqual([
    ['garlic', 2],
    ['ham', 1],
    ['milk', 1],
  ]);
});

test('an empty pantry has suggestions', () => {
  expect(getSuggestions(CATALOG.recipes, [])).toHaveLength(3);
});

test('recipes that conflict with a diet yield no suggestion', () => {
  const restrictions = { dietPrefs: ['vegan'], avoidedAllergens: [] };
  expect(
    getSuggestions([buildRecipeWith(['ham'])], [], { ...BASIC_OPTIONS, restrictions }),
  ).toEqual([]);
});

test.each([
  ['basic', BASIC_OPTIONS],
  ['advanced', ADVANCED_OPTIONS],
])('the count equals the increase in %s matches', (_name, options) => {
  const pantryIds = ['chicken', 'paprika', 'egg'];
  const countMatches = (ids) => findMatches(CATALOG.recipes, buildPantryIndex(ids), options).length;

  const [[id, newMatchCount]] = getSuggestions(CATALOG.recipes, pantryIds, options);

  expect(countMatches([...pantryIds, id]) - countMatches(pantryIds)).toBe(newMatchCount);
});
