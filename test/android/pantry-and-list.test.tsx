import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';

test('a missing ingredient goes from the pantry matches to the share sheet', async () => {
  const ports = await renderApp('pantry');
  const input = await screen.findByLabelText('Add an ingredient');
  fireEvent.changeText(input, 'chicken thighs\npaprika');
  fireEvent(input, 'submitEditing');
  expect(await screen.findByRole('button', { name: 'Remove paprika' })).toBeOnTheScreen();

  await pressControl('button', 'Find recipes');
  const card = within(await screen.findByLabelText('Paprika Chicken'));
  fireEvent.press(card.getByRole('button', { name: 'Add missing to list: garlic' }));
  await pressControl('tab', 'List, 1 to buy');
  await pressControl('checkbox', '4 cloves garlic');
  await pressControl('button', 'Share');

  expect(ports.share.shareText).toHaveBeenCalledWith('Paprika Chicken\n- [x] 4 cloves garlic');
});
