import { buildRecipe, buildRecipeIngredient, buildStep } from '../../../test/support/builders';
import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { inferAmountSpans } from '../catalog/infer-amount-spans';
import { formatStepText } from './format-step-text';
import { localizeText } from './localize-text';

const { recipes, recipesById, ingredientsById } = readBuiltCatalog();

function formatDoubled(recipe, step, units = 'us') {
  const displayUnits = { units, tempFirst: 'F' };
  return formatStepText(step, {
    recipe,
    servings: recipe.baseServings * 2,
    displayUnits,
    ingredientsById,
  });
}

test.each([
  ['add 1 tbsp oil', 'us', 'add 2 tbsp oil'],
  ['Add 1 1/2 Pounds of wings', 'metric', 'Add 1360 g of wings'],
  ['Add 1 to 1½ tbsp oil.', 'us', 'Add 2 tbsp to 3 tbsp oil.'],
  ['Spoon 1 tbsp on each piece.', 'us', 'Spoon 1 tbsp on each piece.'],
  ['Beat 1 egg.', 'us', 'Beat 2 eggs.'],
  ['Halve 1 eggplant.', 'us', 'Halve 1 eggplant.'],
  ['Cook for 22 minutes.', 'us', 'Cook for 22 minutes.'],
])('"%s" without amount spans, doubled in %s units, reads "%s"', (text, units, expected) => {
  const recipe = buildRecipe({ ingredients: [buildRecipeIngredient('egg')] });
  const step = buildStep({ text, amounts: inferAmountSpans(text, recipe.ingredients) });

  expect(formatDoubled(recipe, step, units)).toBe(expected);
});

test('a compiled step scales its amounts', () => {
  const wings = recipesById.get('r-101');

  expect(formatDoubled(wings, wings.steps[1])).toContain('Pat 2 lb chicken wings');
});

test.each([
  ['Add 1 egg.', 'Add 2 eggs (beaten).'],
  ['Beat 1 egg.', 'Beat 2 eggs.'],
])('"%s" with the ingredient note "beaten" reads "%s"', (text, expected) => {
  const ingredients = [buildRecipeIngredient('egg', { note: 'beaten' })];
  const step = buildStep({ text, amounts: inferAmountSpans(text, ingredients) });

  expect(formatDoubled(buildRecipe({ ingredients, steps: [step] }), step)).toBe(expected);
});

test('no text in the catalog keeps a US measure in metric', () => {
  const texts = recipes.flatMap((recipe) => [
    ...recipe.steps.map((step) => formatDoubled(recipe, step, 'metric')),
    ...[recipe.description, recipe.tip, ...recipe.ingredients.map((line) => line.note ?? '')].map(
      (text) => localizeText(text, { units: 'metric', tempFirst: 'C' }),
    ),
  ]);

  expect(texts.filter((text) => /\b(inch(es)?|oz|lb|ounces?)\b/.test(text))).toEqual([]);
});
