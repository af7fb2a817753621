// Each format has one frozen sample per version. A version without its sample fails with ENOENT.
import { BACKUP_VERSION, parseBackup } from '../../src/state/backup/backup-file';
import { CACHE_VERSION, readCacheEntry } from '../../src/state/catalog/catalog-cache';
import { STORE_DEFINITIONS } from '../../src/state/persistence/store-definitions';
import { createTestApp } from '../support/create-test-app';
import { createFakePorts } from '../support/fake-ports';
import { readSampleText } from '../support/stored-data';

function listVersions(currentVersion) {
  return Array.from({ length: currentVersion }, (_, index) => index + 1);
}

describe.each(Object.entries(STORE_DEFINITIONS))('the %s store', (name, definition) => {
  const { key, version: currentVersion, initialState } = definition;

  function readCurrentState() {
    return JSON.parse(readSampleText(key, currentVersion)).state;
  }

  test('has a non-empty sample of its current version', () => {
    expect(JSON.parse(readSampleText(key, currentVersion)).version).toBe(currentVersion);
    expect(readCurrentState()).not.toEqual(initialState);
  });

  test.each(listVersions(currentVersion))('opens all of its version %i sample', (version) => {
    const ports = createFakePorts();
    ports.storage.write(key, readSampleText(key, version));

    expect(createTestApp({ ports }).stores[name].getState()).toMatchObject(readCurrentState());
  });
});

test.each(listVersions(CACHE_VERSION))(
  'all of the version %i catalog cache opens',
  async (version) => {
    const { catalogCache } = createFakePorts();
    await catalogCache.write(readSampleText('catalogCache', version));
    const expectedEntry = JSON.parse(readSampleText('catalogCache', CACHE_VERSION));

    expect(await readCacheEntry(catalogCache)).toMatchObject(expectedEntry);
  },
);

test.each(listVersions(BACKUP_VERSION))('all of the version %i backup opens', (version) => {
  const text = readSampleText('backup', version);
  const expectedEntries = Object.entries(STORE_DEFINITIONS)
    .filter(([, { key }]) => key in JSON.parse(text).stores)
    .map(([name, definition]) => [
      name,
      JSON.parse(readSampleText(definition.key, definition.version)).state,
    ]);

  expect(parseBackup(text)).toMatchObject({
    status: 'valid',
    data: Object.fromEntries(expectedEntries),
  });
});

test('the sample rollback journal restores the favorites that it holds', () => {
  const ports = createFakePorts();
  ports.storage.write('rollbackJournal', readSampleText('rollbackJournal', 1));

  const { items } = createTestApp({ ports }).stores.favorites.getState();

  expect(items.map(({ recipeId }) => recipeId)).toEqual(['r-101', 'r-103']);
});
