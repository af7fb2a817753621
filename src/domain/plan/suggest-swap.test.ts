import {
  buildEntry,
  buildMeal,
  buildMeals,
  buildPlannerInput,
} from '../../../test/support/plan-builders';
import { suggestSwap } from './suggest-swap';

function listSuccessiveSwaps(input, swapCount) {
  let entry = buildEntry('a', { recipeId: input.recipes[0].id });
  return Array.from({ length: swapCount }, () => {
    const { recipe, rejectedRecipeIds } = suggestSwap(
      buildPlannerInput({ ...input, weekEntries: [entry] }),
      entry,
    );
    entry = { ...entry, recipeId: recipe.id, rejectedRecipeIds };
    return recipe.id;
  });
}

test('replaces a side dish with a side dish', () => {
  const recipes = [...buildMeals('side', 2, { course: 'side' }), ...buildMeals('main', 20)];

  expect(listSuccessiveSwaps({ recipes }, 1)).toEqual(['side-1']);
});

test('does not alternate between two favorites', () => {
  const input = { recipes: buildMeals('main', 4), favoriteIds: new Set(['main-0', 'main-1']) };

  expect(listSuccessiveSwaps(input, 3).sort()).toEqual(['main-1', 'main-2', 'main-3']);
});

test('starts over once every recipe has been rejected', () => {
  expect(listSuccessiveSwaps({ recipes: buildMeals('main', 2) }, 2)).toEqual(['main-1', 'main-0']);
});

test('brings the day to its targets', () => {
  const dinner = buildEntry('dinner', { recipeId: 'medium-0' });
  const input = buildPlannerInput({
    recipes: [...buildMeals('medium', 20), buildMeal('large', 800)],
    weekEntries: [buildEntry('lunch', { slot: 'lunch', recipeId: 'medium-1' }), dinner],
    targets: { kcal: 1200, proteinG: null },
  });

  expect(suggestSwap(input, dinner).recipe.id).toBe('large');
});

test('returns null when there is no other eligible recipe', () => {
  const entry = buildEntry('a', { recipeId: 'wings' });
  const input = buildPlannerInput({ recipes: [buildMeal('wings')], weekEntries: [entry] });

  expect(suggestSwap(input, entry)).toBeNull();
});
