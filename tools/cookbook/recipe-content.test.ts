// Allergens and diets derive from the ingredient list, so they miss a food that only the text names.
import { readBuiltJson } from '../../test/support/built-catalog';

const recipes = readBuiltJson('catalog/catalog.json');

/** Comparisons, negations and other foods, none of which adds the food that it names. */
const IGNORED_PHRASES = [
  'as well as it does chicken',
  'bratwurst style',
  'color of peanut butter',
  'fish-camp',
  'neither butter',
  'no egg',
  'skip the egg',
  'the job of bacon',
  'vegan mayonnaise',
  'walnut-size',
];

function getRecipeText({ description, tip, steps }) {
  const text = [description, tip, ...steps.map((step) => step.text)].join(' ').toLowerCase();
  return text.replace(new RegExp(IGNORED_PHRASES.join('|'), 'g'), '');
}

function findMatchingTitles(candidateRecipes, pattern: RegExp) {
  return candidateRecipes
    .filter((recipe) => pattern.test(getRecipeText(recipe)))
    .map(({ title }) => title);
}

test.each([
  ['gluten', /\b(beer|bread|breadcrumbs|couscous|panko|pita|soy sauce)\b/],
  ['crustaceans', /\b(crab|shrimp)\b/],
  ['eggs', /\b(coleslaw|eggs?|mayonnaise|omelet)\b/],
  ['fish', /\b(anchovy|anchovies|cod|fish)\b/],
  ['peanuts', /\bpeanuts?\b/],
  ['soy', /\b(miso|soy|tofu)\b/],
  ['milk', /\b((?<!peanut |almond )butter(?! lettuce)|cheese|ghee|ice cream|sour cream)\b/],
  ['nuts', /\b(almond|cashew|pecan|pistachio|walnut)s?\b/],
  ['celery', /\b(celery|ketchup)\b/],
  ['mustard', /\bmustard\b/],
  ['sesame', /\b(sesame|tahini)\b/],
  ['sulfites', /\bwine\b/],
])('no recipe without %s has text that matches %s', (allergen, pattern) => {
  const recipesWithoutAllergen = recipes.filter(({ allergens }) => !allergens.includes(allergen));
  expect(findMatchingTitles(recipesWithoutAllergen, pattern)).toEqual([]);
});

test('no pescatarian recipe has text that names a meat', () => {
  const meatPattern = /\b(bacon|beef|bratwurst|chicken|ham|lamb|lard|pork)\b/;
  const pescatarianRecipes = recipes.filter(({ dietTags }) => dietTags.includes('pescatarian'));
  expect(findMatchingTitles(pescatarianRecipes, meatPattern)).toEqual([]);
});
