import { readBuiltCatalog } from '../../../test/support/built-catalog';
import {
  buildEntry,
  buildMeal,
  buildMeals,
  buildPlannerInput,
  START_DATE,
} from '../../../test/support/plan-builders';
import { groupByKey } from '../group-by-key';
import { suggestWeek } from './suggest-week';

const catalog = readBuiltCatalog();

function suggestRecipeIds(input) {
  return suggestWeek(buildPlannerInput(input)).map((suggestion) => suggestion.recipeId);
}

function getCategory({ recipeId }) {
  return catalog.recipesById.get(recipeId).category;
}

test('fills only the empty slots', () => {
  const suggestions = suggestWeek(
    buildPlannerInput({ ...catalog, weekEntries: [buildEntry('a')] }),
  );

  expect(suggestions).toHaveLength(13);
  expect(suggestions.filter(({ date }) => date === START_DATE)).toMatchObject([{ slot: 'lunch' }]);
});

test('suggests only main courses, even when a dessert is a favorite', () => {
  const recipes = [buildMeal('wings'), buildMeal('cake', 400, 5, { course: 'dessert' })];

  expect(suggestRecipeIds({ recipes, favoriteIds: new Set(['cake']) })).toEqual(['wings']);
});

test('does not repeat a recipe that the week already has', () => {
  const recipes = [buildMeal('wings'), buildMeal('salmon')];
  const weekEntries = [buildEntry('a', { recipeId: 'wings' })];

  expect(suggestRecipeIds({ recipes, weekEntries })).toEqual(['salmon']);
});

test('plans eligible favorites before any other recipe', () => {
  const favorites = buildMeals('favorite', 10);
  const favoriteIds = favorites.map((recipe) => recipe.id);
  const recipes = [...buildMeals('other', 100, { category: 'seafood' }), ...favorites];

  const recipeIds = suggestRecipeIds({ recipes, favoriteIds: new Set(favoriteIds) });

  expect(recipeIds).toEqual(expect.arrayContaining(favoriteIds));
});

test('never plans a vegetarian’s old chicken favorite', () => {
  const recipeIds = suggestRecipeIds({
    recipes: [buildMeal('chicken'), buildMeal('tofu', 400, 20, { dietTags: ['vegetarian'] })],
    favoriteIds: new Set(['chicken']),
    restrictions: { dietPrefs: ['vegetarian'], avoidedAllergens: [] },
  });

  expect(recipeIds).toEqual(['tofu']);
});

test('counts unknown allergens as present', () => {
  const recipeIds = suggestRecipeIds({
    recipes: [buildMeal('unknown', 400, 30, { allergens: null }), buildMeal('plain')],
    restrictions: { dietPrefs: [], avoidedAllergens: ['sesame'] },
  });

  expect(recipeIds).toEqual(['plain']);
});

test('shares a week evenly between chicken, seafood, meat and vegetables', () => {
  const groups = groupByKey(suggestWeek(buildPlannerInput(catalog)), getCategory);

  expect([...groups.values()].map((group) => group.length).sort()).toEqual([3, 3, 4, 4]);
});

test('spreads favorites of one category over different days', () => {
  const favoriteIds = new Set(['r-101', 'r-102']);

  const suggestions = suggestWeek(buildPlannerInput({ ...catalog, favoriteIds }));

  const dayCategories = suggestions.map(
    (suggestion) => `${suggestion.date} ${getCategory(suggestion)}`,
  );
  expect(new Set(dayCategories).size).toBe(14);
});

test('completes a half-planned day to its targets', () => {
  const input = buildPlannerInput({
    recipes: [buildMeal('large', 700), buildMeal('small', 200), ...buildMeals('medium', 20)],
    weekEntries: [buildEntry('a', { recipeId: 'large' })],
    targets: { kcal: 850, proteinG: null },
  });

  expect(suggestWeek(input)).toContainEqual({
    date: START_DATE,
    slot: 'lunch',
    recipeId: 'small',
    servings: 2,
  });
});

test('starts with the closest recipes when the target is out of reach', () => {
  const recipes = [...buildMeals('medium', 20), buildMeal('large', 600), buildMeal('largest', 700)];

  const recipeIds = suggestRecipeIds({ recipes, targets: { kcal: 3000, proteinG: null } });

  expect(recipeIds.slice(0, 2)).toEqual(['largest', 'large']);
});

test('still plans a favorite when the target is out of reach', () => {
  const recipeIds = suggestRecipeIds({
    recipes: [...buildMeals('medium', 20), buildMeal('small', 200)],
    favoriteIds: new Set(['small']),
    targets: { kcal: 3000, proteinG: null },
  });

  expect(recipeIds).toContain('small');
});

test('avoids a recipe with unknown calories when there is a calorie target', () => {
  const recipes = [buildMeal('unknown', null), ...buildMeals('medium', 14)];

  expect(suggestRecipeIds({ recipes, targets: { kcal: 400, proteinG: null } })).not.toContain(
    'unknown',
  );
});

test('prefers recipes of 45 minutes or less', () => {
  const totalsMin = suggestRecipeIds(catalog).map((id) => catalog.recipesById.get(id).totalMin);

  expect(Math.max(...totalsMin)).toBeLessThanOrEqual(45);
});

test('gives lunch the quicker dish', () => {
  const recipes = [buildMeal('roast', 400, 30, { totalMin: 90 }), buildMeal('wings')];

  expect(suggestRecipeIds({ recipes, favoriteIds: new Set(['roast']) })).toEqual([
    'wings',
    'roast',
  ]);
});
