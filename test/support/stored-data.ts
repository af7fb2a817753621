import { readFileSync } from 'node:fs';
import path from 'node:path';

import { STORE_DEFINITIONS } from '../../src/state/persistence/store-definitions';

/** The instant at which the samples were saved. */
export const SAMPLE_TIME_MS = Date.parse('2027-01-04T17:08:58.000Z');

export const STORE_NAMES = Object.keys(STORE_DEFINITIONS);

export function getSamplePath(key, version) {
  return path.resolve(__dirname, '../fixtures/stored-data', `${key}.v${version}.json`);
}

export function readSampleText(key, version) {
  return readFileSync(getSamplePath(key, version), 'utf8');
}

/** The sample state of each store at its current version, by store name. */
export function readSampleStates() {
  return Object.fromEntries(
    Object.entries(STORE_DEFINITIONS).map(([name, { key, version }]) => [
      name,
      JSON.parse(readSampleText(key, version)).state,
    ]),
  );
}

export function getStoreStates(app, names = STORE_NAMES) {
  return Object.fromEntries(names.map((name) => [name, app.stores[name].getState()]));
}

/** Makes the fake picker return a file that contains `text`. Returns that file. */
export function setPickedFile(ports, text, overrides = {}) {
  const file = {
    name: 'kitchen.json',
    sizeBytes: Buffer.byteLength(text),
    readText: jest.fn(async () => text),
    ...overrides,
  };
  ports.files.pickFile.mockResolvedValue({ status: 'picked', file });
  return file;
}

export function getExportedText(ports) {
  return ports.files.exportJsonFile.mock.lastCall?.[1];
}
