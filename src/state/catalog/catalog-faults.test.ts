import { CORE_RECIPE_RECORD } from '../../../test/fixtures/core-recipe-record';
import { readBuiltJson } from '../../../test/support/built-catalog';
import { getToastMessage } from '../../../test/support/create-test-app';
import { createFakePorts } from '../../../test/support/fake-ports';
import { createAppContext } from '../app-context';
import { addFavorite } from '../favorites';
import { loadCatalog } from './load-catalog';
import { getCatalog, getRecipesById } from './selectors';

const INGREDIENTS = readBuiltJson('catalog/ingredients.json').slice(0, 3);

function createServer(recipes, ingredients = INGREDIENTS) {
  return {
    async downloadFile(fileName) {
      const records = fileName === 'catalog.json' ? recipes : ingredients;
      return { status: 'downloaded', body: JSON.stringify(records), etag: null };
    },
  };
}

async function launchApp(catalogServer, ports = createFakePorts()) {
  const app = createAppContext({ ...ports, catalogServer });
  await loadCatalog(app);
  return app;
}

function overrideStep(overrides) {
  return { steps: [{ ...CORE_RECIPE_RECORD.steps[1], ...overrides }] };
}

function buildSpan(start, end) {
  return { start, end, ingredientId: null, qty: 1, unit: 'tbsp' };
}

test.each([
  ['a timer that overflows Date', overrideStep({ timerSec: 1e300 })],
  ['a timer that rounds to 0', overrideStep({ timerSec: 0.001 })],
  ['a turn after the timer', overrideStep({ turns: [{ atSec: 1e15, action: 'flip' }] })],
  ['an amount span past the text', overrideStep({ amounts: [buildSpan(5, 900)] })],
  ['a reversed amount span', overrideStep({ amounts: [buildSpan(9, 2)] })],
  ['overlapping amount spans', overrideStep({ amounts: [buildSpan(0, 6), buildSpan(4, 9)] })],
  ['a billion batches', { servingsPerLoad: 1e-9 }],
  ['a temperature of 4000 °F', { tempF: 4000 }],
  [
    'an amount that scales to Infinity',
    { ingredients: [{ ...CORE_RECIPE_RECORD.ingredients[0], qty: 1e308 }] },
  ],
])('a record with %s is skipped and reported', async (_case, overrides) => {
  const record = { ...CORE_RECIPE_RECORD, id: 'r-9002', ...overrides };

  const app = await launchApp(createServer([record, CORE_RECIPE_RECORD]));

  expect(getCatalog(app).recipes).toMatchObject([{ id: 'r-9001' }]);
  expect(getToastMessage(app)).toBe('Recipes updated. 1 recipe couldn’t be read.');
});

test('a skipped ingredient is reported', async () => {
  const app = await launchApp(createServer([CORE_RECIPE_RECORD], [...INGREDIENTS, { id: 7 }]));

  expect(getToastMessage(app)).toBe('Recipes updated. 1 ingredient couldn’t be read.');
});

test('more than 50,000 records are refused as too large', async () => {
  const app = await launchApp(createServer(Array(50_001).fill(0)));

  expect(getToastMessage(app)).toContain('too large');
});

test('a favorite that leaves the catalog while storage is full opens after a restart', async () => {
  const ports = createFakePorts();
  addFavorite(await launchApp(createServer([CORE_RECIPE_RECORD]), ports), 'r-9001');
  const nextServer = createServer([{ ...CORE_RECIPE_RECORD, id: 'r-9002' }]);
  ports.storage.isFull = true;
  await launchApp(nextServer, ports);

  const app = await launchApp(nextServer, ports);

  expect(getRecipesById(app).has('r-9001')).toBe(true);
});

describe.each([
  ['lost', () => undefined],
  ['truncated', (text) => text.slice(0, 500)],
  ['of another version', (text) => JSON.stringify({ ...JSON.parse(text), version: 99 })],
  ['missing a field', (text) => text.replace('"steps"', '"stages"')],
  [
    'holding a null record',
    (text) => text.replace('}],"ingredients":[{"id"', '},null],"ingredients":[{"id"'),
  ],
])('with a downloaded favorite and a cache that is %s', (_case, damageText) => {
  let ports;

  beforeEach(async () => {
    ports = createFakePorts();
    addFavorite(await launchApp(createServer([CORE_RECIPE_RECORD]), ports), 'r-9001');
    ports.catalogCache.text = damageText(ports.catalogCache.text);
  });

  test('the recipe is reported as missing when it cannot be downloaded', async () => {
    const app = await launchApp(createServer([]), ports);

    expect(app.stores.storageProblems.getState().items).toEqual([
      { kind: 'missing-recipes', label: '1 recipe' },
    ]);
  });

  test('the recipe returns without a report when it can be downloaded', async () => {
    const app = await launchApp(createServer([CORE_RECIPE_RECORD]), ports);

    expect(getRecipesById(app).has('r-9001')).toBe(true);
    expect(app.stores.storageProblems.getState().items).toEqual([]);
  });
});
