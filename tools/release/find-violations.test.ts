import fs from 'node:fs';

import { findViolations } from './find-violations';

const CATALOG_URL = 'https://recipes.invalid/';
const HERMES_HEADER = Buffer.from('c61fbc03c103191f', 'hex');
const RULES = fs.readFileSync('plugins/data_extraction_rules.xml', 'utf8');

function buildBundle() {
  return {
    sourcePaths: ['index.ts', 'src/app.tsx', 'node_modules/expo/tools/index.js'],
    content: Buffer.concat([HERMES_HEADER, Buffer.from(CATALOG_URL)]),
  };
}

function buildFacts() {
  return {
    bundles: { android: buildBundle(), ios: buildBundle(), web: buildBundle() },
    catalogUrl: CATALOG_URL,
    packageScripts: { 'eas-build-post-install': 'npm run cookbook' },
    androidPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ],
    iosUsageKeys: ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'],
    androidSettings: {
      'android:allowBackup': 'false',
      firebase_messaging_auto_init_enabled: 'false',
      firebase_analytics_collection_enabled: 'false',
    },
    dataExtractionRules: RULES,
    fileNames: ['AndroidManifest.xml'],
  };
}

test('a releasable app has no violation', () => {
  expect(findViolations(buildFacts())).toEqual([]);
});

test.each(['android', 'ios'])('reports an %s bundle that is plain JavaScript', (platform) => {
  const facts = buildFacts();
  facts.bundles[platform].content = Buffer.from(`fetch("${CATALOG_URL}")`);

  expect(findViolations(facts)).toEqual([`The ${platform} bundle is not Hermes bytecode.`]);
});

test.each(['android', 'ios'])('reports an %s bundle without the catalog URL', (platform) => {
  const facts = buildFacts();
  facts.bundles[platform].content = HERMES_HEADER;

  expect(findViolations(facts)).toEqual([expect.stringContaining('EXPO_PUBLIC_CATALOG_URL')]);
});

test.each([
  ['android', 'dev/billing/fake-iap.ts'],
  ['ios', 'test/support/builders.ts'],
  ['web', 'tools/cookbook/cli.ts'],
  ['web', 'src/device/alerts.test.ts'],
])('reports that the %s bundle contains %s', (platform, sourcePath) => {
  const facts = buildFacts();
  facts.bundles[platform].sourcePaths.push(sourcePath);

  expect(findViolations(facts)).toEqual([`The ${platform} bundle contains ${sourcePath}.`]);
});

test('reports source paths that are not relative to the project', () => {
  const facts = buildFacts();
  facts.bundles.web.sourcePaths = ['checkout/src/app.tsx', 'checkout/dev/index.ts'];

  expect(findViolations(facts)).toEqual(['The web source map does not list src/app.tsx.']);
});

test.each([
  ['androidPermissions', 'android.permission.CAMERA'],
  ['iosUsageKeys', 'NSCameraUsageDescription'],
])('reports an entry of %s outside the allow-list', (field, permission) => {
  const facts = buildFacts();
  facts[field].push(permission);

  expect(findViolations(facts)).toEqual([expect.stringContaining(permission)]);
});

test('reports a required permission that is no longer declared', () => {
  const facts = buildFacts();
  const removedPermission = facts.androidPermissions.pop();

  expect(findViolations(facts)).toEqual([expect.stringContaining(removedPermission)]);
});

test.each(Object.keys(buildFacts().androidSettings))('reports %s left at its default', (name) => {
  const facts = buildFacts();
  delete facts.androidSettings[name];

  expect(findViolations(facts)).toEqual([expect.stringContaining(name)]);
});

test.each(['cloud-backup', 'device-transfer'])('reports rules that allow %s', (element) => {
  const facts = { ...buildFacts(), dataExtractionRules: RULES.replaceAll(element, 'other') };

  expect(findViolations(facts)).toContain(
    `dataExtractionRules does not exclude "file" from ${element}.`,
  );
});

test('reports a Firebase configuration file', () => {
  const facts = { ...buildFacts(), fileNames: ['google-services.json'] };

  expect(findViolations(facts)).toEqual(['google-services.json would initialize Firebase.']);
});

test('reports a store build that does not compile the cookbook', () => {
  const facts = { ...buildFacts(), packageScripts: {} };

  expect(findViolations(facts)).toEqual([expect.stringContaining('npm run cookbook')]);
});
