import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePorts } from '../support/fake-ports';
import { pressControl, renderApp } from './render-app';

test('buying closes the Paywall', async () => {
  await renderApp('pro');

  await pressControl('radio', /Lifetime/);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Buy lifetime' })));

  await screen.findByText('Thank you! Pro Lifetime is active.');
  expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
});

test('a link with an unknown feature shows the general headline', async () => {
  await renderApp('pro?feature=constructor');

  expect(await screen.findByRole('heading', { name: 'Do more with Pro' })).toBeOnTheScreen();
});

test('without a store, the Paywall says where purchases are made', async () => {
  await renderApp('pro', { ports: createFakePorts({ billing: null }) });

  expect(await screen.findByText(/through Google Play or the App Store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore purchases' })).toBeNull();
});
