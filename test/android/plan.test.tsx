import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFakePorts } from '../support/fake-ports';
import { buildEntry, START_DATE } from '../support/plan-builders';
import { PRO_STORES } from '../support/serialize-stores';
import { pressControl, renderApp } from './render-app';

function renderPlan(entries, stores = PRO_STORES) {
  const ports = createFakePorts();
  ports.system.getNowMs = () => new Date(`${START_DATE}T12:00`).getTime();
  return renderApp('plan', { ports, stores: { ...stores, plan: { entries } } });
}

test('a recipe chosen in the picker appears in its slot', async () => {
  await renderPlan([]);

  await pressControl('button', 'Add lunch on Tue, Feb 9');
  fireEvent.changeText(await screen.findByLabelText('Search recipes'), 'lemon pepper wings');
  await pressControl('button', /Lemon Pepper Wings/);

  const slot = within(await screen.findByLabelText('Lunch on Tue, Feb 9'));
  expect(slot.getByText('Lemon Pepper Wings')).toBeOnTheScreen();
});

test('the entry sheet moves a dish without a gesture', async () => {
  await renderPlan([buildEntry('a')]);

  await pressControl('button', /Lemon Pepper Wings/);
  await pressControl('button', 'Move');
  await pressControl('radio', 'Wed 10');
  await pressControl('button', 'Move here');

  const slot = within(screen.getByLabelText('Dinner on Wed, Feb 10'));
  expect(slot.getByText('Lemon Pepper Wings')).toBeOnTheScreen();
});

test('the hardware Back button returns from the reorder list to the grid', async () => {
  await renderPlan([buildEntry('a')]);
  await pressControl('button', 'Reorder');
  await screen.findByRole('button', { name: 'Drag Lemon Pepper Wings' });

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('button', { name: 'Plan my week' })).toBeOnTheScreen();
});
