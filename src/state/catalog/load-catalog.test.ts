import express from 'express';

import { listenOnLoopback } from '../../../dev/server/http-server';
import { CORE_RECIPE_RECORD } from '../../../test/fixtures/core-recipe-record';
import { readBuiltJson } from '../../../test/support/built-catalog';
import { createFakePorts } from '../../../test/support/fake-ports';
import { createCatalogServer } from '../../device/catalog-server';
import { createAppContext } from '../app-context';
import { addFavorite } from '../favorites';
import { loadCatalog } from './load-catalog';
import { getCatalog, getRecipesById } from './selectors';

const SHORT_TIMEOUT_MS = 1500;

let httpServer;
let origin;
let ports;
let ingredientRecords;
let handleCatalogRequest;

function serveRecords(records) {
  handleCatalogRequest = jest.fn((response) => response.json(records));
}

/** Runs one launch to the end of its sync, over the real HTTP adapter. */
async function launchApp() {
  const app = createAppContext(ports);
  const toastMessages = [];
  app.stores.toast.subscribe(({ current }) => toastMessages.push(current.message));
  await loadCatalog(app);
  return { app, toastMessages, recipeIds: getCatalog(app).recipes.map((recipe) => recipe.id) };
}

beforeEach(async () => {
  ingredientRecords = readBuiltJson('catalog/ingredients.json');
  const host = express()
    .get('/ingredients.json', (_request, response) => response.json(ingredientRecords))
    .get('/catalog.json', (_request, response) => void handleCatalogRequest(response));
  ({ server: httpServer, origin } = await listenOnLoopback(host));
  ports = createFakePorts({ catalogServer: createCatalogServer(origin) });
  serveRecords([CORE_RECIPE_RECORD]);
});

afterEach(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});

test('a download replaces the bundled catalog', async () => {
  expect(await launchApp()).toMatchObject({ recipeIds: ['r-9001'], toastMessages: [] });
});

test('the bundled catalog shows before the download completes', async () => {
  const app = createAppContext(ports);
  let hadWingsDuringRequest;
  handleCatalogRequest = (response) => {
    hadWingsDuringRequest = getCatalog(app).recipesById.has('r-101');
    response.json([CORE_RECIPE_RECORD]);
  };

  await loadCatalog(app);

  expect(hadWingsDuringRequest).toBe(true);
});

test('304 is a silent success', async () => {
  await launchApp();

  expect(await launchApp()).toMatchObject({ recipeIds: ['r-9001'], toastMessages: [] });
  expect(handleCatalogRequest.mock.lastCall[0].statusCode).toBe(304);
});

test('an app update downloads the catalog again', async () => {
  await launchApp();
  ports.bundledCatalog.revision = 'revision-2';

  await launchApp();

  expect(handleCatalogRequest.mock.lastCall[0].statusCode).toBe(200);
});

test('an allergen correction in the dictionary reaches unchanged recipes', async () => {
  await launchApp();
  ingredientRecords.find(({ id }) => id === 'soy-sauce').allergens.push('sesame');

  const { app } = await launchApp();

  expect(getRecipesById(app).get('r-9001').allergens).toContain('sesame');
});

test('a corrupt cache is replaced by a full download', async () => {
  await launchApp();
  ports.catalogCache.text = ports.catalogCache.text.slice(0, 500);

  expect((await launchApp()).recipeIds).toEqual(['r-9001']);
});

test.each([
  ['an error code', (response) => response.sendStatus(500), 'server had a problem'],
  ['an empty array', (response) => response.json([]), 'damaged'],
  ['only invalid records', (response) => response.json([{ id: 'r-1' }]), 'damaged'],
  ['an HTML page', (response) => response.send('<!doctype html><h1>Sign in</h1>'), 'damaged'],
  ['a truncated body', (response) => response.send('[{"id":"r-1"'), 'damaged'],
  [
    'a dropped connection',
    (response) => response.write('[{', () => response.destroy()),
    'no connection',
  ],
  ['more than 25 MB', (response) => response.end(Buffer.alloc(25_000_001, ' ')), 'too large'],
])('%s keeps the cache and shows one toast', async (_case, handleRequest, expectedCause) => {
  await launchApp();
  handleCatalogRequest = handleRequest;

  expect(await launchApp()).toMatchObject({
    recipeIds: ['r-9001'],
    toastMessages: [expect.stringContaining(expectedCause)],
  });
});

test.each([
  ['before the headers', () => {}],
  ['in the body', (response) => response.write('[{')],
])('a server that stalls %s times out and keeps the cache', async (_case, handleRequest) => {
  await launchApp();
  handleCatalogRequest = handleRequest;
  ports.catalogServer = createCatalogServer(origin, SHORT_TIMEOUT_MS);

  expect(await launchApp()).toMatchObject({
    recipeIds: ['r-9001'],
    toastMessages: [expect.stringContaining('too long')],
  });
});

test.each([
  ['an invalid record', null],
  ['a duplicate id', CORE_RECIPE_RECORD],
])('%s is skipped and reported while the rest load', async (_case, record) => {
  serveRecords([CORE_RECIPE_RECORD, record, { ...CORE_RECIPE_RECORD, id: 'r-9002' }]);

  expect(await launchApp()).toMatchObject({
    recipeIds: ['r-9001', 'r-9002'],
    toastMessages: ['Recipes updated. 1 recipe couldn’t be read.'],
  });
});

test('a favorite that leaves the catalog still opens after a restart', async () => {
  addFavorite((await launchApp()).app, 'r-9001');
  serveRecords([{ ...CORE_RECIPE_RECORD, id: 'r-9002' }]);
  await launchApp();

  const { app, recipeIds } = await launchApp();

  expect(recipeIds).toEqual(['r-9002']);
  expect(getRecipesById(app).get('r-9001').title).toBe('Soy Wings');
});

test('pictures are requested as one set', async () => {
  serveRecords([
    CORE_RECIPE_RECORD,
    { ...CORE_RECIPE_RECORD, id: 'r-9002', photoUrl: 'pictures/other.webp' },
  ]);

  await launchApp();

  expect(ports.pictures.downloadMissing.mock.calls).toEqual([
    [['pictures/soy-wings.webp', 'pictures/other.webp']],
  ]);
});

describe('without a catalog URL', () => {
  beforeEach(() => {
    ports = createFakePorts({ network: { isOnline: async () => false } });
  });

  test('an offline first launch runs on the bundled catalog', async () => {
    expect(await launchApp()).toMatchObject({
      recipeIds: expect.arrayContaining(['r-101']),
      toastMessages: [],
    });
  });

  test('an app update that drops a favorite keeps it openable', async () => {
    addFavorite((await launchApp()).app, 'r-101');
    const records = await ports.bundledCatalog.loadRecords();
    const recipes = records.recipes.filter((recipe) => recipe.id === 'r-102');
    Object.assign(ports.bundledCatalog, {
      revision: 'revision-2',
      loadRecords: async () => ({ ...records, recipes }),
    });

    const { app } = await launchApp();

    expect([...getRecipesById(app).keys()]).toEqual(['r-101', 'r-102']);
  });
});
