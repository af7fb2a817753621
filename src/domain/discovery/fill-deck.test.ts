import * as fc from 'fast-check';

import { buildRecipe, buildRecipeIngredient } from '../../../test/support/builders';
import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createPantryIndex } from '../pantry/pantry-index';
import { fillDeck } from './fill-deck';

const catalog = readBuiltCatalog();
const EMPTY_PANTRY = createPantryIndex([], catalog.ingredientsById);
const FEATURES = ['category', 'cuisine', 'mainIngredientId'];

/** A recipe that shares no feature with a recipe of another id. */
function buildDistinctRecipe(id, overrides = {}) {
  return buildRecipe({ id, category: id, cuisine: id, mainIngredientId: id, ...overrides });
}

function buildDistinctRecipes(count) {
  return Array.from({ length: count }, (_, index) => buildDistinctRecipe(`r-${index}`));
}

/** Ten swipes on recipes with `features`, then enough others to fill the variety window. */
function buildSwipes(action, features) {
  const swipe = { recipe: buildDistinctRecipe('swiped', features), action };
  return [
    ...Array(10).fill(swipe),
    ...buildDistinctRecipes(3).map((recipe) => ({ recipe, action })),
  ];
}

function getCardIds(options) {
  const defaults = { currentIds: [], swipes: [], pantryIndex: EMPTY_PANTRY, seed: 0.5 };
  return fillDeck({ ...defaults, ...options }).map(({ id }) => id);
}

function assertForAnySeed(assertion) {
  const seeds = fc.integer({ min: 0, max: 9999 }).map((value) => value / 10_000);
  fc.assert(fc.property(seeds, assertion), { seed: 1, numRuns: 25 });
}

/** Swipes through the built catalog and returns the category of each card. */
function simulateSwipes({ swipeCount, likedCategory, seed }) {
  const swipes = [];
  let candidates = catalog.recipes;
  let currentIds = [];
  while (swipes.length < swipeCount) {
    currentIds = getCardIds({ currentIds, candidates, swipes, seed });
    const recipe = catalog.recipesById.get(currentIds[0]);
    swipes.push({ recipe, action: recipe.category === likedCategory ? 'liked' : 'skipped' });
    candidates = candidates.filter((candidate) => candidate !== recipe);
  }
  return swipes.map(({ recipe }) => recipe.category);
}

test.each([
  [0, 0],
  [1, 1],
  [401, 2],
  [3000, 2],
])('%d candidates give %d distinct cards', (candidateCount, expectedCardCount) => {
  const cardIds = getCardIds({ candidates: buildDistinctRecipes(candidateCount) });

  expect(new Set(cardIds).size).toBe(expectedCardCount);
});

test('keeps the current cards when the catalog is replaced and reordered', () => {
  const currentIds = getCardIds({ candidates: buildDistinctRecipes(10) });

  expect(getCardIds({ currentIds, candidates: buildDistinctRecipes(50).reverse() })).toEqual(
    currentIds,
  );
});

test('the next card moves to the top when the top card is no longer a candidate', () => {
  const [topId] = getCardIds({
    currentIds: ['swiped', 'r-7'],
    candidates: buildDistinctRecipes(50),
  });

  expect(topId).toBe('r-7');
});

describe.each(FEATURES)('learning by %s', (feature) => {
  const features = { [feature]: 'shared' };
  const candidates = [buildDistinctRecipe('similar', features), buildDistinctRecipe('other')];

  test('likes promote similar recipes', () => {
    const swipes = buildSwipes('liked', features);

    assertForAnySeed((seed) => {
      expect(getCardIds({ candidates, swipes, seed })).toEqual(['similar', 'other']);
    });
  });

  test('skips demote similar recipes', () => {
    const swipes = buildSwipes('skipped', features);

    assertForAnySeed((seed) => {
      expect(getCardIds({ candidates, swipes, seed })).toEqual(['other', 'similar']);
    });
  });
});

test('favors the recipe that the pantry covers', () => {
  const covered = buildDistinctRecipe('covered', { ingredients: [buildRecipeIngredient('honey')] });
  const candidates = [...buildDistinctRecipes(20), covered];
  const pantryIndex = createPantryIndex(['honey'], catalog.ingredientsById);

  assertForAnySeed((seed) => {
    expect(getCardIds({ candidates, pantryIndex, seed })[0]).toBe('covered');
  });
});

test('different seeds start with different cards', () => {
  const topIds = Array.from(
    { length: 20 },
    (_, index) => getCardIds({ candidates: catalog.recipes, seed: Math.sqrt(index + 0.5) % 1 })[0],
  );

  expect(new Set(topIds).size).toBeGreaterThanOrEqual(15);
});

test('a user who likes only seafood gets it on at least 10 of 30 cards', () => {
  assertForAnySeed((seed) => {
    const categories = simulateSwipes({ swipeCount: 30, likedCategory: 'seafood', seed });

    expect(categories.filter((category) => category === 'seafood').length).toBeGreaterThanOrEqual(
      10,
    );
  });
});

test('a user who likes only seafood never gets four such cards in a row', () => {
  assertForAnySeed((seed) => {
    const categories = simulateSwipes({ swipeCount: 30, likedCategory: 'seafood', seed });

    expect(categories.join()).not.toContain('seafood,seafood,seafood,seafood');
  });
});
