import path from 'node:path';

import { compileRecipe } from './compile-recipe';
import nutrientTable from './fixtures/cookbook/nutrients.json';
import { loadDictionary } from './load-dictionary';
import { createReferenceData } from './reference-data';

const dictionary = loadDictionary(path.join(__dirname, 'fixtures/cookbook'));
const REFERENCE_DATA = createReferenceData(dictionary.ingredients, nutrientTable);

function createIngredient(name, qty, unit = '') {
  const quantity = qty === null ? null : { qty, unit, isScalable: true };
  return { type: 'ingredient', name, modifier: null, quantity, note: null };
}

function createTimer(name, qty, unit = 'min') {
  return { type: 'timer', name, quantity: { qty, unit, isScalable: false } };
}

const FRONT_MATTER = {
  id: 'r-1',
  title: 'Wings',
  description: 'Crisp wings.',
  course: 'main',
  cuisine: 'american',
  difficulty: 'easy',
  main: 'chicken wings',
  servings: 2,
  servingsPerLoad: 2,
  prepMin: 3,
  cookMin: 22,
  doneTempF: 165,
  tip: 'Dry them well.',
  storage: 'Refrigerate.',
};
const PREHEAT = ['Preheat the air fryer to 400 °F for ', createTimer('preheat', 3), '.'];
const PREP = ['Dry ', createIngredient('chicken wings', 1, 'lb')];
const LOAD = ['Fill the ', { type: 'cookware', name: 'basket' }];
const COOK = ['Cook to 165 °F at 400 °F for ', createTimer('cook', 22)];
const REST = ['Rest for ', createTimer('rest', 2)];
const STEPS = [PREHEAT, PREP, LOAD, COOK, REST];

function compileSteps(steps, frontMatter = {}) {
  const convertPart = (part) => (typeof part === 'string' ? { type: 'text', text: part } : part);
  const source = {
    frontMatter: { ...FRONT_MATTER, ...frontMatter },
    steps: steps.map((parts) => parts.map(convertPart)),
  };
  const errors = [];
  const recipe = compileRecipe(source, 'chicken', REFERENCE_DATA, (cause) => errors.push(cause));
  return { recipe, errorText: errors.join('\n') };
}

describe('derived fields', () => {
  test('overlaps preparation with preheating', () => {
    expect(compileSteps(STEPS)).toMatchObject({ recipe: { totalMin: 27 }, errorText: '' });
  });

  test('adds a wait timer to the total as a timed prep step', () => {
    const { recipe } = compileSteps([['Chill for ', createTimer('wait', 1, 'hour')], ...STEPS]);
    expect(recipe).toMatchObject({ waitMin: 60, totalMin: 87 });
    expect(recipe.steps[0]).toMatchObject({ kind: 'prep', timerSec: 3600 });
  });

  test('repeats the steps from loading through cooking for each batch', () => {
    const { steps } = compileSteps(STEPS).recipe;
    expect(steps.map(({ isPerBatch }) => isPerBatch)).toEqual([false, false, true, true, false]);
  });

  test('matches a synonym and shows the dictionary name', () => {
    const { recipe } = compileSteps([[createIngredient('Wingette', 8)], LOAD, COOK]);
    expect(recipe.steps[0].text).toBe('8 chicken wings');
  });

  test('stores a plural unit in the singular', () => {
    const { recipe } = compileSteps([['Add ', createIngredient('garlic', 2, 'cloves')], ...STEPS]);
    expect(recipe.steps[0].amounts).toEqual([
      { start: 4, end: 19, ingredientId: 'garlic', qty: 2, unit: 'clove' },
    ]);
  });
});

describe('a recipe with two cook steps', () => {
  const firstCook = ['Cook at 350 °F for ', createTimer('cook', 5)];
  const secondCook = [...COOK, ', turning twice.', createTimer('shake', 7), createTimer('flip', 14)];
  const { recipe } = compileSteps([PREP, LOAD, firstCook, secondCook], { cookMin: 27 });

  test('gives each step its own temperature', () => {
    expect(recipe.steps.map(({ tempF }) => tempF)).toEqual([null, null, 350, 400]);
  });

  test('takes its temperature from the first cook step', () => {
    expect(recipe).toMatchObject({ tempF: 350, tempC: 175 });
  });

  test('times turns from the start of their step', () => {
    expect(recipe.steps[3].turns).toEqual([
      { atSec: 420, action: 'shake' },
      { atSec: 840, action: 'flip' },
    ]);
  });

  test('times shakeAtMin from the start of cooking', () => {
    expect(recipe.shakeAtMin).toBe(12);
  });
});

test.each([
  [{ calories: 300 }, 'calories: unknown key'],
  [{ cookMin: 20 }, 'cookMin is 20 but the ~cook timers total 22'],
  [{ main: 'tofu' }, 'main: "tofu" is not a required ingredient'],
  [{ doneTempF: 175 }, 'no cook step names "175 °F"'],
  [{ doneTempF: 400 }, 'doneTempF 400 °F is outside'],
  [{ tip: 'Save 2 tbsp of the sauce.' }, 'tip: "2 tbsp": unmarked amount'],
  [{ storage: 'Reheat until hot.' }, 'storage: reheating advice must name 165 °F'],
  [{ storage: 'Warm at 350 °F.' }, 'storage: reheating advice must name 165 °F'],
  [{ servings: 12 }, 'implausible nutrition: kcal is 45'],
])('refuses the front matter %j', (frontMatter, expectedCause) => {
  expect(compileSteps(STEPS, frontMatter).errorText).toContain(expectedCause);
});

