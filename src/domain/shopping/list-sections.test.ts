import { array, assert, constantFrom, integer, property, record } from 'fast-check';

import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { buildManualItem, buildShoppingItem } from '../../../test/support/pantry-builders';
import { convertToGrams } from '../amounts/convert-to-grams';
import { addLines } from './add-lines';
import { formatShareText } from './format-share-text';
import { formatPurchaseLine, getLineAmounts, getRemainder } from './list-line';
import { groupListByAisle, groupListByRecipe } from './list-sections';
import { getRecipeLines } from './recipe-lines';

const catalog = readBuiltCatalog();

function getAisleLines(items) {
  return groupListByAisle(items, catalog).flatMap((section) => section.lines);
}

function sumGramsByIngredient(sections) {
  const gramsById = new Map();
  for (const line of sections.flatMap((section) => section.lines)) {
    const { ingredient } = line;
    const grams = getLineAmounts(line).reduce(
      (sum, amount) => sum + convertToGrams(amount, ingredient),
      0,
    );
    gramsById.set(ingredient.id, (gramsById.get(ingredient.id) ?? 0) + grams);
  }
  return gramsById;
}

describe('by aisle', () => {
  test.each([
    ['4 potatoes', 'potato', { qty: 1 }, { qty: 3 }, 'us'],
    [
      '185 g all-purpose flour',
      'all-purpose-flour',
      { unit: 'cup' },
      { qty: 60, unit: 'g' },
      'metric',
    ],
    ['2 tbsp honey', 'honey', { qty: 3, unit: 'tsp' }, { unit: 'tbsp' }, 'metric'],
    ['1½ lb shrimp', 'shrimp', { qty: 8, unit: 'oz' }, { unit: 'lb' }, 'us'],
    ['1 tsp salt', 'salt', { qty: null }, { unit: 'tsp' }, 'us'],
    [
      '60 g + 235 ml teff',
      'teff-mix',
      { name: 'teff', unit: 'cup' },
      { qty: 60, unit: 'g' },
      'metric',
    ],
  ])(
    'merges two recipes into "%s"',
    (expectedText, ingredientId, firstAmount, secondAmount, unitSystem) => {
      const items = [
        buildShoppingItem('r-101', ingredientId, firstAmount),
        buildShoppingItem('r-102', ingredientId, secondAmount),
      ];
      expect(getAisleLines(items).map((line) => formatPurchaseLine(line, unitSystem).text)).toEqual(
        [expectedText],
      );
    },
  );

  test('sections follow store order, with unknown items last', () => {
    const items = [
      buildManualItem('foil'),
      buildShoppingItem('r-101', 'butter'),
      buildShoppingItem('r-101', 'lemon'),
    ];
    expect(groupListByAisle(items, catalog).map(({ title }) => title)).toEqual([
      'Fruit & vegetables',
      'Dairy, eggs & chilled',
      'Other',
    ]);
  });

  test('a partly checked line has a remainder', () => {
    const [line] = getAisleLines([
      buildShoppingItem('r-101', 'potato', { checked: true }),
      buildShoppingItem('r-102', 'potato', { qty: 3 }),
    ]);
    expect(formatPurchaseLine(getRemainder(line), 'us').text).toBe('3 potatoes');
  });
});

describe('by recipe', () => {
  test('shared text has a blank line between groups and manual items last', () => {
    const items = [
      buildManualItem('foil'),
      buildShoppingItem('r-101', 'broccoli', { qty: 2, unit: 'cup', checked: true }),
      buildShoppingItem('r-102', 'lemon'),
      buildShoppingItem('r-101', 'lime', { qty: 2 }),
    ];
    expect(formatShareText(groupListByRecipe(items, catalog), 'us').split('\n')).toEqual([
      'Lemon Pepper Wings',
      '- [x] 2 cups broccoli',
      '- [ ] 2 limes',
      '',
      'Paprika Chicken',
      '- [ ] 1 lemon',
      '',
      'Manual items',
      '- [ ] foil',
    ]);
  });

  test('items of an unknown recipe still have a section', () => {
    const [section] = groupListByRecipe([buildShoppingItem('r-0', 'lime')], catalog);
    expect(section.title).toBe('Recipe no longer available');
  });
});

test('both views contain the same total of every ingredient', () => {
  const addition = record({
    recipe: constantFrom(...catalog.recipes),
    servings: integer({ min: 1, max: 12 }),
  });
  let idCount = 0;
  const createMetadata = () => ({ id: `id-${++idCount}`, createdAt: '' });

  assert(
    property(array(addition, { minLength: 2, maxLength: 30 }), (additions) => {
      const items = additions.reduce(
        (listItems, { recipe, servings }) =>
          addLines(listItems, getRecipeLines(recipe, servings), createMetadata),
        [],
      );
      const recipeTotals = sumGramsByIngredient(groupListByRecipe(items, catalog));
      const aisleTotals = sumGramsByIngredient(groupListByAisle(items, catalog));

      expect(getAisleLines(items)).toHaveLength(recipeTotals.size);
      for (const [id, grams] of recipeTotals) expect(aisleTotals.get(id)).toBeCloseTo(grams, 6);
    }),
    { seed: 20270108 },
  );
});
