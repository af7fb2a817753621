import { createFakePorts } from '../../../test/support/fake-ports';
import { createAppContext } from '../app-context';
import { addFavorite } from '../favorites';

const NEWER_TEXT = '{"version":99,"state":{"entries":[]}}';
const TRUNCATED_TEXT = '{"version":1,"state":{"ite';

function createPortsWithFavorites(text) {
  const ports = createFakePorts();
  ports.storage.write('favorites', text);
  return ports;
}

function listFavoriteIds(app) {
  return app.stores.favorites.getState().items.map((favorite) => favorite.recipeId);
}

function listProblemKinds(app) {
  return app.stores.storageProblems.getState().items.map((problem) => problem.kind);
}

test('a change survives a restart', () => {
  const ports = createFakePorts();

  addFavorite(createAppContext(ports), 'r-1');

  expect(listFavoriteIds(createAppContext(ports))).toEqual(['r-1']);
});

test.each([TRUNCATED_TEXT, '', 'null', '{"version":1,"state":{"items":[7]}}'])(
  'unreadable text %p is quarantined',
  (text) => {
    const ports = createPortsWithFavorites(text);

    addFavorite(createAppContext(ports), 'r-1');

    expect(ports.storage.read('quarantine.favorites.id-1')).toBe(text);
  },
);

test('unreadable text that could not be quarantined at launch is quarantined before the next save', () => {
  const ports = createPortsWithFavorites(TRUNCATED_TEXT);
  ports.storage.isFull = true;
  const app = createAppContext(ports);
  ports.storage.isFull = false;

  addFavorite(app, 'r-1');

  expect([...ports.storage.values.values()]).toContain(TRUNCATED_TEXT);
});

test('newer data is never overwritten', () => {
  const ports = createPortsWithFavorites(NEWER_TEXT);

  addFavorite(createAppContext(ports), 'r-1');

  expect(ports.storage.read('favorites')).toBe(NEWER_TEXT);
});

test.each([
  [TRUNCATED_TEXT, 'unreadable'],
  [NEWER_TEXT, 'newer'],
])('%s is reported as %s', (text, kind) => {
  expect(listProblemKinds(createAppContext(createPortsWithFavorites(text)))).toEqual([kind]);
});

describe('with full storage', () => {
  function createAppWithFailedSave() {
    const app = createAppContext(createFakePorts());
    app.ports.storage.isFull = true;
    addFavorite(app, 'r-1');
    return app;
  }

  test('the failed save is reported', () => {
    expect(listProblemKinds(createAppWithFailedSave())).toEqual(['unsaved']);
  });

  test('a retry saves the change once there is space', () => {
    const app = createAppWithFailedSave();
    app.ports.storage.isFull = false;

    app.retryFailedSaves();

    expect(listFavoriteIds(createAppContext(app.ports))).toEqual(['r-1']);
  });
});

test('an external write is loaded without being written back', () => {
  const ports = createFakePorts();
  const secondTab = createAppContext(ports);
  addFavorite(createAppContext(ports), 'r-1');
  const writeSpy = jest.spyOn(ports.storage, 'write');

  ports.storage.emitExternalWrite('favorites');

  expect(listFavoriteIds(secondTab)).toEqual(['r-1']);
  expect(writeSpy).not.toHaveBeenCalled();
});