test.each([
  ['step 1: @dragon: unknown ingredient', createIngredient('dragon', 1)],
  ['unknown unit "handful"', createIngredient('garlic', 1, 'handful')],
  ['quantity "1-2"', createIngredient('egg', '1-2')],
  ['has no gramsPerCup', createIngredient('garlic', 1, 'tsp')],
  ['has no nutrientRef', createIngredient('sumac', 1, 'tsp')],
  ['missing from nutrients.json', createIngredient('saffron', 1, 'pinch')],
  ['may omit its quantity', createIngredient('garlic', null)],
  ['above 1200', createIngredient('tofu', 5, 'lb')],
  ['the ~prep timers total 5', createTimer('prep', 5)],
  ['unknown timer name "bake"', createTimer('bake', 5)],
  ['expected a whole number of sec, min or hours', createTimer('wait', 2, 'days')],
  ['valid only in a cook step', createTimer('shake', 2)],
])('reports "%s"', (expectedCause, token) => {
  expect(compileSteps([[token], ...STEPS]).errorText).toContain(expectedCause);
});

test.each([
  ['needs an earlier load step', [PREP, COOK]],
  ['must have no timer', [PREP, [...LOAD, ...COOK]]],
  ['no step has a ~cook timer', [PREP, LOAD]],
  ['only one timer', [PREP, LOAD, [...COOK, ...REST]]],
  ['before the first load step', [PREP, LOAD, PREHEAT, COOK]],
  ['~rest must follow a cook step', [PREP, REST, LOAD, COOK]],
  ['preheat step uses 350 °F', [['350 °F', createTimer('preheat', 3)], PREP, LOAD, COOK]],
  ['exactly one fryer temperature', [PREP, LOAD, [...COOK, ', then at 350 °F']]],
  ['fryer temperature 500 °F is outside', [PREP, LOAD, ['500 °F', createTimer('cook', 22)]]],
  ['no ~shake or ~flip', [PREP, LOAD, [...COOK, ', shaking halfway']]],
  ['must mention the turn', [PREP, LOAD, [...COOK, createTimer('shake', 11)]]],
  ['before the end', [PREP, LOAD, [...COOK, ', shaking', createTimer('shake', 22)]]],
  ['of the midpoint', [PREP, LOAD, [...COOK, ', shaking halfway', createTimer('shake', 5)]]],
  ['raw egg is added after the last cook step', [...STEPS, [createIngredient('egg', 1)]]],
])('reports "%s"', (expectedCause, steps) => {
  expect(compileSteps(steps).errorText).toContain(expectedCause);
});

describe('the preheat step, which the app omits for some fryers', () => {
  test.each([
    ['a sentence after it', [...PREHEAT, ' Thread the skewers.']],
    ['a sentence before it', ['Thread the skewers. ', ...PREHEAT]],
    ['a second clause', [...PREHEAT.slice(0, -1), ', and thread the skewers.']],
  ])('is refused with %s', (_label, preheatStep) => {
    expect(compileSteps([preheatStep, PREP, LOAD, COOK]).errorText).toContain(
      'step 1: a preheat step holds only',
    );
  });

  test.each(['Meanwhile, ', 'While it heats, ', 'Once preheated, ', 'Over the hot basket, '])(
    'cannot be followed by "%s"',
    (opening) => {
      expect(compileSteps([PREHEAT, [opening, ...PREP], LOAD, COOK]).errorText).toContain(
        'step 2: the text depends on the preheat step',
      );
    },
  );

  test('does not prevent "Meanwhile" after another timer', () => {
    expect(compileSteps([...STEPS, ['Meanwhile, set the table.']]).errorText).toBe('');
  });
});

describe('food safety', () => {
  function getSafetyErrorText(ingredientNames, doneTempF, restMin) {
    const steps = [
      ingredientNames.map((name) => createIngredient(name, 8, 'oz')),
      LOAD,
      [doneTempF ? `${doneTempF} °F at 400 °F ` : '400 °F ', createTimer('cook', 22)],
      [createTimer('rest', restMin)],
    ];
    return compileSteps(steps, { main: ingredientNames[0], doneTempF }).errorText;
  }

  describe.each([
    [['chicken wings'], 165],
    [['ground beef'], 160],
    [['steak'], 145],
    [['cod'], 145],
    [['egg'], 160],
    [['cod', 'egg'], 160],
    [['egg', 'ham'], 165],
  ])('%j', (names, minimumTempF) => {
    test(`is accepted at ${minimumTempF} °F`, () => {
      expect(getSafetyErrorText(names, minimumTempF, 3)).toBe('');
    });

    test.each([minimumTempF - 1, null])('is refused at %s', (doneTempF) => {
      expect(getSafetyErrorText(names, doneTempF, 3)).toContain(`doneTempF of ${minimumTempF}`);
    });
  });

  test.each([[['steak']], [['steak', 'egg']]])('refuses %j with a 2-minute rest', (names) => {
    expect(getSafetyErrorText(names, 165, 2)).toContain('needs a rest of 3 minutes');
  });

  test('requires no doneness temperature without a raw protein', () => {
    expect(getSafetyErrorText(['tofu'], null, 1)).toBe('');
  });
});
