import { assert, constantFrom, property, shuffledSubarray } from 'fast-check';

import { buildRecipe, buildRecipeIngredient } from '../../../test/support/builders';
import {
  ADVANCED_OPTIONS,
  BASIC_OPTIONS,
  buildPantryIndex,
  buildRecipeWith,
  CATALOG,
} from '../../../test/support/match-fixtures';
import { findMatches } from './find-matches';
import { roundMatchPercent } from './match-group';

/** Returns [recipe id, percent] pairs in result order. */
function getPercents(recipes, pantryIds, options) {
  return findMatches(recipes, buildPantryIndex(pantryIds), options).map(({ recipe, percent }) => [
    recipe.id,
    roundMatchPercent(percent),
  ]);
}

test('chicken and paprika match a recipe of chicken, paprika and garlic at 67%', () => {
  expect(getPercents(CATALOG.recipes, ['chicken', 'paprika'], BASIC_OPTIONS)).toContainEqual([
    'r-102',
    67,
  ]);
});

test.each([
  ['basic', BASIC_OPTIONS],
  ['advanced', ADVANCED_OPTIONS],
])('an empty pantry has no %s matches', (_name, options) => {
  expect(getPercents(CATALOG.recipes, [], options)).toEqual([]);
});

test('basic results are 100%, then 75% and above, then one ingredient away', () => {
  const recipes = [
    buildRecipeWith(['egg', 'salt', 'milk'], { id: 'one-away' }),
    buildRecipeWith(['egg', 'salt', 'oil', 'water', 'milk', 'ham'], { id: 'four-of-six' }),
    buildRecipeWith(['egg', 'salt', 'oil', 'milk'], { id: 'almost' }),
    buildRecipeWith(['egg', 'salt'], { id: 'ready' }),
  ];
  expect(getPercents(recipes, ['egg'], BASIC_OPTIONS)).toEqual([
    ['ready', 100],
    ['almost', 75],
    ['one-away', 67],
  ]);
});

test('advanced results rank by percent, then fewest missing, then time', () => {
  const recipes = [
    buildRecipeWith(['egg', 'salt', 'milk', 'ham'], { id: 'two-missing', totalMin: 5 }),
    buildRecipeWith(['egg', 'ham'], { id: 'slow', totalMin: 30 }),
    buildRecipeWith(['egg', 'ham'], { id: 'fast', totalMin: 10 }),
    buildRecipeWith(['egg', 'salt', 'ham'], { id: 'highest', totalMin: 60 }),
  ];
  expect(getPercents(recipes, ['egg'], ADVANCED_OPTIONS)).toEqual([
    ['highest', 67],
    ['fast', 50],
    ['slow', 50],
    ['two-missing', 50],
  ]);
});

test('"spring onion" under an unknown id matches scallion in advanced matching only', () => {
  const recipes = [
    buildRecipe({ ingredients: [buildRecipeIngredient('i-77', { name: 'spring onion' })] }),
  ];
  const withoutSubstitutes = { ...ADVANCED_OPTIONS, includesSubstitutes: false };
  expect(getPercents(recipes, ['scallion'], withoutSubstitutes)).toEqual([['r-1', 100]]);
  expect(getPercents(recipes, ['scallion'], BASIC_OPTIONS)).toEqual([]);
});

test('omits recipes that conflict with a diet or have avoided or unknown allergens', () => {
  const recipes = [
    buildRecipeWith(['potato'], { id: 'allowed', dietTags: ['vegetarian'] }),
    buildRecipeWith(['potato'], { id: 'meat', dietTags: [] }),
    buildRecipeWith(['potato'], { id: 'milk', dietTags: ['vegetarian'], allergens: ['milk'] }),
    buildRecipeWith(['potato'], { id: 'unknown', dietTags: ['vegetarian'], allergens: null }),
  ];
  const restrictions = { dietPrefs: ['vegetarian'], avoidedAllergens: ['milk'] };
  expect(getPercents(recipes, ['potato'], { ...BASIC_OPTIONS, restrictions })).toEqual([
    ['allowed', 100],
  ]);
});

test.each([
  [[], 100],
  [['gluten'], 50],
])('avoiding %j, English mustard for mustard gives %i%%', (avoidedAllergens, expectedPercent) => {
  const recipes = [buildRecipeWith(['potato', 'mustard'], { id: 'potatoes' })];
  const options = { ...BASIC_OPTIONS, restrictions: { dietPrefs: [], avoidedAllergens } };

  expect(getPercents(recipes, ['potato', 'english-mustard'], options)).toEqual([
    ['potatoes', expectedPercent],
  ]);
});

test('adding to the pantry never lowers or removes a match', () => {
  const ingredientIds = shuffledSubarray([...CATALOG.ingredientsById.keys()], {
    minLength: 1,
    maxLength: 100,
  });
  const restrictions = { dietPrefs: ['gluten-free'], avoidedAllergens: ['nuts'] };
  const matchOptions = constantFrom(BASIC_OPTIONS, ADVANCED_OPTIONS, {
    ...ADVANCED_OPTIONS,
    restrictions,
  });

  assert(
    property(ingredientIds, ingredientIds, matchOptions, (pantryIds, addedIds, options) => {
      const nextPercents = new Map(
        getPercents(CATALOG.recipes, [...addedIds, ...pantryIds], options),
      );
      const loweredMatches = getPercents(CATALOG.recipes, pantryIds, options).filter(
        ([id, percent]) => (nextPercents.get(id) ?? 0) < percent,
      );
      expect(loweredMatches).toEqual([]);
    }),
    { seed: 20270108 },
  );
});
