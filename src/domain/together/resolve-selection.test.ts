import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createDishResolver, FRIES, SALMON } from '../../../test/support/together';

const resolveDish = createDishResolver();

test.each([SALMON, FRIES])('an unknown $source id gives no dish', (selection) => {
  expect(resolveDish({ ...selection, id: 'unknown' })).toBeNull();
});

test('a Pro recipe gives no dish on the free tier', () => {
  const { id } = readBuiltCatalog().recipes.find((recipe) => recipe.isPro);

  expect(resolveDish({ ...SALMON, id }, { tier: 'free' })).toBeNull();
});

test('a recipe takes its stored time correction', () => {
  const preferences = [{ recipeId: SALMON.id, feedbackPercent: 20 }];

  expect(resolveDish(SALMON, { preferences }).feedbackPercent).toBe(20);
});
