import { screen } from '@testing-library/react-native';

import { seedStores } from '../support/create-test-app';
import { createFakePorts } from '../support/fake-ports';
import {
  getExportedText,
  readSampleStates,
  readSampleText,
  SAMPLE_TIME_MS,
  setPickedFile,
  STORE_NAMES,
} from '../support/stored-data';
import { pressControl, renderApp } from './render-app';

/** An offline device with a stopped clock, on which a launch has no reason to change any data. */
function createSamplePorts() {
  const ports = createFakePorts({ network: { isOnline: async () => false } });
  const stores = readSampleStates();
  stores.entitlement.lastObservedAt = new Date(SAMPLE_TIME_MS).toISOString();
  ports.system.getNowMs = () => SAMPLE_TIME_MS;
  ports.catalogCache.text = readSampleText('catalogCache', 1);
  seedStores(ports, stores);
  return ports;
}

function readStoredValues({ storage }, keys) {
  return keys.map((key) => JSON.parse(storage.read(key)));
}

describe.each([
  ['corrupt', () => '{"version":1,"state":{"items":[7]}}', /couldn’t be read/],
  ['truncated', (text) => text.slice(0, -9), /couldn’t be read/],
  ['newer', (text) => text.replace(/"version":\d+/, '"version":99'), /newer version/],
])('a key that is %s', (_case, damageText, expectedMessage) => {
  test.each(STORE_NAMES)('is reported and loses nothing: %s', async (key) => {
    const ports = createSamplePorts();
    const otherKeys = STORE_NAMES.filter((name) => name !== key);
    const expectedValues = readStoredValues(ports, otherKeys);
    const damagedText = damageText(ports.storage.read(key));
    ports.storage.write(key, damagedText);

    await renderApp('', { ports });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect([...ports.storage.values.values()]).toContain(damagedText);
    expect(readStoredValues(ports, otherKeys)).toEqual(expectedValues);
  });
});

test('a backup goes through the share sheet and the picker to another phone', async () => {
  const oldPorts = await renderApp('settings', { ports: createSamplePorts() });
  await pressControl('button', /Export backup/);
  screen.unmount();
  const newPorts = await renderApp('settings');
  setPickedFile(newPorts, getExportedText(oldPorts));

  await pressControl('button', /Import backup/);
  await pressControl('button', 'Replace my data');

  const keys = ['settings', 'favorites', 'recipePreferences', 'pantry', 'shoppingList', 'plan'];
  expect(readStoredValues(newPorts, keys)).toEqual(readStoredValues(oldPorts, keys));
});

describe('a render error', () => {
  let ports;
  let listKeysSpy;
  let consoleErrorSpy;

  beforeEach(() => {
    ports = createSamplePorts();
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    // Settings and the storage banner call this while they render.
    listKeysSpy = jest.spyOn(ports.storage, 'listKeys').mockImplementation(() => {
      throw new Error('listKeys failed');
    });
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('in one screen offers a way back', async () => {
    await renderApp('settings', { ports });

    await pressControl('button', 'Go back');

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  test('in the frame that all screens share can be retried', async () => {
    ports.storage.write('pantry', '{');
    await renderApp('', { ports });
    listKeysSpy.mockReturnValue([]);

    await pressControl('button', 'Try again');

    expect(await screen.findByText('What’s cooking?')).toBeOnTheScreen();
  });
});
