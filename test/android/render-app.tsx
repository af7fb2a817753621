import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '../../src/app';
import { loadLazyBundle } from '../../src/navigation/lazy-loading';
import { seedStores } from '../support/create-test-app';
import { createFakePorts } from '../support/fake-ports';

/** Renders the whole app, opened by a deep link to `path`. Returns its ports. */
export async function renderApp(path = '', { ports = createFakePorts(), stores = {} } = {}) {
  seedStores(ports, stores);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`airfryerrecipe://${path}`);
  await loadLazyBundle();
  const App = createApp(ports);
  render(<App />);
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
  return ports;
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 10_000 }));
}
