import { buildRecipe } from '../../../test/support/builders';
import { createRecipeIndex } from './recipe-search';

const { addItem, searchItems } = createRecipeIndex(new Map());
[
  { title: 'Chicken Satay', allergens: ['peanuts'], totalMin: 45 },
  { title: 'Chicken with Onions', totalMin: 20 },
  { title: 'Pecan Cookies', allergens: ['nuts', 'eggs'], course: 'dessert', totalMin: 45 },
  { title: 'Hand-Cut Fries', allergens: null, course: 'side', totalMin: 45 },
].forEach((overrides) =>
  addItem(buildRecipe({ category: 'other', ingredients: [], ...overrides })),
);

test.each([
  ['peanut free', ['Chicken with Onions', 'Pecan Cookies']],
  ['Nut-Free', ['Chicken with Onions']],
  ['chicken no nuts', ['Chicken with Onions']],
  ['without eggs', ['Chicken Satay', 'Chicken with Onions']],
  ['chicken without onion', ['Chicken Satay']],
  ['quick chicken', ['Chicken with Onions']],
  ['dinner', ['Chicken Satay', 'Chicken with Onions']],
  ['chips', ['Hand-Cut Fries']],
])('"%s" finds %j', (query, expectedTitles) => {
  expect(searchItems(query).map(({ title }) => title)).toEqual(expectedTitles);
});
