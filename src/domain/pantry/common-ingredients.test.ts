import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { getCommonIngredients } from './common-ingredients';

const { ingredientsById } = readBuiltCatalog();

test('all 25 common ingredients are in the dictionary', () => {
  expect(
    getCommonIngredients(ingredientsById, { dietPrefs: [], avoidedAllergens: [] }),
  ).toHaveLength(25);
});

test('a vegetarian is not offered chicken', () => {
  const restrictions = { dietPrefs: ['vegetarian'], avoidedAllergens: [] };
  expect(getCommonIngredients(ingredientsById, restrictions)).not.toContain(
    ingredientsById.get('chicken'),
  );
});
