import { buildRecipe } from '../../../test/support/builders';
import { createTestApp } from '../../../test/support/create-test-app';
import { buildPantry } from '../../../test/support/pantry-builders';
import {
  getStoreStates,
  readSampleStates,
  readSampleText,
  setPickedFile,
} from '../../../test/support/stored-data';
import { createCatalog } from '../../domain/catalog/catalog';
import { getRecipesById } from '../catalog/selectors';
import { BACKUP_STORE_NAMES, listUnreadableRecords } from './backup-data';
import { importBackup, pickBackup } from './import-backup';

const SAMPLE_TEXT = readSampleText('backup', 1);
const DEVICE_STORE_NAMES = ['entitlement', 'timers', 'cookSessions', 'together'];

function editSample(editFile) {
  const file = JSON.parse(SAMPLE_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

function editSampleState(key, editState) {
  return editSample((file) => editState(file.stores[key].state));
}

async function importText(app, text) {
  setPickedFile(app.ports, text);
  return importBackup(app, (await pickBackup(app)).backup);
}

async function getRefusalMessage(text, fileOverrides) {
  const app = createTestApp();
  setPickedFile(app.ports, text, fileOverrides);
  return (await pickBackup(app)).message;
}

test.each([
  ['as exported', SAMPLE_TEXT],
  ['with a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['with CRLF', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
])('a backup %s is imported whole and survives a restart', async (_case, text) => {
  const catalog = createCatalog({ recipes: [], ingredients: [] });
  const app = createTestApp({ catalog, stores: { pantry: buildPantry(['egg']) } });

  await importText(app, text);

  expect(getStoreStates(createTestApp({ ports: app.ports }), BACKUP_STORE_NAMES)).toEqual(
    getStoreStates(createTestApp({ stores: readSampleStates() }), BACKUP_STORE_NAMES),
  );
});

test.each([
  ['is empty', ' \n'],
  ['isn’t an Air Fryer Recipe backup', '{"name":"another app"}'],
  ['isn’t an Air Fryer Recipe backup', '%PDF-1.7'],
  ['is cut off or damaged', SAMPLE_TEXT.slice(0, -20)],
  ['comes from a newer version', '{"format":"air-fryer-recipe-backup","version":99}'],
  ['comes from a newer version', editSample((file) => (file.stores.plan.version = 99))],
])('a file that %s is refused by name', async (reason, text) => {
  expect(await getRefusalMessage(text)).toContain(`“kitchen.json” ${reason}`);
});

const OVERFULL_PANTRY = buildPantry(Array.from({ length: 201 }, (_, index) => `food-${index}`));

test.each([
  ['pantry has more than 200 items', 'pantry', (state) => (state.items = OVERFULL_PANTRY.items)],
  ['pantry lists an item twice', 'pantry', ({ items }) => (items[1].id = items[0].id)],
  ['pantry lists an item twice', 'pantry', ({ items }) => items.push({ ...items[0], id: 'x' })],
  ['a favorite twice', 'favorites', ({ items }) => items.push(items[0])],
  ['history lists a recipe twice', 'deckHistory', ({ items }) => items.push(items[0])],
  ['two notes for one recipe', 'recipePreferences', ({ items }) => items.push(items[0])],
  ['two copies of one recipe', 'retainedRecipes', ({ items }) => items.push(items[0])],
  ['the same line twice', 'shoppingList', ({ items }) => items.push(items[0])],
  ['blank or too long', 'shoppingList', ({ items }) => (items.at(-1).name = 'a'.repeat(61))],
  ['the same entry twice', 'plan', ({ entries }) => entries.push(entries[0])],
  ['a date that doesn’t exist', 'plan', ({ entries }) => (entries[0].date = '2027-02-30')],
  ['target is out of range', 'plan', ({ targets }) => (targets.kcal = 9)],
  ['an allergen twice', 'settings', ({ avoidedAllergens }) => avoidedAllergens.push('peanuts')],
  ['settings couldn’t be read', 'settings', (state) => (state.householdSize = 0)],
  [
    'favorites couldn’t be read',
    'favorites',
    ({ items }) => (items[0].savedAt = '2027-01-04T17:00:00+01'),
  ],
])('an edited backup is refused with "%s"', async (violation, key, editState) => {
  expect(await getRefusalMessage(editSampleState(key, editState))).toContain(violation);
});

test('a backup without one of its stores is refused', async () => {
  expect(await getRefusalMessage(editSample((file) => delete file.stores.plan))).toContain(
    'meal plan couldn’t be read',
  );
});

test('a file over 5 MB is refused without being read', async () => {
  const readText = jest.fn();

  const message = await getRefusalMessage('', { sizeBytes: 5_000_001, readText });

  expect(message).toContain('“kitchen.json” is over 5 MB');
  expect(readText).not.toHaveBeenCalled();
});

test('a file of unreported size is refused when its text is over 5 MB', async () => {
  expect(await getRefusalMessage(SAMPLE_TEXT.padEnd(5_000_001), { sizeBytes: null })).toContain(
    'over 5 MB',
  );
});

test('a file that cannot be read is refused by name', async () => {
  expect(await getRefusalMessage('', { readText: async () => null })).toContain(
    '“kitchen.json” couldn’t be opened',
  );
});

test.each(DEVICE_STORE_NAMES)('%s added to a file is ignored', async (name) => {
  const app = createTestApp();
  const state = readSampleStates()[name];

  await importText(
    app,
    editSample((file) => (file.stores[name] = { version: 1, state })),
  );

  expect(app.ports.storage.read(name)).toBeUndefined();
  expect(app.stores[name].getState()).toBe(app.stores[name].getInitialState());
});

test('a recipe copy that is marked as free does not unlock the paid recipe', async () => {
  const recipe = buildRecipe({ id: 'r-paid', isPro: true });
  const app = createTestApp({ stores: { retainedRecipes: { items: [recipe] } } });

  await importText(
    app,
    editSampleState('retainedRecipes', ({ items }) => items.push({ ...recipe, isPro: false })),
  );

  expect(getRecipesById(app).get('r-paid').isPro).toBe(true);
});

test('a recipe that has left the catalog opens from its copy in the backup', async () => {
  const app = createTestApp();

  await importText(app, SAMPLE_TEXT.replaceAll('r-103', 'r-removed'));

  expect(getRecipesById(app).get('r-removed').title).toBe('Honey Garlic Salmon');
});

test('an imported favorite that this catalog lacks is reported', async () => {
  const app = createTestApp();

  await importText(
    app,
    editSampleState('favorites', ({ items }) => (items[0].recipeId = 'r-unknown')),
  );

  expect(app.stores.storageProblems.getState().items).toMatchObject([{ kind: 'missing-recipes' }]);
});

test('stored data from a newer version is quarantined instead of overwritten', async () => {
  const { ports } = createTestApp();
  ports.storage.write('plan', '{"version":99}');
  const app = createTestApp({ ports });

  await importText(app, SAMPLE_TEXT);

  expect(listUnreadableRecords(app)).toEqual([{ key: 'plan', text: '{"version":99}' }]);
});

test.each(BACKUP_STORE_NAMES)('nothing changes when storage fills at %s', async (failingKey) => {
  const app = createTestApp({ stores: { pantry: buildPantry(['egg']) } });
  const expectedStates = getStoreStates(app);
  const { storage } = app.ports;
  const { write } = storage;
  storage.write = (key, text) => {
    storage.isFull ||= key === failingKey;
    return write(key, text);
  };

  expect(await importText(app, SAMPLE_TEXT)).toBe('failed');
  expect(getStoreStates(app)).toEqual(expectedStates);
  expect(getStoreStates(createTestApp({ ports: app.ports }))).toEqual(expectedStates);
});
