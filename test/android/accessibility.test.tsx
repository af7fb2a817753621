import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { buildPantry } from '../support/pantry-builders';
import { pressControl, renderApp } from './render-app';

function expectAnnouncement(text) {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining(text),
  );
}

test('a toast is announced', async () => {
  await renderApp('pantry', { stores: { pantry: buildPantry(['garlic']) } });

  await pressControl('button', 'Remove garlic');

  expectAnnouncement('garlic');
});

test('a field error is announced', async () => {
  await renderApp('settings/fryer');

  fireEvent.changeText(await screen.findByLabelText('Basket size'), '0');

  expectAnnouncement('Enter a number');
});

test('a toast appears inside the Modal of an open sheet', async () => {
  await renderApp('recipe/r-101/steps');
  await pressControl('button', 'Start 3:00');
  await pressControl('button', 'Start 22:00');
  await pressControl('button', /Lemon Pepper Wings/);

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel timer' })[0]);

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(sheet.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
