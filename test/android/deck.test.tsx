import { act, screen } from '@testing-library/react-native';

import { SwipeCard } from '../../src/screens/discover/swipe-card';
import { pressControl, renderApp } from './render-app';

function getCard(position) {
  return screen.UNSAFE_getAllByType(SwipeCard).find((card) => card.props.position === position);
}

function listStoredActions(ports) {
  return JSON.parse(ports.storage.read('deckHistory')).state.items.map(({ action }) => action);
}

function swipeTopCard(action) {
  return act(async () => getCard('top').props.onSwipe(action));
}

test('Skip after a swipe applies to the next card', async () => {
  const ports = await renderApp();
  await swipeTopCard('liked');

  await pressControl('button', 'Skip');

  expect(listStoredActions(ports)).toEqual(['liked', 'skipped']);
});

test('Undo after a swipe keeps the swipe before it', async () => {
  const ports = await renderApp();
  await pressControl('button', 'Save');
  await swipeTopCard('skipped');

  await pressControl('button', 'Undo last swipe');

  expect(listStoredActions(ports)).toEqual(['liked']);
});

test('Undo moves the top card back without mounting it again', async () => {
  await renderApp();
  await pressControl('button', 'Save');
  const topCard = getCard('top');

  await pressControl('button', 'Undo last swipe');

  expect(getCard('next') === topCard).toBe(true);
});
