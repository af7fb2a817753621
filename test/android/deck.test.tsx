import { act, fireEvent, screen } from '@testing-library/react-native';

import { SwipeCard } from '../../src/screens/discover/swipe-card';
import { pressControl, renderApp } from './render-app';

function getCard(position) {
  return screen.UNSAFE_getAllByType(SwipeCard).find((card) => card.props.position === position);
}

function listStoredActions(ports) {
  return JSON.parse(ports.storage.read('deckHistory')).state.items.map(({ action }) => action);
}

/** One `act` batches both inputs, so the button is pressed before the swipe has rendered. */
function swipeAndPress(action, buttonName) {
  return act(async () => {
    getCard('top').props.onSwipe(action);
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
  });
}

test('Skip does not apply to a card that has just been swiped', async () => {
  const ports = await renderApp();

  await swipeAndPress('liked', 'Skip');

  expect(listStoredActions(ports)).toEqual(['liked']);
});

test('Undo during a swipe keeps the swipe before it', async () => {
  const ports = await renderApp();
  await pressControl('button', 'Save');

  await swipeAndPress('skipped', 'Undo last swipe');

  expect(listStoredActions(ports)).toEqual(['liked', 'skipped']);
});

test('Undo moves the top card back without mounting it again', async () => {
  await renderApp();
  await pressControl('button', 'Save');
  const topCard = getCard('top');

  await pressControl('button', 'Undo last swipe');

  expect(getCard('next') === topCard).toBe(true);
});
