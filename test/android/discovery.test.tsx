import { fireEvent, screen } from '@testing-library/react-native';

import { readBuiltCatalog } from '../support/built-catalog';
import { pressControl, renderApp } from './render-app';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const WAIT_OPTIONS = { timeout: 10_000 };
const { recipes, recipesById } = readBuiltCatalog();

/** A history that leaves only `recipeId` and the paid recipes unseen. */
function buildHistoryWithout(recipeId) {
  const items = recipes
    .filter(({ id, isPro }) => id !== recipeId && !isPro)
    .map(({ id }) => ({ recipeId: id, action: 'skipped', at: TIMESTAMP }));
  return { items };
}

function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

test('a saved card appears in Favorites', async () => {
  await renderApp('', { stores: { deckHistory: buildHistoryWithout('r-101') } });

  await pressControl('button', 'Save');
  await pressControl('radio', 'Favorites');

  expect(await findText('1 recipe')).toBeOnTheScreen();
});

test('the deck offers no paid recipe to a free user', async () => {
  await renderApp('', { stores: { deckHistory: buildHistoryWithout('r-101') } });

  await pressControl('button', 'Skip');

  expect(await findText("You've seen them all")).toBeOnTheScreen();
});

test('a card counts the ingredients that are in the pantry', async () => {
  const { ingredientId } = recipesById.get('r-102').ingredients.find(({ optional }) => !optional);
  const pantry = { items: [{ id: 'item-1', ingredientId, addedAt: TIMESTAMP }] };

  await renderApp('', { stores: { pantry, deckHistory: buildHistoryWithout('r-102') } });

  expect(await findText('You have 1 of 3 ingredients')).toBeOnTheScreen();
});

test('a query without results shows the empty state', async () => {
  await renderApp('search');

  fireEvent.changeText(screen.getByLabelText('Search recipes'), 'xylophone');

  expect(await findText('No recipes match')).toBeOnTheScreen();
});

test('a screen reader action moves a calorie thumb by one step', async () => {
  await renderApp('search');
  await pressControl('button', 'Filters');
  const thumb = screen.getByRole('adjustable', { name: 'Maximum calories' });

  fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(thumb).toHaveAccessibilityValue({ now: 1150, text: '1,150 kcal' });
});
