import { fireEvent, screen } from '@testing-library/react-native';

import { SALMON } from '../support/together';
import { pressControl, renderApp } from './render-app';

test('a recipe and a chart food start as one timeline', async () => {
  await renderApp('together', { stores: { together: { dishes: [SALMON] } } });

  await pressControl('button', 'Add a dish');
  fireEvent.changeText(screen.getByLabelText('Search dishes'), 'frozen fries');
  await pressControl('radio', /^Cook chart/);
  await pressControl('button', /^Frozen fries/);
  await pressControl('button', 'Start cooking');

  expect(await screen.findByLabelText('Current step')).toHaveTextContent(/Preheat the fryer/);
});
