import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { buildShoppingItem } from '../../../test/support/pantry-builders';
import { convertToGrams } from '../amounts/convert-to-grams';
import { formatShareText } from './format-share-text';
import { formatPurchaseLine, getLineAmounts } from './list-line';
import { groupListByAisle, groupListByRecipe } from './list-sections';
import { getPurchaseAmounts } from './purchase-amounts';
import { getRecipeLines } from './recipe-lines';

const catalog = readBuiltCatalog();

function getAisleLines(items) {
  return groupListByAisle(items, catalog).flatMap((section) => section.lines);
}

function formatPurchase(ingredientId, amounts, unitSystem = 'us') {
  const [line] = getAisleLines(
    amounts.map((amount, index) => buildShoppingItem(`r-${index}`, ingredientId, amount)),
  );
  return formatPurchaseLine(line, unitSystem).text;
}

function sumGrams(amounts, ingredient) {
  return amounts.reduce((sum, amount) => sum + convertToGrams(amount, ingredient), 0);
}

test.each([
  ['1 avocado', 'avocado', [{ qty: 0.75 }]],
  ['2 onions', 'onion', [{ qty: 1.25 }]],
  ['1 can chickpeas', 'chickpea', [{ qty: 0.5, unit: 'can' }]],
  ['2 cloves garlic', 'garlic', [{ qty: 1.5, unit: 'clove' }]],
  ['1 yuzu', 'unknown-id', [{ qty: 0.5, name: 'yuzu' }]],
])('rounds a count up to "%s"', (expectedText, ingredientId, amounts) => {
  expect(formatPurchase(ingredientId, amounts)).toBe(expectedText);
});

test('sums before it rounds', () => {
  expect(formatPurchase('lemon', [{ qty: 0.5 }, { qty: 0.25 }])).toBe('1 lemon');
});

test('floating-point error adds no piece', () => {
  expect(formatPurchase('lemon', [{ qty: 3 + 1e-15 }])).toBe('3 lemons');
});

test.each([
  ['1 lemon', 'lemon', { qty: 4, unit: 'slice' }],
  ['1 head lettuce', 'lettuce', { qty: 4, unit: 'leaf' }],
  ['4 slices bacon', 'bacon', { qty: 4, unit: 'slice' }],
])('converts only parts of produce to whole items: "%s"', (expectedText, ingredientId, amount) => {
  expect(formatPurchase(ingredientId, [amount])).toBe(expectedText);
});

test.each([
  ['2½ lb chicken breasts', 'chicken-breast', [{ qty: 1.5, unit: 'lb' }, { qty: 2 }], 'us'],
  ['1.15 kg chicken breasts', 'chicken-breast', [{ qty: 1.5, unit: 'lb' }, { qty: 2 }], 'metric'],
  ['2 onions', 'onion', [{ qty: 0.5, unit: 'cup' }, { qty: 1 }], 'us'],
  ['2 cans chickpeas', 'chickpea', [{ unit: 'cup' }, { unit: 'can' }], 'us'],
])('merges two units into "%s"', (expectedText, ingredientId, amounts, unitSystem) => {
  expect(formatPurchase(ingredientId, amounts, unitSystem)).toBe(expectedText);
});

test('keeps a unit that the dictionary cannot convert', () => {
  expect(formatPurchase('potato', [{ unit: 'lb' }, { unit: 'bag' }])).toBe('1 lb + 1 bag potatoes');
});

test('keeps a weight that is not an estimate', () => {
  expect(formatPurchase('shrimp', [{ unit: 'lb' }, { unit: 'lb' }], 'metric')).toBe('905 g shrimp');
});

test('shared text keeps the exact count', () => {
  const items = [buildShoppingItem('r-101', 'avocado', { qty: 0.75 })];

  expect(formatShareText(groupListByRecipe(items, catalog), 'us')).toContain('- [ ] ¾ avocado');
});

describe('with every recipe on the list', () => {
  const items = catalog.recipes
    .flatMap((recipe) => getRecipeLines(recipe, 3))
    .filter(({ qty }) => qty > 0)
    .map((line) => buildShoppingItem(line.recipeId, line.ingredientId, line));
  const purchases = getAisleLines(items).map((line) => {
    const { ingredient } = line;
    const sums = getLineAmounts(line);
    return { ingredient, sums, amounts: getPurchaseAmounts(sums, 'us', ingredient) };
  });

  test('each ingredient has one amount', () => {
    expect(purchases.filter(({ amounts }) => amounts.length !== 1)).toEqual([]);
  });

  test('no amount is less than the recipes need', () => {
    const shortfalls = purchases.filter(
      ({ ingredient, sums, amounts }) =>
        sumGrams(sums, ingredient) - sumGrams(amounts, ingredient) > 1e-6,
    );

    expect(shortfalls).toEqual([]);
  });
});
