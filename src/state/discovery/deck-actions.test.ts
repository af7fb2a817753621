import { createTestApp } from '../../../test/support/create-test-app';
import { addFavorite } from '../favorites';
import { recordSwipe, resetDeckHistory, undoSwipe } from './deck-actions';

let app;

beforeEach(() => {
  app = createTestApp();
});

function getHistory({ stores } = app) {
  return stores.deckHistory.getState().items.map(({ recipeId, action }) => `${action} ${recipeId}`);
}

function getFavoriteIds() {
  return app.stores.favorites.getState().items.map(({ recipeId }) => recipeId);
}

test('a like saves a favorite', () => {
  recordSwipe(app, 'r-101', 'liked');

  expect(getFavoriteIds()).toEqual(['r-101']);
});

test('a skip saves no favorite', () => {
  recordSwipe(app, 'r-101', 'skipped');

  expect(getFavoriteIds()).toEqual([]);
});

test('the history survives a restart', () => {
  recordSwipe(app, 'r-101', 'liked');
  recordSwipe(app, 'r-102', 'skipped');

  expect(getHistory(createTestApp({ ports: app.ports }))).toEqual(['liked r-101', 'skipped r-102']);
});

test('undoing a like removes only its entry and its favorite', () => {
  recordSwipe(app, 'r-101', 'liked');

  undoSwipe(app, recordSwipe(app, 'r-102', 'liked'));

  expect(getHistory()).toEqual(['liked r-101']);
  expect(getFavoriteIds()).toEqual(['r-101']);
});

test('undoing a like keeps a favorite that was saved before it', () => {
  addFavorite(app, 'r-101');

  undoSwipe(app, recordSwipe(app, 'r-101', 'liked'));

  expect(getFavoriteIds()).toEqual(['r-101']);
});

test('undoing a skip keeps a favorite that was saved after it', () => {
  const swipe = recordSwipe(app, 'r-101', 'skipped');
  addFavorite(app, 'r-101');

  undoSwipe(app, swipe);

  expect(getFavoriteIds()).toEqual(['r-101']);
});

test('a reset clears the history and keeps the favorites', () => {
  recordSwipe(app, 'r-101', 'liked');

  resetDeckHistory(app);

  expect(getHistory()).toEqual([]);
  expect(getFavoriteIds()).toEqual(['r-101']);
});

test('undoing a reset restores the history without overwriting later swipes', () => {
  recordSwipe(app, 'r-101', 'skipped');
  recordSwipe(app, 'r-102', 'skipped');
  resetDeckHistory(app);
  recordSwipe(app, 'r-101', 'liked');

  app.stores.toast.getState().current.action.onPress();

  expect(getHistory()).toEqual(['skipped r-102', 'liked r-101']);
});
