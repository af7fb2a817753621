import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { readAndroidPermissions } from './read-native-project';

const CAMERA = 'android.permission.CAMERA';
let directory;

function writeManifest(packagePath, elements) {
  const manifestPath = path.join(directory, packagePath, 'android/src/main/AndroidManifest.xml');
  fs.mkdirSync(path.dirname(manifestPath), { recursive: true });
  fs.writeFileSync(manifestPath, `<manifest>${elements}<application /></manifest>`);
  return manifestPath;
}

function readPermissions(appElements) {
  return readAndroidPermissions(writeManifest('app', appElements), `${directory}/node_modules`);
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'manifests-'));
  writeManifest('node_modules/a/node_modules/b', `<uses-permission android:name="${CAMERA}" />`);
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('includes the permission of a transitive dependency', async () => {
  expect(await readPermissions('')).toEqual([CAMERA]);
});

test('omits a permission that the app manifest removes', async () => {
  const element = `<uses-permission android:name="${CAMERA}" tools:node="remove" />`;

  expect(await readPermissions(element)).toEqual([]);
});
