import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function expectAlertTitles(ports, expectedTitles) {
  await waitFor(() =>
    expect(ports.alerts.scheduled.map((alert) => alert.title)).toEqual(expectedTitles),
  );
}

test('a chart food schedules its shake and end alerts', async () => {
  const ports = await renderApp('chart');

  await enterText('Search foods', 'frozen nuggets');
  await pressControl('button', /^Start .* for Frozen chicken nuggets$/);

  await expectAlertTitles(ports, ['Shake now · Frozen chicken nuggets', 'Frozen chicken nuggets']);
});

test('a converted oven setting schedules its end alert', async () => {
  const ports = await renderApp('oven');

  await enterText('Oven temperature', '180°C');
  await enterText('Oven time', '25');
  await pressControl('button', 'Start 20 min timer');

  await expectAlertTitles(ports, ['From oven']);
});

test('a plain timer schedules its shake reminder', async () => {
  const ports = await renderApp('timer');

  await pressControl('radio', 'Once');
  await pressControl('button', 'Start 10 min timer');

  await expectAlertTitles(ports, ['Shake now · Timer', 'Timer']);
});
