import { buildRecipe, buildStep } from '../../../test/support/builders';
import { ONE_BASKET } from '../../../test/support/together';
import { DEFAULT_SETTINGS } from '../settings';
import { createRecipeDish } from './recipe-dish';

const COOK_STEP = { kind: 'cook', timerSec: 600, tempF: 400, isPerBatch: true };

function createDish(stepOverrides, servings = 2) {
  const steps = stepOverrides.map((overrides, index) => buildStep({ ...overrides, index }));
  return createRecipeDish(buildRecipe({ steps }), {
    servings,
    fryer: ONE_BASKET,
    displayUnits: DEFAULT_SETTINGS,
    feedbackPercent: 0,
    ingredientsById: new Map(),
  });
}

test('marinating is preparation', () => {
  const dish = createDish([{ text: 'Marinate.', timerSec: 3600 }, COOK_STEP]);

  expect(dish.prepTexts).toEqual(['Marinate.']);
});

test('the preheat step is not listed as preparation', () => {
  const preheatStep = { kind: 'preheat', text: 'Preheat the air fryer to 400 °F.' };

  expect(createDish([preheatStep, COOK_STEP]).prepTexts).toEqual([]);
});

test('a step between two cook steps precedes the second stage', () => {
  const dish = createDish([COOK_STEP, { text: 'Glaze.', isPerBatch: true }, COOK_STEP]);

  expect(dish.stages.map((stage) => stage.handsOnTexts)).toEqual([[], ['Glaze.']]);
});

test('amounts in a per-batch step are for one batch', () => {
  const amounts = [{ start: 4, end: 10, ingredientId: null, qty: 2, unit: 'tbsp' }];

  const dish = createDish([{ text: 'Add 2 tbsp.', amounts, isPerBatch: true }, COOK_STEP], 6);

  expect(dish).toMatchObject({ batchCount: 3, stages: [{ handsOnTexts: ['Add 2 tbsp.'] }] });
});

test('a step between the last cook step and the rest belongs to the removal', () => {
  const restStep = { kind: 'rest', text: 'Cool.', timerSec: 600 };

  expect(createDish([COOK_STEP, { text: 'Pour on the syrup.' }, restStep])).toMatchObject({
    removalTexts: ['Pour on the syrup.'],
    finishTexts: ['Cool.'],
    restSec: 600,
  });
});

test('amounts in a removal step are for one batch', () => {
  const amounts = [{ start: 4, end: 10, ingredientId: null, qty: 2, unit: 'tbsp' }];

  const dish = createDish([COOK_STEP, { text: 'Add 2 tbsp.', amounts }, { kind: 'rest' }], 6);

  expect(dish.removalTexts).toEqual(['Add 2 tbsp.']);
});

test('a recipe without a timed cook step gives no dish', () => {
  expect(createDish([{ ...COOK_STEP, timerSec: null }])).toBeNull();
});
