import { buildRecipe } from '../../../test/support/builders';
import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { createFakePorts } from '../../../test/support/fake-ports';
import {
  getExportedText,
  getStoreStates,
  readSampleStates,
} from '../../../test/support/stored-data';
import { addFavorite } from '../favorites';
import { BACKUP_STORE_NAMES } from './backup-data';
import { parseBackup } from './backup-file';
import { exportBackup } from './export-backup';

async function exportFile(app) {
  await exportBackup(app);
  return JSON.parse(getExportedText(app.ports));
}

function createAppWithStoredText(key, text) {
  const ports = createFakePorts();
  ports.storage.write(key, text);
  return createTestApp({ ports });
}

test('an export parses to the data that was exported', async () => {
  const app = createTestApp({ stores: readSampleStates() });

  await exportBackup(app);

  expect(parseBackup(getExportedText(app.ports)).data).toEqual(
    getStoreStates(app, BACKUP_STORE_NAMES),
  );
});

test('only the entitlement and a cook in progress are left out', async () => {
  const stores = readSampleStates();

  const file = await exportFile(createTestApp({ stores }));

  expect(Object.keys(stores).filter((name) => !(name in file.stores))).toEqual([
    'timers',
    'cookSessions',
    'together',
    'entitlement',
  ]);
});

test('the export of a free user has no copy of a paid recipe', async () => {
  const items = [buildRecipe({ id: 'r-paid', isPro: true }), buildRecipe({ id: 'r-free' })];

  const file = await exportFile(createTestApp({ stores: { retainedRecipes: { items } } }));

  expect(file.stores.retainedRecipes.state.items).toMatchObject([{ id: 'r-free' }]);
});

test('a change that could not be saved is exported', async () => {
  const app = createTestApp();
  app.ports.storage.isFull = true;
  addFavorite(app, 'r-101');

  expect((await exportFile(app)).stores.favorites.state.items).toHaveLength(1);
});

test.each([
  ['quarantined', '{"version":1,"state":{"items":[{"note":"Less salt'],
  ['newer', '{"version":99,"state":{"notes":["Less salt"]}}'],
])('%s text from an earlier launch is exported verbatim', async (_case, text) => {
  const { ports } = createAppWithStoredText('recipePreferences', text);

  const file = await exportFile(createTestApp({ ports }));

  expect(file.unreadable).toEqual([{ key: 'recipePreferences', text }]);
});

test('a quarantined entitlement is not exported', async () => {
  const file = await exportFile(createAppWithStoredText('entitlement', '{"lifetime":tr'));

  expect(file.unreadable).toEqual([]);
});

test('quarantined text that would exceed 5 MB is left out and reported', async () => {
  const app = createAppWithStoredText('pantry', 'é'.repeat(2_500_000));

  await exportBackup(app);

  expect(parseBackup(getExportedText(app.ports)).status).toBe('valid');
  expect(getToastMessage(app)).toContain('too large to include');
});

test('data over 5 MB is refused instead of exported as a file that cannot be imported', async () => {
  const items = Array.from({ length: 2500 }, (_, index) => ({
    recipeId: `r-${index}`,
    servings: null,
    feedbackPercent: 0,
    note: 'a'.repeat(2000),
  }));
  const app = createTestApp({ stores: { recipePreferences: { items } } });

  await exportBackup(app);

  expect(app.ports.files.exportJsonFile).not.toHaveBeenCalled();
  expect(getToastMessage(app)).toContain('5 MB');
});

test('a failed export is reported', async () => {
  const app = createTestApp();
  app.ports.files.exportJsonFile.mockResolvedValue('failed');

  await exportBackup(app);

  expect(getToastMessage(app)).toContain('Couldn’t export');
});
