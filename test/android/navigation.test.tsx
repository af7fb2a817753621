import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';

test.each(['Search', 'Pantry', 'Plan', 'List'])(
  'the %s tab becomes selected when pressed',
  async (name) => {
    await renderApp();

    await pressControl('tab', name);

    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);
